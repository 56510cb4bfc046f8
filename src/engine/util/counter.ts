/** How many times each key is held. */
export class Counter<Key> {
  private readonly counts = new Map<Key, number>();

  get isEmpty(): boolean {
    return this.counts.size === 0;
  }

  keys(): Key[] {
    return [...this.counts.keys()];
  }

  count(key: Key): number {
    return this.counts.get(key) ?? 0;
  }

  add(key: Key): void {
    this.counts.set(key, this.count(key) + 1);
  }

  /** False if there was none to take. */
  take(key: Key): boolean {
    const count = this.count(key);
    if (count > 1) this.counts.set(key, count - 1);
    else this.counts.delete(key);
    return count > 0;
  }
}
