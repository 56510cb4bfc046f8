import { readPage } from '@/engine/log/read';
import { PAGE_SIZE } from '@/engine/log/ref';
import type { PageStore } from '@/engine/ports';
import { STATUSES_BY_GRAVITY } from '@/engine/verdict';
import type { Job, LogRef, Result } from '@/types';
import { selectJob } from '../selectors';
import type { AppThunk, StoreAccess } from '../types';
import { firstStalePage, treeOf } from './selectors';
import { logReplaced, PAGES_PER_STEP, pagesLoaded, pagesShown } from './slice';
import type { Outline } from './tree';

const STEP_MS = 20;
const BATCH_MS = 250;
const READ_AHEAD = 4;

function outlineOf(results: Result[], final: boolean): Outline {
  const partners: Outline['partners'] = {};
  const paths = results.map(({ path, note }, row) => {
    if (note?.kind === 'moved') partners[row] = note.path;
    return path;
  });
  const statuses = results.map(result => result.status);
  const distinct = STATUSES_BY_GRAVITY.filter(status => statuses.includes(status));
  return { paths, statuses, distinct, partners, final };
}

/** Keeps the `results` slice in step with the open job's log, which grows every 250 ms. */
export class ResultsLoader {
  private busy = false;
  /** The log that was loaded before its moved files were marked. */
  private unmarkedLogId: string | null = null;
  /** The next page to load again for those marks. */
  private reloadFrom = Infinity;

  constructor(
    private readonly store: StoreAccess,
    private readonly pages: PageStore
  ) {}

  /** Called after every action. */
  async catchUp(): Promise<void> {
    if (this.busy) return;
    this.busy = true;
    try {
      for (let step; (step = this.nextStep());) await step;
    } finally {
      this.busy = false;
    }
  }

  private nextStep(): Promise<void> | null {
    const state = this.store.getState();
    const { results } = state;
    const job = selectJob(state, results.jobId);
    if (!job) return null;
    if (results.logId !== job.log.id) {
      this.unmarkedLogId = null;
      this.reloadFrom = Infinity;
      this.store.dispatch(logReplaced(job.log.id));
      return this.nextStep();
    }
    if (results.shownPages < results.pages.length) return this.show();
    this.watchForMarks(job);
    const from = Math.min(this.reloadFrom, firstStalePage(results, job));
    return from < job.log.pages ? this.load(job.log, from) : null;
  }

  private watchForMarks(job: Job): void {
    if (job.type !== 'compare' || !job.findMoved) return;
    if (job.state === 'completed' && this.unmarkedLogId === job.log.id) this.reloadFrom = 0;
    this.unmarkedLogId = job.state === 'completed' ? null : job.log.id;
  }

  private async load(log: LogRef, from: number): Promise<void> {
    const before = this.store.getState().results.pages;
    const isWanted = () => this.store.getState().results.pages === before;
    const deadline = performance.now() + BATCH_MS;
    // A first, short batch puts rows on the screen at once.
    const end = before.length === 0 ? Math.min(PAGES_PER_STEP, log.pages) : log.pages;
    const pages: Outline[] = [];
    const reads: Promise<Result[] | null>[] = [];
    let damaged = false;
    for (let page = from; page < end && isWanted(); page++) {
      while (reads.length < READ_AHEAD && page + reads.length < end) {
        reads.push(readPage(this.pages, log, page + reads.length));
      }
      const results = await reads.shift();
      damaged ||= !results;
      pages.push(outlineOf(results ?? [], !results || page < log.pages - 1));
      if (performance.now() > deadline) break;
    }
    if (!isWanted()) return;
    if (this.reloadFrom === from) this.reloadFrom += pages.length;
    this.store.dispatch(pagesLoaded({ from, pages, damaged }));
  }

  /** Grows the tree in short steps, and tells the screen only when it is done or a batch is due. */
  private async show(): Promise<void> {
    const { view, pages, shownPages } = this.store.getState().results;
    const deadline = performance.now() + BATCH_MS;
    let shown = shownPages;
    do {
      // First, so that the tap that changed the view is answered before any more is done.
      await new Promise(resolve => setTimeout(resolve, 0));
      if (this.store.getState().results.view !== view) return;
      const stepEnd = performance.now() + STEP_MS;
      do treeOf(view).extend(pages, ++shown);
      while (shown < pages.length && performance.now() < stepEnd);
    } while (shown < pages.length && performance.now() < deadline);
    this.store.dispatch(pagesShown(shown));
  }
}

/** The whole result behind a row; null if it cannot be read. */
export const loadResult =
  (job: Job, address: number): AppThunk<Promise<Result | null>> =>
  async (_, __, { pages }) =>
    (await readPage(pages, job.log, Math.floor(address / PAGE_SIZE)))?.[address % PAGE_SIZE] ??
    null;
