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
  /** Whether each path is its own sort key. */
  plain: boolean;
}

/** Null leaves every path as it is. */
type Rewrite = ((path: string) => string) | null;

// The parser lets no NUL into a path.
const SEPARATOR = '\0';
const HASH_LENGTH = 64;

/** Hermes keeps decoded text at two bytes a character. `replace` rebuilds ASCII at one. */
const compact = (text: string) => ` ${text}`.replace(' ', '');

function pack(paths: string[], hashes: string[], lines: ArrayLike<number>): Run {
  const joined = compact(paths.join(SEPARATOR));
  return {
    paths: joined,
    hashes: compact(hashes.join('')),
    lines: new Uint32Array(lines),
    plain: isOwnSortKey(joined)
  };
}

/** Reads runs one after another, and lets go of each once it is read. */
function unpack(runs: (Run | undefined)[]): Cursor<Row> {
  let runIndex = 0;
  let row = 0;
  let offset = 0;

  return () => {
    const run = runs[runIndex];
    if (run === undefined) return undefined;

    const end = run.paths.indexOf(SEPARATOR, offset);
    const path = run.paths.slice(offset, end < 0 ? undefined : end);
    const hash = run.hashes.slice(row * HASH_LENGTH, (row + 1) * HASH_LENGTH);
    const line = run.lines[row++];
    offset = end + 1;
    if (end < 0) {
      runs[runIndex++] = undefined;
      row = 0;
    }
    return { key: run.plain ? path : sortKey(path), path, hash, line };
  };
}

/** A manifest's entries, in any order going in and in path order coming out. */
export class ManifestTable {
  size = 0;
  private runs: Run[] = [];
  /** Sorted runs, grouped where each follows the last. A sorted manifest is one group. */
  private groups: Run[][] = [];
  private readonly paths = new Array<string>(RUN_SIZE).fill('');
  private readonly hashes = new Array<string>(RUN_SIZE).fill('');
  private readonly lines = new Uint32Array(RUN_SIZE);
  private unpacked = 0;

  add(path: string, hash: string, line: number): void {
    const at = this.unpacked++;
    this.paths[at] = path;
    this.hashes[at] = hash;
    this.lines[at] = line;
    this.size++;
    if (this.unpacked === RUN_SIZE) this.closeRun();
  }

  closeRun(): void {
    const { paths, hashes, lines, unpacked: end } = this;
    if (end > 0)
      this.runs.push(pack(paths.slice(0, end), hashes.slice(0, end), lines.subarray(0, end)));
    this.unpacked = 0;
  }

  anyPathHas(text: string): boolean {
    return this.runs.some(run => run.paths.includes(text));
  }

  /** Gives every path its final form and sorts by it, awaiting `between` after each run. */
  async sort(rewrite: Rewrite, between: () => Promise<void>): Promise<void> {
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
function sortRun(run: Run, rewrite: Rewrite): string[] {
  const written = run.paths.split(SEPARATOR);
  const paths = rewrite ? written.map(rewrite) : written;
  const keys = run.plain ? paths : paths.map(sortKey);
  if (keys.every((key, at) => at === 0 || keys[at - 1] <= key)) {
    if (rewrite) run.paths = paths.join(SEPARATOR);
    return keys;
  }
  // Each key carries its row as a last character, since Hermes sorts far faster with no comparator.
  const order = keys
    .map((key, at) => key + SEPARATOR + String.fromCharCode(at))
    .sort()
    .map(key => key.charCodeAt(key.length - 1));
  const sorted = pack(
    order.map(at => paths[at]),
    order.map(at => run.hashes.slice(at * HASH_LENGTH, (at + 1) * HASH_LENGTH)),
    order.map(at => run.lines[at])
  );
  Object.assign(run, sorted);
  return order.map(at => keys[at]);
}
