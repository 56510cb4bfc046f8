import { chooseHasher, HEAD_BYTES, portableHasher } from '@/engine';
import { MemoryStorage } from '../standins/memoryStorage';
import { noise, sha256 } from '../support/bytes';
import { ALGORITHMS, digestOf } from '../support/listDigests';

let storage;
beforeEach(() => void (storage = new MemoryStorage()));
afterEach(() => jest.restoreAllMocks());

const fileOf = (size, more) => ({ uri: storage.file(`d/${size}`, noise(size)).uri, size, ...more });

async function hashBatch(hasher, files, algorithm) {
  const batch = hasher.start(files, algorithm);
  const digests = [];
  while (digests.length < files.length) digests.push(...(await batch.advance(5)).digests);
  batch.close();
  return digests;
}

describe('the portable path', () => {
  test.each(ALGORITHMS)(
    '%s agrees with another digest at every length of a last block',
    async name => {
      storage.chunkBytes = 1021;
      const sizes = [...Array(260).keys(), 1021, 1022, 50_000];
      const digests = await hashBatch(
        portableHasher(storage),
        sizes.map(size => fileOf(size)),
        name
      );
      expect(digests).toEqual(sizes.map(bytes => ({ hash: digestOf(name, noise(bytes)), bytes })));
      expect(storage.openReaders).toBe(0);
    }
  );

  test.each([0, 100, HEAD_BYTES, HEAD_BYTES + 1, 20_000])(
    'gives the head of %i bytes',
    async size => {
      storage.chunkBytes = 3000;
      const start = noise(size).subarray(0, HEAD_BYTES);
      const files = [fileOf(size, { head: 'also' }), fileOf(size, { head: 'only' })];
      expect(await hashBatch(portableHasher(storage), files, 'MD5')).toEqual([
        { hash: digestOf('MD5', noise(size)), bytes: size, head: sha256(start) },
        { hash: digestOf('MD5', start), bytes: start.length, head: sha256(start) }
      ]);
    }
  );

  test('goes on after a bad file, and passes on where the bytes came from', async () => {
    const files = [fileOf(1), fileOf(2), fileOf(3)];
    storage.faults.set('d/1', 'permission');
    const read = async uri => ({ ...(await storage.read(uri)), fromDrive: uri === 'd/2' });
    expect(await hashBatch(portableHasher({ read }), files)).toMatchObject([
      { fault: 'permission' },
      { bytes: 2, fromDrive: true },
      { bytes: 3, fromDrive: false }
    ]);
  });
});

describe('the choice of path', () => {
  const accelerated = digestSample => ({
    maxLanes: 4,
    filesPerBatch: 8,
    digestSample: jest.fn(digestSample),
    start: jest.fn(portableHasher(storage).start)
  });

  test.each([
    ['answers wrongly', async () => '0'.repeat(32)],
    ['rejects', () => Promise.reject(new Error('No such algorithm'))]
  ])('leaves the accelerated path only for an algorithm that %s', async (_, fail) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const fast = accelerated(async (bytes, name) =>
      name === 'MD5' ? fail() : digestOf(name, bytes)
    );
    const hasher = await chooseHasher(fast, storage);
    for (const name of ['MD5', 'XXH64', 'MD5', 'XXH64']) {
      const digests = await hashBatch(hasher, [fileOf(5), fileOf(6)], name);
      expect(digests.map(({ hash }) => hash)).toEqual(
        [5, 6].map(size => digestOf(name, noise(size)))
      );
    }
    expect(fast.digestSample.mock.calls.map(([, name]) => name)).toEqual(['MD5', 'XXH64']);
    expect(fast.start.mock.calls.map(([, name]) => name)).toEqual(['XXH64', 'XXH64']);
    expect(warn).toHaveBeenCalledTimes(1);
  });

  test('opens nothing for a batch that is closed during the check', async () => {
    const fast = accelerated(async (bytes, name) => digestOf(name, bytes));
    const batch = (await chooseHasher(fast, storage)).start([fileOf(5)]);
    const step = batch.advance(5);
    batch.close();
    expect(await step).toEqual({ bytes: 0, digests: [] });
    expect(fast.start).not.toHaveBeenCalled();
  });
});
