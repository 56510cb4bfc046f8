import type { FileRef, Job, Progress } from '@/types';
import type { JobControl } from './core/control';
import { failureOf, JobError } from './core/errors';
import type { Host } from './core/ports';
import { describePick, isReachable, storageGone } from './files/reach';
import { attempt, type AttemptEnd, type Observer } from './job/attempt';
import { progressOf } from './job/record';
import { kindOf, outputOf, picksOf } from './kinds';
import {
  claimOutput,
  finishOutput,
  leavePartialOutput,
  ownsOutput,
  protectBase
} from './output/manifestFile';

export interface RunOptions {
  observe: Observer;
  /** Stores the final progress before the manifest is written, so that a torn one is known later. */
  checkpoint(progress: Progress): Promise<void>;
  /** The user has agreed to lose what the output holds. */
  mayOverwrite: boolean;
}

const OUTPUT_PROBE_MS = 2000;

/** Fills the job's result log, from its start or from where it stopped. Never rejects. */
export const scanJob = (job: Job, host: Host, control: JobControl, observe: Observer) =>
  attempt(job, kindOf(job).work(job, host, control), control, observe);

/** `scanJob`, and then the job's output, if it has one. Never rejects. */
export async function runJob(
  job: Job,
  host: Host,
  control: JobControl,
  { observe, checkpoint, mayOverwrite }: RunOptions
): Promise<AttemptEnd> {
  const output = outputOf(job);
  if (!output) return scanJob(job, host, control, observe);
  let progress = progressOf(job);
  try {
    for (const { kind, ref } of picksOf(job))
      if (kind === 'folder') await describePick(host.storage, ref);
    await protectBase(output, host.storage);
    if (!mayOverwrite && !(await ownsOutput(output, host))) {
      throw new JobError({ kind: 'outputChanged', name: output.file.displayName });
    }
    await claimOutput(output, host.storage);
    const end = await scanWhileOutputLasts(job, output.file, host, control, observe);
    progress = end.progress;
    await checkpoint(progress);
    const final = outputOf({ ...job, ...progress }) ?? output;
    if (end.state === 'completed') await finishOutput(final, 'completed', host);
    if (end.state === 'cancelled') await leavePartialOutput(final, host);
    return end;
  } catch (error) {
    return { state: 'failed', progress, failure: failureOf(error) };
  }
}

/** Nothing touches the output while files are read, so only a probe notices its drive going. */
async function scanWhileOutputLasts(
  job: Job,
  file: FileRef,
  host: Host,
  control: JobControl,
  observe: Observer
): Promise<AttemptEnd> {
  let gone = false;
  const probe = setInterval(async () => {
    if (await isReachable(host.storage, file)) return;
    gone = true;
    control.pause();
  }, OUTPUT_PROBE_MS);
  const end = await scanJob(job, host, control, observe);
  clearInterval(probe);
  if (!gone || end.state !== 'paused') return end;
  return { ...end, state: 'failed', failure: storageGone(file).failure };
}
