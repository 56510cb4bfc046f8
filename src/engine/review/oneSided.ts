import type { Counts, Prefixes, SideName } from '@/types';
import { PATH_SEPARATOR, type PackedPaths } from '../util/packedPaths';
import type { FinishedLog } from './finishedLog';
import { LeadingFolders } from './leadingFolder';
import { NearMisses } from './nearMisses';

interface Found {
  counts: Counts;
  oneSided: Record<SideName, PackedPaths>;
}

/** Marks near misses in the log, and resolves with the leading folders, if there are any. */
export async function reviewOneSided(
  { counts, oneSided }: Found,
  log: FinishedLog
): Promise<Prefixes | null> {
  if (counts.leftOnly === 0 || counts.rightOnly === 0) return null;
  const nearMisses = new NearMisses();
  // A single shared path shows that the sides are lined up already.
  const leading = counts.match + counts.differ === 0 ? new LeadingFolders() : null;
  for (const block of oneSided.left.blocks) {
    const paths = block.split(PATH_SEPARATOR);
    nearMisses.addLeft(paths, block);
    leading?.addLeft(paths);
    await log.control.proceed();
  }
  for (const block of oneSided.right.blocks) {
    const paths = block.split(PATH_SEPARATOR);
    nearMisses.addRight(paths, block);
    leading?.addRight(paths);
    await log.control.proceed();
  }
  if (nearMisses.found) await log.annotateOneSided(result => nearMisses.noteFor(result));
  return leading && leading.best();
}
