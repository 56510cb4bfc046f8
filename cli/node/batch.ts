import type { Digest, FileToHash, HashStep } from '@/engine';
import type { Digester } from './digests';
import { FileHash } from './fileHash';
import type { Kernel } from './kernel';

/** Small files are asked of the drive this many at a time, and as many again ahead of their turn. */
const REQUESTS = 16;

/** A `HashBatch`, on the thread that does its work. */
export class Batch {
  private readonly files: FileHash[];
  private next = 0;
  private requested: number;

  constructor(files: FileToHash[], digester: Digester, kernel: Kernel | null) {
    this.files = files.map(file => new FileHash(file, digester, kernel));
    // Only small files share a batch.
    this.requested = kernel && files.length > 1 ? 0 : Infinity;
  }

  get finished(): boolean {
    return this.next === this.files.length;
  }

  advance(ms: number): HashStep {
    const end = performance.now() + ms;
    const digests: Digest[] = [];
    let bytes = 0;
    do {
      while (this.requested < this.next + REQUESTS) {
        for (const file of this.files.slice(this.requested, (this.requested += REQUESTS)))
          file.request();
      }
      const file = this.files[this.next];
      bytes -= file.bytes;
      file.step();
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
