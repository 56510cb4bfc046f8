import { execFileSync, spawnSync } from 'node:child_process';
import {
  appendFileSync,
  cpSync,
  linkSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync
} from 'node:fs';
import { join } from 'node:path';
import { CHUNK_BYTES, HEAD_BYTES } from '@/engine';
import { nodeHasher } from '../../cli/node/hasher';
import { loadKernel } from '../../cli/node/kernel';
import { nodeStorage } from '../../cli/node/storage';
import { manifestOf, manyFiles, noise, sha256 } from '../support/bytes';
import {
  BUILT,
  compareJson,
  digestsOf,
  inShell,
  realFolder,
  samesum,
  startThreads
} from '../support/disk';
import { describeOn, loopDrive, memoryDrive } from '../support/loop';

const PHOTOS = { 'a.CR3': noise(3 * CHUNK_BYTES + 5), 'a.xmp': noise(700), 'b.xmp': noise(9000) };

const threads = startThreads();
const hasher = nodeHasher(threads, false);

const filesIn = (root, names) =>
  names.map(name => ({ uri: join(root, name), size: statSync(join(root, name)).size }));

/** Hashes the files as one batch, checks the hashes, and says which came from the drive. */
async function confirmed(root, names, by = hasher) {
  const digests = await digestsOf(by, filesIn(root, names));
  expect(digests.map(({ hash }) => hash)).toEqual(
    names.map(name => sha256(readFileSync(join(root, name))))
  );
  return names.filter((_, at) => digests[at].fromDrive);
}

async function readerConfirms(path, cached) {
  const reader = await nodeStorage(threads, cached).read(path);
  while (await reader.next());
  reader.close();
  return reader.fromDrive === true;
}

