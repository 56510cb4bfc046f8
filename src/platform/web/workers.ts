import type { HashStep } from '@/engine';
import type { Answer, Ping, Question } from './hashWorker';

export const LANES = Math.min(navigator.hardwareConcurrency, 8);
/** Enough for two drives. */
const WORKERS = 2 * LANES;

const PING_MS = 1000;
/** Pings are counted, not seconds, so that a computer that slept does not lose its workers. */
const MAX_MISSED_PINGS = 10;
/** Each loss can cost a wait, so after this many no worker is used until the next pick. */
const MAX_LOSSES = 2;

const idle = new Set<HashWorker>();
let losses = 0;

/** A worker that takes one question at a time, and rejects it if it fails or falls silent. */
export class HashWorker {
  private readonly worker = new Worker(new URL('./hashWorker', window.location.href));
  private settle: (answer: Answer) => void = () => {};
  private failure: Answer | undefined;
  private missedPings = 0;

  constructor() {
    this.worker.onmessage = ({ data }: MessageEvent<Answer | Ping>) => {
      this.missedPings = 0;
      if (data === 'ping') return;
      if ('error' in data) this.lose(data.error);
      else this.settle(data);
    };
    this.worker.onerror = event => {
      event.preventDefault();
      this.lose(event.message ?? 'A hashing worker did not load.');
    };
  }

  async ask<Value extends HashStep | string>(question: Question): Promise<Value> {
    this.worker.postMessage(question);
    const pings = setInterval(() => this.ping(), PING_MS);
    const answer = this.failure ?? (await new Promise<Answer>(settle => (this.settle = settle)));
    clearInterval(pings);
    if ('error' in answer) throw new Error(answer.error);
    return answer.value as Value;
  }

  release(): void {
    if (!this.failure) idle.add(this);
  }

  stop(error = 'A hashing worker was stopped.'): void {
    this.failure = { error };
    this.worker.terminate();
    idle.delete(this);
    this.settle(this.failure);
  }

  private ping(): void {
    if (this.missedPings++ < MAX_MISSED_PINGS) this.worker.postMessage('ping' satisfies Ping);
    else this.lose('A hashing worker did not answer.');
  }

  private lose(error: string): void {
    losses++;
    this.stop(error);
  }
}

/** A worker that is the caller's alone until it is released or stopped. */
export function takeWorker(): HashWorker {
  if (losses >= MAX_LOSSES) throw new Error('Hashing workers keep failing.');
  const [worker = new HashWorker()] = idle;
  idle.delete(worker);
  return worker;
}

/** Every idle worker, and at least one. */
export const takeWorkers = () => Array.from({ length: idle.size || 1 }, takeWorker);

/** Workers take a moment to start, which is better spent while the user picks. */
export function warmUp(): void {
  losses = 0;
  try {
    while (idle.size < WORKERS) idle.add(new HashWorker());
  } catch {
    losses = MAX_LOSSES;
  }
}
