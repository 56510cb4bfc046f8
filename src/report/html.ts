import escapeHtml from 'escape-html';
import { printable, type Words } from '@/lang';
import type { Content, Row } from './common/part';
import type { Report } from './model';
import { MARK, STYLE } from './style';

/** A PDF is laid out in memory, and this many rows already fill two hundred pages. */
const MAX_ROWS = 5000;

type Markup = string | false | null | undefined;

/** An element around markup. Classes follow the name after dots, as in `p.aside`. */
function wrap(selector: string, ...children: Markup[]): string {
  const [name, ...classes] = selector.split('.');
  const attribute = classes.length > 0 ? ` class="${classes.join(' ')}"` : '';
  return `<${name}${attribute}>${children.filter(Boolean).join('')}</${name}>`;
}

/** An element around text. */
const element = (selector: string, text: string) => wrap(selector, escapeHtml(text));

const wideCell = (markup: string) => `<td colspan="2">${markup}</td>`;

function factTable({ sources, facts, words }: Report): string {
  return wrap(
    'table',
    ...sources.flatMap(({ role, name, finding, details, sha256 }) => [
      wrap(
        'tr',
        element('th', role),
        wrap('td', element('p', name), finding && element('small', finding)),
        wrap('td', ...details.map(detail => element('p', detail)))
      ),
      sha256 &&
        wrap(
          'tr.continued',
          wrap('th'),
          wideCell(`${element('small', words.report.ownHash)} ${element('code', sha256)}`)
        )
    ]),
    ...facts.map(([label, value]) => wrap('tr', element('th', label), wideCell(escapeHtml(value))))
  );
}

function rowMarkup(row: Row, { format, report: text }: Words): string {
  const sizeOf = ({ size }: Content) => size !== null && element('span', format.bytes(size));
  // Two sizes that differ could round alike.
  const exactSizeOf = ({ size }: Content) => size !== null && element('small', text.bytes(size));
  return wrap(
    'div.row',
    wrap(
      'p',
      element('bdi', printable(row.path)),
      !row.versions && sizeOf(row),
      row.tone !== 'match' && element(`b.${row.tone}`, row.label),
      ...(row.ticks ?? []).map(found =>
        found ? wrap('span.tick.match') : element('b.cross.differ', '×')
      )
    ),
    ...(row.versions?.map(version =>
      wrap(
        'p',
        element('small.role', version.role),
        element('code', version.hash ?? ''),
        exactSizeOf(version)
      )
    ) ?? [row.hash && wrap('p', element('code', row.hash))]),
    ...row.notes.map(note => wrap('p', element('small', note)))
  );
}

/** Problems first, so that they are never the rows left over. */
async function fileLists({ job, everyFile, words }: Report): Promise<string[]> {
  const lists: string[] = [];
  let room = MAX_ROWS;
  for (const section of everyFile) {
    let heading = element('h2', section.heading);
    for await (const rows of section.rows()) {
      if (room > 0) lists.push(heading, ...rows.slice(0, room).map(row => rowMarkup(row, words)));
      heading = '';
      room -= rows.length;
      if (room < 0)
        return [...lists, element('p.aside', words.report.more(job.filesDone - MAX_ROWS))];
    }
  }
  return lists;
}

/** The page that is printed to PDF. */
export async function htmlReport(report: Report): Promise<string> {
  const { job, words, version } = report;
  const text = words.report;
  return [
    `<!doctype html><html lang="${words.language}"><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src 'self' data:">`,
    element('title', text.fileName(words.name(job))),
    wrap('style', STYLE),
    report.unfinished && element('p.alarm', report.unfinished),
    wrap(
      'header',
      `<svg viewBox="0 0 96 96"><path fill-rule="evenodd" d="${MARK}"/></svg>`,
      // Older WebViews print nothing in a page's margins, so the version is here too.
      wrap('b', 'Samesum ', element('small', version)),
      element('small', `${text.title[report.kind]} · ${report.time}`)
    ),
    element('h1', words.name(job)),
    wrap(
      `div.verdict.${report.grade}`,
      element('h2', words.headline(job)),
      report.summary && element('p', report.summary)
    ),
    factTable(report),
    // A clean verdict's own sentence has its totals.
    report.grade !== 'clean' &&
      report.totals.length > 0 &&
      wrap(
        'div.totals',
        ...report.totals.map(([label, n]) => wrap('p', element('small', label), element('b', n)))
      ),
    report.cacheLine && element('p.aside', report.cacheLine),
    ...report.remarks.flatMap(({ heading, lines }) => [
      element('h2', heading),
      wrap('ul', ...lines.map(line => element('li', line)))
    ]),
    ...(await fileLists(report))
  ]
    .filter(Boolean)
    .join('\n');
}
