import { wholeLog, type PageStore } from '@/engine';
import type { Words } from '@/lang';
import type { LogRef, Result } from '@/types';
import type { Row } from './part';

/** Gives the results that pass a test, a page at a time. Reading ends once `atMost` are found. */
export const resultsIn = (pages: PageStore, log: LogRef) =>
  async function* <Item>(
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
  };

export const isUnread = ({ status }: Result) => status === 'error';

export const pathOf = (result: Result) =>
  isUnread(result) ? result.path.replace(/\/$/, '') : result.path;

/** For a job with one folder, where the side goes without saying. */
export const unreadJson = (result: Result, words: Words) => ({
  path: pathOf(result),
  message: words.cause[result.note?.kind === 'failed' ? result.note.cause : 'unreadable']
});

export function unreadRow(result: Result, words: Words): Row {
  const { path, message } = unreadJson(result, words);
  return {
    path,
    size: null,
    hash: null,
    label: words.status.error,
    tone: 'error',
    notes: [message]
  };
}
