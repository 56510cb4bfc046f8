import type { Job, LineEnding, Result } from '@/types';
import type { Ending, ManifestOutput } from '../job/kind';
import { blocksVerdict, hasNotice, noticesOf } from '../job/notices';
import { wholeLog } from '../log/read';
import { writtenHash } from '../log/statuses';
import { formatLine, incompleteLine, LINE_ENDS, UNPROVEN_MARK } from '../manifest/line';

function linesOf(results: Result[], oldOnly: boolean, end: string): string {
  const lines = [];
  for (const result of results) {
    const hash = oldOnly && !result.change ? result.rightHash : writtenHash(result);
    if (hash !== null) lines.push(formatLine(hash, result.path), end);
  }
  return lines.join('');
}

function reasonIncomplete(job: Job, ending: Ending, skipped: number): string | null {
  if (ending === 'cancelled') return 'the job was cancelled';
  if (skipped > 0) return `${skipped} skipped`;
  if (hasNotice(job.notices, 'keptChanging')) return 'the folder kept changing';
  const flawed = job.notices.some(
    notice => notice.kind !== 'mediaLocationDenied' && blocksVerdict(notice)
  );
  return flawed ? 'made from an incomplete manifest' : null;
}

interface Contents extends Pick<ManifestOutput, 'file' | 'base' | 'hasFiles'> {
  /** How many files lack a line because they could not be read. */
  skipped?: number;
}

/** The manifest of a job's log: a line for each result, then the marks that it calls for. */
export const manifestOutput = (
  job: Job & { lineEnding: LineEnding },
  { skipped = job.counts.error, ...output }: Contents
): ManifestOutput => ({
  ...output,
  job,
  lineEnding: job.lineEnding,
  async *text(ending, pages) {
    const end = LINE_ENDS[job.lineEnding];
    // Until the changes are sorted, a new path may be an old file that was moved and damaged.
    const oldOnly = ending === 'cancelled' && output.base !== null;
    for await (const results of wholeLog(pages, job.log)) yield linesOf(results, oldOnly, end);
    if (hasNotice(noticesOf(job), 'mediaLocationDenied')) yield UNPROVEN_MARK + end;
    const reason = reasonIncomplete(job, ending, skipped);
    if (reason) yield incompleteLine(reason) + end;
  }
});
