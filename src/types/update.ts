import type { FileRef, Filters, FolderRef } from './picks';
import type { JobRecord } from './record';
import type { LogRef } from './result';
import type { LineEnding } from './settings';

export type ChangeKind = 'suspect' | 'added' | 'renamed' | 'edited' | 'deleted';

/** How a folder's path differs from its manifest. */
export interface Change {
  /** `movedAway` is the old path of a file that is `renamed` or `suspect` at its new one. */
  kind: ChangeKind | 'movedAway';
  /** For a file that moved: its other path. */
  path?: string;
  /** For a suspect that moved: the hash that its old path had. */
  oldHash?: string;
  /** Whether the new manifest follows the folder here. A comparison leaves it out. */
  accepted?: boolean;
}

export interface Acceptance {
  groups: Exclude<ChangeKind, 'suspect'>[];
  /** Paths, since a suspect is only ever accepted by itself. */
  suspects: string[];
}

/** Files that moved together. For more than one, the paths are folders: they end in `/` or are ''. */
export interface Rename {
  from: string;
  to: string;
  files: number;
}

export interface Changes {
  counts: Record<ChangeKind, number>;
  /** The first hundred pages of the log that hold each kind, for a list to start from. */
  pages: Record<ChangeKind, number[]>;
  unaccepted: number;
  /** New files and folders that could not be read. */
  unreadNew: number;
  /** The largest first, and no more than a hundred. */
  renames: Rename[];
}

/** The job that wrote a manifest. Its log has the time of each file. */
export interface WrittenBy {
  log: LogRef;
  time: number;
}

export interface UpdateRequest extends Filters {
  type: 'update';
  manifest: FileRef;
  folder: FolderRef;
  /** Null only sorts the changes. */
  output: FileRef | null;
  accept: Acceptance;
  lineEnding: LineEnding;
  /** A leading folder to take off the manifest's paths. */
  prefix?: string;
  writtenBy?: WrittenBy;
  /** The hashes are borrowed from a comparison that had the folder on its right. */
  borrowsRight?: boolean;
  /** The job that has sorted the changes already. Then nothing is read. */
  sortedBy?: { id: string; log: LogRef };
  /** Set when the job completes. */
  changes?: Changes;
}

export type UpdateJob = JobRecord & UpdateRequest;
