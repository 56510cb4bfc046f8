import type { LogRef, Result } from '@/types';
import { JobError } from '../core/errors';
import type { PageStore } from '../core/ports';
import { yieldToUi } from '../util/yieldToUi';

/** Null if the page is damaged. The last page may have grown since `log` was taken. */
export async function readPage(
  pages: PageStore,
  log: LogRef,
  page: number
): Promise<Result[] | null> {
  await yieldToUi();
  const results = await pages.get(log.id, page);
  if (!results || page < log.pages - 1) return results;
  return results.length < log.tail ? null : results.slice(0, log.tail);
}

export async function wholePage(pages: PageStore, log: LogRef, page: number): Promise<Result[]> {
  const results = await readPage(pages, log, page);
  if (!results) throw new JobError({ kind: 'historyDamaged' });
  return results;
}

/** Every result, a page at a time. Throws rather than leave any out. */
export async function* wholeLog(pages: PageStore, log: LogRef): AsyncGenerator<Result[]> {
  for (let page = 0; page < log.pages; page++) yield await wholePage(pages, log, page);
}
