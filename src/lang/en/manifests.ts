import type { ManifestFailure, ManifestNotice } from '@/types';
import { formats } from '../common/format';
import { isAlgorithm, type Findings, type LineProblems } from '../common/sentences';

const { count } = formats.en;

const MANIFEST = { left: 'Left manifest', right: 'Right manifest' };

const LINE: LineProblems = {
  malformed: 'is not a checksum line',
  encoding: 'is not UTF-8. Save the manifest as UTF-8',
  noName: 'has a checksum but no file name',
  badEscape: 'has a backslash escape that checksum tools do not write',
  carriageReturns: 'holds several lines that end in CR alone. Save the manifest with LF or CRLF'
};

const FILE = {
  unfinished: 'The job that was writing it did not finish',
  malformed: 'No line has a SHA-256 checksum and a file name',
  encoding: 'It is not UTF-8 text',
  noName: 'The checksum has no file name',
  badEscape: 'Its names have backslash escapes that checksum tools do not write',
  carriageReturns: 'Its lines end in CR alone, not in LF or CRLF'
};

export const manifests: Findings<ManifestNotice, ManifestFailure> = {
  notice: {
    badLine: ({ side, line, problem }) =>
      `${MANIFEST[side]}: line ${line} ${isAlgorithm(problem) ? `looks like ${problem}, not SHA-256` : LINE[problem]}.`,
    moreBadLines: notice =>
      `${MANIFEST[notice.side]}: ${count(notice.count, 'more line is', 'more lines are')} malformed.`,
    duplicate: ({ side, path, lines }) =>
      `${MANIFEST[side]}: lines ${lines[0]} and ${lines[1]} are duplicates for ${path}. The last is used.`,
    conflict: ({ side, path, lines }) =>
      `${MANIFEST[side]}: lines ${lines[0]} and ${lines[1]} are duplicates with conflicting checksums for ${path}. The last is used.`,
    moreDuplicates: notice =>
      `${MANIFEST[notice.side]}: ${count(notice.count, 'more line is a duplicate', 'more lines are duplicates')}.`,
    moreConflicts: notice =>
      `${MANIFEST[notice.side]}: ${count(notice.count, 'more line conflicts', 'more lines conflict')}.`,
    incompleteManifest: ({ side }) =>
      `The ${side} manifest is incomplete: the job that wrote it was cancelled or skipped files.`,
    signatureUnchecked: ({ side }) =>
      `The ${side} manifest is signed. Its signature was not checked.`,
    prefixStripped: ({ side, prefix }) => `The ${side} manifest was compared without “${prefix}”.`
  },
  failure: {
    notAManifest: 'Not a checksum manifest.',
    lineTooLong: 'A manifest line is too long',
    flawedManifest: 'This manifest cannot be extended',
    prefixCollision: 'That prefix cannot be stripped'
  },
  advice: {
    notAManifest: ({ name, problem }) =>
      `${isAlgorithm(problem) ? `These look like ${problem} checksums, not SHA-256` : FILE[problem]} (${name}).`,
    lineTooLong: ({ name, line }) => `In “${name}”, line ${line} is over the limit of 64 KiB.`,
    flawedManifest: ({ name, line }) =>
      `In “${name}”, line ${line} is malformed or conflicts with another. Correct it first, so that no old checksum is lost.`,
    prefixCollision: ({ name, line }) =>
      `Only some paths in “${name}” have it, and without it line ${line} would name the same file as another line.`
  }
};
