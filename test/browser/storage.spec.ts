import { appendFileSync, mkdirSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { CHUNK_BYTES } from '@/engine';
import { childrenOf, hashAll } from '../contract/calls';
import { noise } from '../support/bytes';
import { test } from './contract/host';
import { expect } from './fixtures';

const backdate = path => utimesSync(path, 1e9, 1e9);

const CHANGES = {
  deleted: rmSync,
  rewritten: path => writeFileSync(path, noise(statSync(path).size, 'other')),
  'grown with its time kept'(path) {
    appendFileSync(path, 'more');
    backdate(path);
  },
  'replaced by a folder'(path) {
    rmSync(path);
    mkdirSync(path);
  }
};

/** Picks a folder, whose subfolder holds an old file of each size that is read in its own way. */
async function pickOldFiles(host, disk) {
  const paths = [0, 5, 2 * CHUNK_BYTES].map(size => disk.file(`card/sub/${size}`, noise(size)));
  paths.forEach(backdate);
  const root = (await host.pickFolder(dirname(disk.file('card/kept', 'x')))).uri;
  const { sub } = await childrenOf(host.storage, root);
  return {
    root,
    list: async () => Object.values(await childrenOf(host.storage, sub.uri)),
    alter: change => paths.forEach(path => change(path))
  };
}

async function readToEnd(storage, uri) {
  const reader = await storage.read(uri);
  while (await reader.next());
}

for (const [how, change] of Object.entries(CHANGES)) {
  test(`a file ${how} after its listing is not described, read or hashed`, async ({
    host,
    disk
  }) => {
    const { storage, hasher, portable } = host;
    const { list, alter } = await pickOldFiles(host, disk);
    const files = await list();
    expect(files.map(({ size }) => size)).toEqual([0, 5, 2 * CHUNK_BYTES]);
    alter(change);
    for (const file of files) {
      await expect(storage.describe(file.uri)).rejects.toThrow(/vanished|unreadable/);
      await expect(readToEnd(storage, file.uri)).rejects.toThrow(/vanished|unreadable/);
      // The engine accepts a digest only if it covers the listed size.
      for (const each of [hasher, portable])
        expect((await hashAll(each, [file])).digests[0].bytes).not.toBe(file.size);
    }
  });

  test(`a file ${how} between two jobs is listed with a fault or its true size`, async ({
    host,
    disk
  }) => {
    const { root, list, alter } = await pickOldFiles(host, disk);
    const before = await list();
    alter(change);
    await host.storage.describe(root);
    expect(await list()).toMatchObject(
      before.map(({ size }) =>
        how.startsWith('grown')
          ? { size: size + 4 }
          : { size: null, fault: how === 'rewritten' ? 'unreadable' : 'vanished' }
      )
    );
  });
}

test('a snapshot shows no empty folder, and no file added since the pick', async ({
  host,
  disk
}) => {
  const folder = disk.folder('card', { a: 'x' });
  mkdirSync(join(folder, 'empty'));
  const { uri } = await host.pickFolder(folder);
  disk.file('card/later', 'x');
  await host.storage.describe(uri);
  expect(Object.keys(await childrenOf(host.storage, uri))).toEqual(['a']);
});

test('a card that lost every other file is still there', async ({ host, disk }) => {
  const names = Array.from({ length: 32 }, (_, at) => [at, 'x']);
  const { uri } = await host.pickFolder(disk.folder('card', Object.fromEntries(names)));
  const files = await host.storage.list(uri);
  for (let at = 0; at < files.length; at += 2) disk.remove(`card/${files[at].name}`);
  expect(await host.storage.describe(uri)).toMatchObject({ drive: uri });
});

test('picks carry their time, and cannot be told apart after a reload', async ({
  host,
  disk,
  page
}) => {
  const before = Date.now();
  const file = await host.pickFile(disk.file('list.sha256', 'x'));
  const folder = await host.pickFolder(disk.folder('card', { a: 'x' }));
  for (const { pickedAt } of [file, folder]) expect(pickedAt).toBeGreaterThanOrEqual(before);
  await page.reload();
  const other = await host.pickFolder(disk.folder('copy', { a: 'x' }));
  expect(await host.storage.same(folder.uri, other.uri)).toBeNull();
});

test('files deleted after the pick are errors in a comparison', async ({ app, disk }) => {
  const files = { a: 'first', b: 'second' };
  await app.pickSides(disk.folder('card', files), disk.folder('copy', { ...files, c: 'third' }));
  await expect(app.button('Compare')).toBeEnabled();
  for (const name of ['b', 'c']) disk.remove(`copy/${name}`);
  await app.tap('Compare');
  for (const count of ['Errors 2', 'Matching 1', 'Different 0', 'Right only 0'])
    await expect(app.role('radio', count)).toBeVisible();
});
