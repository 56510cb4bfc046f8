import fc from 'fast-check';
import { hasProblems, verdictOf } from '@/engine';
import { SEEDED } from '../support/arbitraries';
import { manifestOf, manyFiles } from '../support/bytes';
import { counts, statusesOf } from '../support/jobs';
import { digestOf } from '../support/listDigests';
import { each, LIST_FORMS, reversed, sfvOpening, TREE } from '../support/listForms';
import { compareList, openList } from '../support/listJobs';

const written = (form, files = TREE) => LIST_FORMS[form][1](files);

describe.each(Object.entries(LIST_FORMS))('%s', (_, [algorithm, write]) => {
  test('matches its folder, and finds a damaged file', async () => {
    expect(await openList(write(TREE))).toMatchObject({ algorithms: [algorithm], notices: [] });
    const job = await compareList(write(TREE));
    expect([verdictOf(job), job.counts]).toEqual(['identical', counts({ match: 4 })]);
    const damaged = await compareList(write(TREE), { ...TREE, 'notes 50%.txt': 'texT' });
    expect(damaged.counts).toEqual(counts({ match: 3, differ: 1 }));
  });

  test('is read whole over several blocks', async () => {
    const files = manyFiles(3000);
    const { entries, notices } = await openList(write(files), { chunkBytes: 50_001 });
    expect(notices).toEqual([]);
    expect(entries.map(({ path, hash }) => path + hash).join()).toBe(
      Object.keys(files)
        .map(path => path + digestOf(algorithm, files[path]))
        .join()
    );
  });

  test('cut or mangled, it gives one answer in any chunking and never passes damage', () =>
    survivesMangling(Buffer.from(write(TREE)), { ...TREE, 'notes 50%.txt': 'texT' }));
});

function survivesMangling(whole, damagedFolder, name) {
  const place = fc.nat(whole.length);
  const junk = fc.oneof(fc.uint8Array({ maxLength: 3 }), fc.constantFrom(...'\n\r\0",;<>&#% \\'));
  const edits = fc.array(fc.tuple(place, fc.nat(12), junk), { maxLength: 3 });
  return fc.assert(
    fc.asyncProperty(
      edits,
      fc.option(place, { freq: 2 }),
      fc.nat(90),
      async (changes, cut, chunk) => {
        let bytes = whole.subarray(0, cut ?? whole.length);
        for (const [at, length, added] of changes)
          bytes = Buffer.concat([
            bytes.subarray(0, at),
            Buffer.from(added),
            bytes.subarray(at + length)
          ]);
        expect(await openList(bytes, { name, chunkBytes: chunk + 1 })).toEqual(
          await openList(bytes, { name })
        );
        const job = await compareList(bytes, damagedFolder, { name });
        expect(job.failure?.kind ?? job.state).toMatch(/^(completed|notAManifest|otherAlgorithm)$/);
        expect(verdictOf(job)).not.toBe('identical');
        expect(job.message).not.toContain('undefined');
      }
    ),
    SEEDED
  );
}

test('a size in a list saves reading a file of another size', async () => {
  const job = await compareList(written('hashdeep'), { ...TREE, 'empty.txt': 'grown' });
  expect(job.counts).toEqual(counts({ match: 3, differ: 1 }));
  expect(job.storage.urisOf('read')).not.toContain('usb/tree/empty.txt');
});

test('NUL line ends keep every character of a name', async () => {
  const files = { 'a\nb': '1', 'c\\d': '2', 'e\r': '3' };
  expect((await compareList(written('sha256sum -z', files), files)).counts).toEqual(
    counts({ match: 3 })
  );
});

test.each([
  ['a comment that looks like a header', text => `# sha256, path\n${text}`, 'list.txt'],
  [
    'such a comment over tabs',
    text => `# path\tsha256\n${text.replace(/^(\w+) +/gm, '$1\t')}`,
    'a'
  ],
  ['a comment that names an animal', text => `# Tiger\n${text}`, 'list.txt'],
  ['a comment that names a card', text => `# B2\n${text}`, 'list.txt'],
  ['a file name that only mentions an algorithm', text => text, 'blake3 sources B3.txt'],
  ['the extension of another checked algorithm', text => text, 'card.md5']
])('%s does not change how a manifest is read', async (_, wrap, name) => {
  const files = { '2024  trip.jpg': '1', '12 *b': '2', 'U cafebabe': '3' };
  expect(verdictOf(await compareList(wrap(manifestOf(files)), files, { name }))).toBe('identical');
});

