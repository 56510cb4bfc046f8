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
