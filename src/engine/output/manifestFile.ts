import { JobError } from '../core/errors';
import type { Host, Storage } from '../core/ports';
import { compareWithText, holdsText, isSameFile } from '../files/compare';
import { toJobError } from '../files/reach';
import { writeText } from '../files/write';
import type { ManifestOutput } from '../job/kind';
import { incompleteLine, LINE_ENDS } from '../manifest/line';

type OutputHost = Pick<Host, 'storage' | 'pages'>;
type Ending = 'completed' | 'cancelled';

const claimText = ({ jobId, lineEnding }: ManifestOutput) => [
  incompleteLine(`job ${jobId} has not finished`) + LINE_ENDS[lineEnding]
];

/** The manifest that a job extends is never written to. */
export async function protectBase({ base, file }: ManifestOutput, storage: Storage): Promise<void> {
  if (!base) return;
  try {
    if (await isSameFile(storage, base.uri, file.uri)) throw new JobError({ kind: 'outputIsBase' });
  } catch (error) {
    throw await toJobError(error, storage, base, 'unreadable');
  }
}

/**
 * Until its job ends, an output holds one comment and no checksums. So an unwritable output is
 * found at once, and a paused or killed job leaves nothing that could pass for a manifest.
 */
export const claimOutput = (output: ManifestOutput, storage: Storage) =>
  writeText(storage, output.file, claimText(output));

/** Whether replacing the output loses nothing: it is empty, claimed, or this job's torn write. */
export async function ownsOutput(
  output: ManifestOutput,
  { storage, pages }: OutputHost
): Promise<boolean> {
  const { uri } = output.file;
  try {
    if ((await compareWithText(storage, uri, claimText(output))) !== 'other') return true;
    return (await compareWithText(storage, uri, output.text('completed', pages))) === 'cutShort';
  } catch (error) {
    if (error instanceof JobError) return false;
    throw await toJobError(error, storage, output.file, 'writeFailed');
  }
}

export const holdsManifest = (
  output: ManifestOutput,
  ending: Ending,
  { storage, pages }: OutputHost
) => holdsText(storage, output.file.uri, output.text(ending, pages));

/** Writes the manifest from the log, then reads it back: a drive can accept bytes and lose them. */
export async function saveManifest(
  output: ManifestOutput,
  ending: Ending,
  host: OutputHost
): Promise<void> {
  await writeText(host.storage, output.file, output.text(ending, host.pages));
  try {
    if (await holdsManifest(output, ending, host)) return;
  } catch (error) {
    throw await toJobError(error, host.storage, output.file, 'writeFailed');
  }
  throw new JobError({ kind: 'writeFailed', name: output.file.displayName });
}

/** Saves over a claim, and puts the claim back if that fails: a cut manifest would look whole. */
export async function finishOutput(
  output: ManifestOutput,
  ending: Ending,
  host: OutputHost
): Promise<void> {
  try {
    await saveManifest(output, ending, host);
  } catch (error) {
    await claimOutput(output, host.storage).catch(() => {});
    throw error;
  }
}

/** Writes what a cancelled job had hashed, and resolves with whether it could. */
export async function leavePartialOutput(
  output: ManifestOutput,
  host: OutputHost
): Promise<boolean> {
  try {
    if (!(await ownsOutput(output, host))) return false;
    await finishOutput(output, 'cancelled', host);
    return true;
  } catch {
    return false;
  }
}
