import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { PageStore, WatchedStorage } from '@/engine';
import type { Answer } from '@/types';
import type { createPersistence } from '../history/persistence';
import type { Platform } from '../ports';
import type { JobQueue } from '../queue/jobQueue';
import type { RootState } from '../state/root';

/** What thunks reach besides the state. */
export interface Services {
  platform: Platform;
  pages: PageStore;
  queue: JobQueue;
  /** The platform's storage, for a `userAction`, which must not wait for good. */
  storage: WatchedStorage;
  history: Pick<ReturnType<typeof createPersistence>, 'retry' | 'sweep' | 'removeDamaged'>;
  interaction: {
    /** The one `userAction` that may be under way. */
    current: Promise<unknown> | null;
    /** A later tap has given up on it, so it ends without a word. */
    abandoned?: boolean;
    answer?: (answer: Answer) => void;
  };
}

export type AppThunk<Value = void> = ThunkAction<Value, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

/** Resolves with null when the user backs out. */
export type Step<Value> = AppThunk<Promise<Value | null>>;
