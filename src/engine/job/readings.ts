import type { Reading } from '@/types';

const HOUR_MS = 60 * 60 * 1000;

/** Whether a reading is new enough to speak for a drive as it is at `now`. */
export const isRecent = (readAt: number, now: number) => Math.abs(now - readAt) <= HOUR_MS;

export const joinReadings = (a: Reading | undefined, b: Reading): Reading =>
  a
    ? {
        ...b,
        first: Math.min(a.first, b.first),
        last: Math.max(a.last, b.last),
        fromDrive: a.fromDrive && b.fromDrive
      }
    : b;

/** The time from the first read to the last, if it is over a day. */
export function longSpanOf(readings: Reading[]): Reading | null {
  const whole = readings.reduce<Reading | undefined>(joinReadings, undefined);
  return whole && whole.last - whole.first > 24 * HOUR_MS ? whole : null;
}

/** Adds up the reads of one folder. */
export class ReadingTally {
  private first = Infinity;
  private last = -Infinity;
  private fromDrive = true;

  get reading(): Reading | undefined {
    const { first, last, fromDrive } = this;
    return first === Infinity ? undefined : { first, last, fromDrive };
  }

  /** An empty file has no bytes that a cache could hold, so it says nothing either way. */
  add({ size, readAt }: { size: number | null; readAt?: number }, fromDrive: boolean): void {
    if (size === 0 || readAt === undefined) return;
    if (readAt < this.first) this.first = readAt;
    if (readAt > this.last) this.last = readAt;
    this.fromDrive &&= fromDrive;
  }
}
