import type { Failure, HostNotice, Notice } from './notice';
import type { Counts, LogRef, SkipEntry } from './result';

/** How far a job is. Everything here is covered by `log`. */
export interface Progress {
  /** The last completed relative path. */
  cursor: string;
  /** Null until every folder has been listed. */
  filesTotal: number | null;
  filesDone: number;
  /** Bytes to read, both sides together. */
  bytesTotal: number | null;
  bytesDone: number;
  /** From 0 to 1; null while the total is unknown. */
  fraction: number | null;
  elapsedMs: number;
  counts: Counts;
  /** The first paths that a hash job skipped. `counts.error` counts them all; the log has them. */
  skipped: SkipEntry[];
  notices: Notice[];
  log: LogRef;
  /** Logs that reach past `cursor`, newest first. Their hashes serve files that are unchanged. */
  earlierLogs: LogRef[];
}

/** What a running job is doing at this moment. It is never stored. */
export interface Activity {
  phase: 'preparing' | 'rechecking' | 'reading' | 'finishing';
  currentPath: string | null;
  /** Grows while folders are being listed, up to `filesTotal`. */
  filesFound: number;
  bytesPerSecond: number | null;
  secondsLeft: number | null;
}

export type JobState = 'queued' | 'running' | 'paused' | 'completed' | 'cancelled' | 'failed';

export interface JobRecord extends Progress {
  id: string;
  state: JobState;
  createdAt: number;
  updatedAt: number;
  /** `failure` in English. Screens word `failure` in the user's language. */
  error: string | null;
  failure: Failure | null;
  /** Why the job is paused, when the user did not ask for it. */
  pausedBy: 'interruption' | 'timeLimit' | 'mediaLocation' | null;
  hostNotices: HostNotice[];
  /** For a job that takes hashes from the comparison it refines: when they were computed. */
  hashesFrom: number | null;
  pinned: boolean;
}

/** What any kind of job comes to. It decides the colour on screen. */
export type Grade = 'clean' | 'different' | 'inconclusive' | 'unfinished';
