import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
  type EventDetail
} from '@notifee/react-native';
import type { JobStatus, ServiceEvent } from '@/store/ports';
import { native } from './native';

// The ongoing notification and its foreground service. Notifee is archived, so no other file uses it.

const CHANNEL = 'progress';

/** Android removes the service's notification some time after a stop, so a pause has its own. */
const WORKING = 'working';
const PAUSED = 'paused';

/**
 * Notifee resolves a stop before the service has seen it. A start that arrives in between is taken
 * for an update, and Android ends an app whose service never enters the foreground.
 */
const STOP_SETTLES_MS = 250;

const ACTIONS: Partial<Record<string, ServiceEvent['action']>> = {
  default: 'open',
  pause: 'pause',
  resume: 'resume',
  cancel: 'cancel'
};

let channelName: string | undefined;

/** Null unless a job is working. */
let taskEnders: (() => void)[] | null = null;

/** In the background, timers fire only while one of Notifee's tasks is pending. */
const untilStopped = () => new Promise<void>(end => (taskEnders ? taskEnders.push(end) : end()));

/** Notifee reads its text as HTML. */
const asText = (text: string) => text.replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`);

/** A working status starts or updates the service, and rejects if Android refuses to start it. */
export async function display(status: JobStatus): Promise<void> {
  const { jobId, channel, title, body, working, percent, actions } = status;
  if (channel !== channelName) {
    await notifee.createChannel({
      id: CHANNEL,
      name: channel,
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false
    });
    channelName = channel;
  }

  if (working) taskEnders ??= [];
  await notifee.displayNotification({
    id: working ? WORKING : PAUSED,
    title: asText(title),
    body: asText(body),
    data: { jobId },
    android: {
      channelId: CHANNEL,
      // The expo-notifications config plugin makes this drawable.
      smallIcon: 'notification_icon',
      asForegroundService: working,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
      ongoing: working,
      autoCancel: false,
      onlyAlertOnce: true,
      progress: {
        max: 100,
        current: Math.floor(percent ?? 0),
        indeterminate: working && percent === null
      },
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: actions.map(({ action, label }) => ({
        title: asText(label),
        pressAction: { id: action }
      }))
    }
  });
}

export const removePaused = () => notifee.cancelDisplayedNotification(PAUSED);

export async function stopService(): Promise<void> {
  if (!taskEnders) return;
  await notifee.stopForegroundService();
  await native.sleep(STOP_SETTLES_MS);
  taskEnders.forEach(end => end());
  taskEnders = null;
}

export function listen(handle: (event: ServiceEvent) => Promise<void>): void {
  async function onPress({ notification, pressAction }: EventDetail) {
    const jobId = notification?.data?.jobId;
    const action = pressAction && ACTIONS[pressAction.id];
    if (typeof jobId === 'string' && action) await handle({ jobId, action });
  }

  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await onPress(detail);
    // A job whose service was refused has timers only during this task, which lasts a minute at most.
    else if (type === EventType.DELIVERED && detail.notification?.id === PAUSED)
      await untilStopped();
  }

  notifee.registerForegroundService(untilStopped);
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  // A tap that starts the app may come before any listener. Notifee keeps button presses here too,
  // but those always arrive as events, and must not be obeyed twice.
  notifee
    .getInitialNotification()
    .then(initial => (initial?.pressAction?.id === 'default' ? onPress(initial) : undefined))
    .catch(console.warn);
}
