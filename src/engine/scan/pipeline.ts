import type { Progress } from '@/types';
import { breathe } from '../breathe';
import { Stopped, type JobControl } from '../control';
import { BATCH_SIZE } from '../limits';
import { EarlierHashes } from '../log/earlier';
import { nextLog } from '../log/ref';
import { LogWriter } from '../log/write';
import type { Host } from '../ports';
import { merge, type Pair } from '../sides/merge';
import type { Sides } from '../sides/open';
import { Signal } from '../signal';
import { leftOutOf, resultOf, type Plan } from './plan';
import { Tally } from './tally';
import { HashWindow } from './window';
import { Workload } from './workload';

export async function* pairsOf(
  sides: Sides,
  control: JobControl,
  last = false
): AsyncGenerator<Pair[]> {
  const sources = [sides.left.source, sides.right.source];
  const pairs = merge(sources[0].entries(), sources[1].entries());
  if (last) for (const source of sources) source.release();
  for await (const batch of pairs) {
    yield batch;
    await control.proceed();
  }
}

/** Moves a job's paths from its two sides, through the hash lanes, into a new log. */
export class Pipeline {
  readonly tally = new Tally();
  readonly found = new Workload();
  readonly log: LogWriter;
  readonly earlier: EarlierHashes;
  readonly window: HashWindow;
  /** Known once either the feed or the survey has seen every path. */
  total: Workload | null = null;
  private readonly room = new Signal();
  private entriesLogged = 0;
  private fed = false;
  private surveying = false;
  private failure: { error: unknown } | null = null;

  constructor(
    before: Progress,
    readonly sides: Sides,
    private readonly plan: Plan,
    host: Host,
    private readonly control: JobControl
  ) {
    const logs = [before.log, ...before.earlierLogs].filter(log => log.pages > 0);
    this.earlier = new EarlierHashes(host.pages, logs);
    this.log = new LogWriter(host.pages, nextLog(before.log).id);
    this.window = new HashWindow(host.hasher, plan, sides, {
      changed: () => this.wake(),
      failed: error => this.fail(error)
    });
  }

  /** Malformed lines on both sides. They count as errors, but have no result in the log. */
  get badLines(): number {
    return this.sides.left.source.badLines + this.sides.right.source.badLines;
  }

  get fraction(): number | null {
    const left = this.sides.left.source.size;
    const right = this.sides.right.source.size;
    if (left !== null && right !== null) return this.entriesLogged / (left + right);
    return this.total && this.window.done.shareOf(this.total);
  }

  /** Resolves once every path is logged. Throws `Stopped` after a pause or a cancel. */
  async run(): Promise<void> {
    const { window, control } = this;
    this.feed().catch(error => this.fail(error));
    try {
      for (;;) {
        this.obey();
        if (window.hasReady) {
          this.logReady();
          await this.log.keepPace();
          await breathe();
        } else if (this.failure) {
          throw this.failure.error;
        } else if (window.nextPath === undefined && (control.request || this.fed)) {
          return await control.proceed();
        } else {
          await control.changed.wait();
        }
      }
    } finally {
      window.abort();
      this.room.fire();
    }
  }

  /** Lists both sides a second time, for the totals of a job too large for the window to see. */
  survey(): void {
    if (this.surveying || this.total) return;
    this.surveying = true;
    this.countAll().catch(error => this.fail(error));
  }

  private async countAll(): Promise<void> {
    const total = new Workload();
    for await (const pairs of pairsOf(this.sides, this.control, true)) {
      if (this.total) return;
      total.addPairs(pairs, this.plan, this.sides);
    }
    this.total ??= total;
  }

  private async feed(): Promise<void> {
    const { sides, window } = this;
    const readsNothing = !sides.left.root && !sides.right.root;
    for await (const pairs of pairsOf(sides, this.control, readsNothing)) {
      await this.earlier.fill(pairs);
      if (this.failure || this.control.request) return;
      this.found.addPairs(pairs, this.plan, sides);
      window.admit(pairs);
      this.wake();
      while (window.isFull || (readsNothing && window.hasReady)) await this.room.wait();
    }
    this.total = this.found;
    this.fed = true;
    this.wake();
  }

  private logReady(): void {
    const { tally, log, window, plan } = this;
    for (let taken = 0, pair; taken < BATCH_SIZE && (pair = window.takeReady()); taken++) {
      this.entriesLogged += pair.left && pair.right ? 2 : 1;
      const leftOut = leftOutOf(pair);
      if (leftOut) {
        tally.leaveOut(leftOut);
      } else {
        const result = resultOf(plan, pair);
        tally.add(result, log.append(result));
      }
    }
    this.room.fire();
  }

  private obey(): void {
    if (this.failure || this.control.request === 'cancel') this.window.abort();
    else if (this.control.request === 'pause') this.window.windDown();
  }

  private wake(): void {
    // Here too, so that no new file is begun while `run` waits for a slow store.
    this.obey();
    this.control.changed.fire();
  }

  private fail(error: unknown): void {
    if (!(error instanceof Stopped)) this.failure ??= { error };
    this.wake();
  }
}
