import { words } from '@/lang';
import * as app from '@/store';
import { delay, launch, useVirtualTime } from '../support/app';
import { manifestOf } from '../support/bytes';

useVirtualTime();

const FILES = { a: 'one', b: 'two' };

let phone, storage, card, copy, output;
beforeEach(async () => {
  phone = await launch();
  ({ storage } = phone);
  card = storage.folder('sd/Trip: Iceland', FILES);
  copy = storage.folder('usb/copy', FILES);
  output = storage.file('usb/out.sha256');
});

const kindsAsked = () => phone.prompts.map(({ kind }) => kind);
const headline = async started => words.en.headline(await phone.ended(started));

test('a cancelled picker keeps the earlier choice, and the output is named after the folder', async () => {
  phone.documents.picks.push(card, output);
  for (const pick of [app.pickSource, app.createOutput, app.pickSource, app.createOutput])
    await phone.act(pick());
  expect(phone.state().drafts.hash).toMatchObject({ source: card, output });
  expect(phone.documents.suggestedNames[0]).toBe('Trip_ Iceland.sha256');
});

test('a double tap starts one job, and the output is then forgotten', async () => {
  await phone.act(app.hashDraftChanged({ source: card, output }));
  void phone.store.dispatch(app.startHash());
  await phone.act(app.startHash());
  await phone.act(app.startHash());
  expect(phone.jobs()).toHaveLength(1);
  expect(phone.state().drafts.hash).toMatchObject({ source: card, output: null });
});

test('an output that has content is replaced only after a yes', async () => {
  storage.file(output.uri, 'precious');
  expect(await phone.hash(card, output, {}, 'no')).toBeNull();
  expect(storage.text(output.uri)).toBe('precious');
  await phone.ended(phone.hash(card, output));
  expect(storage.text(output.uri)).toBe(manifestOf(FILES));
});

test('with accelerated hashing off, crypto-es writes the same manifest', async () => {
  const accelerated = jest.spyOn(phone.accelerated, 'start');
  await phone.act(app.settingsChanged({ accelerated: false }));
  await phone.ended(phone.hash(card, output));
  expect(accelerated).not.toHaveBeenCalled();
  expect(storage.text(output.uri)).toBe(manifestOf(FILES));
});

test('without photo locations nothing starts until the user goes on, and then it is not "Identical"', async () => {
  Object.assign(phone.permissions, { mediaLocation: false, grantsMediaLocation: false });
  expect(await phone.compare(card, copy, 'yes', 'no')).toBeNull();
  expect(kindsAsked()).toEqual(['mediaLocation', 'mediaLocationRefused']);
  expect(await headline(phone.compare(card, copy, 'yes', 'anyway'))).toBe('Not proven');
});

test('that doubt goes with a manifest, and with one that extends it', async () => {
  Object.assign(phone.permissions, { mediaLocation: false, grantsMediaLocation: false });
  const hashed = await phone.ended(phone.hash(card, output, {}, 'yes', 'anyway'));
  phone.permissions.mediaLocation = true;
  const extended = storage.file('usb/new.sha256');
  phone.documents.picks.push(extended);
  expect(await headline(phone.act(app.addNewFiles(hashed)))).toBe('Not proven');
  expect(await headline(phone.compare(extended, copy))).toBe('Not proven');
});

test('a folder picked again that may be another copy inherits no hashes', async () => {
  const other = storage.folder('usb2/copy');
  for (const name of 'ab')
    storage.nodes.get(storage.file(`usb2/copy/${name}`, 'two').uri).modified = storage.nodes.get(
      `usb/copy/${name}`
    ).modified;
  storage.before = async (operation, uri) => {
    if (operation === 'read' && uri === 'usb/copy/b')
      storage.unplugged.add(await delay(100).then(() => 'usb'));
  };
  const { id, counts } = await phone.ended(phone.compare(card, copy));
  expect(counts.match).toBe(1);
  storage.same = async () => null;
  phone.documents.picks.push(other);
  await phone.act(app.resumeJob(id));
  expect(await headline(id)).toBe('1 difference');
});

describe('a job whose drive was removed', () => {
  let id;
  beforeEach(async () => {
    storage.before = (operation, uri) =>
      void (operation === 'read' && uri.endsWith('/b') && storage.unplugged.add('sd'));
    ({ id } = await phone.ended(phone.hash(card, output)));
    storage.before = () => {};
  });

  test('fails with the message, and resumes once the drive is back', async () => {
    expect(phone.job(id)).toMatchObject({ state: 'failed', error: 'Storage no longer available' });
    expect(await phone.act(app.checkReachable(phone.job(id)))).toBe(false);
    storage.unplugged.clear();
    await phone.act(app.resumeJob(id));
    await phone.ended(id);
    expect(storage.text(output.uri)).toBe(manifestOf(FILES));
  });

  test('does not take another folder for its own', async () => {
    phone.documents.picks.push({ ...copy, displayName: card.displayName });
    await phone.act(app.resumeJob(id));
    expect(kindsAsked()).toEqual(['pickAgain', 'wrongPick']);
    expect(phone.job(id).state).toBe('failed');
  });

  test('checks photo locations again on a resume from the notification', async () => {
    storage.unplugged.clear();
    phone.permissions.mediaLocation = false;
    await phone.service.tap(id, 'resume');
    expect(await phone.ended(id)).toMatchObject({ state: 'paused', pausedBy: 'mediaLocation' });
  });
});

