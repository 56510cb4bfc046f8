import { JobControl } from '@/engine';
import { findInList } from '@/engine/manifest/find';
import { parseChecksum } from '@/engine/manifest/pasted';
import { words } from '@/lang';
import { MemoryStorage } from '../standins/memoryStorage';
import { manifestOf, noise, sha256 } from '../support/bytes';
import { ALGORITHMS, digestOf } from '../support/listDigests';
import { ascHash, ascList, each, LIST_FORMS, TREE } from '../support/listForms';
import { utf16 } from '../support/manifestForms';

const HASH = sha256('clip');

describe('a pasted checksum', () => {
  test.each(ALGORITHMS)('%s is taken as people copy it', algorithm => {
    const hash = digestOf(algorithm, 'clip');
    const tag = algorithm.replace('-', '');
    for (const text of [
      ` ${hash.toUpperCase()}\r\n`,
      hash.match(/../g).join(':'),
      hash.match(/../g).join('-'),
      hash.match(/.{8}/g).join(' '),
      hash.match(/.{8}/g).join('\u200b'),
      `${hash.slice(0, 11)}\n${hash.slice(11)}`,
      `"${hash}"`,
      `${tag.toLowerCase()}:${hash}`,
      `${algorithm} checksum: ${hash}`,
      `${tag}\n${hash}`,
      `${hash}  my clip.mov`,
      `${hash} *clip.mov`,
      `${hash}  -`,
      `${hash}  cafe`,
      `${tag} (clip.mov) = ${hash}`,
      `clip.mov  ${hash}`,
      `${tag} hash of clip.mov:\r\n${hash}\r\nCertUtil: -hashfile command completed successfully.`
    ])
      expect([text, parseChecksum(text)]).toEqual([text, { hash }]);
  });

  test.each([
    [' ', /no text/],
    [HASH.slice(1), /63 digits/],
    [`${HASH.slice(1)}  clip.mov`, /63 digits/],
    [`${HASH.slice(1)}g`, /only the digits/],
    [`${HASH.slice(0, 32)} ${HASH.slice(32, 63)}g`, /only the digits/],
    [`sha256:${HASH.slice(32)}`, /wrong length for SHA-256/],
    [`blake3:${HASH}`, /is BLAKE3/],
    [`SHA3-256 (a) = ${HASH}`, /is SHA-3/],
    [`SHA3-256 of clip.mov:\n${HASH}`, /is SHA-3/],
    [`${HASH}\n${HASH}`, /several/],
    [manifestOf(TREE), /several/]
  ])('%j gets a message', (text, message) => {
    expect(words.en.failure({ kind: 'notAChecksum', ...parseChecksum(text) })).toMatch(message);
  });
});

describe('one file in a list', () => {
  function find(list, fileName, name = 'list.txt') {
    const storage = new MemoryStorage();
    return findInList(storage, storage.file(`sd/${name}`, list), fileName, new JobControl());
  }

  test.each(Object.entries(LIST_FORMS))(
    'is found by name and by hash in %s',
    async (_, [algorithm, write]) => {
      const file = { path: 'Clips/A001, take 2 & 3.mov', hash: digestOf(algorithm, 'clip') };
      const search = await find(write(TREE), 'A001, take 2 & 3.mov');
      expect(search).toMatchObject({ named: [file], notices: [] });
      expect(search.algorithms[0]).toBe(algorithm);
      expect(await search.withHash(file.hash)).toMatchObject(file);
      expect(await search.withHash(digestOf(algorithm, 'other'))).toBeNull();
    }
  );

  test('gives every path with the name, and only the flaws that concern it', async () => {
    const list = `${HASH}  x/a.iso\nbad  data.iso\n${HASH}  data.iso\nbad  z/a.iso\n${sha256('')}  a.iso\n${HASH}  a.iso\n`;
    expect(await find(list, 'a.iso')).toMatchObject({
      named: [
        { path: 'x/a.iso', line: 1 },
        { path: 'a.iso', hash: HASH, line: 6 }
      ],
      notices: [
        { kind: 'badLine', line: 4 },
        { kind: 'conflict', lines: [5, 6] }
      ]
    });
  });

  test('the hash of a failed entry is not found under any name', async () => {
    const search = await find(ascList(each({ a: 'clip' }, file => ascHash(file, 'failed'))), 'a');
    expect(search.named).toMatchObject([{ hash: null, cause: 'failedInList' }]);
    expect(await search.withHash(digestOf('XXH64', 'clip'))).toBeNull();
  });

  test.each([`${HASH},FAILED`, `${sha256('other')},`])(
    'nor is that of a row that goes on %j',
    async rest => {
      const search = await find(`File,SHA256,Expected SHA256,Status\na,${HASH},${rest}\n`, 'b');
      expect(await search.withHash(HASH)).toBeNull();
    }
  );

  test.each([`${HASH}\n`, utf16(`${HASH}\r\n`), `# a note\nSHA256: ${HASH}`, `${HASH}  -\n`])(
    'a file that holds only a checksum speaks for any name %#',
    async list => {
      expect((await find(list, 'a')).named).toMatchObject([{ path: null, hash: HASH }]);
    }
  );

  test.each([
    [HASH, 'a.b3', 'otherAlgorithm'],
    [HASH.slice(1), 'a.sha256', 'notAChecksum'],
    [noise(3000), 'a.jpg', 'notAManifest']
  ])('any other file is refused %#', async (list, name, kind) => {
    const { failure } = await find(list, 'a', name).catch(error => error);
    expect(failure.kind).toBe(kind);
    expect(words.en.failure(failure)).not.toMatch(/Check one file/);
  });
});
