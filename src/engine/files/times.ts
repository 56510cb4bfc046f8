import type { Stamp } from '@/types';

/** Whether two times could be one file's. Another provider may round its time, or not know it. */
export function timesAlike(a: number | null, b: number | null): boolean {
  if (a === b || a === null || b === null) return true;
  return (a % 1000 === 0 || b % 1000 === 0) && Math.abs(a - b) < 2000;
}

export const sameStamp = (a: Stamp, b: Stamp) => a.size === b.size && a.modified === b.modified;

/** Whether a hash may outlive its attempt: the file's size and time are known, and as they were. */
export const isUnchanged = (now: Stamp, then: Stamp) =>
  now.size !== null && now.modified !== null && sameStamp(now, then);

/** Whether a second look within one attempt shows no change. `then` has the size that was read. */
export const looksUnchanged = (now: Stamp, then: Stamp) =>
  now.modified === then.modified && (now.size ?? then.size) === then.size;
