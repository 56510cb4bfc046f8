import type { Job, JobRecord, OutputState, Progress } from '@/types';
import type { JobControl } from './core/control';
import { failureOf } from './core/errors';
import type { Host } from './core/ports';
import { storageGone } from './files/reach';
import { attempt, type AttemptEnd, type Observer } from './job/attempt';
import type { ManifestOutput } from './job/kind';
import { progressOf } from './job/record';
import { kindOf, outputOf } from './kinds';
import { protectBase, type OutputPort, type RecordState } from './output/port';

export interface RunOptions {
  observe: Observer;
  /** Needed by a job that has an output. */
  output?: OutputPort;
  /** Stores changes to the job's record, and resolves once they would survive a crash. */
  checkpoint?(changes: Partial<JobRecord>): Promise<void>;
}

export interface JobEnd extends AttemptEnd {
  outputState: OutputState;
}

const OUTPUT_PROBE_MS = 2000;

/** A job's output, and the state that it is in. */
class TrackedOutput {
  state: OutputState;

  constructor(
    readonly output: ManifestOutput,
    readonly port: OutputPort,
    private readonly checkpoint: RunOptions['checkpoint']
  ) {
    this.state = output.job.outputState;
  }

  open(): Promise<void> {
    return this.port.open(this.output, this.record);
  }

  /** Writes the manifest that an attempt's end calls for. Never rejects. */
  async close(end: AttemptEnd, isCancelled: () => boolean): Promise<JobEnd> {
    const { state, progress } = end;
    try {
      if (state === 'completed' || state === 'cancelled') {
        // First, so that a torn write can be told from the log later.
        await this.checkpoint?.(progress);
        const final = outputOf({ ...this.output.job, ...progress }) ?? this.output;
        this.state = await this.port.save(final, state, this.record);
      }
    } catch (error) {
      return this.fail(error, progress, isCancelled());
    }
    return { ...end, outputState: this.state };
  }

  /** A cancel needs no write to succeed, unless the output may pass for whole. */
  fail(error: unknown, progress: Progress, cancelled: boolean): JobEnd {
    const outputState = this.state;
    return cancelled && outputState !== 'unmarked'
      ? { state: 'cancelled', progress, failure: null, outputState }
      : { state: 'failed', progress, failure: failureOf(error), outputState };
  }

  private readonly record: RecordState = async outputState => {
    if (outputState === this.state) return;
    this.state = outputState;
    await this.checkpoint?.({ outputState });
  };
}

function trackOutput(job: Job, options: Omit<RunOptions, 'observe'>): TrackedOutput | null {
  const output = outputOf(job);
  return output && options.output
    ? new TrackedOutput(output, options.output, options.checkpoint)
    : null;
}

/** Makes one attempt at a job, from its start or from where it stopped. Never rejects. */
export async function runJob(
  job: Job,
  host: Host,
  control: JobControl,
  options: RunOptions
): Promise<JobEnd> {
  const work = () => attempt(job, kindOf(job).work(job, host, control), control, options.observe);
  const tracked = trackOutput(job, options);
  if (!tracked) return { ...(await work()), outputState: job.outputState };
  const isCancelled = () => control.request === 'cancel';
  try {
    await control.unlessCancelled(protectBase(tracked.output, host.storage));
    await tracked.open();
  } catch (error) {
    return tracked.fail(error, progressOf(job), isCancelled());
  }
  return tracked.close(await whileOutputLasts(tracked, control, work), isCancelled);
}

/** Cancels a job that is not running, and leaves its partial manifest. Never rejects. */
export async function cancelIdleJob(
  job: Job,
  options: Omit<RunOptions, 'observe'>
): Promise<JobEnd> {
  const end = { state: 'cancelled', progress: progressOf(job), failure: null } as const;
  return (
    trackOutput(job, options)?.close(end, () => true) ?? { ...end, outputState: job.outputState }
  );
}

/** Nothing touches the output while files are read, so only a probe notices its drive going. */
async function whileOutputLasts(
  { output, port }: TrackedOutput,
  control: JobControl,
  work: () => Promise<AttemptEnd>
): Promise<AttemptEnd> {
  let gone = false;
  const probe = setInterval(async () => {
    if ((await port.isPresent?.(output)) !== false) return;
    gone = true;
    control.pause();
  }, OUTPUT_PROBE_MS);
  const end = await work();
  clearInterval(probe);
  if (!gone || end.state !== 'paused') return end;
  return { ...end, state: 'failed', failure: storageGone(output.file).failure };
}
