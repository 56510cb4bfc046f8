import { JobControl, verdictOf } from '@/engine';
import { manifestOf, manyFiles } from '../support/bytes';
import { compareJob, counts, hashJob, memoryEngine, statusesOf } from '../support/jobs';

const FILES = { b: 'one', d: 'two', f: 'three', h: 'four', j: 'five' };

let storage, host, run, runUntil, card, output;
beforeEach(() => {
  ({ storage, host, run, runUntil } = memoryEngine({ maxLanes: 1 }));
  card = storage.folder('sd/card', FILES);
  output = storage.file('usb/out.sha256');
});
afterEach(() => jest.useRealTimers());

const filesRead = () =>
  storage
    .urisOf('read')
    .filter(uri => uri.startsWith('sd/card/'))
    .map(uri => uri.slice(8));

/** Runs in virtual time, in which each chunk takes `ms`. */
async function slowly(ms, start) {
  jest.useFakeTimers();
  storage.before = operation =>
    operation === 'next' && new Promise(resolve => setTimeout(resolve, ms));
  let outcome;
  void start().then(job => (outcome = job));
  while (!outcome) await jest.advanceTimersByTimeAsync(1000);
  return outcome;
}

test('a pause lets the file in flight finish, and resuming reads only the rest', async () => {
  const paused = await runUntil(hashJob(card, output), 'sd/card/f');
  expect(paused).toMatchObject({ state: 'paused', cursor: 'f', filesDone: 3, filesTotal: 5 });
  expect(storage.text(output.uri)).toMatch(/^# incomplete: .*\n$/);
  expect(await run(paused)).toMatchObject({
    state: 'completed',
    filesDone: 5,
    bytesDone: 19,
    earlierLogs: []
  });
  expect(filesRead()).toEqual(['b', 'd', 'f', 'h', 'j']);
  expect(storage.text(output.uri)).toBe(manifestOf(FILES));
});

test('a cancel stops inside a file and leaves a manifest that says it is partial', async () => {
  storage.chunkBytes = 1;
  const job = await runUntil(hashJob(card, output), 'sd/card/f', 'cancel');
  expect(job).toMatchObject({ state: 'cancelled', cursor: 'd' });
  expect(storage.urisOf('next').filter(uri => uri === 'sd/card/f').length).toBeLessThanOrEqual(1);
  const done = { b: 'one', d: 'two' };
  expect(storage.text(output.uri)).toBe(`${manifestOf(done)}# incomplete: the job was cancelled\n`);
  expect(verdictOf(await run(compareJob(output, storage.folder('usb/part', done))))).toBe(
    'inconclusive'
  );
});

test('files added, changed and removed during a pause are found, and only they are read again', async () => {
  const paused = await runUntil(hashJob(card, output), 'sd/card/h');
  storage.folder('sd/card', { a: 'new', b: 'ONE' });
  storage.remove('sd/card/d');
  storage.calls = [];
  expect((await run(paused)).filesDone).toBe(5);
  expect(filesRead()).toEqual(['a', 'b', 'j']);
  expect(storage.text(output.uri)).toBe(
    manifestOf({ a: 'new', b: 'ONE', f: 'three', h: 'four', j: 'five' })
  );
});

test('a second pause, before the old cursor, loses none of the earlier work', async () => {
  const first = await runUntil(hashJob(card, output), 'sd/card/h');
  storage.folder('sd/card', { a: 'new', c: 'new' });
  const second = await runUntil(first, 'sd/card/a');
  storage.calls = [];
  await run(second);
  expect(filesRead()).toEqual(['c', 'j']);
});

test('a file with no time is read again, since nothing shows it unchanged', async () => {
  storage.nodes.get('sd/card/b').modified = null;
  await run(await runUntil(hashJob(card, output), 'sd/card/d'));
  expect(filesRead()).toEqual(['b', 'd', 'b', 'f', 'h', 'j']);
});

test('a manifest replaced during a pause is the one that counts', async () => {
  const manifest = storage.file('usb/card.sha256', manifestOf(FILES));
  const paused = await runUntil(compareJob(manifest, card), 'sd/card/f');
  expect(paused.counts).toEqual(counts({ match: 3 }));
  storage.file(manifest.uri, manifestOf({ ...FILES, b: 'other', a: 'more' }));
  expect(statusesOf((await run(paused)).results)).toMatchObject({
    a: 'leftOnly',
    b: 'differ',
    d: 'match'
  });
});

test('a damaged log costs a second read, never a line', async () => {
  const paused = await runUntil(hashJob(card, output), 'sd/card/f');
  host.pages.put(paused.log.id, 0, null);
  await run(paused);
  expect(storage.text(output.uri)).toBe(manifestOf(FILES));
});

test('losing the drive of the output fails the job without reading to the end', async () => {
  const unplug = () => storage.unplugged.add('usb');
  const failed = await slowly(700, () => run(hashJob(card, output), new JobControl(), unplug));
  expect(failed.failure).toEqual({ kind: 'storageGone', name: 'out.sha256' });
  expect(failed.filesDone).toBeLessThan(5);
});

test('progress comes at most every 250 ms, and moves inside a file', async () => {
  storage.chunkBytes = 10;
  const reports = [];
  const observe = (progress, activity) =>
    reports.push({ time: Date.now(), ...progress, ...activity });
  const source = storage.folder('sd/clip', { video: 'x'.repeat(200) });
  await slowly(100, () => run(hashJob(source, output), new JobControl(), observe));
  expect(reports[3]).toMatchObject({
    filesDone: 0,
    filesTotal: 1,
    currentPath: 'video',
    bytesTotal: 200
  });
  expect(reports[3].bytesDone).toBeGreaterThan(reports[2].bytesDone);
  expect(Math.min(...reports.slice(1).map(({ time }, at) => time - reports[at].time))).toBe(250);
});

test('a job too large to look ahead through gets its totals from one more listing', async () => {
  const source = storage.folder('sd/big', manyFiles(25_000));
  const control = new JobControl();
  const observe = ({ filesTotal }) => filesTotal && control.cancel();
  const job = await slowly(100, () => run(hashJob(source, output), control, observe));
  expect(job.filesTotal).toBe(25_000);
  expect(job.filesDone).toBeLessThan(100);
  const listings = uri => storage.urisOf('list').filter(listed => listed === uri).length;
  expect([listings('sd/big/0000'), listings('sd/big/0249')]).toEqual([2, 1]);
});
