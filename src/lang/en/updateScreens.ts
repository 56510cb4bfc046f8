import { formats } from '../common/format';

const { count, number, plural } = formats.en;

export const updateScreens = {
  since: (date: string) => `changes since ${date}`,
  group: {
    suspect: (n: number) => count(n, 'suspect', 'suspects'),
    added: (n: number) => `${number(n)} added`,
    renamed: (n: number) => `${number(n)} renamed`,
    edited: (n: number) => `${number(n)} edited`,
    deleted: (n: number) => `${number(n)} deleted`,
    unread: (n: number) => `${number(n)} unread`
  },
  unread: 'Unread',
  meaning: {
    suspect:
      'Other content, with no sign of an edit. Unless you changed it, restore it from a backup.',
    added: 'New content at a new path.',
    renamed: 'The same content at a new path.',
    edited: 'Other content, modified after the manifest was written.',
    deleted: 'Gone, with no copy anywhere in the folder.',
    unread: 'What could not be read keeps its old line, if it has one.'
  },
  suspects: (n: number) =>
    `Changed with no sign of an edit. ${plural(n, 'It keeps its', 'Each keeps its')} old checksum unless you tick it.`,
  acceptedOf: (n: number, all: number) => `${number(n)} of ${number(all)} accepted`,
  accept: (what: string) => `Accept ${what}`,
  accepted: 'Accepted',
  notAccepted: 'Not accepted',
  topFolder: 'Top folder',
  views: { folders: 'By folder', files: 'Every file' },
  files: (n: number) => count(n, 'file', 'files'),
  was: (path: string) => `Was ${path}`,
  ticks: 'Ticked changes go into a new manifest. The old one stays as it is.',
  write: 'Write new manifest',
  newManifest: 'New manifest',
  oldKept: (name: string) => `Use it from now on. “${name}” was left as it is.`,
  share: 'Share manifest',
  toChanges: 'Back to the changes',
  now: 'In the folder',
  before: 'In the old manifest',
  writtenAt: 'Written',
  copy: { now: 'Copy the new hash', before: 'Copy the old hash', path: 'Copy the old path' }
};