describe('after the verdict, with no pick', () => {
  afterEach(() => expect(kindsAsked()).toEqual([]));

  test('Run again reads every file, and so finds damage that left size and time alone', async () => {
    const first = await phone.ended(phone.compare(card, copy));
    storage.nodes.get('usb/copy/a').bytes[0] ^= 1;
    expect(await headline(phone.act(app.runAgain(first)))).toBe('1 difference');
    expect(await headline(first.id)).toBe('Identical');
  });

  test('Verify says since when a folder is unchanged', async () => {
    jest.setSystemTime(new Date(2026, 11, 3, 12));
    const hashed = await phone.ended(phone.hash(card, storage.file(`${card.uri}/own.sha256`)));
    jest.setSystemTime(new Date(2027, 0, 3));
    expect(await headline(phone.act(app.verify(hashed)))).toBe('Unchanged since 3 Dec 2026');
  });

  test('Verify gives no date for a manifest that has been replaced', async () => {
    const hashed = await phone.ended(phone.hash(card, output));
    storage.folder(card.uri, { a: 'changed' });
    storage.file(output.uri, manifestOf({ ...FILES, a: 'changed' }));
    expect(await headline(phone.act(app.verify(hashed)))).toBe('Identical');
  });

  test('hashes from long ago never make an "Identical"', async () => {
    storage.file('usb/copy/.DS_Store');
    const first = await phone.ended(phone.compare(card, copy));
    jest.setSystemTime(Date.now() + 86_400_000);
    storage.nodes.get('usb/copy/a').bytes[0] ^= 1;
    storage.remove('usb/copy/.DS_Store');
    expect(await headline(phone.act(app.ignoreSystemFiles(first)))).toBe('1 difference');
    expect(await headline(phone.act(app.findMovedFiles(first)))).toBe('1 difference');
  });

  test('Add new files writes a new manifest', async () => {
    const hashed = await phone.ended(phone.hash(card, output));
    storage.folder(card.uri, { c: 'three' });
    phone.documents.picks.push(storage.file('usb/new.sha256'));
    await phone.ended(phone.act(app.addNewFiles(hashed)));
    expect(storage.text('usb/new.sha256')).toBe(manifestOf({ ...FILES, c: 'three' }));
    expect(storage.text(output.uri)).toBe(manifestOf(FILES));
  });

  test('system files can be ignored', async () => {
    storage.file('usb/copy/.DS_Store');
    const first = await phone.ended(phone.compare(card, copy));
    expect(await headline(phone.act(app.ignoreSystemFiles(first)))).toBe(
      'Identical, 1 item left out'
    );
  });

  test('reports are exported and shared', async () => {
    const job = await phone.ended(phone.compare(card, copy));
    phone.documents.picks.push(storage.file('usb/report.txt'));
    await phone.act(app.exportReport(job));
    await phone.act(app.shareReport(job, 'json'));
    await phone.act(app.shareReport(job, 'pdf'));
    const [json, pdf] = phone.documents.shared;
    expect(storage.text('usb/report.txt')).toContain('Verdict: Identical');
    expect(JSON.parse(json.text).verdict).toBe('identical');
    expect(pdf).toEqual({
      name: 'Trip_ Iceland and copy report.pdf',
      text: expect.stringContaining('<h2>Identical')
    });
  });
});

test('an output that is named after a folder is forgotten with it', async () => {
  phone.documents.picks.push(copy, storage.file('usb/copy.sha256'), card);
  for (const pick of [app.pickSource, app.createOutput, app.pickSource]) await phone.act(pick());
  expect(phone.state().drafts.hash).toMatchObject({ source: card, output: null });
});

test.each([30, 120])(
  'names that differ after %i letters give different file names',
  async length => {
    for (const letter of 'AB') {
      const displayName = 'é'.repeat(length) + letter + 'é'.repeat(length);
      await phone.act(app.hashDraftChanged({ source: { ...card, displayName } }));
      await phone.act(app.createOutput());
    }
    const [a, b] = phone.documents.suggestedNames;
    expect(a).not.toBe(b);
    expect(Buffer.byteLength(a)).toBeLessThan(250);
  }
);
