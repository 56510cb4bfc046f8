import type { ListCause } from './manifest';
import type { Change, CopyResult } from './marks';
import type { SideName } from './picks';

export type Status = 'match' | 'leftOnly' | 'rightOnly' | 'differ' | 'error';
export type Counts = Record<Status, number>;

export type SkipReason = 'unreadable' | 'vanished' | 'permission';

/** Why a path has no hash. */
export type Cause =
  SkipReason | ListCause | 'changed' | 'special' | 'badName' | 'duplicateName' | 'parentUnlisted';

export interface SkipEntry {
  path: string;
  reason: SkipReason;
  cause: Cause;
}

export type Note =
  | { kind: 'failed'; side: SideName; cause: Cause }
  /** `path` is the related file on the other side. */
  | {
      kind: 'letterCase' | 'unicodeForm' | 'outerSpace' | 'separator' | 'moved' | 'duplicate';
      path: string;
    };

/** One path's row in the result log. A folder that could not be listed ends in `/`. */
export interface Result {
  path: string;
  status: Status;
  leftHash: string | null;
  rightHash: string | null;
  leftSize: number | null;
  rightSize: number | null;
  leftModified: number | null;
  rightModified: number | null;
  note: Note | null;
  /** When the older of its hashes was read from a folder. */
  readAt?: number;
  /** The start of the hash of the left file's head, with which a search for copies reads less. */
  head?: string;
  /** After a search for copies: the side whose content is nowhere on the other. */
  noCopy?: SideName | 'both';
  /** Where a folder is held against its manifest. */
  change?: Change;
  /** In a backup check: by backup. */
  copies?: CopyResult[];
}

/** A result as reports give it, with its note in words. */
export interface CompareItem extends Pick<
  Result,
  'path' | 'status' | 'leftHash' | 'rightHash' | 'leftSize' | 'rightSize'
> {
  jobId: string;
  message: string | null;
}

/** How much of a result log counts: `pages` pages, and `tail` results of the last. */
export interface LogRef {
  id: string;
  pages: number;
  tail: number;
}

/** The job that wrote a manifest. Its log has the time of each file. */
export interface WrittenBy {
  log: LogRef;
  time: number;
}
