import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { yieldToUi } from '../util/yieldToUi';

export type TextChunks = AsyncIterable<string> | Iterable<string>;

const encoder = new TextEncoder();

export const utf8 = (text: string): Uint8Array => encoder.encode(text);

export async function* encodeText(text: TextChunks): AsyncGenerator<Uint8Array> {
  for await (const chunk of text) {
    if (chunk) yield utf8(chunk);
    await yieldToUi();
  }
}
