import type { HashAlgorithm } from '@/types';
import { algorithmOf, EMPTY_HASHES } from '../core/algorithms';

/**
 * What a list says of a file's content: a hash in lower-case hex, or else a word that is shorter
 * than any hash. The word is a `ListCause`, or the name of an algorithm that is not checked.
 */
export type Checksum = string;

export const STRONGEST_FIRST: HashAlgorithm[] = ['SHA-512', 'SHA-256', 'SHA-1', 'MD5', 'XXH64'];

/** XXH64 with its bytes reversed. */
export const XXH64_REVERSED = 'XXH64_LE';

/** How tools spell each algorithm, in lower case and without punctuation. */
const SPELLINGS = Object.entries({
  'SHA-256': /^sha2?256$/,
  'SHA-512': /^sha2?512$/,
  'SHA-1': /^sha1$/,
  MD5: /^md5$/,
  XXH64: /^xxh(ash)?64(be)?$/,
  [XXH64_REVERSED]: /^xxh(ash)?64le$/,
  XXH32: /^xxh(ash)?32(le)?$/,
  XXH3: /^xxh(ash)?3(64)?(le)?$/,
  XXH128: /^xxh(ash)?3?128(le)?$/,
  'SHA-224': /^sha2?224$/,
  'SHA-384': /^sha2?384$/,
  'SHA-512/224': /^sha2?512t?224$/,
  'SHA-512/256': /^sha2?512t?256$/,
  'SHA-3': /^(sha3|(sha3|shake|keccak)\d{3})$/,
  BLAKE2: /^(b2|blake2[bs]?p?\d{0,3})$/,
  BLAKE3: /^(b3|blake3)$/,
  CRC32: /^crc(32[bc]?)?$/,
  CRC64: /^crc64$/,
  MD2: /^md2$/,
  MD4: /^md4$/,
  RIPEMD: /^(rmd|ripemd)\d{3}$/,
  Whirlpool: /^whirlpool$/,
  Tiger: /^(tiger|tth)$/,
  GOST: /^(gost|streebog)\d{0,5}(cryptopro)?$/,
  Skein: /^skein\d{3,4}$/,
  Snefru: /^snefru\d{3}$/,
  'EDON-R': /^edonr\d{3}$/,
  'HAS-160': /^has160$/,
  SM3: /^sm3$/,
  ED2K: /^ed2k$/,
  AICH: /^aich$/,
  BTIH: /^btih$/,
  C4: /^c4(id)?$/
});

// A list repeats its few labels on every line.
const byLabel = new Map<string, string>();
const MOST_LABELS = 100;

/** The algorithm that a tag, column heading or file extension names, checked or not. */
export function algorithmNamed(label: string): string | undefined {
  let name = byLabel.get(label);
  if (name === undefined) {
    const bare = label.toLowerCase().replace(/[\s_/-]/g, '');
    name = SPELLINGS.find(([, spelling]) => spelling.test(bare))?.[0] ?? '';
    if (byLabel.size === MOST_LABELS) byLabel.clear();
    byLabel.set(label, name);
  }
  return name || undefined;
}

// `B2`, `C4`, `SM3`, `Gost` or `Blake-3` is more likely a card, a place or a person.
const UNMISTAKABLE =
  /^(sha[-_]?\d|md\d|xxh|crc|blake\d|(shake|keccak)-?256|ripemd|whirlpool|ed2k)/i;

/** The algorithm that a word in a file's name or a comment names, where it can mean nothing else. */
export const algorithmHinted = (word = '') =>
  UNMISTAKABLE.test(word) ? algorithmNamed(word) : undefined;

// Only where tools put it: `Card B3.txt` and `blake3-sources.txt` name no algorithm.
const IN_FILE_NAME = [
  /^(?:tag)?manifest-([\w-]+)\.txt$/i,
  /(?:^|\.)([\w-]+)sums?(?:\.(?:txt|asc))?$/i,
  /\.([\w-]{4,})\.txt$/i,
  /\.([\w-]+)$/
];

/** The algorithm that a file's name hints at. */
export function algorithmOfFile(name: string): string | undefined {
  // xxhsum's lists have one name for every width, and only this one is as long as another.
  if (/\.xxh(ash)?$|^xxhsums?(\.txt)?$/i.test(name)) return 'XXH128';
  const tool = /(?:^|\.)(b[23]sums?|B[23]SUMS?)(?:\.(?:txt|asc))?$/.exec(name);
  if (tool) return algorithmNamed(tool[1].slice(0, 2));
  return IN_FILE_NAME.map(form => algorithmHinted(form.exec(name)?.[1])).find(Boolean);
}

const FIXED_DIGITS: Record<string, number | undefined> = {
  CRC32: 8,
  XXH32: 8,
  CRC64: 16,
  XXH3: 16,
  XXH128: 32,
  MD2: 32,
  MD4: 32,
  ED2K: 32,
  RIPEMD: 40,
  'SHA-224': 56,
  'SHA-512/224': 56,
  'SHA-384': 96,
  Whirlpool: 128
};

/** Whether a hash can be of an algorithm that is only hinted at. */
export const canBe = (algorithm: string, hash: string) =>
  (FIXED_DIGITS[algorithm] ?? hash.length) === hash.length;

const CHECKED = new Set<string>([...STRONGEST_FIRST, XXH64_REVERSED]);
const UNCHECKED_BY_DIGITS: Record<number, string | undefined> = {
  8: 'CRC32',
  56: 'SHA-224',
  96: 'SHA-384'
};
// Put the other way round, since a match costs Hermes twice what a miss does.
const NOT_HEX = /^(?![0-9a-f]+$)/;

export const isChecked = (algorithm: string) => CHECKED.has(algorithm);

/** A pattern for the checksums that `checksumOf` would leave as they are. Null if it leaves none. */
export function plainFormOf(name: string): string | null {
  const algorithm = STRONGEST_FIRST.find(checked => checked === name);
  return algorithm ? `[0-9a-f]{${EMPTY_HASHES[algorithm].length}}` : null;
}

/** Null if the text is no checksum of that algorithm or, with none named, of any. */
export function checksumOf(text: string, algorithm?: string): Checksum | null {
  if (algorithm !== undefined && !CHECKED.has(algorithm)) return algorithm;
  const hash = text.toLowerCase();
  if (NOT_HEX.test(hash)) return null;
  const found = algorithmOf(hash);
  if (algorithm === undefined) return found ? hash : (UNCHECKED_BY_DIGITS[hash.length] ?? null);
  if (algorithm === XXH64_REVERSED && found === 'XXH64')
    return (hash.match(/../g) ?? []).reverse().join('');
  return found === algorithm ? hash : null;
}

/** Whether text of an unknown form has something in it that looks like a hash. */
export const holdsHash = (text: string) =>
  /\b(?!\d+\b)([0-9a-f]{16}|[0-9a-f]{32}|[0-9a-f]{40}|[0-9a-f]{64}|[0-9a-f]{128})\b/i.test(text);
