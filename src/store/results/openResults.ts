import type { PageStore } from '@/engine';
import type { Job } from '@/types';
import { rowsChanged, type Results } from '../state/results';
import type { StoreAccess } from '../state/root';
import { selectJob } from '../state/selectors';
import { LogOutlines } from './outlines';
import { ResultTree } from './tree';

const STEP_MS = 20;
const BATCH_MS = 250;
/** As many as a phone can sort into a tree within a frame or two. */
const FIRST_STEP_PAGES = 20;

interface Open {
  outlines: LogOutlines;
  tree: ResultTree;
}

/**
 * The one owner of the open job's pages and tree. It follows the user's choices and the job's log
 * in the store, and puts the rows that they come to back into it.
 */
export class OpenResults {
  private open: Open | null = null;
  private shownWith: Results['opened'] | null = null;
  private busy = false;

  constructor(
    private readonly store: StoreAccess,
    private readonly pages: PageStore
  ) {}

  /** Called after every action. */
  update(): void {
    const { job } = this;
    const { view, opened } = this.store.getState().results;
    if (!job) {
      this.open = null;
      return;
    }
    const outlines =
      this.open?.outlines.logId === job.log.id
        ? this.open.outlines
        : new LogOutlines(job.log.id, this.pages);
    outlines.follow(job);
    if (outlines !== this.open?.outlines || view !== this.open.tree.view) {
      this.open = { outlines, tree: new ResultTree(view) };
      this.open.tree.extend(outlines.pages, FIRST_STEP_PAGES);
      this.publish();
    } else if (opened !== this.shownWith) {
      this.publish();
    }
    if (!this.busy) void this.catchUp();
  }

  private get job(): Job | undefined {
    const state = this.store.getState();
    return selectJob(state, state.results.jobId);
  }

  private async catchUp(): Promise<void> {
    this.busy = true;
    try {
      for (let step; (step = this.nextStep());) await step;
    } finally {
      this.busy = false;
    }
  }

  private nextStep(): Promise<void> | null {
    const { open, job } = this;
    if (!open || !job) return null;
    const { outlines, tree } = open;
    if (!tree.hasAll(outlines.pages)) return this.growTree(open);
    if (!outlines.isBehind(job.log)) return null;
    return outlines
      .loadBatch(job.log, () => this.open?.outlines === outlines)
      .then(() => (this.open ? this.growTree(this.open) : undefined));
  }

  /** Goes in short steps, and tells the screen only when it is done or a batch is due. */
  private async growTree(open: Open): Promise<void> {
    const { outlines, tree } = open;
    const deadline = performance.now() + BATCH_MS;
    do {
      // First, so that the tap that changed the view is answered before any more is done.
      await new Promise(resolve => setTimeout(resolve, 0));
      if (this.open !== open) return;
      const stepEnd = performance.now() + STEP_MS;
      do tree.extend(outlines.pages, 1);
      while (!tree.hasAll(outlines.pages) && performance.now() < stepEnd);
    } while (!tree.hasAll(outlines.pages) && performance.now() < deadline);
    this.publish();
  }

  private publish(): void {
    const { open, job } = this;
    if (!open || !job) return;
    const { outlines, tree } = open;
    const { opened } = this.store.getState().results;
    this.shownWith = opened;
    // Frozen, or Immer would visit every path on every batch.
    const rows = Object.freeze(tree.rows(outlines.pages, opened));
    const loading = !tree.hasAll(outlines.pages) || outlines.isBehind(job.log);
    this.store.dispatch(rowsChanged({ rows, loading, damaged: outlines.damaged }));
  }
}
