import pLimit from 'p-limit';
import {
  cancelIdleJob,
  chooseHasher,
  hasMoreWork,
  inPlaceOutput,
  isResumable,
  isUnderWay,
  JobControl,
  outputOf,
  portableHasher,
  runJob,
  WatchedStorage,
  type Host,
  type JobEnd,
  type OutputPort,
  type PageStore
} from '@/engine';
import { words } from '@/lang';
import type { Job, JobRecord } from '@/types';
import type { Platform, ServiceEvent } from '../ports';
import { jobChanged, jobProgressed, jobSaved } from '../state/jobs';
import type { StoreAccess } from '../state/root';
import { selectJob } from '../state/selectors';
import { sessionChanged } from '../state/session';
import { lacksMediaLocation } from './mediaLocation';
import { Notifier } from './notifier';
import { takeOver } from './takeOver';

/** How long an output may take over one call, such as a sync, and how long once the user has cancelled. */
const OUTPUT_LIMIT_MS = 60_000;
const CANCEL_LIMIT_MS = 5000;
/** Garbage adds half as much again. With more, Android may end the app, and again at each Resume. */
const MEMORY_BYTES = 540e6;

interface Running {
  id: string;
  control: JobControl;
  pausedBy: Job['pausedBy'];
}

/**
 * Runs one job at a time, and makes every change of a job's state. Each method checks and changes
 * the state before it first waits, so repeated or crossed taps cannot interleave.
 */
export class JobQueue {
  private readonly notifier: Notifier;
  private readonly output: OutputPort;
  /** A cancelled job's partial output is written before the next job may open the same file. */
  private readonly outputs = pLimit(1);
  private readonly cancelling = new Map<string, Promise<void>>();
  private waiting: string[] = [];
  private running: Running | null = null;
  private draining = false;

  constructor(
    private readonly store: StoreAccess,
    private readonly platform: Platform,
    private readonly pages: PageStore,
    private readonly flush: () => Promise<void>
  ) {
    this.notifier = new Notifier(platform.service, store.getState);
    const limitMs = () =>
      this.cancelling.size > 0 || this.running?.control.request === 'cancel'
        ? CANCEL_LIMIT_MS
        : OUTPUT_LIMIT_MS;
    this.output = inPlaceOutput(new WatchedStorage(platform.storage, limitMs), pages);
  }

  /** Queues a new job, or one that can be resumed. */
  submit(job: Job): void {
    const known = this.job(job.id);
    if (
      (known && !isResumable(known) && (isUnderWay(known) || !hasMoreWork(job))) ||
      this.cancelling.has(job.id)
    )
      return;
    this.store.dispatch(jobSaved({ ...job, ...moveTo('queued') }));
    this.waiting = [...this.waiting.filter(id => id !== job.id), job.id];
    if (!this.draining) void this.drain();
  }

  async pause(id: string, pausedBy: Job['pausedBy'] = null): Promise<void> {
    if (this.running?.id === id) {
      this.running.pausedBy = pausedBy;
      this.running.control.pause();
      await this.showStopping(this.running);
    } else if (this.job(id)?.state === 'queued') {
      this.change(id, { ...moveTo('paused'), pausedBy });
    }
  }

  async cancel(id: string): Promise<void> {
    const job = this.job(id);
    if (this.running?.id === id) {
      this.running.control.cancel();
      await this.showStopping(this.running);
    } else if (job && (job.state === 'queued' || isResumable(job)) && !this.cancelling.has(id)) {
      this.cancelling.set(id, this.cancelIdle(job));
      this.showCancelling();
    }
    await this.settled(id);
  }

  /** Resolves once no cancel is writing this job's output. */
  async settled(id: string): Promise<void> {
    await this.cancelling.get(id);
  }

  async handle({ jobId, action }: ServiceEvent): Promise<void> {
    const job = this.job(jobId);
    if (action === 'open') this.store.dispatch(sessionChanged({ requestedJobId: jobId }));
    else if (action === 'pause') await this.pause(jobId);
    else if (action === 'cancel') await this.cancel(jobId);
    else if (action === 'resume' && job) this.submit(job);
    else if (action === 'timeLimit') {
      const ids = [...this.waiting, ...(this.running ? [this.running.id] : [])];
      await Promise.all(ids.map(id => this.pause(id, 'timeLimit')));
    }
    // The notification may have outlived the process, and no longer fit its job.
    if (action !== 'open') await this.tidyNotification(jobId);
  }

  async tidyNotification(jobId?: string): Promise<void> {
    if (!this.draining) await this.notifier.rest(jobId);
  }

