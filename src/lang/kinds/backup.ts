import { backedUpAsOf, backupVerdictOf, countedBackups, hasProblems, leftOutCount } from '@/engine';
import type { BackupJob } from '@/types';
import type { JobWording } from './wording';

export const backupWording: JobWording<BackupJob> = {
  subjects: job => [job.original.ref],
  verdict(job, { verdict, backup: text, format }) {
    const { counts, summary, backups } = job;
    const errors = counts.error > 0 && verdict.errors(counts.error);
    const leftOut = leftOutCount(job) > 0 && verdict.leftOut(leftOutCount(job));
    switch (backupVerdictOf(job)) {
      case 'backedUp': {
        const time = backedUpAsOf(job);
        return [
          text.backedUp(countedBackups(job), time === null ? null : format.dateAndTime(time)),
          leftOut
        ];
      }
      case 'missing':
        return [text.missing(summary?.missing.files ?? 0), errors, leftOut];
      default:
        if (hasProblems(job)) return [verdict.unproven, errors, leftOut];
        if (summary?.original.files === summary?.empty) return [text.nothing, leftOut];
        return [backups.length === 0 ? text.noBackup : text.sameDrive, leftOut];
    }
  }
};
