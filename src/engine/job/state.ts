import type { Failure, Job } from '@/types';
import { MANIFEST_FAILURE_RESUMES } from '../manifest/rules';

/** Whether Resume can get past each failure. A refusal needs other picks instead. */
const RESUMES: Record<Failure['kind'], boolean> = {
  ...MANIFEST_FAILURE_RESUMES,
  storageGone: true,
  diskFull: true,
  writeFailed: true,
  unreadable: true,
  outputChanged: true,
  historyFull: true,
  historyDamaged: true,
  stalled: true,
  fileChanged: true,
  pickOutdated: true,
  unexpected: true,
  nothingToHash: false,
  sameSource: false,
  algorithmUnproven: false,
  backupsOverlap: false,
  backupIsOriginal: false,
  cannotSaveList: false,
  tooManyOriginals: false,
  tooManyBackups: false,
  outputIsBase: false,
  baseMisaligned: false,
  tooManyEntries: false,
  tooDeep: false
};

export const isResumable = ({ state, failure }: Job) =>
  state === 'paused' || (state === 'failed' && (!failure || RESUMES[failure.kind]));

export const isUnderWay = ({ state }: Job) => state === 'queued' || state === 'running';

export const isFinished = (job: Job) => !isUnderWay(job) && !isResumable(job);
