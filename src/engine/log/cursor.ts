import type { LogRef, Result } from '@/types';
import type { PageStore } from '../core/ports';
import { precedes } from '../util/paths';
import { readPage } from './read';

/** Looks results up in a log by path. Paths must be asked for in path order. */
export class LogCursor {
  private results: Result[] = [];
  private at = 0;
  private nextPage = 0;

  constructor(
    private readonly pages: PageStore,
    private readonly log: LogRef
  ) {}

  /** The result for each item, where the log has one. A damaged page has none. */
  async find(items: { path: string }[]): Promise<(Result | undefined)[]> {
    const found: (Result | undefined)[] = [];
    while (found.length < items.length) {
      const { path } = items[found.length];
      const result: Result | undefined = this.results[this.at];
      if (!result && this.nextPage < this.log.pages) {
        this.results = (await readPage(this.pages, this.log, this.nextPage++)) ?? [];
        this.at = 0;
      } else if (result?.path === path) {
        found.push(this.results[this.at++]);
      } else if (result && precedes(result.path, path)) {
        this.at++;
      } else {
        found.push(undefined);
      }
    }
    return found;
  }
}
