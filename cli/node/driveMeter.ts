import { fstatSync, readSync } from 'node:fs';
import { syncFile } from './faults';
import { PAGE_BYTES, type Kernel } from './kernel';

/** The bits of a device number that are zero for tmpfs and other volumes with no disk. */
const MAJOR_BITS = 0xfff00;

const fetchedByProcess = () => process.resourceUsage().fsRead * 512;

/**
 * Reads an open file past the system's cache, and measures whether that worked. The calls succeed
 * on FUSE and tmpfs too, where they change nothing, so only the system's count of bytes is believed.
 */
export class DriveMeter {
  /** What the drive has been asked for, of this file. */
  fetched = 0;
  private processMark: number | null = null;

  constructor(
    private readonly kernel: Kernel,
    private readonly descriptor: number
  ) {}

  /** The system keeps pages that it has yet to write, unless this comes before `drop`. */
  sync(): void {
    syncFile(this.descriptor);
  }

  drop(): void {
    this.kernel.advise(this.descriptor, 'dontNeed');
  }

  /** Asks the drive for a small file without waiting for it. */
  request(): void {
    const before = this.kernel.fetchedBytes();
    this.kernel.advise(this.descriptor, 'willNeed');
    this.fetched += this.kernel.fetchedBytes() - before;
  }

  read(buffer: Uint8Array, length: number, position: number): number {
    const before = this.kernel.fetchedBytes();
    const read = readSync(this.descriptor, buffer, 0, length, position);
    this.fetched += this.kernel.fetchedBytes() - before;
    return read;
  }

  /** Whether the drive is asked for a block that has just been read, which any cache would have. */
  isBypassingCache(buffer: Uint8Array): boolean {
    const readBlock = () => {
      readSync(this.descriptor, buffer, 0, PAGE_BYTES, 0);
      return this.kernel.fetchedBytes();
    };
    try {
      const afterFirst = readBlock();
      return readBlock() - afterFirst === PAGE_BYTES;
    } catch {
      // The drive has larger blocks, or the ordinary read fails too and says why.
      return false;
    }
  }

  /** For reads on Node's thread pool. Other files add to that count, so `isBypassingCache` must hold. */
  countAllThreads(all: boolean): void {
    this.processMark = all ? fetchedByProcess() : null;
  }

  /** Whether the drive gave all of a file of this size. Its holes are on no drive. */
  confirms(size: number): boolean {
    if (this.processMark !== null) this.fetched = fetchedByProcess() - this.processMark;
    if (this.fetched >= size) return size > 0;
    if (this.fetched < this.kernel.storedBytes(this.descriptor)) return false;
    return this.fetched > 0 || (fstatSync(this.descriptor).dev & MAJOR_BITS) !== 0;
  }
}
