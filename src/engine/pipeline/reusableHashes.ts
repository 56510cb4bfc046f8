import type { Job, LogRef, Result, SideName } from '@/types';
import type { PageStore } from '../core/ports';
import { isUnchanged } from '../files/times';
import { isRecent } from '../job/readings';
import { readPage } from '../log/read';
import { splitLogId } from '../log/ref';
import { SIDES, stampOf } from '../log/statuses';
import type { Entry } from '../sides/entry';
import type { Pair } from '../sides/merge';
import type { Sides } from '../sides/open';
import type { Root } from '../sides/root';
import { precedes } from '../util/paths';
import type { Plan } from './plan';

/**
 * What earlier attempts logged. A resumed job lists everything again, since the card may have been
 * back in the camera, and takes from here only the hashes of files whose path, size and time are
 * unchanged. Statuses are never reused, and a damaged page costs only a second read.
 *
 * A job's own hashes survive any pause. Those read before it was created are another job's, also
 * once they stand in its own log, and serve only for an hour.
 */
export class ReusableHashes {
  /** When the oldest hash that was taken from another job was read. */
  borrowedFrom: number | null = null;
  private readonly logs: LogRef[];
  private logIndex = 0;
  private nextPage = 0;
  private results: Result[] = [];
  private at = 0;
  /** The last path of each log whose last page has been read. */
  private readonly lastPaths = new Map<LogRef, string>();

  constructor(
    private readonly job: Job,
    private readonly sides: Sides,
    private readonly plan: Plan,
    private readonly pages: PageStore
  ) {
    this.logs = [job.log, ...job.earlierLogs].filter(log => log.pages > 0);
  }

  /** Fills in the hashes that still hold. Pairs must come in path order. */
  async fill(pairs: Pair[]): Promise<void> {
    if (this.logs.length === 0) return;
    let done = this.fillFromPage(pairs, 0);
    while (done < pairs.length && (await this.turnPage())) done = this.fillFromPage(pairs, done);
    for (const side of SIDES) {
      const { root } = this.sides[side];
      if (root?.ref.pickedAt !== undefined)
        await Promise.all(pairs.map(pair => prove(pair[side], root)));
    }
  }

  /** The logs that may know a path after `cursor`. */
  reachingPast(cursor: string): LogRef[] {
    return this.logs.filter(log => {
      const last = this.lastPaths.get(log);
      return last === undefined || precedes(cursor, last);
    });
  }

  private fillFromPage(pairs: Pair[], from: number): number {
    const now = Date.now();
    let next = from;
    while (next < pairs.length && this.at < this.results.length) {
      const pair = pairs[next];
      const old = this.results[this.at];
      if (old.path === pair.path) {
        this.reuse(pair, old, now);
        this.at++;
        next++;
      } else if (precedes(old.path, pair.path)) {
        this.at++;
      } else {
        next++;
      }
    }
    return next;
  }

  private reuse(pair: Pair, old: Result, now: number): void {
    const { createdAt, hashesFrom, hashesUntil = 0 } = this.job;
    const { left, right } = pair;
    const readAt = old.readAt ?? hashesFrom ?? createdAt;
    const borrowed = hashesFrom !== null && (readAt < createdAt || readAt <= hashesUntil);
    if (borrowed && !isRecent(readAt, now) && !this.plan.acceptsOld?.(old, pair)) return;
    if (!this.sides.left.root && !this.sides.right.root) return;
    let used = false;
    if (old.leftHash !== null && isAsLogged(left, old, 'left')) {
      Object.assign(left, { hash: old.leftHash, readAt, head: old.head });
      used = true;
    }
    if (old.rightHash !== null && isAsLogged(right, old, 'right')) {
      Object.assign(right, { hash: old.rightHash, readAt });
      used = true;
    }
    if (used && borrowed) this.borrowedFrom = Math.min(this.borrowedFrom ?? readAt, readAt);
  }

  private async turnPage(): Promise<boolean> {
    const log = this.logs[this.logIndex];
    if (!log) return false;
    const results = (await readPage(this.pages, log, this.nextPage++)) ?? [];
    const adapt = splitLogId(log.id).jobId !== this.job.id && this.plan.adaptBorrowed;
    this.results = adapt ? results.map(adapt) : results;
    this.at = 0;
    if (this.nextPage === log.pages) {
      const last = this.results[this.results.length - 1];
      if (last) this.lastPaths.set(log, last.path);
      this.logIndex++;
      this.nextPage = 0;
    }
    return true;
  }
}

const isAsLogged = (entry: Entry | null, old: Result, side: SideName): entry is Entry =>
  entry !== null && entry.uri !== null && !entry.cause && isUnchanged(entry, stampOf(old, side));

/** A snapshot lists a file as it once was, so only the file itself can show that it is unchanged. */
async function prove(entry: Entry | null, root: Root): Promise<void> {
  if (!entry?.hash || !entry.uri || (await root.stillHas(entry.uri, entry))) return;
  Object.assign(entry, { hash: null, readAt: undefined, head: undefined });
}
