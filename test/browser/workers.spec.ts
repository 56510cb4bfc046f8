import { CHUNK_BYTES } from '@/engine';
import { childrenOf } from '../contract/calls';
import { manifestOf, manyFiles, noise, sha256 } from '../support/bytes';
import { test } from './contract/host';
import { expect } from './fixtures';

const script = body => route => route.fulfill({ body, contentType: 'text/javascript' });

/** The real worker, which does this in place of its first batch. */
const atFirstBatch = action => async route =>
  script(`addEventListener('message', event => {
      if (event.data.files) { event.stopImmediatePropagation(); ${action}; }
    });
    ${await (await route.fetch()).text()}`)(route);

const FAULTS = {
  'are missing': route => route.fulfill({ status: 404 }),
  'fail as they start': script('throw new Error("broken")'),
  'never answer': script(''),
  'fail in a batch': atFirstBatch('throw new Error("broken")'),
  'die in a batch': atFirstBatch('close()')
};

for (const [fault, serve] of Object.entries(FAULTS)) {
  test(`a job completes when its workers ${fault}`, async ({ app, disk, page }) => {
    page.setDefaultTimeout(60_000);
    let served = 0;
    await page.route(/hashWorker/, route => serve(route, served++));
    const files = manyFiles(300);
    const { text } = await app.saved(() => app.hash(disk.folder('card', files)));
    expect(text).toBe(manifestOf(files));
    expect(served).toBeGreaterThan(0);
  });
}

/** Starts on a large file and a small one, and stops inside the first. */
async function beginBatch(host, disk) {
  const contents = { big: noise(3 * CHUNK_BYTES), small: noise(9) };
  const { uri } = await host.pickFolder(disk.folder('card', contents));
  const { big, small } = await childrenOf(host.storage, uri);
  await host.hasher.digestSample(new Uint8Array(1));
  const batch = host.hasher.start([big, small]);
  const done = await batch.advance(0);
  expect(done.bytes).toBeGreaterThan(0);

  return async function expectToFinish() {
    while (done.digests.length < 2) {
      const { bytes, digests } = await batch.advance(50);
      done.bytes += bytes;
      done.digests.push(...digests);
    }
    expect(done).toMatchObject({
      bytes: big.size + small.size,
      digests: Object.values(contents).map(content => ({ hash: sha256(content) }))
    });
  };
}

const inWorkers = (page, code) => Promise.all(page.workers().map(worker => worker.evaluate(code)));

test('a file whose worker dies is hashed whole and counted once', async ({ host, disk, page }) => {
  const expectToFinish = await beginBatch(host, disk);
  await inWorkers(page, () => void (self.onmessage = () => self.close()));
  await expectToFinish();
});

test('a worker that waits long for its drive is kept', async ({ host, disk, page }) => {
  const expectToFinish = await beginBatch(host, disk);
  await inWorkers(page, () => {
    const read = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = async function () {
      await new Promise(resolve => setTimeout(resolve, 13_000));
      self.outwaited = true;
      return read.call(this);
    };
  });
  await expectToFinish();
  expect(await inWorkers(page, () => self.outwaited)).toContain(true);
});
