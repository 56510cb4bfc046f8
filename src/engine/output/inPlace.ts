import type { Job } from '@/types';
import { failureOf, JobError } from '../core/errors';
import type { PageStore, Storage } from '../core/ports';
import { compareWithText } from '../files/compare';
import { isReachable, toJobError } from '../files/reach';
import { sameStamp } from '../files/times';
import { saveText } from '../files/write';
import type { Ending, ManifestOutput } from '../job/kind';
import { incompleteLine, LINE_ENDS } from '../manifest/line';
import type { OutputPort, RecordState } from './port';

/**
 * `own`: empty, or this job's unfinished write. `finished`: its whole manifest, from an attempt that
 * ended before it could say so. `agreed`: what the user agreed to lose.
 */
type Content = 'own' | 'finished' | 'agreed' | 'other';

const markStart = (job: Job) => incompleteLine(`job ${job.id}`);

// No longer than the shortest manifest, which must cover it where a provider cannot truncate.
const markOf = ({ job, lineEnding }: ManifestOutput) =>
  `${markStart(job)} unfinished${LINE_ENDS[lineEnding]}`;

export async function outputContent(
  output: ManifestOutput,
  storage: Storage,
  pages: PageStore
): Promise<Content> {
  const { file, job } = output;
  const against = (ending: Ending) =>
    compareWithText(storage, file.uri, output.text(ending, pages)).catch((error: unknown) =>
      failureOf(error).kind === 'historyDamaged' ? 'other' : Promise.reject(error)
    );
  try {
    if ((await compareWithText(storage, file.uri, [markStart(job)])) !== 'other') return 'own';
    if (job.replaces && sameStamp(job.replaces, await storage.describe(file.uri))) return 'agreed';
    if (job.outputState !== 'unmarked')
      return (await against('completed')) === 'same' ? 'finished' : 'other';
    const likeness = [await against('completed'), await against('cancelled')];
    return likeness.includes('same') || likeness.includes('shorter') ? 'own' : 'other';
  } catch (error) {
    throw await toJobError(error, storage, file, 'writeFailed');
  }
}

/** For a file from a picker, which cannot be replaced by rename. */
export function inPlaceOutput(storage: Storage, pages: PageStore): OutputPort {
  const changed = ({ file }: ManifestOutput) =>
    new JobError({ kind: 'outputChanged', name: file.displayName });

  async function leaveOnlyMark(output: ManifestOutput, record: RecordState) {
    await saveText(storage, output.file, () => [markOf(output)]);
    await record('marked');
  }

  return {
    // An old manifest stays whole until the new one is ready. An empty file shows at once whether it can be written.
    async open(output, record) {
      const content = await outputContent(output, storage, pages);
      if (content === 'other') throw changed(output);
      if (content === 'own' && output.job.outputState !== 'marked')
        await leaveOnlyMark(output, record);
    },

    isPresent: ({ file }) => isReachable(storage, file),

    async save(output, ending, record) {
      const content = await outputContent(output, storage, pages);
      if (ending === 'cancelled' && content !== 'own' && !(content === 'agreed' && output.hasFiles))
        return 'untouched';
      if (content === 'other') throw changed(output);
      let opened = false;
      try {
        await saveText(storage, output.file, () => output.text(ending, pages), {
          line: markOf(output),
          beforeWriting(marked) {
            opened = true;
            return record(marked ? 'marked' : 'unmarked');
          }
        });
      } catch (error) {
        if (opened) await leaveOnlyMark(output, record).catch(() => {});
        throw error;
      }
      return ending === 'completed' ? 'whole' : 'partial';
    }
  };
}
