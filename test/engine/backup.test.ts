import fc from 'fast-check';
import { backupVerdictOf, isCopy, JobControl } from '@/engine';
import { words } from '@/lang';
import { SEEDED } from '../support/arbitraries';
import { manifestOf, manyFiles, noise } from '../support/bytes';
import { backupJob, memoryEngine } from '../support/jobs';

const CARD = { 'DCIM/a.cr3': 'one', 'DCIM/b.cr3': 'two', 'CLIP/c.mp4': 'three' };
const RAW_BYTES = 200_000;

const under = (folder, files) =>
  Object.fromEntries(Object.entries(files).map(([path, content]) => [folder + path, content]));

let storage, run, card;
beforeEach(() => {
  ({ storage, run } = memoryEngine({ filesPerBatch: 8 }));
  card = storage.folder('sd/card', CARD);
});

const check = (backups, changes) =>
  run(
    backupJob(
      card,
      Object.entries(backups).map(([uri, files]) => storage.folder(uri, files)),
      changes
    )
  );
const headline = async (...values) => words.en.headline(await check(...values));

test.each([
  ['Backed up', { 'ssd/lib': { 'x/1': 'one', 'y/2': 'two', 3: 'three', stranger: 'other' } }],
  ['Backed up twice', { 'ssd/lib': CARD, 'hdd/lib': under('2027/', CARD) }],
  ['Backed up', { 'ssd/one': CARD, 'ssd/two': CARD }],
  ['Backed up', { 'sd/copy': CARD, 'ssd/lib': CARD }],
  ['Copied, on the same drive', { 'sd/copy': CARD }],
  ['2 files are missing', { 'ssd/lib': CARD, 'hdd/lib': { a: 'one' } }],
  ['No backup checked yet', {}],
  ['3 files are missing', { sd: {} }],
  ['3 files are missing', { 'sd/card/DCIM': {} }],
  ['3 files are missing', { 'ssd/.Trashes/501': CARD }],
  [
    '3 files are missing',
    { 'ssd/lib': { '.Trash-1000/a': 'one', 'x/.trashed-17-b': 'two', '$Recycle.Bin/s/c': 'three' } }
  ],
  ['Two backups overlap', { 'ssd/lib': CARD, 'ssd/lib/DCIM': {} }],
  ['The backup is the original', { 'sd/card': {} }]
])('"%s" for %j', async (verdict, backups) => {
  expect(await headline(backups)).toBe(verdict);
});

test('a copy on the same drive counts only on request', async () => {
  expect(backupVerdictOf(await check({ 'sd/copy': CARD }))).toBe('inconclusive');
  expect(await headline({ 'sd/copy': CARD }, { acceptSameDrive: true })).toBe('Backed up');
});

test('each missing file has its reason, and they are summed by extension', async () => {
  storage.folder(card.uri, { 'DCIM/d.cr3': 'four' });
  storage.hardLink('sd/lib/d.cr3', 'sd/card/DCIM/d.cr3');
  storage.faults.set('sd/lib/b.cr3', 'unreadable');
  const { results, summary } = await check({ 'sd/lib': { 'b.cr3': 'two', 'c.mp4': 'THREE' } });
  expect(results.map(({ copies }) => copies[0])).toEqual([
    'otherContent',
    'partlyUnread',
    'unreadable',
    'sameFile'
  ]);
  expect(summary.missingByExtension).toEqual([
    { extension: 'CR3', files: 3, bytes: 10 },
    { extension: 'MP4', files: 1, bytes: 5 }
  ]);
});

test('a file is plainly absent only from a backup that could all be read', async () => {
  expect((await check({ 'ssd/lib': { x: 'one' } })).results[0].copies).toEqual(['absent']);
});

test('an unreadable file withholds the verdict in the original, and not in a backup', async () => {
  storage.faults.set('ssd/lib/locked', 'permission').set('ssd/lib/a.cr3', 'unreadable');
  expect(
    await headline({ 'ssd/lib': { ...under('z/', CARD), 'locked/x': 'x', 'a.cr3': 'uno' } })
  ).toBe('Backed up');
  storage.faults.set('sd/card/CLIP', 'permission');
  expect(await headline({ 'ssd/lib': {} })).toBe('Not proven, 1 error');
});

