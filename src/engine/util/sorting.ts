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

/** Gives the key of a row from its number. No key may hold a NUL. */
export type RowKey = (row: number) => string;

export const areSorted = (count: number, keyOf: RowKey, pause: Pause) =>
  inBlocks(count, pause, (start, end) => {
    for (let row = start, last = keyOf(Math.max(0, start - 1)); row < end; row++) {
      const key = keyOf(row);
      if (key < last) return false;
      last = key;
    }
    return true;
  });

/** Random keys, in order, that split the rows into buckets of about `bucketSize`. */
export function sampleBounds(count: number, keyOf: RowKey, bucketSize: number): string[] {
  const anyKey = () => keyOf(Math.floor(Math.random() * count));
  return Array.from({ length: count / bucketSize }, anyKey).sort();
}

export function bucketOf(key: string, bounds: string[]): number {
  let low = 0;
  for (let high = bounds.length; low < high;) {
    const middle = (low + high) >> 1;
    if (key < bounds[middle]) high = middle;
    else low = middle + 1;
  }
  return low;
}

const LARGEST_SORT = 5 * BLOCK_SIZE;

// A key carries its row after a NUL, since engines sort far faster with no comparator. Seven bits
// to a character keep ASCII text at one byte a character.
const rowMark = (row: number) => String.fromCharCode(0, row >> 14, (row >> 7) & 127, row & 127);

function rowOf(key: string): number {
  const at = key.length - 3;
  return (key.charCodeAt(at) << 14) | (key.charCodeAt(at + 1) << 7) | key.charCodeAt(at + 2);
}

/**
 * The numbers of `count` rows in the order of their keys. Rows with equal keys keep their order.
 * A sample sort: each bucket is small enough to sort between taps, and nothing is left to merge.
 */
export async function sortRows(count: number, keyOf: RowKey, pause: Pause): Promise<Uint32Array> {
  const order = new Uint32Array(count);
  let placed = 0;

  async function place(size: number, markedKey: RowKey): Promise<void> {
    const bounds = sampleBounds(size, markedKey, BLOCK_SIZE);
    const buckets = Array.from({ length: bounds.length + 1 }, (): string[] => []);
    await inBlocks(size, pause, (start, end) => {
      for (let at = start; at < end; at++) {
        const key = markedKey(at);
        buckets[bucketOf(key, bounds)].push(key);
      }
    });
    for (const keys of buckets) {
      if (keys.length > LARGEST_SORT) {
        await place(keys.length, at => keys[at]);
      } else {
        keys.sort();
        for (let at = 0; at < keys.length; at++) order[placed++] = rowOf(keys[at]);
      }
      await pause();
    }
  }

  await place(count, row => keyOf(row) + rowMark(row));
  return order;
}
