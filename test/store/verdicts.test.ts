import { JobControl } from '@/engine';
import { words } from '@/lang';
import * as app from '@/store';
import { delay, launch, useVirtualTime, wait } from '../support/app';
import { manifestOf, sha256 } from '../support/bytes';

useVirtualTime();

const FILES = { a: 'one', b: 'two', c: 'three', d: 'four' };
const DAY = 86_400_000;

let phone, storage, card, copy;
beforeEach(async () => {
  jest.setSystemTime(new Date(2026, 11, 3, 12));
  phone = await launch();
  ({ storage } = phone);
  card = storage.folder('sd/card', FILES);
  copy = storage.folder('usb/copy', FILES);
});

const headline = async started => words.en.headline(await phone.ended(started));
const flipBit = uri => void (storage.nodes.get(uri).bytes[0] ^= 1);
const later = ms => jest.setSystemTime(Date.now() + ms);

/** Makes one read slow, and does something during it, once. */
function during(uri, ms, action) {
  storage.before = async (operation, at) => {
    if (operation !== 'read' || at !== uri) return;
    storage.before = () => {};
    await delay(100);
    action();
    await delay(ms);
  };
}

const pauseAt = uri =>
  during(uri, 100, () => phone.store.dispatch(app.pauseJob(phone.jobs()[0].id)));

describe('a job that takes over 5 seconds takes in', () => {
  test.each([
    ['a file added to the card', () => storage.file('sd/card/0', 'new'), '1 difference'],
    ['a file deleted from the copy', () => storage.remove('usb/copy/a'), '1 difference'],
    ['a file edited after it was read', () => storage.file('usb/copy/a', 'ONE'), '1 difference'],
    [
      'a file added to both',
      () => ['sd/card/0', 'usb/copy/0'].forEach(uri => storage.file(uri, 'new')),
      'Identical'
    ]
  ])('%s', async (_, change, verdict) => {
    during('sd/card/d', 6000, change);
    expect(await headline(phone.compare(card, copy))).toBe(verdict);
    expect(storage.urisOf('read').filter(uri => uri === 'sd/card/b')).toHaveLength(1);
  });

  test('a file added during a hash job', async () => {
    during('sd/card/d', 6000, () => storage.file('sd/card/0', 'new'));
    await phone.ended(phone.hash(card, storage.file('usb/out.sha256')));
    expect(storage.text('usb/out.sha256')).toBe(manifestOf({ ...FILES, 0: 'new' }));
  });
});

test('folders that never stop changing are not "Identical"', async () => {
  let added = 0;
  storage.before = async (operation, uri) => {
    if (operation !== 'read' || !uri.startsWith('sd/')) return;
    await delay(6000);
    for (const folder of [card, copy]) storage.file(`${folder.uri}/${added}`, 'new');
    added++;
  };
  expect(await headline(phone.compare(card, copy))).toBe('Not proven');
});

test('a pause during the last file lets the job complete', async () => {
  pauseAt('sd/card/d');
  expect(await headline(phone.compare(card, copy))).toBe('Identical');
});

test('Run again on a Verify gives no date once the manifest has been written anew', async () => {
  const output = storage.file('usb/out.sha256');
  const verified = await phone.ended(
    phone.act(app.verify(await phone.ended(phone.hash(card, output))))
  );
  later(DAY);
  expect(await headline(phone.act(app.runAgain(verified)))).toBe('Unchanged since 3 Dec 2026');
  for (const change of [
    () => storage.remove('sd/card/d'),
    () => storage.file('sd/card/d', 'edited')
  ]) {
    change();
    await phone.ended(phone.hash(card, output));
    expect(await headline(phone.act(app.runAgain(verified)))).toBe('Identical');
  }
});

