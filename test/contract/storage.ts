import { readChunks } from '@/engine/files/read';
import { CHUNK_BYTES, portableHasher } from '@/engine';
import { noise, sha256 } from '../support/bytes';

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

const AWKWARD_NAMES = [
  ' lead',
  'trail ',
  '.hidden',
  'a:b',
  '100%25 #1?.jpg',
  'été 📷',
  'back\\slash',
  'new\nline'
];

async function childrenOf(storage, uri) {
  return Object.fromEntries((await storage.list(uri)).map(child => [child.name, child]));
}

async function contentOf(storage, uri) {
  const chunks = [];
  for await (const chunk of readChunks(storage, uri)) {
    expect(chunk.length).toBeGreaterThan(0);
    expect(chunk.length).toBeLessThanOrEqual(CHUNK_BYTES);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function hashAll(hasher, files, ms = 0) {
  const result = { digests: [], steps: [] };
  for (let at = 0; at < files.length; at += hasher.filesPerBatch) {
    const batch = files.slice(at, at + hasher.filesPerBatch);
    const run = hasher.start(batch);
    while (result.digests.length < at + batch.length) {
      const { bytes, digests } = await run.advance(ms);
      result.steps.push(bytes);
      result.digests.push(...digests);
    }
    run.close();
  }
  return result;
}

/**
 * The duties of `Storage` and `Hasher`, for every host. `mount(files)` puts `{ path: content }` in a
 * new folder and gives `{ storage, hasher, root, createFile(name), remove(path), unplug() }`.
 * `root` is the folder's URI; `createFile` gives the URI of a new file in it, as a picker would.
 */
export function storageContract(name, mount) {
  describe(`storage contract: ${name}`, () => {
    test('lists every child under its real name, with its kind and size', async () => {
      const files = Object.fromEntries(AWKWARD_NAMES.map(name => [name, 'abc']));
      const { storage, root } = await mount({ ...files, empty: '', 'sub/inner': 'x' });
      const children = await childrenOf(storage, root);
      expect(Object.keys(children).sort()).toEqual([...AWKWARD_NAMES, 'empty', 'sub'].sort());
      expect(children.sub.kind).toBe('folder');
      expect(children.empty.kind).toBe('file');
      for (const name of AWKWARD_NAMES) expect([3, null]).toContain(children[name].size);
      expect(Object.keys(await childrenOf(storage, children.sub.uri))).toEqual(['inner']);
    });

    test('tells an empty folder from one that is gone', async () => {
      const { storage, root, remove } = await mount({ 'sub/inner': 'x' });
      const { sub } = await childrenOf(storage, root);
      await remove('sub/inner');
      expect(await storage.list(sub.uri)).toEqual([]);
      await remove('sub');
      await expect(storage.list(sub.uri)).rejects.toThrow();
    });

    test('describes a file as it lists it, on the drive of its folder', async () => {
      const { storage, root } = await mount({ a: 'hello' });
      const { uri, size, modified } = (await childrenOf(storage, root)).a;
      const { drive } = await storage.describe(root);
      expect(await storage.describe(uri)).toMatchObject({ size, modified, drive });
    });

    test('reads in chunks, with no padding', async () => {
      const content = noise(2 * CHUNK_BYTES + 17);
      const { storage, root } = await mount({ big: content, empty: '' });
      const { big, empty } = await childrenOf(storage, root);
      expect(sha256(await contentOf(storage, big.uri))).toBe(sha256(content));
      expect(await contentOf(storage, empty.uri)).toHaveLength(0);
    });

    test('a write replaces all of a longer content', async () => {
      const { storage, createFile } = await mount({ a: 'x' });
      const uri = await createFile('out.sha256');
      for (const parts of [['a long first content'], ['sh', 'ort']]) {
        const writer = await storage.write(uri);
        for (const part of parts) await writer.write(new Uint8Array(Buffer.from(part)));
        await writer.commit();
      }
      expect((await contentOf(storage, uri)).toString()).toBe('short');
    });

    test('knows a picked file again in a listing, and does not take a copy for it', async () => {
      const { storage, root, createFile } = await mount({ 'sub/out.sha256': '' });
      const picked = await createFile('out.sha256');
      const children = await childrenOf(storage, root);
      const [copy] = await storage.list(children.sub.uri);
      expect(await storage.same(children['out.sha256'].uri, picked)).not.toBe(false);
      expect(await storage.same(copy.uri, picked)).not.toBe(true);
      expect(await storage.same(root, root)).toBe(true);
    });

    test('a removed drive fails every call instead of looking empty', async () => {
      const { storage, root, unplug } = await mount({ a: 'x' });
      const { a } = await childrenOf(storage, root);
      await unplug();
      await expect(storage.list(root)).rejects.toThrow();
      await expect(storage.describe(root)).rejects.toThrow();
      await expect(contentOf(storage, a.uri)).rejects.toThrow();
    });

    describe.each([
      ['crypto-es', host => portableHasher(host.storage)],
      ['the accelerated digest', host => host.hasher]
    ])('%s', (_, hasherOf) => {
      test('agrees with node:crypto on empty, chunk-edge and random inputs', async () => {
        const host = await mount(Object.fromEntries(EDGE_SIZES.map(size => [size, noise(size)])));
        const files = await host.storage.list(host.root);
        const { digests } = await hashAll(hasherOf(host), files, 50);
        expect(digests).toEqual(
          files.map(({ name }) => ({ hash: sha256(noise(+name)), bytes: +name }))
        );
      });

      test('moves inside a large file, and counts the bytes really there', async () => {
        const host = await mount({ big: noise(3 * CHUNK_BYTES) });
        const [{ uri }] = await host.storage.list(host.root);
        const { steps, digests } = await hashAll(hasherOf(host), [{ uri, size: CHUNK_BYTES }]);
        expect(Math.max(...steps)).toBeLessThanOrEqual(CHUNK_BYTES);
        expect(steps.reduce((sum, bytes) => sum + bytes)).toBe(3 * CHUNK_BYTES);
        expect(digests[0].bytes).toBe(3 * CHUNK_BYTES);
      });

      test('gives a fault for a file that is gone, and goes on', async () => {
        const host = await mount({ a: 'first', b: 'second' });
        const { a, b } = await childrenOf(host.storage, host.root);
        await host.remove('a');
        const { digests } = await hashAll(hasherOf(host), [a, b]);
        expect(digests).toEqual([
          { fault: expect.any(String) },
          { hash: sha256('second'), bytes: 6 }
        ]);
      });
    });

    test('the accelerated digest hashes a sample as node:crypto does', async () => {
      const { hasher } = await mount({ a: 'x' });
      expect(await hasher.digestSample(new Uint8Array(noise(999)))).toBe(sha256(noise(999)));
    });
  });
}
