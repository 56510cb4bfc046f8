import type { CompareJob } from '@/types';
import { JobError } from '../../core/errors';
import type { Storage } from '../../core/ports';
import { describePick, toJobError } from '../../files/reach';
import { timesAlike } from '../../files/times';
import { hasNotice } from '../../job/notices';

/** Anything matches itself, which proves nothing. Resolves with whether the sides may be one. */
export async function refuseSameSource(
  { left, right, hostNotices, confirmedApart }: CompareJob,
  storage: Storage
): Promise<boolean> {
  if (left.kind !== right.kind) return false;
  const a = await describePick(storage, left.ref);
  const b = await describePick(storage, right.ref);
  const same =
    left.ref.uri === right.ref.uri ||
    (await storage.same(left.ref.uri, right.ref.uri).catch(async (error: unknown) => {
      await describePick(storage, right.ref);
      throw await toJobError(error, storage, left.ref, 'unreadable');
    }));
  if (same) throw new JobError({ kind: 'sameSource' });
  // A user knows whether they picked one folder twice, but not always what two apps show.
  const settled =
    confirmedApart ||
    (left.ref.pickedAt !== undefined && hasNotice(hostNotices, 'saidDifferentPlaces'));
  return (
    same === null &&
    !settled &&
    (left.kind === 'folder' ||
      ((a.size ?? b.size) === (b.size ?? a.size) && timesAlike(a.modified, b.modified)))
  );
}
