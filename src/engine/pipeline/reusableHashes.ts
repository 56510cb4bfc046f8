import type { LogRef, Result } from '@/types';
import type { PageStore } from '../core/ports';
import { readPage } from '../log/read';
import type { Entry } from '../sides/entry';
import type { Pair } from '../sides/merge';
import { precedes } from '../util/paths';

function reuse(
  entry: Entry | null,
  hash: string | null,
  size: number | null,
  modified: number | null
) {
  if (!entry || entry.uri === null || entry.cause || entry.size === null || entry.modified === null)
    return;
  if (entry.size === size && entry.modified === modified) entry.hash = hash;
}

/**
 * What earlier attempts logged. A resumed job lists everything again, since the card may have
 * been back in the camera, and takes from here only the hashes of files whose path, size and time
 * are unchanged. Verdicts are never reused, and a damaged page costs only a second read.
 */
export class ReusableHashes {
  private logIndex = 0;
  private nextPage = 0;
  private results: Result[] = [];
  private at = 0;
  /** The last path of each log whose last page has been read. */
  private readonly lastPaths = new Map<LogRef, string>();

  constructor(
    private readonly pages: PageStore,
    private readonly logs: LogRef[]
  ) {}

  /** Fills in the hashes that still hold. Pairs must come in path order. */
  async fill(pairs: Pair[]): Promise<void> {
    let done = this.fillFromPage(pairs, 0);
    while (done < pairs.length && (await this.turnPage())) done = this.fillFromPage(pairs, done);
  }

  /** The logs that may know a path after `cursor`. */
  reachingPast(cursor: string): LogRef[] {
    return this.logs.filter(log => {
      const last = this.lastPaths.get(log);
      return last === undefined || precedes(cursor, last);
    });
  }

  private fillFromPage(pairs: Pair[], from: number): number {
    let next = from;
    while (next < pairs.length && this.at < this.results.length) {
      const { path, left, right } = pairs[next];
      const old = this.results[this.at];
      if (old.path === path) {
        reuse(left, old.leftHash, old.leftSize, old.leftModified);
        reuse(right, old.rightHash, old.rightSize, old.rightModified);
        this.at++;
        next++;
      } else if (precedes(old.path, path)) {
        this.at++;
      } else {
        next++;
      }
    }
    return next;
  }

  private async turnPage(): Promise<boolean> {
    const log = this.logs[this.logIndex];
    if (!log) return false;
    this.results = (await readPage(this.pages, log, this.nextPage++)) ?? [];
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
