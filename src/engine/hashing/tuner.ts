/** Opening a file counts as much as reading this many bytes. */
const FILE_COST = 128 * 1024;

export const workOf = (bytes: number, files: number) => bytes + files * FILE_COST;

/** 200 MB/s, in work a millisecond: a disk that seeks between several files stays below it. */
const SEEKLESS_RATE = 200_000;
const SEEKLESS_PROOF = 2 * 1024 * 1024;
const FIRST_SAMPLE_WORK = 8 * 1024 * 1024;
const SAMPLE_MS = 250;
const FIRST_STEP_MS = 2;
export const LONGEST_STEP_MS = 200;
/** More lanes must gain this much to stay. */
const GAIN = 1.05;
const SHIFT = 1.5;
/** Samples between trials. */
const FIRST_REST = 8;
const LONGEST_REST = 128;

/**
 * Finds how many files one drive serves best at once. Flash gains from several readers and a hard
 * disk loses, so it tries a step up or down, keeps what is faster, and tries less and less often.
 */
export class LaneTuner {
  lanes = 1;
  /** Short at first, so that a fast drive is known within milliseconds. */
  private stepMs = FIRST_STEP_MS;
  /** Changes with `lanes`. A step counts only if it ran within one round. */
  round = 0;

  private best = { lanes: 1, rate: 0 };
  private rateAtLastTrial = 0;
  private stepsSeen = 0;
  private climbing = true;
  private rest = FIRST_REST;
  private samplesUntilTrial = 0;
  private sample = { work: 0, ms: 0, steps: 0 };

  constructor(private readonly maxLanes: number) {}

  /** Takes one step of one lane, made while every lane had work. */
  record(round: number, work: number, ms: number): void {
    // The very first step waits for a disk to spin up or a worker to start.
    if (this.stepsSeen++ === 0 || round !== this.round) return;
    const { sample, lanes } = this;
    sample.work += work;
    sample.ms += ms;
    const rate = (sample.work / sample.ms) * lanes;
    const seekless = rate >= SEEKLESS_RATE && sample.work >= SEEKLESS_PROOF;
    // The first sample is cut short too, or a job of a few seconds spends too long on one lane.
    const enough = seekless || (round === 0 && sample.work >= FIRST_SAMPLE_WORK);
    if (++sample.steps < lanes || (!enough && sample.ms < SAMPLE_MS * lanes)) return;
    this.sample = { work: 0, ms: 0, steps: 0 };
    if (lanes === this.best.lanes) this.hold(rate);
    else this.judge(rate);
  }

  nextStepMs(): number {
    const { stepMs } = this;
    this.stepMs = Math.min(stepMs * 2, LONGEST_STEP_MS);
    return stepMs;
  }

  private hold(rate: number): void {
    this.best.rate = rate;
    // Another kind of file has begun, such as videos after thumbnails, so the last trial is stale.
    const shifted = rate > this.rateAtLastTrial * SHIFT || rate < this.rateAtLastTrial / SHIFT;
    this.samplesUntilTrial -= shifted ? this.rest / FIRST_REST : 1;
    if (this.samplesUntilTrial > 0) return;
    if (this.trialLanes() === this.lanes) this.climbing = !this.climbing;
    this.use(this.trialLanes());
  }

  private judge(rate: number): void {
    const better = this.climbing
      ? rate > this.best.rate * GAIN || rate >= SEEKLESS_RATE
      : rate * GAIN > this.best.rate;
    if (better) {
      this.best = { lanes: this.lanes, rate };
      this.rest = FIRST_REST;
      if (this.trialLanes() !== this.lanes) return this.use(this.trialLanes());
    }
    this.climbing = !this.climbing;
    this.rest = Math.min(this.rest * 2, LONGEST_REST);
    this.samplesUntilTrial = this.rest;
    this.rateAtLastTrial = this.best.rate;
    this.use(this.best.lanes);
  }

  private trialLanes(): number {
    const { lanes, rate } = this.best;
    if (rate >= SEEKLESS_RATE) return this.climbing ? this.maxLanes : lanes;
    return this.climbing ? Math.min(lanes * 2, this.maxLanes) : Math.ceil(lanes / 2);
  }

  private use(lanes: number): void {
    if (lanes !== this.lanes) this.round++;
    this.lanes = lanes;
  }
}
