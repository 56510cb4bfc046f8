import type { Job } from '@/types';

const LASTING_FAILURES = [
  'sameSource',
  'outputIsBase',
  'baseMisaligned',
  'prefixCollision',
  'notAManifest',
  'lineTooLong',
  'tooManyEntries',
  'tooDeep'
];

/** Whether Resume could take the job further. A refusal needs other picks instead. */
export function isResumable({ state, failure }: Job): boolean {
  return (
    state === 'paused' || (state === 'failed' && !LASTING_FAILURES.includes(failure?.kind ?? ''))
  );
}

export const isUnderWay = ({ state }: Job) => state === 'queued' || state === 'running';

export const isFinished = (job: Job) => !isUnderWay(job) && !isResumable(job);
