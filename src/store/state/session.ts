import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Activity, Job, Language, Prompt } from '@/types';
import { jobProgressed } from './jobs';

export type HistoryTrouble = 'unread' | 'unsaved' | null;

export interface Session {
  deviceLanguage: Language;
  historyTrouble: HistoryTrouble;
  /** Of the running job; null until its first report. */
  activity: Activity | null;
  /** What the running job has been asked to do. */
  stopping: 'pause' | 'cancel' | null;
  /** Jobs that are not running, and are cancelled once their partial output is written. */
  cancelling: string[];
  /** The ids of stored jobs whose record cannot be read. */
  damagedJobs: string[];
  /** The job that Undo would bring back. */
  deletedJob: Job | null;
  notificationsDenied: boolean;
  prompt: Prompt | null;
  /** The job that a tapped notification asks to open. */
  requestedJobId: string | null;
}

const initialState: Session = {
  deviceLanguage: 'en',
  historyTrouble: null,
  activity: null,
  stopping: null,
  cancelling: [],
  damagedJobs: [],
  deletedJob: null,
  notificationsDenied: false,
  prompt: null,
  requestedJobId: null
};

/** What lasts only as long as the process. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Partial<Session>>) {
      Object.assign(state, action.payload);
    }
  },
  extraReducers: builder =>
    builder.addCase(jobProgressed, (state, { payload }) => {
      state.activity = payload.activity;
    })
});

export const { sessionChanged } = sessionSlice.actions;
export const requestedJobOpened = () => sessionChanged({ requestedJobId: null });
