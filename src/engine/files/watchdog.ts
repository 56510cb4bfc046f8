import { JobError } from '../core/errors';
import type { Reader, Storage, Writer } from '../core/ports';

const CHECK_MS = 1000;

interface Call {
  began: number;
  giveUp(): void;
}

const stalled = () => new JobError({ kind: 'stalled' });

/** Storage whose calls fail after a time, since a stalled drive or provider may never answer. */
export class WatchedStorage implements Storage {
  private readonly calls = new Set<Call>();
  /** Files with a write that was given up. It may still land, on top of whatever came after it. */
  private readonly stuck = new Set<string>();
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly storage: Storage,
    private readonly limitMs: () => number
  ) {}

  list = (uri: string) => this.watch(this.storage.list(uri));
  describe = (uri: string) => this.watch(this.storage.describe(uri));
  same = (uri: string, other: string) => this.watch(this.storage.same(uri, other));

  async read(uri: string): Promise<Reader> {
    const reader = await this.watch(this.storage.read(uri), late =>
      late.then(opened => opened.close())
    );
    return { next: () => this.watch(reader.next()), close: () => reader.close() };
  }

  async write(uri: string): Promise<Writer> {
    if (this.stuck.has(uri)) throw stalled();
    const blockUntil = (late: Promise<unknown>) => {
      this.stuck.add(uri);
      return late.finally(() => this.stuck.delete(uri));
    };
    const writer = await this.watch(this.storage.write(uri), late =>
      blockUntil(late.then(opened => opened.abort()))
    );
    const cover = writer.cover?.bind(writer);
    return {
      write: bytes => this.watch(writer.write(bytes), blockUntil),
      cover: cover && (start => this.watch(cover(start), blockUntil)),
      commit: () => this.watch(writer.commit(), blockUntil),
      abort: async () => {
        const closed = this.watch(writer.abort()).catch(() => {});
        if (!this.stuck.has(uri)) await closed;
      }
    };
  }

  /** Fails the calls that have waited this long, and says whether there were any. */
  giveUpAfter(ms: number): boolean {
    const late = [...this.calls].filter(({ began }) => performance.now() - began >= ms);
    for (const call of late) call.giveUp();
    return late.length > 0;
  }

  private watch<Value>(
    answer: Promise<Value>,
    onGiveUp?: (late: Promise<Value>) => Promise<unknown>
  ): Promise<Value> {
    let call: Call;
    return new Promise<Value>((resolve, reject) => {
      const giveUp = () => {
        onGiveUp?.(answer).catch(() => {});
        reject(stalled());
      };
      this.calls.add((call = { began: performance.now(), giveUp }));
      this.timer ??= setInterval(() => this.giveUpAfter(this.limitMs()), CHECK_MS);
      answer.then(resolve, reject);
    }).finally(() => {
      this.calls.delete(call);
      if (this.calls.size > 0) return;
      clearInterval(this.timer);
      this.timer = undefined;
    });
  }
}
