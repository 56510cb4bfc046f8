import { isFinished, isUnderWay } from '@/engine';
import * as app from '@/store';
import { delay, forever, launch, until, useVirtualTime, wait } from '../support/app';
import { manifestOf, manyFiles } from '../support/bytes';
import { WRITES } from './scenarios';

useVirtualTime();

// Two pages, so that a write can stop between two whole lines.
const FILES = manyFiles(520);
const WHOLE = manifestOf(FILES);
const OUTPUT = 'usb/out.sha256';
const LATE_FILE = `sd/card/${Object.keys(FILES).sort()[510]}`;

const passesForWhole = text => /^\w{64} {2}/m.test(text) && !/^# incomplete: /m.test(text);

/** Each starts a hash job, and takes it to the write of its manifest in another way. */
const ENDINGS = {
  'the final write': async () => {},
  Cancel: (phone, id) => phone.store.dispatch(app.cancelJob(id)),
  async 'Cancel on a paused job'(phone, id) {
    await phone.store.dispatch(app.pauseJob(id));
    while (phone.job(id) && isUnderWay(phone.job(id))) await delay(20);
    await phone.store.dispatch(app.cancelJob(id));
  }
};

/** Each happens at one write, and says whether the process has ended. */
const MISHAPS = {
  'a crash': () => true,
  'a crash halfway': ({ tear }) => (tear(), true),
  'a pulled drive': ({ phone }) => void phone.storage.unplugged.add('usb'),
  Cancel: ({ phone, id }) => void phone.store.dispatch(app.cancelJob(id)),
  'Delete, then a crash'({ phone, id }) {
    void phone.store.dispatch(app.deleteJob(id));
    return delay(500).then(() => true);
  }
};

async function runWithMishap(seeks, ending, mishap, at) {
  let phone = await launch();
  const { storage, history } = phone;
  storage.seeks = seeks;
  let writes = -Infinity;
  let dead = false;
  storage.before = history.before = async (operation, target, tear) => {
    const id = phone.jobs()[0]?.id;
    if (operation === 'read' && target === LATE_FILE) {
      writes = 0;
      void ending(phone, id);
      await delay(100);
    }
    const isOutput = target === OUTPUT;
    if (!dead && WRITES.includes(operation) && writes++ === at)
      dead = await mishap({ phone, id, tear: () => isOutput && tear?.() });
    if (dead) await forever();
  };
  await phone.hash(storage.folder('sd/card', FILES), storage.file(OUTPUT));
  await until(() => writes >= 0);
  await wait(3000);
  jest.clearAllTimers();
  storage.before = history.before = () => {};
  phone = await launch(phone);
  return { phone, happened: writes > at };
}

/** A cut manifest either says so itself, or has a job that cannot go without a warning. */
function expectNoSilentCut(phone) {
  const text = phone.storage.text(OUTPUT);
  const [job] = phone.jobs();
  if (job?.state === 'completed') expect(text).toBe(WHOLE);
  if (text === WHOLE || !passesForWhole(text)) return;
  expect(phone.storage.seeks).toBe(false);
  expect(job && !isFinished(job) && job.outputState).toBe('unmarked');
}

describe.each([true, false])('an output that can seek: %s', seeks => {
  describe.each(Object.entries(ENDINGS))('%s', (_, ending) => {
    test.each(Object.entries(MISHAPS))('crossed with %s at each write', async (_, mishap) => {
      let at = 0;
      for (let happened = true; happened; at++) {
        let phone;
        ({ phone, happened } = await runWithMishap(seeks, ending, mishap, at));
        expectNoSilentCut(phone);
        const id = phone.jobs()[0]?.id;
        // First with the drive still out, if it was pulled.
        await phone.act(app.cancelJob(id));
        expectNoSilentCut(phone);
        await phone.act(app.deleteJob(id), 'no');
        await phone.act(app.clearHistory());
        expectNoSilentCut(phone);
        phone.storage.unplugged.clear();
        await phone.act(app.cancelJob(id));
        expect(phone.jobs().every(isFinished)).toBe(true);
        expectNoSilentCut(phone);
      }
      expect(at).toBeGreaterThan(6);
    });
  });
});

