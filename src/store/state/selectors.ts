import { createSelector } from '@reduxjs/toolkit';
import { words } from '@/lang';
import type { Job } from '@/types';
import type { DraftName } from './drafts';
import type { RootState } from './root';
import { rowAt } from './rows';

/** False until the stored jobs and settings have been read. Nothing may change them before. */
export const selectReady = ({ jobs, settings }: RootState) =>
  jobs._persist?.rehydrated === true && settings._persist?.rehydrated === true;

export const selectLanguage = ({ settings, session }: RootState) =>
  settings.language ?? session.deviceLanguage;

export const selectWords = (state: RootState) => words[selectLanguage(state)];

/** The id may come from a link, so it is never trusted to be a job's. */
export const selectJob = ({ jobs }: RootState, id: string | null): Job | undefined =>
  id !== null && jobs.byId[id]?.id === id ? jobs.byId[id] : undefined;

const rank = (job: Job) =>
  job.state === 'running' ? 3 : job.state === 'queued' ? 2 : Number(job.pinned);

const amongEquals = (a: Job, b: Job) =>
  a.state === 'queued' ? a.updatedAt - b.updatedAt : b.createdAt - a.createdAt;

/** What a job has been asked to do and has not yet done. */
export const selectStopping = ({ session }: RootState, { id, state }: Job) =>
  session.cancelling.includes(id) ? 'cancel' : state === 'running' ? session.stopping : null;

/** Running first, then the queue in its order, then pinned, and otherwise the newest first. */
export const selectJobs = createSelector([(state: RootState) => state.jobs.byId], byId =>
  Object.values(byId).sort((a, b) => rank(b) - rank(a) || amongEquals(a, b))
);

export const selectRunningJob = createSelector([(state: RootState) => state.jobs.byId], byId =>
  Object.values(byId).find(job => job.state === 'running')
);

export const selectIncludeHidden = ({ drafts, settings }: RootState, tab: DraftName) =>
  drafts[tab].includeHidden ?? settings.includeHiddenDefault;

export const selectRows = createSelector([(state: RootState) => state.results.rows], rows => ({
  length: rows.length,
  at: (index: number) => rowAt(rows, index)
}));

export type Rows = ReturnType<typeof selectRows>;

export const selectRowsLoading = (state: RootState) => state.results.loading;
