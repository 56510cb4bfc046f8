import { isFinished, isReachable, isResumable, picksOf } from '@/engine';
import type { Job } from '@/types';
import { jobChanged, jobsRemoved } from '../state/jobs';
import { selectJob, selectJobs } from '../state/selectors';
import { releaseUnusedPicks, userAction } from './prompts';
import { restorePicks } from './restorePicks';
import { submitJob } from './submit';
import type { AppThunk } from './thunk';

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
  userAction(async (dispatch, getState) => {
    const job = selectJob(getState(), id);
    const restored = job && isResumable(job) && (await dispatch(restorePicks(job, false)));
    if (restored && selectJob(getState(), id)) await dispatch(submitJob(restored));
  });

/** Whether all of a job's picks resolve, so that Resume would need no picker. */
export const checkReachable =
  (job: Job): Task<boolean> =>
  async (_, __, { platform }) =>
    (await Promise.all(picksOf(job).map(({ ref }) => isReachable(platform.storage, ref)))).every(
      Boolean
    );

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
