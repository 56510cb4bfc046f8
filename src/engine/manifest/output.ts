import type { HashJob } from '@/types';
import { compareWithText, explain, holdsText, isSameFile, writeText } from '../content';
import { JobError } from '../failure';
import type { Host, Storage } from '../ports';
import { incompleteLine, manifestText, type Ending } from './write';

type OutputHost = Pick<Host, 'storage' | 'pages'>;

const claimText = (job: HashJob) => [incompleteLine(job, `job ${job.id} has not finished`)];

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

/**
 * Until its job ends, an output holds one comment and no checksums. So an unwritable output is
 * found at once, and a paused or killed job leaves nothing that could pass for a manifest.
 */
export const claimOutput = (job: HashJob, storage: Storage) =>
  writeText(storage, job.output, claimText(job));

/** Whether replacing the output loses nothing: it is empty, claimed, or this job's torn write. */
export async function ownsOutput(job: HashJob, { storage, pages }: OutputHost): Promise<boolean> {
  const { uri } = job.output;
  try {
    if ((await compareWithText(storage, uri, claimText(job))) !== 'other') return true;
    return (
      (await compareWithText(storage, uri, manifestText(job, 'completed', pages))) === 'cutShort'
    );
  } catch (error) {
    if (error instanceof JobError) return false;
    throw await explain(error, storage, job.output, 'writeFailed');
  }
}

export const holdsManifest = (job: HashJob, ending: Ending, { storage, pages }: OutputHost) =>
  holdsText(storage, job.output.uri, manifestText(job, ending, pages));

/** Writes the manifest from the log, then reads it back: a drive can accept bytes and lose them. */
export async function saveManifest(job: HashJob, ending: Ending, host: OutputHost): Promise<void> {
  await writeText(host.storage, job.output, manifestText(job, ending, host.pages));
  try {
    if (await holdsManifest(job, ending, host)) return;
  } catch (error) {
    throw await explain(error, host.storage, job.output, 'writeFailed');
  }
  throw new JobError({ kind: 'writeFailed', name: job.output.displayName });
}

/** Saves over a claim, and puts the claim back if that fails: a cut manifest would look whole. */
export async function finishOutput(job: HashJob, ending: Ending, host: OutputHost): Promise<void> {
  try {
    await saveManifest(job, ending, host);
  } catch (error) {
    await claimOutput(job, host.storage).catch(() => {});
    throw error;
  }
}

/** Writes what a cancelled job had hashed, and resolves with whether it could. */
export async function leavePartialOutput(job: HashJob, host: OutputHost): Promise<boolean> {
  try {
    if (!(await ownsOutput(job, host))) return false;
    await finishOutput(job, 'cancelled', host);
    return true;
  } catch {
    return false;
  }
}
