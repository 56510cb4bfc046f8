import fc from 'fast-check';
import { verdictOf } from '@/engine';
import { RecordLayout } from '@/engine/manifest/formats/mediaHashList/layout';
import { SEEDED } from '../support/arbitraries';
import { manyFiles } from '../support/bytes';
import { counts, statusesOf } from '../support/jobs';
import { ascHash, ascList, classicList, each, TREE } from '../support/listForms';
import { compareList, openList } from '../support/listJobs';

const MD5 = '<md5>d41d8cd98f00b204e9800998ecf8427e</md5>';
const hashOf = (path, content = MD5) => `<hash><file>${path}</file>${content}</hash>\n`;

test('a failed action never matches, whatever else its entry holds', async () => {
  const hashes = each({ a: '' }, file =>
    ascHash(file, 'failed').replace('</hash>', `${MD5}</hash>`)
  );
  for (const other of [{ a: '' }, ascList(`${hashes}\n`)]) {
    const { results } = await compareList(ascList(hashes), other);
    expect(results).toMatchObject([
      { status: 'error', leftHash: null, note: { cause: 'failedInList' } }
    ]);
  }
});

test('an entry with only a size, or a 32-bit hash, proves nothing', async () => {
  const weak = hashOf('c', '<xxhash>0046947589</xxhash>');
  const list = classicList(hashOf('a') + hashOf('b', '<size>0</size><null/>') + weak);
  const job = await compareList(list, { a: '', b: '', c: '' });
  expect(statusesOf(job.results)).toEqual({ a: 'match', b: 'error', c: 'error' });
  expect((await compareList(classicList(weak))).message).toMatch(/XXH32 checksums/);
});

test('an ASC list leaves out its own folder and what its patterns name', async () => {
  const list = ascList(
    each(TREE, ascHash),
    `<ignore>${['*.txt', '/Proxy/', 'x'.repeat(60_000)].map(text => `<pattern>${text}</pattern>`).join('')}</ignore>`
  );
  const unlisted = {
    'ascmhl/chain.xml': '',
    'Clips/log.txt': '',
    'Proxy/a': '',
    'Clips/Proxy/a': ''
  };
  const job = await compareList(list, { ...TREE, ...unlisted });
  expect(job.counts).toEqual(counts({ match: 4, rightOnly: 1 }));
});

test('a list that refers to others says so', async () => {
  const references =
    '<references><hashlistreference><path>A/ascmhl/1.mhl</path></hashlistreference></references>';
  const job = await compareList(ascList(each(TREE, ascHash), '', references));
  expect(job.message).toMatch(/lists of their own/);
  expect(verdictOf(job)).toBe('inconclusive');
});

test('XML escapes are read, and declared entities are not expanded', async () => {
  const hashes = ['a&amp;lt;&#233;&#x1F4F7;', '<![CDATA[b&amp;]]>', 'c<!-- -->d', '&name;'];
  const list = classicList(hashes.map(path => hashOf(path)).join(''));
  const { entries, notices } = await openList(
    list.replace('?>', '?><!DOCTYPE hashlist [<!ENTITY name "e">]>')
  );
  expect(entries.map(({ path }) => path)).toEqual(['a&lt;é📷', 'b&amp;', 'cd']);
  expect(notices).toEqual([{ kind: 'badLine', side: 'left', line: 7, problem: 'entity' }]);
});

test('a list that is cut anywhere is never whole', async () => {
  const list = ascList(each(TREE, ascHash)).trimEnd();
  for (let end = 0; end < list.length; end++) {
    const { failure, notices } = await openList(list.slice(0, end));
    if (!failure) expect(notices).toMatchObject([{ problem: 'brokenXml' }]);
  }
});

test('a bad hash far into a list is named by its line, and a list may be one long line', async () => {
  const list = ascList(each(manyFiles(2000), ascHash) + hashOf('z', '<md5>xyz</md5>'));
  expect((await openList(list)).notices).toMatchObject([{ line: 8005, problem: 'badChecksum' }]);
  expect((await openList(list.replaceAll('\n', ''))).entries).toHaveLength(2000);
});

