import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { PersistState } from 'redux-persist';
import type { PageStore } from '@/engine/ports';
import type { Settings } from '@/types';
import type { CompareDraft, HashDraft } from './drafts';
import type { JobQueue } from './jobs/queue';
import type { JobsById } from './jobs/slice';
import type { Platform } from './ports';
import type { Results } from './results/slice';
import type { Answer, Session } from './session';

export interface RootState {
  jobs: { byId: JobsById; _persist?: PersistState };
  settings: Settings & { _persist?: PersistState };
  drafts: { hash: HashDraft; compare: CompareDraft };
  session: Session;
  results: Results;
}

/** What thunks reach besides the state. */
export interface Services {
  platform: Platform;
  pages: PageStore;
  queue: JobQueue;
  retryHistory(): Promise<void>;
  dialogue: { busy: boolean; answer?: (answer: Answer) => void };
}

export type AppThunk<Value = void> = ThunkAction<Value, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export interface StoreAccess {
  dispatch: AppDispatch;
  getState(): RootState;
}
