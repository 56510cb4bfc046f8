import type { ChangeKind } from './marks';
import type { FileRef, Filters, FolderRef } from './picks';
import type { JobRecord } from './record';
import type { LogRef, WrittenBy } from './result';
import type { LineEnding } from './settings';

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
