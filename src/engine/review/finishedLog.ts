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
    private readonly oneSidedPages: ReadonlySet<number>,
    private readonly pages: PageStore,
    private readonly control: JobControl
  ) {
    log.publish();
    this.ref = log.ref;
  }

  cursor(): LogCursor {
    return new LogCursor(this.pages, this.ref);
  }

  async each(visit: (result: Result) => void): Promise<void> {
    for (let page = 0; page < this.ref.pages; page++) (await this.read(page)).forEach(visit);
  }

  async eachOneSided(visit: (result: Result) => void): Promise<void> {
    for (const page of this.oneSidedPages)
      (await this.read(page)).filter(isOneSided).forEach(visit);
  }

  async annotateOneSided(noteFor: (result: Result) => Note | null): Promise<void> {
    for (const page of this.oneSidedPages) {
      let changed = false;
      const results = (await this.read(page)).map(result => {
        const note = isOneSided(result) ? noteFor(result) : null;
        changed ||= note !== null;
        return note ? { ...result, note } : result;
      });
      if (changed) this.log.replace(page, results);
      await this.log.keepPace();
    }
  }

  private async read(page: number): Promise<Result[]> {
    await this.control.proceed();
    return wholePage(this.pages, this.ref, page);
  }
}
