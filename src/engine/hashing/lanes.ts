import type { JobControl } from '../core/control';
import type { HashBatch, Hasher, HashStep } from '../core/ports';
import { LaneTuner, workOf } from './tuner';

export interface LaneUser {
  /** Starts one step through `advance`, and says whether it had one to start. */
  takeLane(): boolean;
}

/** One drive's lanes: as many steps at once as that drive likes, whoever asks for them. */
export class DriveLanes {
  private readonly users: LaneUser[] = [];
  private readonly tuner: LaneTuner;
  private advancing = 0;

  constructor(maxLanes: number) {
    this.tuner = new LaneTuner(maxLanes);
  }

  /** The latest goes first, so that a search's few short reads do not wait for a whole card. */
  join(user: LaneUser): void {
    this.users.unshift(user);
  }

  pump(): void {
    while (this.advancing < this.tuner.lanes) if (!this.users.some(user => user.takeLane())) return;
  }

  async advance(batch: HashBatch): Promise<HashStep> {
    const { tuner } = this;
    const { round } = tuner;
    const began = performance.now();
    this.advancing++;
    try {
      const step = await batch.advance(tuner.nextStepMs());
      if (this.advancing === tuner.lanes)
        tuner.record(round, workOf(step.bytes, step.digests.length), performance.now() - began);
      return step;
    } finally {
      this.advancing--;
    }
  }
}

const byAttempt = new WeakMap<JobControl, Map<string, DriveLanes>>();

/** Everything that an attempt reads from one drive shares its lanes, or a hard disk would seek. */
export function lanesOf(drive: string, { maxLanes }: Hasher, control: JobControl): DriveLanes {
  const drives = byAttempt.get(control) ?? new Map<string, DriveLanes>();
  const lanes = drives.get(drive) ?? new DriveLanes(maxLanes);
  byAttempt.set(control, drives.set(drive, lanes));
  return lanes;
}
