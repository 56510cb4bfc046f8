import type { FileRef, Grade, Job, LineEnding, Side, SideName } from '@/types';
import type { JobControl } from '../core/control';
import type { Host, PageStore } from '../core/ports';
import type { Work } from './attempt';

export interface JobPick {
  ref: FileRef;
  kind: Side['kind'] | 'output';
  side?: SideName;
}

/** A manifest that a job writes from its log. */
export interface ManifestOutput {
  jobId: string;
  file: FileRef;
  /** The manifest that it is made from, which is never written to. */
  base: FileRef | null;
  lineEnding: LineEnding;
  text(ending: 'completed' | 'cancelled', pages: PageStore): AsyncIterable<string>;
}

/** All that the engine knows about one kind of job. */
export interface JobKind<Kind extends Job> {
  /** The folders and files that the job needs access to. */
  picks(job: Kind): JobPick[];
  /** The job on other picks, given in the order of `picks`. */
  withPicks(job: Kind, refs: FileRef[]): Kind;
  work(job: Kind, host: Host, control: JobControl): Work;
  output(job: Kind): ManifestOutput | null;
  /** Whether its review adds notes that rows show, so that they need loading again. */
  addsNotesLate?(job: Kind): boolean;
  /** What a completed job comes to. */
  grade(job: Kind): Exclude<Grade, 'unfinished'>;
}
