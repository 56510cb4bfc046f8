import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import type { Tasks } from './tasks';

/** No drive feeds more threads than this. */
const MAX_THREADS = 16;
/** A job that is shorter than this would lose more by starting further threads than it gains. */
const GROW_AFTER_MS = 1000;

export class Thread {
  /** Hash batches that have a file open here, and so will call again. */
  batches = 0;
  private readonly worker: Worker;
  /** A worker answers in the order it was asked. */
  private readonly calls: { resolve(value: never): void; reject(error: Error): void }[] = [];
  private failure: Error | null = null;

  constructor(script: string) {
    // It prints nothing, and would start later for having its output piped.
    this.worker = new Worker(script, { trackUnmanagedFds: false, stdout: true, stderr: true })
      .on('message', (answer: unknown) => this.calls.shift()?.resolve(answer as never))
      .on('error', error => {
        this.failure = error;
        for (const call of this.calls.splice(0)) call.reject(error);
      });
  }

  get load(): number {
    return this.calls.length + this.batches;
  }

  call<Name extends keyof Tasks>(name: Name, ...values: Parameters<Tasks[Name]>) {
    return new Promise<Awaited<ReturnType<Tasks[Name]>>>((resolve, reject) => {
      if (this.failure) return reject(this.failure);
      this.calls.push({ resolve, reject });
      this.worker.postMessage([name, ...values]);
    });
  }

  /** Waits for its answers first: Node aborts if a worker is ended while it is inside koffi. */
  async stop(): Promise<void> {
    const answered = this.calls.length > 0 && this.call('abandon', 0).catch(() => {});
    this.failure = new Error('The thread has stopped');
    await answered;
    void this.worker.terminate();
  }
}

/** A worker thread for each core, and more when several drives are read at once. */
export class Threads {
  readonly cores = Math.min(availableParallelism(), MAX_THREADS);
  /** Each worker has its next calls at hand, since this thread may be too busy to answer at once. */
  readonly maxCalls = this.cores * 3;
  private readonly all: Thread[];
  private stopped: Promise<unknown> | null = null;

  constructor(private readonly script: string) {
    this.all = Array.from({ length: this.cores }, () => new Thread(script));
  }

  /** A batch may last minutes, and its thread waits for its drive, so it gets one to itself. */
  forBatch(): Thread {
    const mayGrow = this.all.length < MAX_THREADS && performance.now() > GROW_AFTER_MS;
    if (mayGrow && this.all.every(({ batches }) => batches > 0))
      this.all.push(new Thread(this.script));
    return this.least(({ batches }) => batches);
  }

  /** While the job is still listing, and not one after the other as their first reads come. */
  loadKernel(): void {
    for (const thread of this.all) thread.call('loadKernel').catch(() => {});
  }

  async stop(): Promise<void> {
    await (this.stopped ??= Promise.all(this.all.map(thread => thread.stop())));
  }

  call<Name extends keyof Tasks>(name: Name, ...values: Parameters<Tasks[Name]>) {
    return this.least(({ load }) => load).call(name, ...values);
  }

  private least(cost: (thread: Thread) => number): Thread {
    return this.all.reduce((best, thread) => (cost(thread) < cost(best) ? thread : best));
  }
}