describe('borrowed hashes', () => {
  test('are read again when their job is resumed a month later, and its own are not', async () => {
    storage.file('usb/copy/.DS_Store');
    const first = await phone.ended(phone.compare(card, copy));
    for (const folder of [card, copy]) storage.folder(folder.uri, { c: 'new', d: 'new' });
    pauseAt('sd/card/c');
    const { id, state } = await phone.ended(phone.act(app.ignoreSystemFiles(first)));
    expect(state).toBe('paused');
    later(30 * DAY);
    flipBit('usb/copy/a');
    phone = await launch(phone);
    storage.calls = [];
    await phone.act(app.resumeJob(id));
    expect(await headline(id)).toMatch(/^1 difference/);
    expect(storage.urisOf('read')).not.toContain('sd/card/c');
  });

  test('are as old as their reading, not as the end of a job that was paused', async () => {
    storage.file('usb/copy/.DS_Store');
    pauseAt('sd/card/b');
    const { id } = await phone.ended(phone.compare(card, copy));
    later(30 * DAY);
    flipBit('usb/copy/a');
    await phone.act(app.resumeJob(id));
    expect(await headline(phone.act(app.ignoreSystemFiles(await phone.ended(id))))).toBe(
      '1 difference, 1 item left out'
    );
  });

  test('outlast the job that they come from', async () => {
    const first = await phone.ended(phone.compare(card, copy));
    storage.before = operation => operation === 'list' && delay(20_000);
    const id = await phone.act(app.ignoreSystemFiles(first));
    await phone.act(app.deleteJob(first.id));
    storage.calls = [];
    expect(await headline(id)).toBe('Identical');
    expect(storage.urisOf('read')).toEqual([]);
  });
});

test('a verdict whose reading spans over a day gives both dates', async () => {
  pauseAt('sd/card/b');
  const { id } = await phone.ended(phone.compare(card, copy));
  later(30 * DAY);
  await phone.act(app.resumeJob(id));
  expect(await headline(id)).toBe('Identical, read 3 Dec 2026 to 2 Jan 2027');
});

describe('"read from the drive"', () => {
  const line = async started => words.en.cacheLine(await phone.ended(started));

  beforeEach(() => storage.uncached.add('sd').add('usb'));

  test('is said only when every file was', async () => {
    expect(await line(phone.compare(card, copy))).toMatch(/read from the drive/);
    storage.uncached.delete('usb');
    expect(await line(phone.compare(card, copy))).toBe(
      '“copy” (right) may have been read from memory. To be sure, replug its drive and check again.'
    );
  });

  test('is not gained by a pause or by borrowing', async () => {
    storage.uncached.delete('usb');
    pauseAt('sd/card/b');
    const { id } = await phone.ended(phone.compare(card, copy));
    storage.uncached.add('usb');
    await phone.act(app.resumeJob(id));
    expect(await line(id)).toMatch(/^“copy” \(right\) may/);
    expect(await line(phone.act(app.ignoreSystemFiles(phone.job(id))))).toMatch(
      /^“copy” \(right\) may/
    );
  });
});

test('empty folders are counted and named', async () => {
  storage.folder('sd/card/DCIM/101');
  const { notices } = await phone.ended(phone.compare(card, copy));
  expect(notices.map(words.en.notice)).toEqual(['1 empty folder on the left: DCIM/101/']);
});

test('photos in a trash or recovery folder are not called system files', async () => {
  storage.folder(card.uri, {
    'LOST.DIR/1': 'x',
    '.Trashes/501/a.jpg': 'x',
    '.Trashes/501/.DS_Store': '',
    'Thumbs.db': ''
  });
  const { notices } = await phone.ended(phone.compare(card, copy));
  expect(notices.map(words.en.notice)).toEqual([
    expect.stringMatching(
      /^2 differences are recovered or deleted files, in .Trashes and LOST.DIR\./
    )
  ]);
});

describe('against a manifest', () => {
  let manifest;
  beforeEach(() => (manifest = storage.file('ssd/card.sha256', manifestOf(FILES))));

  test.each([
    ['a copy of it', 'sub/card.sha256', manifestOf(FILES)],
    [
      'an older manifest of the folder, in its root',
      '2025.sha256',
      manifestOf({ a: 'one', b: 'old' })
    ]
  ])('%s is left out and named', async (_, path, text) => {
    storage.file(`usb/copy/${path}`, text);
    const job = await phone.ended(phone.compare(manifest, copy));
    expect([words.en.headline(job), job.notices[0].paths]).toEqual(['Identical', [path]]);
  });

  test.each([
    ['a manifest of another folder', 'other.sha256', manifestOf({ x: 'x', y: 'y' })],
    ['a file that only has the name', 'card.sha256', 'notes']
  ])('%s is a difference', async (_, path, text) => {
    storage.file(`usb/copy/${path}`, text);
    expect(await headline(phone.compare(manifest, copy))).toBe('1 difference');
  });

  test('an older manifest that it lists is checked', async () => {
    storage.file(manifest.uri, manifestOf({ ...FILES, '2025.sha256': 'as it was' }));
    storage.file('usb/copy/2025.sha256', manifestOf(FILES));
    expect(await headline(phone.compare(manifest, copy))).toBe('1 difference');
  });
});

