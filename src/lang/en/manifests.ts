import type {
  ChecksumProblem,
  FileProblem,
  ManifestFailure,
  ManifestNotice,
  ManifestSide,
  OtherAlgorithm
} from '@/types';
import { formats } from '../common/format';
import {
  isAlgorithm,
  say,
  type ByKind,
  type Findings,
  type LineProblems
} from '../common/sentences';

const { count } = formats.en;

const LABELS = { left: 'Left manifest', right: 'Right manifest' };
const label = (side: ManifestSide) => (side ? LABELS[side] : 'Manifest');
const theManifest = (side: ManifestSide) => (side ? `The ${side} manifest` : 'The manifest');

const LINE: LineProblems = {
  malformed: 'is not a checksum line',
  encoding: 'is not UTF-8. Save the manifest as UTF-8',
  noName: 'has a checksum but no file name',
  badEscape: 'has a backslash escape that checksum tools do not write',
  carriageReturns: 'holds several lines that end in CR alone. Save the manifest with LF or CRLF',
  shortChecksum: 'has only 8 digits, like CRC32 or XXH32, which Samesum does not check',
  badChecksum: 'has no valid hexadecimal checksum of a known algorithm where one belongs',
  badRow: 'does not fit the columns of the header',
  shortened: 'was cut short to fit a window. Save the list with Export-Csv',
  piece: 'has the checksum of a piece of a file',
  brokenXml: 'is the last that could be read, as the XML is damaged or cut short',
  entity: 'uses an XML entity, which Samesum does not expand'
};

const FILE: Record<Exclude<FileProblem, OtherAlgorithm>, string> = {
  unfinished: 'The job that was writing it did not finish',
  malformed: 'No line has a hexadecimal checksum and a file name',
  encoding: 'It is not UTF-8 text',
  noName: 'The checksum has no file name',
  badEscape: 'Its names have backslash escapes that checksum tools do not write',
  carriageReturns: 'Its lines end in CR alone, not in LF or CRLF',
  shortChecksum:
    'Its checksums have only 8 digits, like CRC32 or XXH32, which Samesum does not check',
  badChecksum: 'Its checksums are not valid hexadecimal ones of a known algorithm',
  badRow: 'Its rows do not fit the columns of its header',
  shortened: 'Its columns were cut short to fit a window. Save the list with Export-Csv',
  piece: 'Its checksums are of pieces of files',
  brokenXml: 'Its XML is damaged or cut short',
  entity: 'It uses XML entities, which Samesum does not expand',
  unknownLayout:
    'It seems to hold checksums, but in columns or a layout that Samesum does not know. A table needs a header that names a path column and a checksum column',
  noChecksums: 'It gives no checksum for any file'
};

const CHECK_ONE_FILE = ' To check a single file against a checksum, use “Check one file”.';
const NEXT_STEP: Partial<Record<FileProblem, string>> = {
  malformed: CHECK_ONE_FILE,
  encoding: CHECK_ONE_FILE,
  noName: CHECK_ONE_FILE,
  unknownLayout: CHECK_ONE_FILE
};

const CHECKED = 'Samesum checks SHA-256, SHA-512, SHA-1, MD5 and XXH64.';

export const checksumProblems: ByKind<ChecksumProblem> = {
  empty: () => 'There is no text to read.',
  notHex: () => 'A checksum has only the digits 0 to 9 and the letters a to f.',
  several: () => 'This looks like several checksums. Give just one, on one line.',
  length: ({ digits }) =>
    `This has ${count(digits, 'digit', 'digits')}. Samesum checks checksums of 16, 32, 40, 64 or 128 digits.`,
  wrongLength: ({ algorithm, digits }) =>
    `This has ${count(digits, 'digit', 'digits')}, which is the wrong length for ${algorithm}.`,
  otherAlgorithm: ({ algorithm }) => `This checksum is ${algorithm}. ${CHECKED}`
};

