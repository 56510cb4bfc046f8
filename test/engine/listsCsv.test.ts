import fc from 'fast-check';
import { SEEDED } from '../support/arbitraries';
import { sha256 } from '../support/bytes';
import { counts } from '../support/jobs';
import { each, quoted, TREE } from '../support/listForms';
import { compareList, openList } from '../support/listJobs';
import { utf16 } from '../support/manifestForms';

const HASH = sha256('');
const pathsOf = ({ entries }) => entries.map(({ path }) => path);

test('any table that a spreadsheet saves gives back its names and checksums', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'ab,;|\t"\n #é📷'),
    minLength: 1,
    maxLength: 6
  });
  const table = fc.record({
    names: fc.uniqueArray(name, { minLength: 1 }),
    order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    delimiter: fc.constantFrom(',', ';', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n'),
    quotesAll: fc.boolean(),
    above: fc.subarray([
      ['Files; checksums, 2026', '', ''],
      ['', '', '']
    ]),
    encode: fc.constantFrom(
      text => text,
      text => `\ufeff${text}`,
      utf16
    )
  });
  return fc.assert(
    fc.asyncProperty(
      table,
      async ({ names, order, delimiter, lineEnd, quotesAll, above, encode }) => {
        const cell = text =>
          quotesAll || /["\n]/.test(text) || text.includes(delimiter) ? quoted(text) : text;
        const rows = [
          ...above,
          ['Path', 'SHA-256', 'Notes'],
          ...names.map(path => [path, sha256(path), path])
        ];
        const text = rows.map(row => order.map(at => cell(row[at])).join(delimiter)).join(lineEnd);
        const { entries, notices } = await openList(encode(text));
        expect(notices).toEqual([]);
        expect(entries.map(({ path, hash }) => [path, hash]).sort()).toEqual(
          names.map(path => [path, sha256(path)]).sort()
        );
      }
    ),
    { ...SEEDED, numRuns: 500 }
  );
});

test.each([',', ';', '\t', '|'])(
  'quoted cells keep a %j of their own, wherever it stands',
  async mark => {
    const names = [mark, mark + mark, `${mark}a`, `a${mark}`];
    for (const name of names) {
      for (const turn of [0, 1, 2, 3]) {
        const row = cells => [...cells.slice(turn), ...cells.slice(0, turn)].map(quoted).join(mark);
        const rows = [
          ['Notes', 'Path', 'Hash', 'By'],
          ['', name, HASH, mark],
          [mark, 'z', HASH, '']
        ];
        const list = await openList(rows.map(row).join('\r\n'));
        expect([pathsOf(list).sort(), list.notices]).toEqual([[name, 'z'].sort(), []]);
      }
    }
  }
);

test.each([quoted, text => text])('a name keeps a byte order mark, in any row %#', async cell => {
  const names = ['\ufeffa', '\ufeffb'];
  const rows = [['path', 'hash'], ...names.map(name => [name, HASH])];
  expect(pathsOf(await openList(rows.map(row => row.map(cell).join()).join('\n')))).toEqual(names);
});

test.each([
  ['a folder column', `Folder,Name,Hash\nD:\\Card,a.jpg,${HASH}`, 'D:/Card/a.jpg'],
  ['a folder headed Path', `Name,Path,Hash\na.jpg,DCIM,${HASH}`, 'DCIM/a.jpg'],
  ['a whole path beside its name', `Name,Path,Hash\na.jpg,DCIM/a.jpg,${HASH}`, 'DCIM/a.jpg'],
  ['a title beside the path', `Name,Path,Hash\nSunset,DCIM/a.jpg,${HASH}`, 'DCIM/a.jpg'],
  ['rows of units and totals', `file,bytes,hash\n,B,\na.jpg,0,${HASH}\nTotal,0,`, 'a.jpg'],
  ['spaces after commas', `hash, file\n${HASH}, "a.jpg"`, 'a.jpg'],
  ['a checksum kept as text', `file,hash\na.jpg,="${HASH}"`, 'a.jpg'],
  ['a repeated header and a folder row', `file,hash\nDCIM/,\nfile,hash\na.jpg,${HASH}`, 'a.jpg']
])('reads %s', async (_, text, path) => {
  expect(await openList(text)).toMatchObject({ entries: [{ path, hash: HASH }], notices: [] });
});

test.each([
  ['a comma that was not quoted', `${HASH},b,c.jpg`, 'badRow'],
  ['a stray quote', `${HASH},"b.jpg`, 'badRow'],
  ['a checksum made a number', '1.23457E+15,b.jpg', 'badChecksum'],
  ['no name', `${HASH},`, 'noName']
])('a row with %s is an error on its own line', async (_, row, problem) => {
  const list = await openList(`hash,path\n${HASH},"a\na"\n${row}\n${HASH},y\n${HASH},"z"\n`);
  expect(pathsOf(list)).toEqual(['a\na', 'y', 'z']);
  expect(list.notices).toEqual([{ kind: 'badLine', side: 'left', line: 4, problem }]);
});

test('a size is used only where it is surely in bytes', async () => {
  const table = (heading, size) =>
    `path;${heading};md5\n${each(TREE, file => `${quoted(file.path)};${size};${file.md5}\n`)}`;
  expect((await compareList(table('Size', 1))).counts).toEqual(counts({ match: 4 }));
  expect((await compareList(table('Bytes', '1.000'))).counts).toEqual(counts({ match: 4 }));
  expect((await compareList(table('size_bytes', 1))).counts).toEqual(counts({ differ: 4 }));
});

test('a row with no checksum, or one of an unchecked algorithm, is an error', async () => {
  const job = await compareList(
    `Path,Algorithm,Hash\na,SHA256,${HASH}\nb,SHA256,\nc,SHA3-256,${HASH}\n`,
    { a: '', b: '', c: '' }
  );
  expect(job.counts).toEqual(counts({ match: 1, error: 2 }));
  expect(job.message).toMatch(/line 4 .* SHA-3/);
});
