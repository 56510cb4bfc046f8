import { setImmediate } from 'node:timers/promises';
import { AsyncStorageStandIn } from '../../standins/asyncStorage';
import { AppProcess } from './process';
import { camera, downloads, externalStorage, thirdParty, type Provider } from './providers';
import { Resolver } from './resolver';
import { Volume, type Entry } from './volume';

interface Notification {
  title: string;
  body: string;
  channel: string | undefined;
  progress?: { max: number; current: number; indeterminate: boolean };
  ongoing?: boolean;
  tap(): void;
  buttons: Record<string, () => void>;
}

class Permission {
  granted = true;
  /** What the user answers in Android's dialog. */
  userAllows = true;
  dialogs = 0;

  request(app: AppProcess) {
    if (this.granted) return 'granted';
    if (!app.inFront) throw new Error('Tried to use permissions API with no Activity');
    // Android shows its dialog twice at most.
    if (this.dialogs < 2) {
      this.dialogs++;
      this.granted = this.userAllows;
    }
    if (this.granted) return 'granted';
    return this.dialogs < 2 ? 'denied' : 'never_ask_again';
  }
}

/** Everything that outlives the app's process. */
export class Phone {
  apiLevel = 36;
  app: AppProcess | null = null;

  readonly internal = new Volume('primary', 'Internal storage');
  readonly card = new Volume('1234-5678', 'SD card', '179,65');
  readonly usb = new Volume('9ABC-DEF0', 'USB drive', '8,97', true);
  readonly remote = new Volume('remote');
  readonly cache = new Volume('cache');

  readonly external = externalStorage([this.internal, this.card, this.usb]);
  readonly downloads = downloads(this.internal);
  readonly camera = camera(this.remote);
  readonly cloud = thirdParty('Cloud', this.remote);
  readonly fileManager = thirdParty('Files', this.card);

  readonly mediaLocation = new Permission();
  readonly notifications = new Permission();
  readonly resolver = new Resolver(
    [this.external, this.downloads, this.camera, this.cloud, this.fileManager],
    () => this.apiLevel >= 29 && !this.mediaLocation.granted
  );

  readonly database = new AsyncStorageStandIn();
  readonly channels = new Map<string, string>();
  readonly shade = new Map<string, Notification>();
  readonly shared: { name: string; mimeType: string; text: string }[] = [];
  readonly synced: string[] = [];
  /** What would have crashed or frozen the app. Every test ends by expecting none. */
  readonly problems: string[] = [];
  clipboard = '';
  hashCalls = 0;
  lastNotifeePress = null;
  lastExpoResponse = null;

  readonly choices: ({ provider: Provider; entry: Entry } | Error | null)[] = [];

  /** The notifications that the user can see. */
  get visible() {
    return this.notifications.granted ? [...this.shade.values()].filter(each => each.channel) : [];
  }

  /** What the next picker ends with; null is Back. In the create picker, a folder means "here". */
  choose(entry: Entry | Error | null, provider = this.external) {
    this.choices.push(entry instanceof Error ? entry : entry && { provider, entry });
  }

  /** A picker is another app's screen. Its answer comes just before this app is back in front. */
  async showPicker(app: AppProcess) {
    if (this.choices.length === 0) this.problems.push('An unexpected picker opened');
    const choice = this.choices.shift();
    app.setInFront(false);
    await setImmediate();
    void setImmediate().then(() => app.alive && app.setInFront(true));
    if (choice instanceof Error) throw choice;
    return choice;
  }

  /** `boot` loads the JavaScript that every new process starts with. */
  constructor(private readonly boot: (app: AppProcess) => void) {}

  launch({ inFront = true } = {}) {
    this.app = new AppProcess(this, inFront);
    this.boot(this.app);
    return this.app;
  }

  async kill() {
    const { app } = this;
    if (!app) return;
    this.app = null;
    this.shade.delete(app.service?.id);
    this.resolver.descriptors.clear();
    this.lastNotifeePress = this.lastExpoResponse = null;
    await app.die();
  }
}
