import { words } from '@/lang';
import * as app from '@/store';
import { delay, launch, useVirtualTime } from '../support/app';
import { manifestOf } from '../support/bytes';

useVirtualTime();

const FILES = { a: 'one', b: 'two', c: 'three', d: 'four' };
const HOURS = 2 * 3_600_000;

let phone, storage, card, copy;
beforeEach(async () => {
  phone = await launch();
  ({ storage } = phone);
  card = storage.folder('sd/card', FILES);
  copy = storage.folder('usb/copy', FILES);
});

const headline = async started => words.en.headline(await phone.ended(started));
const picksAskedFor = () => phone.prompts.filter(({ kind }) => kind === 'pickAgain');

describe('with picks that are snapshots', () => {
  const snapshot = ref => ({ ...ref, displayName: 'EOS_DIGITAL', pickedAt: Date.now() });
  const kindsAsked = () => phone.prompts.map(({ kind }) => kind);
  beforeEach(() => {
    storage.same = async (uri, other) => uri === other || null;
    for (const node of storage.nodes.values()) node.modified = 1000;
  });

  test('a copy with the same name and times is "Identical" after one question, which is recorded', async () => {
    expect(await phone.compare(snapshot(card), snapshot(copy), 'no')).toBeNull();
    const job = await phone.ended(phone.compare(snapshot(card), snapshot(copy)));
    expect(await headline(phone.act(app.ignoreSystemFiles(job)))).toBe('Identical');
    expect(kindsAsked()).toEqual(['differentPlaces', 'differentPlaces']);
    expect(job.hostNotices).toEqual([{ kind: 'saidDifferentPlaces' }]);
  });

  test('a reused hash is proven on its file, whatever the listing says', async () => {
    const first = await phone.ended(phone.compare(snapshot(card), snapshot(copy)));
    storage.nodes.get(storage.file('usb/copy/a', 'ONE').uri).listedAs = { modified: 1000 };
    expect(await headline(phone.act(app.ignoreSystemFiles(first)))).toBe('1 difference');
  });

  test.each([
    ['yes', 'one'],
    ['anyway', 'ONE']
  ])('a hash job asks whether a new pick is the very same folder: %s', async (answer, a) => {
    storage.before = async (operation, uri) => {
      if (operation !== 'read' || uri !== 'sd/card/b') return;
      await delay(100);
      void phone.store.dispatch(app.pauseJob(phone.jobs()[0].id));
      await delay(100);
    };
    const { id } = await phone.ended(phone.hash(snapshot(card), storage.file('ssd/out.sha256')));
    storage.unplugged.add('sd');
    storage.nodes.get('usb/copy/a').bytes.write('ONE');
    phone.documents.picks.push(snapshot(copy));
    await phone.act(app.resumeJob(id), 'yes', answer);
    await phone.ended(id);
    expect(kindsAsked()).toEqual(['pickAgain', 'sameFolder']);
    expect(storage.text('ssd/out.sha256')).toBe(manifestOf({ ...FILES, a }));
  });
});

describe('a snapshot is asked for again', () => {
  const picked = ref => ({ ...ref, pickedAt: Date.now() });
  const draft = () => ({ kind: 'folder', folder: picked(card), manifest: null });

  test('before a follow-up, once it is over an hour old', async () => {
    storage.file('sd/card/extra', 'more');
    const first = await phone.ended(phone.compare(picked(card), copy));
    await phone.ended(phone.act(app.findMovedFiles(first)));
    expect(picksAskedFor()).toEqual([]);
    jest.setSystemTime(Date.now() + HOURS);
    expect(await phone.act(app.findMovedFiles(first), 'no')).toBeNull();
    expect(picksAskedFor()).toMatchObject([{ name: 'card', why: 'stale' }]);
  });

  test('before a first job, likewise', async () => {
    phone.store.dispatch(app.backupDraftChanged({ original: draft(), backups: [copy] }));
    jest.setSystemTime(Date.now() + HOURS);
    expect(await phone.act(app.startBackupCheck(), 'no')).toBeNull();
    expect(picksAskedFor()).toMatchObject([{ name: 'card', why: 'stale' }]);
  });

  test('when the original of a backup check has changed', async () => {
    phone.store.dispatch(app.backupDraftChanged({ original: draft(), backups: [] }));
    const first = await phone.ended(phone.act(app.startBackupCheck()));
    storage.file('sd/card/a', 'edited');
    phone.documents.picks.push(copy);
    const second = await phone.ended(phone.act(app.addBackup(first)));
    expect(second.failure).toEqual({ kind: 'pickOutdated', name: 'card' });
    phone.documents.picks.push(picked(card));
    await phone.act(app.resumeJob(second.id));
    expect(picksAskedFor()).toMatchObject([{ name: 'card', why: 'stale' }]);
    expect(await headline(second.id)).toBe('1 file is missing');
  });
});
