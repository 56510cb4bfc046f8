import { execFileSync } from 'node:child_process';
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { manifestOf, noise, sha256 } from '../support/bytes';
import { inShell, realFile, realFolder, samesum } from '../support/disk';
import { describeOn, loopDrive } from '../support/loop';

const file = realFile('abc', 'disk.iso');
const HASH = sha256('abc');
const check = (...args) => samesum(['check-file', ...args]);
const lineFrom = (tool, ...args) => execFileSync(tool, args, { encoding: 'utf8' });
const says = (status, pattern) => ({ status, stdout: expect.stringMatching(pattern) });

test('with one argument it prints what sha256sum does, also through a link', () => {
  const link = join(realFolder(), 'back\\slash');
  symlinkSync(file, link);
  for (const path of [file, link])
    expect(check(path)).toMatchObject({
      status: 0,
      stdout: lineFrom('sha256sum', path),
      stderr: ''
    });
});

test.each([
  ['SHA-256', HASH.toUpperCase()],
  ['SHA-256', `sha256:${HASH}`],
  ['SHA-256', HASH.match(/../g).join(':')],
  ['SHA-256', HASH.match(/.{8}/g).join(' ')],
  ['MD5', lineFrom('md5sum', file)],
  ['SHA-1', lineFrom('sha1sum', '--tag', file)],
  ['SHA-512', lineFrom('sha512sum', file).slice(0, 128)],
  ['XXH64', '44bc2cf5ad770999']
])('takes %s as people copy it (%#)', (algorithm, checksum) => {
  expect(check(file, checksum)).toMatchObject(says(0, `Matches[^]*${algorithm}`));
  expect(check(realFile('abd'), checksum)).toMatchObject(says(1, 'Does not match'));
});

test('a checksum is not taken for the file that has it as its name', () => {
  expect(samesum(['check-file', HASH, HASH], { cwd: realFolder({ [HASH]: 'abc' }) }).status).toBe(
    0
  );
});

test.each([
  [
    'its name',
    `xyz bad\n${manifestOf({ a: 'a', 'images/disk.iso': 'abc' })}`,
    0,
    'images/disk.iso'
  ],
  ['another name', manifestOf({ a: 'a', 'renamed.iso': 'abc' }), 0, 'renamed.iso'],
  ['only the checksum', `${HASH}\n`, 0, 'Matches'],
  ['its name with other content', manifestOf({ 'disk.iso': 'abd', b: 'abc' }), 1, 'Does not match'],
  ['neither', manifestOf({ a: 'a' }), 2, '[Nn]ot .*list']
])('a list that has %s', (_, list, status, pattern) => {
  expect(check(file, realFile(list))).toMatchObject(says(status, pattern));
});

test('a list may come through a pipe', () => {
  expect(inShell(`samesum check-file ${file} <(md5sum ${file})`)).toMatchObject(says(0, 'Matches'));
});

describeOn('ext4', 'one file', () => {
  test('is checked on the drive', () => {
    const image = noise(200_000);
    const drive = loopDrive('ext4', { image });
    drive.damage(image.subarray(0, 512));
    expect(check(join(drive.root, 'image'), sha256(image), '--cached').status).toBe(0);
    expect(check(join(drive.root, 'image'), sha256(image)).status).toBe(1);
  });
});
