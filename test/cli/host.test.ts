import { execFileSync } from 'node:child_process';
import { linkSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { CHUNK_BYTES, EMPTY_HASHES, HEAD_BYTES } from '@/engine';
import { refTo } from '../../cli/paths';
import { nodeHasher } from '../../cli/node/hasher';
import { nodeStorage } from '../../cli/node/storage';
import { noise, sha256 } from '../support/bytes';
import { digestsOf, realFolder, startThreads } from '../support/disk';

const threads = startThreads();
const hasher = nodeHasher(threads, true);
const storage = nodeStorage(threads, true);

const SIZES = [0, 1, HEAD_BYTES - 1, HEAD_BYTES, HEAD_BYTES + 1, CHUNK_BYTES, 2 * CHUNK_BYTES + 33];
const sized = realFolder(Object.fromEntries(SIZES.map(size => [size, noise(size)])));
const files = SIZES.map(size => ({ uri: join(sized, String(size)), size }));

test.each([
  ['MD5', 'md5sum'],
  ['SHA-1', 'sha1sum'],
  ['SHA-512', 'sha512sum']
])('%s agrees with %s', async (algorithm, tool) => {
  const expected = execFileSync(tool, SIZES.map(String), { cwd: sized, encoding: 'utf8' }).match(
    /^\w+/gm
  );
  expect((await digestsOf(hasher, files, algorithm)).map(({ hash }) => hash)).toEqual(expected);
  expect(await hasher.digestSample(noise(1), algorithm)).toBe(expected[1]);
});

test('XXH64 keeps apart the files that one thread reads in turns', async () => {
  expect(await hasher.digestSample(new Uint8Array(), 'XXH64')).toBe(EMPTY_HASHES.XXH64);
  expect(await hasher.digestSample(Buffer.from('abc'), 'XXH64')).toBe('44bc2cf5ad770999');
  const expected = await Promise.all(SIZES.map(size => hasher.digestSample(noise(size), 'XXH64')));
  const batches = Array.from({ length: hasher.maxLanes * 2 }, () =>
    digestsOf(hasher, files, 'XXH64')
  );
  for (const digests of await Promise.all(batches))
    expect(digests.map(({ hash }) => hash)).toEqual(expected);
});

test.each(['also', 'only'])('head: %s', async head => {
  const digests = await digestsOf(
    hasher,
    files.map(file => ({ ...file, head }))
  );
  expect(digests).toEqual(
    SIZES.map(size => {
      const start = noise(size).subarray(0, HEAD_BYTES);
      const read = head === 'only' ? start : noise(size);
      return { hash: sha256(read), bytes: read.length, head: sha256(start) };
    })
  );
});

test('a link is followed only if the user named it, and a pipe is never an empty file', async () => {
  const folder = realFolder({ file: 'text' });
  const [link, pipe] = [join(folder, 'link'), join(folder, 'pipe')];
  symlinkSync('file', link);
  execFileSync('mkfifo', [pipe]);
  const uris = [refTo(link).uri, link, refTo(pipe).uri];
  expect(
    await digestsOf(
      hasher,
      uris.map(uri => ({ uri, size: null }))
    )
  ).toEqual([{ hash: sha256('text'), bytes: 4 }, { fault: 'unreadable' }, { fault: 'unreadable' }]);
});

test('every way to a file has one id, and every way to a folder one place', async () => {
  const folder = realFolder({ 'sub/file': 'text', copy: 'text' });
  linkSync(join(folder, 'sub/file'), join(folder, 'hard'));
  symlinkSync('sub', join(folder, 'soft'));
  const [file, hard, copy, soft] = await Promise.all(
    ['sub/file', 'hard', 'copy', 'soft'].map(name => storage.describe(join(folder, name)))
  );
  expect(hard.id).toBe(file.id);
  expect(copy.id).not.toBe(file.id);
  expect(file.place).toBe(`${soft.place}/file`);
});