test('Run again asks about a renamed folder', async () => {
  const first = await phone.ended(phone.compare(card, copy));
  storage.remove(copy.uri);
  phone.documents.picks.push(storage.folder('usb/renamed', FILES));
  expect(await headline(phone.act(app.runAgain(first)))).toBe('Identical');
  expect(phone.prompts.at(-1)).toEqual({ kind: 'otherPick', name: 'copy', picked: 'renamed' });
});

test('Run again follows the system files setting, and the hidden files switch holds for one job', async () => {
  storage.folder(copy.uri, { 'Thumbs.db': '', '.note': '' });
  await phone.act(app.includeHiddenChanged({ tab: 'compare', value: false }));
  const first = await phone.ended(phone.compare(card, copy));
  expect(await headline(phone.compare(card, copy))).toBe('2 differences');
  await phone.act(app.settingsChanged({ ignoreSystem: true }));
  const second = await phone.ended(phone.act(app.runAgain(first)));
  expect(words.en.headline(second)).toBe('Identical, 2 items left out');
  await phone.act(app.settingsChanged({ ignoreSystem: false }));
  expect(await headline(phone.act(app.runAgain(second)))).toBe('1 difference, 1 item left out');
});

test('a file whose sizes differ can be hashed afterwards, unless it has changed', async () => {
  storage.file('usb/copy/a', 'longer');
  const job = await phone.ended(phone.compare(card, copy));
  const [result] = await phone.storedResults(job.id);
  const compute = () => phone.act(app.computeHashes(job, result, new JobControl(), () => {}));
  expect(await compute()).toMatchObject({ leftHash: sha256('one'), rightHash: sha256('longer') });
  storage.file('usb/copy/a', 'LONGER');
  expect(await compute()).toBeNull();
  await wait(0);
  expect(phone.prompts.at(-1).failure).toEqual({ kind: 'fileChanged', name: 'a' });
});

test('a slow search for moved files takes in a copy that was deleted meanwhile', async () => {
  storage.remove('usb/copy/a');
  storage.file('usb/copy/A moved', 'one');
  const first = await phone.ended(phone.compare(card, copy));
  during('sd/card/a', 6000, () => storage.remove('usb/copy/A moved'));
  expect((await phone.ended(phone.act(app.findMovedFiles(first)))).notices[0].noCopy).toBe(1);
});

test('a clock that is set back does not make borrowed hashes a job’s own', async () => {
  const first = await phone.ended(phone.compare(card, copy));
  later(-30 * DAY);
  flipBit('usb/copy/a');
  expect(await headline(phone.act(app.ignoreSystemFiles(first)))).toBe('1 difference');
});

test('two providers that may show one folder need a second word where all times are equal', async () => {
  storage.same = async () => null;
  for (const node of storage.nodes.values()) node.modified = 1000;
  const first = await phone.ended(phone.compare(card, copy));
  expect([phone.prompts[0].kind, words.en.headline(first)]).toEqual([
    'differentPlaces',
    'Not proven'
  ]);
  const confirmed = await phone.ended(phone.act(app.confirmDifferentPlaces(first)));
  expect(words.en.headline(confirmed)).toBe('Identical');
  expect(await headline(phone.act(app.runAgain(confirmed)))).toBe('Identical');
});

test('that word does not hold for a side that is picked again', async () => {
  storage.same = async () => null;
  const [left, right, again] = ['sd', 'usb', 'app'].map(at =>
    storage.folder(`${at}/DCIM`, { a: '1' })
  );
  for (const node of storage.nodes.values()) node.modified = 1000;
  const first = await phone.ended(phone.compare(left, right));
  const confirmed = await phone.ended(phone.act(app.confirmDifferentPlaces(first)));
  storage.unplugged.add('usb');
  phone.documents.picks.push(again);
  expect(await headline(phone.act(app.runAgain(confirmed)))).toBe('Not proven');
});
