import type { Dispatch } from '@reduxjs/toolkit';
import type { PersistState } from 'redux-persist';
import type { Settings } from '@/types';
import type { Drafts } from './drafts';
import type { JobsById } from './jobs';
import type { Results } from './results';
import type { Session } from './session';

export interface RootState {
  jobs: { byId: JobsById; _persist?: PersistState };
  settings: Settings & { _persist?: PersistState };
  drafts: Drafts;
  session: Session;
  results: Results;
}

export interface StoreAccess {
  dispatch: Dispatch;
  getState(): RootState;
}
