import type { FileRef, Job, JobRecord, JobRequest, LogRef, Progress, SideName } from '@/types';
import { emptyLog } from './log/ref';
import { noCounts } from './scan/tally';

const noProgress = (log: LogRef): Progress => ({
  cursor: '',
  filesTotal: null,
  filesDone: 0,
  bytesTotal: null,
  bytesDone: 0,
  fraction: null,
  elapsedMs: 0,
  counts: noCounts(),
  skipped: [],
  notices: [],
  log,
  earlierLogs: []
});

export function newJob<Request extends JobRequest>(
  id: string,
  request: Request
): Request & JobRecord {
  const now = Date.now();
  return {
    ...request,
    id,
    state: 'queued',
    createdAt: now,
    updatedAt: now,
    error: null,
    failure: null,
    pausedBy: null,
    mediaLocationDenied: false,
    hashesFrom: null,
    pinned: false,
    ...noProgress(emptyLog(id))
  };
}

/** The job with none of its hashes. Its log keeps its name, from which the next one's follows. */
export const fromScratch = <Kind extends Job>(job: Kind): Kind => ({
  ...job,
  hashesFrom: null,
  ...noProgress({ ...job.log, pages: 0, tail: 0 })
});

export const progressOf = (job: Job): Progress => ({
  cursor: job.cursor,
  filesTotal: job.filesTotal,
  filesDone: job.filesDone,
  bytesTotal: job.bytesTotal,
  bytesDone: job.bytesDone,
  fraction: job.fraction,
  elapsedMs: job.elapsedMs,
  counts: job.counts,
  skipped: job.skipped,
  notices: job.notices,
  log: job.log,
  earlierLogs: job.earlierLogs
});

export const SIDES: SideName[] = ['left', 'right'];

export const readsFolder = (request: JobRequest) =>
  request.type === 'hash' || SIDES.some(side => request[side].kind === 'folder');

/** The folders and files that a job needs access to. */
export function refsOf(request: JobRequest): FileRef[] {
  if (request.type === 'compare') return [request.left.ref, request.right.ref];
  return [request.source, request.output, ...(request.base ? [request.base] : [])];
}

const LASTING_FAILURES = [
  'sameSource',
  'outputIsBase',
  'baseMisaligned',
  'prefixCollision',
  'notAManifest',
  'lineTooLong',
  'tooManyEntries',
  'tooDeep'
];

/** Whether Resume could take the job further. A refusal needs other picks instead. */
export function isResumable({ state, failure }: Job): boolean {
  return (
    state === 'paused' || (state === 'failed' && !LASTING_FAILURES.includes(failure?.kind ?? ''))
  );
}

export const isUnderWay = ({ state }: Job) => state === 'queued' || state === 'running';

export const isFinished = (job: Job) => !isUnderWay(job) && !isResumable(job);
