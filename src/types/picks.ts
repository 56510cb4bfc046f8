export interface FileRef {
  uri: string;
  displayName: string;
  /** Where it lives, in the host's words ("SD card"), if the host says. */
  location?: string;
  /** Set on a pick that is a snapshot: it shows its folder or file only as it was at this time. */
  pickedAt?: number;
}

export type FolderRef = FileRef;

export type SideName = 'left' | 'right';

export interface Side {
  kind: 'folder' | 'manifest';
  ref: FolderRef | FileRef;
}

export type PickKind = Side['kind'] | 'file' | 'output';

export interface Filters {
  includeHidden: boolean;
  ignoreSystem: boolean;
}

export interface Stamp {
  /** Null when unknown, never 0. */
  size: number | null;
  /** Milliseconds since 1970; null when unknown. */
  modified: number | null;
}

/** Where a folder is, as far as its host knows. These are as in the engine's `Description`. */
export interface Whereabouts {
  device?: string;
  place?: string;
}
