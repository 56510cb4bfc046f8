import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChangeKind, Status } from '@/types';
import type { RowList } from './rows';

export type Filter = 'differences' | 'all' | 'noCopy' | 'gone' | ChangeKind | Status;

/** What `OpenResults` makes of the user's choices. */
export interface ShownRows {
  rows: RowList;
  /** Whether rows are still to come from what the job has logged already. */
  loading: boolean;
  /** Whether a page could not be read, so that rows are lacking. */
  damaged: boolean;
}

/** What the open job shows. */
export interface Results extends ShownRows {
  jobId: string | null;
  view: { filter: Filter; query: string };
  /** The folders that the user opened or closed. */
  opened: Record<string, boolean>;
}

const initialState: Results = {
  jobId: null,
  view: { filter: 'differences', query: '' },
  opened: {},
  rows: { length: 0, spans: [], pages: [] },
  loading: false,
  damaged: false
};

export const resultsSlice = createSlice({
  name: 'results',
  initialState,
  reducers: {
    /** Opening the job that is open already keeps its view, as when coming back from a file. */
    resultsOpened(state, { payload }: PayloadAction<{ jobId: string; filter?: Filter }>) {
      if (state.jobId === payload.jobId) return state;
      const view = { filter: payload.filter ?? 'differences', query: '' };
      return { ...initialState, jobId: payload.jobId, view, loading: true };
    },
    resultsClosed: (state, { payload: jobId }: PayloadAction<string>) =>
      state.jobId === jobId ? initialState : state,
    filterChanged(state, { payload: filter }: PayloadAction<Filter>) {
      state.view.filter = filter;
    },
    queryChanged(state, { payload: query }: PayloadAction<string>) {
      state.view.query = query;
      state.opened = {};
    },
    folderToggled(state, { payload }: PayloadAction<{ path: string; open: boolean }>) {
      state.opened[payload.path] = payload.open;
    },
    rowsChanged(state, { payload }: PayloadAction<ShownRows>) {
      Object.assign(state, payload);
    }
  }
});

export const {
  resultsOpened,
  resultsClosed,
  filterChanged,
  queryChanged,
  folderToggled,
  rowsChanged
} = resultsSlice.actions;
