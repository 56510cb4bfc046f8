import type { HashAlgorithm, ManifestFacts } from '@/types';
import { formats } from '../common/format';

const { bytes, count, number, plural } = formats.en;

const by = (algorithms: HashAlgorithm[]) => `by ${algorithms.join(' or ')}`;

const allFilesAre = (n: number, size: number | null) =>
  `${n === 1 ? 'The one file' : `All ${number(n)} files`}${size === null ? '' : ` (${bytes(size)})`} ${plural(n, 'is', 'are')}`;

const someFilesAre = (n: number, total: number) =>
  `${number(n)} of ${count(total, 'file', 'files')} ${n === 1 || total === 1 ? 'is' : 'are'}`;

const onBackups = (n: number) =>
  `on ${n === 1 ? 'the backup' : n === 2 ? 'both backups' : `all ${n} backups`}`;

export const report = {
  title: {
    compare: 'Comparison report',
    backup: 'Backup report',
    update: 'Manifest update report'
  },
  fileName: (title: string) => `${title} report`,
  unfinished: (state: string) =>
    `UNFINISHED (${state}): this job did not reach its end, so it proves nothing about the other files.`,
  field: (label: string, value: string) => `${label}: ${value}`,
  bytes: (n: number) => count(n, 'byte', 'bytes'),
  label: 'Label',
  time: 'Time',
  verdict: 'Verdict',
  algorithm: 'Algorithm',
  leftOut: 'Left out',
  nothing: 'Nothing',
  anyHidden: 'Any hidden files.',
  anySystem: 'Any system files.',
  warnings: 'Warnings',
  notes: 'Notes',
  files: 'Files',
  noProof: 'That is not proof, for the reasons below.',
  more: (n: number) =>
    `${count(n, 'more file is', 'more files are')} not shown. A text or JSON report can list every file.`,

  onDrive: (name: string, drive: string) => `${name}, on ${drive}`,
  manifest: (facts?: ManifestFacts) =>
    facts
      ? `${facts.algorithms.join(', ')} manifest, ${count(facts.entries, 'entry', 'entries')}`
      : 'manifest',
  ownHash: 'its own SHA-256',
  picked: (time: string) => `as picked on ${time}`,
  range: (first: string, last: string) => `${first} to ${last}`,
  read: (time: string) => `read ${time}`,
  readFromDrive: (time: string) => `read from the drive, ${time}`,

  allSame: (n: number, size: number | null, algorithms: HashAlgorithm[]) =>
    `${allFilesAre(n, size)} the same on both sides, ${by(algorithms)}.`,
  someSame: (n: number, total: number, algorithms: HashAlgorithm[]) =>
    `${someFilesAre(n, total)} the same on both sides, ${by(algorithms)}.`,
  hashed: 'Hashed',
  hashedBytes: (size: number, folders: number) =>
    bytes(size) + (folders > 1 ? ', both sides together' : ''),
  differences: 'Differences',
  matchingFiles: 'Matching files',
  noDifferences: 'No differences.',
  noneSoFar: 'No file differs among those compared.',
  suspects: 'Suspect files (other content with no sign of an edit, which may be damage)',
  noCopy: 'Files with no copy',
  otherDifferences: 'Other differences',

  original: 'Original',
  backup: 'Backup',
  allBackedUp: (n: number, size: number | null, backups: number, algorithms: HashAlgorithm[]) =>
    `${allFilesAre(n, size)} ${onBackups(backups)}, ${by(algorithms)}.`,
  someBackedUp: (n: number, total: number, backups: number, algorithms: HashAlgorithm[]) =>
    `${someFilesAre(n, total)} ${onBackups(backups)}, ${by(algorithms)}.`,
  total: 'Total',
  found: 'Found',
  missing: 'Missing',
  empty: 'Empty',
  unchecked: 'Unchecked',
  byExtension: 'Missing, by extension',
  noExtension: 'No extension',
  missingFiles: 'Missing files',
  otherFiles: 'Other files',
  unread: 'Not read',

  changes: {
    suspect: 'Suspects',
    added: 'Added',
    renamed: 'Renamed',
    edited: 'Edited',
    deleted: 'Deleted'
  },
  decided: (changes: string, accepted: boolean) =>
    `${changes}, ${accepted ? 'accepted' : 'not accepted'}`,
  was: (path: string, files: number) =>
    `was ${path}${files > 1 ? ` (${number(files)} files)` : ''}`,
  newManifest: 'New manifest',

  expected: 'Expected',
  list: 'List',
  lineOf: (list: string, line: number | null) => (line === null ? list : `${list}, line ${line}`),
  listedAs: 'Listed as',
  otherName: 'Listed under another name'
};
