import type { Job, JobOf } from '@/types';
import { backupWording } from './backup';
import { compareWording } from './compare';
import { fileWording } from './file';
import { hashWording } from './hash';
import { updateWording } from './update';
import type { JobWording } from './wording';

const WORDINGS: { [Type in Job['type']]: JobWording<JobOf<Type>> } = {
  hash: hashWording,
  compare: compareWording,
  backup: backupWording,
  update: updateWording,
  file: fileWording
};

export const wordingOf = (job: Job) => WORDINGS[job.type] as JobWording<Job>;

export const subjectsOf = (job: Job) => wordingOf(job).subjects(job);
