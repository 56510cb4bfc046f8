import type { SkipReason } from '@/types';

export const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

export function reasonOf(error: unknown): SkipReason {
  const code = codeOf(error);
  if (code === 'ENOENT' || code === 'ENOTDIR') return 'vanished';
  return code === 'EACCES' || code === 'EPERM' ? 'permission' : 'unreadable';
}
