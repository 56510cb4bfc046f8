import { printable } from '@/lang';
import type { Side } from '@/types';
import type { Report } from './model';

const json = (value: unknown) => printable(JSON.stringify(value));
const sideOf = ({ kind, ref }: Side) => ({ kind, name: ref.displayName, location: ref.location });

export async function* jsonReport(report: Report): AsyncGenerator<string> {
  const { job } = report;
  const head = {
    verdict: report.verdict,
    summary: report.unfinished ?? report.words.headline(job),
    left: sideOf(job.left),
    right: sideOf(job.right),
    time: new Date(job.updatedAt).toISOString(),
    counts: job.counts,
    notices: report.notices
  };
  const fields = Object.entries(head).map(([name, value]) => `  "${name}": ${json(value)},\n`);
  yield `{\n${fields.join('')}  "items": [`;
  let separator = '';
  for await (const items of report.items()) {
    yield separator + items.map(item => `\n    ${json(item)}`).join(',');
    separator = ',';
  }
  yield `${separator && '\n  '}]\n}\n`;
}
