import { formats } from '../common/format';

const { number } = formats.en;

export const fileScreens = {
  purpose: 'See a file’s SHA-256, and whether it matches a checksum or a list.',
  anyTime: 'Give the checksum now, or once the file is picked.',
  pick: 'Pick a file',
  another: 'Check another file',
  paste: 'Paste a checksum',
  pickList: 'Pick a list',
  field: 'Checksum',
  kinds: 'SHA-256, SHA-512, SHA-1, MD5 or XXH64',
  readAs: (algorithm: string) => `Read as ${algorithm}`,
  use: 'Use this checksum',
  forget: 'Remove',
  own: (algorithm: string) => `${algorithm} of this file`,
  copy: (algorithm: string) => `Copy ${algorithm}`,
  share: 'Share the checksum',
  copyExpected: 'Copy the expected checksum',
  pasted: (algorithm: string) => `Expected ${algorithm}, as pasted`,
  listed: (list: string, line: number | null) =>
    `Expected, from ${list}${line === null ? '' : `, line ${number(line)}`}`,
  list: 'List',
  listedAs: 'Listed as',
  otherName: 'The list does not have this file’s name, but has its checksum under another.',
  differs:
    'The file is damaged or incomplete, or the checksum is that of another file, version or algorithm.',
  notListed: 'The list has neither this file’s name nor its checksum. Try another list.'
};
