import { PAGE_SIZE, readPage } from '@/engine';
import type { Job, Result } from '@/types';
import type { AppThunk } from './thunk';

/** The whole result behind a row; null if it cannot be read. */
export const loadResult =
  (job: Job, address: number): AppThunk<Promise<Result | null>> =>
  async (_, __, { pages }) =>
    (await readPage(pages, job.log, Math.floor(address / PAGE_SIZE)))?.[address % PAGE_SIZE] ??
    null;
