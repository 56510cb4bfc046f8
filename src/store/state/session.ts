import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { JobPick } from '@/engine';
import type { Activity, Failure, Language, SideName } from '@/types';
import { jobProgressed } from './jobs';

/** A question or a message that the store needs shown. Screens answer with `answerPrompt`. */
export type Prompt =
  /** Another job is running. */
  | { kind: 'queue' }
  /** The output already has content. */
  | { kind: 'overwrite'; name: string }
  /** Says why the permission is needed, before the system asks for it. */
  | { kind: 'mediaLocation' }
  /** `yes` asks again; `anyway` goes on without it. */
  | { kind: 'mediaLocationRefused' }
  /** `stale`: the pick is in reach but is a snapshot. Otherwise it is out of reach. */
  | {
      kind: 'pickAgain';
      name: string;
      what: JobPick['kind'];
      stale: boolean;
      side?: SideName;
    }
  /** Only informs: the new pick is not `name`. */
  | { kind: 'wrongPick'; name: string }
  /** Only informs. */
  | { kind: 'problem'; failure: Failure };

export type Answer = 'yes' | 'no' | 'anyway';

export type HistoryTrouble = 'unread' | 'unsaved' | null;

export interface Session {
  deviceLanguage: Language;
  historyTrouble: HistoryTrouble;
  /** Of the running job; null until its first report. */
  activity: Activity | null;
  /** What the running job has been asked to do. */
  stopping: 'pause' | 'cancel' | null;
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
