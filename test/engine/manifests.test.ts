import { MAX_ENTRIES, MAX_LINE_BYTES } from '@/engine/core/limits';
import { verdictOf } from '@/engine';
import { words } from '@/lang';
import { manifestOf, manyFiles, noise, sha256 } from '../support/bytes';
import { compareJob, counts, memoryEngine, statusesOf } from '../support/jobs';
import {
  CLEAN,
  clearsigned,
  EQUAL_FORMS,
  FILES,
  linesAs,
  utf16,
  windows
} from '../support/manifestForms';

function compare(left, right = CLEAN, changes = {}) {
  const { storage, run } = memoryEngine();
  return run(
    compareJob(storage.file('sd/a.sha256', left), storage.file('sd/b.sha256', right), changes)
  );
}

const messagesOf = job => job.notices.map(words.en.notice).join('\n');
const HASH = sha256('');

test.each(Object.entries(EQUAL_FORMS))('reads %s', async (_, form) => {
  const job = await compare(form);
  expect(job).toMatchObject({ counts: counts({ match: 3 }), notices: [] });
  expect(verdictOf(job)).toBe('identical');
});

test('reads every combination of line form, path form, ending, signature and encoding', async () => {
  const lines = [
    (h, p) => `${h.toUpperCase()} *${p}`,
    (h, p) => `${h}\t${p}`,
    (h, p) => `SHA256 (${p}) = ${h}`
  ];
  const paths = [
    ['', p => `./${p}`],
    ['', windows],
    ['E:/Trips/', p => `E:\\Trips\\${windows(p)}`],
    ['/mnt/x/', p => `/mnt/x/${p}`]
  ];
  const wrappers = [text => `; note\n\n${text}`, clearsigned];
  const encodings = [text => text, text => `\ufeff${text.replaceAll('\n', '\r\n')}`, utf16];
  for (const line of lines) {
    for (const [left, path] of paths) {
      const body = linesAs((hash, name) => `${line(hash, path(name))}\n`);
      for (const form of wrappers.flatMap(wrap => encodings.map(encode => encode(wrap(body))))) {
        expect((await compare(form, CLEAN, { stripPrefix: { left, right: '' } })).counts).toEqual(
          counts({ match: 3 })
        );
      }
    }
  }
});

test('says that a signature was not checked', async () => {
  expect(messagesOf(await compare(clearsigned(CLEAN)))).toMatch(/signature was not checked/);
});

test('leniency never eats a name', async () => {
  const names = [' lead', '*star', '#hash', 'trail ', '\ttab', ';semi', 'x) = y'];
  for (const separator of ['  ', ' *']) {
    const { results } = await compare(names.map(name => `${HASH}${separator}${name}\n`).join(''));
    expect(Object.keys(statusesOf(results))).toEqual(expect.arrayContaining(names));
  }
});

test('a backslash stays a backslash beside a slash or an escaped line', async () => {
  for (const other of [
    `${HASH}  c/d\n`,
    `\\${HASH}  c\\nd\n`,
    `\\SHA256 (${'x'.repeat(55)} \\n) = ${HASH}\n`
  ]) {
    expect(statusesOf((await compare(`${HASH}  a\\b\n${other}`)).results)).toHaveProperty(['a\\b']);
  }
});

