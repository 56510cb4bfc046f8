import { hashCounts, hasProblems } from '@/engine';
import type { HashJob } from '@/types';
import type { JobWording } from './wording';

export const hashWording: JobWording<HashJob> = {
  subjects: job => [job.source],
  verdict(job, { verdict, state }) {
    const counts = hashCounts(job);
    const gone = counts.gone > 0 && verdict.gone(counts.gone);
    const suspects = counts.suspect > 0 && verdict.suspects(counts.suspect);
    if (counts.skipped > 0)
      return [verdict.incomplete, verdict.skipped(counts.skipped), suspects, gone];
    return [hasProblems(job) ? verdict.unproven : state.completed, suspects, gone];
  }
};
