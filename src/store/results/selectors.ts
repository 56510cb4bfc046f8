import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Job } from '@/types';
import { selectJob } from '../selectors';
import type { RootState } from '../types';
import type { Results } from './slice';
import { ResultTree } from './tree';

const trees = new WeakMap<Results['view'], ResultTree>();

export function treeOf(view: Results['view']): ResultTree {
  const tree = trees.get(view) ?? new ResultTree(view.filter, view.query);
  trees.set(view, tree);
  return tree;
}

/** The open job's visible rows. */
export const selectRows = createSelector(
  [(state: RootState) => state.results],
  ({ view, pages, shownPages, opened }) => {
    const tree = treeOf(view);
    tree.extend(pages, shownPages);
    return tree.rows(pages, opened);
  },
  { memoize: lruMemoize, argsMemoize: lruMemoize }
);

/** The first page of a job's log that is missing or has grown; `log.pages` if there is none. */
export function firstStalePage({ pages }: Results, { log }: Job): number {
  const last = pages.length - 1;
  if (last < 0 || pages[last].final) return pages.length;
  return last === log.pages - 1 && pages[last].paths.length >= log.tail ? log.pages : last;
}

/** Whether rows are still to come from what the open job has logged already. */
export function selectRowsLoading(state: RootState): boolean {
  const { results } = state;
  const job = selectJob(state, results.jobId);
  if (!job) return false;
  if (results.logId !== job.log.id || results.shownPages < results.pages.length) return true;
  return firstStalePage(results, job) < job.log.pages;
}