  async host(): Promise<Host> {
    const { accelerated, storage } = this.platform;
    const hasher = this.store.getState().settings.accelerated
      ? await chooseHasher(accelerated, storage)
      : portableHasher(storage);
    return { storage, hasher, pages: this.pages, memoryBytes: MEMORY_BYTES };
  }

  private async drain(): Promise<void> {
    this.draining = true;
    for (let id; (id = this.waiting.shift());) {
      if (this.job(id)?.state !== 'queued' || this.cancelling.has(id)) continue;
      await this.run(id);
      // Timers stop with the service, so nothing may be left for redux-persist to do later.
      await this.flush();
      const job = this.job(id);
      if (job?.state === 'completed' || job?.state === 'failed') await this.notifier.announce(job);
    }
    this.draining = false;
    await this.tidyNotification();
  }

  private async run(id: string): Promise<void> {
    const running: Running = { id, control: new JobControl(), pausedBy: null };
    this.running = running;
    this.change(id, moveTo('running'));
    await this.notifier.show(this.current(running));
    const end = await this.attempt(running);
    this.running = null;
    this.store.dispatch(sessionChanged({ activity: null, stopping: null }));
    const ended = this.end(id, end, end.state === 'paused' ? running.pausedBy : null);
    // A cancel can arrive after the engine has already stopped for a pause or a failure.
    await Promise.all([ended, running.control.request === 'cancel' && this.cancel(id)]);
    const job = this.job(id);
    if (job?.state === 'completed' && hasMoreWork(job)) this.submit(job);
  }

  private async attempt(running: Running): Promise<Partial<JobEnd> & Pick<JobEnd, 'state'>> {
    const { id, control } = running;
    const job = this.current(running);
    if (await lacksMediaLocation(job, this.platform.permissions)) {
      running.pausedBy = 'mediaLocation';
      return { state: 'paused' };
    }
    await this.outputs(() => {});
    const host = await control.unlessCancelled(this.host()).catch(() => null);
    if (!host) return { state: 'paused' };
    return runJob(job, host, control, {
      ...this.outputOptions(id),
      observe: (progress, activity) => {
        this.store.dispatch(jobProgressed({ id, progress, activity, updatedAt: Date.now() }));
        this.notifier.showProgress(this.current(running));
      }
    });
  }

  /** The state changes only after the write, so a crash in it leaves a job that can put it right. */
  private async cancelIdle(job: Job): Promise<void> {
    const end = await this.outputs(() => cancelIdleJob(job, this.outputOptions(job.id)));
    await this.end(job.id, end);
    this.cancelling.delete(job.id);
    this.showCancelling();
    await this.flush();
    await this.tidyNotification();
  }

  private outputOptions(id: string) {
    const checkpoint = (changes: Partial<JobRecord>) => {
      this.change(id, changes);
      return this.flush();
    };
    return { output: this.output, checkpoint };
  }

  private async end(
    id: string,
    { state, progress, failure = null, ...rest }: Partial<JobEnd> & Pick<JobEnd, 'state'>,
    pausedBy: Job['pausedBy'] = null
  ): Promise<void> {
    const error = failure && words.en.failureTitle(failure);
    this.change(id, { ...progress, ...rest, ...moveTo(state), pausedBy, failure, error });
    const job = this.job(id);
    if (job?.state === 'completed') await takeOver(job, this.store, this.flush);
    const output = job && outputOf(job);
    if (!output || (rest.outputState !== 'whole' && rest.outputState !== 'partial')) return;
    await this.platform.documents
      .deliver(output.file)
      .catch(error => console.warn('Could not deliver the output', error));
  }

  private showCancelling(): void {
    this.store.dispatch(sessionChanged({ cancelling: [...this.cancelling.keys()] }));
  }

  private async showStopping(running: Running): Promise<void> {
    const stopping = running.control.request;
    if (stopping === this.store.getState().session.stopping) return;
    this.store.dispatch(sessionChanged({ stopping }));
    await this.notifier.show(this.current(running));
  }

  private job(id: string): Job | undefined {
    return selectJob(this.store.getState(), id);
  }

  /** A running job cannot be deleted. */
  private current({ id }: Running): Job {
    return this.store.getState().jobs.byId[id];
  }

  private change(id: string, changes: Partial<JobRecord>): void {
    this.store.dispatch(jobChanged({ ...changes, id }));
  }
}

const moveTo = (state: Job['state']) => ({
  state,
  updatedAt: Date.now(),
  error: null,
  failure: null,
  pausedBy: null
});
