import { breathe } from './breathe';
import { Signal } from './signal';

/** Unwinds work that has nothing to finish when a job is paused or cancelled. */
export class Stopped extends Error {}

/** The caller's handle on one run of a job. */
export class JobControl {
  request: 'pause' | 'cancel' | null = null;
  readonly changed = new Signal();
  private ended = false;

  pause(): void {
    this.request ??= 'pause';
    this.changed.fire();
  }

  cancel(): void {
    this.request = 'cancel';
    this.changed.fire();
  }

  /** Stops whatever the run left going in the background. */
  end(): void {
    this.ended = true;
  }

  /** Every long loop awaits this between batches. */
  async proceed(): Promise<void> {
    await breathe();
    if (this.request || this.ended) throw new Stopped();
  }
}
