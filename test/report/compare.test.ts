import { readFileSync } from 'node:fs';
import { words } from '@/lang';
import { jsonReport } from '@/report/json';
import { reportOf } from '@/report/model';
import { textReport } from '@/report/text';
import { version } from '../../package.json';
import { manifestOf, manyFiles, sha256 } from '../support/bytes';
import { compareJob, memoryEngine } from '../support/jobs';
import { at, expectOnlyText, HOSTILE, reportsOf, ZONE } from './support';

const folders = (left, right, request?) => storage =>
  compareJob(
    { ...storage.folder('sd/Card', left), location: 'SD card' },
    storage.folder('usb/Copy', right),
    request
  );

const FILES = { a: 'one', b: 'three' };
const equal = folders(FILES, FILES);
const mixed = folders(
  { alike: 'x', edited: 'a', grown: 'a', lost: 'a' },
  { alike: 'x', edited: 'b', grown: 'ab' }
);
const listed = storage =>
  compareJob(storage.file('sd/card.sha256', manifestOf(FILES)), storage.folder('usb/Copy', FILES));

const reading = fromDrive => ({ first: at(18, 28), last: at(18, 39), fromDrive });

test('the text report gives the verdict, sides, times, totals and each difference', async () => {
  const { text } = await reportsOf(mixed, {
    label: 'Wedding, card 3',
    updatedAt: at(18, 40),
    readings: { left: reading(true), right: reading(true) }
  });
  expect(text).toBe(`Comparison report, Samesum ${version}
Label: Wedding, card 3
Time: 2 Jan 2027, 18:40 ${ZONE}

Verdict: 3 differences
1 of 4 files is the same on both sides, by SHA-256.
Every file was read from the drive, not from memory.

Left: Card, on SD card
  read from the drive, 18:28 to 18:39 ${ZONE}
Right: Copy
  read from the drive, 18:28 to 18:39 ${ZONE}
Algorithm: SHA-256
Hashed: 4 B, both sides together
Left out: Nothing

Matching: 1
Left only: 1
Right only: 0
Different: 2
Errors: 0

Differences
  Different   edited
                Left: 1 byte, ${sha256('a')}
                Right: 1 byte, ${sha256('b')}
  Different   grown
                Left: 1 byte
                Right: 2 bytes
  Left only   lost
`);
});

