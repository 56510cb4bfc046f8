import { manifestOf } from '../support/bytes';
import { compareJob, updateJob } from '../support/jobs';
import { expectOnlyText, HOSTILE, reportsOf } from './support';

const BEFORE = { 'Holiday/a': '1', 'Holiday/b': '2', gone: '3', kept: '4', notes: '5', photo: '6' };
const AFTER = { 'Crete/a': '1', 'Crete/b': '2', fresh: '7', kept: '4', photo: 'flipped' };

/** An archive whose manifest was written before `notes` was edited. */
function archive(storage, before = BEFORE, after = AFTER) {
  const folder = storage.folder('usb/Archive', after);
  const manifest = storage.file('sd/old.sha256', manifestOf(before));
  if (before.notes) {
    storage.file('usb/Archive/notes', 'longer');
    storage.nodes.get('usb/Archive/notes').modified =
      storage.nodes.get(manifest.uri).modified + 100_000_000;
  }
  return [manifest, folder];
}

const update =
  (...files) =>
  storage =>
    updateJob(...archive(storage, ...files), storage.file('sd/new.sha256', ''));

test('an update lists each group, suspects first, and a renamed folder as one row', async () => {
  const { text } = await reportsOf(update());
  expect(text).toContain('New manifest: new.sha256');
  expect(text.slice(text.indexOf('Suspects: 1'))).toBe(`Suspects: 1
Added: 1
Renamed: 2
Edited: 1
Deleted: 1

Suspect files (other content with no sign of an edit, which may be damage)
  Suspect     photo

Added, accepted
  Added       fresh

Renamed, accepted
  Renamed     Crete/
                was Holiday/ (2 files)

Edited, not accepted
  Edited      notes

Deleted, not accepted
  Deleted     gone
`);
});

test('an update’s JSON has the documented fields', async () => {
  const { changes, notices } = JSON.parse((await reportsOf(update())).json);
  expect(notices).toEqual([]);
  expect(changes).toEqual({
    suspect: ['photo'],
    added: ['fresh'],
    renamed: [
      { from: 'Holiday/a', to: 'Crete/a' },
      { from: 'Holiday/b', to: 'Crete/b' }
    ],
    edited: ['notes'],
    deleted: ['gone']
  });
});

test('no rename is dropped when there are more than a job keeps', async () => {
  const named = start =>
    Object.fromEntries(Array.from({ length: 150 }, (_, n) => [`${start}${n}`, `${n}`]));
  const { text } = await reportsOf(update(named('old'), named('new')));
  expect(text.match(/was old\d+/g)).toHaveLength(150);
});

test('an update states its filters', async () => {
  const files = { a: 'x', '.hidden': 'y' };
  const { text } = await reportsOf(storage => ({
    ...update(files, files)(storage),
    includeHidden: false
  }));
  expect(text).toMatch(/^Left out: .*hidden file/m);
});

test('hostile names stay text in an update', async () => {
  expectOnlyText(
    await reportsOf(update({ a: '1', [HOSTILE]: '2' }, { a: '1', [`b${HOSTILE}`]: '2' }))
  );
});

test('a comparison leads with its suspects, and lists each file once', async () => {
  const { text, page, json } = await reportsOf(storage => compareJob(...archive(storage)));
  for (const report of [text, page]) {
    expect(report).toMatch(/Suspect files[^]*photo[^]*Other differences[^]*Crete\/a[^]*notes/);
    expect(report.match(/photo/g)).toHaveLength(1);
  }
  expect(JSON.parse(json).suspects).toEqual(['photo']);
});

test('after a search for moved files, those with no copy come first and say so', async () => {
  const { text, page, json } = await reportsOf(storage =>
    compareJob(
      storage.folder('sd/Card', { a: 'moved', z: 'lost' }),
      storage.folder('usb/Copy', { b: 'moved' }),
      { findMoved: true }
    )
  );
  for (const report of [text, page])
    expect(report).toMatch(
      /Files with no copy[^]* z\s[^]*No copy on the right\s+Other differences[^]*same content as b/
    );
  expect(JSON.parse(json).items[2]).toMatchObject({ path: 'z', message: 'No copy on the right' });
});
