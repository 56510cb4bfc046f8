import type { Activity } from '@/types';

const SPAN_MS = 10_000;
const SHORTEST_SPAN_MS = 400;

interface Reading {
  time: number;
  bytes: number;
  fraction: number | null;
}

/** Speed and time left, over the last few seconds. */
export class Meter {
  private readings: Reading[] = [];

  measure(
    bytes: number,
    fraction: number | null
  ): Pick<Activity, 'bytesPerSecond' | 'secondsLeft'> {
    const time = performance.now();
    this.readings = this.readings.filter(reading => time - reading.time <= SPAN_MS);
    const past = this.readings.filter(reading => time - reading.time >= SHORTEST_SPAN_MS);
    this.readings.push({ time, bytes, fraction });

    const perSecond = (from: Reading, gain: number) => (gain * 1000) / (time - from.time);
    const [first] = past;
    const known = past.find(reading => reading.fraction !== null);
    const pace =
      known && fraction !== null ? perSecond(known, fraction - (known.fraction ?? 0)) : 0;
    return {
      bytesPerSecond: first && bytes > 0 ? perSecond(first, bytes - first.bytes) : null,
      secondsLeft: fraction !== null && pace > 0 ? (1 - fraction) / pace : null
    };
  }
}
