import { eventually, phone, pressInShade } from './harness';
import {
  actions,
  calls,
  jobBecomes,
  jobs,
  leaveDuringHash,
  MANIFEST,
  pauseAndKill,
  phoneRests,
  pickForHash,
  SHOOT,
  startCompare,
  startHash,
  store,
  withJobs
} from './jobs';

withJobs();

describe('provider calls', () => {
  function expectAtMostTwoListings() {
    const listings = calls('list');
    expect(listings).toContain('list Shoot/day 1/raw');
    expect(listings.filter((call, index) => call === listings[index + 2])).toEqual([]);
  }

  test.each([true, false])('a hash opens each file once (accelerated: %s)', async accelerated => {
    store.dispatch(actions.settingsChanged({ accelerated }));
    await startHash();
    await jobBecomes({ state: 'completed' });
    expect(phone.usb.text('Shoot.sha256')).toBe(MANIFEST);
    expect(calls('open:r Shoot/')).toEqual(Object.keys(SHOOT).map(path => `open:r Shoot/${path}`));
    expectAtMostTwoListings();
    await eventually(() => expect(phone.resolver.descriptors.size).toBe(0));
  });

  test('small files cross to Kotlin in batches', async () => {
    phone.card.put('Shoot', Object.fromEntries(Array.from({ length: 400 }, (_, at) => [at, 'x'])));
    await startHash();
    await jobBecomes({ state: 'completed', filesDone: 404 });
    expect(phone.hashCalls).toBeLessThan(40);
  });

  test('a compare opens no file that is on one side or differs in size', async () => {
    phone.usb.put('Copy', { 'a.jpg': 'a', 'day 1/b.mp4': 'cut short', extra: 'x' });
    await startCompare(phone.card.at('Shoot'), phone.usb.at('Copy'));
    await jobBecomes({
      state: 'completed',
      counts: { match: 1, differ: 1, leftOnly: 2, rightOnly: 1 }
    });
    expect(calls('open')).toEqual(['open:r Copy/a.jpg', 'open:r Shoot/a.jpg']);
    expectAtMostTwoListings();
  });
});

describe('in the background', () => {
  test('a job ends with its result, and lets the phone rest', async () => {
    const gate = await leaveDuringHash();
    expect(phone.app.awake).toBe(true);
    gate.release();
    await phoneRests();
    expect(phone.usb.text('Shoot.sha256')).toBe(MANIFEST);
    expect([...phone.shade.keys()]).toEqual([jobs()[0].id]);
  });

  test('Resume completes a paused job after process death', async () => {
    await pauseAndKill();
    await pressInShade('Resume');
    await jobBecomes({ state: 'completed' });
    await phoneRests();
    expect([phone.usb.text('Shoot.sha256'), phone.app.inFront]).toEqual([MANIFEST, false]);
  });

  test('Cancel marks the output of a paused job after process death', async () => {
    await pauseAndKill();
    await pressInShade('Cancel');
    await jobBecomes({ state: 'cancelled' });
    await eventually(() => expect(phone.usb.text('Shoot.sha256')).toContain('# incomplete'));
    await eventually(() => expect(phone.visible).toEqual([]));
  });

  test('Resume reads nothing once media location has been withdrawn', async () => {
    await pauseAndKill();
    phone.mediaLocation.granted = false;
    phone.resolver.calls = [];
    await pressInShade('Resume');
    await jobBecomes({ state: 'paused', pausedBy: 'mediaLocation' });
    await phoneRests();
    expect(calls('open')).toEqual([]);
  });

  test('a job whose service Android refuses is paused, not frozen', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await pickForHash();
    phone.app.setInFront(false);
    await store.dispatch(actions.startHash());
    await jobBecomes({ state: 'paused', pausedBy: 'timeLimit' });
    await phoneRests();
    expect(phone.visible).toHaveLength(1);
    warn.mockRestore();
  });
});

test('a lost grant fails as "Storage no longer available"', async () => {
  const gate = await leaveDuringHash();
  phone.resolver.grants.clear();
  gate.release();
  await jobBecomes({ state: 'failed', error: 'Storage no longer available' });
});

test('a deleted job keeps its grants for Undo, then releases those that no pick uses', async () => {
  const id = await startHash();
  await jobBecomes({ state: 'completed' });
  const { source } = jobs()[0];
  await store.dispatch(actions.deleteJob(id));
  expect(phone.resolver.grants.size).toBe(2);
  await store.dispatch(actions.forgetDeletedJob());
  expect([...phone.resolver.grants]).toEqual([source.uri]);
});
