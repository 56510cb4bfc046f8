import type { Storage } from '../core/ports';
import { yieldToUi } from '../util/yieldToUi';
import { readChunks } from './read';
import { encodeText, type TextChunks } from './text';

const COMPARE_BYTES = 64 * 1024;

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
      await yieldToUi();
    }
  } finally {
    for (const stream of streams) await stream.return(undefined);
  }
}

export const compareWithText = (storage: Storage, uri: string, text: TextChunks) =>
  compareBytes(readChunks(storage, uri), encodeText(text));

export const holdsText = async (storage: Storage, uri: string, text: TextChunks) =>
  (await compareWithText(storage, uri, text)) === 'same';

/** Tells a file by identity, or by its content where the host cannot. */
export async function isSameFile(storage: Storage, uri: string, other: string): Promise<boolean> {
  const same = await storage.same(uri, other);
  return (
    same ?? (await compareBytes(readChunks(storage, uri), readChunks(storage, other))) === 'same'
  );
}