describeOn('ext4', 'a verdict is about the drive', () => {
  test.each([
    ['a.CR3', 2 * CHUNK_BYTES],
    ['a.xmp', 100]
  ])('damage to %s shows on either side, though the cache holds a good copy', (name, at) => {
    const [card, copy] = [realFolder(PHOTOS), loopDrive('ext4', PHOTOS)];
    copy.damage(PHOTOS[name].subarray(at, at + 512));
    expect(samesum(['hash', copy.root]).stdout).toBe(manifestOf(PHOTOS));
    expect(compareJson(card, copy.root, '--cached').verdict).toBe('identical');
    const found = { status: 1, items: [{ path: name, status: 'differ' }] };
    expect(compareJson(card, copy.root)).toMatchObject(found);

    const other = loopDrive('ext4', PHOTOS);
    other.damage(PHOTOS[name].subarray(at, at + 512));
    expect(compareJson(other.root, card)).toMatchObject(found);
  });

  test('the report says so, of two picks on one drive and a copy that is not written yet', () => {
    const { root } = loopDrive('ext4');
    const sides = ['card', 'copy'].map(name => join(root, name));
    for (const side of sides)
      cpSync(realFolder({ ...PHOTOS, empty: '' }), side, { recursive: true });
    expect(samesum(['compare', ...sides]).stdout).toMatch(/read from the drive/i);
    expect(compareJson(...sides, '--cached').left.read.fromDrive).toBe(false);
  });

  test('a manifest is read from the drive too', async () => {
    const drive = loopDrive('ext4', { list: manifestOf(PHOTOS) });
    const [list, card] = [join(drive.root, 'list'), realFolder(PHOTOS)];
    drive.damage(Buffer.from(sha256(PHOTOS['b.xmp'])));
    expect(compareJson(list, card, '--cached').status).toBe(0);
    expect(compareJson(list, card).status).toBe(2);
    expect(await readerConfirms(list, false)).toBe(true);
    expect(await readerConfirms(list, true)).toBe(false);
  });

  test('tiny, sparse and unwritten files are confirmed, alone or in a batch', async () => {
    const { root } = loopDrive('ext4', { ...PHOTOS, tiny: 'x', empty: '', hole: '', sparse: 'x' });
    for (const name of ['hole', 'sparse']) truncateSync(join(root, name), 5 * CHUNK_BYTES);
    appendFileSync(join(root, 'sparse'), noise(5000));
    execFileSync('fallocate', ['-l', '2M', join(root, 'reserved')]);
    const names = [...Object.keys(PHOTOS), 'tiny', 'hole', 'sparse', 'reserved', 'fresh'];
    for (const batches of [[names], names.map(name => [name])]) {
      writeFileSync(join(root, 'fresh'), noise(3000));
      appendFileSync(join(root, 'a.CR3'), 'an unwritten tail');
      for (const batch of batches) expect(await confirmed(root, batch)).toEqual(batch);
    }
    expect(await confirmed(root, ['empty'])).toEqual([]);
    expect(await confirmed(root, names, nodeHasher(threads, true))).toEqual([]);
  });

  test('lanes that read one file through hard links each get it from the drive', async () => {
    const { root } = loopDrive('ext4', { clip: noise(12 * CHUNK_BYTES) });
    const links = ['a', 'b', 'c', 'd'];
    for (const link of links) linkSync(join(root, 'clip'), join(root, link));
    const lanes = await Promise.all(links.map(link => confirmed(root, [link])));
    expect(lanes.flat()).toEqual(links);
  });

  test('a head costs the drive one block', async () => {
    const { root } = loopDrive('ext4', { a: noise(CHUNK_BYTES), b: noise(CHUNK_BYTES) });
    const { device } = await nodeStorage(threads, false).describe(root);
    const bytesRead = () =>
      512 * Number(readFileSync(`/sys/block/${device}/stat`, 'utf8').trim().split(/ +/)[2]);
    for (const names of [['a'], ['a', 'b']]) {
      const files = filesIn(root, names).map(file => ({ ...file, head: 'only' }));
      for (const { uri } of files)
        execFileSync('dd', [`if=${uri}`, 'iflag=nocache', 'count=0', 'status=none']);
      const before = bytesRead();
      await digestsOf(hasher, files);
      expect(bytesRead() - before).toBe(names.length * HEAD_BYTES);
    }
  });

  test('tmpfs is read, and not confirmed', async () => {
    const root = memoryDrive({ ...PHOTOS, hole: '' });
    truncateSync(join(root, 'hole'), CHUNK_BYTES);
    expect(await confirmed(root, [...Object.keys(PHOTOS), 'hole'])).toEqual([]);
    expect(await readerConfirms(join(root, 'a.CR3'), false)).toBe(false);
  });
});

