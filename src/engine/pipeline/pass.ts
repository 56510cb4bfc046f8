import type { Job, LogRef, Progress, SideName } from '@/types';
import { algorithmOf } from '../core/algorithms';
import { Stopped, type JobControl } from '../core/control';
import { BATCH_SIZE } from '../core/limits';
import type { Host } from '../core/ports';
import { HashPool, isWorthAHead } from '../hashing/pool';
import type { Snapshot } from '../job/attempt';
import { joinReadings, ReadingTally } from '../job/readings';
import { nextLog } from '../log/ref';
import { SIDES } from '../log/statuses';
import { LogWriter } from '../log/write';
import type { Entry } from '../sides/entry';
import type { Pair } from '../sides/merge';
import { pairsOf, type Sides } from '../sides/open';
import type { Root } from '../sides/root';
import { precedes } from '../util/paths';
import { Signal } from '../util/signal';
import { yieldToUi } from '../util/yieldToUi';
import { isHashed, leftOutOf, resultOf, type Plan } from './plan';
import { ReusableHashes } from './reusableHashes';
import { Tally } from './tally';
import { PathWindow, type Slot, type SlotRead } from './window';
import { Workload } from './workload';

const QUICK_JOB_MS = 1000;
const QUICK_FILES_PER_MS = 10;

/**
 * One pass over a job's paths: from its two sides, through the hash lanes, into a new log.
 *
 * Pausing. Results leave in path order, so only an unbroken stretch of paths can be logged. A pause
 * sets `lastWanted` to the furthest path that the slowest drive has begun. Reads up to it finish
 * and are logged, and reads past it are abandoned. A cancel or a failure sets it to -1, which
 * abandons every read within a chunk. Either way, `run` logs what is ready and then throws,
 * unless a pause finds that every path is logged.
 */
export class Pass {
  /** `rechecking` lasts until the new log has something that the old one lacks. */
  phase: 'rechecking' | 'reading' = 'rechecking';
  readonly tally: Tally;
  readonly log: LogWriter;
  private readonly found = new Workload();
  /** Counts reused hashes too. */
  private readonly done = new Workload();
  /** Known once either the feed or a second listing has seen every path. */
  private total: Workload | null = null;
  private readonly reusable: ReusableHashes;
  private readonly readings = { left: new ReadingTally(), right: new ReadingTally() };
  private readonly window = new PathWindow();
  private readonly pool: HashPool<SlotRead>;
  private readonly room = new Signal();
  private readonly began = performance.now();
  private lastWanted = Infinity;
  private entriesLogged = 0;
  private fed = false;
  private counting = false;
  private failure: { error: unknown } | null = null;

  constructor(
    private readonly before: Job,
    readonly sides: Sides,
    private readonly plan: Plan,
    host: Host,
    private readonly control: JobControl
  ) {
    this.tally = new Tally(sides.right.source.size !== 0);
    this.reusable = new ReusableHashes(before, sides, plan, host.pages);
    this.log = new LogWriter(host.pages, nextLog(before.log).id, plan.pageSize);
    this.pool = new HashPool<SlotRead>(host.hasher, control, {
      settled: ({ slot, entry, side }, fromDrive) => {
        slot.unread--;
        this.readings[side].add(entry, fromDrive);
      },
      advanced: (drive, bytes, files) => this.done.addReading(drive, bytes, files),
      changed: () => this.wake(),
      failed: error => this.fail(error)
    });
  }

  /** Malformed lines on both sides. They count as errors, but have no result in the log. */
  get badLines(): number {
    return this.sides.left.source.badLines + this.sides.right.source.badLines;
  }

  /** Resolves once every path is logged. Throws `Stopped` after a pause or a cancel. */
  async run(): Promise<void> {
    const { window, control } = this;
    this.feed().catch(error => this.fail(error));
    try {
      for (;;) {
        this.applyStopRequest();
        this.advancePhase();
        if (this.needsTotals) this.countTotals().catch(error => this.fail(error));
        if (window.hasReady) {
          this.logReady();
          await this.log.keepPace();
          await yieldToUi();
        } else if (this.failure) {
          throw this.failure.error;
        } else if (this.fed && !window.first && control.request !== 'cancel') {
          return;
        } else if (this.awaitedPath === null && control.request) {
          throw new Stopped();
        } else {
          await control.changed.wait();
        }
      }
    } finally {
      this.stopAfter(-1);
      this.room.fire();
    }
  }

  /** `final` is for a pass that has logged every path, and so needs no earlier log any more. */
  snapshot(final = false): Snapshot {
    const { tally, total, done, sides, reusable } = this;
    const earlierLogs = final ? [] : reusable.reachingPast(tally.cursor);
    const notices = [
      ...SIDES.flatMap(side => sides[side].source.notices()),
      ...tally.leftOutNotices()
    ];
    if (reusable.borrowedFrom !== null)
      notices.push({ kind: 'hashesReused', time: reusable.borrowedFrom });
    return {
      phase: this.phase,
      currentPath: this.awaitedPath ?? (tally.cursor || null),
      filesFound: (total ?? this.found).paths,
      bytesRead: this.pool.bytesRead,
      progress: {
        cursor: tally.cursor,
        filesTotal: total && total.paths,
        filesDone: tally.total,
        bytesTotal: total && Math.max(total.bytes, done.bytes),
        bytesDone: done.bytes,
        fraction: this.fraction,
        counts: { ...tally.counts, error: tally.counts.error + this.badLines },
        skipped: this.plan.listsSkips ? [...tally.skipped] : [],
        notices,
        readings: this.readingsWith(earlierLogs),
        manifests: {},
        log: this.log.ref,
        earlierLogs
      }
    };
  }

