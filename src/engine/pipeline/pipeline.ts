import type { Job, Notice } from '@/types';
import type { JobControl } from '../core/control';
import type { Host } from '../core/ports';
import type { Snapshot, Work } from '../job/attempt';
import { progressOf } from '../job/record';
import { SIDES } from '../log/statuses';
import { FinishedLog } from '../review/finishedLog';
import type { Sides } from '../sides/open';
import { Pass } from './pass';
import type { Plan } from './plan';

/** What a kind of job gives the pipeline. */
export interface Setup {
  sides: Sides;
  plan: Plan;
  /** What can be said only once every path is logged. It may add notes, and changes no status. */
  review(log: FinishedLog, pass: Pass): Promise<Notice[]>;
}

type State =
  | { phase: 'preparing' }
  | { phase: 'passing' | 'finishing'; pass: Pass }
  | { phase: 'done'; pass: Pass; findings: Notice[] };

/** The work of a job that merges two sides. `run` takes it through its phases, in order. */
export class Pipeline implements Work {
  private state: State = { phase: 'preparing' };

  constructor(
    private readonly job: Job,
    private readonly prepare: () => Promise<Setup>,
    private readonly host: Host,
    private readonly control: JobControl
  ) {}

  async run(): Promise<void> {
    const { job, host, control } = this;
    const { sides, plan, review } = await control.unlessCancelled(this.prepare());

    const pass = new Pass(job, sides, plan, host, control);
    this.state = { phase: 'passing', pass };
    await pass.run();

    this.state = { phase: 'finishing', pass };
    // A drive on its way out can answer with short listings before anything fails.
    await control.unlessCancelled(
      Promise.all(SIDES.map(side => sides[side].root?.assertPresent()))
    );
    const log = new FinishedLog(pass.log, pass.tally.oneSidedPages, host.pages, control);
    this.state = { phase: 'done', pass, findings: await review(log, pass) };
  }

  publish(): void {
    if (this.state.phase !== 'preparing') this.state.pass.log.publish();
  }

  snapshot(): Snapshot {
    const { state } = this;
    const before = progressOf(this.job);
    if (state.phase === 'preparing') {
      const filesFound = before.filesTotal ?? 0;
      return { phase: 'preparing', progress: before, currentPath: null, filesFound, bytesRead: 0 };
    }
    const now = state.pass.snapshot();
    switch (state.phase) {
      case 'passing':
        // Until the new log has caught up with the old one, the old one is the better record.
        return now.phase === 'rechecking'
          ? { ...now, progress: before, filesFound: before.filesTotal ?? now.filesFound }
          : now;
      case 'finishing':
        return { ...now, phase: 'finishing' };
      case 'done': {
        const notices = [...state.findings, ...now.progress.notices];
        const progress = { ...now.progress, fraction: 1, notices, earlierLogs: [] };
        return { ...now, phase: 'finishing', progress };
      }
    }
  }
}
