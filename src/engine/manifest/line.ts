import type { LineEnding, LineProblem, ManifestEntry, OtherAlgorithm } from '@/types';

/** Starts the comment that ends a manifest which lacks files. `sha256sum -c` passes over it. */
export const INCOMPLETE_MARK = '# incomplete:';

export const incompleteLine = (reason: string) => `${INCOMPLETE_MARK} ${reason}`;

export const LINE_ENDS: Record<LineEnding, string> = { LF: '\n', CRLF: '\r\n' };

/** Goes with a manifest that was hashed while Android could alter photos and videos. */
export const UNPROVEN_MARK = '# unproven: hashed without access to photo locations';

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

// Nearly every line has this form, and a test without captures costs half as much on Hermes.
const PLAIN = /^[0-9a-f]{64} [ *][^\r\0]+$/;
const HASH_FIRST = /^\s*(\\?)([0-9a-fA-F]{32,128})( [ *]|[ \t]|$)([^]*)$/;
const TAG = /^\s*(\\?)([\w-]{3,12}) ?\(/;
const TAGGED_HASH = /\) ?= ?([0-9a-fA-F]{32,128})\s*$/;
const SHA256_TAG = /^SHA(2-|-)?256$/i;
const SECOND_LINE = /\r(\\?[0-9a-fA-F]{64}|\\?SHA)/;

const ALGORITHM_BY_LENGTH: Record<number, OtherAlgorithm | undefined> = {
  32: 'MD5',
  40: 'SHA-1',
  56: 'SHA-224',
  96: 'SHA-384',
  128: 'SHA-512'
};

/** Reads a line in GNU, BSD or OpenSSL form. The path is as written, with any leading `./`. */
export function parseLine(line: string): ManifestEntry | LineProblem {
  if (PLAIN.test(line)) {
    return { hash: line.slice(0, 64), path: line.slice(66), binaryFlag: line[65] === '*' };
  }
  if (line.includes('\0')) return 'encoding';
  if (SECOND_LINE.test(line)) return 'carriageReturns';

  const plain = HASH_FIRST.exec(line);
  if (plain) return entryOf(plain[2], plain[4], plain[1] !== '', plain[3] === ' *');

  const tag = TAG.exec(line);
  const end = tag && TAGGED_HASH.exec(line);
  // SHA3-256 and BLAKE2s have 64 digits too, so the tag decides.
  if (!tag || !end || (end[1].length === 64 && !SHA256_TAG.test(tag[2]))) return 'malformed';
  return entryOf(end[1], line.slice(tag[0].length, end.index), tag[1] !== '', false);
}

function entryOf(
  hash: string,
  name: string,
  escaped: boolean,
  binaryFlag: boolean
): ManifestEntry | LineProblem {
  if (hash.length !== 64) return ALGORITHM_BY_LENGTH[hash.length] ?? 'malformed';
  if (name === '') return 'noName';
  const path = escaped ? unescapeName(name) : name;
  return path === null ? 'badEscape' : { hash: hash.toLowerCase(), path, binaryFlag };
}

function unescapeName(name: string): string | null {
  let valid = true;
  const path = name.replace(/\\([^]?)/g, (_, letter: string) => {
    valid &&= letter in UNESCAPES;
    return UNESCAPES[letter];
  });
  return valid ? path : null;
}
