import { hashCounts, hasProblems } from '@/engine';
import type { HashJob } from '@/types';
import type { JobWording } from './wording';

export const hashWording: JobWording<HashJob> = {
  subjects: job => [job.source],
  verdict(job, { verdict, state }) {
    const counts = hashCounts(job);
    const gone = counts.gone > 0 && verdict.gone(counts.gone);
    if (counts.skipped > 0) return [verdict.incomplete, verdict.skipped(counts.skipped), gone];
    return [hasProblems(job) ? verdict.unproven : state.completed, gone];
  }
};
