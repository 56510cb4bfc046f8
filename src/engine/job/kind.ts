import type { FileRef, Grade, Job, LineEnding, LogRef, PickKind, Reading, SideName } from '@/types';
import type { JobControl } from '../core/control';
import type { Host, PageStore } from '../core/ports';
import type { Work } from './attempt';

export interface JobPick {
  ref: FileRef;
  kind: PickKind;
  side?: SideName;
  reading?: Reading;
  /** The job can run while this is out of reach. */
  optional?: boolean;
}

export type Ending = 'completed' | 'cancelled';

/** A manifest that a job writes from its log. */
export interface ManifestOutput {
  job: Job;
  file: FileRef;
  /** The manifest that it is made from, which is never written to. */
  base: FileRef | null;
  lineEnding: LineEnding;
  /** Whether the job has found a file yet. */
  hasFiles: boolean;
  text(ending: Ending, pages: PageStore): AsyncIterable<string>;
}

/** All that the engine knows about one kind of job. */
export interface JobKind<Kind extends Job> {
  /** The folders and files that the job needs access to. */
  picks(job: Kind): JobPick[];
  /** The job on other picks, given in the order of `picks`. */
  withPicks(job: Kind, refs: FileRef[]): Kind;
  work(job: Kind, host: Host, control: JobControl): Work;
  output(job: Kind): ManifestOutput | null;
  /** Other jobs' logs that it reads, beside `earlierLogs`. They are kept for as long as it is. */
  needsLogs?(job: Kind): LogRef[];
  /** Whether the user has asked more of the job than it has done, so that it runs again. */
  hasMoreWork?(job: Kind): boolean;
  /** The job whose record gives way to this one's once it has completed. */
  supersedes?(job: Kind): string | null;
  /** Whether its review adds notes that rows show, so that they need loading again. */
  addsNotesLate?(job: Kind): boolean;
  /** What a completed job comes to. */
  grade(job: Kind): Exclude<Grade, 'unfinished'>;
}
