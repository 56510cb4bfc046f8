import type { FileJob, FileVerdict, Grade } from '@/types';
import type { JobKind } from '../../job/kind';
import { hasProblems } from '../../job/notices';
import { FileCheck } from './fileCheck';
import { fileVerdictOf, isAnswered } from './outcome';

const GRADES: Record<FileVerdict, Exclude<Grade, 'unfinished'>> = {
  hashed: 'clean',
  matches: 'clean',
  differs: 'different',
  notListed: 'inconclusive',
  inconclusive: 'inconclusive',
  unfinished: 'inconclusive'
};

export const fileKind: JobKind<FileJob> = {
  picks: ({ file, expected, readings }) => [
    { kind: 'file', ref: file, reading: readings.left },
    ...(expected && 'list' in expected ? [{ kind: 'manifest', ref: expected.list } as const] : [])
  ],
  withPicks: (job, [file, list]) => ({
    ...job,
    file,
    expected: list ? { ...job.expected, list } : job.expected,
    // Another copy has the same name, size and time.
    findings: file.uri === job.file.uri ? job.findings : undefined
  }),
  work: (job, host, control) => new FileCheck(job, host, control),
  output: () => null,
  hasMoreWork: job => !isAnswered(job),
  grade: job =>
    hasProblems(job) && fileVerdictOf(job) === 'hashed'
      ? 'inconclusive'
      : GRADES[fileVerdictOf(job)]
};
