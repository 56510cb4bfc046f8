import type { Job, Notice } from '@/types';
import { MANIFEST_NOTICE_BLOCKS } from '../manifest/rules';

const BLOCKS: Record<Notice['kind'], boolean> = {
  ...MANIFEST_NOTICE_BLOCKS,
  maybeSameSource: true,
  keptChanging: true,
  oldHashesReused: true,
  mediaLocationDenied: true,
  browserLimits: false,
  saidDifferentPlaces: false,
  saidSameFolder: false,
  saidSeparateDrives: false,
  saidOffOriginalDrive: false,
  saidListedDrive: false,
  saidSameDrive: false,
  originalChanged: false,
  onOriginalDrive: false,
  listedDriveUnknown: false,
  sharedDrive: false,
  unreadInBackup: false,
  onlySystemFilesMissing: false,
  noChecksumMatches: true,
  leadingFolder: false,
  deeperFolder: false,
  hiddenLeftOut: false,
  systemLeftOut: false,
  outsideList: false,
  manifestsLeftOut: false,
  emptyFolders: false,
  onlySystemFilesDiffer: false,
  discardedFilesDiffer: false,
  moved: false,
  movedSuspects: false,
  hashesReused: false,
  baseIncomplete: false,
  extended: false
};

/** Whether a notice alone is reason enough to withhold a clean verdict. */
export const blocksVerdict = (notice: Notice) => BLOCKS[notice.kind];

export const hasNotice = (notices: Notice[], kind: Notice['kind']) =>
  notices.some(notice => notice.kind === kind);

/** What the job found, and the terms that it ran on. A manifest may repeat one of those. */
export const noticesOf = ({ notices, hostNotices }: Job): Notice[] => [
  ...notices.filter(
    ({ kind }, at) => kind !== 'mediaLocationDenied' || !hasNotice(notices.slice(0, at), kind)
  ),
  ...hostNotices.filter(({ kind }) => !hasNotice(notices, kind))
];

/** Whether anything was unread, malformed, conflicting or incomplete. */
export const hasProblems = (job: Job) => job.counts.error > 0 || noticesOf(job).some(blocksVerdict);

export const isLeftOutNotice = (notice: Notice): notice is Notice & { count: number } =>
  notice.kind === 'hiddenLeftOut' ||
  notice.kind === 'systemLeftOut' ||
  notice.kind === 'outsideList';

export const leftOutCount = ({ notices }: Job) =>
  notices.filter(isLeftOutNotice).reduce((sum, { count }) => sum + count, 0);
