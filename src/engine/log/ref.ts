import type { LogRef } from '@/types';
import { MAX_LISTED } from '../core/limits';

/** The most results on a page. */
export const PAGE_SIZE = 500;

/** For results that may each name a second path, so that a page stays small. */
export const PAIRED_PAGE_SIZE = 250;

// A log is named `<job id>/<attempt>`.

export const emptyLog = (jobId: string, attempt = 0): LogRef => ({
  id: `${jobId}/${attempt}`,
  pages: 0,
  tail: 0
});

export function splitLogId(logId: string): { jobId: string; attempt: number } {
  const [jobId, attempt] = logId.split('/');
  return { jobId, attempt: Number(attempt) };
}

export function nextLog(log: LogRef): LogRef {
  const { jobId, attempt } = splitLogId(log.id);
  return emptyLog(jobId, attempt + 1);
}

/** Adds to a short list of pages, which come in order. */
export function notePage(pages: number[], page: number): void {
  if (pages.length < MAX_LISTED && pages[pages.length - 1] !== page) pages.push(page);
}
