import * as app from '@/store';
import { jobSaved } from '@/store/state/jobs';
import { AsyncStorageStandIn } from '../standins/asyncStorage';
import { boot, delay, launch, until, useVirtualTime, wait } from '../support/app';
import { manifestOf, manyFiles, sha256 } from '../support/bytes';
import { compareJob, counts } from '../support/jobs';
import storeV1 from './history-v1.json';

useVirtualTime();

const pageKeys = history => [...history.rows.keys()].filter(key => key.includes(':page:'));
const failing = operation => called =>
  called === operation && Promise.reject(new Error('disk I/O error'));

function compareMany(phone, count, name = '') {
  const left = phone.storage.file(`sd/left${name}.sha256`, manifestOf(manyFiles(count)));
  const right = phone.storage.file(`sd/right${name}.sha256`, manifestOf(manyFiles(count, String)));
  return phone.ended(phone.compare(left, right));
}

test('a store of version 1 opens whole', async () => {
  const history = new AsyncStorageStandIn();
  history.rows = new Map(
    Object.entries(storeV1).map(([key, value]) => [key, JSON.stringify(value)])
  );
  const phone = await launch({ history });
  expect(phone.state().settings).toMatchObject({
    lineEnding: 'CRLF',
    theme: 'dark',
    accelerated: true
  });
  const [compared, hashing] = phone.jobs();
  expect(compared).toMatchObject({
    pinned: true,
    counts: { match: 1, leftOnly: 1, rightOnly: 1, differ: 1, error: 1 }
  });
  expect(await phone.storedResults(compared.id)).toMatchObject([
    { path: 'Case', status: 'rightOnly', note: { kind: 'letterCase', path: 'case' } },
    { path: 'case', status: 'leftOnly', leftSize: 1, rightSize: null, leftHash: null },
    { path: 'edited', status: 'differ', leftHash: sha256('b'), rightHash: sha256('B') },
    { path: 'locked', status: 'error', note: { cause: 'permission' } },
    { path: 'same', status: 'match', rightHash: sha256('d') }
  ]);

  expect(hashing).toMatchObject({ state: 'paused', pausedBy: 'interruption', cursor: 'edited' });
  const files = { case: 'a', edited: 'b', locked: 'c', same: 'd' };
  phone.storage.folder('sd/card', files);
  phone.storage.file('usb/card.sha256');
  await phone.act(app.resumeJob(hashing.id));
  await phone.ended(hashing.id);
  expect(phone.storage.text('usb/card.sha256')).toBe(manifestOf(files).replaceAll('\n', '\r\n'));
  expect(phone.storage.urisOf('read')).not.toContain('sd/card/edited');
});

test('a job of 100,000 items and 1,000 job records survive a restart, which reads no page', async () => {
  const before = await launch();
  const long = name => ({ uri: `content://provider/tree/${name.repeat(1000)}`, displayName: name });
  for (let at = 0; at < 1000; at++) {
    before.store.dispatch(jobSaved(compareJob(long('a'), long('b'), { state: 'cancelled' })));
  }
  const { id } = await compareMany(before, 100_000);

  before.history.calls = [];
  const after = await launch(before);
  expect(after.state().jobs.byId).toEqual(before.state().jobs.byId);
  expect(after.jobs()).toHaveLength(1001);
  expect(
    after.history.calls.flatMap(([, keys]) => keys).filter(key => key.includes(':page:'))
  ).toEqual([]);
  const results = await after.storedResults(id);
  expect(
    results.map(r => `${r.leftHash}  ${r.path}\n`).join('') === after.storage.text('sd/left.sha256')
  ).toBe(true);
});

test('pages stay under 512 KB whatever the names', async () => {
  const phone = await launch();
  const files = Object.fromEntries(
    Array.from({ length: 600 }, (_, at) => ['\x01'.repeat(4000) + at, ''])
  );
  await phone.ended(
    phone.compare(phone.storage.folder('sd/a', files), phone.storage.folder('sd/b'))
  );
  const sizes = [...phone.history.rows.values()].map(row => Buffer.byteLength(row));
  expect(sizes.length).toBeGreaterThan(20);
  expect(Math.max(...sizes)).toBeLessThan(512_000);
});

