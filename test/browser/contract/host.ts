import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { test as base } from '../fixtures';

const ROOT = join(__dirname, '../../..');

const bundle = entry =>
  buildSync({
    entryPoints: [join(ROOT, entry)],
    alias: { '@': join(ROOT, 'src'), 'expo-asset': join(__dirname, 'noAssets.ts') },
    loader: { '.ttf': 'empty' },
    bundle: true,
    write: false
  }).outputFiles[0].text;

let scripts;

/** The browser's platform without the screens. Each call is made in the page. */
async function hostOn(page) {
  scripts ??= {
    inPage: bundle('test/browser/contract/inPage.ts'),
    hashWorker: bundle('src/platform/web/hashWorker.ts')
  };
  for (const [name, body] of Object.entries(scripts))
    await page.route(`/host/${name}`, route =>
      route.fulfill({ body, contentType: 'text/javascript' })
    );
  await page.route('/host/', route =>
    route.fulfill({ body: '<body><script src="inPage"></script>', contentType: 'text/html' })
  );
  page.on('filechooser', () => {});
  await page.goto('/host/');

  async function call(target, method, args = [], keepAs) {
    const values = args.map(arg =>
      arg instanceof Uint8Array ? { base64: Buffer.from(arg).toString('base64') } : arg
    );
    const result = await page.evaluate(
      all => window.callHost(...all),
      [await target, method, values, keepAs]
    );
    return result?.base64 === undefined ? result : Buffer.from(result.base64, 'base64');
  }

  const remote = (target, ...methods) =>
    Object.fromEntries(methods.map(method => [method, (...args) => call(target, method, args)]));

  /** Leaves a call's result in the page, and gives its name there. */
  async function keep(target, method, ...args) {
    const name = randomUUID();
    await call(target, method, args, name);
    return name;
  }

  const hasherOf = async target => ({
    ...remote(target, 'digestSample'),
    filesPerBatch: await page.evaluate(name => window.filesPerBatch(name), target),
    start: (...args) => remote(keep(target, 'start', ...args), 'advance', 'close')
  });

  const picker = method => async path => {
    const chosen = page.waitForEvent('filechooser').then(chooser => chooser.setFiles(path));
    const [ref] = await Promise.all([call('documents', method), chosen]);
    return ref;
  };

  return {
    storage: {
      ...remote('storage', 'list', 'describe', 'same'),
      read: async uri => remote(await keep('storage', 'read', uri), 'next', 'close'),
      write: async uri => remote(await keep('storage', 'write', uri), 'write', 'cover', 'commit')
    },
    hasher: await hasherOf('accelerated'),
    portable: await hasherOf('portable'),
    pickFolder: picker('pickFolder'),
    pickFile: picker('pickManifest'),
    createFile: async name => (await call('documents', 'create', [name])).uri
  };
}

export const test = base.extend({
  async host({ page }, run) {
    await run(await hostOn(page));
    // Nobody awaits a `close`, so let the last one arrive before the page goes.
    await page.evaluate(() => {});
  }
});
