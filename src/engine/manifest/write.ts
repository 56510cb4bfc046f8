import type { HashJob, Result } from '@/types';
import { wholeLog } from '../log/read';
import type { PageStore } from '../ports';
import { noticesOf } from '../verdict';
import { formatLine, INCOMPLETE_MARK, UNPROVEN_MARK } from './line';

export type Ending = 'completed' | 'cancelled';

const lineEnd = (job: HashJob) => (job.lineEnding === 'CRLF' ? '\r\n' : '\n');

export const incompleteLine = (job: HashJob, reason: string) =>
  `${INCOMPLETE_MARK} ${reason}${lineEnd(job)}`;

function linesOf(results: Result[], end: string): string {
  const lines = [];
  for (const { path, leftHash, rightHash } of results) {
    const hash = rightHash ?? leftHash;
    if (hash !== null) lines.push(formatLine(hash, path), end);
  }
  return lines.join('');
}

export async function* manifestText(
  job: HashJob,
  ending: Ending,
  pages: PageStore
): AsyncGenerator<string> {
  for await (const results of wholeLog(pages, job.log)) yield linesOf(results, lineEnd(job));
  if (noticesOf(job).some(({ kind }) => kind === 'mediaLocationDenied'))
    yield UNPROVEN_MARK + lineEnd(job);
  if (ending === 'cancelled') yield incompleteLine(job, 'the job was cancelled');
  else if (job.counts.error > 0) yield incompleteLine(job, `${job.counts.error} skipped`);
}
