import { nextTask } from './nextTask';

// On Android a timer waits for the next frame, so shorter slices would spend half the time idle.
const SLICE_MS = 25;

let sliceStart = 0;

/** Lets taps and frames through during long work. */
export async function yieldToUi(): Promise<void> {
  if (Math.abs(performance.now() - sliceStart) < SLICE_MS) return;
  await nextTask();
  sliceStart = performance.now();
}
