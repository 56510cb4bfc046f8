import {
  portableHasher,
  type AcceleratedHasher,
  type FileToHash,
  type HashBatch,
  type HashStep
} from '@/engine';
import type { HashAlgorithm } from '@/types';
import { fileAt } from './picks';
import { storage } from './storage';
import { LANES, takeWorker, takeWorkers, type HashWorker } from './workers';

const portable = portableHasher(storage);

/**
 * A batch has a worker to itself, so one that the engine rests never holds up another. If that
 * worker is lost, the portable hasher takes over from the start of the file that it was on.
 */
class Batch implements HashBatch {
  private worker: HashWorker | undefined;
  private workerLost = false;
  private portableFile: HashBatch | undefined;
  private finished = 0;
  /** What the worker has read of its unfinished file, which must not be counted again. */
  private counted = 0;
  private closed = false;

  constructor(
    private readonly files: FileToHash[],
    private readonly algorithm: HashAlgorithm
  ) {}

  async advance(ms: number): Promise<HashStep> {
    const step = await (this.workerLost
      ? this.stepOnPage(ms)
      : this.stepInWorker(ms).catch(() => this.stepOnPage(ms)));
    this.finished += step.digests.length;
    return step;
  }

  close(): void {
    this.closed = true;
    this.portableFile?.close();
    if (this.finished < this.files.length) this.worker?.stop();
    else this.worker?.release();
  }

  private async stepInWorker(ms: number): Promise<HashStep> {
    const step = await this.askWorker(ms);
    this.counted += step.bytes;
    for (const digest of step.digests) if ('bytes' in digest) this.counted -= digest.bytes;
    return step;
  }

  private async askWorker(ms: number): Promise<HashStep> {
    if (this.worker) return this.worker.ask({ ms });
    const files = await Promise.all(this.files.map(({ uri }) => fileAt(uri).catch(() => null)));
    if (this.closed) return { bytes: 0, digests: [] };
    const heads = this.files.map(({ head }) => head);
    this.worker = takeWorker();
    return this.worker.ask({ files, heads, algorithm: this.algorithm, ms });
  }

  private async stepOnPage(ms: number): Promise<HashStep> {
    if (this.closed) return { bytes: 0, digests: [] };
    this.workerLost = true;
    this.portableFile ??= portable.start([this.files[this.finished]], this.algorithm);
    const { bytes, digests } = await this.portableFile.advance(ms);
    if (digests.length > 0 && !this.closed) {
      this.portableFile.close();
      this.portableFile = undefined;
    }
    const again = Math.min(bytes, this.counted);
    this.counted -= again;
    return { bytes: bytes - again, digests };
  }
}

export const accelerated: AcceleratedHasher = {
  maxLanes: LANES,
  filesPerBatch: 64,
  start: (files, algorithm = 'SHA-256') => new Batch(files, algorithm),

  // Waits for every worker, or their start-up would make more lanes look slower.
  async digestSample(sample, algorithm = 'SHA-256') {
    const [hash] = await Promise.all(
      takeWorkers().map(worker =>
        worker.ask<string>({ sample, algorithm }).finally(() => worker.release())
      )
    );
    return hash;
  }
};
