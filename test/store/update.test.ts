import { DEFAULT_ACCEPTANCE } from '@/engine';
import { words } from '@/lang';
import * as app from '@/store';
import { launch, useVirtualTime } from '../support/app';
import { manifestOf } from '../support/bytes';

useVirtualTime();

const OLD = { a: 'one', b: 'two', edited: 'draft', rotten: 'sound' };

let phone, storage, hashed, verified;
beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 0, 30));
  phone = await launch();
  ({ storage } = phone);
  hashed = await phone.ended(
    phone.hash(storage.folder('usb/archive', OLD), storage.file('usb/old.sha256'))
  );
  storage.folder('usb/archive', { edited: 'final', added: 'new' });
  storage.nodes.get('usb/archive/rotten').bytes[0] ^= 1;
  // The hash job's record decides what was edited, not the time of its file.
  storage.file('usb/old.sha256', manifestOf(OLD));
  verified = await phone.ended(phone.act(app.verify(hashed)));
  storage.calls = [];
});

const filesRead = () =>
  storage
    .urisOf('read')
    .filter(uri => uri.includes('archive/'))
    .map(uri => uri.slice(12));

test('the monthly routine reads only new files, and the new manifest takes the pin', async () => {
  await phone.act(app.pinJob(hashed.id, true));
  const sorted = await phone.ended(phone.act(app.updateManifest(verified)));
  expect([verified, sorted].map(job => words.en.headline(job))).toEqual([
    '3 differences, 1 suspect',
    '1 file may be damaged'
  ]);

  phone = await launch(phone);
  phone.documents.picks.push(storage.file('usb/new.sha256'));
  const written = await phone.ended(phone.act(app.writeUpdate(sorted, DEFAULT_ACCEPTANCE)));
  expect(phone.documents.suggestedNames).toEqual(['archive 2027-01-06.sha256']);
  expect([storage.text('usb/new.sha256'), filesRead()]).toEqual([
    manifestOf({ ...OLD, added: 'new' }),
    ['added']
  ]);
  expect(phone.jobs().map(({ id, pinned }) => [id, pinned])).toEqual([
    [written.id, true],
    [verified.id, false],
    [hashed.id, false]
  ]);

  // The edit that was not accepted is still known as one.
  expect(words.en.headline(await phone.ended(phone.act(app.verify(written))))).toBe(
    '2 differences, 1 suspect'
  );
});

test('a day later, the files whose line could change are read again, and no others', async () => {
  jest.setSystemTime(new Date(2027, 0, 7));
  await phone.ended(phone.act(app.updateManifest(verified)));
  expect(filesRead().sort()).toEqual(['added', 'edited', 'rotten']);
});

test('the old manifest cannot be the output', async () => {
  const sorted = await phone.ended(phone.act(app.updateManifest(verified)));
  phone.documents.picks.push(hashed.output);
  expect(await phone.act(app.writeUpdate(sorted, DEFAULT_ACCEPTANCE))).toBeNull();
  expect([phone.prompts[0].failure.kind, storage.text('usb/old.sha256')]).toEqual([
    'outputIsBase',
    manifestOf(OLD)
  ]);
});
