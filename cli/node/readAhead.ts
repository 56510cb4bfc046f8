import { read } from 'node:fs';
import { CHUNK_BYTES } from '@/engine';
import type { Kernel } from './kernel';

interface Chunk {
  position: number;
  arrival: Promise<void>;
  outcome?: Uint8Array | Error;
}

const spareBuffers: Uint8Array[] = [];
let hasHugePages = true;

/** False once the system has refused huge pages, and none are spare. */
export const mayReadAhead = () => hasHugePages || spareBuffers.length > 0;

/** Reads a file's next chunks on Node's thread pool, since the system reads nothing ahead for `O_DIRECT`. */
export class ReadAhead {
  private readonly chunks: Chunk[] = [];
  private requested = 0;

  private constructor(
    private readonly descriptor: number,
    private readonly size: number,
    private readonly buffer: Uint8Array
  ) {}

  /** Null without huge pages: a drive can be four times slower at filling scattered memory. */
  static open(descriptor: number, size: number, chunks: number, kernel: Kernel): ReadAhead | null {
    const buffer = spareBuffers.pop() ?? kernel.hugeBuffer(chunks * CHUNK_BYTES);
    if (!buffer) hasHugePages = false;
    return buffer ? new ReadAhead(descriptor, size, buffer) : null;
  }

  /** Gives a promise while the chunk at a position is on its way. Overwrites the one taken last. */
  fetch(position: number): Promise<void> | undefined {
    const slots = this.buffer.length / CHUNK_BYTES;
    while (this.chunks.length < slots && this.requested < this.size) this.requestChunk();
    const [next] = this.chunks;
    return next?.position === position && !next.outcome ? next.arrival : undefined;
  }

  /** Undefined past the listed size, and after a read that came up short. */
  take(position: number): Uint8Array | undefined {
    const outcome =
      this.chunks[0]?.position === position ? this.chunks.shift()?.outcome : undefined;
    if (outcome instanceof Error) throw outcome;
    return outcome;
  }

  /** Until this resolves, the descriptor is in use. */
  async close(): Promise<void> {
    await Promise.all(this.chunks.map(({ arrival }) => arrival));
    spareBuffers.push(this.buffer);
  }

  private requestChunk(): void {
    const { descriptor, buffer, requested: position } = this;
    const slot = buffer.subarray(position % buffer.length);
    const chunk: Chunk = {
      position,
      arrival: new Promise(resolve =>
        read(descriptor, slot, 0, CHUNK_BYTES, position, (error, length) => {
          chunk.outcome = error ?? slot.subarray(0, length);
          resolve();
        })
      )
    };
    this.chunks.push(chunk);
    this.requested += CHUNK_BYTES;
  }
}
