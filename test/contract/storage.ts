import { readChunks } from '@/engine/files/read';
import { CHUNK_BYTES } from '@/engine';
import { noise, sha256 } from '../support/bytes';
import { childrenOf } from './calls';
import { hasherDuties } from './hasher';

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

/**
 * The duties of `Storage` and `Hasher`, for every host. `mount(files)` puts `{ path: content }` in a
 * new folder and gives `{ storage, hasher, root, createFile(name), remove(path), unplug() }`.
 * `root` is the folder's URI; `createFile` gives the URI of a new file in it, as a picker would.
 *
 * With `snapshot`, the folder is a fixed set of files, as `Storage` defines it, and two duties take
 * the form stated there. Such a host also gives `pickFile(path)`. `runner` replaces Jest's globals.
 */
export function storageContract(name, mount, { snapshot = false, runner = globalThis } = {}) {
  const { describe, test, expect } = runner;

  async function contentOf(storage, uri) {
    const chunks = [];
    for await (const chunk of readChunks(storage, uri)) {
      expect(chunk.length).toBeGreaterThan(0);
      expect(chunk.length).toBeLessThanOrEqual(CHUNK_BYTES);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }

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

    if (snapshot) {
      test('names the files of a folder that is gone, each as vanished and with no size', async () => {
        const { storage, root, remove } = await mount({ a: 'x', 'sub/inner': 'x' });
        const { sub } = await childrenOf(storage, root);
        await remove('sub');
        expect(await storage.list(sub.uri)).toMatchObject([
          { name: 'inner', fault: 'vanished', size: null }
        ]);
      });
    } else {
      test('tells an empty folder from one that is gone', async () => {
        const { storage, root, remove } = await mount({ 'sub/inner': 'x' });
        const { sub } = await childrenOf(storage, root);
        await remove('sub/inner');
        expect(await storage.list(sub.uri)).toEqual([]);
        await remove('sub');
        await expect(storage.list(sub.uri)).rejects.toThrow();
      });
    }

    test('describes a file as it lists it, on the drive of its folder', async () => {
      const { storage, root } = await mount({ a: 'hello' });
      const { uri, size, modified } = (await childrenOf(storage, root)).a;
      const { drive } = await storage.describe(root);
      expect(await storage.describe(uri)).toMatchObject({ size, modified, drive });
    });

    test('does not describe a file that is gone, even an empty one', async () => {
      const { storage, root, remove } = await mount({ full: 'hello', empty: '' });
      for (const { name, uri } of await storage.list(root)) {
        await remove(name);
        await expect(storage.describe(uri)).rejects.toThrow();
      }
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

    test('a cover, where the host has one, changes only the start', async () => {
      const { storage, createFile } = await mount({ a: 'x' });
      const uri = await createFile('out.sha256');
      const writer = await storage.write(uri);
      for (const part of ['##', '## rest']) await writer.write(new Uint8Array(Buffer.from(part)));
      await writer.cover?.(new Uint8Array(Buffer.from('abc')));
      await writer.commit();
      expect((await contentOf(storage, uri)).toString()).toBe(
        writer.cover ? 'abc# rest' : '#### rest'
      );
    });

    /** One file as a picker and as a listing give it, and a copy of the same name in a subfolder. */
    async function mountNamesakes() {
      const host = await mount({ 'sub/out.sha256': '', ...(snapshot && { 'out.sha256': '' }) });
      const picked = await (snapshot ? host.pickFile : host.createFile)('out.sha256');
      const { sub, 'out.sha256': listed } = await childrenOf(host.storage, host.root);
      const [copy] = await host.storage.list(sub.uri);
      return { ...host, picked, listed: listed.uri, sub: sub.uri, copy: copy.uri };
    }

    test('knows a picked file again in a listing, and does not take a copy for it', async () => {
      const { storage, root, picked, listed, copy } = await mountNamesakes();
      expect(await storage.same(listed, picked)).not.toBe(false);
      expect(await storage.same(copy, picked)).not.toBe(true);
      expect(await storage.same(root, root)).toBe(true);
    });

    for (const key of ['id', 'place']) {
      test(`never gives a file a second ${key}, or that of another`, async () => {
        const { storage, root, picked, listed, sub, copy } = await mountNamesakes();
        const given = async (...uris) =>
          (await Promise.all(uris.map(uri => storage.describe(uri)))).flatMap(it => it[key] ?? []);
        expect(new Set(await given(picked, listed, listed)).size).toBeLessThanOrEqual(1);
        const distinct = await given(root, sub, listed, copy);
        expect([...new Set(distinct)]).toEqual(distinct);
      });
    }

    test('places a subfolder inside its folder, or places neither', async () => {
      const { storage, root, sub } = await mountNamesakes();
      const { place } = await storage.describe(root);
      expect((await storage.describe(sub)).place).toBe(place?.replace(/\/?$/, '/sub'));
    });

    test('a removed drive fails every call instead of looking empty', async () => {
      const { storage, root, unplug } = await mount({ a: 'x' });
      const { a } = await childrenOf(storage, root);
      await unplug();
      await expect(storage.list(root)).rejects.toThrow();
      await expect(storage.describe(root)).rejects.toThrow();
      await expect(contentOf(storage, a.uri)).rejects.toThrow();
    });

    hasherDuties(mount, runner);
  });
}
