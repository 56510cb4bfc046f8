import { CHUNK_BYTES, type Digest, type FileToHash, type Hasher, type HashRun } from '../ports';
import { Queue } from '../queue';
import { LaneTuner, workOf } from './tuner';

export interface Read extends FileToHash {
  /** The place of its path among all the job's paths. */
  position: number;
}

export interface LaneListener<R> {
  digested(read: R, digest: Digest): void;
  advanced(bytes: number, files: number): void;
  failed(error: unknown): void;
}

interface OpenRun<R> {
  handle: HashRun;
  reads: R[];
  finished: number;
  advancing: boolean;
}

/** Hashes the files of one drive in the order given, as many at once as that drive likes. */
export class DriveLanes<R extends Read> {
  private readonly waiting = new Queue<R>();
  private readonly tuner: LaneTuner;
  private open: OpenRun<R>[] = [];
  private advancing = 0;
  private lastStarted = -1;
  private lastWanted = Infinity;

  constructor(
    private readonly hasher: Hasher,
    private readonly listener: LaneListener<R>
  ) {
    this.tuner = new LaneTuner(hasher.maxLanes);
  }

  /** The position up to which this drive has begun all of its reads. */
  get reach(): number {
    return this.waiting.length > 0 ? this.lastStarted : Infinity;
  }

  /** Takes effect at the next `pump`, so that small files added together share a run. */
  add(read: R): void {
    this.waiting.push(read);
  }

  pump(): void {
    while (this.advancing < this.tuner.lanes) {
      const run = this.open.find(({ advancing }) => !advancing) ?? this.startRun();
      if (!run) return;
      this.step(run).catch(error => this.listener.failed(error));
    }
  }

  /** Abandons every read past a position. */
  stopAfter(position: number): void {
    this.lastWanted = position;
    for (const run of this.open) if (run.reads[run.finished].position > position) this.close(run);
  }

  private startRun(): OpenRun<R> | undefined {
    const reads: R[] = [];
    let bytes = 0;
    for (let read; (read = this.waiting.peek()) && read.position <= this.lastWanted;) {
      bytes += read.size ?? Infinity;
      if (reads.length > 0 && (bytes > CHUNK_BYTES || reads.length === this.hasher.filesPerRun))
        break;
      reads.push(read);
      this.lastStarted = read.position;
      this.waiting.drop();
    }
    if (reads.length === 0) return undefined;
    const handle = this.hasher.start(reads.map(({ uri, size }) => ({ uri, size })));
    const run = { handle, reads, finished: 0, advancing: false };
    this.open.push(run);
    return run;
  }

  private async step(run: OpenRun<R>): Promise<void> {
    const { tuner } = this;
    const { round } = tuner;
    const began = performance.now();
    run.advancing = true;
    this.advancing++;
    const { bytes, digests } = await run.handle.advance(tuner.nextStepMs());
    if (this.advancing === tuner.lanes) {
      tuner.record(round, workOf(bytes, digests.length), performance.now() - began);
    }
    run.advancing = false;
    this.advancing--;

    // What a closed run reports was cut short, and says nothing about its file.
    if (this.open.includes(run)) {
      for (const digest of digests) this.listener.digested(run.reads[run.finished++], digest);
      if (run.finished === run.reads.length) this.close(run);
      this.listener.advanced(bytes, digests.length);
    }
    this.pump();
  }

  private close(run: OpenRun<R>): void {
    this.open = this.open.filter(other => other !== run);
    run.handle.close();
  }
}
