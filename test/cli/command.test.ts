import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { SEEDED, tree } from '../support/arbitraries';
import { manifestOf, manyFiles, sha256 } from '../support/bytes';
import { compareJson, realFile, realFolder, samesum, startSamesum } from '../support/disk';
import { counts } from '../support/jobs';
import { CLEAN, EQUAL_FORMS, FILES, linesAs, windows } from '../support/manifestForms';

const folder = realFolder(FILES);
const clean = realFile(CLEAN);

test.each([
  [[], /no command/],
  [['check'], /unknown command 'check'/],
  [['hash'], /one folder/],
  [['hash', folder, '--json'], /Unknown option '--json'/],
  [['hash', folder, '-o'], /argument missing/],
  [['hash', join(folder, 'nope')], /nope: no such file/],
  [['hash', clean], /not a folder.*samesum check-file/],
  [['hash', folder, '-o', join(folder, 'no/where')], /no: no such file/],
  [['hash', folder, '-o', folder, '--force'], /not a regular file/],
  [['hash', folder, '-o', clean], /already exists/],
  [['hash', folder, '--extend', clean, '-o', clean, '--force'], /never changed/],
  [['hash', realFolder(), '-o', clean, '--force'], /Nothing to hash/],
  [
    ['compare', realFile(manifestOf({ a: '', 'sel/a': '' })), folder, '--strip-prefix=sel'],
    /cannot be stripped/
  ],
  [['compare', folder], /two folders or manifests/],
  [['compare', folder, `${folder}/DCIM/..`], /same folder/],
  [['compare', join(folder, 'notes.txt'), folder], /Not a checksum manifest\..*samesum check-file/],
  [['check-backup', folder], /at least one backup/],
  [['check-backup', folder, clean], /not a folder/],
  [['check-backup', folder, folder], /never its own copy/],
  [['check-backup', clean, folder, join(folder, 'DCIM')], /overlap/],
  [['check-backup', folder, ...[1, 2, 3, 4, 5].map(() => realFolder())], /up to 4/],
  [['check-backup', folder, realFolder(), '--save', clean], /already exists/],
  [['check-backup', clean, folder, '--save', clean, '--force', '--no-hidden'], /never changed/],
  [['check-backup', realFolder(), folder, '--save', clean, '--force'], /Nothing to hash/],
  [['update', clean, folder], /--output/],
  [['update', clean, folder, '-o', clean], /never changed/],
  [['update', clean, folder, '-o', '-'], /needs a file name/],
  [['update', folder, clean, '-o', join(folder, 'new')], /a folder, not a manifest/],
  [['update', clean, realFolder(), '-o', join(folder, 'new')], /Nothing to hash/],
  [['update', clean, folder, '-o', clean, '--accept', 'added,suspect'], /one by one/],
  [['update', clean, folder, '-o', clean, '--accept', 'all'], /not 'all'/],
  [['check-file', folder], /a folder/],
  [['check-file', '/dev/zero'], /not a regular file/],
  [['check-file', clean, 'abc123'], /6 digits/],
  [['check-file', clean, 'SHA256SUMS'], /no such file/],
  [['check-file', clean, 'ab', 'cd'], /Quote/]
])('refusal %# is one clear line, and loses nothing', (args, message) => {
  const { status, stdout, stderr } = samesum(args);
  expect({ status, stdout }).toEqual({ status: 2, stdout: '' });
  expect(stderr).toMatch(/^samesum: .*\n$/);
  expect(stderr).toMatch(message);
  expect(readFileSync(clean, 'utf8')).toBe(CLEAN);
});

test('--crlf, --no-hidden and --ignore-system shape the manifest', () => {
  const source = realFolder({ a: 'a', '.b': 'b', 'Thumbs.db': 'c' });
  expect(samesum(['hash', source, '--crlf', '--no-hidden', '--ignore-system'])).toMatchObject({
    status: 0,
    stdout: `${sha256('a')}  a\r\n`,
    stderr: expect.stringMatching(/1 hidden .* left out[^]*1 system .* left out/)
  });
});

test('--all lists matches, in the shape of a compare item', () => {
  const hash = sha256('text');
  expect(compareJson(clean, folder, '--all').items.at(-1)).toEqual({
    jobId: expect.any(String),
    path: 'notes.txt',
    status: 'match',
    leftHash: hash,
    rightHash: hash,
    leftSize: null,
    rightSize: 4,
    message: null
  });
});

test.each(Object.entries(EQUAL_FORMS))('reads %s', (_, form) => {
  expect(compareJson(realFile(form), folder)).toMatchObject({
    status: 0,
    counts: counts({ match: 3 }),
    notices: []
  });
});

