import type { Cause, HashAlgorithm, Notice, Stamp } from '@/types';

/**
 * `own`: the job's own manifest, found inside the folder. `manifest`: a copy of that, or an older
 * one. `outside`: what the manifest does not speak for, or a search skips. The last two yield to a manifest
 * that lists the file.
 */
export type LeftOut = 'hidden' | 'system' | 'own' | 'manifest' | 'outside';

/** One path of one side. A file has neither `hash` nor `cause` until it has been read. */
export interface Entry extends Stamp {
  /** `sortKey(path)`. */
  key: string;
  /** Ends in `/` for a folder, which is an entry only if it is left out or cannot be listed. */
  path: string;
  /** Null for a manifest's entry, whose path is never opened. */
  uri: string | null;
  hash: string | null;
  cause: Cause | null;
  leftOut: LeftOut | null;
  /** These two are as in `Result`. */
  readAt?: number;
  head?: string;
}

export const newEntry = (key: string, path: string, hash: string | null = null): Entry => ({
  key,
  path,
  uri: null,
  size: null,
  modified: null,
  hash,
  cause: null,
  leftOut: null
});

export type Entries = AsyncGenerator<Entry[], void>;

/** A folder or a manifest, as the merge sees it. */
export interface Source {
  /** A fresh stream of non-empty batches, in UTF-8 byte order of the whole path. */
  entries(): Entries;
  /** For a source whose `entries` repeats one listing: a new listing. */
  listAgain?(): Entries;
  /** How many entries there are, where that is known without listing. */
  size: number | null;
  /** Malformed lines, which count as errors and have no path. */
  badLines: number;
  /** For a manifest: the algorithms of its entries, the strongest first. */
  algorithms?: HashAlgorithm[];
  /** For a manifest: it says what those are, so it cannot be of others with checksums as long. */
  namesAlgorithm?: boolean;
  /** For a manifest that speaks for only part of a folder: whether a path lies outside that part. */
  ignores?(path: string): boolean;
  /** A file that must be at the top of the folder for `ignores` to hold. */
  marker?: string;
  /** For a folder: how many entries its first walk gave, less those left out. */
  walked?: number;
  notices(): Notice[];
  /** Promises that `entries` will not be called again, so that memory can go as it is read. */
  release(): void;
}