  /** While earlier logs may still serve, a reading speaks for their hashes too. */
  private readingsWith(earlierLogs: LogRef[]): Progress['readings'] {
    const readings = earlierLogs.length > 0 ? { ...this.before.readings } : {};
    for (const side of SIDES) {
      const { reading } = this.readings[side];
      const unknown = earlierLogs.length > 0 && !readings[side];
      if (!reading) continue;
      const { device, place } = this.sides[side].root?.description ?? {};
      const fromDrive = reading.fromDrive && !unknown;
      readings[side] = joinReadings(readings[side], { ...reading, fromDrive, device, place });
    }
    return readings;
  }

  private get fraction(): number | null {
    const left = this.sides.left.source.size;
    const right = this.sides.right.source.size;
    if (left !== null && right !== null) return this.entriesLogged / (left + right);
    return this.total && this.done.shareOf(this.total);
  }

  private get awaitedPath(): string | null {
    const { first } = this.window;
    return first && first.position <= this.lastWanted ? first.pair.path : null;
  }

  private get isBlocked(): boolean {
    return this.window.isFull && this.lastWanted === Infinity;
  }

  /** A job too large for the window to see, and too slow to end soon, is worth a second listing. */
  private get needsTotals(): boolean {
    if (this.counting || this.total || !this.isBlocked || this.plan.hasListed) return false;
    const ms = performance.now() - this.began;
    return ms >= QUICK_JOB_MS && this.pool.filesRead < ms * QUICK_FILES_PER_MS;
  }

  private advancePhase(): void {
    if (this.phase === 'reading') return;
    const reads = this.pool.filesRead > 0 || (this.awaitedPath !== null && !this.window.hasReady);
    if (reads || !precedes(this.tally.cursor, this.before.cursor)) this.phase = 'reading';
  }

  private async countTotals(): Promise<void> {
    this.counting = true;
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
      await this.reusable.fill(pairs);
      if (this.failure || this.control.request) return;
      this.found.addPairs(pairs, this.plan, sides);
      this.admit(pairs);
      this.wake();
      while (this.isBlocked || (readsNothing && window.hasReady)) await this.room.wait();
    }
    this.total = this.found;
    this.fed = true;
    this.wake();
  }

  private admit(pairs: Pair[]): void {
    const { left, right } = this.sides;
    for (const pair of pairs) {
      const slot = this.window.add(pair);
      if (left.root) this.request(slot, 'left', left.root, pair.right);
      if (right.root) this.request(slot, 'right', right.root, pair.left);
    }
    this.pool.pump();
  }

  private request(slot: Slot, side: SideName, root: Root, other: Entry | null): void {
    const entry = slot.pair[side];
    if (!isHashed(this.plan, entry, slot.pair)) return;
    const { uri, size, hash } = entry;
    // A list decides the algorithm of each file that it names.
    const algorithm = (other?.uri === null && other.hash && algorithmOf(other.hash)) || 'SHA-256';
    if (hash !== null && algorithmOf(hash) === algorithm) {
      this.readings[side].add(entry, this.before.readings[side]?.fromDrive ?? false);
      return this.done.addReading(root.drive, size ?? 0, 1);
    }
    entry.hash = null;
    slot.unread++;
    const head = this.plan.keepsHeads && isWorthAHead(size) ? 'also' : undefined;
    this.pool.add({ uri, size, algorithm, head, position: slot.position, slot, side, entry, root });
  }

  private logReady(): void {
    const { tally, log, window, plan } = this;
    for (let taken = 0, pair; taken < BATCH_SIZE && (pair = window.takeReady()); taken++) {
      this.entriesLogged += pair.left && pair.right ? 2 : 1;
      const leftOut = leftOutOf(pair);
      if (leftOut) {
        tally.leaveOut(leftOut, pair.path);
      } else {
        const result = resultOf(plan, pair);
        const page = log.append(result);
        tally.add(result, page);
        plan.logged?.(result, page);
      }
    }
    this.room.fire();
  }

  private applyStopRequest(): void {
    const { request } = this.control;
    if (this.failure || request === 'cancel') this.stopAfter(-1);
    else if (request === 'pause' && this.lastWanted === Infinity)
      this.stopAfter(Math.min(this.window.lastPosition, this.pool.reach));
  }

  private stopAfter(position: number): void {
    this.lastWanted = position;
    this.pool.stopAfter(position);
  }

  private wake(): void {
    // Here too, so that no new file is begun while `run` waits for a slow store.
    this.applyStopRequest();
    this.control.changed.fire();
  }

  /** Ends the pass with an error, which `run` throws. */
  fail(error: unknown): void {
    if (!(error instanceof Stopped)) this.failure ??= { error };
    this.wake();
  }
}
