export interface Keyed {
  key: string;
}

/** Gives the next item on each call, then undefined. */
export type Cursor<T> = () => T | undefined;

/** A long list is sorted in runs of this size and merged, as one sort would block taps. */
export const RUN_SIZE = 1000;

export const byKey = (a: Keyed, b: Keyed) => (a.key < b.key ? -1 : a.key === b.key ? 0 : 1);

export function cursorOver<T>(items: T[]): Cursor<T> {
  let next = 0;
  return () => items[next++];
}

/** Merges sorted runs. Among equal keys, the earlier run comes first. */
export function mergeRuns<T extends Keyed>(runs: Cursor<T>[]): Cursor<T> {
  if (runs.length <= 1) return runs[0] ?? cursorOver([]);
  const middle = runs.length >> 1;
  const nextEarly = mergeRuns(runs.slice(0, middle));
  const nextLate = mergeRuns(runs.slice(middle));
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
