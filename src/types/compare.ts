import type { Prefixes } from './manifest';
import type { Filters, Side } from './picks';
import type { JobRecord } from './record';
import type { WrittenBy } from './result';

export interface CompareRequest extends Filters {
  type: 'compare';
  left: Side;
  right: Side;
  stripPrefix: Prefixes;
  findMoved: boolean;
  /** For Verify: the job that wrote the manifest on the left. */
  writtenBy?: WrittenBy;
  /** Set when a manifest has been compared with a folder: files that differ with no sign of an edit. */
  suspects?: { count: number; paths: string[] };
  /** That job's time, once the manifest is known to be still what it wrote. */
  unchangedSince: number | null;
  /** The user has seen that the sides have equal times throughout, and says that they are two. */
  confirmedApart?: boolean;
  /** `ignoreSystem` was chosen for this job, so Run again keeps it whatever the setting. */
  keepsIgnoring?: boolean;
}

export type CompareJob = JobRecord & CompareRequest;

/** `inconclusive`: no difference was found, yet something stands in the way of `identical`. */
export type Verdict = 'identical' | 'different' | 'inconclusive' | 'unfinished';
