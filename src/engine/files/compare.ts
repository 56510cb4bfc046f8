import type { Storage } from '../core/ports';
import { yieldToUi } from '../util/yieldToUi';
import { readChunks } from './read';
import { encodeText, type TextChunks } from './text';

const COMPARE_BYTES = 64 * 1024;

function startAlike(a: Uint8Array, b: Uint8Array, length: number): boolean {
  for (let at = 0; at < length; at++) if (a[at] !== b[at]) return false;
  return true;
}

/** `shorter` and `longer` say of the first stream that one is the start of the other. */
type Likeness = 'same' | 'shorter' | 'longer' | 'other';

async function compareBytes(...streams: AsyncGenerator<Uint8Array>[]): Promise<Likeness> {
  let [a, b]: (Uint8Array | undefined)[] = [];
  try {
    for (;;) {
      if (!a?.length) a = (await streams[0].next()).value;
      if (!b?.length) b = (await streams[1].next()).value;
      if (!a) return b ? 'shorter' : 'same';
      if (!b) return 'longer';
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

export const haveSameBytes = async (storage: Storage, uri: string, other: string) =>
  (await compareBytes(readChunks(storage, uri), readChunks(storage, other))) === 'same';

/** Tells a file by identity, or by its content where the host cannot. */
export const isSameFile = async (storage: Storage, uri: string, other: string) =>
  (await storage.same(uri, other)) ?? haveSameBytes(storage, uri, other);