describe('malformed lines', () => {
  test.each([
    ['xyz bad', /line 4 is not a checksum line/],
    [`${HASH.slice(1)}  short`, /line 4 is not a checksum line/],
    [`SHA3-256 (x) = ${HASH}`, /line 4 .* only in SHA-3/],
    [`FOO (x) = ${HASH}`, /line 4 is not a checksum line/],
    [`MD5 (x) = ${HASH}`, /line 4 has no valid/],
    [`\\${HASH}  a\\qb`, /line 4 has a backslash escape/],
    [`${HASH}  `, /line 4 has a checksum but no file name/],
    [`${HASH.slice(8)}  x`, /line 4 .* only in SHA-224/],
    [Buffer.from(`${HASH}  été`, 'latin1'), /line 4 is not UTF-8/]
  ])('%s is an error that names its line, and the rest is compared', async (line, message) => {
    const job = await compare(Buffer.concat([Buffer.from(CLEAN), Buffer.from(line)]));
    expect(job.counts).toEqual(counts({ match: 3, error: 1 }));
    expect(messagesOf(job)).toMatch(message);
    expect(verdictOf(job)).toBe('inconclusive');
  });

  test('all are counted, and the first 100 are listed', async () => {
    const job = await compare('bad\n'.repeat(5000) + CLEAN);
    expect(job.counts).toEqual(counts({ match: 3, error: 5000 }));
    expect(job.notices.filter(({ kind }) => kind === 'badLine')).toHaveLength(100);
    expect(messagesOf(job)).toMatch(/4,900 more lines are malformed/);
  });
});

describe('duplicates', () => {
  test('the last of two conflicting lines wins, and the verdict is withheld', async () => {
    const job = await compare(`${HASH}  ./notes.txt\n${CLEAN}`);
    expect(job.counts).toEqual(counts({ match: 3 }));
    expect(messagesOf(job)).toMatch(/lines 1 and 4 .*conflicting/);
    expect(verdictOf(job)).toBe('inconclusive');
  });

  test('two equal lines only warn', async () => {
    const job = await compare(CLEAN + CLEAN);
    expect(job.notices.map(({ kind }) => kind)).toEqual(['duplicate', 'duplicate', 'duplicate']);
    expect(verdictOf(job)).toBe('identical');
  });

  test('the last wins across a long manifest in no order', async () => {
    const shuffled = files => manifestOf(files).split(/^/m).sort().join('');
    const job = await compare(
      shuffled(manyFiles(2500, String)) + shuffled(manyFiles(2500)),
      manifestOf(manyFiles(2500))
    );
    expect(job.counts).toEqual(counts({ match: 2500 }));
    expect(job.notices.at(-1)).toEqual({ kind: 'moreConflicts', side: 'left', count: 2480 });
  });
});

test.each([27_000, 140_000])('%i lines give the same entries in any order', async count => {
  const names = ['a', 'a.txt', 'a/b', 'a b', 'é', 'Ａ', '📷', 'a\u0001'];
  const files = Object.fromEntries(
    Array.from({ length: 24_000 }, (_, at) => [`${at >> 3}/${names[at % 8]}`, String(at)])
  );
  const lines = manifestOf({ ...files, ...manyFiles(count - 24_000) }).split(/^/m);
  const job = await compare([...lines].sort().join(''), lines.join(''));
  expect(job.counts).toEqual(counts({ match: count }));
  const written = job.results.map(({ leftHash, path }) => `${leftHash}  ${path}\n`);
  expect(written.join('')).toBe(lines.join(''));
});

test('thousands of lines for one path keep their order', async () => {
  const repeats = Array.from({ length: 9000 }, (_, at) => `${sha256(String(at))}  notes.txt\n`);
  const job = await compare(repeats.join('') + CLEAN);
  expect(job.counts).toEqual(counts({ match: 3 }));
  expect(job.notices[0].lines).toEqual([1, 2]);
});

test('findings stored by version 1.0 keep their words', () => {
  const notice = { kind: 'badLine', side: 'left', line: 4, problem: 'MD5' };
  const failure = { kind: 'notAManifest', name: 'a', problem: 'SHA-1' };
  for (const language of [words.en, words.fr]) {
    expect(language.notice(notice)).toMatch(/4 .* MD5, .* SHA-256\.$/);
    expect(language.failure(failure)).toMatch(/SHA-1.* SHA-256 \(a\)\.$/);
  }
});

