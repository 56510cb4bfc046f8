import { fstatSync } from 'node:fs';
import { open, realpath, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { CHUNK_BYTES, type Reader, type Storage, type Writer } from '@/engine';
import { codeOf, rethrow } from './faults';
import { list } from './listing';
import type { Threads } from './threads';

/** A URI for standard output, which the shell may have pointed into the folder being hashed. */
export const STANDARD_OUTPUT = '\0stdout';

async function read(path: string): Promise<Reader> {
  const file = await open(path).catch(rethrow);
  return {
    async next() {
      const { buffer, bytesRead } = await file
        .read(new Uint8Array(CHUNK_BYTES), 0, CHUNK_BYTES, null)
        .catch(rethrow);
      return bytesRead === 0 ? null : buffer.subarray(0, bytesRead);
    },
    close: () => void file.close().catch(() => {})
  };
}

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
async function identityOf(path: string): Promise<string | null> {
  try {
    const { dev, ino } =
      path === STANDARD_OUTPUT
        ? fstatSync(1, { bigint: true })
        : await stat(path, { bigint: true });
    return `${dev}:${ino}`;
  } catch (error) {
    return codeOf(error) === 'ENOENT' ? null : rethrow(error as Error);
  }
}

/** Files by path. */
export const nodeStorage = (threads: Threads): Storage => ({
  list: folder => list(folder, threads).catch(rethrow),
  read,
  write,
  async describe(path) {
    const found = path === STANDARD_OUTPUT ? fstatSync(1) : await stat(path).catch(rethrow);
    return {
      size: found.isFile() ? found.size : null,
      modified: found.mtimeMs,
      drive: String(found.dev)
    };
  },
  async same(path, other) {
    const identity = await identityOf(path);
    return identity !== null && identity === (await identityOf(other));
  }
});
