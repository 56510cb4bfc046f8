import type { LogRef, Note, Result } from '@/types';
import type { JobControl } from '../core/control';
import type { PageStore } from '../core/ports';
import { LogCursor } from '../log/cursor';
import { wholePage } from '../log/read';
import type { LogWriter } from '../log/write';

const isOneSided = ({ status }: Result) => status === 'leftOnly' || status === 'rightOnly';

/** A log that holds every path, for findings that need both sides whole. They change no status. */
export class FinishedLog {
  private readonly ref: LogRef;

  constructor(
    private readonly log: LogWriter,
    /** The pages with one-sided results, and those with anything but matches. */
    private readonly marked: Record<'oneSided' | 'unmatched', ReadonlySet<number>>,
    private readonly pages: PageStore,
    readonly control: JobControl
  ) {
    log.publish();
    this.ref = log.ref;
  }

  cursor(): LogCursor {
    return new LogCursor(this.pages, this.ref);
  }

  async *everyPage(): AsyncGenerator<Result[]> {
    for (let page = 0; page < this.ref.pages; page++) yield await this.read(page);
  }

  async each(visit: (result: Result) => void): Promise<void> {
    for await (const results of this.everyPage()) results.forEach(visit);
  }

  async eachUnmatched(visit: (result: Result) => void): Promise<void> {
    for (const page of this.marked.unmatched)
      (await this.read(page)).filter(({ status }) => status !== 'match').forEach(visit);
  }

  annotateOneSided(noteFor: (result: Result) => Note | null): Promise<void> {
    const annotate = (result: Result) => {
      const note = isOneSided(result) ? noteFor(result) : null;
      return note ? { ...result, note } : result;
    };
    return this.rewrite(results => results.map(annotate), this.marked.oneSided);
  }

  /** Goes through the pages that hold anything but matches, in order, and stores those that `change` alters. */
  async rewrite(
    change: (results: Result[], page: number) => Result[] | Promise<Result[]>,
    pages = this.marked.unmatched
  ): Promise<void> {
    for (const page of pages) {
      const before = await this.read(page);
      const after = await change(before, page);
      if (after.some((result, at) => result !== before[at])) this.log.replace(page, after);
      await this.log.keepPace();
    }
  }

  private async read(page: number): Promise<Result[]> {
    await this.control.proceed();
    return wholePage(this.pages, this.ref, page);
  }
}
