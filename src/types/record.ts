import type { HashAlgorithm } from './manifest';
import type { Failure, HostNotice, Notice } from './notice';
import type { SideName, Stamp, Whereabouts } from './picks';
import type { Counts, LogRef, SkipEntry } from './result';

/** When the files of one folder were really read. */
export interface Reading extends Whereabouts {
  first: number;
  last: number;
  /** The host measured that every byte came from the drive and not from a cache. */
  fromDrive: boolean;
}

export interface ManifestFacts {
  /** Of the manifest's own bytes. Null if it could not be read a second time, as a pipe cannot. */
  sha256: string | null;
  entries: number;
  algorithms: HashAlgorithm[];
  /** The manifest says what they are. Jobs stored before version 1.3 lack this. */
  namesAlgorithm?: boolean;
  modified: number | null;
}

/**
 * What a job has done to its output. `marked`: it starts with a line that says it is incomplete.
 * `unmarked`: a write that could not keep that line may have been cut short.
 */
export type OutputState = 'untouched' | 'marked' | 'unmarked' | 'partial' | 'whole';

/** The action on an older job that started a job. */
export type FollowUp =
  'runAgain' | 'verify' | 'findMoved' | 'ignoreSystem' | 'stripPrefix' | 'addNewFiles';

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
  readings: Partial<Record<SideName, Reading>>;
  manifests: Partial<Record<SideName, ManifestFacts>>;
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
  /** For a job that borrows another's hashes: a time before which none of them was read. */
  hashesFrom: number | null;
  /** And one after which none was. It is later than `createdAt` if the clock was set back. */
  hashesUntil?: number;
  outputState: OutputState;
  /** The size and time that the output had when the user agreed to lose its content. */
  replaces: Stamp | null;
  followUp: FollowUp | null;
  /** The user's own name for the job. */
  label: string | null;
  pinned: boolean;
}

/** What any kind of job comes to. It decides the colour on screen. */
export type Grade = 'clean' | 'different' | 'inconclusive' | 'unfinished';
