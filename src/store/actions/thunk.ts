import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { PageStore } from '@/engine';
import type { Platform } from '../ports';
import type { JobQueue } from '../queue/jobQueue';
import type { RootState } from '../state/root';
import type { Answer } from '../state/session';

/** What thunks reach besides the state. */
export interface Services {
  platform: Platform;
  pages: PageStore;
  queue: JobQueue;
  retryHistory(): Promise<void>;
  /** The one `userAction` that may be under way. */
  interaction: { busy: boolean; answer?: (answer: Answer) => void };
}

export type AppThunk<Value = void> = ThunkAction<Value, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

/** Resolves with null when the user backs out. */
export type Step<Value> = AppThunk<Promise<Value | null>>;