test('so do an incomplete manifest and a card of empty files, and filters are stated', async () => {
  storage.file('sd/card/.note', 'hidden');
  expect(await headline({ 'ssd/lib': CARD }, { includeHidden: false })).toBe(
    'Backed up, 1 item left out'
  );
  card = storage.file('sd/card.sha256', `${manifestOf(CARD)}# incomplete: 1 skipped\n`);
  expect(await headline({ 'ssd/lib': CARD })).toBe('Not proven');
  card = storage.folder('sd/blank', { empty: '' });
  expect(await headline({ 'ssd/lib': { empty: '' } })).toBe('Nothing to look for');
});

test('a cause that explains every missing file is named', async () => {
  const causes = async files => (await check({ 'ssd/lib': files })).notices.map(({ kind }) => kind);
  storage.file('sd/card/.DS_Store', 'finder');
  expect(await causes(CARD)).toEqual(['onlySystemFilesMissing']);
  storage.file('sd/card/LOST.DIR/17', 'a recovered photo');
  expect(await causes(CARD)).toEqual([]);
});

describe('a list of which nothing is found', () => {
  const PLAIN = manifestOf({ x: 'first', y: 'second' });
  const TAGGED = PLAIN.replace(/(\w+) {2}(.)/g, 'SHA256 ($2) = $1');

  test.each([
    ['card.sha256', PLAIN, { x: 'FIRST', y: 'SECOND' }, true],
    ['card.sha256', PLAIN, { x: 'FIRST' }, true],
    ['sums.txt', PLAIN, { renamed: 'FIRST' }, true],
    ['card.sha256', PLAIN, { renamed: 'FIRST' }, false],
    ['sums.txt', PLAIN, { x: 'first', y: 'SECOND' }, false],
    ['sums.txt', TAGGED, { x: 'FIRST', y: 'SECOND' }, false]
  ])('may use another algorithm, unless that is ruled out %#', async (name, list, files, may) => {
    card = storage.file(`sd/${name}`, list);
    const { notices } = await check(
      { 'ssd/lib': files },
      { original: { kind: 'manifest', ref: card } }
    );
    expect(notices.map(({ kind }) => kind)).toEqual(may ? ['noChecksumMatches'] : []);
  });
});

test('a warning about the manifest names no side', async () => {
  card = storage.file('sd/card.sha256', `${manifestOf({ x: 'first' })}oops\n`);
  const { notices } = await check({ 'ssd/lib': { x: 'first' } });
  expect(words.en.notice(notices.at(-1))).toMatch(/^Manifest: line 2 /);
});

test('two backups and a manifest read the card once', async () => {
  const output = storage.file('sd/card/card.sha256');
  expect(await headline({ 'ssd/lib': CARD, 'hdd/lib': CARD }, { output })).toBe('Backed up twice');
  expect(storage.text(output.uri)).toBe(manifestOf(CARD));
  expect(
    storage.urisOf('read').filter(uri => /^sd.*\d$/.test(uri) && uri !== output.uri)
  ).toHaveLength(3);
});

test('among files of one size, only heads and one copy of each are read', async () => {
  const raw = at => noise(RAW_BYTES, at);
  card = storage.folder('sd/raws', manyFiles(4, raw));
  const library = Object.fromEntries(
    Array.from({ length: 60 }, (_, at) => [`shot ${59 - at}`, raw(at % 30)])
  );
  expect(await headline({ 'ssd/lib': library })).toBe('Backed up');
  expect(storage.bytesRead).toBeLessThanOrEqual(8 * RAW_BYTES + 64 * 4096);
});

test('a library with more candidates than are held in memory is listed a second time', async () => {
  const library = {
    ...manyFiles(21_000, () => 'six'),
    'a.cr3': 'one',
    'c.mp4': 'three',
    'z/renamed': 'two'
  };
  expect(await headline({ 'ssd/lib': library })).toBe('Backed up');
  expect(storage.urisOf('list').filter(uri => uri === 'ssd/lib')).toHaveLength(2);
});

