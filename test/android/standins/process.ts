import { setImmediate } from 'node:timers/promises';
import { asyncStorage } from './asyncStorage';
import { fileModules } from './fileSystem';
import { notifee } from './notifee';
import { notificationModules } from './notifications';
import type { Phone } from './phone';
import { samesumNative } from './samesumNative';
import { Timers } from './timers';

const APP_STATE = 'react-native/Libraries/AppState/AppState';
const never = new Promise(() => {});

/** One life of the app: fresh JavaScript modules over stand-ins for the native ones. */
export class AppProcess {
  alive = true;
  awake = false;
  service: { id: string } | null = null;
  serviceStarts = 0;
  notificationUpdates = 0;
  /** A press on a notification lets an app in the background start a service. */
  mayStartService = false;
  onDeath: () => unknown = () => {};
  readonly expoModules;
  readonly tasks = new Map<number, () => unknown>();

  private lastTaskId = 0;
  private readonly reactNative;
  private readonly timers = new Timers(() => this.alive && (this.inFront || this.tasks.size > 0));

  constructor(
    phone: Phone,
    public inFront: boolean
  ) {
    jest.resetModules();
    jest.doMock(APP_STATE, () => jest.requireActual(APP_STATE));
    this.reactNative = jest.requireActual('react-native');
    for (const [name, value] of Object.entries(this.reactNativeModules(phone))) {
      Object.defineProperty(this.reactNative.NativeModules, name, { value, configurable: true });
    }

    this.expoModules = {
      SamesumNative: { cores: 4, ...this.calls(samesumNative(phone, this)) },
      ...fileModules(phone, this),
      ...notificationModules(phone, this),
      ExpoClipboard: this.calls({
        getStringAsync: () => phone.clipboard,
        setStringAsync: (text: string) => Boolean((phone.clipboard = text))
      }),
      ExpoGo: null
    };
    const core = jest.requireMock('expo-modules-core');
    for (const lookup of ['requireNativeModule', 'requireOptionalNativeModule']) {
      const preset = core[lookup];
      core[lookup] = name => (name in this.expoModules ? this.expoModules[name] : preset(name));
    }
  }

  /** An asynchronous native function. It runs later, and never answers a dead process. */
  call(body) {
    return async (...args) => {
      await setImmediate();
      if (!this.alive) return never;
      const [outcome] = await Promise.allSettled([(async () => body(...args))()]);
      if (!this.alive) return never;
      if (outcome.status === 'fulfilled') return outcome.value ?? null;
      const message = `Call to function has been rejected.\n→ Caused by: ${outcome.reason.message}`;
      throw Object.assign(new Error(message), { code: 'ERR_UNEXPECTED' });
    };
  }

  calls(bodies: object) {
    return Object.fromEntries(Object.entries(bodies).map(([key, body]) => [key, this.call(body)]));
  }

  emit(event: string, payload: object) {
    this.reactNative.DeviceEventEmitter.emit(event, payload);
  }

  setInFront(inFront: boolean) {
    this.inFront = inFront;
    this.emit('appStateDidChange', { app_state: this.appState });
    this.timers.catchUp();
  }

  /** At its time-out a task stops keeping timers alive, though its JavaScript is not told. */
  runTask(key: string, data: object, { timeout = 0, onFinish = (): unknown => null }) {
    if (!this.alive) return;
    const id = ++this.lastTaskId;
    this.tasks.set(id, onFinish);
    if (timeout) this.afterSystemDelay(() => this.finishTask(id), timeout);
    this.reactNative.AppRegistry.startHeadlessTask(id, key, data);
    this.timers.catchUp();
  }

  afterSystemDelay(action: () => void, ms = 20) {
    this.timers.setSystemTimeout(() => this.alive && action(), ms);
  }

  async die() {
    this.alive = false;
    await this.onDeath();
    // Promises that were already settled run their course against the dead timers.
    await setImmediate();
    this.timers.uninstall();
  }

  private finishTask(id: number) {
    this.tasks.get(id)?.();
    this.tasks.delete(id);
  }

  private get appState() {
    return this.inFront ? 'active' : 'background';
  }

  private reactNativeModules(phone: Phone) {
    const constants = this.reactNative.NativeModules.PlatformConstants.getConstants();
    return {
      NotifeeApiModule: notifee(phone, this),
      RNCAsyncStorage: asyncStorage(phone, this),
      PlatformConstants: { getConstants: () => ({ ...constants, Version: phone.apiLevel }) },
      PermissionsAndroid: this.calls({
        checkPermission: () => phone.apiLevel >= 29 && phone.mediaLocation.granted,
        requestPermission: () =>
          phone.apiLevel >= 29 ? phone.mediaLocation.request(this) : 'never_ask_again'
      }),
      AppState: {
        getConstants: () => ({ initialAppState: this.appState }),
        getCurrentAppState: answer => answer({ app_state: this.appState })
      },
      HeadlessJsTaskSupport: { notifyTaskFinished: (id: number) => this.finishTask(id) }
    };
  }
}