test.each([
  ['a name', hashOf('n'.repeat(70_000)), { kind: 'lineTooLong' }],
  ['a comment', `<!--${'>'.repeat(1e6)}`, { kind: 'lineTooLong' }],
  ['an entry', hashOf('a', MD5.repeat(50_000)), { problem: 'brokenXml' }],
  ['nesting', '<a>'.repeat(1e5), { problem: 'brokenXml' }]
])('%s without end is refused', async (_, content, failure) => {
  expect(await openList(classicList(content))).toMatchObject({ failure });
});

describe('records that repeat a layout', () => {
  afterEach(() => jest.restoreAllMocks());

  const XXH = '0123456789abcdef';
  const mostly = (usual, ...odd) =>
    fc.oneof({ arbitrary: fc.constant(usual), weight: 8 }, fc.constantFrom(...odd));
  const values = fc.record({
    name: mostly(
      'a',
      'é>',
      '&amp;',
      '&#10;',
      '&own;',
      '&',
      ' ',
      '\n',
      '<![CDATA[<]]>',
      '<b/>',
      '\0'
    ),
    size: mostly('12', '', ' 1', '1e3', '&#49;', '1'.repeat(16)),
    hash: mostly(
      XXH,
      XXH.toUpperCase(),
      ` ${XXH}`,
      `${XXH}0`,
      XXH + XXH,
      '',
      'g'.repeat(16),
      '0'.repeat(16)
    ),
    action: mostly(
      'original',
      'verified',
      'failed',
      'FAILED',
      '&#102;ailed',
      '',
      'new" action="failed'
    ),
    date: mostly('2026', '', '&own;', '"', '>', '<', '" action="failed'),
    around: mostly(
      ['', ''],
      ['<!--', '-->'],
      ['<![CDATA[', ']]>'],
      ['<?a ', '?>'],
      ['<!--', ''],
      ['', '-->'],
      ['<hash>', ''],
      ['<hash/>', ''],
      ["<a b='", ''],
      ['\n', '']
    ),
    end: mostly('</hash>', '</hash >', '')
  });
  const LAYOUTS = [
    ({ name, size, hash, date }) =>
      `\r\n <file>${name}</file>\r\n <size>${size}</size><xxhash64be>${hash}</xxhash64be><hashdate>${date}</hashdate>\r\n`,
    ({ name, hash }) =>
      `<xxhash64>${hash}</xxhash64>${MD5}<c4>c4${hash}</c4>\n<file>${name}</file>`,
    ({ name, size, hash, action, date }) =>
      `\n<path size="${size}" date="${date}">${name}</path>\n<xxh64 action="${action}" hashdate="${date}">${hash}</xxh64>`
  ];

  test('give what the XML parser alone gives', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...LAYOUTS),
        fc.array(values, { minLength: 5 }),
        async (layout, records) => {
          const written = records.map((record, at) =>
            record.around.join(
              `<hash>${layout({ ...record, name: (at % 7) + record.name })}${record.end}`
            )
          );
          const list = classicList(written.join('\n'));
          const quickly = await openList(list);
          const learning = jest.spyOn(RecordLayout, 'of').mockReturnValue(null);
          const parsed = await openList(list);
          learning.mockRestore();
          expect(quickly).toEqual(parsed);
        }
      ),
      { ...SEEDED, numRuns: 1500 }
    ));

  test('are nearly all of a list as a tool writes it', async () => {
    const added = jest.spyOn(RecordLayout.prototype, 'add');
    await openList(ascList(each(manyFiles(2000), ascHash)));
    expect(added.mock.calls.length).toBeGreaterThan(1980);
  });

  test('never have two paths', async () => {
    const files = ['', '', 'lost'].map((file, at) => hashOf(file, `<path>${at}</path>${MD5}`));
    const { notices } = await openList(classicList(files.join('')));
    expect(notices).toMatchObject([{ problem: 'malformed' }]);
  });

  test('do not cut a comment into many parts', async () => {
    const comment = `<!--${hashOf('b').repeat(2200)}-->`;
    const list = await openList(classicList(hashOf('a') + comment + hashOf('c')));
    expect(list).toMatchObject({ entries: [{ path: 'a' }, { path: 'c' }], notices: [] });
  });

  test('are not read inside a comment', async () => {
    const hidden = `${hashOf('c').replace('</hash>', '</hash >')}<!--${hashOf('d')}${hashOf('e')}-->`;
    const { entries } = await openList(classicList(hashOf('a') + hashOf('b') + hidden));
    expect(entries.map(({ path }) => path)).toEqual(['a', 'b', 'c']);
  });
});
