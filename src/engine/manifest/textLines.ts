import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { MAX_LINE_BYTES } from '../core/limits';

/** A line without its line feed; null if its bytes are not valid text. */
export type TextLine = string | null;

export class LineTooLong extends Error {}

const LINE_FEEDS = { 'utf-8': [10], 'utf-16le': [10, 0], 'utf-16be': [0, 10] };
const LONGEST_BOM = 3;

/** Lines are cut as bytes, so that one undecodable line spoils no other. */
class LineDecoder {
  private readonly decoder;
  readonly lineFeed: number[];

  constructor(start: Uint8Array) {
    const encoding = getBOMEncoding(start) ?? 'utf-8';
    this.decoder = new TextDecoder(encoding, { fatal: true, ignoreBOM: true });
    this.lineFeed = LINE_FEEDS[encoding];
  }

  /** The offset of the last line feed that starts at or before `from`, or -1. */
  lastLineFeed(bytes: Uint8Array, from: number): number {
    const width = this.lineFeed.length;
    const first = this.lineFeed[0];
    const last = this.lineFeed[width - 1];
    let at = Math.min(from, bytes.length);
    for (at -= at % width; at >= 0; at -= width) {
      if (bytes[at] === first && bytes[at + width - 1] === last) return at;
    }
    return -1;
  }

  decode(block: Uint8Array): TextLine[] {
    const whole = this.text(block);
    if (whole !== null) return whole.split('\n');
    const lines: TextLine[] = [];
    for (let end = block.length; end >= 0;) {
      const feed = this.lastLineFeed(block.subarray(0, end), end);
      lines.push(this.text(block.subarray(feed < 0 ? 0 : feed + this.lineFeed.length, end)));
      end = feed;
    }
    return lines.reverse();
  }

  private text(bytes: Uint8Array): string | null {
    try {
      return this.decoder.decode(bytes);
    } catch {
      return null;
    }
  }
}

function joined(start: Uint8Array, end: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(start.length + end.length);
  bytes.set(start);
  bytes.set(end, start.length);
  return bytes;
}

/** Turns a file's chunks into batches of lines, holding no more than a chunk and a line. */
export async function* textLines(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<TextLine[]> {
  let rest: Uint8Array = new Uint8Array(0);
  let decoder: LineDecoder | undefined;
  for await (const chunk of chunks) {
    rest = joined(rest, chunk);
    if (!decoder && rest.length < LONGEST_BOM) continue;
    decoder ??= new LineDecoder(rest);
    for (let end; (end = decoder.lastLineFeed(rest, MAX_LINE_BYTES)) >= 0;) {
      yield decoder.decode(rest.subarray(0, end));
      rest = rest.subarray(end + decoder.lineFeed.length);
    }
    if (rest.length >= MAX_LINE_BYTES + decoder.lineFeed.length) throw new LineTooLong();
  }
  if (rest.length > 0) yield (decoder ?? new LineDecoder(rest)).decode(rest);
}
