// On Android a timer waits for the next frame, so shorter slices would spend half the time idle.
const SLICE_MS = 25;

let sliceStart = 0;
let nextTask = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** For a host whose timers slow down or stop in the background. A bare promise would not do. */
export function setNextTask(wait: () => Promise<void>): void {
  nextTask = wait;
}

/** Lets taps and frames through during long work. */
export async function yieldToUi(): Promise<void> {
  if (Math.abs(performance.now() - sliceStart) < SLICE_MS) return;
  await nextTask();
  sliceStart = performance.now();
}
