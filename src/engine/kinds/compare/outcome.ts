import type { CompareJob, Counts, Verdict } from '@/types';
import { hasProblems } from '../../job/notices';

export const differencesIn = (counts: Counts) => counts.leftOnly + counts.rightOnly + counts.differ;

/** The one place that may say `identical`. */
export function verdictOf(job: CompareJob): Verdict {
  if (job.state !== 'completed') return 'unfinished';
  if (differencesIn(job.counts) > 0) return 'different';
  return job.counts.match > 0 && !hasProblems(job) ? 'identical' : 'inconclusive';
}
