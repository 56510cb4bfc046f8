import { isOwnSortKey, sortKey } from '../util/paths';
import {
  areSorted,
  bucketOf,
  inBlocks,
  sampleBounds,
  sortRows,
  type Cursor,
  type Pause
} from '../util/sorting';

export interface Row {
  key: string;
  path: string;
  /** One `Checksum`, or several with commas between them and the strongest first. */
  checksums: string;
  line: number;
  size: number | null;
}

/** The text of many rows, at under half the memory that a string for each would take. */
interface Block {
  paths: string;
  checksums: string;
  /** Whether each path is its own sort key. */
  plain: boolean;
}

const SPENT_BLOCK: Block = { paths: '', checksums: '', plain: true };

// A row is six numbers: its block, where its path and its checksums lie there, and its line.
const BLOCK = 0;
const PATH_START = 1;
const PATH_END = 2;
const SUMS_START = 3;
const SUMS_END = 4;
const LINE = 5;
const ROW_WIDTH = 6;

const ROWS_PER_BLOCK = 128;
// Reading a long table in another order waits on memory at every row, so it is first dealt into
// parts that fit the processor's cache.
const MOST_ROWS_UNDEALT = 130_000;
const ROWS_PER_PART = 4000;

const CARRIAGE_RETURN = 13;

/** Hermes keeps decoded text at two bytes a character. `replace` rebuilds ASCII at one. */
const compact = (text: string) => ` ${text}`.replace(' ', '');

/** Lets go of each cursor once it has ended. */
function chain(cursors: Cursor<Row>[]): Cursor<Row> {
  return () => {
    let row;
    while (cursors.length > 0 && !(row = cursors[0]())) cursors.shift();
    return row;
  };
}

/** A list's entries, in any order going in and in path order coming out. */
export class ManifestTable {
  size = 0;
  private blocks: Block[] = [];
  private cells = new Uint32Array(ROWS_PER_BLOCK * ROW_WIDTH);
  /** Ends at the last row that has a size. */
  private sizes: (number | null)[] = [];
  private order: Uint32Array | null = null;
  /** Tables that have taken over the rows, each with the paths that follow the last one's. */
  private parts: ManifestTable[] = [];
  private open = { paths: [] as string[], checksums: [] as string[], pathsEnd: 0, sumsEnd: 0 };

  add(path: string, checksums: string, line: number, size: number | null): void {
    const { open, sizes } = this;
    if (size !== null) {
      while (sizes.length < this.size) sizes.push(null);
      sizes.push(size);
    }
    const cells = this.makeRoom(1);
    const at = this.size++ * ROW_WIDTH;
    cells[at + BLOCK] = this.blocks.length;
    cells[at + PATH_START] = open.pathsEnd;
    cells[at + PATH_END] = open.pathsEnd += path.length;
    cells[at + SUMS_START] = open.sumsEnd;
    cells[at + SUMS_END] = open.sumsEnd += checksums.length;
    cells[at + LINE] = line;
    open.checksums.push(checksums);
    if (open.paths.push(path) === ROWS_PER_BLOCK) this.closeBlock();
  }

  /**
   * Takes ASCII lines that are each a hash of `digits`, two characters, a path and a line end.
   * The text itself becomes the block, so no line is cut out of it. Returns the number of lines.
   */
  addPlainLines(lines: string, digits: number, firstLine: number): number {
    const text = compact(lines);
    this.closeBlock();
    const block = this.blocks.push({ paths: text, checksums: text, plain: true }) - 1;
    const cells = this.makeRoom(Math.ceil(text.length / digits));
    let line = firstLine;
    for (let start = 0, at = this.size * ROW_WIDTH; start < text.length; at += ROW_WIDTH) {
      const end = text.indexOf('\n', start + digits);
      cells[at + BLOCK] = block;
      cells[at + PATH_START] = start + digits + 2;
      cells[at + PATH_END] = text.charCodeAt(end - 1) === CARRIAGE_RETURN ? end - 1 : end;
      cells[at + SUMS_START] = start;
      cells[at + SUMS_END] = start + digits;
      cells[at + LINE] = line++;
      start = end + 1;
    }
    this.size += line - firstLine;
    return line - firstLine;
  }

  /** Call it after the last `add`, before anything below. */
  closeBlock(): void {
    const { open } = this;
    if (open.paths.length === 0) return;
    const paths = compact(open.paths.join(''));
    const checksums = compact(open.checksums.join(''));
    this.blocks.push({ paths, checksums, plain: isOwnSortKey(paths) });
    this.open = { paths: [], checksums: [], pathsEnd: 0, sumsEnd: 0 };
  }

