import { isReachable } from '@/engine/content';
import { isFinished, isResumable, refsOf } from '@/engine/job';
import type { Job } from '@/types';
import { inDialogue, releaseUnusedPicks } from '../dialogue';
import { selectJob, selectJobs } from '../selectors';
import type { AppThunk } from '../types';
import { admit, regainPicks } from './admission';
import { jobChanged, jobsRemoved } from './slice';

type Task<Value = void> = AppThunk<Promise<Value>>;

export const pauseJob =
  (id: string): Task =>
  (_, __, { queue }) =>
    queue.pause(id);

export const cancelJob =
  (id: string): Task =>
  (_, __, { queue }) =>
    queue.cancel(id);

/** Asks for any pick that is out of reach again, as every folder is in a reloaded browser. */
export const resumeJob = (id: string) =>
  inDialogue(async (dispatch, getState) => {
    const job = selectJob(getState(), id);
    const regained = job && isResumable(job) && (await dispatch(regainPicks(job, false)));
    if (regained && selectJob(getState(), id)) await dispatch(admit(regained));
  });

/** Whether all of a job's picks resolve, so that Resume would need no picker. */
export const checkReachable =
  (job: Job): Task<boolean> =>
  async (_, __, { platform }) =>
    (await Promise.all(refsOf(job).map(ref => isReachable(platform.storage, ref)))).every(Boolean);

export const pinJob = (id: string, pinned: boolean) => jobChanged({ id, pinned });

const removeJobs =
  (chosen: (job: Job) => boolean): Task =>
  async (dispatch, getState, { queue }) => {
    const jobs = selectJobs(getState()).filter(job => job.state !== 'running' && chosen(job));
    dispatch(jobsRemoved(jobs.map(({ id }) => id)));
    await dispatch(releaseUnusedPicks());
    await queue.tidyNotification();
  };

/** Deletes a job's record and results, never a running job or any of the user's files. */
export const deleteJob = (id: string) => removeJobs(job => job.id === id);

/** Clearing leaves unfinished jobs and pinned ones. */
export const isClearable = (job: Job) => isFinished(job) && !job.pinned;

export const clearHistory = () => removeJobs(isClearable);

/** Tries the failed read or write again that `session.historyTrouble` reports. */
export const retryHistory = (): Task => (_, __, services) => services.retryHistory();
