import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { chooseHasher, JobControl, runJob, setNextTask } from '@/engine';
import type { Job } from '@/types';
import { nodeHasher } from './node/hasher';
import { memoryPages } from './node/pages';
import { interruptible } from './node/signals';
import { nodeStorage } from './node/storage';
import { Threads } from './node/threads';
import type { Destination } from './outputs';
import { clearProgress, showProgress } from './terminal';

/** The results of the command's job. */
export const pages = memoryPages();

let threads: Threads | undefined;

export const stopThreads = async () => threads?.stop();

interface RunOptions {
  /** Lets the system answer reads from its cache. An output is still read back from its drive. */
  cached?: boolean;
  label?: string;
  destination?: Destination;
}

/** Runs a job to its end, with a progress line. */
export async function runInTerminal<Kind extends Job>(
  unlabelled: Kind,
  { cached = false, label, destination }: RunOptions
): Promise<Kind> {
  threads = new Threads(join(__dirname, 'worker.js'));
  setNextTask(setImmediate);
  const job = { ...unlabelled, label: label?.trim() || null };
  const storage = nodeStorage(threads, cached);
  const hasher = await chooseHasher(nodeHasher(threads, cached), storage);
  const output = destination?.port(nodeStorage(threads, false), pages);
  const control = new JobControl();
  const { progress, ...ending } = await interruptible({ cancel: () => control.cancel() }, () =>
    runJob(job, { storage, hasher, pages }, control, { observe: showProgress, output })
  );
  clearProgress();
  return { ...job, ...progress, ...ending, updatedAt: Date.now() };
}
