import type { FileRef, Grade, HostNotice, Job, JobOf } from '@/types';
import type { JobKind } from '../job/kind';
import { backupKind } from './backup';
import { compareKind } from './compare';
import { fileKind } from './file';
import { hashKind } from './hash';
import { updateKind } from './update';

const KINDS: { [Type in Job['type']]: JobKind<JobOf<Type>> } = {
  hash: hashKind,
  compare: compareKind,
  backup: backupKind,
  update: updateKind,
  file: fileKind
};

export const kindOf = (job: Job) => KINDS[job.type] as JobKind<Job>;

export const picksOf = (job: Job) => kindOf(job).picks(job);

export const withPicks = (job: Job, refs: FileRef[]) => kindOf(job).withPicks(job, refs);

export const readsFolder = (job: Job) => picksOf(job).some(({ kind }) => kind === 'folder');

/** As opposed to manifests alone. */
export const readsFiles = (job: Job) =>
  readsFolder(job) || picksOf(job).some(({ kind }) => kind === 'file');

export const outputOf = (job: Job) => kindOf(job).output(job);

export const gradeOf = (job: Job): Grade =>
  job.state === 'completed' ? kindOf(job).grade(job) : 'unfinished';

export const logsOf = (job: Job) => [
  job.log,
  ...job.earlierLogs,
  ...(kindOf(job).needsLogs?.(job) ?? [])
];

export const hasMoreWork = (job: Job) => kindOf(job).hasMoreWork?.(job) ?? false;

export const supersededBy = (job: Job) => kindOf(job).supersedes?.(job) ?? null;

export const addsNotesLate = (job: Job) => kindOf(job).addsNotesLate?.(job) ?? false;

export function withHostNotices(job: Job, notices: HostNotice[]): Job {
  const kinds = new Set([...job.hostNotices, ...notices].map(({ kind }) => kind));
  return { ...job, hostNotices: [...kinds].map(kind => ({ kind })) };
}
