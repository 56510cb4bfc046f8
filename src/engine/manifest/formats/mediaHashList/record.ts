import type { LineProblem } from '@/types';
import { algorithmNamed, checksumOf, XXH64_REVERSED, type Checksum } from '../../checksum';
import { sizeOf } from '../reader';

/** By element. */
export const ALGORITHMS = new Map([
  ['xxhash', 'XXH32'],
  ['xxhash64', XXH64_REVERSED],
  ...['xxhash64be', 'xxh64', 'xxh3', 'xxh128', 'md5', 'sha1', 'sha256', 'sha512', 'c4'].map(
    element => [element, algorithmNamed(element)] as const
  )
]);

export const holdsPath = (element: string) => element === 'path' || element === 'file';

const ESCAPES = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" }));

/** Null for any entity but XML's own. saxen's decoder would garble characters past U+FFFF. */
export function unescapeXml(text: string): string | null {
  if (!text.includes('&')) return text;
  let valid = true;
  const plain = text.replace(/&(#?\w+);/g, (_, name: string) => {
    const code = name[0] === '#' ? Number(name.replace('#', '0')) : NaN;
    const character = code <= 0x10ffff ? String.fromCodePoint(code) : ESCAPES.get(name);
    valid &&= character !== undefined;
    return character ?? '';
  });
  return valid ? plain : null;
}

/** What one `<hash>` element has said so far. */
export interface FileRecord {
  depth: number;
  path: string;
  size: number | null;
  checksums: Checksum[];
  failed: boolean;
  problem: LineProblem | null;
}

export function readField(file: FileRecord, name: string, text: string): void {
  if (holdsPath(name)) {
    if (file.path !== '') file.problem = 'malformed';
    file.path = text;
  } else if (name === 'size') {
    file.size = sizeOf(text);
  } else if (ALGORITHMS.has(name) && text !== '') {
    const checksum = checksumOf(text.trim(), ALGORITHMS.get(name));
    if (checksum === null) file.problem ??= 'badChecksum';
    else file.checksums.push(checksum);
  }
}
