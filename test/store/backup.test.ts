import { words } from '@/lang';
import * as app from '@/store';
import { delay, launch, useVirtualTime } from '../support/app';
import { CARD, FIRST, RAW_BYTES, startCheck } from '../support/backupApp';
import { manifestOf, manyFiles, noise } from '../support/bytes';

useVirtualTime();

let phone, storage, card;
beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 21, 40));
  phone = await launch();
  ({ storage } = phone);
  card = storage.folder('sd/card', CARD);
});

const headline = job => words.en.headline(job);
const drivesRead = () => [...new Set(storage.urisOf('read').map(uri => uri.split('/')[0]))];
const check = (backups, ...answers) => phone.ended(startCheck(phone, card, backups, answers));

function withPick(ref, action) {
  phone.documents.picks.push(ref);
  Object.assign(storage, { calls: [], bytesRead: 0 });
  return phone.ended(phone.act(action));
}

test('with one port: the card alone, then each backup, after a restart', async () => {
  let job = await check([]);
  await phone.act(app.pinJob(job.id, true));
  storage.unplugged.add('sd');
  phone = await launch(phone);
  const library = manyFiles(40, at => noise(RAW_BYTES, 39 - at));
  job = await withPick(storage.folder('ssd/lib', library), app.addBackup(job));
  expect(headline(job)).toBe('Backed up');
  expect(storage.bytesRead).toBe(3 * RAW_BYTES + 40 * 4096);

  storage.unplugged.add('ssd');
  jest.setSystemTime(new Date(2027, 0, 6, 23));
  job = await withPick(storage.folder('hdd/lib'), app.addBackup(job));
  expect(headline(job)).toBe('3 files are missing');
  storage.folder('hdd/lib', CARD);
  job = await phone.ended(phone.act(app.recheckBackup(job, 1)));
  expect([headline(job), drivesRead()]).toEqual([
    'Backed up twice as of 6 Jan 2027, 21:40',
    ['hdd']
  ]);

  job = await withPick(storage.file('phone/card.sha256'), app.saveCheckManifest(job));
  expect([storage.text('phone/card.sha256'), drivesRead()]).toEqual([manifestOf(CARD), ['phone']]);
  expect(phone.prompts).toEqual([]);
  expect((await launch(phone)).jobs()).toMatchObject([{ id: job.id, pinned: true }]);
});

test('a card in reach is not read again, unless it has changed, which leaves the old record whole', async () => {
  const first = await check([]);
  const second = await withPick(storage.folder('ssd/lib', CARD), app.addBackup(first));
  expect(drivesRead()).toEqual(['ssd']);
  storage.file('sd/card/new', 'shot since');
  storage.unplugged.add('ssd');
  const third = await withPick(storage.folder('hdd/other', CARD), app.addBackup(second));
  expect([headline(third), third.notices[0]]).toEqual([
    '1 file is missing',
    { kind: 'originalChanged', dropped: ['lib'] }
  ]);
  expect(phone.job(second.id)).toEqual(second);
  expect(await phone.storedResults(second.id)).toHaveLength(3);
});

test('a backup that is added later cannot overlap an earlier one, whose verdict stays', async () => {
  const first = await check([storage.folder('ssd/lib', CARD)]);
  expect((await withPick(storage.folder('ssd/lib/0000'), app.addBackup(first))).failure.kind).toBe(
    'backupsOverlap'
  );
  expect(headline(phone.job(first.id))).toBe('Backed up');
});

test('system files can be ignored for one check', async () => {
  storage.file('sd/card/.DS_Store', 'finder');
  const first = await check([storage.folder('ssd/lib', CARD)]);
  const second = await phone.ended(phone.act(app.checkAgain(first, true)));
  expect([first, second].map(headline)).toEqual([
    '1 file is missing',
    'Backed up, 1 item left out'
  ]);
});

test('a hash job is an original, with its manifest on the card and its skips', async () => {
  const hashed = await phone.ended(phone.hash(card, storage.file('sd/card/card.sha256')));
  const job = await withPick(storage.folder('ssd/lib', CARD), app.checkBackupOf(hashed));
  expect([headline(job), drivesRead(), phone.jobs().length]).toEqual(['Backed up', ['ssd'], 2]);
  expect(headline(await withPick(storage.folder('sd/copy', CARD), app.checkBackupOf(hashed)))).toBe(
    'Copied, on the same drive'
  );

  storage.remove('sd/card/card.sha256');
  storage.faults.set(`sd/card/${FIRST}`, 'unreadable');
  const skipping = await phone.ended(phone.hash(card, storage.file('phone/card.sha256')));
  expect(headline(await withPick(storage.folder('ssd/lib'), app.checkBackupOf(skipping)))).toBe(
    'Not proven, 1 error'
  );
});

