import type { ChecksumProblem } from '@/types';
import { algorithmOf } from '../core/algorithms';
import { algorithmNamed, checksumOf, holdsHash, isChecked } from './checksum';
import { parseLine } from './line';

export type PastedChecksum = { hash: string } | { problem: ChecksumProblem };

/** More than one checksum and a few words about it could take. */
const MAX_PASTED = 5000;

// Web pages put invisible marks in a long checksum so that it wraps.
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const QUOTED = /^["'`“‘«<([]\s*([^]*?)\s?["'`”’»>)\]]?[.,;]?$/;
const LABEL =
  /^([a-z][\w/-]{1,19}(?: \d{1,3}(?= ?[:=]))?)(?: ?(?:checksum|hash|sum))?\s*[:=\s]\s*/i;
const GROUPS = /^(?:0x)?([0-9a-f][0-9a-f\s:-]*)[.,;]?$/i;
const ONE_LINE = /^(\S+( [ *]|\t).+|\S+ *\(.+\) ?= ?\w+)$/;

function checked(digits: string, algorithm: string | undefined): PastedChecksum {
  if (algorithm && !isChecked(algorithm)) return { problem: { kind: 'otherAlgorithm', algorithm } };
  const hash = checksumOf(digits, algorithm);
  if (hash !== null && algorithmOf(hash)) return { hash };
  if (!GROUPS.test(digits)) return { problem: { kind: 'notHex' } };
  const { length } = digits;
  return {
    problem: algorithm
      ? { kind: 'wrongLength', algorithm, digits: length }
      : { kind: 'length', digits: length }
  };
}

function fromGroups(text: string, algorithm: string | undefined): PastedChecksum {
  const groups = text.split(/[\s:-]+/);
  // Two MD5s in a row would pass for one SHA-256, unless a label says which it is.
  if (!algorithm && groups.filter(({ length }) => length >= 32).length > 1)
    return { problem: { kind: 'several' } };
  // A file's name can be hex too.
  const isLine = /^\w+ {2}[\w-]{1,15}$/.test(text) && algorithmOf(groups[0]);
  return checked(isLine ? groups[0] : groups.join(''), algorithm);
}

/** The one word that is a checksum, in the algorithm that another word names, if any does. */
function fromWords(text: string): PastedChecksum {
  const words = text.split(/[\s:=,;()"]+/);
  const [hash, ...others] = words.filter(word => /^[0-9a-f]{16,}$/i.test(word));
  // Beside hex that is not whole, it may be a piece of a mistyped checksum.
  const hasPieces = words.some(
    word => word !== hash && !word.includes('.') && /[0-9a-f]{8}/i.test(word)
  );
  if (others.length > 0) return { problem: { kind: 'several' } };
  if (!hash || hasPieces) return { problem: { kind: 'notHex' } };
  return checked(
    hash,
    words
      .filter(word => word.length > 2)
      .map(algorithmNamed)
      .find(Boolean)
  );
}

/** Reads one checksum as people copy it: bare, in groups, after a label, or in a checksum line. */
export function parseChecksum(pasted: string): PastedChecksum {
  if (pasted.length > MAX_PASTED)
    return { problem: { kind: holdsHash(pasted) ? 'several' : 'notHex' } };
  const text = pasted.replace(INVISIBLE, '').trim().replace(QUOTED, '$1');
  if (text === '') return { problem: { kind: 'empty' } };

  const label = LABEL.exec(text);
  const algorithm = label ? algorithmNamed(label[1].replace(/sum$/i, '')) : undefined;
  const rest = label && algorithm ? text.slice(label[0].length).replace(QUOTED, '$1') : text;
  const groups = GROUPS.exec(rest);
  if (groups) return fromGroups(groups[1], algorithm);

  const line = ONE_LINE.test(text) ? parseLine(text) : 'malformed';
  return typeof line === 'string' ? fromWords(text) : checked(line.hash, line.algorithm);
}
