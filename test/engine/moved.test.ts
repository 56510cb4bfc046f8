import fc from 'fast-check';
import { words } from '@/lang';
import { naiveCompare, SEEDED, treePair } from '../support/arbitraries';
import { manifestOf } from '../support/bytes';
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
  return { notes, summary: job.notices[0], read: storage.urisOf('read').sort() };
}

test('marks both files of a pair, and reads only files that could pair', async () => {
  const { notes, summary, read } = await findMoved(
    { 'old/a': 'moved', lost: 'nowhere else', decoy: '12345', same: 'untouched file' },
    { 'new/b': 'moved', added: 'new', same: 'untouched file' }
  );
  expect(notes).toEqual({ 'old/a': 'same content as new/b', 'new/b': 'same content as old/a' });
  expect(read).toEqual(['sd/l/decoy', 'sd/l/old/a', 'usb/r/new/b']);
  expect(words.en.notice(summary)).toBe(
    '2 left-only files have no copy anywhere on the right. 1 file was moved or renamed.'
  );
});

test('empty files never pair', async () => {
  expect(await findMoved({ a: '' }, { b: '' })).toMatchObject({
    read: [],
    summary: { pairs: 0, noCopy: 1 }
  });
});

test('two copies of one file do not stand in for a lost one', async () => {
  const { summary } = await findMoved({ a: 'kept', b: 'lost' }, { c: 'kept', d: 'kept' });
  expect(summary).toMatchObject({ pairs: 1, noCopy: 1 });
});

test('one copy pairs with one of two equal files, and the other is named as having none of its own', async () => {
  const { notes, summary } = await findMoved({ a: 'twin', b: 'twin' }, { c: 'twin' });
  expect(summary).toMatchObject({ pairs: 1, duplicates: 1 });
  expect(notes.b).toBe('no copy of its own on the right; it duplicates c');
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
      const copies = Object.values(right).filter(Boolean);
      const lost = Object.keys(left).filter(
        path => !(path in right) && !copies.includes(left[path])
      );
      expect(statusesOf(results)).toEqual(naiveCompare(left, right));
      expect(notices[0].noCopy).toBe(lost.length);
      for (const { path, note } of results.filter(r => r.note?.kind === 'moved')) {
        expect(left[path] ?? right[path]).toBe(right[note.path] ?? left[note.path]);
      }
    }),
    SEEDED
  ));