test('a conflicting or incomplete manifest ends with 2 though every file matches', () => {
  for (const text of [
    manifestOf({ 'notes.txt': 'old' }) + CLEAN,
    `${CLEAN}# incomplete: 1 skipped\n`
  ]) {
    expect(compareJson(realFile(text), folder)).toMatchObject({
      status: 2,
      verdict: 'inconclusive'
    });
  }
});

test('--strip-prefix is suggested, and takes a prefix however it is typed', () => {
  const absolute = realFile(linesAs((hash, path) => `${hash} *E:\\Trips\\${windows(path)}\r\n`));
  expect(samesum(['compare', absolute, folder]).stderr).toContain("--strip-prefix='E:/Trips/'");
  for (const prefix of ['E:/Trips/', 'E:/Trips', 'E:\\Trips\\']) {
    expect(compareJson(folder, absolute, '--strip-prefix', prefix).verdict).toBe('identical');
  }
});

test('--moved pairs files in the report', () => {
  const { status, stdout } = samesum([
    'compare',
    realFolder({ a: 'x', b: 'y' }),
    realFolder({ c: 'x' }),
    '--moved'
  ]);
  expect(status).toBe(1);
  expect(stdout).toMatch(
    /1 file on the left has no copy anywhere on the right[^]*same content as c/
  );
});

test('--extend names the files that are gone', () => {
  const { status, stdout, stderr } = samesum([
    'hash',
    realFolder({ b: 'new' }),
    '--extend',
    realFile(manifestOf({ a: 'old' }))
  ]);
  expect({ status, stdout }).toEqual({ status: 1, stdout: manifestOf({ a: 'old', b: 'new' }) });
  expect(stderr).toMatch(/gone, but kept in the manifest: a\n[^]*not rechecked/);
});

test('links, pipes and names that are not UTF-8 are reported, never followed or dropped', () => {
  const source = realFolder({ a: 'a', 'real \ufffd': 'b' });
  symlinkSync('.', join(source, 'loop'));
  execFileSync('mkfifo', [join(source, 'pipe\x1b[2J')]);
  for (const name of ['caf\xe8', 'caf\xe9'])
    writeFileSync(Buffer.from(`${source}/${name}`, 'latin1'), 'c');
  const { status, stdout, stderr } = samesum(['hash', source]);
  expect(status).toBe(2);
  expect(stdout).toBe(`${manifestOf({ a: 'a', 'real \ufffd': 'b' })}# incomplete: 4 skipped\n`);
  expect(stderr).toMatch(
    /caf\\xe9: has a name that is not valid UTF-8[^]*loop: is a link[^]*pipe\\u001b\[2J/
  );
});

test('more files than one page or one look-ahead holds come out whole', () => {
  const files = manyFiles(21_000);
  expect(samesum(['hash', realFolder(files)]).stdout === manifestOf(files)).toBe(true);
});

test.each([
  ['hash', (source, list) => ['hash', source, '--extend', list, '--force', '-o', 'out.sha256']],
  ['update', (source, list) => ['update', list, source, '-o', 'new.sha256']]
])('Ctrl-C during %s leaves the outputs as they were', async (_, argsFor) => {
  const source = realFolder({ ...FILES, huge: '' });
  truncateSync(join(source, 'huge'), 500e9);
  const outputs = realFolder({ 'out.sha256': CLEAN });
  const pipe = join(realFolder(), 'base');
  execFileSync('mkfifo', [pipe]);
  const child = startSamesum(argsFor(source, pipe), { cwd: outputs });
  // This write ends only once the job is reading its manifest, and so is listening for the signal.
  await writeFile(pipe, CLEAN);
  child.kill('SIGINT');
  expect(await once(child, 'exit')).toEqual([2, null]);
  expect(readdirSync(outputs)).toEqual(['out.sha256']);
  expect(readFileSync(join(outputs, 'out.sha256'), 'utf8')).toBe(CLEAN);
});

test('random trees agree both ways with sha256sum', () => {
  fc.assert(
    fc.property(tree, fc.constantFrom('--text', '--binary', '--tag'), (files, form) => {
      const cwd = realFolder(files);
      const total = Object.keys(files).length;
      const ours = realFile(samesum(['hash', cwd]).stdout);
      const checked = execFileSync('sha256sum', ['--strict', '-c', ours], {
        cwd,
        encoding: 'utf8'
      });
      expect(checked.match(/: OK\n/g)).toHaveLength(total);
      const theirs = execFileSync(
        'find',
        ['.', '-type', 'f', '-exec', 'sha256sum', form, '{}', '+'],
        { cwd }
      );
      expect(compareJson(realFile(theirs), cwd)).toMatchObject({
        status: 0,
        counts: counts({ match: total })
      });
    }),
    { ...SEEDED, numRuns: 15 }
  );
});