test('on any card and backups, with any pauses, it agrees with a naive search', () => {
  const flipped = bytes => Buffer.concat([bytes.subarray(0, -1), Buffer.from([bytes.at(-1) ^ 1])]);
  const large = [noise(40_000, 1), noise(40_000, 2), noise(50_000, 3)];
  const contents = [
    ...['', 'x', 'y', 'xy'].map(text => Buffer.from(text)),
    ...large,
    ...large.map(flipped)
  ];
  const files = fc.dictionary(
    fc.constantFrom('a', 'b', 'c', 'd/a', 'd/b', 'd/e/c', 'z/a'),
    fc.record({
      content: fc.constantFrom(...contents),
      unreadable: fc.nat(9).map(n => n === 9),
      unknownSize: fc.nat(9).map(n => n === 9)
    })
  );
  return fc.assert(
    fc.asyncProperty(
      files.filter(some => Object.keys(some).length > 0),
      fc.array(files, { minLength: 1, maxLength: 3 }),
      fc.boolean(),
      fc.array(fc.nat(40), { maxLength: 3 }),
      async (original, backups, asManifest, pauses) => {
        const { storage, run } = memoryEngine();
        const contentsOf = some =>
          Object.fromEntries(Object.entries(some).map(([path, file]) => [path, file.content]));
        const mount = (uri, some) => {
          const ref = storage.folder(uri, contentsOf(some));
          for (const [path, { unreadable, unknownSize }] of Object.entries(some)) {
            if (unreadable) storage.faults.set(`${uri}/${path}`, 'unreadable');
            storage.nodes.get(`${uri}/${path}`).unknownSize = unknownSize;
          }
          return ref;
        };
        let job = backupJob(
          asManifest
            ? storage.file('sd/card.sha256', manifestOf(contentsOf(original)))
            : mount('sd/card', original),
          backups.map((some, at) => mount(`ssd${at}/lib`, some))
        );
        for (let left of [...pauses, Infinity]) {
          const control = new JobControl();
          storage.before = () => void (left-- === 0 && control.pause());
          if (job.state !== 'completed') job = await run(job, control);
        }

        const has = (backup, content) =>
          Object.values(backup).some(file => file.content === content && !file.unreadable);
        const isRead = file => asManifest || !file.unreadable;
        const wanted = Object.values(original).filter(
          file => isRead(file) && file.content.length > 0
        );
        expect(job.results).toHaveLength(Object.keys(original).length);
        for (const { path, copies } of job.results) {
          const { content } = original[path];
          copies.forEach((copy, at) => {
            expect(isCopy(copy)).toBe(wanted.includes(original[path]) && has(backups[at], content));
            if (isCopy(copy)) expect(backups[at][copy.path].content).toBe(content);
          });
        }
        const missing = wanted.filter(
          ({ content }) => !backups.every(backup => has(backup, content))
        );
        const proven = wanted.length > 0 && Object.values(original).every(isRead);
        expect(job.summary.missing.files).toBe(missing.length);
        expect(backupVerdictOf(job)).toBe(
          missing.length > 0 ? 'missing' : proven ? 'backedUp' : 'inconclusive'
        );
      }
    ),
    { ...SEEDED, numRuns: 400 }
  );
});

test('a copy on the card is no backup through a folder in which the card is mounted', async () => {
  const describe = storage.describe.bind(storage);
  storage.describe = async uri => ({
    ...(await describe(uri)),
    ...(uri.includes('/mount/') && { device: 'sd' })
  });
  const { results } = await check({ 'disk/media': under('mount/', CARD) });
  expect(results.map(({ copies }) => copies[0])).toEqual(Array(3).fill('otherDrive'));
});

test('an original that is a manifest cannot be the output', async () => {
  card = storage.file('sd/card.sha256', manifestOf(CARD));
  expect((await check({ 'ssd/lib': CARD }, { output: card })).failure.kind).toBe('outputIsBase');
});

test('two backups on one drive share its lanes', async () => {
  ({ storage, run } = memoryEngine({ maxLanes: 1 }));
  card = storage.folder('sd/card', CARD);
  let [reading, most] = [0, 0];
  storage.before = async (operation, uri) => {
    if (operation !== 'next' || !uri.startsWith('hdd/')) return;
    most = Math.max(most, ++reading);
    await new Promise(resolve => setTimeout(resolve, 2));
    reading--;
  };
  await check({ 'hdd/one': CARD, 'hdd/two': CARD });
  expect(most).toBe(1);
});

test('an original that would not fit in memory is refused before any of it is read', async () => {
  async function checkOf(files) {
    const { host, storage, run } = memoryEngine();
    host.memoryBytes = 1e6;
    const job = await run(backupJob(storage.folder('sd/big', files), []));
    return [job.failure && words.en.failure(job.failure), storage.urisOf('read').length];
  }
  const refusal = [expect.stringMatching(/“big” has more than the \d+ files/), 0];
  expect(await checkOf(manyFiles(600))).toEqual([null, 600]);
  expect(await checkOf(manyFiles(1000))).toEqual(refusal);
  expect(await checkOf(under(`${'long'.repeat(50)}/`, manyFiles(600)))).toEqual(refusal);
});
