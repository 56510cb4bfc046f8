import { lstatSync, realpathSync, statSync, type Stats } from 'node:fs';
import { join } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { chooseHasher, JobControl, scanJob, type Host } from '@/engine';
import type { FileRef, Job } from '@/types';
import { nodeHasher } from './node/hasher';
import { memoryPages } from './node/pages';
import { nodeStorage } from './node/storage';
import { Threads } from './node/threads';
import { clearProgress, Refusal, showProgress } from './terminal';

/** The hasher follows no link to a file, so one that the user names is followed here. */
function followed(path: string): string {
  try {
    return lstatSync(path).isSymbolicLink() && statSync(path).isFile() ? realpathSync(path) : path;
  } catch {
    return path;
  }
}

export const refTo = (path: string): FileRef => ({ uri: followed(path), displayName: path });

/** Turns a failed look at a path into a line such as "photos: no such file or directory". */
export function atPath<Value>(path: string, look: (path: string) => Value): Value {
  try {
    return look(path);
  } catch (error) {
    const { errno = 0, message } = error as NodeJS.ErrnoException;
    throw new Refusal(`${path}: ${getSystemErrorMap().get(errno)?.[1] ?? message}`);
  }
}

export const inspect = (path: string): Stats => atPath(path, () => statSync(path));

let threads: Threads | undefined;

export const closeHost = async () => threads?.stop();

/** Unless `cached`, every file is read from its drive. */
export async function openHost({ cached = false }): Promise<Host> {
  threads = new Threads(join(__dirname, 'worker.js'));
  const storage = nodeStorage(threads, cached);
  return {
    storage,
    hasher: await chooseHasher(nodeHasher(threads, cached), storage),
    pages: memoryPages()
  };
}

/** Runs a job with a progress line. Ctrl-C cancels it, and a second one ends the process. */
export async function runInTerminal<Kind extends Job>(job: Kind, host: Host): Promise<Kind> {
  const control = new JobControl();
  const cancel = () => control.cancel();
  process.once('SIGINT', cancel).once('SIGTERM', cancel);
  const { progress, ...ending } = await scanJob(job, host, control, showProgress);
  process.off('SIGINT', cancel).off('SIGTERM', cancel);
  clearProgress();
  return { ...job, ...progress, ...ending, updatedAt: Date.now() };
}
