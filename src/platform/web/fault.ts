import type { SkipReason } from '@/types';

/** A file that changed since it was listed is `unreadable` too: a browser refuses to read it. */
export const faultOf = (error: unknown): SkipReason =>
  error instanceof DOMException && error.name === 'NotFoundError' ? 'vanished' : 'unreadable';
