import { addsNotesLate, readPage, STATUSES_BY_GRAVITY, type PageStore } from '@/engine';
import type { Job, LogRef, Result } from '@/types';
import type { PageOutline } from '../state/rows';

const BATCH_MS = 250;
const READ_AHEAD = 4;
/** A first, short batch puts rows on the screen at once. */
const FIRST_BATCH_PAGES = 20;

function outlineOf(results: Result[], final: boolean): PageOutline {
  const partners: PageOutline['partners'] = {};
  const marks: PageOutline['marks'] = {};
  const paths = results.map(({ path, note, noCopy, change }, row) => {
    if (noCopy || change) marks[row] = { noCopy, change };
    if (note?.kind === 'moved') partners[row] = note.path;
    return path;
  });
  const statuses = results.map(result => result.status);
  const distinct = STATUSES_BY_GRAVITY.filter(status => statuses.includes(status));
  return { paths, statuses, distinct, partners, marks, final };
}

/** The outlines of one log's pages, which grows every 250 ms while its job runs. */
export class LogOutlines {
  /** Replaced, never changed. */
  pages: PageOutline[] = [];
  damaged = false;
  private awaitsNotes = false;
  /** The next page to load again for the notes that the job's review has added. */
  private reloadFrom = Infinity;

  constructor(
    readonly logId: string,
    private readonly store: PageStore
  ) {}

  follow(job: Job): void {
    if (!addsNotesLate(job)) return;
    if (job.state === 'completed' && this.awaitsNotes) this.reloadFrom = 0;
    this.awaitsNotes = job.state !== 'completed';
  }

  isBehind(log: LogRef): boolean {
    return this.firstStalePage(log) < log.pages;
  }

  async loadBatch(log: LogRef, isWanted: () => boolean): Promise<void> {
    const from = this.firstStalePage(log);
    const end = this.pages.length === 0 ? Math.min(FIRST_BATCH_PAGES, log.pages) : log.pages;
    const deadline = performance.now() + BATCH_MS;
    const reloading = this.reloadFrom === from;
    const pages = [...this.pages];
    const reads: Promise<Result[] | null>[] = [];
    let page = from;
    do {
      while (reads.length < READ_AHEAD && page + reads.length < end) {
        reads.push(readPage(this.store, log, page + reads.length));
      }
      const results = await reads.shift();
      this.damaged ||= !results;
      pages[page] = outlineOf(results ?? [], !results || page < log.pages - 1);
    } while (++page < end && isWanted() && performance.now() <= deadline);
    if (reloading) this.reloadFrom = page;
    this.pages = pages;
  }

  /** The first page that is missing or has changed; `log.pages` if there is none. */
  private firstStalePage(log: LogRef): number {
    const { pages } = this;
    const last = pages.length - 1;
    const grown =
      last >= 0 &&
      !pages[last].final &&
      (last < log.pages - 1 || pages[last].paths.length < log.tail);
    return Math.min(this.reloadFrom, grown ? last : pages.length);
  }
}
