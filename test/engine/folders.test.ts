import { chooseHasher, CHUNK_BYTES, verdictOf } from '@/engine';
import { portableDigest } from '@/engine/hashing/digests';
import { words } from '@/lang';
import { manifestOf, manyFiles, noise } from '../support/bytes';
import { compareJob, counts, hashJob, memoryEngine, statusesOf } from '../support/jobs';

const FILES = { 'a.txt': 'one', 'a/b': 'two', 'a/c/d': 'three', z: 'four' };

let storage, host, run, left, right, output;
beforeEach(() => {
  ({ storage, host, run } = memoryEngine());
  left = storage.folder('sd/card', FILES);
  right = storage.folder('usb/copy', FILES);
  output = storage.file('usb/out.sha256');
});

const causesOf = job =>
  job.results.filter(({ note }) => note).map(({ path, note }) => [path, note.cause]);

test('crypto-es gives the known hash of nothing', () => {
  expect(portableDigest(new Uint8Array(0))).toBe(
    'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855'
  );
});

test('an accelerated digest is used only if it agrees with crypto-es', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const start = jest.spyOn(host.hasher, 'start');
  host.hasher = await chooseHasher(host.hasher, storage);
  await run(hashJob(left, output));
  expect(start).toHaveBeenCalledTimes(4);
  host.hasher = await chooseHasher(
    { ...host.hasher, start: null, digestSample: async () => '0'.repeat(64) },
    storage
  );
  await run(hashJob(left, output));
  expect(storage.text(output.uri)).toBe(manifestOf(FILES));
  expect(warn).toHaveBeenCalledTimes(1);
});

test('one-sided and different-sized files are not read, and no file is opened twice', async () => {
  storage.folder('usb/copy', { 'a/b': 'longer', extra: 'x' });
  storage.remove('usb/copy/a/c');
  const job = await run(compareJob(left, right));
  expect(job.counts).toEqual(counts({ match: 2, differ: 1, leftOnly: 1, rightOnly: 1 }));
  expect(storage.urisOf('read').sort()).toEqual([
    'sd/card/a.txt',
    'sd/card/z',
    'usb/copy/a.txt',
    'usb/copy/z'
  ]);
});

test('a folder of thousands of files is sorted whole', async () => {
  const files = Object.fromEntries(
    Object.keys(manyFiles(3500)).map((_, at) => [`${(at * 7919) % 3500}`, 'x'])
  );
  await run(hashJob(storage.folder('sd/wide', files), output));
  expect(storage.text(output.uri)).toBe(manifestOf(files));
});

describe('not knowing is never a verdict', () => {
  test('paths under a folder that cannot be listed are errors, not one-sided', async () => {
    storage.faults.set('usb/copy/a', 'permission');
    const job = await run(compareJob(left, right));
    expect(job.counts).toEqual(counts({ match: 2, error: 3 }));
    expect(causesOf(job)).toEqual([
      ['a/', 'permission'],
      ['a/b', 'parentUnlisted'],
      ['a/c/d', 'parentUnlisted']
    ]);
  });

  test('so are paths under a link, which may lead to a folder', async () => {
    storage.nodes.get('usb/copy/a').listedAs = { kind: 'special' };
    storage.nodes.get('usb/copy/a.txt').listedAs = { kind: 'special' };
    storage.folder('sd/card', { 'a.zip': '', b: '' });
    const { results } = await run(compareJob(left, right));
    expect(statusesOf(results)).toMatchObject({
      'a.zip': 'leftOnly',
      'a/b': 'error',
      'a/c/d': 'error',
      b: 'leftOnly'
    });
  });

  test('files of unknown size are told apart by content', async () => {
    storage.file('usb/copy/z', 'FOUR');
    for (const uri of ['sd/card/z', 'usb/copy/z', 'usb/copy/a.txt'])
      storage.nodes.get(uri).unknownSize = true;
    expect(statusesOf((await run(compareJob(left, right))).results)).toMatchObject({
      'a.txt': 'match',
      z: 'differ'
    });
  });

  test.each([
    ['grows', noise(2 * CHUNK_BYTES + 1)],
    ['shrinks', noise(5)],
    ['is rewritten at the same size', noise(2 * CHUNK_BYTES, 'other')]
  ])('a file that %s during its read is skipped', async (_, content) => {
    storage.file('sd/card/video', noise(2 * CHUNK_BYTES));
    let chunks = 0;
    storage.before = (operation, uri) => {
      if (operation === 'next' && uri === 'sd/card/video' && ++chunks === 2)
        storage.file(uri, content);
    };
    const { skipped } = await run(hashJob(left, output));
    expect(skipped).toEqual([{ path: 'video', reason: 'unreadable', cause: 'changed' }]);
  });

  test('namesakes, and names that could pose as paths, are errors', async () => {
    const names = { twin: 'z', slash: 'a/b', dots: '..', lone: '\ud83d', folder: 'a' };
    for (const [id, name] of Object.entries(names)) {
      storage.nodes.get(storage.file(`usb/copy/${id}`, 'two').uri).listedAs = { name };
    }
    const job = await run(compareJob(left, right));
    expect(job.counts).toEqual(counts({ match: 1, error: 8 }));
    expect(causesOf(job)).toEqual(
      expect.arrayContaining([
        ['z', 'duplicateName'],
        ['a∕b', 'badName']
      ])
    );
  });
});

