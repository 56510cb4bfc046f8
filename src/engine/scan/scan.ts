import type { Activity, Failure, JobRequest, Progress } from '@/types';
import { Stopped, type JobControl } from '../control';
import { failureOf } from '../failure';
import { precedes } from '../paths';
import type { Host } from '../ports';
import { movedPlan } from '../review/moved';
import { review } from '../review/review';
import { openSides } from '../sides/open';
import { Meter } from './meter';
import { pairsOf, Pipeline } from './pipeline';
import { comparePlan, hashPlan } from './plan';

const REPORT_MS = 250;
/** A job that reads more files a millisecond than this ends before a survey would pay off. */
const UNSURVEYED_PACE = 10;
const UNSURVEYED_MS = 1000;

export interface Outcome {
  state: 'completed' | 'paused' | 'cancelled' | 'failed';
  progress: Progress;
  failure: Failure | null;
}

export type Observer = (progress: Progress, activity: Activity) => void;

/** One run of a job, from its picks to its result log. It reports every 250 ms. */
export class Scan {
  private readonly began = performance.now();
  private readonly meter = new Meter();
  private pipeline: Pipeline | null = null;
  private phase: Activity['phase'] = 'preparing';

  constructor(
    private readonly request: JobRequest,
    private readonly before: Progress,
    private readonly host: Host,
    private readonly control: JobControl
  ) {}

  async run(observe: Observer): Promise<Outcome> {
    const tick = () => {
      this.considerSurvey();
      const progress = this.progress();
      observe(progress, this.activity(progress));
      timer = setTimeout(tick, REPORT_MS);
    };
    let timer = setTimeout(tick, REPORT_MS);
    try {
      return { state: 'completed', progress: await this.complete(), failure: null };
    } catch (error) {
      const progress = this.progress();
      if (this.control.request === 'cancel') return { state: 'cancelled', progress, failure: null };
      if (error instanceof Stopped) return { state: 'paused', progress, failure: null };
      return { state: 'failed', progress, failure: failureOf(error) };
    } finally {
      clearTimeout(timer);
      this.control.end();
    }
  }

  private async complete(): Promise<Progress> {
    const { request, host, control } = this;
    const sides = await control.unlessCancelled(openSides(request, host.storage, control));
    const plan = this.findsMoved
      ? await control.unlessCancelled(movedPlan(pairsOf(sides, control)))
      : request.type === 'hash'
        ? hashPlan
        : comparePlan;
    const pipeline = new Pipeline(this.before, sides, plan, host, control);
    this.pipeline = pipeline;
    this.phase = 'rechecking';
    await pipeline.run();

    this.phase = 'finishing';
    // A drive on its way out can answer with short listings before anything fails.
    await control.unlessCancelled(
      Promise.all([sides.left, sides.right].map(({ root }) => root?.assertPresent()))
    );
    const findings = await review(request, pipeline, host.pages, control);
    const progress = this.progress();
    return {
      ...progress,
      fraction: 1,
      notices: [...findings, ...progress.notices],
      earlierLogs: []
    };
  }

  private get findsMoved(): boolean {
    return this.request.type === 'compare' && this.request.findMoved;
  }

  private considerSurvey(): void {
    const { pipeline } = this;
    const ms = performance.now() - this.began;
    // Finding moved files has listed everything twice already.
    if (!pipeline?.window.isFull || this.findsMoved || ms < UNSURVEYED_MS) return;
    if (pipeline.window.filesRead < ms * UNSURVEYED_PACE) pipeline.survey();
  }

  private progress(): Progress {
    const { pipeline, before } = this;
    const elapsedMs = before.elapsedMs + Math.round(performance.now() - this.began);
    // Until the new log has caught up with the old one, the old one is the better record.
    if (!pipeline || this.isRechecking(pipeline)) return { ...before, elapsedMs };

    const { tally, total, window, badLines } = pipeline;
    const { left, right } = pipeline.sides;
    return {
      cursor: tally.cursor,
      filesTotal: total && total.paths,
      filesDone: tally.total,
      bytesTotal: total && Math.max(total.bytes, window.done.bytes),
      bytesDone: window.done.bytes,
      fraction: pipeline.fraction,
      elapsedMs,
      counts: { ...tally.counts, error: tally.counts.error + badLines },
      skipped: this.request.type === 'hash' ? [...tally.skipped] : [],
      notices: [...left.source.notices(), ...right.source.notices(), ...tally.filterNotices()],
      log: pipeline.log.publish(),
      earlierLogs: pipeline.earlier.reachingPast(tally.cursor)
    };
  }

  private isRechecking({ tally, window }: Pipeline): boolean {
    const reads = window.filesRead > 0 || (window.nextPath !== undefined && !window.hasReady);
    if (this.phase === 'rechecking' && (reads || !precedes(tally.cursor, this.before.cursor))) {
      this.phase = 'reading';
    }
    return this.phase === 'rechecking';
  }

  private activity({ fraction, filesTotal }: Progress): Activity {
    const { pipeline, phase } = this;
    return {
      phase,
      currentPath: pipeline && (pipeline.window.nextPath ?? (pipeline.tally.cursor || null)),
      filesFound: filesTotal ?? pipeline?.found.paths ?? 0,
      ...this.meter.measure(pipeline?.window.bytesRead ?? 0, phase === 'reading' ? fraction : null)
    };
  }
}