describe('BagIt', () => {
  const name = 'manifest-md5.txt';
  const payload = { 'data/a 50%.txt': '1', 'data/b%20c': '2', 'data/d\ne': '3', 'data/%0A': '4' };
  const bag = { ...payload, 'bagit.txt': 'version', 'metadata/mets.xml': 'tags' };
  const manifest = () =>
    each(
      payload,
      file => `${file.md5}   ${file.path.replace(/%(?!20)|\n/g, encodeURIComponent)}\n`
    );

  test('decodes only its three escapes, and speaks only for data/', async () => {
    expect(verdictOf(await compareList(manifest(), bag, { name }))).toBe('identical');
    const job = await compareList(manifest(), { ...bag, 'data/extra': '' }, { name });
    expect(job.counts).toEqual(counts({ match: 4, rightOnly: 1 }));
  });

  test('leaves nothing out of a folder that is no bag', async () => {
    const job = await compareList(manifest(), { ...payload, 'added/a.CR3': '' }, { name });
    expect(job.counts).toEqual(counts({ match: 4, rightOnly: 1 }));
  });

  test('compared with another folder, it says so, and without data/ it misses nothing', async () => {
    const list = written('md5sum', { 'data/a': '1' });
    const files = { a: '1', extra: '2' };
    expect((await compareList(list, { other: '' }, { name })).message).toMatch(/BagIt/);
    expect((await compareList(list, files, { name })).message).toMatch(/starts with “data\/”/);
    const job = await compareList(list, files, { name, stripPrefix: { left: 'data/', right: '' } });
    expect(job.counts).toEqual(counts({ match: 1, rightOnly: 1 }));
  });

  test('cut or mangled, it never passes damage', () =>
    survivesMangling(Buffer.from(manifest()), { ...bag, 'data/b%20c': 'x' }, name));
});

describe('a list that is not understood names the cause', () => {
  test.each([
    ['B3SUMS', file => `${file.sha256}  ${file.path}\n`, /BLAKE3/],
    ['card.sha3-256', file => `${file.sha256}  ${file.path}\n`, /SHA-3/],
    ['card.xxh', file => `${file.md5}  ${file.path}\n`, /XXH128/],
    ['manifest-blake2b.txt', file => `${file.sha512}  data/${file.path}\n`, /BLAKE2/],
    ['a.txt', file => `BLAKE2b-256 (${file.path}) = ${file.sha256}\n`, /BLAKE2/],
    ['a.txt', file => `SHA2-512/256(${file.path})= ${file.sha256}\n`, /SHA-512\/256/],
    ['a.txt', file => `XXH3_${file.xxh64}  ${file.path}\n`, /XXH3 /],
    ['a.txt', file => `${file.sha512.slice(32)}  ${file.path}\n`, /SHA-384/],
    ['a.txt', file => `${file.path} ${file.md5.slice(24)}\n`, /CRC32/],
    ['a.txt', file => `${file.md5.slice(24)}  ${file.path}\n`, /only 8 digits/],
    ['a.csv', file => `${file.path},${file.sha256}\n`, /needs a header/],
    ['a.json', file => `${JSON.stringify(file)}\n`, /layout/],
    ['a.txt', file => `Hash Path\n---- ----\n${file.sha256} D:\\Ca...\n`, /cut short/]
  ])('%s %#', async (name, format, cause) => {
    const { message } = await compareList(each(TREE, format), TREE, { name });
    expect(message).toMatch(/^Not a checksum manifest\. /);
    expect(message).toMatch(cause);
  });

  test('an SFV file is known as CRC32 however many comments open it', async () => {
    const list = sfvOpening({ a: '1' }).repeat(60_000) + 'a 0BADF00D\n';
    expect((await compareList(list)).message).toMatch(/CRC32/);
  });

  test.each([
    [file => `${reversed(file.sha256)}  ${file.path}\n`, /may use another algorithm/],
    [file => `${file.sha256} | ${file.path}\n`, /column or mark/],
    [file => `${file.sha256}  2026-01-02 10:00  ${file.path}\n`, /column or mark/],
    [file => `${file.sha256} U${file.path}\n`, /column or mark/],
    [file => `${file.sha256}      ${file.size}  ${file.path}\n`, /column or mark/],
    [file => `${file.sha256}\t${file.path}\t${file.size}\n`, /column or mark/],
    [file => `${file.path} ${file.size} ${file.sha256}\n`, /column or mark/],
    [file => `${file.md5} ${file.sha256}\n`, /column or mark/]
  ])('once compared %#', async (format, cause) => {
    const job = await compareList(each(TREE, format));
    expect(job.message).toMatch(cause);
    expect(hasProblems(job)).toBe(true);
  });

  test('the only shared file differs, which another algorithm would explain too', async () => {
    const alone = await compareList(manifestOf({ a: '1' }), { a: '2' });
    expect([verdictOf(alone), hasProblems(alone)]).toEqual(['different', false]);
    expect(alone.message).toMatch(/has changed, or the list uses another algorithm/);
    const besideAMatch = await compareList(manifestOf({ a: '1', b: '1' }), { a: '2', b: '1' });
    expect(besideAMatch.notices).toEqual([]);
  });

  test.each([
    'sha512sum --tag',
    'an algorithm marker',
    'certutil',
    'hashdeep',
    '7z h',
    'Export-Csv',
    'a classic media hash list',
    'an ASC media hash list'
  ])('%s names its algorithm, so files that all differ are just that', async form => {
    const job = await compareList(written(form, { a: '1', b: '2' }), { a: '3', b: '4' });
    expect([verdictOf(job), job.counts.differ, job.notices]).toEqual(['different', 2, []]);
  });

  test('a file that is found under another name proves the algorithm', async () => {
    const swapped = [manifestOf({ a: '1', b: '2' }), { a: '2', b: '1' }];
    expect(verdictOf(await compareList(...swapped))).toBe('inconclusive');
    expect(verdictOf(await compareList(...swapped, { findMoved: true }))).toBe('different');
  });

  test.each(['hashdeep', 'the name first', 'SFV'])('%s with CR alone', async form => {
    const { message } = await compareList(written(form).replaceAll('\n', '\r'));
    expect(message).toMatch(/CR alone/);
  });

  test('an escaped backslash where the folder has a slash', async () => {
    const { results } = await compareList(manifestOf({ 'a\\b': '1' }), { 'a/b': '1' });
    expect(results.map(({ note }) => note?.kind)).toEqual(['separator', 'separator']);
  });
});

