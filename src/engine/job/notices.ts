import type { Job, Notice } from '@/types';
import { MANIFEST_NOTICE_BLOCKS } from '../manifest/rules';

const BLOCKS: Record<Notice['kind'], boolean> = {
  ...MANIFEST_NOTICE_BLOCKS,
  maybeSameSource: true,
  oldHashesReused: true,
  mediaLocationDenied: true,
  browserLimits: false,
  leadingFolder: false,
  deeperFolder: false,
  hiddenLeftOut: false,
  systemLeftOut: false,
  onlySystemFilesDiffer: false,
  moved: false,
  hashesReused: false,
  baseIncomplete: false,
  extended: false
};

/** Whether a notice alone is reason enough to withhold a clean verdict. */
export const blocksVerdict = (notice: Notice) => BLOCKS[notice.kind];

const RECENT_MS = 60 * 60 * 1000;

/** Whether hashes are new enough to speak for a drive as it is at `now`. */
export const areRecent = (hashedAt: number, now: number) => Math.abs(now - hashedAt) <= RECENT_MS;

/** What the job found, and the terms that it ran on. */
export function noticesOf(job: Job): Notice[] {
  // A manifest can bring the caveat of the host that wrote it, which is stated once.
  const notices = [...job.notices, ...job.hostNotices].filter(
    ({ kind }, at, all) =>
      kind !== 'mediaLocationDenied' || all.findIndex(other => other.kind === kind) === at
  );
  const time = job.hashesFrom;
  if (time !== null)
    notices.push({
      kind: areRecent(time, job.createdAt) ? 'hashesReused' : 'oldHashesReused',
      time
    });
  return notices;
}

/** Whether anything was unread, malformed, conflicting or incomplete. */
export const hasProblems = (job: Job) => job.counts.error > 0 || noticesOf(job).some(blocksVerdict);

export function leftOutCount({ notices }: Job): number {
  let count = 0;
  for (const notice of notices) {
    if (notice.kind === 'hiddenLeftOut' || notice.kind === 'systemLeftOut') count += notice.count;
  }
  return count;
}
