import { gradeOf, JobError } from '@/engine';
import { words } from '@/lang';
import { jsonReport } from '@/report/json';
import { reportOf, type ReportedJob } from '@/report/model';
import { textReport } from '@/report/text';
import type { Grade, Job } from '@/types';
import { pages } from './host';
import type { ReportOptions } from './options';
import { EXIT, print } from './terminal';

const STATUSES: Record<Grade, number> = {
  clean: EXIT.clean,
  different: EXIT.differences,
  inconclusive: EXIT.error,
  unfinished: EXIT.error
};

export const statusOf = (job: Job) => STATUSES[gradeOf(job)];

/** Prints what a job found, and then rejects if the job failed. */
export async function printReport(job: ReportedJob, { all, json }: ReportOptions): Promise<void> {
  const report = reportOf(job, pages, words.en, all);
  if (json) await print(jsonReport(report));
  else if (!job.failure || job.filesDone > 0) await print(textReport(report));
  if (job.failure) throw new JobError(job.failure);
}
