import type { Job, Notice } from '@/types';
import type { JobControl } from '../core/control';
import type { Host } from '../core/ports';
import { snapshotBeforeWork, type Snapshot, type Work } from '../job/attempt';
import type { JobKind } from '../job/kind';
import { progressOf } from '../job/record';
import { SIDES } from '../log/statuses';
import { FinishedLog } from '../review/finishedLog';
import type { Sides } from '../sides/open';
import { manifestFactsOf } from './manifestFacts';
import { Pass } from './pass';
import type { Plan } from './plan';
import { foldersChanged, RELIST_AFTER_MS } from './relist';

/** A folder that changes during this many passes is being written to. */
const MAX_PASSES = 3;

/** Notices, and any fields of its own that a kind of job fills in at the end. */
export type Findings<Kind extends Job> = Partial<Kind> & { notices: Notice[] };

/** Work that goes on beside a pass, on other folders than its two sides. */
export interface Companion {
  /** Runs the pass too, and ends as a pass does. */
  run(pass: Pass): Promise<void>;
  publish(pass: Pass): void;
  /** Adds its own progress to that of the pass. */
  extend(snapshot: Snapshot): Snapshot;
  /** Whether its folders have changed since they were read. */
  hasChanged(): Promise<boolean>;
}

/** What a kind of job gives the pipeline for one pass. */
export interface Setup<Kind extends Job> {
  sides: Sides;
  plan: Plan;
  companion?: Companion;
  /** What can be said only once every path is logged. It may add notes, and changes no status. */
  review(log: FinishedLog, pass: Pass): Promise<Findings<Kind>>;
}

export interface Steps<Kind extends Job> extends Pick<JobKind<Kind>, 'grade'> {
  /** `amend` changes the job for good, whether or not it completes, and returns it. */
  prepare(
    job: Kind,
    host: Host,
    control: JobControl,
    amend: (changes: Partial<Kind>) => Kind
  ): Promise<Setup<Kind>>;
  /** Whether a job that is not clean still says something on which a user would delete files. */
  vouches?(job: Kind): boolean;
}

type State =
  | { phase: 'preparing' }
  | { phase: 'passing' | 'reviewing' | 'relisting'; pass: Pass }
  | { phase: 'done'; pass: Pass; progress: Snapshot['progress'] };

/**
 * The work of a job that merges two sides. It goes through the phases of `State` in order, and back
 * to the first if a folder has changed by the time that the job would end clean.
 */
export class Pipeline<Kind extends Job> implements Work {
  private state: State = { phase: 'preparing' };
  private amendments: Partial<Kind> = {};
  private companion: Companion | undefined;

  constructor(
    private job: Kind,
    private readonly steps: Steps<Kind>,
    private readonly host: Host,
    private readonly control: JobControl
  ) {}

  async run(): Promise<void> {
    for (let passes = 1; ; passes++) {
      // The wall clock, since the other stands still while a device sleeps.
      const began = Date.now();
      const { pass, progress } = await this.passOnce();
      const changed = await this.relist(pass, progress, Math.abs(Date.now() - began));
      if (!changed || passes === MAX_PASSES) {
        if (changed) progress.notices.push({ kind: 'keptChanging' });
        this.state = { phase: 'done', pass, progress };
        return;
      }
      this.job = { ...this.job, ...progressOf({ ...this.job, ...progress }), notices: [] };
    }
  }

  publish(): void {
    if (this.state.phase === 'preparing') return;
    this.state.pass.log.publish();
    this.companion?.publish(this.state.pass);
  }

  snapshot(): Snapshot {
    const snapshot = this.phaseSnapshot();
    return { ...snapshot, progress: { ...snapshot.progress, ...this.amendments } };
  }

  private readonly amend = (changes: Partial<Kind>): Kind => {
    this.amendments = { ...this.amendments, ...changes };
    return (this.job = { ...this.job, ...changes });
  };

  private phaseSnapshot(): Snapshot {
    const { state } = this;
    const before = progressOf(this.job);
    if (state.phase === 'preparing') return snapshotBeforeWork(this.job);
    const now = this.passSnapshot(state.pass);
    switch (state.phase) {
      case 'passing':
        // Until the new log has caught up with the old one, the old one is the better record.
        return now.phase === 'rechecking'
          ? {
              ...now,
              progress: before,
              filesFound: before.filesTotal ?? Math.max(before.filesDone, now.filesFound)
            }
          : now;
      case 'reviewing':
      case 'relisting':
        return { ...now, phase: 'finishing' };
      case 'done':
        return { ...now, phase: 'finishing', progress: state.progress };
    }
  }

  private passSnapshot(pass: Pass, final = false): Snapshot {
    const snapshot = pass.snapshot(final);
    return this.companion?.extend(snapshot) ?? snapshot;
  }

  private async passOnce() {
    const { job, host, control } = this;
    this.state = { phase: 'preparing' };
    control.finishing = false;
    const { sides, plan, companion, review } = await control.unlessCancelled(
      this.steps.prepare(job, host, control, this.amend)
    );
    const manifests = manifestFactsOf(sides, host, control);

    const pass = new Pass(job, sides, plan, host, control);
    this.companion = companion;
    this.state = { phase: 'passing', pass };
    await (companion ? companion.run(pass) : pass.run());

    this.state = { phase: 'reviewing', pass };
    control.finishing = true;
    // A drive on its way out can answer with short listings before anything fails.
    await control.unlessCancelled(
      Promise.all(SIDES.map(side => sides[side].root?.assertPresent()))
    );
    const log = new FinishedLog(pass.log, pass.tally.pages, host.pages, control);
    const findings = await control.unlessCancelled(review(log, pass));
    const logged = this.passSnapshot(pass, true).progress;
    const progress = {
      ...logged,
      manifests: await control.unlessCancelled(manifests),
      ...findings,
      fraction: 1,
      notices: [...findings.notices, ...logged.notices]
    };
    return { pass, progress };
  }

  /** A verdict is about the folders as they are when it is given. Resolves with whether they changed. */
  private async relist(pass: Pass, progress: Snapshot['progress'], ms: number): Promise<boolean> {
    const { job, steps, host, control } = this;
    const ended = { ...job, ...progress, state: 'completed' };
    if (ms <= RELIST_AFTER_MS || (steps.grade(ended) !== 'clean' && !steps.vouches?.(ended)))
      return false;
    this.state = { phase: 'relisting', pass };
    const changes = [
      foldersChanged(pass.sides, progress.log, ms, host.pages, control),
      this.companion?.hasChanged()
    ];
    return (await control.unlessCancelled(Promise.all(changes))).includes(true);
  }
}
