import type { Failure, Notice, Prefixes } from './notice';
import type { Counts, LogRef, SkipEntry } from './result';
import type { LineEnding } from './settings';

export interface FileRef {
  uri: string;
  displayName: string;
  /** Where it lives, in the host's words ("SD card"), if the host says. */
  location?: string;
}

export type FolderRef = FileRef;

export interface Side {
  kind: 'folder' | 'manifest';
  ref: FolderRef | FileRef;
}

export interface Filters {
  includeHidden: boolean;
  ignoreSystem: boolean;
}

export interface HashRequest extends Filters {
  type: 'hash';
  source: FolderRef;
  output: FileRef;
  /** Fixed at the start, so a change of setting during a pause cannot mix line endings. */
  lineEnding: LineEnding;
  /** An older manifest whose lines are carried over instead of hashed again. */
  base: FileRef | null;
}

export interface CompareRequest extends Filters {
  type: 'compare';
  left: Side;
  right: Side;
  stripPrefix: Prefixes;
  findMoved: boolean;
  /** Set when a folder is checked against its own manifest: when that manifest was written. */
  unchangedSince: number | null;
}

export type JobRequest = HashRequest | CompareRequest;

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
  /** The user chose to go on without the permission that keeps photos and videos unaltered. */
  mediaLocationDenied: boolean;
  /** For a job that takes hashes from the comparison it refines: when they were computed. */
  hashesFrom: number | null;
  pinned: boolean;
}

export type HashJob = JobRecord & HashRequest;
export type CompareJob = JobRecord & CompareRequest;
export type Job = HashJob | CompareJob;
