import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodeStorage } from '../../cli/node/storage';
import { manifestOf, noise, sha256 } from '../support/bytes';
import { realFolder, samesum, startThreads } from '../support/disk';

const threads = startThreads();

const storageFor = (...roots) =>
  nodeStorage(threads, true, { roots, hashing: true, includeHidden: true, ignoreSystem: false });

test('only the first walk hashes while it lists, and only tiny files', async () => {
  const root = realFolder({ large: noise(100_000), tiny: 'x' });
  const storage = storageFor(root);
  const hashes = async () => (await storage.list(root)).map(({ hash }) => hash);
  expect(await hashes()).toEqual([undefined, sha256('x')]);
  expect(await hashes()).toEqual([undefined, undefined]);
});

test('a new walk is given nothing that was listed ahead of an older one', async () => {
  const root = realFolder({ 'inner/sub/old': 'x' });
  const [inner, sub] = [join(root, 'inner'), join(root, 'inner/sub')];
  const storage = storageFor(root, inner);
  await storage.list(root);
  await storage.list(inner);
  rmSync(join(sub, 'old'));
  writeFileSync(join(sub, 'new'), 'y');
  await storage.list(inner);
  expect(await storage.list(sub)).toMatchObject([{ name: 'new' }]);
  rmSync(sub, { recursive: true });
  await expect(storage.list(sub)).rejects.toMatchObject({ fault: 'vanished' });
});

test.each([
  ['deep', at => `${[...at.toString(2)].join('/')}/f`],
  ['wide', at => `f${at}`],
  ['bushy', at => `${at % 2 ? '📷' : 'Ａ'}${at}/f`]
])('a %s tree comes out whole', (_, pathOf) => {
  const files = Object.fromEntries(Array.from({ length: 2500 }, (_, at) => [pathOf(at), `${at}`]));
  expect(samesum(['hash', `${realFolder(files)}/`]).stdout === manifestOf(files)).toBe(true);
});
