import { fstatSync, statSync } from 'node:fs';
import { open, realpath, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Description, Storage, Writer } from '@/engine';
import { rethrow } from './faults';
import { list } from './listing';
import { Mounts } from './mounts';
import { read } from './reader';
import type { Threads } from './threads';

/** A URI for standard output, which the shell may have pointed into the folder being hashed. */
export const STANDARD_OUTPUT = '\0stdout';

/** Writes beside the file and renames, so the file is only ever the old one or the whole new one. */
async function write(path: string): Promise<Writer> {
  const target = await realpath(path).catch(() => path);
  const draft = join(dirname(target), `.samesum-${process.pid}-${Date.now()}.tmp`);
  const mode = (await stat(target).catch(() => null))?.mode;
  const file = await open(draft, 'wx', mode).catch(rethrow);
  return {
    write: bytes => file.writeFile(bytes).catch(rethrow),
    async commit() {
      await file.sync().catch(rethrow);
      await file.close().catch(rethrow);
      await rename(draft, target).catch(rethrow);
      // This makes the rename last. Windows and some file systems cannot sync a folder.
      await open(dirname(target))
        .then(folder => folder.sync().finally(() => folder.close()))
        .catch(() => {});
    },
    async abort() {
      await file.close().catch(() => {});
      await rm(draft).catch(() => {});
    }
  };
}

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
  const description = {
    size: found.isFile() ? found.size : null,
    modified: found.mtimeMs,
    drive: String(found.dev),
    id: identityOf(path) ?? undefined
  };
  try {
    return { ...description, ...mounts.locate(path) };
  } catch {
    // A pipe is in no folder.
    return description;
  }
}

async function same(path: string, other: string): Promise<boolean> {
  const identity = identityOf(path);
  return identity !== null && identity === identityOf(other);
}

/** Files by path. */
export function nodeStorage(threads: Threads, cached: boolean): Storage {
  const mounts = new Mounts();
  return {
    list: folder => list(folder, threads).catch(rethrow),
    read: path => read(path, cached).catch(rethrow),
    write,
    describe: path => describe(path, mounts).catch(rethrow),
    same: (path, other) => same(path, other).catch(rethrow)
  };
}
