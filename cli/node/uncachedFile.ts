import { fstatSync, statfsSync } from 'node:fs';
import { CHUNK_BYTES } from '@/engine';
import { DriveMeter } from './driveMeter';
import { codeOf } from './faults';
import type { Kernel } from './kernel';
import { chunk, OpenFile } from './openFile';
import { mayReadAhead, ReadAhead } from './readAhead';

/** Those known to read all of a file directly or none of it. Btrfs and ZFS decide for each block. */
const DIRECT_BY_FILE = { ext4: 0xef53, xfs: 0x58465342 };

let directChunk: Uint8Array | undefined;

/** Volumes where even a direct read proved nothing, so that no more files are read twice there. */
const unmeasurable = new Set<number>();

/** A file whose cached copy is dropped before it is read. */
export class UncachedFile extends OpenFile {
  readonly meter: DriveMeter;
  private dropped = false;
  private direct = false;
  private ahead: ReadAhead | null = null;

  constructor(
    private readonly path: string,
    private readonly size: number,
    private readonly chunksAhead: number,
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

  /** Comes before each read, which waits until this gives no promise. */
  fetch(position: number): Promise<void> | undefined {
    if (!this.dropped) {
      this.meter.sync();
      this.meter.drop();
      if (!this.startReadAhead()) this.kernel.advise(this.descriptor, 'sequential');
      this.dropped = true;
    }
    return this.ahead?.fetch(position);
  }

  override read(length: number, position: number): Uint8Array {
    const fetched = this.ahead?.take(position);
    if (fetched) return fetched;
    const buffer = this.direct ? this.directChunk : chunk;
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
   * reader, such as an indexer or the lane that has a hard link. `O_DIRECT` passes them all.
   * True if the file is now to be read that way, from its start.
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

  override close(): void {
    if (this.ahead) void this.ahead.close().then(() => super.close());
    else super.close();
  }

  private get directChunk(): Uint8Array {
    return (directChunk ??= this.kernel.alignedBuffer(CHUNK_BYTES));
  }

  private get volume(): number {
    return fstatSync(this.descriptor).dev;
  }

  /** The drive then fills our memory with no copy between, and pushes nothing out of the cache. */
  private startReadAhead(): boolean {
    const { descriptor, size, kernel, meter } = this;
    if (this.direct || size <= CHUNK_BYTES || !mayReadAhead()) return false;
    if (!Object.values(DIRECT_BY_FILE).includes(statfsSync(this.path).type)) return false;
    if (kernel.setDirect(descriptor, true) && meter.isBypassingCache(this.directChunk))
      this.ahead = ReadAhead.open(descriptor, size, this.chunksAhead, kernel);
    if (this.ahead) meter.countAllThreads(true);
    else kernel.setDirect(descriptor, false);
    return (this.direct = this.ahead !== null);
  }

  private giveUpDirect(): void {
    this.meter.countAllThreads(false);
    this.kernel.setDirect(this.descriptor, false);
    this.direct = false;
    unmeasurable.add(this.volume);
  }
}
