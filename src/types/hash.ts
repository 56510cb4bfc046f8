import type { FileRef, Filters, FolderRef } from './picks';
import type { JobRecord } from './record';
import type { LineEnding } from './settings';

export interface HashRequest extends Filters {
  type: 'hash';
  source: FolderRef;
  output: FileRef;
  /** Fixed at the start, so a change of setting during a pause cannot mix line endings. */
  lineEnding: LineEnding;
  /** An older manifest whose lines are carried over instead of hashed again. */
  base: FileRef | null;
}

export type HashJob = JobRecord & HashRequest;

/** `kept` and `gone` are lines of the older manifest, with and without a file. */
export type HashStatus = 'hashed' | 'kept' | 'gone' | 'skipped';