test.each([
  ['failed', failing('multiGet')],
  ['slow', () => delay(60_000)]
])('a %s read at the start overwrites nothing', async (_, trouble) => {
  const before = await launch();
  await before.act(app.settingsChanged({ theme: 'dark' }));
  await compareMany(before, 3);
  const stored = new Map(before.history.rows);

  before.history.before = trouble;
  const phone = boot(before);
  await wait(30_000);
  expect(app.selectReady(phone.state())).toBe(false);
  expect(phone.history.rows).toEqual(stored);

  phone.history.before = () => {};
  await phone.act(app.retryHistory());
  await until(() => app.selectReady(phone.state()));
  expect([phone.jobs().length, phone.state().settings.theme]).toEqual([1, 'dark']);
});

test('a damaged page or record harms only its job, which says so and exports no short report', async () => {
  const before = await launch();
  const [hurt, lost, sound] = [
    await compareMany(before, 1200),
    await compareMany(before, 1),
    await compareMany(before, 5)
  ];
  before.history.rows.set(pageKeys(before.history)[1], '{"paths":["a"');
  before.history.rows.set(`samesum:v1:job:${lost.id}`, '{}');

  const phone = await launch(before);
  expect(await phone.storedResults(sound.id)).toHaveLength(5);
  await phone.act(app.resultsOpened({ jobId: hurt.id }));
  expect((await phone.rows()).filter(row => row.kind === 'folder')).toHaveLength(7);
  expect(phone.state().results.damaged).toBe(true);
  phone.documents.picks.push(phone.storage.file('usb/report.txt'));
  await phone.act(app.exportReport(hurt));
  expect(phone.prompts).toEqual([{ kind: 'problem', failure: { kind: 'historyDamaged' } }]);
  expect(phone.storage.text('usb/report.txt')).toBe('');

  expect(phone.state().session.damagedJobs).toEqual([lost.id]);
  await phone.act(app.deleteDamagedJob(lost.id));
  expect(phone.state().session.damagedJobs).toEqual([]);
  expect([...phone.history.rows.keys()].join()).not.toContain(lost.id);
});

test('a failed write is logged, leaves the state in memory right, and can be retried', async () => {
  const phone = await launch();
  phone.history.before = failing('multiSet');
  const job = await compareMany(phone, 3);
  expect(job).toMatchObject({ state: 'completed', counts: counts({ differ: 3 }) });
  expect(console.warn).toHaveBeenCalled();
  expect(phone.state().session.historyTrouble).toBe('unsaved');
  await phone.act(app.resultsOpened({ jobId: job.id }));
  expect(await phone.rows()).toHaveLength(4);

  phone.history.before = () => {};
  await phone.act(app.retryHistory());
  expect(phone.state().session.historyTrouble).toBeNull();
  expect(await (await launch(phone)).storedResults(job.id)).toHaveLength(3);
});

test('when pages pile up in a full store, the job fails and can be resumed', async () => {
  const phone = await launch({ history: new AsyncStorageStandIn(1) });
  const { id, failure } = await compareMany(phone, 45_000);
  expect(failure).toEqual({ kind: 'historyFull' });
  phone.history.capacity = Infinity;
  await phone.act(app.resumeJob(id));
  await phone.ended(id);
  expect(await (await launch(phone)).storedResults(id)).toHaveLength(45_000);
  expect(pageKeys(phone.history)).toHaveLength(90);
});

test('deleting a job frees its pages, and the grants that nothing else uses', async () => {
  const phone = await launch();
  const first = await compareMany(phone, 600, '1');
  const sharing = await phone.ended(
    phone.compare(first.left.ref, phone.storage.folder('usb/b', { a: '' }))
  );
  const picked = await compareMany(phone, 1, '2');
  await phone.act(app.deleteJob(first.id));
  await phone.act(app.deleteJob(picked.id));
  await wait(10_000);
  expect(pageKeys(phone.history)).toEqual(Array(2).fill(expect.stringContaining(sharing.id)));
  expect([...phone.documents.kept].sort()).toEqual([
    'sd/left1.sha256',
    'sd/left2.sha256',
    'sd/right2.sha256',
    'usb/b'
  ]);
});

test('Undo brings a deleted job back whole', async () => {
  const phone = await launch();
  const job = await compareMany(phone, 600);
  await phone.act(app.deleteJob(job.id));
  await wait(3000);
  expect(phone.jobs()).toEqual([]);
  await phone.act(app.undoDelete());
  await wait(10_000);
  expect(await (await launch(phone)).storedResults(job.id)).toHaveLength(600);
});
