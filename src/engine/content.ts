import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import type { FileRef } from '@/types';
import { breathe } from './breathe';
import { JobError } from './failure';
import { StorageError, type Storage } from './ports';

export type TextChunks = AsyncIterable<string> | Iterable<string>;

const COMPARE_BYTES = 64 * 1024;
const encoder = new TextEncoder();

export const utf8 = (text: string): Uint8Array => encoder.encode(text);

export async function* chunksOf(storage: Storage, uri: string): AsyncGenerator<Uint8Array> {
  const reader = await storage.read(uri);
  try {
    for (let chunk = await reader.next(); chunk; chunk = await reader.next()) yield chunk;
  } finally {
    reader.close();
  }
}

async function* encoded(text: TextChunks): AsyncGenerator<Uint8Array> {
  for await (const chunk of text) {
    if (chunk) yield utf8(chunk);
    await breathe();
  }
}

function startAlike(a: Uint8Array, b: Uint8Array, length: number): boolean {
  for (let at = 0; at < length; at++) if (a[at] !== b[at]) return false;
  return true;
}

/** `cutShort`: the first stream is the start of the second. */
type Likeness = 'same' | 'cutShort' | 'other';

async function compareBytes(...streams: AsyncGenerator<Uint8Array>[]): Promise<Likeness> {
  let [a, b]: (Uint8Array | undefined)[] = [];
  try {
    for (;;) {
      if (!a?.length) a = (await streams[0].next()).value;
      if (!b?.length) b = (await streams[1].next()).value;
      if (!a) return b ? 'cutShort' : 'same';
      if (!b) return 'other';
      const length = Math.min(a.length, b.length, COMPARE_BYTES);
      if (!startAlike(a, b, length)) return 'other';
      a = a.subarray(length);
      b = b.subarray(length);
      await breathe();
    }
  } finally {
    for (const stream of streams) await stream.return(undefined);
  }
}

export const compareWithText = (storage: Storage, uri: string, text: TextChunks) =>
  compareBytes(chunksOf(storage, uri), encoded(text));

export const holdsText = async (storage: Storage, uri: string, text: TextChunks) =>
  (await compareWithText(storage, uri, text)) === 'same';

/** Tells a file by identity, or by its content where the host cannot. */
export async function isSameFile(storage: Storage, uri: string, other: string): Promise<boolean> {
  const same = await storage.same(uri, other);
  return same ?? (await compareBytes(chunksOf(storage, uri), chunksOf(storage, other))) === 'same';
}

export const isReachable = (storage: Storage, ref: FileRef) =>
  storage.describe(ref.uri).then(
    () => true,
    () => false
  );

/** Names the cause of a failed read or write of a pick: only a probe tells a removed drive. */
export async function explain(
  error: unknown,
  storage: Storage,
  ref: FileRef,
  otherwise: 'unreadable' | 'writeFailed'
): Promise<JobError> {
  if (error instanceof JobError) return error;
  const name = ref.displayName;
  if (error instanceof StorageError && error.fault === 'full' && otherwise === 'writeFailed') {
    return new JobError({ kind: 'diskFull', name });
  }
  return new JobError({
    kind: (await isReachable(storage, ref)) ? otherwise : 'storageGone',
    name
  });
}

export async function writeText(storage: Storage, file: FileRef, text: TextChunks): Promise<void> {
  let writer;
  try {
    writer = await storage.write(file.uri);
    for await (const bytes of encoded(text)) await writer.write(bytes);
    await writer.commit();
  } catch (error) {
    await writer?.abort();
    throw await explain(error, storage, file, 'writeFailed');
  }
}