test('the PDF of an identical copy says what was proven, and lists each file', async () => {
  const { page, html } = await reportsOf(equal, { label: 'Wedding', updatedAt: at(18, 40) });
  expect(page).toContain(
    `Samesum ${version} Comparison report · 2 Jan 2027, 18:40 ${ZONE} Wedding Identical All 2 files (8 B) are the same on both sides, by SHA-256. Left Card, on SD card`
  );
  expect(page).toContain(`Files a 3 B ${sha256('one')} b 5 B ${sha256('three')}`);
  expect(html).toContain(readFileSync('assets/icons/mark.svg', 'utf8').match(/ d="[^"]+"/)[0]);
});

test('problems come first, but JSON keeps path order', async () => {
  const { text, page, json } = await reportsOf(mixed, { all: true });
  expect(text).toMatch(RegExp(`lost[^]+Matching +alike\n +1 byte, ${sha256('x')}\n$`));
  expect(page).toMatch(RegExp(`lost 1 B Left only Matching files alike 1 B ${sha256('x')}$`));
  expect(JSON.parse(json).items.map(item => item.path)).toEqual([
    'alike',
    'edited',
    'grown',
    'lost'
  ]);
});

test('JSON has the documented fields', async () => {
  const iso = (...time) => new Date(at(...time)).toISOString();
  const { json } = await reportsOf(folders({ a: 'x', b: 'y' }, { a: 'x' }), {
    id: 'job',
    updatedAt: at(18, 40),
    readings: { left: reading(true) }
  });
  expect(JSON.parse(json)).toEqual({
    verdict: 'different',
    summary: '1 difference',
    label: null,
    time: iso(18, 40),
    version,
    algorithms: ['SHA-256'],
    left: {
      kind: 'folder',
      name: 'Card',
      location: 'SD card',
      read: { first: iso(18, 28), last: iso(18, 39), fromDrive: true }
    },
    right: { kind: 'folder', name: 'Copy' },
    counts: { match: 1, leftOnly: 1, rightOnly: 0, differ: 0, error: 0 },
    bytesHashed: 2,
    cache: expect.stringContaining('read from the drive'),
    notices: [],
    suspects: [],
    items: [
      {
        jobId: 'job',
        path: 'b',
        status: 'leftOnly',
        leftHash: null,
        rightHash: null,
        leftSize: 1,
        rightSize: null,
        message: null
      }
    ]
  });
});

test('a manifest is given with its own SHA-256 and its entry count', async () => {
  const own = sha256(manifestOf(FILES));
  const { text, page, json } = await reportsOf(listed);
  for (const report of [text, page]) {
    expect(report).toMatch(RegExp(`SHA-256 manifest, 2 entries\\s+its own SHA-256:? ${own}`));
    expect(report).toContain('All 2 files (8 B)');
  }
  expect(JSON.parse(json).left).toMatchObject({ kind: 'manifest', sha256: own, entries: 2 });
});

test('the algorithm is the one that a list decided, and is not guessed before', async () => {
  const manifests = { left: { sha256: null, entries: 2, algorithms: ['MD5'], modified: null } };
  for (const report of Object.values(await reportsOf(listed, { manifests }))) {
    expect(report).toContain('MD5');
    expect(report).not.toContain('SHA-256');
  }
  const { text } = await reportsOf(listed, { manifests: {}, state: 'cancelled' });
  expect(text).not.toMatch(/SHA-256|Left out/);
});

describe('"read from the drive"', () => {
  test('is not said when it was measured on no side', async () => {
    const readings = { left: reading(false), right: reading(false) };
    const reports = await reportsOf(equal, { readings });
    for (const report of Object.values(reports)) {
      expect(report).not.toContain('read from the drive');
      expect(report).toContain('replug');
    }
    expect(JSON.parse(reports.json)).toMatchObject({ verdict: 'identical', notices: [] });
  });

  test('is said of the measured side alone, and the other is named', async () => {
    const readings = { left: reading(true), right: reading(false) };
    const { text, page } = await reportsOf(equal, { readings });
    for (const report of [text, page]) {
      expect(report.match(/\S+(?=\s+read from the drive)/g)).toEqual(['card']);
      expect(report).toMatch(/“Copy” \(right\) may .* replug its drive/);
    }
  });

  test('is not said of a job that version 1.0 stored', async () => {
    const { text } = await reportsOf(listed, { readings: {}, manifests: {} });
    expect(text).toContain('Left: card.sha256\n  manifest\nRight: Copy\nAlgorithm: SHA-256\n');
    expect(text).not.toMatch(/read from|replug/);
  });
});

test('a pick’s time is given, and a reading’s date when it is not the report’s', async () => {
  const picked = storage => {
    const job = equal(storage);
    job.right.ref.pickedAt = at(9, 5);
    return job;
  };
  const { text, page, json } = await reportsOf(picked, {
    updatedAt: at(25, 0),
    readings: { left: reading(false), right: { ...reading(false), last: at(24, 30) } }
  });
  for (const report of [text, page]) {
    expect(report).toContain(`as picked on 2 Jan 2027, 09:05 ${ZONE}`);
    expect(report).toContain(`read 2 Jan 2027, 18:28 to 18:39 ${ZONE}`);
    expect(report).toContain(`read 2 Jan 2027, 18:28 ${ZONE} to 3 Jan 2027, 00:30 ${ZONE}`);
  }
  expect(Date.parse(JSON.parse(json).right.pickedAt)).toBe(at(9, 5));
});

test('what was left out and what the user answered are stated, and are no warnings', async () => {
  const { text, page } = await reportsOf(
    folders({ ...FILES, '.hidden': 'x' }, FILES, { includeHidden: false }),
    { hostNotices: [{ kind: 'saidDifferentPlaces' }] }
  );
  for (const report of [text, page]) {
    expect(report).toMatch(/Left out:? 1 hidden file/);
    expect(report).toMatch(/Notes\s+.*The user said that they are in different places/);
    expect(report).not.toContain('Warnings');
  }
});

test('a report of an unfinished job says so first', async () => {
  const { text, json, page } = await reportsOf(equal, { state: 'cancelled' });
  for (const report of [text, page]) {
    expect(report).toMatch(/^UNFINISHED \(Cancelled\)/);
    expect(report).not.toContain('the same on both sides');
  }
  expect(json).toMatch(/^{\s*"verdict": "unfinished"/);
});

test('without access to photo locations, no report says "Identical"', async () => {
  const hostNotices = [{ kind: 'mediaLocationDenied' }];
  for (const report of Object.values(await reportsOf(equal, { hostNotices }))) {
    expect(report).not.toMatch(/identical|All 2 files/i);
    expect(report).toMatch(/Photo and video hashes may be wrong/);
  }
});

test.each(['en', 'fr'])('hostile names stay text in every report (%s)', async language => {
  const hostile = storage =>
    compareJob(
      storage.file(`sd/${HOSTILE}.sha256`, manifestOf({ [HOSTILE]: 'x' }).repeat(2)),
      {
        ...storage.folder(`usb/${HOSTILE}`, { [`${HOSTILE}/${HOSTILE}`]: 'x' }),
        location: HOSTILE
      },
      { findMoved: true }
    );
  const reports = await reportsOf(hostile, { language, label: `</title>${HOSTILE}` });
  expectOnlyText(reports);
  expect(JSON.parse(reports.json).items[0].path).toBe(HOSTILE);
});

test('a PDF stops at 5,000 rows, keeps the problems and says how many more there are', async () => {
  const files = manyFiles(5002);
  const { html, page, json } = await reportsOf(folders({ ...files, zzz: 'x' }, files), {
    all: true
  });
  expect(html.match(/class="row"/g)).toHaveLength(5000);
  expect(page).toContain('Differences zzz');
  expect(page).toContain('3 more files are not shown.');
  expect(JSON.parse(json).items).toHaveLength(5003);
});

test.each([textReport, jsonReport])('%p gives out a page before it reads the next', async form => {
  const { storage, host, run } = memoryEngine();
  const job = await run(folders(manyFiles(1600), {})(storage));
  const get = jest.spyOn(host.pages, 'get');
  const reads = [];
  for await (const chunk of form(reportOf(job, host.pages, words.en))) {
    if (chunk.length > 2000) reads.push(get.mock.calls.length);
  }
  expect(reads).toEqual([1, 2, 3, 4]);
});

test('the total size covers the files that were read before a pause', async () => {
  const { storage, host, run, runUntil } = memoryEngine();
  const files = manyFiles(100);
  const paused = await runUntil(
    folders(files, files)(storage),
    `sd/Card/${Object.keys(files)[60]}`
  );
  expect(paused.state).toBe('paused');
  const { summary } = reportOf(await run(paused), host.pages, words.en);
  expect(summary).toContain(
    `All 100 files (${words.en.format.bytes(Object.values(files).join('').length)})`
  );
});
