import pLimit from 'p-limit';
import {
  chooseHasher,
  isResumable,
  JobControl,
  leavePartialOutput,
  outputOf,
  portableHasher,
  runJob,
  type Hasher,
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
  /** A cancelled job's partial output is written before the next job may claim the same file. */
  private readonly outputs = pLimit(1);
  private waiting: string[] = [];
  /** Consent to replace an output holds for one attempt. */
  private readonly mayOverwrite = new Set<string>();
  private running: Running | null = null;
  private draining = false;
  private checkedHasher: Promise<Hasher> | undefined;

  constructor(
    private readonly store: StoreAccess,
    private readonly platform: Platform,
    private readonly pages: PageStore,
    private readonly flush: () => Promise<void>
  ) {
    this.notifier = new Notifier(platform.service, store.getState);
  }

  /** Queues a new job, or one that can be resumed. */
  submit(job: Job, mayOverwrite = false): void {
    const known = this.job(job.id);
    if (known && !isResumable(known)) return;
    this.mayOverwrite[mayOverwrite ? 'add' : 'delete'](job.id);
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
    } else if (job && (job.state === 'queued' || isResumable(job))) {
      this.change(id, moveTo('cancelled'));
      await Promise.all([this.leaveOutput(job), this.flush().then(() => this.tidyNotification())]);
    }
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

  private async drain(): Promise<void> {
    this.draining = true;
    for (let id; (id = this.waiting.shift());) {
      if (this.job(id)?.state !== 'queued') continue;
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
    const outcome = await this.attempt(running);
    this.running = null;
    this.change(id, outcome);
    this.store.dispatch(sessionChanged({ activity: null, stopping: null }));

    const job = this.job(id);
    if (job?.state === 'completed' || job?.state === 'cancelled') await this.deliver(job);
    // A cancel can arrive after the engine has already stopped for a pause or a failure.
    else if (running.control.request === 'cancel') await this.cancel(id);
  }

  private async attempt(running: Running): Promise<Partial<JobRecord>> {
    const { storage, permissions } = this.platform;
    const job = this.current(running);
    if (await lacksMediaLocation(job, permissions)) {
      return { ...moveTo('paused'), pausedBy: 'mediaLocation' };
    }
    const hasher = await this.outputs(() => this.hasher());
    const host = { storage, hasher, pages: this.pages };
    const { state, progress, failure } = await runJob(job, host, running.control, {
      mayOverwrite: this.mayOverwrite.delete(job.id),
      observe: (progress, activity) => {
        this.store.dispatch(
          jobProgressed({ id: job.id, progress, activity, updatedAt: Date.now() })
        );
        this.notifier.showProgress(this.current(running));
      },
      checkpoint: progress => {
        this.change(job.id, progress);
        return this.flush();
      }
    });
    const pausedBy = state === 'paused' ? running.pausedBy : null;
    return {
      ...progress,
      ...moveTo(state),
      pausedBy,
      failure,
      error: failure && words.en.failureTitle(failure)
    };
  }

  private async hasher(): Promise<Hasher> {
    const { accelerated, storage } = this.platform;
    if (!this.store.getState().settings.accelerated) return portableHasher(storage);
    return (this.checkedHasher ??= chooseHasher(accelerated, storage));
  }

  private async leaveOutput(job: Job): Promise<void> {
    const output = outputOf(job);
    const host = { storage: this.platform.storage, pages: this.pages };
    if (output && (await this.outputs(() => leavePartialOutput(output, host))))
      await this.deliver(job);
  }

  private async deliver(job: Job): Promise<void> {
    const output = outputOf(job);
    if (!output) return;
    await this.platform.documents
      .deliver(output.file)
      .catch(error => console.warn('Could not deliver the output', error));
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
