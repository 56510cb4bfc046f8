import type { CompareJob, Notice, Prefixes } from '@/types';
import { SIDES } from '../../log/statuses';
import type { Pass } from '../../pipeline/pass';
import type { Tally } from '../../pipeline/tally';
import type { FinishedLog } from '../../review/finishedLog';
import { reviewOneSided } from '../../review/oneSided';
import { unmatchedListNotices } from '../../sides/manifestSource';
import { markMoved } from './markMoved';
import type { MovedPlan } from './movedPlan';

function leadingFolderNotices(found: Prefixes, job: CompareJob): Notice[] {
  const folders = SIDES.filter(side => found[side] && job[side].kind === 'folder');
  if (folders.length > 0)
    return folders.map(side => ({ kind: 'deeperFolder', side, prefix: found[side] }));
  const { left, right } = job.stripPrefix;
  return [
    { kind: 'leadingFolder', prefixes: { left: left + found.left, right: right + found.right } }
  ];
}

/** A list that was not understood must not pass for plain differences. */
function listNotices(
  { writtenBy }: CompareJob,
  { tally, sides }: Pass,
  foundMoved = false
): Notice[] {
  const { match, differ } = tally.counts;
  if (match + differ === 0) return SIDES.flatMap(side => unmatchedListNotices(sides[side].source));
  const side = SIDES.find(name => sides[name].file && !sides[name].source.namesAlgorithm);
  const isProven = writtenBy || tally.equalHashes > 0 || foundMoved;
  if (!side || isProven || tally.differInContent === 0) return [];
  return tally.differInContent > 1
    ? [{ kind: 'maybeOtherAlgorithm', side }]
    : [{ kind: 'changedOrOtherAlgorithm' }];
}

function systemFilesNotice({ discarded }: Tally): Notice {
  if (discarded.size === 0) return { kind: 'onlySystemFilesDiffer' };
  const count = [...discarded.values()].reduce((sum, files) => sum + files);
  return { kind: 'discardedFilesDiffer', count, folders: [...discarded.keys()].slice(0, 3) };
}

/** `maybeSame`: the host cannot rule out that both sides are one folder or one file. */
export async function reviewComparison(
  job: CompareJob,
  log: FinishedLog,
  pass: Pass,
  { maybeSame, moved }: { maybeSame: boolean; moved: MovedPlan | null }
): Promise<Notice[]> {
  const { tally, badLines } = pass;
  const { counts } = tally;
  const prefixes = await reviewOneSided(tally, log);
  const moves = moved && (await markMoved(log, pass, moved));
  const notices = prefixes
    ? leadingFolderNotices(prefixes, job)
    : listNotices(job, pass, moves?.foundAny);
  if (moves) notices.unshift(moves.notice);
  if (tally.onlySystemFilesDiffer && counts.match < tally.total && badLines === 0)
    notices.push(systemFilesNotice(tally));
  if (maybeSame && tally.stampsAlike && tally.total > 0) notices.push({ kind: 'maybeSameSource' });
  return notices;
}
