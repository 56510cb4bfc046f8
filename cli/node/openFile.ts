import { closeSync, constants, fstatSync, openSync, readSync } from 'node:fs';
import { CHUNK_BYTES } from '@/engine';
import { DriveMeter } from './driveMeter';
import { codeOf } from './faults';
import type { Kernel } from './kernel';

// A file that became a link or a pipe since it was listed is neither followed nor waited for.
const OPEN_FLAGS = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;

// A large buffer starts 16 bytes into a page, and on some AMD processors the kernel copies to such
// an address four times slower. Skipping 48 more bytes aligns it with a cache line.
const chunk = new Uint8Array(CHUNK_BYTES + 48).subarray(48);
let directChunk: Uint8Array | undefined;

/** Volumes where even a direct read proved nothing, so that no more files are read twice there. */
const unmeasurable = new Set<number>();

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

/** A file whose cached copy is dropped before it is read. */
export class UncachedFile extends OpenFile {
  readonly meter: DriveMeter;
  private dropped = false;
  private direct = false;

  constructor(
    path: string,
    private readonly kernel: Kernel
  ) {
    super(path);
    this.meter = new DriveMeter(kernel, this.descriptor);
  }

  /** For a small file, ahead of its turn. A sync would cost more than the rare second read does. */
  request(): void {
    this.meter.drop();
    this.meter.request();
    this.dropped = true;
  }

  override read(length: number, position: number): Uint8Array {
    if (!this.dropped) {
      this.meter.sync();
      this.meter.drop();
      this.kernel.advise(this.descriptor, 'sequential');
      this.dropped = true;
    }
    const buffer = this.direct ? (directChunk ??= this.kernel.alignedBuffer(CHUNK_BYTES)) : chunk;
    try {
      return buffer.subarray(0, this.meter.read(buffer, length, position));
    } catch (error) {
      // Some file systems take the flag, and then refuse the read.
      if (!this.direct || codeOf(error) !== 'EINVAL') throw error;
      this.giveUpDirect();
      return this.read(length, position);
    }
  }

  /**
   * Dropping misses pages that are unwritten, mapped by a program, or fetched meanwhile by another
   * reader, such as an indexer or the lane that has a hard link. `O_DIRECT` is slower, but passes
   * them all. True if the file is now to be read that way, from its start.
   */
  restartDirect(): boolean {
    if (this.direct || unmeasurable.has(this.volume)) return false;
    if (!this.kernel.setDirect(this.descriptor, true)) return false;
    this.direct = true;
    this.dropped = false;
    this.meter.fetched = 0;
    return true;
  }

  /** After the last read. */
  cameFromDrive(size: number): boolean {
    const confirmed = this.meter.confirms(size);
    if (this.direct && !confirmed) this.giveUpDirect();
    return confirmed;
  }

  private get volume(): number {
    return fstatSync(this.descriptor).dev;
  }

  private giveUpDirect(): void {
    this.kernel.setDirect(this.descriptor, false);
    this.direct = false;
    unmeasurable.add(this.volume);
  }
}
