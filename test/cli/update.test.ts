import { existsSync, readFileSync, symlinkSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { manifestOf } from '../support/bytes';
import { compareJson, realFile, realFolder, samesum, samesumJson } from '../support/disk';

const KEPT = { 'kept/a': 'a', 'kept/b': 'b', 'kept/c': 'c' };
const BEFORE = {
  ...KEPT,
  'old/1': 'one',
  'old/2': 'two',
  'old/3': 'three',
  deleted: 'd',
  edited: 'e',
  rotten: 'r'
};
const MOVED = { 'new/1': 'one', 'new/2': 'two' };
const AFTER = { ...KEPT, ...MOVED, 'new/3': 'thref', added: 'n', edited: 'e, again', rotten: 's' };

const DAY = 86_400;
const read = path => readFileSync(path, 'utf8');

/** An archive a month after it was hashed, in which only `edited` has a later time. */
function archive(after = AFTER, before = BEFORE) {
  const [manifest, folder] = [realFile(manifestOf(before)), realFolder(after)];
  const hashed = Date.now() / 1000 - 30 * DAY;
  utimesSync(manifest, hashed, hashed);
  for (const path of Object.keys(after))
    if (path !== 'edited') utimesSync(join(folder, path), hashed - DAY, hashed - DAY);
  const output = join(realFolder(), 'new.sha256');
  return { manifest, folder, output, args: ['update', manifest, folder, '-o', output] };
}

test('sorts the changes, and accepts only additions and renames', () => {
  const { manifest, folder, output, args } = archive();
  expect(samesumJson(...args)).toMatchObject({
    status: 1,
    changes: {
      suspect: ['new/3', 'rotten'],
      added: ['added'],
      edited: ['edited'],
      deleted: ['deleted'],
      renamed: [
        { from: 'old/1', to: 'new/1' },
        { from: 'old/2', to: 'new/2' }
      ]
    }
  });
  expect(read(output)).toBe(
    manifestOf({
      ...KEPT,
      ...MOVED,
      'new/3': 'three',
      added: 'n',
      deleted: 'd',
      edited: 'e',
      rotten: 'r'
    })
  );
  expect(read(manifest)).toBe(manifestOf(BEFORE));
  expect(compareJson(output, folder).counts).toMatchObject({
    differ: 3,
    leftOnly: 1,
    rightOnly: 0
  });
  expect(samesum([...args, '--force']).stdout).toMatch(/Suspect[^]*rotten[^]*Added/);
});

test('damage outlasts accepting everything', () => {
  const { folder, output, args } = archive();
  expect(samesum([...args, '--accept', 'added,renamed,edited,deleted']).status).toBe(1);
  expect(compareJson(output, folder).items.map(({ path }) => path)).toEqual(['new/3', 'rotten']);
});

test('ends with 0 once the new manifest matches the folder', () => {
  const after = { ...KEPT, edited: 'again' };
  const { output, args } = archive(after);
  expect(samesum([...args, '--accept', 'edited,deleted']).status).toBe(0);
  expect(read(output)).toBe(manifestOf(after));
});

test('after a plain copy, times prove nothing', () => {
  const { manifest, output } = archive();
  const { changes } = samesumJson('update', manifest, realFolder(AFTER), '-o', output);
  expect(changes).toMatchObject({ suspect: ['edited', 'new/3', 'rotten'], edited: [] });
});

test('filtered and unread paths keep their lines, and an unread new file ends with 2', () => {
  const before = { ...KEPT, '.hidden': 'h', unread: 'u' };
  const { folder, output, args } = archive({ ...KEPT, '.hidden': 'other' }, before);
  for (const name of ['unread', 'unread and new']) symlinkSync('kept/a', join(folder, name));
  expect(samesum([...args, '--no-hidden', '--accept', 'added,deleted']).status).toBe(2);
  expect(read(output)).toBe(`${manifestOf(before)}# incomplete: 1 skipped\n`);
});

test('manifests kept in the archive list neither themselves nor each other', () => {
  const folder = realFolder({ ...KEPT, added: 'n', '1.sha256': manifestOf(KEPT) });
  const run = (...args) => samesum(args, { cwd: folder }).status;
  expect(run('update', '1.sha256', '.', '-o', '2.sha256')).toBe(0);
  expect(run('hash', '.', '--extend', '2.sha256', '-o', '3.sha256')).toBe(0);
  expect(read(join(folder, '3.sha256'))).toBe(manifestOf({ ...KEPT, added: 'n' }));
  expect(run('compare', '3.sha256', '.')).toBe(0);
});

test.each([
  ['malformed', `${manifestOf(KEPT)}xyz bad\n`],
  ['conflicting', manifestOf(KEPT) + manifestOf({ 'kept/a': 'other' })],
  ['MD5', '0cc175b9c0f1b6a831c399e269772661  kept/a\n'],
  ['BLAKE3', '17762fddd969a453925d65717ac3eea21320b66b54342fde15128d6caf21215f  kept/a\n']
])('a list that is %s is neither updated nor extended', (_, text) => {
  const [{ folder, output }, list] = [archive(), realFile(text)];
  for (const args of [
    ['update', list, folder],
    ['hash', folder, '--extend', list]
  ]) {
    expect(samesum([...args, '-o', output])).toMatchObject({ status: 2, stdout: '' });
    expect(existsSync(output)).toBe(false);
  }
});

test('--extend does not record a moved file’s damage as good', () => {
  const { manifest, folder, output } = archive(AFTER, { ...BEFORE, deleted: 'n' });
  const { status, stderr } = samesum(['hash', folder, '--extend', manifest, '-o', output]);
  expect([status, stderr]).toEqual([1, expect.stringMatching(/suspect.*new\/3/)]);
  expect(stderr).not.toContain('gone, but');
  expect(compareJson(output, folder).items.map(({ path }) => path)).toContain('new/3');
});
