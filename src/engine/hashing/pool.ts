import type { Cause } from '@/types';
import type { JobControl } from '../core/control';
import { faultOf } from '../core/errors';
import { CHUNK_BYTES, HEAD_BYTES, type Digest, type Hasher } from '../core/ports';
import type { Entry } from '../sides/entry';
import type { Root } from '../sides/root';
import { lanesOf } from './lanes';
import { ReadQueue, type Read } from './readQueue';

/** A head only ever rules a file out, so a short one risks no more than a needless read. */
const HEAD_DIGITS = 12;

/** Below this size, reading a head first would save next to nothing. */
export const isWorthAHead = (size: number | null) => size === null || size > 8 * HEAD_BYTES;

export interface FileRead extends Read {
  entry: Entry;
  root: Root;
}

export interface PoolListener<R> {
  /** The read's entry now has its hash, or the cause of having none. */
  settled(read: R, fromDrive: boolean): void;
  advanced(drive: string, bytes: number, files: number): void;
  /** Follows each group of the calls above. */
  changed(): void;
  failed(error: unknown): void;
}

/** Hashes entries on the lanes of their drives, and keeps only digests that can be trusted. */
export class HashPool<R extends FileRead> {
  bytesRead = 0;
  filesRead = 0;
  private readonly drives = new Map<string, ReadQueue<R>>();

  constructor(
    private readonly hasher: Hasher,
    private readonly control: JobControl,
    private readonly listener: PoolListener<R>
  ) {}

  /** The position up to which every drive has begun all of its reads. */
  get reach(): number {
    return Math.min(...[...this.drives.values()].map(queue => queue.reach));
  }

  /** Takes effect at the next `pump`. */
  add(read: R): void {
    this.queueOf(read.root.drive).add(read);
  }

  pump(): void {
    this.drives.forEach(queue => queue.lanes.pump());
  }

  /** Abandons every read past a position. */
  stopAfter(position: number): void {
    this.drives.forEach(queue => queue.stopAfter(position));
  }

  private queueOf(drive: string): ReadQueue<R> {
    let queue = this.drives.get(drive);
    if (!queue) {
      queue = new ReadQueue<R>(this.hasher, lanesOf(drive, this.hasher, this.control), {
        digested: (read, digest) => this.digested(read, digest),
        advanced: (bytes, files) => {
          this.bytesRead += bytes;
          this.filesRead += files;
          this.listener.advanced(drive, bytes, files);
          this.listener.changed();
        },
        failed: error => this.listener.failed(error)
      });
      this.drives.set(drive, queue);
    }
    return queue;
  }

  private digested(read: R, digest: Digest): void {
    // One chunk of the listed size is one read, so it is the file as it was at one moment.
    const oneRead = 'hash' in digest && digest.bytes === read.size && digest.bytes <= CHUNK_BYTES;
    if (oneRead || ('hash' in digest && read.head === 'only'))
      return this.settle(read, digest, null);
    checkDigest(read, digest).then(
      cause => {
        this.settle(read, digest, cause);
        this.listener.changed();
      },
      error => this.listener.failed(error)
    );
  }

  private settle(read: R, digest: Digest, cause: Cause | null): void {
    const { entry } = read;
    entry.cause = cause;
    if (cause !== null || 'fault' in digest) return this.listener.settled(read, false);
    if (digest.head) entry.head = digest.head.slice(0, HEAD_DIGITS);
    if (read.head !== 'only') {
      entry.hash = digest.hash;
      entry.size = digest.bytes;
      entry.readAt = Date.now();
    }
    this.listener.settled(read, digest.fromDrive === true);
  }
}

/** Why a digest cannot be trusted, if it cannot. Rejects if the reason is a removed drive. */
async function checkDigest(read: FileRead, digest: Digest): Promise<Cause | null> {
  const cause =
    'fault' in digest ? digest.fault : await changeDuringRead(read, digest.bytes).catch(faultOf);
  if (cause) await read.root.assertPresent();
  return cause;
}

async function changeDuringRead(
  { uri, entry, root }: FileRead,
  bytes: number
): Promise<Cause | null> {
  if (entry.size !== null && bytes !== entry.size) return 'changed';
  const now = await root.storage.describe(uri);
  return now.size === entry.size && now.modified === entry.modified ? null : 'changed';
}