describe('near misses keep their status and name the cause', () => {
  const under = prefix => linesAs((hash, path) => `${hash}  ${prefix}${path}\n`);

  test.each([
    [under('Iceland/'), CLEAN, { left: 'Iceland/', right: '' }],
    [CLEAN, windows(under('E:/Trips/Iceland/')), { left: '', right: 'E:/Trips/Iceland/' }],
    [under('/media/card/'), under('../backup/'), { left: '/media/card/', right: '../backup/' }]
  ])('a leading folder %#', async (left, right, prefixes) => {
    expect(await compare(left, right)).toMatchObject({
      counts: counts({ leftOnly: 3, rightOnly: 3 }),
      notices: [{ kind: 'leadingFolder', prefixes }]
    });
    expect(verdictOf(await compare(left, right, { stripPrefix: prefixes }))).toBe('identical');
  });

  test('a folder picked one level too high', async () => {
    const { storage, run } = memoryEngine();
    storage.folder('usb/trips/Iceland', FILES);
    const job = await run(
      compareJob(storage.file('sd/a.sha256', CLEAN), storage.folder('usb/trips'))
    );
    expect(job.notices).toEqual([{ kind: 'deeperFolder', side: 'right', prefix: 'Iceland/' }]);
  });

  test.each([
    ['unicodeForm', CLEAN.normalize('NFD')],
    ['outerSpace', CLEAN.replace('.txt', '.txt ')],
    ['letterCase', CLEAN.replace('notes', 'Notes')]
  ])('%s', async (kind, form) => {
    const job = await compare(form);
    expect(job.counts).toEqual(counts({ match: 2, leftOnly: 1, rightOnly: 1 }));
    expect(job.results.flatMap(({ note }) => note?.kind ?? [])).toEqual([kind, kind]);
  });
});

describe('refusals', () => {
  test.each([
    ['', /No line has/],
    ['# incomplete: job 1 has not finished\n', /did not finish/],
    ['# only a comment\n', /No line has/],
    [`${HASH}\n`, /no file name.*Check one file/],
    [noise(5000), /not UTF-8.*Check one file/],
    [manifestOf(manyFiles(2000)).replaceAll('\n', '\r'), /CR alone/],
    [CLEAN.replaceAll('\n', '\r'), /CR alone/],
    [Buffer.from(CLEAN, 'utf16le'), /not UTF-8/]
  ])('not a manifest %#', async (content, cause) => {
    const message = words.en.failure((await compare(content)).failure);
    expect(message).toMatch(/^Not a checksum manifest\. /);
    expect(message).toMatch(cause);
  });

  async function compareEndless(chunk) {
    const { storage, run } = memoryEngine();
    let reads = 0;
    storage.read = async () => ({ next: async () => ++reads && new Uint8Array(chunk), close() {} });
    const { failure } = await run(compareJob(storage.file('sd/a.sha256'), storage.folder('usb/b')));
    return { kind: failure.kind, reads };
  }

  test.each([
    ['video', noise(2 ** 20)],
    ['line', Buffer.alloc(2 ** 20, 'a')],
    ['run of zeros', Buffer.alloc(2 ** 20)],
    ['run of empty lines', Buffer.alloc(2 ** 20, '\n')],
    ['log', Buffer.alloc(2 ** 20, 'a line of a log\n')]
  ])('an endless %s is refused within a few chunks', async (_, chunk) => {
    const { kind, reads } = await compareEndless(chunk);
    expect(kind).toBe('notAManifest');
    expect(reads).toBeLessThanOrEqual(4);
  });

  test('a line may be 64 KiB and no more', async () => {
    const line = length => `${CLEAN}${HASH}  ${'n'.repeat(length - 66)}\n`;
    expect((await compare(line(MAX_LINE_BYTES))).counts).toEqual(counts({ match: 3, leftOnly: 1 }));
    expect((await compare(line(MAX_LINE_BYTES + 1))).failure).toMatchObject({
      kind: 'lineTooLong',
      line: 4
    });
  });

  test('reading stops at the limit on entries', async () => {
    const lines = Buffer.from(`${HASH}  a\n`.repeat(10_000));
    expect(await compareEndless(lines)).toEqual({
      kind: 'tooManyEntries',
      reads: MAX_ENTRIES / 10_000 + 1
    });
  });
});