describeOn('ext4', 'a large file, whose chunks are read ahead', () => {
  const CLIP = noise(11 * CHUNK_BYTES + 5);
  const at = chunks => CLIP.subarray(chunks * CHUNK_BYTES, chunks * CHUNK_BYTES + 512);

  /** A batch that has hashed the file's first chunk. */
  async function begun(root, name) {
    const batch = hasher.start(filesIn(root, [name]));
    await batch.advance(0);
    return batch;
  }

  async function finish(batch) {
    const { digests } = await batch.advance(Infinity);
    batch.close();
    return digests[0];
  }

  test.each([1, 2, 8, 9])('has the right hash around a size of %i chunks', async chunks => {
    const files = Object.fromEntries(
      [-1, 0, 1].map(extra => [`by${extra}`, CLIP.subarray(0, chunks * CHUNK_BYTES + extra)])
    );
    const { root } = loopDrive('ext4', files);
    for (const name in files) expect(await confirmed(root, [name])).toEqual([name]);
  });

  test('has the right XXH64, for which fewer chunks are read ahead', () => {
    const clip = join(loopDrive('ext4', { clip: CLIP }).root, 'clip');
    const [checksum] = execFileSync('xxhsum', ['-q', clip], { encoding: 'utf8' }).split(' ');
    expect(samesum(['check-file', clip, checksum])).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/Matches[^]*read from the drive/)
    });
  });

  const withHugePages = loadKernel()?.hugeBuffer(2 * CHUNK_BYTES) ? test : test.skip;
  withHugePages('leaves nothing in the cache', async () => {
    const { root } = loopDrive('ext4', { clip: CLIP });
    const cachedPages = () => Number(execFileSync('fincore', ['-no', 'PAGES', join(root, 'clip')]));
    expect(cachedPages()).toBeGreaterThan(0);
    const digests = await digestsOf(hasher, filesIn(root, ['clip']));
    expect(digests).toMatchObject([{ hash: sha256(CLIP), fromDrive: true }]);
    expect(cachedPages()).toBe(0);
  });

  // With a full journal, ext4 takes `O_DIRECT` or not, and reads through its cache either way.
  test.each(['data=ordered', 'data=journal'])('shows damage at its end, with %s', options => {
    const [card, copy] = [realFolder({ clip: CLIP }), loopDrive('ext4', { clip: CLIP }, options)];
    copy.damage(at(10));
    expect(compareJson(card, copy.root, '--cached').verdict).toBe('identical');
    expect(compareJson(card, copy.root)).toMatchObject({
      verdict: 'different',
      right: { read: { fromDrive: true } }
    });
  });

  test('is unreadable when its drive fails in the middle of a chunk', async () => {
    const drive = loopDrive('ext4', { clip: CLIP });
    const batch = await begun(drive.root, 'clip');
    drive.failFrom(at(8.5));
    expect(await finish(batch)).toEqual({ fault: 'unreadable' });
  });

  test.each([
    ['grows', path => appendFileSync(path, noise(2 * CHUNK_BYTES))],
    ['shrinks', path => truncateSync(path, 9 * CHUNK_BYTES + 7)]
  ])('is read to its new end when it %s, which shows the change', async (_, change) => {
    const { root } = loopDrive('ext4', { clip: CLIP });
    const batch = await begun(root, 'clip');
    change(join(root, 'clip'));
    const now = readFileSync(join(root, 'clip'));
    expect(await finish(batch)).toMatchObject({ hash: sha256(now), bytes: now.length });
  });

  test('is not mixed with files that its thread has open or has given up', async () => {
    const files = { a: CLIP, b: CLIP.subarray(1) };
    const { root } = loopDrive('ext4', files);
    const names = Array.from({ length: 40 }, (_, turn) => (turn % 3 ? 'a' : 'b'));
    const batches = [];
    for (const name of names) {
      (await begun(root, 'b')).close();
      batches.push(await begun(root, name));
    }
    const digests = await Promise.all(batches.map(finish));
    expect(digests.map(({ hash }) => hash)).toEqual(names.map(name => sha256(files[name])));
  });
});

describeOn('exfat-fuse', 'a cache that cannot be dropped', () => {
  test('is read, and not confirmed', async () => {
    const { root } = loopDrive('exfat-fuse', PHOTOS);
    expect(await confirmed(root, Object.keys(PHOTOS))).toEqual([]);
    const card = loopDrive('ext4', PHOTOS).root;
    const { status, cache } = compareJson(card, root);
    expect([status, cache.includes(root), cache.includes(card)]).toEqual([0, true, false]);
    expect(await readerConfirms(join(root, 'a.CR3'), false)).toBe(false);
  });
});

test('without koffi the command still gives its verdict', () => {
  const alone = realFolder();
  cpSync(BUILT, alone, { recursive: true });
  const args = [join(alone, 'samesum.js'), 'compare', realFolder(PHOTOS), realFolder(PHOTOS)];
  expect(spawnSync(process.execPath, args, { encoding: 'utf8' })).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Identical')
  });
});

test.each([100, 256, 1024])('reading ahead keeps within a limit of %i open files', limit => {
  const files = manyFiles(2000);
  const line = `ulimit -n ${limit}; samesum compare ${realFolder(files)} ${realFolder(files)}`;
  expect(inShell(line)).toMatchObject({ status: 0, stderr: '' });
});
