import escapeHtml from 'escape-html';
import { printable } from '@/lang';
import type { CompareItem } from '@/types';
import { detailsOf, type Report } from './model';

/** A PDF is laid out in memory, and this many rows already fill a hundred pages. */
const MAX_ROWS = 5000;

const STYLE = `
@page { margin: 18mm }
body { font: 10pt/1.4 sans-serif; overflow-wrap: anywhere }
h1 { font-size: 16pt }
h2 { font-size: 12pt; margin-top: 18pt }
table { border-collapse: collapse; width: 100%; margin-top: 10pt }
tr { break-inside: avoid }
th, td { border-top: 0.5pt solid silver; padding: 3pt 0; text-align: left; vertical-align: top }
th { width: 32mm }
code { white-space: pre-wrap; unicode-bidi: isolate }
small { display: block }
.unfinished { border: 2pt solid; padding: 8pt; font-weight: bold }`;

const element = (tag: string, text: string) => `<${tag}>${escapeHtml(text)}</${tag}>`;
const row = (label: string, markup: string) => `<tr>${element('th', label)}<td>${markup}</td></tr>`;
const table = (rows: string[]) => `<table>${rows.join('\n')}</table>`;
const fields = (pairs: string[][]) =>
  table(pairs.map(([label, value]) => row(label, escapeHtml(value))));

function itemRow(item: CompareItem, report: Report): string {
  const details = detailsOf(item, report).map(detail => element('small', detail));
  return row(
    report.words.status[item.status],
    element('code', printable(item.path)) + details.join('')
  );
}

/** The page that is printed to PDF. */
export async function htmlReport(report: Report): Promise<string> {
  const text = report.words.report;
  const rows: string[] = [];
  for await (const items of report.items()) {
    rows.push(...items.slice(0, MAX_ROWS - rows.length).map(item => itemRow(item, report)));
    if (rows.length === MAX_ROWS) break;
  }
  const notices = report.notices.map(({ message }) => element('li', message)).join('');

  return [
    `<!doctype html><html lang="${report.words.language}"><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    element('title', text.title),
    `<style>${STYLE}</style>`,
    report.unfinished && `<p class="unfinished">${escapeHtml(report.unfinished)}</p>`,
    element('h1', text.title),
    fields(report.facts),
    fields(report.totals),
    notices && `${element('h2', text.warnings)}<ul>${notices}</ul>`,
    element('h2', rows.length === 0 ? report.noItems : report.itemsHeading),
    rows.length > 0 && table(rows),
    report.itemCount > rows.length && element('p', text.more(report.itemCount - rows.length))
  ]
    .filter(Boolean)
    .join('\n');
}
