import type { FileRef, Job } from '@/types';
import type { formats } from '../common/format';
import type { results } from '../en/results';

export type Phrases = typeof results & { format: typeof formats.en };

/** How one kind of job is put into words. */
export interface JobWording<Kind extends Job> {
  /** The picks that the job is known by. */
  subjects(job: Kind): FileRef[];
  /** The parts of a completed job's headline. */
  verdict(job: Kind, phrases: Phrases): (string | false)[];
}
