import { printable } from '@/lang';
import type { CompareItem } from '@/types';
import { detailsOf, type Report } from './model';

const paragraph = (lines: string[]) => `${lines.join('\n')}\n\n`;

export async function* textReport(report: Report): AsyncGenerator<string> {
  const { report: text, status } = report.words;
  const fields = (rows: string[][]) =>
    paragraph(rows.map(([label, value]) => text.field(label, value)));
  const width = Math.max(...Object.values(status).map(label => label.length)) + 2;
  const line = (label: string, value: string) => `  ${label.padEnd(width)}${value}\n`;
  const linesOf = (item: CompareItem) =>
    line(status[item.status], printable(item.path)) +
    detailsOf(item, report)
      .map(detail => line('', `  ${detail}`))
      .join('');

  if (report.unfinished) yield paragraph([report.unfinished]);
  yield paragraph([text.title]) + fields(report.facts) + fields(report.totals);
  if (report.notices.length > 0) {
    yield paragraph([text.warnings, ...report.notices.map(({ message }) => `  ${message}`)]);
  }
  yield `${report.itemCount === 0 ? report.noItems : report.itemsHeading}\n`;
  for await (const items of report.items()) yield items.map(linesOf).join('');
}
