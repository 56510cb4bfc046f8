import type { Phone } from './phone';
import type { AppProcess } from './process';

const LOADED_BUT_UNUSED = [
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationsHandlerModule',
  'ExpoTopicSubscriptionModule'
];

const withEvents = (functions: object) =>
  Object.assign(new globalThis.expo.NativeModule(), functions);

/** The native modules of expo-notifications. */
export function notificationModules(phone: Phone, app: AppProcess) {
  // Android reports notifications as off before the first question, which Expo calls `denied`.
  const permission = (granted: boolean) => ({ granted, status: granted ? 'granted' : 'denied' });

  function scheduleNotificationAsync(identifier: string, content, trigger) {
    phone.shade.set(identifier, {
      title: content.title,
      body: content.body,
      channel: phone.channels.get(trigger?.channelId),
      buttons: {},
      tap() {
        const response = { notification: { request: { identifier, content } } };
        phone.shade.delete(identifier);
        phone.lastExpoResponse = response;
        if (!phone.app) return void phone.launch();
        phone.app.setInFront(true);
        const emitter = phone.app.expoModules.ExpoNotificationsEmitter;
        emitter.emit('onDidReceiveNotificationResponse', response);
      }
    });
    return identifier;
  }

  return {
    ...Object.fromEntries(LOADED_BUT_UNUSED.map(name => [name, withEvents({})])),
    ExpoNotificationScheduler: app.calls({ scheduleNotificationAsync }),
    ExpoNotificationPresenter: app.calls({
      dismissNotificationAsync: (identifier: string) => void phone.shade.delete(identifier)
    }),
    ExpoNotificationChannelManager: app.calls({
      setNotificationChannelAsync: (id: string, { name }) => void phone.channels.set(id, name)
    }),
    ExpoNotificationPermissionsModule: app.calls({
      getPermissionsAsync: () => permission(phone.notifications.granted),
      requestPermissionsAsync: () => permission(phone.notifications.request(app) === 'granted')
    }),
    ExpoNotificationsEmitter: withEvents({
      getLastNotificationResponse: () => phone.lastExpoResponse,
      clearLastNotificationResponse: () => (phone.lastExpoResponse = null)
    }),
    NotificationsServerRegistrationModule: app.calls({ getRegistrationInfoAsync: () => null }),
    ExpoPushTokenManager: withEvents({
      getDevicePushTokenAsync: () => phone.problems.push('A push token was requested')
    })
  };
}
