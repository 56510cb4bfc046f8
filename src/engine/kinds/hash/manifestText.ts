import type { HashJob, Result } from '@/types';
import type { PageStore } from '../../core/ports';
import { noticesOf } from '../../job/notices';
import { wholeLog } from '../../log/read';
import { writtenHash } from '../../log/statuses';
import { formatLine, incompleteLine, LINE_ENDS, UNPROVEN_MARK } from '../../manifest/line';
import { hashCounts } from './outcome';

function linesOf(results: Result[], end: string): string {
  const lines = [];
  for (const result of results) {
    const hash = writtenHash(result);
    if (hash !== null) lines.push(formatLine(hash, result.path), end);
  }
  return lines.join('');
}

export async function* manifestText(
  job: HashJob,
  ending: 'completed' | 'cancelled',
  pages: PageStore
): AsyncGenerator<string> {
  const end = LINE_ENDS[job.lineEnding];
  const { skipped } = hashCounts(job);
  for await (const results of wholeLog(pages, job.log)) yield linesOf(results, end);
  if (noticesOf(job).some(({ kind }) => kind === 'mediaLocationDenied')) yield UNPROVEN_MARK + end;
  if (ending === 'cancelled') yield incompleteLine('the job was cancelled') + end;
  else if (skipped > 0) yield incompleteLine(`${skipped} skipped`) + end;
}
