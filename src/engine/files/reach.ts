import type { FileRef } from '@/types';
import { JobError } from '../core/errors';
import { StorageError, type Description, type Storage } from '../core/ports';

export const storageGone = (ref: FileRef) =>
  new JobError({ kind: 'storageGone', name: ref.displayName });

export const describePick = (storage: Storage, ref: FileRef): Promise<Description> =>
  storage
    .describe(ref.uri)
    .catch((error: unknown) =>
      Promise.reject(error instanceof JobError ? error : storageGone(ref))
    );

export const isReachable = (storage: Storage, ref: FileRef) =>
  storage.describe(ref.uri).then(
    () => true,
    () => false
  );

/** Names the cause of a failed read or write of a pick: only a probe tells a removed drive. */
export async function toJobError(
  error: unknown,
  storage: Storage,
  ref: FileRef,
  otherwise: 'unreadable' | 'writeFailed'
): Promise<JobError> {
  if (error instanceof JobError) return error;
  const name = ref.displayName;
  if (error instanceof StorageError && error.fault === 'full' && otherwise === 'writeFailed') {
    return new JobError({ kind: 'diskFull', name });
  }
  return (await isReachable(storage, ref))
    ? new JobError({ kind: otherwise, name })
    : storageGone(ref);
}
