import type { LogRef, SideName } from '@/types';
import type { JobControl } from '../core/control';
import type { PageStore } from '../core/ports';
import { looksUnchanged } from '../files/times';
import { LogCursor } from '../log/cursor';
import { SIDES, stampOf } from '../log/statuses';
import type { Entries, Entry } from '../sides/entry';
import type { Sides } from '../sides/open';

/** A job quicker than this has listings as fresh as a second look would be. */
export const RELIST_AFTER_MS = 5000;

/**
 * A snapshot shows no new file, and a second look at each of the others costs about 0.2 ms. It gets
 * one if that adds under a tenth to the job.
 */
const JOB_MS_PER_SNAPSHOT_FILE = 2;

/** Whether a fresh listing of a folder side differs from what a log holds of it. */
export async function listingDiffers(
  listing: Entries,
  side: SideName,
  logged: { cursor: LogCursor; count: number | undefined },
  control: JobControl
): Promise<boolean> {
  let count = 0;
  for await (const batch of listing) {
    const entries = batch.filter(entry => !entry.leftOut);
    const results = await logged.cursor.find(entries);
    const differs = (entry: Entry, at: number) => {
      const result = results[at];
      if (!result || (entry.cause && result.status !== 'error')) return true;
      return !looksUnchanged(entry, stampOf(result, side));
    };
    if (entries.some(differs)) return true;
    count += entries.length;
    await control.proceed();
  }
  return count !== logged.count;
}

/** Whether any folder has changed since a pass over it that took `ms`. */
export async function foldersChanged(
  sides: Sides,
  log: LogRef,
  ms: number,
  pages: PageStore,
  control: JobControl
): Promise<boolean> {
  const changes = SIDES.map(side => {
    const { root, source } = sides[side];
    if (!root) return false;
    const count = source.walked;
    if (root.ref.pickedAt !== undefined && (count ?? 0) * JOB_MS_PER_SNAPSHOT_FILE > ms)
      return false;
    return listingDiffers(
      source.listAgain?.() ?? source.entries(),
      side,
      { cursor: new LogCursor(pages, log), count },
      control
    );
  });
  return (await Promise.all(changes)).includes(true);
}
