import type { HashJob, Job } from '@/types';
import { explain, isReachable, isSameFile } from './content';
import type { JobControl } from './control';
import { failureOf, JobError } from './failure';
import { progressOf } from './job';
import {
  claimOutput,
  isOutputClaimed,
  saveManifest,
  type Ending,
  type OutputHost
} from './manifest/write';
import type { Host, Storage } from './ports';
import { Scan, type Observer, type Outcome } from './scan/scan';

const OUTPUT_PROBE_MS = 2000;

/** Fills the job's result log, from its start or from where it stopped. Never rejects. */
export const scanJob = (job: Job, host: Host, control: JobControl, observe: Observer) =>
  new Scan(job, progressOf(job), host, control).run(observe);

/** `scanJob`, and for a hash job its output too. Never rejects. */
export async function runJob(
  job: Job,
  host: Host,
  control: JobControl,
  observe: Observer
): Promise<Outcome> {
  if (job.type === 'compare') return scanJob(job, host, control, observe);
  let progress = progressOf(job);
  try {
    await protectBase(job, host.storage);
    await claimOutput(job, host.storage);
    const outcome = await scanWhileOutputLasts(job, host, control, observe);
    progress = outcome.progress;
    if (outcome.state === 'completed')
      await finishOutput({ ...job, ...progress }, 'completed', host);
    if (outcome.state === 'cancelled') await leavePartialOutput({ ...job, ...progress }, host);
    return outcome;
  } catch (error) {
    return { state: 'failed', progress, failure: failureOf(error) };
  }
}

/** The manifest that a job extends is never written to. */
export async function protectBase({ base, output }: HashJob, storage: Storage): Promise<void> {
  if (!base) return;
  try {
    if (await isSameFile(storage, base.uri, output.uri))
      throw new JobError({ kind: 'outputIsBase' });
  } catch (error) {
    throw await explain(error, storage, base, 'unreadable');
  }
}

/** Writes what a cancelled job had hashed. If that fails, the output still says it is incomplete. */
export async function leavePartialOutput(job: HashJob, host: OutputHost): Promise<boolean> {
  if (!(await isOutputClaimed(job, host.storage))) return false;
  return finishOutput(job, 'cancelled', host).then(
    () => true,
    () => false
  );
}

async function finishOutput(job: HashJob, ending: Ending, host: OutputHost): Promise<void> {
  try {
    await saveManifest(job, ending, host);
  } catch (error) {
    // A manifest cut off by a full drive would look whole.
    await claimOutput(job, host.storage).catch(() => {});
    throw error;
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
