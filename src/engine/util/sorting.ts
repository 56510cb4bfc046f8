export interface Keyed {
  key: string;
}

/** Gives the next item on each call, then undefined. */
export type Cursor<T> = () => T | undefined;

/** A long list is sorted in blocks of this size and merged, as one sort would block taps. */
export const BLOCK_SIZE = 1000;

export const byKey = (a: Keyed, b: Keyed) => (a.key < b.key ? -1 : a.key === b.key ? 0 : 1);

export function cursorOver<T>(items: T[]): Cursor<T> {
  let next = 0;
  return () => items[next++];
}

/** Merges sorted blocks. Among equal keys, the earlier block comes first. */
export function mergeBlocks<T extends Keyed>(blocks: Cursor<T>[]): Cursor<T> {
  if (blocks.length <= 1) return blocks[0] ?? cursorOver([]);
  const middle = blocks.length >> 1;
  const nextEarly = mergeBlocks(blocks.slice(0, middle));
  const nextLate = mergeBlocks(blocks.slice(middle));
  let early = nextEarly();
  let late = nextLate();
  return () => {
    let taken = early;
    if (late !== undefined && (early === undefined || late.key < early.key)) {
      taken = late;
      late = nextLate();
    } else {
      early = nextEarly();
    }
    return taken;
  };
}

/** Awaited between blocks of work, to let taps through and to stop. */
export type Pause = () => Promise<void>;

/** Calls `work` on each block of the numbers below `count`, until it returns false. */
export async function inBlocks(
  count: number,
  pause: Pause,
  work: (start: number, end: number) => boolean | void
): Promise<boolean> {
  for (let start = 0; start < count; start += BLOCK_SIZE) {
    if (work(start, Math.min(count, start + BLOCK_SIZE)) === false) return false;
    await pause();
  }
  return true;
}

const BUCKET_SIZE = 500;
const LARGEST_SORT = 4000;

// A key carries its row after a NUL, since engines sort far faster with no comparator. Seven bits
// to a character keep ASCII text at one byte a character.
const rowMark = (row: number) => String.fromCharCode(0, row >> 14, (row >> 7) & 127, row & 127);

function rowOf(marked: string): number {
  const at = marked.length - 3;
  return (
    (marked.charCodeAt(at) << 14) | (marked.charCodeAt(at + 1) << 7) | marked.charCodeAt(at + 2)
  );
}

function bucketOf(key: string, bounds: string[]): number {
  let low = 0;
  for (let high = bounds.length; low < high;) {
    const middle = (low + high) >> 1;
    if (key < bounds[middle]) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * The numbers of `count` rows in the order of their keys, or null if they are in order already.
 * Rows with equal keys keep their order. No key may hold a NUL.
 *
 * A sample sort: random keys bound buckets that are each small enough to sort in one go. Only one
 * bucket's keys exist at a time, and nothing is left to merge.
 */
export async function sortRows(
  count: number,
  keyOf: (row: number) => string,
  pause: Pause
): Promise<Uint32Array | null> {
  const isSorted = await inBlocks(count, pause, (start, end) => {
    for (let row = start, last = keyOf(Math.max(0, start - 1)); row < end; row++) {
      const key = keyOf(row);
      if (key < last) return false;
      last = key;
    }
    return true;
  });
  if (isSorted) return null;

  const order = new Uint32Array(count);
  const marked = (row: number) => keyOf(row) + rowMark(row);
  let placed = 0;

  async function place(size: number, rowAt: (at: number) => number): Promise<void> {
    const anyKey = () => marked(rowAt(Math.floor(Math.random() * size)));
    const bounds = Array.from({ length: size / BUCKET_SIZE }, anyKey).sort();
    const buckets = Array.from({ length: bounds.length + 1 }, (): number[] => []);
    await inBlocks(size, pause, (start, end) => {
      for (let at = start; at < end; at++) {
        const row = rowAt(at);
        buckets[bucketOf(marked(row), bounds)].push(row);
      }
    });
    for (const rows of buckets) {
      if (rows.length > LARGEST_SORT) await place(rows.length, at => rows[at]);
      else
        rows
          .map(marked)
          .sort()
          .forEach(key => (order[placed++] = rowOf(key)));
      await pause();
    }
  }

  await place(count, row => row);
  return order;
}
