import { PAGE_SIZE, readPage, wholePage } from '@/engine';
import type { Job, Result } from '@/types';
import type { AppThunk } from './thunk';

/** The whole result behind a row; null if it cannot be read. */
export const loadResult =
  (job: Job, address: number): AppThunk<Promise<Result | null>> =>
  async (_, __, { pages }) =>
    (await readPage(pages, job.log, Math.floor(address / PAGE_SIZE)))?.[address % PAGE_SIZE] ??
    null;

export interface Listed {
  /** For the file's own screen. */
  address: number;
  result: Result;
}

const LISTED_AT_ONCE = 100;
/** So that a list of rare results shows each as it is found, and can stop at its last. */
const PAGES_AT_ONCE = 25;

/**
 * For a flat list of a finished job: the next results that pass a test, from a page on. `next` is
 * the page to go on from, or null at the end. Rejects if a page is damaged.
 */
export const listResults =
  (
    { log }: Job,
    passes: (result: Result) => boolean,
    from = 0
  ): AppThunk<Promise<{ listed: Listed[]; next: number | null }>> =>
  async (_, __, { pages }) => {
    const listed: Listed[] = [];
    let page = from;
    const end = Math.min(log.pages, from + PAGES_AT_ONCE);
    for (; page < end && listed.length < LISTED_AT_ONCE; page++) {
      for (const [row, result] of (await wholePage(pages, log, page)).entries()) {
        if (passes(result)) listed.push({ address: page * PAGE_SIZE + row, result });
      }
    }
    return { listed, next: page < log.pages ? page : null };
  };
