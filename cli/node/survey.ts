import { isUtf8 } from 'node:buffer';
import { fstatSync, lstatSync, readdirSync, type Dirent, type Stats } from 'node:fs';
import { HEAD_BYTES, isFilteredOut } from '@/engine';
import type { Filters } from '@/types';
import { SHA256 } from './digests';
import { SEPARATOR } from './messages';
import { OpenFile } from './openFile';

// Listing, on whichever thread does it. What it gives is ready to cross between threads.

/** The most files that one call stamps. */
export const FILES_PER_CALL = 600;
/** Up to this size, handing a file to a lane costs more than hashing it does. */
const TINY_BYTES = 8 * HEAD_BYTES;
/** A drive that is slower than this is seeking, and its files are left to its lanes. */
const SEEKLESS = { startMs: 20, msPerFile: 0.5 };
/** One call lists for no longer than this, or than its first folder takes. */
const SURVEY_MS = 20;

export const KINDS = { f: 'file', d: 'folder', s: 'special', b: 'badName' } as const;

export interface SurveyRules extends Filters {
  /** Tiny files come with their hashes. */
  hashing: boolean;
}

export interface Stamps {
  /** Each file's size, then time; NaN where they cannot be had. */
  numbers: number[];
  /** Each file's hash, or nothing. */
  hashes: string;
}

export interface Listing {
  names: string;
  /** A key of `KINDS` for each name. */
  kinds: string;
  /** Null if its files have yet to be stamped. */
  stamps: Stamps | null;
}

/** Takes the stamp from the open file, which saves finding it a second time. */
function stampAndHash(path: string): [Stats, string] {
  const file = new OpenFile(path);
  try {
    const found = fstatSync(file.descriptor);
    const bytes = found.isFile() && found.size <= TINY_BYTES && file.read(TINY_BYTES + 1, 0);
    return [found, bytes && bytes.length === found.size ? SHA256.of(bytes) : ''];
  } finally {
    file.close();
  }
}

/** A file that fails here fails in its lane too, which says why. */
function examine(path: string, hashing: boolean): [Stats | null, string] {
  try {
    return hashing ? stampAndHash(path) : [lstatSync(path), ''];
  } catch {
    return hashing ? examine(path, false) : [null, ''];
  }
}

export function stampsOf(folder: string, names: string[], hashing: boolean): Stamps {
  const numbers: number[] = [];
  let deadline = performance.now() + SEEKLESS.startMs;
  const hashes = names.map(name => {
    hashing &&= performance.now() < (deadline += SEEKLESS.msPerFile);
    const [found, hash] = examine(`${folder}/${name}`, hashing);
    numbers.push(found?.size ?? NaN, found?.mtimeMs ?? NaN);
    return hash;
  });
  return { numbers, hashes: hashes.join(SEPARATOR) };
}

const kindOf = (entry: Dirent) => (entry.isFile() ? 'f' : entry.isDirectory() ? 'd' : 's');

/** Node turns bytes that are not UTF-8 into U+FFFD, which makes different names equal. */
const withBadNamesSpeltOut = (folder: string) =>
  readdirSync(folder, { withFileTypes: true, encoding: 'latin1' }).map(entry => {
    const bytes = Buffer.from(entry.name, 'latin1');
    if (isUtf8(bytes)) return { name: bytes.toString(), kind: kindOf(entry) };
    const spelt = (byte: string) => `\\x${byte.charCodeAt(0).toString(16)}`;
    return { name: entry.name.replace(/[\x80-\xff]/g, spelt), kind: 'b' };
  });

export function entriesOf(folder: string) {
  const found = readdirSync(folder, { withFileTypes: true });
  return found.some(({ name }) => name.includes('\ufffd'))
    ? withBadNamesSpeltOut(folder)
    : found.map(entry => ({ name: entry.name, kind: kindOf(entry) }));
}

export const listingOf = (
  entries: ReturnType<typeof entriesOf>,
  stamps: Stamps | null
): Listing => ({
  names: entries.map(({ name }) => name).join(SEPARATOR),
  kinds: entries.map(({ kind }) => kind).join(''),
  stamps
});

/**
 * Lists folders and those inside them, for one call's worth of work. `unlisted` is a stack, and
 * comes back with what remains. A folder that cannot be listed gets null.
 */
export function survey(unlisted: string[], rules: SurveyRules) {
  const listings = new Map<string, Listing | null>();
  const end = performance.now() + SURVEY_MS;
  for (let count = 0, folder; count < FILES_PER_CALL && (folder = unlisted.pop());) {
    try {
      const entries = entriesOf(folder);
      const files = entries.filter(({ kind }) => kind === 'f').map(({ name }) => name);
      const stamps = files.length <= FILES_PER_CALL ? stampsOf(folder, files, rules.hashing) : null;
      listings.set(folder, listingOf(entries, stamps));
      count += entries.length;
      for (const { name, kind } of entries.reverse())
        if (kind === 'd' && !isFilteredOut(name, rules)) unlisted.push(`${folder}/${name}`);
    } catch {
      listings.set(folder, null);
    }
    if (performance.now() > end) break;
  }
  return { listings, unlisted };
}
