import { newEntry, type Entries, type Entry } from './entry';

/** One path, and what each side has there. At least one side has something. */
export interface Pair {
  path: string;
  left: Entry | null;
  right: Entry | null;
}

class Feed {
  batch: Entry[] = [];
  at = 0;
  ended = false;
  /** The folders of this side that were not opened, the nearest last. A link may be one too. */
  private readonly unopened: Entry[] = [];

  constructor(private readonly entries: Entries) {}

  async fill(): Promise<void> {
    if (this.ended || this.at < this.batch.length) return;
    const { done, value } = await this.entries.next();
    this.ended = done === true;
    this.batch = value ?? [];
    this.at = 0;
  }

  take(): Entry {
    const entry = this.batch[this.at++];
    if (entry.cause || entry.leftOut) {
      if (entry.path.endsWith('/')) this.unopened.push(entry);
      else if (entry.cause === 'special') this.unopened.push({ ...entry, key: `${entry.key}/` });
    }
    return entry;
  }

  /** What this side has at a path it did not list: nothing, unless it did not look. */
  lacking(other: Entry): Entry | null {
    const { unopened } = this;
    if (unopened.length === 0) return null;
    let folder: Entry | undefined;
    while ((folder = unopened[unopened.length - 1]) && !other.key.startsWith(folder.key)) {
      if (other.key < folder.key) return null;
      unopened.pop();
    }
    if (!folder) return null;
    const leftOut = folder.leftOut ?? other.leftOut;
    return {
      ...newEntry(other.key, other.path),
      leftOut,
      cause: leftOut ? null : 'parentUnlisted'
    };
  }
}

function takeInIfListed(entry: Entry): void {
  if (entry.leftOut === 'manifest' || entry.leftOut === 'outside') entry.leftOut = null;
}

/** Pairs entries until a side needs its next batch. */
function pairUp(left: Feed, right: Feed): Pair[] {
  const pairs: Pair[] = [];
  for (;;) {
    const a: Entry | undefined = left.batch[left.at];
    const b: Entry | undefined = right.batch[right.at];
    if (a && b && a.key === b.key) {
      if (a.leftOut) takeInIfListed(a);
      if (b.leftOut) takeInIfListed(b);
      pairs.push({ path: a.path, left: left.take(), right: right.take() });
    } else if (a && (b ? a.key < b.key : right.ended)) {
      pairs.push({ path: a.path, left: left.take(), right: right.lacking(a) });
    } else if (b && (a || left.ended)) {
      pairs.push({ path: b.path, left: left.lacking(b), right: right.take() });
    } else {
      return pairs;
    }
  }
}

/** Lines two sorted sides up by path. It reads no content and gives no verdict. */
export async function* merge(leftEntries: Entries, rightEntries: Entries): AsyncGenerator<Pair[]> {
  const left = new Feed(leftEntries);
  const right = new Feed(rightEntries);
  for (;;) {
    await Promise.all([left.fill(), right.fill()]);
    if (left.ended && right.ended) return;
    yield pairUp(left, right);
  }
}
