import { fdatasyncSync } from 'node:fs';
import { StorageError } from '@/engine';
import type { SkipReason } from '@/types';

export const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

export function reasonOf(error: unknown): SkipReason {
  const code = codeOf(error);
  if (code === 'ENOENT' || code === 'ENOTDIR') return 'vanished';
  return code === 'EACCES' || code === 'EPERM' ? 'permission' : 'unreadable';
}

export const isFull = (error: unknown) => codeOf(error) === 'ENOSPC' || codeOf(error) === 'EDQUOT';

export function rethrow(error: Error): never {
  throw new StorageError(isFull(error) ? 'full' : reasonOf(error), error.message);
}

/** Some file systems have no sync, so this throws only if the file did not reach the drive. */
export function syncFile(descriptor: number): void {
  try {
    fdatasyncSync(descriptor);
  } catch (error) {
    if (codeOf(error) === 'EIO' || isFull(error)) throw error;
  }
}
