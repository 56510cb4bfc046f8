import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Activity, Job, JobRecord, Progress } from '@/types';

export type JobsById = Record<string, Job>;

type Change<Fields> = PayloadAction<{ id: string } & Fields>;

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState: { byId: {} as JobsById },
  reducers: {
    jobSaved(state, { payload: job }: PayloadAction<Job>) {
      state.byId[job.id] = job;
    },
    jobChanged(state, { payload }: Change<Partial<JobRecord>>) {
      if (state.byId[payload.id]) Object.assign(state.byId[payload.id], payload);
    },
    jobProgressed(
      state,
      { payload }: Change<{ progress: Progress; activity: Activity; updatedAt: number }>
    ) {
      Object.assign(state.byId[payload.id], payload.progress, { updatedAt: payload.updatedAt });
    },
    jobsRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) delete state.byId[id];
    }
  }
});

export const { jobSaved, jobChanged, jobProgressed, jobsRemoved } = jobsSlice.actions;
