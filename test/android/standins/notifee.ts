import { setImmediate } from 'node:timers';
import type { Phone } from './phone';
import type { AppProcess } from './process';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const [PRESS, ACTION_PRESS, DELIVERED] = [1, 2, 3];
const DATA_SYNC = 1;
const EVENT_TASK_MS = 60_000;

const fromHtml = (html: string) =>
  html.replace(/<[^>]*>/g, '').replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

function deliver(app: AppProcess, type: number, detail: object) {
  if (app.inFront) app.emit(EVENT, { type, detail });
  else app.runTask(EVENT, { type, detail }, { timeout: EVENT_TASK_MS });
}

/** Notifee's native module and its foreground service. */
export function notifee(phone: Phone, app: AppProcess) {
  const { shade } = phone;
  let stopping = false;

  function post(notification) {
    const { id, title, body, android } = notification;
    const presser = (type: number, pressAction) => () => {
      const detail = { notification, pressAction };
      phone.lastNotifeePress = detail;
      if (android.autoCancel) shade.delete(id);
      const target = phone.app ?? phone.launch({ inFront: false });
      target.mayStartService = true;
      if (pressAction.launchActivity) target.setInFront(true);
      deliver(target, type, detail);
    };
    shade.set(id, {
      title: fromHtml(title),
      body: fromHtml(body),
      channel: phone.channels.get(android.channelId),
      progress: android.progress,
      ongoing: android.ongoing,
      tap: presser(PRESS, android.pressAction),
      buttons: Object.fromEntries(
        (android.actions ?? []).map(action => [
          fromHtml(action.title),
          presser(ACTION_PRESS, action.pressAction)
        ])
      )
    });
  }

  function endService() {
    shade.delete(app.service?.id);
    app.service = null;
  }

  function startService(notification) {
    if (stopping) phone.problems.push('The service was started while it was stopping');
    if (app.service) {
      if (app.service.id === notification.id) post(notification);
      return;
    }
    if (!app.inFront && !app.mayStartService) {
      throw new Error('startForegroundService() not allowed due to mAllowStartForeground false');
    }
    if (String(notification.android.foregroundServiceTypes) !== String(DATA_SYNC)) {
      phone.problems.push("The service's type is not the manifest's");
    }
    const service = { id: notification.id };
    app.service = service;
    app.mayStartService = false;
    app.serviceStarts++;
    post(notification);
    // The task starts some time after the call has resolved.
    const onFinish = () => app.service === service && endService();
    setImmediate(() => app.runTask(SERVICE_TASK, { notification }, { onFinish }));
  }

  return {
    ANDROID_API_LEVEL: phone.apiLevel,
    addListener() {},
    removeListeners() {},
    ...app.calls({
      createChannel: ({ id, name }) => void phone.channels.set(id, name),
      displayNotification(notification) {
        app.notificationUpdates++;
        if (notification.android.asForegroundService) startService(notification);
        else post(notification);
        deliver(app, DELIVERED, { notification });
      },
      cancelAllNotificationsWithIds(ids: string[]) {
        for (const id of ids) if (id !== app.service?.id) shade.delete(id);
      },
      stopForegroundService() {
        stopping = true;
        app.afterSystemDelay(() => {
          stopping = false;
          endService();
        });
      },
      getInitialNotification() {
        const press = phone.lastNotifeePress;
        phone.lastNotifeePress = null;
        return press;
      }
    })
  };
}
