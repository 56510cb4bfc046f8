import type { LineEnding, LineProblem, ManifestEntry } from '@/types';
import { algorithmNamed } from './checksum';

/** Starts the comment that ends a manifest which lacks files. `sha256sum -c` passes over it. */
const INCOMPLETE_MARK = '# incomplete:';

export const incompleteLine = (reason: string) => `${INCOMPLETE_MARK} ${reason}`;

export const LINE_ENDS: Record<LineEnding, string> = { LF: '\n', CRLF: '\r\n' };

/** Goes with a manifest that was hashed while Android could alter photos and videos. */
export const UNPROVEN_MARK = '# unproven: hashed without access to photo locations';

// A spreadsheet may have put the line in quotes.
const MARKS = /(?:^|[\r\n\0])[\t \ufeff]*"?# (incomplete|unproven):/g;

/** The marks that start lines of this text. */
export const marksIn = (text: string) =>
  text.includes('# ') ? Array.from(text.matchAll(MARKS), ([, mark]) => mark) : [];

const NEEDS_ESCAPE = /[\\\n\r]/;
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\n': '\\n', '\r': '\\r' };
const UNESCAPES: Record<string, string> = { '\\': '\\', n: '\n', r: '\r' };

/** A checksum line as GNU coreutils 9 writes it, without its line ending. */
export function formatLine(hash: string, path: string): string {
  // To `sha256sum -c`, a bare `-` means standard input.
  if (path === '-') return `${hash}  ./-`;
  if (!NEEDS_ESCAPE.test(path)) return `${hash}  ${path}`;
  return `\\${hash}  ${path.replace(/[\\\n\r]/g, character => ESCAPES[character])}`;
}

export interface ChecksumLine extends ManifestEntry {
  /** The algorithm that the line itself names, as `algorithmNamed` gives it. */
  algorithm?: string;
}

const HASH_FIRST = /^\s*(\\?)(?:(XXH3)_)?([0-9a-fA-F]{16,128})( [ *]| \?([\w-]+)\*|[ \t]|$)([^]*)$/;
const TAGGED = /^\s*(\\?)([\w/-]{2,20}) {0,6}\(([^]*)\) ?= ?([0-9a-zA-Z]{8,256})\s*$/;
const SHORT_HASH_FIRST = /^(?!\d{8})[0-9a-fA-F]{8} [ *]/;
const SECOND_LINE = /\r\\?([0-9a-fA-F]{16}|SHA|MD5|XXH)/;
const HASH_THEN_CR = /[0-9a-fA-F]{16}\r./;

/** Reads a line in GNU, BSD or OpenSSL form. The path is as written, with any leading `./`. */
export function parseLine(line: string): ChecksumLine | LineProblem {
  if (line.includes('\0')) return 'encoding';
  if (line.includes('\r') && SECOND_LINE.test(line)) return 'carriageReturns';

  const plain = HASH_FIRST.exec(line);
  if (plain) return lineOf(plain[1], plain[2] ?? plain[5], plain[3], plain[6], plain[4] === ' *');

  const tagged = TAGGED.exec(line);
  if (tagged) return lineOf(tagged[1], tagged[2], tagged[4], tagged[3], false);
  if (HASH_THEN_CR.test(line)) return 'carriageReturns';
  return SHORT_HASH_FIRST.test(line) ? 'shortChecksum' : 'malformed';
}

function lineOf(
  escapeMark: string,
  tag: string | undefined,
  hash: string,
  name: string,
  binaryFlag: boolean
): ChecksumLine | LineProblem {
  const algorithm = tag && algorithmNamed(tag);
  if (tag && !algorithm) return 'malformed';
  if (name === '') return 'noName';
  const path = escapeMark ? unescapeName(name) : name;
  return path === null ? 'badEscape' : { hash: hash.toLowerCase(), path, binaryFlag, algorithm };
}

function unescapeName(name: string): string | null {
  let valid = true;
  const path = name.replace(/\\([^]?)/g, (_, letter: string) => {
    valid &&= letter in UNESCAPES;
    return UNESCAPES[letter];
  });
  return valid ? path : null;
}
