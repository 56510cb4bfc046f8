import { wholeLog, type PageStore } from '@/engine';
import type { LogRef, Result } from '@/types';

/** The results that pass a test, a page at a time. Reading ends once `atMost` have been found. */
export async function* resultsWhere<Item>(
  pages: PageStore,
  log: LogRef,
  atMost: number,
  passes: (result: Result) => boolean,
  itemOf: (result: Result) => Item
): AsyncGenerator<Item[]> {
  let remaining = atMost;
  if (remaining === 0) return;
  for await (const results of wholeLog(pages, log)) {
    const items = results.filter(passes).map(itemOf);
    if (items.length > 0) yield items;
    remaining -= items.length;
    if (remaining === 0) return;
  }
}
