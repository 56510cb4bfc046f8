import { words } from '@/lang';
import * as app from '@/store';
import { launch, useVirtualTime } from '../support/app';
import { CARD, FIRST, startCheck } from '../support/backupApp';
import { manifestOf } from '../support/bytes';

useVirtualTime();

let phone, storage, card;
beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 21, 40));
  phone = await launch();
  ({ storage } = phone);
  card = storage.folder('sd/card', CARD);
});

const headline = job => words.en.headline(job);
const check = (backups, ...answers) => phone.ended(startCheck(phone, card, backups, answers));

test.each([
  [['yes'], 'Backed up twice'],
  [['anyway', 'yes'], 'Backed up'],
  [['anyway', 'anyway'], 'Copied, on the same drive']
])('a host that cannot tell drives apart asks: %j', async (answers, verdict) => {
  storage.knowsPlaces = false;
  const backups = ['ssd/a', 'ssd/b'].map(uri => storage.folder(uri, CARD));
  expect(headline(await check(backups, ...answers))).toBe(verdict);
  expect(phone.prompts).toHaveLength(answers.length);
});

test('Recheck asks about the drives again for a new pick', async () => {
  Object.assign(storage, { knowsPlaces: false, same: async () => null });
  const [lib, other] = ['ssd/lib', 'sd/lib'].map(uri => ({
    ...storage.folder(uri, CARD),
    pickedAt: 1
  }));
  const first = await check([lib]);
  phone.documents.picks.push(other);
  expect(headline(await phone.ended(phone.act(app.recheckBackup(first, 0), 'yes', 'anyway')))).toBe(
    'Copied, on the same drive'
  );
});

test('so does Resume, or a folder of that name on the card would pass for the backup', async () => {
  Object.assign(storage, { knowsPlaces: false, same: async () => null });
  const [lib, onCard] = ['ssd/lib', 'sd/lib'].map(uri => storage.folder(uri, CARD));
  storage.before = operation => operation === 'read' && storage.unplugged.add('ssd');
  const { id, state } = await check([lib]);
  expect(state).toBe('failed');
  phone.documents.picks.push(onCard);
  await phone.act(app.resumeJob(id), 'yes', 'anyway');
  expect(headline(await phone.ended(id))).toBe('Copied, on the same drive');
});

describe('a manifest does not say which drive it describes, so the user is asked', () => {
  function start(answers, backups = [card]) {
    const manifest = storage.file('phone/card.sha256', manifestOf(CARD));
    return startCheck(phone, manifest, backups, answers);
  }

  test.each([
    ['yes', 'Backed up'],
    ['anyway', 'Copied, on the same drive']
  ])('%s gives “%s”, also after a Recheck', async (answer, verdict) => {
    const job = await phone.ended(start([answer]));
    const again = await phone.ended(phone.act(app.recheckBackup(job, 0)));
    expect([job, again].map(headline)).toEqual([verdict, verdict]);
    expect(again.hostNotices).toEqual([{ kind: 'saidListedDrive' }]);
    expect(phone.prompts).toEqual([
      { kind: 'offListedDrive', name: 'card.sha256', backup: 'card' }
    ]);
  });

  test('no job starts without an answer', async () => {
    expect(await start(['no'])).toBeNull();
  });

  test.each([
    ['yes', 'saidOffOriginalDrive'],
    ['anyway', 'saidSameDrive']
  ])('after %s for each, backups that share a drive are recorded as %s', async (answer, kind) => {
    storage.knowsPlaces = false;
    const backups = [card, storage.folder('sd/again', CARD)];
    const job = await phone.ended(start([answer, answer, 'anyway'], backups));
    expect(job.hostNotices).toEqual([{ kind: 'saidListedDrive' }, { kind }]);
  });

  test.each([
    ['yes', 'anyway'],
    ['anyway', 'yes']
  ])('two backups on one drive are both on the card if either is: %s, %s', async (...answers) => {
    storage.knowsPlaces = false;
    const backups = [card, storage.folder('sd/again', CARD)];
    const job = await phone.ended(start([...answers, 'anyway'], backups));
    expect(headline(job)).toBe('Copied, on the same drive');
  });

  test('a manifest that was written anew may describe another drive, so the user is asked again', async () => {
    const first = await phone.ended(start(['yes']));
    jest.setSystemTime(Date.now() + 60_000);
    storage.file('phone/card.sha256', manifestOf({ [FIRST]: CARD[FIRST] }));
    const again = await phone.ended(phone.act(app.recheckBackup(first, 0), 'anyway'));
    expect(headline(again)).toBe('Copied, on the same drive');
  });

  test('also when that happens before a Resume', async () => {
    storage.before = (operation, uri) =>
      operation === 'read' && uri.startsWith('sd/') && storage.unplugged.add('sd');
    const { id, state } = await phone.ended(start(['yes']));
    expect(state).toBe('failed');
    Object.assign(storage, { before: () => {}, unplugged: new Set() });
    jest.setSystemTime(Date.now() + 60_000);
    storage.file('phone/card.sha256', manifestOf({ [FIRST]: CARD[FIRST] }));
    await phone.act(app.resumeJob(id), 'anyway');
    expect(headline(await phone.ended(id))).toBe('Copied, on the same drive');
  });

  test('each backup keeps its own answer, also when another is dropped', async () => {
    const alone = await phone.ended(start(['anyway']));
    phone.documents.picks.push(storage.folder('ssd/card', CARD));
    const both = await phone.ended(phone.act(app.addBackup(alone)));
    expect([headline(both), phone.prompts.length]).toEqual(['Backed up', 2]);
    expect(both.notices).toEqual([{ kind: 'onOriginalDrive', name: 'card' }]);

    jest.setSystemTime(Date.now() + 60_000);
    storage.file('phone/card.sha256', manifestOf({ [FIRST]: CARD[FIRST] }));
    storage.unplugged.add('sd');
    const afresh = await phone.ended(phone.act(app.recheckBackup(both, 1)));
    expect([headline(afresh), afresh.onListedDrive]).toEqual(['Backed up', [false]]);
  });
});