  /** Also looks in what `dropStart` has dropped. */
  async anyPathHas(text: string, pause: Pause): Promise<boolean> {
    for (const block of this.blocks) {
      if (block.paths.includes(text)) return true;
      await pause();
    }
    return false;
  }

  everyPath(holds: (path: string) => boolean, pause: Pause): Promise<boolean> {
    return inBlocks(this.size, pause, (start, end) => {
      for (let row = start; row < end; row++) if (!holds(this.pathOf(row))) return false;
      return true;
    });
  }

  pathOf(row: number): string {
    const { cells } = this;
    const at = row * ROW_WIDTH;
    return this.blocks[cells[at + BLOCK]].paths.slice(cells[at + PATH_START], cells[at + PATH_END]);
  }

  dropStart(row: number, length: number): void {
    this.cells[row * ROW_WIDTH + PATH_START] += length;
  }

  async turnBackslashes(pause: Pause): Promise<void> {
    for (const block of this.blocks) {
      const paths = block.paths.split('\\').join('/');
      if (block.checksums === block.paths) block.checksums = paths;
      block.paths = paths;
      await pause();
    }
  }

  async rewritePaths(rewrite: (path: string) => string, pause: Pause): Promise<void> {
    const { size } = this;
    const nextRow = this.rows();
    this.release();
    this.size = 0;
    await inBlocks(size, pause, (start, end) => {
      for (let at = start, row; at < end && (row = nextRow()); at++)
        this.add(rewrite(row.path), row.checksums, row.line, row.size);
    });
    this.closeBlock();
  }

  async sort(pause: Pause): Promise<void> {
    if (await areSorted(this.size, this.keyOf, pause)) return;
    const tables = this.size > MOST_ROWS_UNDEALT ? await this.deal(pause) : [this];
    for (const table of tables) table.order = await sortRows(table.size, table.keyOf, pause);
  }

  /** In path order once sorted; rows of one path come in line order. */
  rows(): Cursor<Row> {
    if (this.parts.length > 0) return chain(this.parts.map(part => part.rows()));
    const { cells, sizes, order, size } = this;
    const blocks = [...this.blocks];
    let spent = 0;
    let taken = 0;
    return () => {
      if (taken === size) return undefined;
      const row = order ? order[taken++] : taken++;
      const at = row * ROW_WIDTH;
      const blockAt = cells[at + BLOCK];
      const block = blocks[blockAt];
      if (!order && spent < blockAt) blocks[spent++] = SPENT_BLOCK;
      const path = block.paths.slice(cells[at + PATH_START], cells[at + PATH_END]);
      return {
        key: block.plain ? path : sortKey(path),
        path,
        checksums: block.checksums.slice(cells[at + SUMS_START], cells[at + SUMS_END]),
        line: cells[at + LINE],
        size: row < sizes.length ? sizes[row] : null
      };
    };
  }

  /** Frees the rows, except for cursors that still need them. */
  release(): void {
    this.blocks = [];
    this.cells = new Uint32Array(0);
    this.sizes = [];
    this.order = null;
    this.parts = [];
  }

  private readonly keyOf = (row: number): string => {
    const path = this.pathOf(row);
    return this.blocks[this.cells[row * ROW_WIDTH + BLOCK]].plain ? path : sortKey(path);
  };

  private async deal(pause: Pause): Promise<ManifestTable[]> {
    // V8 compares a string of its own twice as fast as a slice of another.
    const bounds = sampleBounds(this.size, row => `${this.keyOf(row)}\0`, ROWS_PER_PART);
    const parts = Array.from({ length: bounds.length + 1 }, () => new ManifestTable());
    const nextRow = this.rows();
    this.release();
    await inBlocks(this.size, pause, (start, end) => {
      for (let at = start, row; at < end && (row = nextRow()); at++)
        parts[bucketOf(`${row.key}\0`, bounds)].add(row.path, row.checksums, row.line, row.size);
    });
    for (const part of parts) part.closeBlock();
    return (this.parts = parts);
  }

  private makeRoom(rows: number): Uint32Array {
    const needed = (this.size + rows) * ROW_WIDTH;
    if (needed > this.cells.length) {
      const larger = new Uint32Array(needed * 2);
      larger.set(this.cells);
      this.cells = larger;
    }
    return this.cells;
  }
}
