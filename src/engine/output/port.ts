import type { OutputState } from '@/types';
import { JobError } from '../core/errors';
import type { Storage } from '../core/ports';
import { isSameFile } from '../files/compare';
import { toJobError } from '../files/reach';
import type { Ending, ManifestOutput } from '../job/kind';

/** Stores a new state of the output, and resolves once it would survive a crash. */
export type RecordState = (state: OutputState) => Promise<void>;

/** Where a job's manifest goes: a file written in place, a file replaced by rename, or a stream. */
export interface OutputPort {
  /** Called before any file is read. Rejects if the output cannot be used, and loses nothing. */
  open(output: ManifestOutput, record: RecordState): Promise<void>;
  /** Asked every few seconds while files are read, so that a removed drive ends the job early. */
  isPresent?(output: ManifestOutput): Promise<boolean>;
  /** Resolves with the output's new state. It may decline to write a cancelled job's manifest. */
  save(output: ManifestOutput, ending: Ending, record: RecordState): Promise<OutputState>;
}

/** The manifest that a job's output is made from is never written to. */
export async function protectBase({ base, file }: ManifestOutput, storage: Storage): Promise<void> {
  if (!base) return;
  try {
    if (await isSameFile(storage, base.uri, file.uri)) throw new JobError({ kind: 'outputIsBase' });
  } catch (error) {
    throw await toJobError(error, storage, base, 'unreadable');
  }
}
