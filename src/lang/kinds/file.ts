import { fileVerdictOf, hasProblems } from '@/engine';
import type { FileJob } from '@/types';
import type { JobWording } from './wording';

export const fileWording: JobWording<FileJob> = {
  subjects: job => [job.file],
  verdict(job, { fileCheck, verdict, state }) {
    const found = fileVerdictOf(job);
    if (found === 'unfinished') return [state.queued];
    return [
      found === 'inconclusive' || (found === 'hashed' && hasProblems(job))
        ? verdict.unproven
        : fileCheck[found]
    ];
  }
};
