import { isUtf8 } from 'node:buffer';
import { readdirSync, type Dirent } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import type { Child } from '@/engine';
import { SEPARATOR } from './messages';
import { tasks } from './tasks';
import type { Threads } from './threads';

const STAMPS_PER_CALL = 1000;
/** Up to this many files, a message to a worker costs more than their stamps do. */
const FEW_FILES = 24;
/** A worker that has finished idles until this thread hears of it, which it does this often. */
const ANSWER_MS = 3;

let answeredAt = 0;

function childOf(folder: string, entry: Dirent): Child {
  const kind = entry.isFile() ? 'file' : entry.isDirectory() ? 'folder' : 'special';
  return { name: entry.name, uri: `${folder}/${entry.name}`, kind, size: null, modified: null };
}

/** Node turns bytes that are not UTF-8 into U+FFFD, which makes different names equal. */
const withBadNamesSpeltOut = (folder: string) =>
  readdirSync(folder, { withFileTypes: true, encoding: 'latin1' }).map((entry): Child => {
    const bytes = Buffer.from(entry.name, 'latin1');
    if (isUtf8(bytes)) return childOf(folder, Object.assign(entry, { name: bytes.toString() }));
    const name = entry.name.replace(
      /[\x80-\xff]/g,
      byte => `\\x${byte.charCodeAt(0).toString(16)}`
    );
    return { ...childOf(folder, entry), name, kind: 'badName' };
  });

async function addStamps(folder: string, files: Child[], threads: Threads): Promise<void> {
  const names = files.map(({ name }) => name).join(SEPARATOR);
  const stamps =
    files.length <= FEW_FILES
      ? tasks.stamps(folder, names)
      : await threads.least(({ load }) => load).call('stamps', folder, names);
  files.forEach((file, at) => {
    if (Number.isNaN(stamps[at * 2])) return;
    file.size = stamps[at * 2];
    file.modified = stamps[at * 2 + 1];
  });
}

/** Synchronous where it can be: in a tree of small folders, changing threads takes most of the time. */
export async function list(folder: string, threads: Threads): Promise<Child[]> {
  if (performance.now() - answeredAt > ANSWER_MS) {
    await setImmediate();
    answeredAt = performance.now();
  }
  const entries = readdirSync(folder, { withFileTypes: true });
  const children = entries.some(({ name }) => name.includes('\ufffd'))
    ? withBadNamesSpeltOut(folder)
    : entries.map(entry => childOf(folder, entry));
  const files = children.filter(({ kind }) => kind === 'file');
  const calls = [];
  for (let at = 0; at < files.length; at += STAMPS_PER_CALL) {
    calls.push(addStamps(folder, files.slice(at, at + STAMPS_PER_CALL), threads));
  }
  await Promise.all(calls);
  return children;
}
