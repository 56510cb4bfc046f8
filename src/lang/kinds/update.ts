import { changeCount, hasProblems } from '@/engine';
import type { UpdateJob } from '@/types';
import type { JobWording } from './wording';

export const updateWording: JobWording<UpdateJob> = {
  subjects: job => [job.folder],
  verdict(job, { verdict, update: text }) {
    const { changes, counts, output, accept } = job;
    if (!changes) return [];
    const errors = counts.error > 0 && verdict.errors(counts.error);
    const unproven = !errors && hasProblems(job) && verdict.unproven.toLowerCase();
    const suspects = changes.counts.suspect - accept.suspects.length;
    if (output) {
      const left = changes.unaccepted - suspects;
      return [
        text.written,
        suspects > 0 && verdict.suspects(suspects),
        left > 0 && text.left(left),
        errors,
        unproven
      ];
    }
    return [
      suspects > 0 ? text.mayBeDamaged(suspects) : text.changes(changeCount(changes)),
      errors,
      unproven
    ];
  }
};
