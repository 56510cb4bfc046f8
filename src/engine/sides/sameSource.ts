import type { CompareRequest } from '@/types';
import { explain } from '../content';
import { JobError } from '../failure';
import type { Storage } from '../ports';
import { describePick } from './root';

/** Whether two times could be one file's. Another provider may round its time, or not know it. */
export function timesAlike(a: number | null, b: number | null): boolean {
  if (a === b || a === null || b === null) return true;
  return (a % 1000 === 0 || b % 1000 === 0) && Math.abs(a - b) < 2000;
}

/** Anything matches itself, which proves nothing. Resolves with whether a doubt remains. */
export async function refuseSameSource(
  { left, right }: CompareRequest,
  storage: Storage
): Promise<boolean> {
  if (left.kind !== right.kind) return false;
  const a = await describePick(storage, left.ref);
  const b = await describePick(storage, right.ref);
  const same =
    left.ref.uri === right.ref.uri ||
    (await storage.same(left.ref.uri, right.ref.uri).catch(async (error: unknown) => {
      await describePick(storage, right.ref);
      throw await explain(error, storage, left.ref, 'unreadable');
    }));
  if (same) throw new JobError({ kind: 'sameSource' });
  return (
    same === null &&
    (left.kind === 'folder' ||
      ((a.size ?? b.size) === (b.size ?? a.size) && timesAlike(a.modified, b.modified)))
  );
}
