import { spawnSync } from 'node:child_process';
import { openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { manifestOf } from '../support/bytes';
import { compareJson, realFile, realFolder, samesum } from '../support/disk';
import { counts, statusesOf } from '../support/jobs';

const FILES = { 'a.txt': 'hello\n', 'sub/b.bin': '' };
const manifestFor = files => realFile(samesum(['hash', realFolder(files)]).stdout);

test('acceptance 1: hash output', () => {
  const output = join(realFolder(), 'out.sha256');
  expect(samesum(['hash', realFolder(FILES), '-o', output])).toMatchObject({
    status: 0,
    stdout: '',
    stderr: ''
  });
  expect(readFileSync(output, 'utf8')).toBe(
    '5891b5b522d5df086d0ff0b110fbd9d21bb4fc7163af34d08286a2e846f6be03  a.txt\n' +
      'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855  sub/b.bin\n'
  );
});

test('acceptance 2: desktop compatibility', () => {
  const names = [
    'back\\slash',
    'new\nline',
    'return\r',
    ' leading space',
    'été',
    '📷.jpg',
    '-',
    '*star'
  ];
  const files = { ...FILES, ...Object.fromEntries(names.map(name => [name, name])) };
  const check = spawnSync('sha256sum', ['--strict', '-c', manifestFor(files)], {
    cwd: realFolder(files),
    encoding: 'utf8'
  });
  expect(check).toMatchObject({ status: 0, stderr: '' });
  expect(check.stdout.match(/: OK$/gm)).toHaveLength(10);
});

test('acceptance 3: identical folders', () => {
  const sides = [realFolder(FILES), realFolder(FILES)];
  expect(compareJson(...sides)).toMatchObject({
    status: 0,
    verdict: 'identical',
    counts: counts({ match: 2 }),
    items: []
  });
  expect(samesum(['compare', ...sides]).stdout).toMatch(
    /^Verdict: Identical$[^]*^No differences\.$/m
  );
});

test('acceptance 4: mixed differences', () => {
  const left = realFolder({ ...FILES, deleted: 'x', edited: 'abc' });
  const { status, items } = compareJson(left, realFolder({ ...FILES, added: 'y', edited: 'abd' }));
  expect(status).toBe(1);
  expect(statusesOf(items)).toEqual({ deleted: 'leftOnly', added: 'rightOnly', edited: 'differ' });
});

test('acceptance 5: folder against manifest', () => {
  const { status, items } = compareJson(
    manifestFor(FILES),
    realFolder({ ...FILES, 'a.txt': 'jello\n' })
  );
  expect(status).toBe(1);
  expect(items).toMatchObject([{ path: 'a.txt', status: 'differ', leftSize: null, rightSize: 6 }]);
});

test('acceptance 6: malformed lines', () => {
  expect(compareJson(realFile(`${manifestOf(FILES)}xyz bad\n`), realFolder(FILES))).toMatchObject({
    status: 2,
    counts: counts({ match: 2, error: 1 }),
    notices: [{ message: expect.stringContaining('line 3') }]
  });
});

test('acceptance 11: output inside the source', () => {
  const folder = realFolder(FILES);
  const output = join(folder, 'sub/all.sha256');
  const ways = [
    () => samesum(['hash', folder, '-o', output]),
    () => samesum(['hash', '.', '-o', output, '--force'], { cwd: folder }),
    () => samesum(['hash', folder], { stdio: ['ignore', openSync(output, 'w'), 'pipe'] })
  ];
  for (const write of ways) {
    expect(write().status).toBe(0);
    expect(readFileSync(output, 'utf8')).toBe(manifestOf(FILES));
  }
  expect(compareJson(output, folder).verdict).toBe('identical');
});