export const manifests: Findings<ManifestNotice, ManifestFailure> = {
  notice: {
    badLine: ({ side, line, problem }) =>
      `${label(side)}: line ${line} ${isAlgorithm(problem) ? `looks like ${problem}, not SHA-256` : LINE[problem]}.`,
    moreBadLines: notice =>
      `${label(notice.side)}: ${count(notice.count, 'more line is', 'more lines are')} malformed.`,
    duplicate: ({ side, path, lines }) =>
      `${label(side)}: lines ${lines[0]} and ${lines[1]} are duplicates for ${path}. The last is used.`,
    conflict: ({ side, path, lines }) =>
      lines[0] === lines[1]
        ? `${label(side)}: line ${lines[0]} has conflicting checksums for ${path}. The last is used.`
        : `${label(side)}: lines ${lines[0]} and ${lines[1]} are duplicates with conflicting checksums for ${path}. The last is used.`,
    moreDuplicates: notice =>
      `${label(notice.side)}: ${count(notice.count, 'more line is a duplicate', 'more lines are duplicates')}.`,
    moreConflicts: notice =>
      `${label(notice.side)}: ${count(notice.count, 'more line conflicts', 'more lines conflict')}.`,
    incompleteManifest: ({ side }) =>
      `${theManifest(side)} is incomplete: the job that wrote it was cancelled or skipped files.`,
    signatureUnchecked: ({ side }) =>
      `${theManifest(side)} is signed. Its signature was not checked.`,
    uncheckedAlgorithm: ({ side, line, algorithm }) =>
      `${label(side)}: line ${line} is the first to list a file only in ${algorithm}, which Samesum does not check.`,
    nestedLists: ({ side }) =>
      `${theManifest(side)} leaves some subfolders to lists of their own, which were not read. Compare each with the list in its “ascmhl” folder.`,
    maybeOtherAlgorithm: ({ side }) =>
      `Every shared path differs, so the ${side} list may use another algorithm with checksums of the same length, such as BLAKE3, SHA-3 or XXH128.`,
    changedOrOtherAlgorithm: () =>
      'Only one checksum was compared, and it differs. Either that file has changed, or the list uses another algorithm with checksums of the same length.',
    maybeExtraColumn: ({ side }) =>
      `No path of the ${side} manifest was found. Its lines may have a column or mark that is not part of the name, such as a size or the “U” of shasum -U.`,
    maybeNotTheBag: ({ side }) =>
      `No path of the ${side} manifest was found. It belongs to a BagIt bag: compare it with the folder that holds “data”.`,
    prefixStripped: ({ side, prefix }) => `${theManifest(side)} was compared without “${prefix}”.`
  },
  failure: {
    notAManifest: 'Not a checksum manifest.',
    otherAlgorithm: 'Not a checksum manifest.',
    noCommonAlgorithm: 'These lists have no algorithm in common',
    notPlainSha256: 'This list cannot be extended or updated',
    notAChecksum: 'This checksum cannot be used',
    lineTooLong: 'A manifest line is too long',
    flawedManifest: 'This manifest cannot be extended or updated',
    prefixCollision: 'That prefix cannot be stripped'
  },
  advice: {
    notAManifest: ({ name, problem, forOneFile }) =>
      `${isAlgorithm(problem) ? `These look like ${problem} checksums, not SHA-256` : FILE[problem]} (${name}).${(!forOneFile && NEXT_STEP[problem]) || ''}`,
    otherAlgorithm: ({ name, algorithm }) =>
      `These look like ${algorithm} checksums (${name}). ${CHECKED}`,
    noCommonAlgorithm: ({ left, right }) =>
      `${left.join(' or ')} and ${right.join(' or ')} checksums cannot be compared. Compare each list with the folder instead.`,
    notPlainSha256: ({ name }) =>
      `“${name}” is not a plain SHA-256 manifest throughout, and Samesum writes no other kind. Compare it with the folder, then hash the folder anew.`,
    notAChecksum: ({ problem }) => say(checksumProblems, problem),
    lineTooLong: ({ name, line }) => `In “${name}”, line ${line} is over the limit of 64 KiB.`,
    flawedManifest: ({ name, line }) =>
      `In “${name}”, line ${line} is malformed or conflicts with another. Correct it first, so that no old checksum is lost.`,
    prefixCollision: ({ name, line }) =>
      `Only some paths in “${name}” have it, and without it line ${line} would name the same file as another line.`
  }
};
