import { printable } from '@/lang';
import { isoTime } from './common/sources';
import type { Report } from './model';

const json = (value: unknown) => printable(JSON.stringify(value));

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;

const isPaged = (value: object): value is AsyncIterable<unknown[]> => Symbol.asyncIterator in value;

const holdsPages = (value: unknown): value is object =>
  isObject(value) && (isPaged(value) || Object.values(value).some(holdsPages));

async function* pagedArray(pages: AsyncIterable<unknown[]>, newLine: string) {
  let lead = '[';
  for await (const items of pages) {
    yield lead + items.map(item => `${newLine}  ${json(item)}`).join(',');
    lead = ',';
  }
  yield lead === '[' ? '[]' : `${newLine}]`;
}

/** An object or array with a member to a line, whose paged lists are never held whole. */
async function* streamed(value: object, newLine: string): AsyncGenerator<string> {
  if (isPaged(value)) return yield* pagedArray(value, newLine);
  const isArray = Array.isArray(value);
  const members = Object.entries(value).filter(([, member]) => member !== undefined);
  let text = isArray ? '[' : '{';
  for (const [at, [name, member]] of members.entries()) {
    text += `${at > 0 ? ',' : ''}${newLine}  ${isArray ? '' : `${json(name)}: `}`;
    if (holdsPages(member)) {
      yield text;
      yield* streamed(member, `${newLine}  `);
      text = '';
    } else text += json(member);
  }
  yield text + newLine + (isArray ? ']' : '}');
}

export async function* jsonReport(report: Report): AsyncGenerator<string> {
  const { job } = report;
  const fields = {
    verdict: report.verdict,
    summary: report.unfinished ?? report.words.headline(job),
    label: job.label,
    time: isoTime(job.updatedAt),
    version: report.version,
    algorithms: report.algorithms,
    ...report.json,
    cache: report.cacheLine,
    notices: report.notices,
    ...report.jsonLists()
  };
  yield* streamed(fields, '\n');
  yield '\n';
}
