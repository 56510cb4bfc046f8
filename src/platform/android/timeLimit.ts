import { AppState, Platform } from 'react-native';

const ANDROID_15 = 35;
const MINUTE_MS = 60_000;

/** Half an hour short of Android's six, so that the files in flight can finish. */
const ALLOWED_MINUTES = 330;

/**
 * Android 15 ends an app whose data-sync service has run for six hours, over any number of jobs,
 * since the app was last in front. Notifee does not pass on the system's warning, so this counts.
 */
export class TimeLimit {
  private minutes = 0;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly onReached: () => void) {
    AppState.addEventListener('change', state => {
      if (state === 'active') this.minutes = 0;
    });
  }

  start(): void {
    if (Number(Platform.Version) < ANDROID_15) return;
    this.timer ??= setInterval(() => {
      if (AppState.currentState !== 'active') this.minutes++;
      if (this.minutes >= ALLOWED_MINUTES) this.onReached();
    }, MINUTE_MS);
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }
}
