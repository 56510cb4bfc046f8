import { EMPTY_HASHES } from '../core/algorithms';
import { isWorthAHead } from '../hashing/pool';
import type { Entry } from '../sides/entry';
import { Counter } from '../util/counter';

type Clues = Pick<Entry, 'size' | 'head'>;

const EMPTY = new Set<string | null>(Object.values(EMPTY_HASHES));

export const isEmptyFile = (size: number | null, hash: string | null) =>
  size === 0 || EMPTY.has(hash);

/** An unknown size, such as a manifest's, could be any. */
const mayHave = (sizes: Counter<number | null>, size: number | null) =>
  size === null ? !sizes.isEmpty : sizes.count(size) + sizes.count(null) > 0;

/** What is known of some files short of their hashes. It can say only that a file is none of them. */
export class ContentFilter {
  readonly sizes = new Counter<number | null>();
  readonly heads = new Counter<string>();
  /** The sizes of those whose head is unknown. */
  private readonly headless = new Counter<number | null>();

  constructor(files: Clues[] = []) {
    for (const file of files) this.add(file);
  }

  add({ size, head }: Clues): void {
    this.sizes.add(size);
    if (head) this.heads.add(head);
    else this.headless.add(size);
  }

  remove({ size, head }: Clues): void {
    this.sizes.take(size);
    if (head) this.heads.take(head);
    else this.headless.take(size);
  }

  mayHold({ size, head }: Clues): boolean {
    if (size === 0 || !mayHave(this.sizes, size)) return false;
    return !head || this.heads.count(head) > 0 || mayHave(this.headless, size);
  }

  /** Whether reading a file's head could spare reading the rest. */
  headHelps({ size, head }: Clues): boolean {
    return !head && isWorthAHead(size) && !mayHave(this.headless, size);
  }
}
