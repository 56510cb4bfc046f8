import { breathe } from '@/engine/breathe';
import type { PageStore } from '@/engine/ports';
import type { Result } from '@/types';
import type { KeyValueStore } from '../ports';
import { Turns } from '../turns';
import { logIdOf, pageKey } from './keys';
import { decodePage, encodePage } from './pageFormat';

/** Pages kept decoded after they are stored, so that an open screen need not read them back. */
const RECENT_PAGES = 40;

/** Result logs on the key-value store, a page a row. A page stays in memory until it is stored. */
export class StoredPages implements PageStore {
  private readonly unstored = new Map<string, Result[]>();
  private readonly recent = new Map<string, Result[]>();
  private readonly turns = new Turns();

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
    return this.turns.take(async () => {
      const due = [...this.unstored].filter(([key]) => logIdOf(key) === logId);
      let left = due.length;
      try {
        for (const [key, results] of due) {
          await this.rows.multiSet([[key, encodePage(results)]]);
          this.markStored(key, results);
          if (--left > 0) await breathe();
        }
      } catch (error) {
        console.warn('Could not store results', error);
      }
      return left;
    });
  }

  remove(isObsolete: (logId: string) => boolean): Promise<void> {
    const matches = (key: string) => {
      const logId = logIdOf(key);
      return logId !== null && isObsolete(logId);
    };
    return this.turns.take(async () => {
      for (const held of [this.unstored, this.recent]) {
        for (const key of [...held.keys()].filter(matches)) held.delete(key);
      }
      const keys = (await this.rows.getAllKeys()).filter(matches);
      if (keys.length > 0) await this.rows.multiRemove(keys);
    });
  }

  private markStored(key: string, results: Result[]): void {
    if (this.unstored.get(key) === results) this.unstored.delete(key);
    this.recent.set(key, results);
    const [oldest] = this.recent.keys();
    if (this.recent.size > RECENT_PAGES) this.recent.delete(oldest);
  }
}
