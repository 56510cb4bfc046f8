import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  chooseHasher,
  JobControl,
  newJob,
  passesCheck,
  picksOf,
  runJob,
  setNextTask
} from '@/engine';
import type { Job, JobOf, JobRequest } from '@/types';
import { nodeHasher } from './node/hasher';
import { memoryPages } from './node/pages';
import { interruptible } from './node/signals';
import { nodeStorage } from './node/storage';
import type { Threads } from './node/threads';
import type { Destination } from './outputs';
import { clearProgress, showProgress } from './terminal';

/** The results of the command's job. */
export const pages = memoryPages();

interface RunOptions {
  /** Lets the system answer reads from its cache. An output is still read back from its drive. */
  cached?: boolean;
  /** The job wants the SHA-256 of every file in its folder. */
  hashesAll?: boolean;
  label?: string;
  memoryBytes?: number;
  destination?: Destination;
}

/** Runs the command's one job to its end, with a progress line. */
export async function runInTerminal<Type extends Job['type']>(
  request: JobRequest & { type: Type },
  threads: Threads,
  { cached = false, hashesAll = false, label, memoryBytes, destination }: RunOptions
): Promise<JobOf<Type>> {
  setNextTask(setImmediate);
  const job: Job = { ...newJob(randomUUID(), request), label: label?.trim() || null };
  const accelerated = nodeHasher(threads, cached);
  const storage = nodeStorage(threads, cached, {
    roots: picksOf(job).flatMap(({ kind, ref }) => (kind === 'folder' ? [ref.uri] : [])),
    includeHidden: 'includeHidden' in job && job.includeHidden,
    ignoreSystem: 'ignoreSystem' in job && job.ignoreSystem,
    hashing: hashesAll && (await passesCheck(accelerated, 'SHA-256'))
  });
  const hasher = await chooseHasher(accelerated, storage);
  const output = destination?.port(nodeStorage(threads, false), pages);
  const control = new JobControl();
  const { progress, ...ending } = await interruptible({ cancel: () => control.cancel() }, () =>
    runJob(job, { storage, hasher, pages, memoryBytes }, control, {
      observe: showProgress,
      output
    })
  );
  // They take as long to end as a short report takes to print.
  void threads.stop();
  clearProgress();
  return { ...job, ...progress, ...ending, updatedAt: Date.now() } as JobOf<Type>;
}
