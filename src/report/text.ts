import { printable, type Words } from '@/lang';
import type { Content, Field, Row } from './common/part';
import type { Report } from './model';

const paragraph = (lines: (string | null | undefined)[]) => `${lines.filter(Boolean).join('\n')}\n`;
const indented = (line: string) => `  ${line}`;

function headOf(report: Report): string {
  const { job, words } = report;
  const text = words.report;
  const field = ([label, value]: Field) => text.field(label, value);
  const sources = report.sources.flatMap(({ role, name, finding, details, sha256 }) => [
    text.field(role, name),
    finding && indented(finding),
    ...details.map(indented),
    sha256 && indented(text.field(text.ownHash, sha256))
  ]);
  return [
    [report.unfinished],
    [
      `${text.title[report.kind]}, Samesum ${report.version}`,
      job.label && text.field(text.label, words.name(job)),
      text.field(text.time, report.time)
    ],
    [text.field(text.verdict, words.headline(job)), report.summary, report.cacheLine],
    [...sources, ...report.facts.map(field)],
    report.totals.map(field),
    ...report.remarks.map(({ heading, lines }) => [heading, ...lines.map(indented)]),
    [report.noProblems]
  ]
    .filter(lines => lines.some(Boolean))
    .map(paragraph)
    .join('\n');
}

function contentOf({ size, hash }: Content, { report: text }: Words): string {
  if (size === null) return hash ?? '';
  return hash === null ? text.bytes(size) : `${text.bytes(size)}, ${hash}`;
}

function rowWriter({ words, all }: Report) {
  const width = Math.max(...Object.values(words.status).map(label => label.length)) + 1;
  const margin = ' '.repeat(width + 5);
  return (row: Row) => {
    let lines = `  ${row.label.padEnd(width)} ${printable(row.path)}\n`;
    if (row.versions) {
      for (const version of row.versions)
        lines += `${margin}${words.report.field(version.role, contentOf(version, words))}\n`;
    } else if (all && (row.size !== null || row.hash !== null)) {
      lines += `${margin}${contentOf(row, words)}\n`;
    }
    for (const note of row.notes) lines += `${margin}${note}\n`;
    return lines;
  };
}

export async function* textReport(report: Report): AsyncGenerator<string> {
  const linesOf = rowWriter(report);
  yield headOf(report);
  for (const section of report.all ? report.everyFile : report.problems) {
    let heading = `\n${section.heading}\n`;
    for await (const rows of section.rows()) {
      yield heading + rows.map(linesOf).join('');
      heading = '';
    }
  }
}
