import type { Failure, SkipReason } from '@/types';
import { StorageError } from './ports';

/** Ends a job, for a reason that the user can be told. */
export class JobError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

export function failureOf(error: unknown): Failure {
  if (error instanceof JobError) return error.failure;
  return { kind: 'unexpected', detail: error instanceof Error ? error.message : String(error) };
}

export function faultOf(error: unknown): SkipReason {
  return error instanceof StorageError && error.fault !== 'full' ? error.fault : 'unreadable';
}