test.each(['read', 'truncate', 'append', 'cover', 'commit'])(
  'an output that stalls in %s holds up neither Cancel nor the queue',
  async stalled => {
    const { storage, hash, act, ended } = await launch();
    const card = storage.folder('sd/card', manyFiles(3));
    let hashed = false;
    storage.before = (operation, uri) => {
      hashed ||= operation === 'read' && uri.startsWith('sd/');
      return hashed && operation === stalled && uri === OUTPUT && forever();
    };
    const first = await hash(card, storage.file(OUTPUT));
    const second = await hash(card, storage.file('ssd/next.sha256'));
    const before = Date.now();
    await act(app.cancelJob(first));
    expect([(await ended(first)).state, (await ended(second)).state]).toEqual([
      'cancelled',
      'completed'
    ]);
    expect(Date.now() - before).toBeLessThan(15_000);
  }
);

test('a write that was given up is never followed by another, which it could spoil', async () => {
  const { storage, hash, act, ended } = await launch();
  storage.before = operation => operation === 'truncate' && delay(200_000);
  const { id, failure } = await ended(hash(storage.folder('sd/card', FILES), storage.file(OUTPUT)));
  expect(failure).toEqual({ kind: 'stalled' });
  storage.before = () => {};
  await act(app.resumeJob(id));
  expect((await ended(id)).state).toBe('failed');
  await wait(200_000);
  await act(app.resumeJob(id));
  await ended(id);
  expect(storage.text(OUTPUT)).toBe(WHOLE);
});

test('a stall before a job starts gives way to the next tap, or else ends with a message', async () => {
  const phone = await launch();
  const { storage } = phone;
  const [source, copy] = ['sd/card', 'ssd/copy'].map(uri => storage.folder(uri, { a: 'x' }));
  storage.before = (_, uri) => uri === OUTPUT && forever();
  await phone.act(app.hashDraftChanged({ source, output: storage.file(OUTPUT) }));
  void phone.store.dispatch(app.startHash());
  await wait(3000);
  expect((await phone.ended(phone.compare(source, copy))).state).toBe('completed');
  expect(phone.prompts).toEqual([]);
  expect(await phone.act(app.startHash())).toBeNull();
  expect(phone.prompts).toEqual([{ kind: 'problem', failure: { kind: 'stalled' } }]);
});

describe('an output that the user agreed to replace stays whole', () => {
  const OLD = manifestOf({ a: 'old' });
  test.each([
    ['for an empty folder', {}, null, 'nothingToHash'],
    [
      'for a folder with only an unreadable lost+found',
      { 'lost+found/x': '' },
      null,
      'nothingToHash'
    ],
    ['for an empty folder and a manifest to extend', {}, OLD, 'nothingToHash'],
    ['for a manifest to extend that is malformed', { a: 'x' }, `${OLD}bad\n`, 'flawedManifest'],
    ['for a manifest to extend that does not line up', { 'sub/a': 'old' }, OLD, 'baseMisaligned']
  ])('%s', async (_, files, baseText, kind) => {
    const { storage, hash, ended, act } = await launch();
    storage.faults.set('sd/card/lost+found', 'permission');
    const base = baseText && storage.file('usb/base.sha256', baseText);
    const job = await ended(
      hash(storage.folder('sd/card', files), storage.file(OUTPUT, WHOLE), { base })
    );
    expect(job.failure.kind).toBe(kind);
    await act(app.cancelJob(job.id));
    expect(storage.text(OUTPUT)).toBe(WHOLE);
  });
});

describe('an exported report', () => {
  async function exportWith(before) {
    const phone = await launch();
    const { storage } = phone;
    const job = await phone.ended(
      phone.compare(storage.folder('sd/a', FILES), storage.folder('sd/b'))
    );
    phone.documents.picks.push(storage.file('usb/report.txt'));
    storage.before = operation => before(operation, storage);
    await phone.act(app.exportReport(job));
    return { text: storage.text('usb/report.txt'), problem: phone.prompts[0]?.failure.kind };
  }

  test('says at its head that it was cut short', async () => {
    const pull = (operation, storage) =>
      void (operation === 'cover' && storage.unplugged.add('usb'));
    expect(await exportWith(pull)).toEqual({
      text: expect.stringMatching(/^UNFINISHED/),
      problem: 'storageGone'
    });
  });

  test('is read back', async () => {
    const spoil = (operation, storage) =>
      void (operation === 'commit' && storage.nodes.get('usb/report.txt').bytes[900]++);
    expect(await exportWith(spoil)).toEqual({ text: '', problem: 'writeFailed' });
  });
});
