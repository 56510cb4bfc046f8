import { palettes } from '@/theme';
import { version } from '../../package.json';

const colour = palettes.light;
const SANS = 'Montserrat, sans-serif';

// The host that prints the page supplies the typefaces.
export const STYLE = `
@page {
  margin: 16mm 16mm 18mm;
  font: 500 7.5pt ${SANS};
  @bottom-left { color: ${colour.quiet}; content: "Samesum ${version}" }
  @bottom-right { color: ${colour.quiet}; content: counter(page) " / " counter(pages) }
}
* { margin: 0; padding: 0 }
body {
  font: 500 9.5pt/1.45 ${SANS};
  font-variant-ligatures: none;
  color: ${colour.text};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
bdi { white-space: pre-wrap; direction: ltr }
code { font: 400 7.5pt/1.6 'JetBrains Mono', monospace; font-variant-ligatures: none }
small { font-size: 8pt; font-weight: 500 }
small, code, .quiet { color: ${colour.quiet} }
b, th, h2 { font-weight: 600 }

header { display: flex; align-items: center; gap: 6pt }
header svg { width: 22pt; fill: currentColor }
header b { flex: auto; font-size: 16pt }
h1 { margin: 14pt 0 12pt; font-size: 20pt; line-height: 1.2 }
h2 { margin: 16pt 0 6pt; font-size: 11.5pt; break-after: avoid }
ul { padding-left: 12pt }

.clean, .match, header { color: ${colour.primary} }
.different, .differ { color: ${colour.differ} }
.inconclusive, .error { color: ${colour.error} }
.leftOnly { color: ${colour.leftOnly} }
.rightOnly { color: ${colour.rightOnly} }

.alarm { margin-bottom: 14pt; padding: 10pt 12pt; border: 1.5pt solid; border-radius: 10pt; font-weight: 700 }
.verdict { margin-bottom: 14pt; padding: 12pt 14pt; border-radius: 10pt; background: ${colour.screen} }
.verdict.clean { background: ${colour.tint}; color: ${colour.onTint} }
.verdict h2 { margin: 0; font-size: 16pt; line-height: 1.35 }
.verdict p { font-size: 10.5pt; color: ${colour.text} }

table { width: 100%; border-collapse: collapse }
tr, .row, .totals { border-top: 0.75pt solid ${colour.hairline}; break-inside: avoid }
th, td { padding: 5pt 0; text-align: left; vertical-align: baseline }
th { width: 1%; padding-right: 16pt; white-space: nowrap }
td + td { width: 200pt; padding-left: 14pt; text-align: right; font-size: 8.5pt }
tr.continued { border: 0; break-before: avoid }
tr.continued td { padding-top: 0 }
.totals { display: flex; padding-top: 8pt }
.totals p { flex: 1 }
.totals b { display: block; font-size: 13pt }
.aside { margin-top: 10pt; font-size: 8.5pt; color: ${colour.quiet} }

.row { padding: 3.5pt 0 }
.row p { display: flex; align-items: baseline; gap: 8pt }
.row bdi, .row code { flex: 1; text-align: left }
.row span, .row b { white-space: nowrap }
.role { min-width: 34pt }
.tick { display: inline-block; width: 3.5pt; height: 7.5pt; margin: 0 2.5pt; border: solid; border-width: 0 1.2pt 1.2pt 0; transform: rotate(45deg) }
.cross { width: 9.5pt; font-size: 13pt; line-height: 0; text-align: center }`;

/** The outline of assets/icons/mark.svg. */
export const MARK =
  'M45.6 2.7a4.6 4.6 0 0 1 4.8 0C60.5 8.9 70.9 12.8 83.2 14.7A4.5 4.5 0 0 1 87 19.1V43c0 23.2-14.3 41-37.2 50.6a4.6 4.6 0 0 1-3.6 0C23.3 84 9 66.2 9 43V19.1a4.5 4.5 0 0 1 3.8-4.4C25.1 12.8 35.5 8.9 45.6 2.7ZM33 31a5 5 0 0 0 0 10h30a5 5 0 0 0 0-10Zm0 19a5 5 0 0 0 0 10h30a5 5 0 0 0 0-10Z';
