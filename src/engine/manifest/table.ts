import { isOwnSortKey, sortKey } from '../util/paths';
import { BLOCK_SIZE, mergeBlocks, type Cursor } from '../util/sorting';

export interface Row {
  key: string;
  path: string;
  hash: string;
  line: number;
}

/** Rows packed into two strings, at under half the memory that objects would take. */
interface Block {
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

function pack(paths: string[], hashes: string[], lines: ArrayLike<number>): Block {
  const joined = compact(paths.join(SEPARATOR));
  return {
    paths: joined,
    hashes: compact(hashes.join('')),
    lines: new Uint32Array(lines),
    plain: isOwnSortKey(joined)
  };
}

/** Reads blocks one after another, and lets go of each once it is read. */
function unpack(blocks: (Block | undefined)[]): Cursor<Row> {
  let blockIndex = 0;
  let row = 0;
  let offset = 0;

  return () => {
    const block = blocks[blockIndex];
    if (block === undefined) return undefined;

    const end = block.paths.indexOf(SEPARATOR, offset);
    const path = block.paths.slice(offset, end < 0 ? undefined : end);
    const hash = block.hashes.slice(row * HASH_LENGTH, (row + 1) * HASH_LENGTH);
    const line = block.lines[row++];
    offset = end + 1;
    if (end < 0) {
      blocks[blockIndex++] = undefined;
      row = 0;
    }
    return { key: block.plain ? path : sortKey(path), path, hash, line };
  };
}

/** A manifest's entries, in any order going in and in path order coming out. */
export class ManifestTable {
  size = 0;
  private blocks: Block[] = [];
  /** Sorted blocks, grouped where each follows the last. A sorted manifest is one group. */
  private groups: Block[][] = [];
  private readonly paths = new Array<string>(BLOCK_SIZE).fill('');
  private readonly hashes = new Array<string>(BLOCK_SIZE).fill('');
  private readonly lines = new Uint32Array(BLOCK_SIZE);
  private unpacked = 0;

  add(path: string, hash: string, line: number): void {
    const at = this.unpacked++;
    this.paths[at] = path;
    this.hashes[at] = hash;
    this.lines[at] = line;
    this.size++;
    if (this.unpacked === BLOCK_SIZE) this.closeBlock();
  }

  closeBlock(): void {
    const { paths, hashes, lines, unpacked: end } = this;
    if (end > 0)
      this.blocks.push(pack(paths.slice(0, end), hashes.slice(0, end), lines.subarray(0, end)));
    this.unpacked = 0;
  }

  anyPathHas(text: string): boolean {
    return this.blocks.some(block => block.paths.includes(text));
  }

  /** Gives every path its final form and sorts by it, awaiting `between` after each block. */
  async sort(rewrite: Rewrite, between: () => Promise<void>): Promise<void> {
    let lastKey: string | undefined;
    for (const block of this.blocks) {
      const keys = sortBlock(block, rewrite);
      if (lastKey === undefined || keys[0] < lastKey) this.groups.push([]);
      this.groups[this.groups.length - 1].push(block);
      lastKey = keys[keys.length - 1];
      await between();
    }
    this.blocks = [];
  }

  /** In path order; rows of one path come in line order. */
  rows(): Cursor<Row> {
    return mergeBlocks(this.groups.map(group => unpack([...group])));
  }

  /** Frees the rows, except for cursors that still need them. */
  release(): void {
    this.groups = [];
  }
}

/** Rewrites and sorts a block in place, and returns its keys in order. */
function sortBlock(block: Block, rewrite: Rewrite): string[] {
  const written = block.paths.split(SEPARATOR);
  const paths = rewrite ? written.map(rewrite) : written;
  const keys = block.plain ? paths : paths.map(sortKey);
  if (keys.every((key, at) => at === 0 || keys[at - 1] <= key)) {
    if (rewrite) block.paths = paths.join(SEPARATOR);
    return keys;
  }
  // Each key carries its row as a last character, since Hermes sorts far faster with no comparator.
  const order = keys
    .map((key, at) => key + SEPARATOR + String.fromCharCode(at))
    .sort()
    .map(key => key.charCodeAt(key.length - 1));
  const sorted = pack(
    order.map(at => paths[at]),
    order.map(at => block.hashes.slice(at * HASH_LENGTH, (at + 1) * HASH_LENGTH)),
    order.map(at => block.lines[at])
  );
  Object.assign(block, sorted);
  return order.map(at => keys[at]);
}
