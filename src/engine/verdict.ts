import type { Counts, Job, Notice, Status, Verdict } from '@/types';

/** From worst to best. A folder shows the worst status inside it. */
export const STATUSES_BY_GRAVITY: Status[] = ['differ', 'error', 'leftOnly', 'rightOnly', 'match'];

const DOUBTS: Notice['kind'][] = [
  'badLine',
  'moreBadLines',
  'conflict',
  'moreConflicts',
  'incompleteManifest',
  'maybeSameSource',
  'oldHashesReused',
  'mediaLocationDenied'
];

/** Whether a notice alone is reason enough to withhold "Identical". */
export const raisesDoubt = (notice: Notice) => DOUBTS.includes(notice.kind);

const RECENT_MS = 60 * 60 * 1000;

/** Whether hashes are new enough to speak for a drive as it is at `now`. */
export const areRecent = (hashedAt: number, now: number) => Math.abs(now - hashedAt) <= RECENT_MS;

/** What the job found, and the terms that it ran on. */
export function noticesOf(job: Job): Notice[] {
  const notices = job.notices.filter(({ kind }) => kind !== 'mediaLocationDenied');
  // The doubt may be this job's or either manifest's, and is stated once.
  if (job.mediaLocationDenied || notices.length < job.notices.length)
    notices.unshift({ kind: 'mediaLocationDenied' });
  const time = job.hashesFrom;
  if (time !== null)
    notices.push({
      kind: areRecent(time, job.createdAt) ? 'hashesReused' : 'oldHashesReused',
      time
    });
  return notices;
}

export const differencesIn = (counts: Counts) => counts.leftOnly + counts.rightOnly + counts.differ;

/** Whether anything was unread, malformed, conflicting or incomplete. */
export const isInDoubt = (job: Job) => job.counts.error > 0 || noticesOf(job).some(raisesDoubt);

export function leftOutCount({ notices }: Job): number {
  let count = 0;
  for (const notice of notices) {
    if (notice.kind === 'hiddenLeftOut' || notice.kind === 'systemLeftOut') count += notice.count;
  }
  return count;
}

/** The one place that may say `identical`. */
export function verdictOf(job: Job): Verdict {
  if (job.state !== 'completed') return 'unfinished';
  if (differencesIn(job.counts) > 0) return 'different';
  return job.counts.match > 0 && !isInDoubt(job) ? 'identical' : 'inconclusive';
}
