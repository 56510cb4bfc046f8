import { createHash } from 'node:crypto';
import { words } from '@/lang';
import * as app from '@/store';
import { delay, launch, useVirtualTime, wait } from '../support/app';
import { manifestOf, sha256 } from '../support/bytes';

useVirtualTime();

const MD5 = createHash('md5').update('image').digest('hex');

let phone, storage;
beforeEach(async () => {
  phone = await launch();
  ({ storage } = phone);
});

const headline = async id => words.en.headline(await phone.ended(id));
const reads = () => storage.urisOf('read').filter(uri => uri === 'dl/debian.iso').length;

function pickFile(content = 'image') {
  phone.documents.picks.push(storage.file('dl/debian.iso', content));
  return phone.act(app.pickFileToCheck());
}

test('a checksum can come after, and the file is read again only for another algorithm or a change', async () => {
  const id = await pickFile();
  expect((await phone.ended(id)).findings.digests).toEqual({ 'SHA-256': sha256('image') });
  const against = async checksum => (
    await phone.act(app.expectChecksum(checksum, id)),
    [await headline(id), reads()]
  );
  expect(await against(sha256('other'))).toEqual(['Does not match', 1]);
  expect(await against(MD5)).toEqual(['Matches', 2]);
  storage.file('dl/debian.iso', 'IMAGE');
  expect(await against(sha256('image'))).toEqual(['Does not match', 3]);
  storage.file('dl/debian.iso', 'image');
  expect(await against(sha256('image'))).toEqual(['Matches', 4]);
  expect((await launch(phone)).jobs()).toHaveLength(1);
});

test('a checksum can come before, and holds for one file', async () => {
  await phone.act(app.expectChecksum(MD5));
  expect([await headline(pickFile()), await headline(pickFile())]).toEqual(['Matches', 'Hashed']);
});

test('a checksum can come while the file is read', async () => {
  storage.before = operation => operation === 'read' && delay(3000);
  const id = await pickFile();
  await wait(1000);
  await phone.act(app.expectChecksum(sha256('image'), id));
  await wait(3000);
  expect([await headline(id), reads(), phone.service.announced.map(({ body }) => body)]).toEqual([
    'Matches',
    1,
    ['Matches']
  ]);
});

test.each([
  [
    'Matches',
    'b/debian.iso',
    `bad line\n${manifestOf({ 'a/debian.iso': 'x', 'b/debian.iso': 'image' })}`
  ],
  ['Matches', 'renamed.iso', manifestOf({ 'renamed.iso': 'image' })],
  ['Matches', null, `${MD5}\n`],
  ['Does not match', 'debian.iso', manifestOf({ 'debian.iso': 'x', 'other.iso': 'image' })],
  [
    'Does not match',
    'dl/debian.iso',
    manifestOf({ 'dl/debian.iso': 'x', 'old/debian.iso': 'image' })
  ],
  ['Not in the list', undefined, manifestOf({ 'other.iso': 'x' })],
  [
    'Not proven',
    'debian.iso',
    manifestOf({ 'debian.iso': 'x' }) + manifestOf({ 'debian.iso': 'image' })
  ]
])('"%s" by %s in a list', async (verdict, path, text) => {
  phone.documents.picks.push(storage.file('dl/SUMS', text));
  await phone.act(app.pickExpectedList());
  const id = await pickFile();
  expect([await headline(id), phone.job(id).findings.listed?.path]).toEqual([verdict, path]);
});

test('the checksum is shared as a manifest of one line', async () => {
  await phone.act(app.shareChecksum(await phone.ended(pickFile())));
  expect(phone.documents.shared).toEqual([
    { name: 'debian.iso.sha256', text: manifestOf({ 'debian.iso': 'image' }) }
  ]);
});

test('an empty download does not match another empty file in the list', async () => {
  phone.documents.picks.push(storage.file('dl/SUMS', manifestOf({ '.nomedia': '' })));
  await phone.act(app.pickExpectedList());
  expect(await headline(pickFile(''))).toBe('Not in the list');
});
