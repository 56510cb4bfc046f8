import type { Stamp } from './picks';

// What a search or a review adds to a result.

/** Where a file's content is in one backup. */
export interface Copy extends Stamp {
  path: string;
  readAt: number;
  fromDrive: boolean;
}

/**
 * Why a backup has no copy of a file. `partlyUnread` is `absent`, for a backup that could not all be
 * read. The others speak of a file of that name in the backup:
 * it has other content, cannot be read, is the original file itself, or lies on the drive of the
 * original or of another backup, which is mounted inside this one.
 */
export type MissingReason =
  'absent' | 'partlyUnread' | 'otherContent' | 'unreadable' | 'sameFile' | 'otherDrive';

/** Null for a file that was not looked for: it is empty or unread, or the job is unfinished. */
export type CopyResult = Copy | MissingReason | null;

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
