import { formats } from '../common/format';

const { number } = formats.en;

export const backupScreens = {
  purpose: 'Looks for every file by its content, in any folder and under any name.',
  original: 'Original',
  pickOriginal: 'Pick the original',
  backups: 'Backups',
  add: 'Add a backup',
  addHint: 'The original is not read again',
  remove: (name: string) => `Remove ${name}`,
  onePort: 'One port? Start with the card alone, and add each backup afterwards.',
  start: 'Check',
  andEmpty: (n: number) => `, and ${number(n)} empty`,
  pending: 'Not checked yet',
  kept: 'Checked earlier',
  originalRead: 'The original has been read. You can unplug it, connect a backup and add it here.',
  recheck: 'Recheck',
  recheckOne: (name: string) => `Recheck ${name}`,
  notCounted: {
    onOriginalDrive: 'on the original’s drive',
    shared: 'on a shared drive',
    unproven: 'but this is not proven',
    unread: 'as far as the original could be read'
  },
  filters: { missing: 'Missing', unread: 'Unread', all: 'All' },
  missingOfType: (extension: string) =>
    extension ? `Missing ${extension}` : 'Missing, no extension',
  more: 'More actions',
  allFiles: 'All files',
  allFilesHint: 'Where each copy is',
  save: 'Save manifest',
  share: 'Share manifest',
  toEarlier: 'Back to the earlier result',
  status: {
    found: 'Found',
    missing: 'Missing',
    empty: 'Empty file',
    unread: 'Unread',
    pending: 'Not checked yet'
  },
  meaning: {
    found: 'Each backup has a file with the same content.',
    missing: 'At least one backup has no file with this content.',
    empty: 'It has no content, so it was not looked for.',
    pending: 'Add a backup to look for it.'
  },
  copyAt: 'Found at',
  readAt: 'Read on',
  copyPathIn: (name: string) => `Copy the path in ${name}`,
  copyHash: 'Copy hash'
};
