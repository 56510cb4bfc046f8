import { setTimeout } from 'node:timers/promises';
import type { Storage } from '@/engine';
import type { Platform } from '@/store/ports';
import { Phone } from './standins/phone';
import type { AppProcess } from './standins/process';
import type { Entry } from './standins/volume';

export let phone: Phone;

/** The Android adapters of the running process. */
export let platform: Platform;

/** Gives each test a new phone. `boot` runs at the start of each process. */
export function withPhone(boot: (app: AppProcess) => unknown = () => {}) {
  beforeEach(() => {
    phone = new Phone(app => {
      ({ platform } = jest.requireActual('@/platform'));
      boot(app);
    });
  });

  afterEach(async () => {
    await phone.kill();
    expect(phone.problems).toEqual([]);
  });
}

/** The URI that a picker would give. */
export const picked = (entry: Entry, provider = phone.external) =>
  phone.resolver.grant(provider, entry);

export async function writeText(storage: Storage, uri: string, text: string) {
  const writer = await storage.write(uri);
  await writer.write(Buffer.from(text));
  await writer.commit();
}

/** Retries an expectation on Node's own timers, since the app's stop in the background. */
export async function eventually<T>(expectation: () => T): Promise<T> {
  const deadline = Date.now() + 180_000;
  for (;;) {
    try {
      return expectation();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(10);
    }
  }
}

export const pressInShade = (label: string) =>
  eventually(() => phone.visible.find(({ buttons }) => buttons[label]).buttons[label]).then(press =>
    press()
  );
