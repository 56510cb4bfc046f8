import { isFinished, isReachable, isResumable, outputOf, picksOf } from '@/engine';
import type { Job } from '@/types';
import { jobChanged, jobSaved, jobsRemoved } from '../state/jobs';
import { selectJob, selectJobs } from '../state/selectors';
import { sessionChanged } from '../state/session';
import { askAboutNewPicks } from './backupDrives';
import { agrees, releaseUnusedPicks, userAction } from './prompts';
import { restorePicks } from './restorePicks';
import { submitJob } from './submit';
import type { AppThunk } from './thunk';

type Task<Value = void> = AppThunk<Promise<Value>>;

const UNDO_MS = 8000;
const MAX_LABEL_LENGTH = 200;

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
    if (!restored) return;
    const isBackup = job.type === 'backup' && restored.type === 'backup';
    const answered = isBackup ? await dispatch(askAboutNewPicks(job, restored)) : restored;
    if (answered && selectJob(getState(), id)) await dispatch(submitJob(answered));
  });

/** Whether all of a job's picks resolve, so that Resume would need no picker. */
export const checkReachable =
  (job: Job): Task<boolean> =>
  async (_, __, { platform }) =>
    (
      await Promise.all(
        picksOf(job).map(({ ref, optional }) => optional || isReachable(platform.storage, ref))
      )
    ).every(Boolean);

export const pinJob = (id: string, pinned: boolean) => jobChanged({ id, pinned });

export const labelJob = (id: string, label: string) =>
  jobChanged({ id, label: [...label.trim()].slice(0, MAX_LABEL_LENGTH).join('') || null });

/** Frees the results and the picks that were kept for Undo. */
export const forgetDeletedJob =
  (): Task =>
  async (dispatch, _, { history }) => {
    dispatch(sessionChanged({ deletedJob: null }));
    await Promise.all([history.sweep(), dispatch(releaseUnusedPicks())]);
  };

/** Deletes a job's record and results, never a running job or any of the user's files. */
export const deleteJob =
  (id: string): Task =>
  async (dispatch, getState, { queue }) => {
    await queue.settled(id);
    const asked = selectJob(getState(), id);
    const output =
      asked?.outputState === 'unmarked' && asked.state !== 'running' && outputOf(asked);
    const warning = output && agrees({ kind: 'deleteUnmarked', name: output.file.displayName });
    if (warning && !(await dispatch(userAction(warning)))) return;

    const job = selectJob(getState(), id);
    if (!job || job.state === 'running') return;
    dispatch(sessionChanged({ deletedJob: job }));
    dispatch(jobsRemoved([id]));
    setTimeout(() => {
      if (getState().session.deletedJob === job) void dispatch(forgetDeletedJob());
    }, UNDO_MS);
    await queue.tidyNotification();
  };

export const undoDelete = (): AppThunk => (dispatch, getState) => {
  const job = getState().session.deletedJob;
  if (!job) return;
  dispatch(jobSaved(job.state === 'queued' ? { ...job, state: 'paused' } : job));
  dispatch(sessionChanged({ deletedJob: null }));
};

export const deleteDamagedJob = (id: string) =>
  userAction((_, __, { history }) => history.removeDamaged(id));

/** Clearing leaves unfinished jobs and pinned ones. */
export const isClearable = (job: Job) =>
  isFinished(job) && !job.pinned && job.outputState !== 'unmarked';

export const clearHistory = (): Task => async (dispatch, getState) => {
  dispatch(
    jobsRemoved(
      selectJobs(getState())
        .filter(isClearable)
        .map(({ id }) => id)
    )
  );
  await dispatch(forgetDeletedJob());
};

/** Tries the failed read or write again that `session.historyTrouble` reports. */
export const retryHistory =
  (): Task =>
  (_, __, { history }) =>
    history.retry();
