import type { HashAlgorithm } from '@/types';
import {
  CHUNK_BYTES,
  HEAD_BYTES,
  type Digest,
  type FileToHash,
  type HashBatch,
  type Hasher
} from '../core/ports';
import { Queue } from '../util/queue';
import type { DriveLanes, LaneUser } from './lanes';

export interface Read extends FileToHash {
  /** The place of its path among all the job's paths. */
  position: number;
  algorithm?: HashAlgorithm;
}

export interface ReadListener<R> {
  digested(read: R, digest: Digest): void;
  advanced(bytes: number, files: number): void;
  failed(error: unknown): void;
}

interface OpenBatch<R> {
  handle: HashBatch;
  reads: R[];
  finished: number;
  advancing: boolean;
}

/** Hashes files in the order given, on the lanes of their drive. */
export class ReadQueue<R extends Read> implements LaneUser {
  private readonly waiting = new Queue<R>();
  private open: OpenBatch<R>[] = [];
  private lastStarted = -1;
  private lastWanted = Infinity;

  constructor(
    private readonly hasher: Hasher,
    readonly lanes: DriveLanes,
    private readonly listener: ReadListener<R>
  ) {
    lanes.join(this);
  }

  /** The position up to which this drive has begun all of its reads. */
  get reach(): number {
    return this.waiting.length > 0 ? this.lastStarted : Infinity;
  }

  /** Takes effect at the lanes' next `pump`, so that small files added together share a batch. */
  add(read: R): void {
    this.waiting.push(read);
  }

  takeLane(): boolean {
    const batch = this.open.find(({ advancing }) => !advancing) ?? this.startBatch();
    if (batch) this.step(batch).catch(error => this.listener.failed(error));
    return batch !== undefined;
  }

  /** Abandons every read past a position. */
  stopAfter(position: number): void {
    this.lastWanted = position;
    for (const batch of this.open)
      if (batch.reads[batch.finished].position > position) this.close(batch);
  }

  private startBatch(): OpenBatch<R> | undefined {
    const reads: R[] = [];
    let bytes = 0;
    for (let read; (read = this.waiting.peek()) && read.position <= this.lastWanted;) {
      bytes += read.head === 'only' ? HEAD_BYTES : (read.size ?? Infinity);
      const full = bytes > CHUNK_BYTES || reads.length === this.hasher.filesPerBatch;
      if (reads.length > 0 && (full || read.algorithm !== reads[0].algorithm)) break;
      reads.push(read);
      this.lastStarted = read.position;
      this.waiting.drop();
    }
    if (reads.length === 0) return undefined;
    const files = reads.map(({ uri, size, head }) => ({ uri, size, head }));
    const handle = this.hasher.start(files, reads[0].algorithm);
    const batch = { handle, reads, finished: 0, advancing: false };
    this.open.push(batch);
    return batch;
  }

  private async step(batch: OpenBatch<R>): Promise<void> {
    batch.advancing = true;
    const { bytes, digests } = await this.lanes.advance(batch.handle);
    batch.advancing = false;

    // What a closed batch reports was cut short, and says nothing about its file.
    if (this.open.includes(batch)) {
      for (const digest of digests) this.listener.digested(batch.reads[batch.finished++], digest);
      if (batch.finished === batch.reads.length) this.close(batch);
      this.listener.advanced(bytes, digests.length);
    }
    this.lanes.pump();
  }

  private close(batch: OpenBatch<R>): void {
    this.open = this.open.filter(other => other !== batch);
    batch.handle.close();
  }
}
