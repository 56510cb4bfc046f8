import pLimit from 'p-limit';
import QuickLRU from 'quick-lru';
import { yieldToUi, type PageStore } from '@/engine';
import type { Result } from '@/types';
import type { KeyValueStore } from '../ports';
import { logIdOf, pageKey } from './keys';
import { decodePage, encodePage } from './pageFormat';

/** Pages kept decoded after they are stored, so that an open screen need not read them back. */
const RECENT_PAGES = 24;

/** Result logs on the key-value store, a page a row. A page stays in memory until it is stored. */
export class StoredPages implements PageStore {
  private readonly unstored = new Map<string, Result[]>();
  private readonly recent = new QuickLRU<string, Result[]>({ maxSize: RECENT_PAGES });
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly rows: KeyValueStore) {}

  put(logId: string, page: number, results: Result[]): void {
    this.unstored.set(pageKey(logId, page), results);
  }

  async get(logId: string, page: number): Promise<Result[] | null> {
    const key = pageKey(logId, page);
    const held = this.unstored.get(key) ?? this.recent.get(key);
    if (held) return held;
    try {
      const [[, text]] = await this.rows.multiGet([key]);
      return text === null ? null : decodePage(text);
    } catch (error) {
      console.warn(`Could not read ${key}`, error);
      return null;
    }
  }

  flush(logId: string): Promise<number> {
    return this.oneAtATime(async () => {
      const due = [...this.unstored].filter(([key]) => logIdOf(key) === logId);
      let left = due.length;
      try {
        for (const [key, results] of due) {
          await this.rows.multiSet([[key, encodePage(results)]]);
          this.markStored(key, results);
          if (--left > 0) await yieldToUi();
        }
      } catch (error) {
        console.warn('Could not store results', error);
      }
      return left;
    });
  }

  /** `findObsolete` is called at the last moment, since a job may start while this waits its turn. */
  remove(findObsolete: () => (logId: string) => boolean): Promise<void> {
    return this.oneAtATime(async () => {
      const stored = await this.rows.getAllKeys();
      const isObsolete = findObsolete();
      const matches = (key: string) => {
        const logId = logIdOf(key);
        return logId !== null && isObsolete(logId);
      };
      for (const held of [this.unstored, this.recent]) {
        for (const key of [...held.keys()].filter(matches)) held.delete(key);
      }
      const keys = stored.filter(matches);
      if (keys.length > 0) await this.rows.multiRemove(keys);
    });
  }

  private markStored(key: string, results: Result[]): void {
    if (this.unstored.get(key) === results) this.unstored.delete(key);
    this.recent.set(key, results);
  }
}
