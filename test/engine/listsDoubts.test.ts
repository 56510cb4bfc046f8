import { verdictOf } from '@/engine';
import { manifestOf, sha256 } from '../support/bytes';
import { counts } from '../support/jobs';
import { classicList, each, LIST_FORMS, TREE } from '../support/listForms';
import { compareList, openList } from '../support/listJobs';

const FILES = { 'a.txt': 'A' };
const [A, LOST] = [sha256('A'), sha256('lost')];

describe('a SHA-256 manifest stays one', () => {
  async function expectManifest(text, name, files = FILES) {
    const job = await compareList(text, { ...files, added: '' }, { name });
    expect(job.counts).toEqual(counts({ match: Object.keys(files).length, rightOnly: 1 }));
    expect(await openList(text, { name, isBase: true })).toMatchObject({ notices: [] });
  }

  test.each([
    ...['2026-05', 'B2', 'B3', 'Blake-3', 'md5', 'crc'].map(word => `manifest-${word}.txt`),
    ...['B2-sums.txt', 'B2sums.txt', 'C4_sums.txt', 'card.b2', 'Card.C4', 'trip.gost.txt']
  ])('under the name %s', name => {
    const files = { 'data/a%25': 'A' };
    return expectManifest(manifestOf(files), name, files);
  });

  test.each([
    'B-2',
    'SM3',
    'Gost',
    'Aich',
    'Blake-2',
    'ED2K',
    'BLAKE3\n# is elsewhere: SHA-256 here'
  ])('under the comment %j', comment =>
    expectManifest(`# ${comment}\n${manifestOf(FILES)}`, 'list.txt')
  );

  test('under a comment that heads its two columns', () =>
    expectManifest(`# sha256\tpath\n${A}\ta.txt\n`, 'list.txt'));

  test('with the name of a bag, if its last entry lies outside data/', () => {
    const paths = [...Array.from({ length: 1500 }, (_, at) => `data/${at}%25`), 'notes.txt'];
    const files = Object.fromEntries(paths.map(path => [path, '']));
    return expectManifest(manifestOf(files), 'manifest-sha256.txt', files);
  });
});

describe.each(Object.entries(LIST_FORMS))('after %s', (_, [, write]) => {
  function followedBy(line) {
    const list = write(TREE);
    if (typeof list !== 'string') return Buffer.concat([list, Buffer.from(line, 'utf16le')]);
    return list + line + list.at(-1);
  }

  test.each([
    ['# incomplete: 2 skipped', 'incompleteManifest'],
    ['# unproven: hashed without access to photo locations', 'mediaLocationDenied']
  ])('%j holds', async (mark, kind) => {
    const { notices } = await openList(followedBy(mark));
    expect(notices.map(notice => notice.kind)).toContain(kind);
  });

  test.each([`${LOST}  lost.mov`, 'lost.mov: Input/output error', `${' '.repeat(66)}#lost.mov`])(
    '%j is not passed over',
    async line => expect(verdictOf(await compareList(followedBy(line)))).not.toBe('identical')
  );
});

describe('a line that may be about a file is never passed over', () => {
  const csv = `file,hash\na.txt,${A}\n@`;
  const numbered = `No,path,sha256\n#1,a.txt,${A}\n# a comment,,\n@`;
  const noted = `path,sha256,note\n# a comment\na.txt,${A},@\n`;
  const powerShell = `Algorithm Hash Path\n--------- ---- ----\nSHA256 ${A} a.txt\n`;
  const rule = '------ ---- ----\n';
  const sevenZip = `7-Zip 23.01\n\nScanning\n1 file, 1 bytes\n\nSHA256 Size Name\n${rule}${A} 1 a.txt\n`;
  const totals = `${rule}${A} 1\n\nSize: 1\n\nSHA256 for data:    ${A}\n\nEverything is Ok\n`;
  const signed = `-----BEGIN PGP SIGNED MESSAGE-----\n${A}  a.txt\n-----BEGIN PGP SIGNATURE-----\n`;
  const fields = (path, hash) => `<file>${path}</file><sha256>${hash}</sha256>`;
  const media = classicList(`<hash>${fields('a.txt', A)}</hash>@`);

  test.each([
    [csv, '#1.jpg,'],
    [csv, '# 1.jpg,'],
    [csv, '#1.jpg'],
    [csv, 'Total,'],
    [csv, 'my file.jpg,no hash'],
    [`@file,hash\na.txt,${A}\n`, 'lost.mov: Permission denied\n'],
    [numbered, '#3,lost.mov,'],
    [numbered, 'lost.mov was not read,,'],
    [noted, `"wide\nlost.mov,${LOST},5"`],
    [noted, `ok\rlost.mov;${LOST}`],
    [`name,path,hash\na.txt,a.txt,${A}\n@`, 'lost.mov,,'],
    [`path,hash,path,hash\na.txt,${A},@,\n`, 'lost.mov'],
    [`file,hash,status\na.txt,${A},@\n`, 'FAILED'],
    [`${powerShell}@`, `${' '.repeat(80)}lost.mov`],
    [`${powerShell}---- ----\n@`, `SHA256 ${LOST} lost.mov`],
    [`@${powerShell}`, "Get-FileHash : The file 'lost.mov' cannot be read\n"],
    [`${sevenZip}@${totals}`, '         4 lost.mov\n'],
    [`${sevenZip}${totals}${sevenZip}${totals}@`, 'WARNING: Cannot open 1 file'],
    [`; made today\n# by hand\na.txt ${A}\n@`, '#1.jpg'],
    [`a.txt ${A}\n@`, `; 1.jpg ${LOST}`],
    [`${A} 1 *a.txt\n# a comment@`, `\r${LOST} 4 *lost.mov`],
    [`SHA256 hash of a.txt:\n${A}\n@`, 'CertUtil: -hashfile command FAILED: 0x80070002'],
    [`${signed}Version: 2\n\nabc=\n@`, 'lost.mov: Input/output error'],
    [media, `<reel><hash>${fields('lost.mov', LOST)}</hash></reel>`],
    [media, `<clip>${fields('lost.mov', LOST)}</clip>`]
  ])('case %#', async (list, line) => {
    const verdictWith = async text => verdictOf(await compareList(list.replace('@', text), FILES));
    expect(await verdictWith('')).toBe('identical');
    expect(await verdictWith(line)).not.toBe('identical');
  });
});

test.each([
  'Expected SHA256,SHA256',
  'sha256_before,Hash',
  'Expected,Checksum',
  'OldHash,Hash',
  'Source SHA-256,Destination SHA-256'
])('the columns %s conflict where they disagree', async headings => {
  const table = first =>
    `File,${headings},Hash date,Status\na.txt,${first},${A},20260102,${first === A ? 'OK' : 'FAILED'}\n`;
  expect(verdictOf(await compareList(table(A), FILES))).toBe('identical');
  const job = await compareList(table(LOST), FILES);
  expect(verdictOf(job)).not.toBe('identical');
  expect(job.message).toMatch(/line 2 has conflicting checksums for a\.txt/);
});

test('a column of another algorithm of the same length is no conflict', async () => {
  const rows = each(FILES, file => `${file.path},${LOST},${file.sha256}\n`);
  const job = await compareList(`File,Expected BLAKE3,SHA256\n${rows}`, FILES);
  expect(verdictOf(job)).toBe('identical');
});
