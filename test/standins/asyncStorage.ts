const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

const sizeOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key + value));

/**
 * AsyncStorage with Android's limits: the database has a size, and a row over 2 MB can be written
 * but fails every read that includes it.
 */
export class AsyncStorageStandIn {
  rows = new Map();
  /** Every operation so far, as [name, keys]. */
  calls = [];
  /** Awaited before each operation. It may throw or wait. */
  before = () => {};

  /** The library's own size, unless `AsyncStorage_db_size_in_MB` raises it. */
  constructor(megabytes = 6) {
    this.capacity = megabytes * 1024 * 1024;
  }

  get usedBytes() {
    let used = 0;
    for (const [key, value] of this.rows) used += Buffer.byteLength(key) + Buffer.byteLength(value);
    return used;
  }

  getAllKeys = async () => {
    await this.#begin('getAllKeys', []);
    return [...this.rows.keys()];
  };

  multiGet = async keys => {
    await this.#begin('multiGet', keys);
    if (keys.some(key => sizeOf(key, this.rows.get(key)) > CURSOR_WINDOW_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return keys.map(key => [key, this.rows.get(key) ?? null]);
  };

  multiSet = async rows => {
    const keys = rows.map(([key]) => key);
    const tear = () =>
      rows.forEach(([key, value]) => this.rows.set(key, value.slice(0, value.length >> 1)));
    await this.#begin('multiSet', keys, tear);
    if (rows.length === 0) throw new Error('Expected an array of key-value pairs');
    const growth = rows.reduce(
      (sum, [key, value]) => sum + sizeOf(key, value) - sizeOf(key, this.rows.get(key)),
      0
    );
    if (this.usedBytes + growth > this.capacity)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    for (const [key, value] of rows) this.rows.set(key, value);
  };

  multiRemove = async keys => {
    await this.#begin('multiRemove', keys);
    for (const key of keys) this.rows.delete(key);
  };

  async #begin(operation, keys, tear) {
    this.calls.push([operation, keys]);
    await this.before(operation, keys, tear);
  }
}
