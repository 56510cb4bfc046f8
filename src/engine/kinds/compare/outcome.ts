import type { CompareJob, Counts, Notice, Verdict } from '@/types';
import { hasNotice, hasProblems } from '../../job/notices';

export const differencesIn = (counts: Counts) => counts.leftOnly + counts.rightOnly + counts.differ;

const MISREAD: Notice['kind'][] = ['maybeOtherAlgorithm', 'maybeExtraColumn', 'maybeNotTheBag'];

/** The one place that may say `identical`. */
export function verdictOf(job: CompareJob): Verdict {
  if (job.state !== 'completed') return 'unfinished';
  // The differences may be no more than a list that was not understood.
  if (MISREAD.some(kind => hasNotice(job.notices, kind))) return 'inconclusive';
  if (differencesIn(job.counts) > 0) return 'different';
  return job.counts.match > 0 && !hasProblems(job) ? 'identical' : 'inconclusive';
}
