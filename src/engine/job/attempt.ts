import type { Activity, Failure, Job, Progress } from '@/types';
import { Stopped, type JobControl } from '../core/control';
import { failureOf } from '../core/errors';
import { Meter } from './meter';
import { progressOf } from './record';

const REPORT_MS = 250;

export interface Snapshot extends Pick<Activity, 'phase' | 'currentPath' | 'filesFound'> {
  progress: Omit<Progress, 'elapsedMs'>;
  /** Read in this attempt. */
  bytesRead: number;
}

export const snapshotBeforeWork = (job: Job): Snapshot => ({
  phase: 'preparing',
  progress: progressOf(job),
  currentPath: null,
  filesFound: job.filesTotal ?? job.filesDone,
  bytesRead: 0
});

/** What a job does in one attempt. */
export interface Work {
  /** Resolves once the job is complete. Throws `Stopped` after a pause or a cancel. */
  run(): Promise<void>;
  /** Makes every result so far readable from the log. */
  publish(): void;
  /** Changes nothing. */
  snapshot(): Snapshot;
}

export interface AttemptEnd {
  state: 'completed' | 'paused' | 'cancelled' | 'failed';
  progress: Progress;
  failure: Failure | null;
}

export type Observer = (progress: Progress, activity: Activity) => void;

/** Runs a job's work until it ends or stops, and reports every 250 ms. Never rejects. */
export async function attempt(
  job: Job,
  work: Work,
  control: JobControl,
  observe: Observer
): Promise<AttemptEnd> {
  const began = performance.now();
  const meter = new Meter();

  function current() {
    work.publish();
    const snapshot = work.snapshot();
    const elapsedMs = job.elapsedMs + Math.round(performance.now() - began);
    return { ...snapshot, progress: { ...snapshot.progress, elapsedMs } };
  }

  function report() {
    const { progress, bytesRead, ...activity } = current();
    const fraction = activity.phase === 'reading' ? progress.fraction : null;
    observe(progress, { ...activity, ...meter.measure(bytesRead, fraction) });
    timer = setTimeout(report, REPORT_MS);
  }

  let timer = setTimeout(report, REPORT_MS);
  try {
    await work.run();
    return { state: 'completed', progress: current().progress, failure: null };
  } catch (error) {
    const { progress } = current();
    if (control.request === 'cancel') return { state: 'cancelled', progress, failure: null };
    if (error instanceof Stopped) return { state: 'paused', progress, failure: null };
    return { state: 'failed', progress, failure: failureOf(error) };
  } finally {
    clearTimeout(timer);
    control.end();
  }
}
