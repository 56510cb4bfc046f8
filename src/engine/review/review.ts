import type { Counts, JobRequest, Notice, Prefixes } from '@/types';
import type { JobControl } from '../control';
import { JobError } from '../failure';
import type { PageStore } from '../ports';
import type { Pipeline } from '../scan/pipeline';
import { FinishedLog } from './finishedLog';
import { leadingFolderNotices, LeadingFolders } from './leadingFolder';
import { markMoved } from './moved';
import { NearMisses } from './nearMisses';

/** What can be said only once every path is logged. */
export async function review(
  request: JobRequest,
  { tally, log, sides, badLines }: Pipeline,
  pages: PageStore,
  control: JobControl
): Promise<Notice[]> {
  const { counts } = tally;
  const finished = new FinishedLog(log, tally.oneSidedPages, pages, control);
  const prefixes = await explainOneSided(counts, finished);
  if (request.type === 'hash') {
    if (!request.base) return [];
    // Every old file would be listed a second time with a new hash, damaged or not.
    if (prefixes)
      throw new JobError({
        kind: 'baseMisaligned',
        name: request.base.displayName,
        prefix: prefixes.right || prefixes.left
      });
    return [
      { kind: 'extended', added: counts.leftOnly, carried: counts.match, gone: counts.rightOnly }
    ];
  }

  const notices = prefixes ? leadingFolderNotices(prefixes, request) : [];
  if (request.findMoved) {
    notices.unshift(await markMoved(finished, counts.error + badLines));
  }
  if (tally.onlySystemFilesDiffer && counts.match < tally.total && badLines === 0) {
    notices.push({ kind: 'onlySystemFilesDiffer' });
  }
  if (sides.maybeSame && tally.stampsAlike && tally.total > 0)
    notices.push({ kind: 'maybeSameSource' });
  return notices;
}

/** Marks near misses in the log, and resolves with the leading folders, if there are any. */
async function explainOneSided(counts: Counts, log: FinishedLog): Promise<Prefixes | null> {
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
