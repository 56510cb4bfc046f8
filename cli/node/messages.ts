import { algorithmOf, type Digest, type FileDigest, type FileToHash } from '@/engine';
import type { SkipReason } from '@/types';

// Lists cross between threads as joined strings and typed arrays, because cloning an object costs
// about as much as hashing a small file.

/** No path can hold it. */
export const SEPARATOR = '\0';

const HEADS = [undefined, 'also', 'only'] as const;

export function packFiles(files: FileToHash[]) {
  const numbers = new Float64Array(files.length * 2);
  files.forEach(({ size, head }, at) => {
    numbers[at * 2] = size ?? -1;
    numbers[at * 2 + 1] = HEADS.indexOf(head);
  });
  return { paths: files.map(({ uri }) => uri).join(SEPARATOR), numbers };
}

export type PackedFiles = ReturnType<typeof packFiles>;

export const unpackFiles = ({ paths, numbers }: PackedFiles): FileToHash[] =>
  paths.split(SEPARATOR).map((uri, at) => ({
    uri,
    size: numbers[at * 2] < 0 ? null : numbers[at * 2],
    head: HEADS[numbers[at * 2 + 1]]
  }));

export function packDigests(digests: Digest[]) {
  const texts: string[] = [];
  const numbers = new Float64Array(digests.length * 2);
  digests.forEach((digest, at) => {
    if ('fault' in digest) return void texts.push(digest.fault, '');
    texts.push(digest.hash, digest.head ?? '');
    numbers[at * 2] = digest.bytes;
    numbers[at * 2 + 1] = Number(digest.fromDrive);
  });
  return { text: texts.join(SEPARATOR), numbers };
}

export function unpackDigests({ text, numbers }: ReturnType<typeof packDigests>): Digest[] {
  const texts = text.split(SEPARATOR);
  const digests: Digest[] = [];
  for (let at = 0; at < numbers.length; at += 2) {
    const digest: FileDigest = { hash: texts[at], bytes: numbers[at] };
    if (texts[at + 1]) digest.head = texts[at + 1];
    if (numbers[at + 1]) digest.fromDrive = true;
    digests.push(algorithmOf(texts[at]) ? digest : { fault: texts[at] as SkipReason });
  }
  return digests;
}
