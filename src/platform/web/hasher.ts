import type { AcceleratedHasher, HashStep } from '@/engine';
import type { Answer, Question } from './hashWorker';
import { fileAt } from './picks';

const LANES = Math.min(navigator.hardwareConcurrency, 8);
/** Enough for two drives. */
const WORKERS = 2 * LANES;

/** A batch has a worker to itself, so a batch that the engine rests never holds up another. */
const idle: Worker[] = [];

const newWorker = () => new Worker(new URL('./hashWorker', window.location.href));
const hire = () => idle.pop() ?? newWorker();

/** Workers take a moment to start, which is better spent while the user picks a folder. */
export function warmUp() {
  while (idle.length < WORKERS) idle.push(newWorker());
}

function ask<Value extends HashStep | string>(worker: Worker, question: Question) {
  return new Promise<Value>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Answer>) =>
      'error' in data ? reject(new Error(data.error)) : resolve(data.value as Value);
    worker.onerror = () => reject(new Error('The hashing worker did not start.'));
    worker.postMessage(question);
  });
}

export const accelerated: AcceleratedHasher = {
  maxLanes: LANES,
  filesPerBatch: 64,

  start(wanted) {
    const worker = hire();
    let started = false;
    let unfinished = wanted.length;
    let abandonStep = () => {};

    async function step(ms: number) {
      const files = started
        ? undefined
        : await Promise.all(wanted.map(({ uri }) => fileAt(uri).catch(() => null)));
      started = true;
      const done = await ask<HashStep>(worker, { files, ms });
      unfinished -= done.digests.length;
      return done;
    }

    return {
      advance: ms =>
        new Promise((resolve, reject) => {
          abandonStep = () => resolve({ bytes: 0, digests: [] });
          step(ms).then(resolve, reject);
        }),
      close() {
        if (unfinished > 0) worker.terminate();
        idle.push(unfinished > 0 ? newWorker() : worker);
        abandonStep();
      }
    };
  },

  // Waits for every worker, or their start-up would make more lanes look slower.
  async digestSample(sample) {
    const workers = Array.from({ length: WORKERS }, hire);
    const [hash] = await Promise.all(workers.map(worker => ask<string>(worker, { sample })));
    idle.push(...workers);
    return hash;
  }
};
