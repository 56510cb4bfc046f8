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
