import type { Counts, HashStatus, Status } from '@/types';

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

export const hashCounts = ({ counts }: { counts: Counts }): Record<HashStatus, number> => ({
  hashed: counts[LOGGED_AS.hashed],
  kept: counts[LOGGED_AS.kept],
  gone: counts[LOGGED_AS.gone],
  skipped: counts[LOGGED_AS.skipped]
});
