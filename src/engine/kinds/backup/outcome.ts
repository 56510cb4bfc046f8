import type { BackupJob, BackupVerdict, Basis, Job, Notice, Whereabouts } from '@/types';
import { hasNotice, hasProblems } from '../../job/notices';
import { isRecent } from '../../job/readings';
import { onOneDevice } from '../../search/places';

export const MAX_BACKUPS = 4;

/** Where the host cannot tell, the user's word decides, and without it the worst is assumed. */
function isOnOriginalDrive(job: BackupJob, backup: Whereabouts): boolean {
  // A manifest says nothing of its files' drive, so the app asks, and the command trusts its arguments.
  if (job.original.kind === 'manifest') {
    const said = job.summary?.backups.filter((_, at) => job.onListedDrive?.[at]) ?? [];
    const saidShared = hasNotice(job.hostNotices, 'saidSameDrive');
    return said.some(other => other === backup || (onOneDevice(other, backup) ?? saidShared));
  }
  const saidOff =
    hasNotice(job.hostNotices, 'saidSeparateDrives') ||
    hasNotice(job.hostNotices, 'saidOffOriginalDrive');
  return onOneDevice(job.readings.left ?? {}, backup) ?? !saidOff;
}

export interface DriveSharing {
  onOriginalDrive: boolean;
  /** The position of an earlier backup on the same drive. */
  sharesWith: number | null;
}

/** By backup, for a completed job. */
export function driveSharing(job: BackupJob): DriveSharing[] {
  const backups = job.summary?.backups ?? [];
  const saidSeparate = hasNotice(job.hostNotices, 'saidSeparateDrives');
  return backups.map((backup, at) => {
    const first = backups.findIndex(other => onOneDevice(other, backup) ?? !saidSeparate);
    return {
      onOriginalDrive: isOnOriginalDrive(job, backup),
      sharesWith: first >= 0 && first < at ? first : null
    };
  });
}

/** How many drives would still hold a backup once the original is formatted. */
export const countedBackups = (job: BackupJob) =>
  driveSharing(job).filter(
    ({ onOriginalDrive, sharesWith }) =>
      sharesWith === null && (!onOriginalDrive || job.acceptSameDrive)
  ).length;

/** The one place that may say `backedUp`. */
export function backupVerdictOf(job: BackupJob): BackupVerdict {
  const { state, summary } = job;
  if (state !== 'completed' || !summary) return 'unfinished';
  if (summary.missing.files > 0) return 'missing';
  const found = summary.backups.some(backup => backup.found > 0);
  return found && countedBackups(job) > 0 && !hasProblems(job) ? 'backedUp' : 'inconclusive';
}

/** The time of a completed job's oldest reading, if that was over an hour old when the job ended. */
export function backedUpAsOf({ readings, summary, updatedAt }: BackupJob): number | null {
  const all = [readings.left, ...(summary?.backups.map(({ reading }) => reading) ?? [])];
  const old = all.flatMap(reading =>
    reading && !isRecent(reading.first, updatedAt) ? reading.first : []
  );
  return old.length > 0 ? Math.min(...old) : null;
}

const restsOnUnknownDrive = (job: BackupJob) =>
  job.original.kind === 'manifest' &&
  job.summary?.missing.files === 0 &&
  job.backups.length > 0 &&
  !job.onListedDrive;

export function backupNotices(job: BackupJob): Notice[] {
  const names = job.backups.map(ref => ref.displayName);
  const first: Notice[] = job.restart
    ? [{ kind: 'originalChanged', dropped: job.restart.dropped }]
    : [];
  if (restsOnUnknownDrive(job))
    first.push({ kind: 'listedDriveUnknown', name: job.original.ref.displayName });
  const others = driveSharing(job).flatMap(({ onOriginalDrive, sharesWith }, at) => {
    const notices: Notice[] = [];
    const { found = 0, missing, unreadable: count = 0 } = job.summary?.backups[at] ?? {};
    const name = names[at];
    if (onOriginalDrive && found > 0) notices.push({ kind: 'onOriginalDrive', name });
    else if (sharesWith !== null)
      notices.push({ kind: 'sharedDrive', names: [names[sharesWith], name] });
    if (count > 0 && missing?.files) notices.push({ kind: 'unreadInBackup', name, count });
    return notices;
  });
  return [...first, ...others];
}

const ABOUT_BACKUPS: Notice['kind'][] = [
  'originalChanged',
  'onOriginalDrive',
  'listedDriveUnknown',
  'sharedDrive',
  'unreadInBackup',
  'onlySystemFilesMissing',
  'noChecksumMatches'
];

/** A completed job's reading of its folder, for a check that need not read it again. */
export const basisFrom = (
  job: Job,
  rest: Pick<Basis, 'supersedes' | 'outputs' | 'kept'>
): Basis => ({
  ...rest,
  log: job.log,
  notices: job.notices.filter(({ kind }) => !ABOUT_BACKUPS.includes(kind)),
  // Version 1.0 kept no reading, which cannot have begun before its job did.
  readings:
    job.manifests.left || job.readings.left
      ? job.readings
      : { left: { first: job.createdAt, last: job.updatedAt, fromDrive: false } },
  manifests: job.manifests
});
