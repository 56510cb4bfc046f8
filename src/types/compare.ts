import type { Prefixes } from './manifest';
import type { Filters, Side } from './picks';
import type { JobRecord } from './record';

export interface CompareRequest extends Filters {
  type: 'compare';
  left: Side;
  right: Side;
  stripPrefix: Prefixes;
  findMoved: boolean;
  /** Set when a folder is checked against its own manifest: when that manifest was written. */
  unchangedSince: number | null;
}

export type CompareJob = JobRecord & CompareRequest;

/** `inconclusive`: no difference was found, yet something stands in the way of `identical`. */
export type Verdict = 'identical' | 'different' | 'inconclusive' | 'unfinished';
