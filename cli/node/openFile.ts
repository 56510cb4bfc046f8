import { closeSync, constants, openSync, readSync } from 'node:fs';
import { CHUNK_BYTES } from '@/engine';

// A file that became a link or a pipe since it was listed is neither followed nor waited for.
const OPEN_FLAGS = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;

// A large buffer starts 16 bytes into a page, and on some AMD processors the kernel copies to such
// an address four times slower. Skipping 48 more bytes aligns it with a cache line.
export const chunk = new Uint8Array(CHUNK_BYTES + 48).subarray(48);

/** A file that is read as any program reads it. The bytes are valid until the thread's next read. */
export class OpenFile {
  readonly descriptor: number;

  constructor(path: string) {
    this.descriptor = openSync(path, OPEN_FLAGS);
  }

  read(length: number, position: number): Uint8Array {
    return chunk.subarray(0, readSync(this.descriptor, chunk, 0, length, position));
  }

  close(): void {
    try {
      closeSync(this.descriptor);
    } catch {
      // The file was only read, so nothing is lost.
    }
  }
}
