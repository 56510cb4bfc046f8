import fc from 'fast-check';
import { words } from '@/lang';
import { naiveCompare, SEEDED, treePair } from '../support/arbitraries';
import { manifestOf, manyFiles, noise } from '../support/bytes';
import { compareJob, memoryEngine, statusesOf } from '../support/jobs';

async function findMoved(leftFiles, rightFiles) {
  const { storage, run } = memoryEngine();
  const sides = [storage.folder('sd/l', leftFiles), storage.folder('usb/r', rightFiles)];
  const plain = await run(compareJob(...sides));
  storage.calls = [];
  const job = await run(compareJob(...sides, { findMoved: true, earlierLogs: [plain.log] }));
  const notes = Object.fromEntries(
    job.results.filter(r => r.note).map(r => [r.path, words.en.note(r.note)])
  );
  return {
    results: job.results,
    bytes: storage.bytesRead,
    notes,
    summary: job.notices[0],
    read: storage.urisOf('read').sort()
  };
}

test('marks both files of a pair, and reads only files that could pair', async () => {
  const { notes, summary, read } = await findMoved(
    { 'old/a': 'moved', lost: 'nowhere else', decoy: '12345', same: 'untouched file' },
    { 'new/b': 'moved', added: 'new', same: 'untouched file' }
  );
  expect(notes).toEqual({ 'old/a': 'same content as new/b', 'new/b': 'same content as old/a' });
  expect(read).toEqual(['sd/l/decoy', 'sd/l/old/a', 'usb/r/new/b']);
  expect(words.en.notice(summary)).toBe(
    '2 files on the left have no copy anywhere on the right. 1 file on the right has no copy anywhere on the left. 1 file was moved or renamed.'
  );
});

test('a moved empty file raises no alarm', async () => {
  expect(await findMoved({ a: '' }, { b: '' })).toMatchObject({
    read: [],
    summary: { pairs: 0, noCopy: 0, noCopyRight: 0 }
  });
});

test('two copies of one file do not stand in for a lost one', async () => {
  const { summary } = await findMoved({ a: 'kept', b: 'lost' }, { c: 'kept', d: 'kept' });
  expect(summary).toMatchObject({ pairs: 1, noCopy: 1 });
});

test('one copy pairs with one of two equal files, and the other is named as having none of its own', async () => {
  const { notes, summary } = await findMoved({ a: 'twin', b: 'twin' }, { c: 'twin' });
  expect(summary).toMatchObject({ pairs: 1, duplicates: 1 });
  expect(notes.b).toBe('no copy of its own on the other side; it duplicates c');
});

test('a file lost to a name clash has no copy', async () => {
  const { summary, results } = await findMoved(
    { clip: 'ours', a: 'moved' },
    { clip: 'old!', b: 'moved' }
  );
  expect(words.en.notice(summary)).toMatch(/^1 file on the left has no copy/);
  expect(results.at(-1)).toMatchObject({ status: 'differ', noCopy: 'both' });
});

test.each([
  [true, { noCopy: 1, noCopyRight: 1 }],
  [false, { unchecked: 2 }]
])(
  'a file is never paired with itself, on a host that knows places: %s',
  async (knowsPlaces, found) => {
    const { storage, run } = memoryEngine();
    storage.knowsPlaces = knowsPlaces;
    const sides = [storage.folder('sd/card/DCIM', { a: 'x' }), storage.folder('sd/card')];
    expect((await run(compareJob(...sides, { findMoved: true }))).notices[0]).toMatchObject({
      pairs: 0,
      ...found
    });
  }
);

test('among files of one size, only heads and true copies are read', async () => {
  const raw = at => noise(200_000, at);
  const { summary, bytes } = await findMoved({ a: raw(7), b: raw(8) }, manyFiles(40, raw));
  expect([summary.pairs, bytes]).toEqual([2, 4 * 200_000 + 42 * 4096]);
});

test('on any trees and sides, statuses stay and the files with no copy are counted right', () =>
  fc.assert(
    fc.asyncProperty(treePair, fc.tuple(fc.boolean(), fc.boolean()), async (trees, asManifest) => {
      const { storage, run } = memoryEngine();
      const sides = trees.map((files, at) =>
        asManifest[at]
          ? storage.file(`sd/${at}.sha256`, manifestOf(files))
          : storage.folder(`sd/${at}`, files)
      );
      const { results, notices } = await run(compareJob(...sides, { findMoved: true }));
      const [left, right] = trees;
      const lost = (files, others) =>
        Object.keys(files).filter(
          path => files[path] && !Object.values(others).includes(files[path])
        );
      const marked = side =>
        results.filter(r => [side, 'both'].includes(r.noCopy)).map(r => r.path);
      expect(statusesOf(results)).toEqual(naiveCompare(left, right));
      expect(marked('left').sort()).toEqual(lost(left, right).sort());
      expect(marked('right').sort()).toEqual(lost(right, left).sort());
      expect(notices[0]).toMatchObject({
        noCopy: marked('left').length,
        noCopyRight: marked('right').length
      });
      for (const { path, note } of results.filter(r => r.note?.kind === 'moved')) {
        expect(left[path] ?? right[path]).toBe(right[note.path] ?? left[note.path]);
      }
    }),
    SEEDED
  ));

test('a copy in the trash is none', async () => {
  expect((await findMoved({ a: 'x' }, { '.Trash-1000/a': 'x' })).summary).toMatchObject({
    pairs: 0,
    noCopy: 1
  });
});

test('an incomplete manifest does not give "every file"', async () => {
  const { storage, run } = memoryEngine();
  const left = storage.file('sd/l.sha256', `${manifestOf({ a: 'x' })}# incomplete: 1 skipped\n`);
  const { notices } = await run(
    compareJob(left, storage.folder('usb/r', { b: 'x' }), { findMoved: true })
  );
  expect(words.en.notice(notices[0])).not.toMatch(/Every file/);
});
