import { Signal } from '../util/signal';
import { yieldToUi } from '../util/yieldToUi';

/** Unwinds work that has nothing to finish when a job is paused or cancelled. */
export class Stopped extends Error {}

/** The caller's handle on one attempt at a job. */
export class JobControl {
  request: 'pause' | 'cancel' | null = null;
  /** Set once every file is read. A pause then lets the job complete. */
  finishing = false;
  readonly changed = new Signal();
  private readonly cancelled = new Signal();
  private ended = false;

  pause(): void {
    this.request ??= 'pause';
    this.changed.fire();
  }

  cancel(): void {
    this.request = 'cancel';
    this.changed.fire();
    this.cancelled.fire();
  }

  /** Stops waiting at a cancel, since a stalled drive or provider may never answer. */
  unlessCancelled<Value>(work: Promise<Value>): Promise<Value> {
    const cancelled = this.request === 'cancel' ? Promise.resolve() : this.cancelled.wait();
    return Promise.race([work, cancelled.then(() => Promise.reject(new Stopped()))]);
  }

  /** Stops whatever the attempt left going in the background. */
  end(): void {
    this.ended = true;
  }

  /** Every long loop awaits this between batches. */
  async proceed(): Promise<void> {
    await yieldToUi();
    const stops = this.request === 'cancel' || (this.request === 'pause' && !this.finishing);
    if (stops || this.ended) throw new Stopped();
  }
}
