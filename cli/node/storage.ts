import { fstatSync, statSync } from 'node:fs';
import type { Description, Storage } from '@/engine';
import { rethrow } from './faults';
import { Lister, type Walks } from './listing';
import { Mounts } from './mounts';
import { read } from './reader';
import type { Threads } from './threads';
import { fileWriter, standardWriter } from './writers';

/** A URI for standard output, which the shell may have pointed into the folder being hashed. */
export const STANDARD_OUTPUT = '\0stdout';

/** Null if nothing is there. Inode numbers can be too large for a float. */
function identityOf(path: string): string | null {
  const found =
    path === STANDARD_OUTPUT
      ? fstatSync(1, { bigint: true })
      : statSync(path, { bigint: true, throwIfNoEntry: false });
  return found ? `${found.dev}:${found.ino}` : null;
}

async function describe(path: string, mounts: Mounts): Promise<Description> {
  const found = path === STANDARD_OUTPUT ? fstatSync(1) : statSync(path);
  const drive = String(found.dev);
  // A pipe, or a file that is open and deleted, is in no folder.
  const placed =
    path !== STANDARD_OUTPUT && (found.isDirectory() || (found.isFile() && found.nlink > 0));
  const { device = drive, place } = placed ? mounts.locate(path) : {};
  return {
    size: found.isFile() ? found.size : null,
    modified: found.mtimeMs,
    drive,
    device,
    id: identityOf(path) ?? undefined,
    place
  };
}

async function same(path: string, other: string): Promise<boolean> {
  const identity = identityOf(path);
  return identity !== null && identity === identityOf(other);
}

/** Files by path. */
export function nodeStorage(threads: Threads, cached: boolean, walks?: Walks): Storage {
  const lister = new Lister(threads, walks);
  const mounts = new Mounts();
  return {
    list: folder => lister.list(folder).catch(rethrow),
    read: path => read(path, cached).catch(rethrow),
    write: async path => (path === STANDARD_OUTPUT ? standardWriter() : fileWriter(path)),
    describe: path => describe(path, mounts).catch(rethrow),
    same: (path, other) => same(path, other).catch(rethrow)
  };
}
