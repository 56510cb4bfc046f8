import { setImmediate } from 'node:timers/promises';
import { phone, platform, withPhone } from './harness';

const MINUTE = 60_000;

let events;
let react;

withPhone(() =>
  platform.service.listen(async event => {
    events.push(`${event.action} ${event.jobId}`);
    react?.(event);
  })
);

beforeEach(() => {
  events = [];
  react = null;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

const cancel = { action: 'cancel', label: 'Cancel' };
const message = { jobId: 'job', channel: 'Progress', title: 'DCIM', body: '3 of 9 files' };
const working = {
  ...message,
  working: true,
  percent: 33.3,
  actions: [{ action: 'pause', label: 'Pause' }, cancel]
};
const paused = {
  ...working,
  working: false,
  actions: [{ action: 'resume', label: 'Resume' }, cancel]
};

/** Lets native calls answer while half a second passes. */
async function settle() {
  for (let step = 0; step < 100; step++) {
    await setImmediate();
    jest.advanceTimersByTime(5);
  }
}

async function show(status) {
  void platform.service.show(status);
  await settle();
}

test('a working job has a service, a wake lock and a notification with its progress', async () => {
  const app = phone.launch();
  await show({ ...working, percent: null });
  expect(phone.visible[0].progress.indeterminate).toBe(true);
  await show({ ...working, title: '<b>R&D</b>' });
  expect(phone.visible).toMatchObject([
    {
      title: '<b>R&D</b>',
      body: '3 of 9 files',
      channel: 'Progress',
      ongoing: true,
      progress: { max: 100, current: 33, indeterminate: false }
    }
  ]);
  expect(app).toMatchObject({ awake: true, serviceStarts: 1 });
});

test('a change in the figures alone is shown every ten seconds', async () => {
  const app = phone.launch();
  for (let second = 0; second <= 20; second++) {
    await show({ ...working, body: `${second} files` });
    jest.advanceTimersByTime(500);
  }
  expect(app.notificationUpdates).toBe(3);
  expect(phone.visible[0].body).toBe('20 files');
});

test('timers fire in the background until the stop, which leaves nothing behind', async () => {
  const app = phone.launch();
  await show(working);
  app.setInFront(false);
  const tick = jest.fn();
  setInterval(tick, MINUTE);
  jest.advanceTimersByTime(MINUTE);

  void platform.service.show({ ...working, percent: 99 });
  void platform.service.stop();
  await settle();
  jest.advanceTimersByTime(MINUTE);
  expect(tick).toHaveBeenCalledTimes(1);
  expect([app.service, app.awake, app.tasks.size, phone.visible]).toEqual([null, false, 0, []]);
});

test('a start straight after a stop gets a service that lasts', async () => {
  const app = phone.launch();
  void platform.service.show(working);
  void platform.service.show(paused);
  await show(working);
  expect([app.serviceStarts, app.tasks.size, app.awake]).toEqual([2, 1, true]);
  expect(phone.visible.map(each => Object.keys(each.buttons))).toEqual([['Pause', 'Cancel']]);
});

test('the next job takes over the service in the background', async () => {
  const app = phone.launch();
  await show(working);
  app.setInFront(false);
  await show({ ...working, jobId: 'next' });
  phone.visible[0].buttons.Cancel();
  await settle();
  expect([app.serviceStarts, events]).toEqual([1, ['cancel next']]);
});

test.each([true, false])('buttons and taps are heard once (in front: %s)', async inFront => {
  const app = phone.launch();
  await show(working);
  app.setInFront(inFront);
  phone.visible[0].buttons.Pause();
  expect(app.inFront).toBe(inFront);
  phone.visible[0].tap();
  await settle();
  expect([events, app.inFront]).toEqual([['pause job', 'open job'], true]);
});

test('a paused job lets the phone sleep, and its Resume works after process death', async () => {
  const app = phone.launch();
  await show(working);
  await show(paused);
  expect([app.service, app.awake, app.tasks.size]).toEqual([null, false, 0]);

  await phone.kill();
  react = () => platform.service.show(working);
  phone.visible[0].buttons.Resume();
  await settle();
  expect(events).toEqual(['resume job']);
  expect(phone.app).toMatchObject({ inFront: false, awake: true, serviceStarts: 1 });
  expect(phone.visible).toMatchObject([{ ongoing: true }]);
});

test("Cancel removes a paused job's notification after process death", async () => {
  phone.launch();
  await show(paused);
  await phone.kill();
  react = () => platform.service.stop();
  phone.visible[0].buttons.Cancel();
  await settle();
  expect([events, phone.visible]).toEqual([['cancel job'], []]);
});

test('a tap that came before the JavaScript had loaded opens the job', async () => {
  phone.lastNotifeePress = { notification: { data: message }, pressAction: { id: 'default' } };
  phone.launch();
  await settle();
  expect(events).toEqual(['open job']);
});

test('a service that Android refuses to start asks for a pause', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const app = phone.launch({ inFront: false });
  react = () => platform.service.show(paused);
  await show(working);
  expect([events, app.awake]).toEqual([['timeLimit job'], false]);
  expect(phone.visible[0].buttons).toHaveProperty('Resume');
  expect(String(warn.mock.calls)).toContain('not allowed');
  warn.mockRestore();
});

test('a refused job that ends over a minute later still lets the phone sleep', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const app = phone.launch({ inFront: false });
  await show(working);
  jest.advanceTimersByTime(2 * MINUTE);
  expect([app.tasks.size, app.awake]).toEqual([0, true]);
  void platform.service.stop();
  await settle();
  expect([app.awake, phone.visible]).toEqual([false, []]);
  warn.mockRestore();
});

describe('a result', () => {
  async function announce() {
    phone.launch();
    void platform.service.announce({ ...message, channel: 'Results', title: 'Identical' });
    await settle();
  }

  test.each([false, true])('opens its job on a tap (cold start: %s)', async cold => {
    await announce();
    expect(phone.visible).toMatchObject([{ title: 'Identical', channel: 'Results' }]);
    if (cold) await phone.kill();
    phone.visible[0].tap();
    await settle();
    expect(events).toEqual(['open job']);
  });

  test('is withdrawn when its job runs again', async () => {
    await announce();
    await show(working);
    expect(phone.visible).toMatchObject([{ title: 'DCIM' }]);
  });
});

describe("Android 15's six hours", () => {
  async function workInBackground(minutes) {
    phone.app.mayStartService = true;
    await show(working);
    jest.advanceTimersByTime(minutes * MINUTE);
  }

  test('add up over pauses', async () => {
    phone.launch({ inFront: false });
    await workInBackground(200);
    await show(paused);
    jest.advanceTimersByTime(600 * MINUTE);
    await workInBackground(125);
    expect(events).toEqual([]);
    await workInBackground(5);
    expect(events).toEqual(['timeLimit job']);
  });

  test('start again when the app is opened', async () => {
    const app = phone.launch({ inFront: false });
    await workInBackground(300);
    app.setInFront(true);
    app.setInFront(false);
    await workInBackground(300);
    expect(events).toEqual([]);
  });

  test('do not apply to Android 14', async () => {
    phone.apiLevel = 34;
    phone.launch({ inFront: false });
    await workInBackground(1000);
    expect(events).toEqual([]);
  });
});
