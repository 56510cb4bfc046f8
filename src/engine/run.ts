import type { HashJob, Job, Progress } from '@/types';
import { isReachable } from './content';
import type { JobControl } from './control';
import { failureOf, JobError } from './failure';
import { progressOf } from './job';
import {
  claimOutput,
  finishOutput,
  leavePartialOutput,
  ownsOutput,
  protectBase
} from './manifest/output';
import type { Host } from './ports';
import { Scan, type Observer, type Outcome } from './scan/scan';
import { describePick } from './sides/root';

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
  new Scan(job, progressOf(job), host, control).run(observe);

/** `scanJob`, and for a hash job its output too. Never rejects. */
export async function runJob(
  job: Job,
  host: Host,
  control: JobControl,
  { observe, checkpoint, mayOverwrite }: RunOptions
): Promise<Outcome> {
  if (job.type === 'compare') return scanJob(job, host, control, observe);
  let progress = progressOf(job);
  try {
    await describePick(host.storage, job.source);
    await protectBase(job, host.storage);
    if (!mayOverwrite && !(await ownsOutput(job, host))) {
      throw new JobError({ kind: 'outputChanged', name: job.output.displayName });
    }
    await claimOutput(job, host.storage);
    const outcome = await scanWhileOutputLasts(job, host, control, observe);
    progress = outcome.progress;
    await checkpoint(progress);
    const ended = { ...job, ...progress };
    if (outcome.state === 'completed') await finishOutput(ended, 'completed', host);
    if (outcome.state === 'cancelled') await leavePartialOutput(ended, host);
    return outcome;
  } catch (error) {
    return { state: 'failed', progress, failure: failureOf(error) };
  }
}

/** Nothing touches the output while files are read, so only a probe notices its drive going. */
async function scanWhileOutputLasts(
  job: HashJob,
  host: Host,
  control: JobControl,
  observe: Observer
): Promise<Outcome> {
  let gone = false;
  const probe = setInterval(async () => {
    if (await isReachable(host.storage, job.output)) return;
    gone = true;
    control.pause();
  }, OUTPUT_PROBE_MS);
  const outcome = await scanJob(job, host, control, observe);
  clearInterval(probe);
  if (!gone || outcome.state !== 'paused') return outcome;
  return {
    ...outcome,
    state: 'failed',
    failure: { kind: 'storageGone', name: job.output.displayName }
  };
}