test('a name that starts like a checksum does not hide that names come first', async () => {
  const files = { '2027010812300001 clip.mov': 'clip', ...TREE };
  expect(verdictOf(await compareList(written('the name first', files), files))).toBe('identical');
});

describe.each(['the name first', 'SFV'])('%s', form => {
  test.each([
    ['a few names end in a mark', { ...TREE, 'QUJD==': '1', 'to do:': '2', 'x =': '3' }],
    ['every name is Base64', { 'QUJD=': '1', 'cache/QUI==': '2', 'QQ==': '3' }],
    ['every name starts like a comment', { '#recycle/a': '1', '#recycle/b': '2' }],
    ['a folder has a Mac’s icon', { 'Icon\r': '', ...TREE }]
  ])('keeps names whole when %s', async (_, files) => {
    expect(verdictOf(await compareList(written(form, files), files))).toBe('identical');
  });

  test('a lone CR between two entries is an error, however late it comes', async () => {
    const list = written(form, manyFiles(200)).replace(/\n(?=.*\n$)/, '\r');
    expect((await openList(list)).notices).toMatchObject([{ problem: 'carriageReturns' }]);
  });
});

test('a comment of an SFV file may end in a date', async () => {
  const files = manyFiles(3000);
  const job = await compareList(`; Card of 20260501\n${written('SFV', files)}`, files);
  expect(verdictOf(job)).toBe('identical');
});

test('SFV entries that start like comments count, also when they fill whole blocks', async () => {
  const lost = Object.fromEntries(Object.keys(manyFiles(3000)).map(path => [`#${path}`, path]));
  const job = await compareList(written('SFV', { ...lost, ...TREE }));
  expect(job.counts).toEqual(counts({ match: 4, leftOnly: 3000 }));
});

describe('two lists', () => {
  test('are refused if they have no algorithm in common', async () => {
    const { message } = await compareList(written('md5sum'), manifestOf(TREE));
    expect(message).toMatch(/MD5 and SHA-256 checksums cannot be compared/);
  });

  test('are compared by the strongest algorithm that both have for each path', async () => {
    const [md5, sha256] = [files => written('md5sum', files), manifestOf];
    const { results } = await compareList(
      md5({ weak: '1', both: '2', neither: '3' }) + sha256({ weak: '1', both: '2', only: '4' }),
      md5({ weak: '1', both: '2' }) + sha256({ both: 'damaged', neither: '3' })
    );
    expect(statusesOf(results)).toEqual({
      weak: 'match',
      both: 'differ',
      neither: 'error',
      only: 'leftOnly'
    });
  });
});

test('only plain SHA-256 lines can go into a new manifest', async () => {
  const refusalOf = async list => (await openList(list, { isBase: true })).failure?.kind;
  const clean = manifestOf(TREE);
  expect(await refusalOf(clean + clean)).toBeUndefined();
  expect(await refusalOf(clean + manifestOf({ 'empty.txt': 'x' }))).toBe('flawedManifest');
  for (const list of [
    written('md5sum'),
    written('certutil'),
    clean + written('md5sum', { other: '' }),
    clean + each(TREE, file => `BLAKE3 (${file.path}) = ${file.sha256}\n`)
  ])
    expect(await refusalOf(list)).toBe('notPlainSha256');
});
