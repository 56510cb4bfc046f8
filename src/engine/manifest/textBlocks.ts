import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { MAX_LINE_BYTES } from '../core/limits';

/** Whole lines with their ends, which the file's last may lack. Null: one line that is not text. */
export type TextBlock = string | null;

export class LineTooLong extends Error {}

/** The offset after the last line end that starts at or before `from`, or 0. */
function afterLastEnd(bytes: Uint8Array, lineEnd: number[], from: number): number {
  const width = lineEnd.length;
  for (let at = from - (from % width); at >= 0; at -= width) {
    if (bytes[at] === lineEnd[0] && bytes[at + width - 1] === lineEnd[width - 1]) return at + width;
  }
  return 0;
}

/** A file as text. It holds no more than a chunk and a block, and cuts alike in any chunking. */
export class TextFile {
  private buffer = new Uint8Array(0);
  /** The part of the buffer that is not yet in a block. */
  private rest = this.buffer;
  private ended = false;
  private encoding: 'utf-8' | 'utf-16le' | 'utf-16be' = 'utf-8';

  constructor(private readonly chunks: AsyncIterator<Uint8Array>) {}

  /** How the file starts, with U+FFFD for what is not text. Call it once, before `blocks`. */
  async start(): Promise<string> {
    await this.fill();
    this.encoding = getBOMEncoding(this.rest) ?? 'utf-8';
    return new TextDecoder(this.encoding).decode(this.rest.subarray(0, MAX_LINE_BYTES));
  }

  /** Lines are cut as bytes, so that one undecodable line spoils no other. */
  async *blocks(lineEnd: string): AsyncGenerator<TextBlock> {
    const code = lineEnd.charCodeAt(0);
    const end = { 'utf-8': [code], 'utf-16le': [code, 0], 'utf-16be': [0, code] }[this.encoding];
    const decoder = new TextDecoder(this.encoding, { fatal: true, ignoreBOM: true });
    const decode = (bytes: Uint8Array) => {
      try {
        return decoder.decode(bytes);
      } catch {
        return null;
      }
    };
    for (; this.rest.length > 0; await this.fill()) {
      const block = this.takeBlock(end);
      const text = decode(block);
      if (text !== null) yield text;
      else for (const line of splitBytes(block, end)) yield decode(line);
    }
  }

  private takeBlock(lineEnd: number[]): Uint8Array {
    const { rest } = this;
    const isLast = rest.length <= MAX_LINE_BYTES;
    const cut = isLast ? rest.length : afterLastEnd(rest, lineEnd, MAX_LINE_BYTES);
    if (cut === 0) throw new LineTooLong();
    this.rest = rest.subarray(cut);
    return rest.subarray(0, cut);
  }

  /** Reads until the longest line and its end would be in hand. */
  private async fill(): Promise<void> {
    while (!this.ended && this.rest.length < MAX_LINE_BYTES + 2) {
      const next = await this.chunks.next();
      if (next.done) this.ended = true;
      else this.append(next.value);
    }
  }

  private append(chunk: Uint8Array): void {
    const { rest } = this;
    const length = rest.length + chunk.length;
    if (length > this.buffer.length) this.buffer = new Uint8Array(length + MAX_LINE_BYTES);
    this.buffer.set(rest);
    this.buffer.set(chunk, rest.length);
    this.rest = this.buffer.subarray(0, length);
  }
}

function splitBytes(block: Uint8Array, lineEnd: number[]): Uint8Array[] {
  const lines = [];
  for (let end = block.length; end > 0;) {
    const from = end - lineEnd.length - 1;
    const start = from < 0 ? 0 : afterLastEnd(block, lineEnd, from);
    lines.push(block.subarray(start, end));
    end = start;
  }
  return lines.reverse();
}
