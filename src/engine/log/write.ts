import type { LogRef, Result } from '@/types';
import { JobError } from '../core/errors';
import type { PageStore } from '../core/ports';
import { PAGE_SIZE } from './ref';

/** Keeps a page under 512 KB even if every character needs a six-byte escape. */
const PAGE_PATH_CHARACTERS = 50_000;
const PAGES_PER_FLUSH = 8;
const MAX_UNSTORED_PAGES = 64;

export class LogWriter {
  private fullPages = 0;
  private tail: Result[] = [];
  private tailCharacters = 0;
  private tailPut = 0;
  private unflushed = 0;

  constructor(
    private readonly pages: PageStore,
    private readonly id: string,
    private readonly pageSize = PAGE_SIZE
  ) {}

  /** Returns the number of the page that the result went to. */
  append(result: Result): number {
    this.tailCharacters += result.path.length;
    const full = this.tail.length === this.pageSize || this.tailCharacters > PAGE_PATH_CHARACTERS;
    if (full && this.tail.length > 0) {
      this.replace(this.fullPages++, this.tail);
      this.tail = [];
      this.tailCharacters = result.path.length;
      this.tailPut = 0;
    }
    this.tail.push(result);
    return this.fullPages;
  }

  replace(page: number, results: Result[]): void {
    this.pages.put(this.id, page, results);
    this.unflushed++;
  }

  /** Covers everything appended so far, which `publish` makes readable. */
  get ref(): LogRef {
    const tail = this.tail.length;
    return { id: this.id, pages: this.fullPages + (tail > 0 ? 1 : 0), tail };
  }

  publish(): void {
    const tail = this.tail.length;
    if (tail > this.tailPut) this.pages.put(this.id, this.fullPages, [...this.tail]);
    this.tailPut = tail;
  }

  /** Waits for the store once enough pages are in memory, and fails if it keeps refusing them. */
  async keepPace(): Promise<void> {
    if (this.unflushed < PAGES_PER_FLUSH) return;
    this.unflushed = 0;
    if ((await this.pages.flush(this.id)) > MAX_UNSTORED_PAGES) {
      throw new JobError({ kind: 'historyFull' });
    }
  }
}