describe('"Identical" is withheld', () => {
  test('for the same folder on both sides', async () => {
    expect((await run(compareJob(left, { ...left }))).failure).toEqual({ kind: 'sameSource' });
  });

  test('where the host cannot rule that out and nothing tells the sides apart', async () => {
    storage.same = async () => null;
    expect(verdictOf(await run(compareJob(left, right)))).toBe('identical');
    for (const node of storage.nodes.values()) node.modified = 1;
    const job = await run(compareJob(left, right));
    expect(job.notices).toEqual([{ kind: 'maybeSameSource' }]);
    expect(verdictOf(job)).toBe('inconclusive');
  });

  test('for two empty folders', async () => {
    const job = await run(compareJob(storage.folder('sd/none'), storage.folder('usb/none')));
    expect(words.en.headline(job)).toBe('Nothing to compare');
  });

  test.each(['unreadable', 'vanished', 'permission'])(
    'for a manifest that skipped a file as %s',
    async reason => {
      storage.faults.set('sd/card/z', reason);
      expect(await run(hashJob(left, output))).toMatchObject({
        state: 'completed',
        skipped: [{ path: 'z', reason }]
      });
      expect(storage.text(output.uri)).toMatch(/d\n# incomplete: 1 skipped\n$/);
      storage.remove('usb/copy/z');
      const job = await run(compareJob(output, right));
      expect(job.counts).toEqual(counts({ match: 3 }));
      expect(verdictOf(job)).toBe('inconclusive');
    }
  );
});

describe.each([true, null])('a manifest inside its folder, where the host answers %s', answer => {
  test('is left out of itself and of a comparison, and its namesake is not', async () => {
    if (answer === null) storage.same = async () => null;
    const inside = storage.file('sd/card/a/card.sha256');
    storage.file('sd/card/card.sha256', 'older');
    await run(hashJob(left, inside));
    expect(storage.text(inside.uri)).toBe(manifestOf({ ...FILES, 'card.sha256': 'older' }));
    storage.file(inside.uri, storage.text(inside.uri) + manifestOf({ 'a/card.sha256': '' }));
    expect((await run(compareJob(inside, left))).counts).toEqual(counts({ match: 5 }));
    expect((await run(compareJob(left, inside))).counts).toEqual(counts({ match: 5 }));
  });
});

test('a hash job is not completed if its output reads back wrong', async () => {
  storage.before = (operation, uri) => {
    if (operation === 'commit' && storage.text(uri).includes('a.txt'))
      storage.nodes.get(uri).bytes[70] ^= 1;
  };
  expect(await run(hashJob(left, output))).toMatchObject({
    state: 'failed',
    failure: { kind: 'writeFailed' }
  });
  expect(storage.text(output.uri)).toMatch(/^# incomplete: .*\n$/);
});

test('folders may nest 1,000 levels and no more', async () => {
  const nested = levels => storage.folder(`sd/${levels}`, { [`${'d/'.repeat(levels)}f`]: 'x' });
  expect(await run(hashJob(nested(1000), output))).toMatchObject({
    state: 'completed',
    filesDone: 1
  });
  expect((await run(hashJob(nested(1001), output))).failure.kind).toBe('tooDeep');
});
