import type { Digest, FileToHash, HashStep } from '@/engine';
import type { Digester } from './digests';
import { FileHash } from './fileHash';
import type { Kernel } from './kernel';

/** Small files are asked of the drive this many at a time, and as many again ahead of their turn. */
const MAX_REQUESTS = 16;
/** This many batches must be able to hold their requests open, or other opens would fail. */
const MAX_BATCHES = 128;

/** A `HashBatch`, on the thread that does its work. */
export class Batch {
  private readonly files: FileHash[];
  private next = 0;
  private readonly requests: number;
  private requested = 0;

  constructor(files: FileToHash[], digester: Digester, kernel: Kernel | null) {
    this.files = files.map(file => new FileHash(file, digester, kernel));
    const share = Math.floor((kernel?.maxOpenFiles ?? 0) / MAX_BATCHES / 2);
    // Only small files share a batch.
    this.requests = files.length > 1 ? Math.min(share, MAX_REQUESTS) : 0;
  }

  get finished(): boolean {
    return this.next === this.files.length;
  }

  async advance(ms: number): Promise<HashStep> {
    const end = performance.now() + ms;
    const digests: Digest[] = [];
    let bytes = 0;
    do {
      while (this.requests > 0 && this.requested < this.next + this.requests) {
        for (const file of this.files.slice(this.requested, (this.requested += this.requests)))
          file.request();
      }
      const file = this.files[this.next];
      bytes -= file.bytes;
      const waiting = file.step();
      if (waiting) await waiting;
      bytes += file.bytes;
      if (file.digest) {
        digests.push(file.digest);
        this.next++;
      }
    } while (!this.finished && performance.now() < end);
    return { bytes, digests };
  }

  close(): void {
    for (const file of this.files) file.close();
  }
}
