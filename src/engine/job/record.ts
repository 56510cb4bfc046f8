import type { Job, JobRecord, JobRequest, LogRef, Progress } from '@/types';
import { emptyLog } from '../log/ref';
import { noCounts } from '../log/statuses';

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
  readings: {},
  manifests: {},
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
    hostNotices: [],
    hashesFrom: null,
    outputState: 'untouched',
    replaces: null,
    followUp: null,
    label: null,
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
  readings: job.readings,
  manifests: job.manifests,
  log: job.log,
  earlierLogs: job.earlierLogs
});

/** Lets a new job use another's hashes, for files that are unchanged and were read within the hour. */
export const borrowingFrom = (other: Job) => ({
  earlierLogs: [other.log],
  hashesFrom: other.hashesFrom ?? other.createdAt,
  hashesUntil: Math.max(0, ...Object.values(other.readings).map(({ last }) => last)),
  readings: other.readings,
  hostNotices: other.hostNotices
});
