import { isUtf8 } from 'node:buffer';
import { fstatSync, type Dirent } from 'node:fs';
import { open, readdir, realpath, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  CHUNK_BYTES,
  StorageError,
  type Child,
  type Reader,
  type Storage,
  type Writer
} from '@/engine/ports';
import { codeOf, reasonOf } from './faults';
import { SEPARATOR } from './tasks';
import type { Threads } from './threads';

/** A URI for standard output, which the shell may have pointed into the folder being hashed. */
export const STANDARD_OUTPUT = '\0stdout';

const STAMPS_PER_CALL = 1000;

function rethrow(error: Error): never {
  const full = codeOf(error) === 'ENOSPC' || codeOf(error) === 'EDQUOT';
  throw new StorageError(full ? 'full' : reasonOf(error), error.message);
}

function childOf(folder: string, entry: Dirent): Child {
  const kind = entry.isFile() ? 'file' : entry.isDirectory() ? 'folder' : 'special';
  return { name: entry.name, uri: `${folder}/${entry.name}`, kind, size: null, modified: null };
}

/** Node turns bytes that are not UTF-8 into U+FFFD, which makes different names equal. */
async function spellOutBadNames(folder: string, children: Child[]): Promise<Child[]> {
  if (!children.some(({ name }) => name.includes('\ufffd'))) return children;
  const entries = await readdir(folder, { withFileTypes: true, encoding: 'latin1' }).catch(rethrow);
  return entries.map(entry => {
    const bytes = Buffer.from(entry.name, 'latin1');
    if (isUtf8(bytes)) return childOf(folder, Object.assign(entry, { name: bytes.toString() }));
    const name = entry.name.replace(
      /[\x80-\xff]/g,
      byte => `\\x${byte.charCodeAt(0).toString(16)}`
    );
    return { ...childOf(folder, entry), name, kind: 'badName' };
  });
}

async function addStamps(folder: string, files: Child[], threads: Threads): Promise<void> {
  const names = files.map(({ name }) => name).join(SEPARATOR);
  const stamps = await threads.least(({ load }) => load).call('stamps', folder, names);
  files.forEach((file, at) => {
    if (Number.isNaN(stamps[at * 2])) return;
    file.size = stamps[at * 2];
    file.modified = stamps[at * 2 + 1];
  });
}

async function list(folder: string, threads: Threads): Promise<Child[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch(rethrow);
  const children = await spellOutBadNames(
    folder,
    entries.map(entry => childOf(folder, entry))
  );
  const files = children.filter(({ kind }) => kind === 'file');
  const calls = [];
  for (let at = 0; at < files.length; at += STAMPS_PER_CALL) {
    calls.push(addStamps(folder, files.slice(at, at + STAMPS_PER_CALL), threads));
  }
  await Promise.all(calls);
  return children;
}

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
  list: folder => list(folder, threads),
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
