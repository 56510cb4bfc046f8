import { verdictOf } from '@/engine';
import { manifestOf, noise } from '../support/bytes';
import { eventually, phone, pressInShade, withPhone } from './harness';

// Whole jobs through the real store and adapters, with no screen mounted.

let store;
let actions;

withPhone(() => {
  ({ store } = jest.requireActual('@/appStore'));
  actions = jest.requireActual('@/store');
});

const SHOOT = { 'a.jpg': 'a', 'day 1/b.mp4': noise(2_500_000), 'day 1/raw/c.cr3': 'c', z: 'z' };
const MANIFEST = manifestOf(SHOOT);

const jobs = () => actions.selectJobs(store.getState());
const jobBecomes = expected => eventually(() => expect(jobs()[0]).toMatchObject(expected));
const calls = (kind: string) => phone.resolver.calls.filter(call => call.startsWith(kind)).sort();

const phoneRests = () =>
  eventually(() => expect([phone.app.service, phone.app.awake]).toEqual([null, false]));

beforeEach(async () => {
  phone.card.put('Shoot', SHOOT);
  phone.launch();
  await eventually(() => expect(store.getState().jobs._persist.rehydrated).toBe(true));
});

async function pickForHash() {
  phone.choose(phone.card.at('Shoot'));
  await store.dispatch(actions.pickSource());
  phone.choose(phone.usb.root);
  await store.dispatch(actions.createOutput());
}

const startHash = () => pickForHash().then(() => store.dispatch(actions.startHash()));

async function startCompare(left, right, rightProvider = phone.external) {
  phone.choose(left);
  await store.dispatch(actions.pickSide('left'));
  store.dispatch(
    actions.sideChanged({ side: 'right', kind: right.children ? 'folder' : 'manifest' })
  );
  phone.choose(right, rightProvider);
  await store.dispatch(actions.pickSide('right'));
  return store.dispatch(actions.startCompare());
}

/** Starts a hash job, and leaves the app while the first file is being read. */
async function leaveDuringHash() {
  const gate = phone.card.at('Shoot/a.jpg').hold();
  await startHash();
  await eventually(() => expect(gate.reached).toBe(true));
  phone.app.setInFront(false);
  return gate;
}

async function pauseAndKill() {
  const gate = await leaveDuringHash();
  await pressInShade('Pause');
  await eventually(() => expect(phone.visible[0].body).toContain('Pausing'));
  gate.release();
  await phoneRests();
  await phone.kill();
}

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

describe('verdicts', () => {
  test.each([true, false])(
    'pipes with no size are really read (accelerated: %s)',
    async accelerated => {
      store.dispatch(actions.settingsChanged({ accelerated }));
      phone.cloud.stamp = { size: null, modified: null };
      phone.remote.put('Shoot', { ...SHOOT, z: '' });
      await startCompare(phone.card.at('Shoot'), phone.remote.at('Shoot'), phone.cloud);
      await jobBecomes({ state: 'completed', counts: { match: 3, differ: 1, error: 0 } });
    }
  );

  test('a manifest picked through Downloads is left out of its own folder', async () => {
    phone.internal.put('Download/Shoot', { ...SHOOT, 'Shoot.sha256': MANIFEST });
    const folder = phone.internal.at('Download/Shoot');
    await startCompare(folder, folder.children.get('Shoot.sha256'), phone.downloads);
    await jobBecomes({ state: 'completed' });
    expect(verdictOf(jobs()[0])).toBe('identical');
  });

  test('one folder, picked directly and through Downloads, is refused', async () => {
    phone.internal.put('Download/Shoot', SHOOT);
    const folder = phone.internal.at('Download/Shoot');
    await startCompare(folder, folder, phone.downloads);
    await jobBecomes({ state: 'failed', failure: { kind: 'sameSource' } });
  });

  test.each([
    ['the same times', undefined],
    ['no times', { modified: null }],
    ['no sizes', { size: null }]
  ])("a card and another app's view of it, with %s, are not identical", async (_, stamp) => {
    phone.fileManager.stamp = stamp;
    await startCompare(phone.card.at('Shoot'), phone.card.at('Shoot'), phone.fileManager);
    await jobBecomes({ state: 'completed' });
    expect(verdictOf(jobs()[0])).toBe('inconclusive');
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

test('a full drive fails with its own message, and the job resumes once there is room', async () => {
  phone.usb.full = true;
  const id = await startHash();
  await jobBecomes({ state: 'failed', failure: { kind: 'diskFull' } });
  phone.usb.full = false;
  await store.dispatch(actions.resumeJob(id));
  await jobBecomes({ state: 'completed' });
  expect(phone.usb.text('Shoot.sha256')).toBe(MANIFEST);
});

describe('an output that cannot be truncated', () => {
  beforeEach(() => void (phone.external.rejectsTruncate = true));

  test('gets the whole manifest and nothing else', async () => {
    await startHash();
    await jobBecomes({ state: 'completed' });
    expect(phone.usb.text('Shoot.sha256')).toBe(MANIFEST);
  });

  test('still says that it is incomplete when its drive fills up', async () => {
    const gate = await leaveDuringHash();
    phone.usb.full = true;
    gate.release();
    await jobBecomes({ state: 'failed', failure: { kind: 'diskFull' } });
    expect(phone.usb.text('Shoot.sha256')).toMatch(/^# incomplete: .*\n/);
  });
});

test('a lost grant fails as "Storage no longer available"', async () => {
  const gate = await leaveDuringHash();
  phone.resolver.grants.clear();
  gate.release();
  await jobBecomes({ state: 'failed', error: 'Storage no longer available' });
});

test('deleting a job releases the grants that no current pick uses', async () => {
  const id = await startHash();
  await jobBecomes({ state: 'completed' });
  const { source } = jobs()[0];
  expect(phone.resolver.grants.size).toBe(2);
  await store.dispatch(actions.deleteJob(id));
  expect([...phone.resolver.grants]).toEqual([source.uri]);
});
