import type { Counts, HashStatus, Notice, Result, Status } from '@/types';

/** A hash job logs its folder as the left side, and the manifest that it extends as the right. */
export const LOGGED_AS: Record<HashStatus, Status> = {
  hashed: 'leftOnly',
  kept: 'match',
  gone: 'rightOnly',
  skipped: 'error'
};

const MEANINGS: Record<Status, HashStatus> = {
  leftOnly: 'hashed',
  match: 'kept',
  differ: 'kept',
  rightOnly: 'gone',
  error: 'skipped'
};

export const hashStatusOf = (status: Status) => MEANINGS[status];

/** A listed file that is no longer in the folder, under any path. */
export const isGone = ({ status, change }: Pick<Result, 'status' | 'change'>) =>
  status === LOGGED_AS.gone && change?.kind !== 'movedAway';

export function hashCounts({ counts, notices = [] }: { counts: Counts; notices?: Notice[] }) {
  let [renamed, suspect] = [0, 0];
  for (const notice of notices) {
    if (notice.kind === 'extended') renamed = notice.renamed ?? 0;
    if (notice.kind === 'movedSuspects') suspect = notice.count;
  }
  return {
    hashed: counts[LOGGED_AS.hashed],
    kept: counts[LOGGED_AS.kept],
    gone: counts[LOGGED_AS.gone] - renamed - suspect,
    skipped: counts[LOGGED_AS.skipped],
    suspect
  };
}
