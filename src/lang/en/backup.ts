import { MAX_BACKUPS } from '@/engine';
import type { Amount, BackupFailure, BackupFindings, BackupNotice, MissingReason } from '@/types';
import { formats } from '../common/format';
import { printable } from '../common/printable';
import type { Findings } from '../common/sentences';

const { count, bytes, number } = formats.en;

const TIMES = ['', '', ' twice', ' three times', ' four times'];

const amount = ({ files, bytes: size }: Amount) =>
  count(files, 'file', 'files') + (size === null ? '' : `, ${bytes(size)}`);

export const backup = {
  backedUp: (drives: number, asOf: string | null) =>
    `Backed up${TIMES[drives]}${asOf ? ` as of ${asOf}` : ''}`,
  missing: (n: number) => `${count(n, 'file is', 'files are')} missing`,
  sameDrive: 'Copied, on the same drive',
  noBackup: 'No backup checked yet',
  nothing: 'Nothing to look for',
  amount,
  /** One backup's line. */
  standing: ({ found, missing }: BackupFindings) =>
    missing.files > 0
      ? `Lacks ${amount(missing)}`
      : found === 1
        ? 'Has the file'
        : `Has all ${number(found)} files`,
  /** Where its copies are. */
  layout: ({ folder, folders, renamed }: BackupFindings) =>
    [
      folder
        ? `in ${printable(folder.slice(0, -1))}`
        : folders > 1 && `in ${number(folders)} folders`,
      renamed > 0 && 'renamed'
    ]
      .filter(Boolean)
      .join(', '),
  empty: (n: number) => `${count(n, 'empty file was', 'empty files were')} not looked for.`,
  reason: {
    absent: (name: string) => `Not in ${name}`,
    partlyUnread: (name: string) => `Not found in ${name}, part of which could not be read`,
    otherContent: (name: string) => `${name} has this name with other content`,
    unreadable: (name: string) => `${name} has this name, but it cannot be read`,
    otherDrive: (name: string) => `${name} has this name only on a drive that is mounted inside it`,
    sameFile: (name: string) => `${name} holds the file itself, not a copy`
  } satisfies Record<MissingReason, unknown>
};

export const backupFindings: Findings<BackupNotice, BackupFailure> = {
  notice: {
    originalChanged: ({ dropped }) =>
      'The original has changed since it was read, or gives no times that could tell, so this is a new check. The earlier one is still in Jobs.' +
      (dropped.length > 0 ? ` Out of reach, and to be added again: ${dropped.join(', ')}.` : ''),
    onOriginalDrive: ({ name }) =>
      `“${name}” is on the original’s drive, and would be formatted with it.`,
    listedDriveUnknown: ({ name }) =>
      `“${name}” does not say which drive it describes. Before you format that drive, make sure that no backup named here is on it.`,
    sharedDrive: ({ names }) =>
      `“${names[0]}” and “${names[1]}” are on one drive, so they count as one backup.`,
    onlySystemFilesMissing: () =>
      'All the missing files are system files, which computers and phones leave on drives by themselves.',
    noChecksumMatches: ({ name }) =>
      `No file matches a checksum of “${name}”. If its files should be there, it may use another algorithm with checksums of the same length, such as BLAKE3, SHA-3 or XXH128.`,
    unreadInBackup: notice =>
      `${count(notice.count, 'file or folder', 'files or folders')} in “${notice.name}” could not be read, and may hold what is missing.`
  },
  failure: {
    backupsOverlap: 'Two backups overlap',
    backupIsOriginal: 'The backup is the original',
    cannotSaveList: 'No manifest can be saved from this list',
    pickOutdated: 'The original has changed',
    tooManyOriginals: 'Too many files for one check',
    tooManyBackups: 'Too many backups'
  },
  advice: {
    backupsOverlap: ({ names }) =>
      `“${names[0]}” and “${names[1]}” are the same folder, or one is inside the other, so one copy would count twice. Keep one of them.`,
    backupIsOriginal: ({ name }) =>
      `“${name}” is the same folder as the original, and a file is never its own copy.`,
    cannotSaveList: ({ name }) => `Samesum writes only SHA-256, and “${name}” has other checksums.`,
    pickOutdated: ({ name }) =>
      `A browser sees “${name}” only as it was when you picked it. Resume, and pick it again for a new check.`,
    tooManyOriginals: ({ name, limit }) =>
      `“${name}” has more than the ${number(limit)} files that a backup check has memory for here. Check it in smaller parts.`,
    tooManyBackups: () => `A check takes up to ${MAX_BACKUPS} backups.`
  }
};
