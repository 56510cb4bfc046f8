import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { hasRowsFor, type Filter, type Outline } from './tree';

/** What the open job shows. */
export interface Results {
  jobId: string | null;
  /** The log that `pages` come from. A resumed job starts a new one. */
  logId: string | null;
  pages: Outline[];
  /** Whether a page could not be read, so that the tree lacks results. */
  damaged: boolean;
  /** Replaced, never changed: each one has a tree of its own. */
  view: { filter: Filter; query: string };
  /** How many pages that tree has taken in. It grows in steps, so that taps get through. */
  shownPages: number;
  /** The folders that the user opened or closed. */
  opened: Record<string, boolean>;
}

/** As many as a phone can sort into a tree within a frame or two. */
export const PAGES_PER_STEP = 20;

const initialState: Results = {
  jobId: null,
  logId: null,
  pages: [],
  damaged: false,
  view: { filter: 'differences', query: '' },
  shownPages: 0,
  opened: {}
};

function changeView(state: Results, changes: Partial<Results['view']>): void {
  const view = { ...state.view, ...changes };
  const { pages } = original(state) ?? state;
  let useful = 0;
  const stepEnd = pages.findIndex(
    page => hasRowsFor(view.filter, page) && ++useful > PAGES_PER_STEP
  );
  state.view = view;
  state.shownPages = stepEnd < 0 ? pages.length : stepEnd;
}

export const resultsSlice = createSlice({
  name: 'results',
  initialState,
  reducers: {
    /** Opening the job that is open already keeps its view, as when coming back from a file. */
    resultsOpened(state, { payload }: PayloadAction<{ jobId: string; filter?: Filter }>) {
      if (state.jobId === payload.jobId) return state;
      const view = { filter: payload.filter ?? 'differences', query: '' };
      return { ...initialState, jobId: payload.jobId, view };
    },
    resultsClosed: (state, { payload: jobId }: PayloadAction<string>) =>
      state.jobId === jobId ? initialState : state,
    filterChanged: (state, { payload: filter }: PayloadAction<Filter>) =>
      changeView(state, { filter }),
    queryChanged(state, { payload: query }: PayloadAction<string>) {
      changeView(state, { query });
      state.opened = {};
    },
    folderToggled(state, { payload }: PayloadAction<{ path: string; open: boolean }>) {
      state.opened[payload.path] = payload.open;
    },
    logReplaced(state, { payload: logId }: PayloadAction<string>) {
      Object.assign(state, {
        logId,
        pages: [],
        damaged: false,
        view: { ...state.view },
        shownPages: 0
      });
    },
    pagesLoaded(
      draft,
      { payload }: PayloadAction<{ from: number; pages: Outline[]; damaged: boolean }>
    ) {
      // Frozen and outside the draft, or Immer would visit every path on every batch.
      const state = original(draft) ?? draft;
      const pages = [...state.pages];
      pages.splice(payload.from, payload.pages.length, ...payload.pages);
      Object.freeze(pages);
      return { ...state, pages, damaged: state.damaged || payload.damaged };
    },
    pagesShown(state, { payload: count }: PayloadAction<number>) {
      state.shownPages = count;
    }
  }
});

export const {
  resultsOpened,
  resultsClosed,
  filterChanged,
  queryChanged,
  folderToggled,
  logReplaced,
  pagesLoaded,
  pagesShown
} = resultsSlice.actions;
