import type { Counts, Result, SideName, Stamp, Status } from '@/types';

export const SIDES: SideName[] = ['left', 'right'];

/** From worst to best. A folder shows the worst status inside it. */
export const STATUSES_BY_GRAVITY: Status[] = ['differ', 'error', 'leftOnly', 'rightOnly', 'match'];

export const noCounts = (): Counts => ({
  match: 0,
  leftOnly: 0,
  rightOnly: 0,
  differ: 0,
  error: 0
});

/** The hash on a path's line, in the log of a job that writes a manifest; null if it has no line. */
export function writtenHash({ leftHash, rightHash, change }: Result): string | null {
  if (!change) return rightHash ?? leftHash;
  return change.accepted ? leftHash : (rightHash ?? change.oldHash ?? null);
}

export const stampOf = (result: Result, side: SideName): Stamp =>
  side === 'left'
    ? { size: result.leftSize, modified: result.leftModified }
    : { size: result.rightSize, modified: result.rightModified };
