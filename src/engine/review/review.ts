import type { CompareRequest, Counts, JobRequest, Notice } from '@/types';
import type { JobControl } from '../control';
import type { PageStore } from '../ports';
import type { Pipeline } from '../scan/pipeline';
import { FinishedLog } from './finishedLog';
import { LeadingFolders } from './leadingFolder';
import { markMoved } from './moved';
import { NearMisses } from './nearMisses';

/** What can be said only once every path is logged. */
export async function review(
  request: JobRequest,
  { tally, log, sides }: Pipeline,
  pages: PageStore,
  control: JobControl
): Promise<Notice[]> {
  const { counts } = tally;
  if (request.type === 'hash') {
    const { leftOnly: added, match: carried, rightOnly: gone } = counts;
    return request.base ? [{ kind: 'extended', added, carried, gone }] : [];
  }

  const finished = new FinishedLog(log, tally.oneSidedPages, pages, control);
  const notices = await explainOneSided(request, counts, finished);
  const badLines = sides.left.source.badLines + sides.right.source.badLines;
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

async function explainOneSided(
  request: CompareRequest,
  counts: Counts,
  log: FinishedLog
): Promise<Notice[]> {
  if (counts.leftOnly === 0 || counts.rightOnly === 0) return [];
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
  return leading?.notices(request) ?? [];
}
