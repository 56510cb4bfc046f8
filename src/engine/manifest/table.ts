import { isOwnSortKey, sortKey } from '../paths';
import { mergeRuns, RUN_SIZE, type Cursor } from '../sorting';

export interface Row {
  key: string;
  path: string;
  hash: string;
  line: number;
}

/** Rows packed into two strings, at under half the memory that objects would take. */
interface Run {
  paths: string;
  hashes: string;
  lines: Uint32Array;
}

// The parser lets no NUL into a path.
const SEPARATOR = '\0';
const HASH_LENGTH = 64;

const pack = (paths: string[], hashes: string[], lines: number[]): Run => ({
  paths: paths.join(SEPARATOR),
  hashes: hashes.join(''),
  lines: new Uint32Array(lines)
});

/** Reads runs one after another, and lets go of each once it is read. */
function unpack(runs: (Run | undefined)[]): Cursor<Row> {
  let runIndex = 0;
  let row = 0;
  let offset = 0;
  let plain = true;
  return () => {
    const run = runs[runIndex];
    if (run === undefined) return undefined;
    if (row === 0) plain = isOwnSortKey(run.paths);
    const end = run.paths.indexOf(SEPARATOR, offset);
    const path = run.paths.slice(offset, end < 0 ? undefined : end);
    const hash = run.hashes.slice(row * HASH_LENGTH, (row + 1) * HASH_LENGTH);
    const line = run.lines[row++];
    offset = end + 1;
    if (end < 0) {
      runs[runIndex++] = undefined;
      row = 0;
    }
    return { key: plain ? path : sortKey(path), path, hash, line };
  };
}

/** A manifest's entries, in any order going in and in path order coming out. */
export class ManifestTable {
  size = 0;
  private runs: Run[] = [];
  /** Sorted runs, grouped where each follows the last. A sorted manifest is one group. */
  private groups: Run[][] = [];
  private paths: string[] = [];
  private hashes: string[] = [];
  private lines: number[] = [];

  add(path: string, hash: string, line: number): void {
    this.paths.push(path);
    this.hashes.push(hash);
    this.lines.push(line);
    if (++this.size % RUN_SIZE === 0) this.closeRun();
  }

  closeRun(): void {
    if (this.paths.length > 0) this.runs.push(pack(this.paths, this.hashes, this.lines));
    this.paths = [];
    this.hashes = [];
    this.lines = [];
  }

  anyPathHas(text: string): boolean {
    return this.runs.some(run => run.paths.includes(text));
  }

  /** Gives every path its final form and sorts by it, awaiting `between` after each run. */
  async sort(rewrite: (path: string) => string, between: () => Promise<void>): Promise<void> {
    let lastKey: string | undefined;
    for (const run of this.runs) {
      const keys = sortRun(run, rewrite);
      if (lastKey === undefined || keys[0] < lastKey) this.groups.push([]);
      this.groups[this.groups.length - 1].push(run);
      lastKey = keys[keys.length - 1];
      await between();
    }
    this.runs = [];
  }

  /** In path order; rows of one path come in line order. */
  rows(): Cursor<Row> {
    return mergeRuns(this.groups.map(group => unpack([...group])));
  }

  /** Frees the rows, except for cursors that still need them. */
  release(): void {
    this.groups = [];
  }
}

/** Rewrites and sorts a run in place, and returns its keys in order. */
function sortRun(run: Run, rewrite: (path: string) => string): string[] {
  const paths = run.paths.split(SEPARATOR).map(rewrite);
  const keys = isOwnSortKey(run.paths) ? paths : paths.map(sortKey);
  if (keys.every((key, at) => at === 0 || keys[at - 1] <= key)) {
    run.paths = paths.join(SEPARATOR);
    return keys;
  }
  const order = keys
    .map((_, at) => at)
    .sort((a, b) => (keys[a] < keys[b] ? -1 : keys[a] === keys[b] ? a - b : 1));
  const sorted = pack(
    order.map(at => paths[at]),
    order.map(at => run.hashes.slice(at * HASH_LENGTH, (at + 1) * HASH_LENGTH)),
    order.map(at => run.lines[at])
  );
  Object.assign(run, sorted);
  return order.map(at => keys[at]);
}
