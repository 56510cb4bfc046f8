import type { Listing, SurveyRules } from './survey';
import type { Threads } from './threads';

/** How many entries may be listed and not yet asked for. */
const MAX_AHEAD = 20_000;
const MAX_FOLDERS_PER_CALL = 100;

/**
 * Lists a tree on the worker threads, ahead of one walk through it. In a tree of small folders, a
 * message for each folder would take most of the time.
 */
export class Scout {
  private readonly ready = new Map<string, Listing | null>();
  private readonly underWay = new Map<string, Promise<void>>();
  private readonly waiting = new Set<string>();
  /** The waiting folders, as the stacks that calls gave back. Some may have been sent since. */
  private stacks: string[][] = [];
  private ahead = 0;
  private calls = 0;
  private stopped = false;

  constructor(
    root: string,
    private readonly threads: Threads,
    readonly rules: SurveyRules
  ) {
    this.waiting.add(root);
  }

  /** Gives each listing once. Null for a folder that it has given, left out or could not list. */
  async take(folder: string): Promise<Listing | null> {
    while (this.underWay.has(folder) || this.waiting.has(folder))
      await (this.underWay.get(folder) ?? this.send([folder]));
    const listing = this.ready.get(folder) ?? null;
    this.ready.delete(folder);
    this.ahead -= listing?.kinds.length ?? 0;
    this.sendMore();
    return listing;
  }

  stop(): void {
    this.stopped = true;
  }

  private send(folders: string[]): Promise<void> {
    this.calls++;
    const call = this.threads.call('survey', [...folders], this.rules).then(found => {
      this.calls--;
      for (const folder of folders) this.underWay.delete(folder);
      for (const folder of found.unlisted) this.waiting.add(folder);
      for (const [folder, listing] of found.listings) {
        this.ready.set(folder, listing);
        this.ahead += listing?.kinds.length ?? 0;
      }
      if (found.unlisted.length > 0) this.stacks.push(found.unlisted);
      this.sendMore();
    });
    for (const folder of folders) {
      this.waiting.delete(folder);
      this.underWay.set(folder, call);
    }
    return call;
  }

  private sendMore(): void {
    const { maxCalls } = this.threads;
    while (this.calls < maxCalls && this.ahead < MAX_AHEAD && this.stacks[0] && !this.stopped) {
      const nearest = this.stacks.reduce((a, b) => (b[b.length - 1] < a[a.length - 1] ? b : a));
      const count = Math.min(Math.ceil(nearest.length / maxCalls), MAX_FOLDERS_PER_CALL);
      const folders = nearest.splice(-count).filter(folder => this.waiting.has(folder));
      if (nearest.length === 0) this.stacks = this.stacks.filter(stack => stack !== nearest);
      // The walk hears of a failed thread when it asks for one of these folders.
      if (folders.length > 0) this.send(folders).catch(() => {});
    }
  }
}
