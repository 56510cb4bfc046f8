import type { LogRef } from '@/types';

/** The most results on a page. */
export const PAGE_SIZE = 500;

// Each run of a job writes a log of its own, named `<job id>/<run>`, and never alters an older one.

export const emptyLog = (jobId: string, run = 0): LogRef => ({
  id: `${jobId}/${run}`,
  pages: 0,
  tail: 0
});

export function splitLogId(logId: string): { jobId: string; run: number } {
  const [jobId, run] = logId.split('/');
  return { jobId, run: Number(run) };
}

export function nextLog(log: LogRef): LogRef {
  const { jobId, run } = splitLogId(log.id);
  return emptyLog(jobId, run + 1);
}
