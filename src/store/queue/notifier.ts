import type { Job } from '@/types';
import type { JobAction, JobService } from '../ports';
import type { RootState } from '../state/root';
import { selectJob, selectStopping, selectWords } from '../state/selectors';

/** Each update restarts Android's service, which drops them if they come much faster. */
const UPDATE_MS = 1000;

/** Words what the notifications say, and keeps the ongoing one true. */
export class Notifier {
  private shownJobId: string | null = null;
  private shownAt = 0;

  constructor(
    private readonly service: JobService,
    private readonly getState: () => RootState
  ) {}

  async show(job: Job): Promise<void> {
    const state = this.getState();
    const words = selectWords(state);
    const stopping = selectStopping(state, job);
    const working = job.state === 'running';
    const canToggle = working ? !stopping : !needsApp(job);
    const toggle: JobAction[] = canToggle ? [working ? 'pause' : 'resume'] : [];
    const body = [
      words.headline(job, stopping),
      job.fraction !== null && words.format.percent(job.fraction),
      job.pausedBy
        ? words.pausedBy[job.pausedBy]
        : words.notification.files(job.filesDone, job.filesTotal)
    ];
    this.shownJobId = job.id;
    this.shownAt = performance.now();
    await this.service.show({
      jobId: job.id,
      channel: words.notification.progressChannel,
      title: words.title(job),
      body: body.filter(Boolean).join(' · '),
      working,
      percent: job.fraction === null ? null : Math.floor(job.fraction * 100),
      actions: [...toggle, 'cancel' as const].map(action => ({
        action,
        label: words.action[action]
      }))
    });
  }

  showProgress(job: Job): void {
    if (performance.now() - this.shownAt >= UPDATE_MS) void this.show(job);
  }

  async announce(job: Job): Promise<void> {
    const words = selectWords(this.getState());
    await this.service.announce({
      jobId: job.id,
      channel: words.notification.outcomeChannel,
      title: words.title(job),
      body: words.headline(job)
    });
  }

  /** With nothing running, only a paused job keeps its notification, so that it can be resumed. */
  async rest(jobId = this.shownJobId): Promise<void> {
    const job = selectJob(this.getState(), jobId);
    if (job?.state === 'paused') return this.show(job);
    this.shownJobId = null;
    await this.service.stop();
  }
}

const needsApp = ({ pausedBy }: Job) => pausedBy === 'timeLimit' || pausedBy === 'mediaLocation';
