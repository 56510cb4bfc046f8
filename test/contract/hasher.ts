import { createHash } from 'node:crypto';
import { CHUNK_BYTES, HEAD_BYTES, portableHasher } from '@/engine';
import { noise, sha256 } from '../support/bytes';
import { childrenOf, hashAll } from './calls';

const EDGE_SIZES = [
  0,
  1,
  55,
  56,
  64,
  65,
  70_001,
  CHUNK_BYTES - 1,
  CHUNK_BYTES,
  CHUNK_BYTES + 1,
  2 * CHUNK_BYTES + 4093
];

const HEAD_SIZES = [0, HEAD_BYTES - 1, HEAD_BYTES, HEAD_BYTES + 1, CHUNK_BYTES + 1];

/** What `xxhsum -H1` prints for `noise(size)`. One starts with a zero, which is easily lost. */
const XXH64 = {
  0: 'ef46db3751d8e999',
  31: '4dbcc6f043c1814e',
  32: '7f356aa9a31335a6',
  36: '000e47bd31a84cda',
  112: '6949a131011547e6',
  999: '02454d5734402a73',
  1048613: '00ae09c55847465b'
};
const OTHER_SIZES = Object.keys(XXH64).map(Number);

const digestOfNoise = (size, algorithm) =>
  algorithm === 'XXH64' ? XXH64[size] : createHash(algorithm).update(noise(size)).digest('hex');

const sum = numbers => numbers.reduce((total, number) => total + number);

/** Whether bytes came from the drive depends on the machine, so each host tests that itself. */
const plain = digests => digests.map(digest => ({ ...digest, fromDrive: undefined }));

/** The duties of `Hasher`. A host whose engine runs in another process gives its `portable` too. */
export function hasherDuties(mount, { describe, test, expect }) {
  async function mountNoise(sizes) {
    const host = await mount(Object.fromEntries(sizes.map(size => [size, noise(size)])));
    const files = await host.storage.list(host.root);
    expect(files).toHaveLength(sizes.length);
    return { host, files };
  }

  for (const [name, hasherOf] of [
    ['the portable digest', host => host.portable ?? portableHasher(host.storage)],
    ['the accelerated digest', host => host.hasher]
  ]) {
    describe(name, () => {
      test('agrees with node:crypto on empty, chunk-edge and random inputs', async () => {
        const { host, files } = await mountNoise(EDGE_SIZES);
        const { digests } = await hashAll(hasherOf(host), files, { ms: 50 });
        expect(plain(digests)).toEqual(
          files.map(({ name }) => ({ hash: sha256(noise(+name)), bytes: +name }))
        );
      });

      for (const algorithm of ['MD5', 'SHA-1', 'SHA-512', 'XXH64']) {
        test(`agrees with an independent ${algorithm}, then goes back to SHA-256`, async () => {
          const { host, files } = await mountNoise(OTHER_SIZES);
          for (const asked of [algorithm, undefined]) {
            const { digests } = await hashAll(hasherOf(host), files, { algorithm: asked });
            expect(plain(digests)).toEqual(
              files.map(({ name }) => ({
                hash: digestOfNoise(+name, asked ?? 'SHA-256'),
                bytes: +name
              }))
            );
          }
        });
      }

      for (const algorithm of ['SHA-256', 'MD5']) {
        test(`gives a head to each file that asks, beside its ${algorithm}`, async () => {
          const { host, files } = await mountNoise(HEAD_SIZES);
          const asked = files.flatMap(file =>
            ['only', undefined, 'also'].map(head => ({ ...file, head }))
          );
          const { digests, steps } = await hashAll(hasherOf(host), asked, { algorithm });
          const expected = asked.map(({ name, head }) => {
            const start = noise(+name).subarray(0, HEAD_BYTES);
            const read = head === 'only' ? start : noise(+name);
            const hash = createHash(algorithm).update(read).digest('hex');
            return { hash, bytes: read.length, head: head && sha256(start) };
          });
          expect(plain(digests)).toEqual(expected);
          expect(sum(steps)).toBe(sum(expected.map(({ bytes }) => bytes)));
        });
      }

      test('moves inside a large file, and counts the bytes really there', async () => {
        const host = await mount({ big: noise(3 * CHUNK_BYTES) });
        const [{ uri }] = await host.storage.list(host.root);
        const { steps, digests } = await hashAll(hasherOf(host), [{ uri, size: CHUNK_BYTES }]);
        expect(Math.max(...steps)).toBeLessThanOrEqual(CHUNK_BYTES);
        expect(sum(steps)).toBe(3 * CHUNK_BYTES);
        expect(digests[0].bytes).toBe(3 * CHUNK_BYTES);
      });

      test('gives a fault for a file that is gone, and goes on', async () => {
        const host = await mount({ a: 'first', b: 'second' });
        const { a, b } = await childrenOf(host.storage, host.root);
        await host.remove('a');
        const { digests } = await hashAll(hasherOf(host), [a, b]);
        expect(plain(digests)).toEqual([
          { fault: expect.any(String) },
          { hash: sha256('second'), bytes: 6 }
        ]);
      });
    });
  }

  test('the accelerated digest hashes a sample as independent ones do', async () => {
    const { hasher } = await mount({ a: 'x' });
    const sample = () => new Uint8Array(noise(999));
    expect(await hasher.digestSample(sample())).toBe(sha256(sample()));
    for (const algorithm of ['MD5', 'SHA-1', 'SHA-256', 'SHA-512', 'XXH64'])
      expect(await hasher.digestSample(sample(), algorithm)).toBe(digestOfNoise(999, algorithm));
  });
}
