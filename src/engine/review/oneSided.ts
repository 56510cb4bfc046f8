import type { Counts, Prefixes } from '@/types';
import type { FinishedLog } from './finishedLog';
import { LeadingFolders } from './leadingFolder';
import { NearMisses } from './nearMisses';

/** Marks near misses in the log, and resolves with the leading folders, if there are any. */
export async function reviewOneSided(counts: Counts, log: FinishedLog): Promise<Prefixes | null> {
  if (counts.leftOnly === 0 || counts.rightOnly === 0) return null;
  const nearMisses = new NearMisses();
  // A single shared path shows that the sides are lined up already.
  const leading = counts.match + counts.differ === 0 ? new LeadingFolders() : null;
  await log.eachOneSided(({ path, status }) => {
    if (status !== 'leftOnly') return;
    nearMisses.addLeft(path);
    leading?.addLeft(path);
  });
  await log.eachOneSided(({ path, status }) => {
    if (status !== 'rightOnly') return;
    nearMisses.addRight(path);
    leading?.addRight(path);
  });
  if (nearMisses.found) await log.annotateOneSided(result => nearMisses.noteFor(result));
  return leading && leading.best();
}
