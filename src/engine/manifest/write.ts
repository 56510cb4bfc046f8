import type { HashRequest, Progress, Result } from '@/types';
import { explain, holdsText, writeText } from '../content';
import { JobError } from '../failure';
import { wholeLog } from '../log/read';
import type { Host, PageStore, Storage } from '../ports';
import { formatLine, INCOMPLETE_MARK } from './line';

type Written = Pick<HashRequest, 'lineEnding' | 'output'> & { id: string };
type Logged = Written & Pick<Progress, 'log' | 'counts'>;
export type Ending = 'completed' | 'cancelled';
export type OutputHost = Pick<Host, 'storage' | 'pages'>;

const lineEnd = (job: Written) => (job.lineEnding === 'CRLF' ? '\r\n' : '\n');

const incompleteLine = (job: Written, reason: string) =>
  `${INCOMPLETE_MARK} ${reason}${lineEnd(job)}`;

const claimText = (job: Written) => [incompleteLine(job, `job ${job.id} has not finished`)];

function linesOf(results: Result[], end: string): string {
  const lines = [];
  for (const { path, leftHash, rightHash } of results) {
    const hash = rightHash ?? leftHash;
    if (hash !== null) lines.push(formatLine(hash, path), end);
  }
  return lines.join('');
}

export async function* manifestText(
  job: Logged,
  ending: Ending,
  pages: PageStore
): AsyncGenerator<string> {
  for await (const results of wholeLog(pages, job.log)) yield linesOf(results, lineEnd(job));
  if (ending === 'cancelled') yield incompleteLine(job, 'the job was cancelled');
  else if (job.counts.error > 0) yield incompleteLine(job, `${job.counts.error} skipped`);
}

/** Writes the manifest from the log, then reads it back: a drive can accept bytes and lose them. */
export async function saveManifest(job: Logged, ending: Ending, host: OutputHost): Promise<void> {
  const { storage, pages } = host;
  await writeText(storage, job.output, manifestText(job, ending, pages));
  try {
    if (await holdsText(storage, job.output.uri, manifestText(job, ending, pages))) return;
  } catch (error) {
    throw await explain(error, storage, job.output, 'writeFailed');
  }
  throw new JobError({ kind: 'writeFailed', name: job.output.displayName });
}

/**
 * Until its job ends, an output holds one comment and no checksums. So an unwritable output is
 * found at once, and a paused or killed job leaves nothing that could pass for a manifest.
 */
export const claimOutput = (job: Written, storage: Storage) =>
  writeText(storage, job.output, claimText(job));

/** False once anything else has been written there, such as a newer job's manifest. */
export const isOutputClaimed = (job: Written, storage: Storage) =>
  holdsText(storage, job.output.uri, claimText(job)).catch(() => false);