test.each([
  ['a file added to the card', () => storage.file('sd/card/new', 'x')],
  ['a copy deleted after it was read', () => storage.remove(`ssd/lib/${FIRST}`)]
])('a slow check takes in %s', async (_, change) => {
  for (const folder of ['sd/card', 'ssd/lib']) storage.file(`${folder}/last`, 'slow');
  storage.before = async (operation, uri) => {
    if (operation !== 'read' || uri !== 'sd/card/last') return;
    await delay(6000);
    change();
  };
  expect(headline(await check([storage.folder('ssd/lib', CARD)]))).toBe('1 file is missing');
});

test('a card that changes while a backup is added starts a new check', async () => {
  const first = await check([]);
  storage.before = async (operation, uri) => {
    if (operation === 'read' && uri === `ssd/lib/${FIRST}`)
      await delay(6000).then(() => storage.file('sd/card/new', 'x'));
  };
  expect(headline(await withPick(storage.folder('ssd/lib', CARD), app.addBackup(first)))).toBe(
    '1 file is missing'
  );
  expect(phone.jobs()).toHaveLength(2);
});

test('all drives are read at the same time, and a resumed check reads no copy twice', async () => {
  const clips = manyFiles(6, at => noise(RAW_BYTES + at));
  card = storage.folder('sd/clips', clips);
  storage.before = async (operation, uri) => {
    if (operation === 'read' && uri === `sd/clips/${Object.keys(clips)[3]}`)
      void phone.store.dispatch(app.pauseJob(phone.jobs()[0].id));
    if (operation === 'read') await delay(1000);
  };
  const paused = await check(['ssd/lib', 'hdd/lib'].map(uri => storage.folder(uri, clips)));
  expect(paused.state).toBe('paused');
  expect(
    new Set(
      storage
        .urisOf('read')
        .slice(0, 3)
        .map(uri => uri.slice(0, 3))
    ).size
  ).toBe(3);
  phone = await launch(phone);
  storage.calls = [];
  await phone.act(app.resumeJob(paused.id));
  expect(headline(await phone.ended(paused.id))).toBe('Backed up twice');
  expect(storage.urisOf('read').filter(uri => /[01]\.JPG$/.test(uri))).toEqual([]);
});

test('a card that was seen to have changed never falls back to its old reading', async () => {
  const first = await check([]);
  storage.file('sd/card/new', 'shot since');
  storage.before = (operation, uri) =>
    void (operation === 'read' && uri.startsWith('sd/') && storage.unplugged.add('sd'));
  const { id } = await withPick(storage.folder('ssd/lib', CARD), app.addBackup(first));
  storage.before = () => {};
  phone = await launch(phone);
  await phone.service.tap(id, 'resume');
  expect(headline(await phone.ended(id))).toBe('Storage no longer available');
  storage.unplugged.clear();
  await phone.act(app.resumeJob(id));
  expect(headline(await phone.ended(id))).toBe('1 file is missing');
});

test('a card in reach that gives no times is read again', async () => {
  storage.nodes.get(`sd/card/${FIRST}`).modified = null;
  const first = await check([]);
  storage.nodes.get(`sd/card/${FIRST}`).bytes[0] ^= 1;
  expect(headline(await withPick(storage.folder('ssd/lib', CARD), app.addBackup(first)))).toBe(
    '1 file is missing'
  );
});

test('Save manifest writes what was checked, though the card holds the next shoot', async () => {
  const first = await check([storage.folder('ssd/lib', CARD)]);
  storage.remove('sd/card/0000');
  storage.file('sd/card/new', 'x');
  await withPick(storage.file('phone/card.sha256'), app.saveCheckManifest(first));
  expect(storage.text('phone/card.sha256')).toBe(manifestOf(CARD));
});

test('pages stay under 512 KB with four backups in deep folders', async () => {
  const files = manyFiles(500);
  card = storage.folder('sd/small', files);
  const backups = [1, 2, 3, 4].map(
    n => (
      storage.folder(`ssd${n}/lib/${'写真/'.repeat(120)}x`, files),
      storage.folder(`ssd${n}/lib`)
    )
  );
  expect(headline(await check(backups))).toBe('Backed up four times');
  expect(
    Math.max(...[...phone.history.rows.values()].map(row => Buffer.byteLength(row)))
  ).toBeLessThan(512_000);
});
