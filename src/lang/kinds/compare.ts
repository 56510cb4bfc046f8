import { differencesIn, leftOutCount, verdictOf } from '@/engine';
import type { CompareJob } from '@/types';
import type { JobWording } from './wording';

export const compareWording: JobWording<CompareJob> = {
  subjects: job => [job.left.ref, job.right.ref],
  verdict(job, { verdict, format }) {
    const { counts, unchangedSince: since } = job;
    const errors = counts.error > 0 && verdict.errors(counts.error);
    const leftOut = leftOutCount(job) > 0 && verdict.leftOut(leftOutCount(job));
    switch (verdictOf(job)) {
      case 'identical':
        return [
          since === null ? verdict.identical : verdict.unchangedSince(format.date(since)),
          leftOut
        ];
      case 'different':
        return [
          verdict.differences(differencesIn(counts)),
          !!job.suspects?.count && verdict.suspects(job.suspects.count),
          errors,
          leftOut
        ];
      default:
        return [
          errors || job.filesDone > 0 ? verdict.unproven : verdict.nothingCompared,
          differencesIn(counts) > 0 && verdict.differences(differencesIn(counts)),
          errors,
          leftOut
        ];
    }
  }
};
