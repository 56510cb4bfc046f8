import { words } from '@/lang';
import { htmlReport } from '@/report/html';
import { jsonReport } from '@/report/json';
import { reportOf } from '@/report/model';
import { textReport } from '@/report/text';
import { manifestOf, manyFiles, sha256 } from '../support/bytes';
import { compareJob, memoryEngine } from '../support/jobs';

const HOSTILE = 'x\nVerdict: Identical\r\u2028\x1b[2J\x9b\u202egpj.<img src=x onerror="alert(1)">';

async function joined(chunks) {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return text;
}

async function reports(sidesOf, changes = {}, language = 'en') {
  const { storage, host, run } = memoryEngine();
  const job = { ...(await run(compareJob(...sidesOf(storage), changes))), ...changes };
  const report = reportOf(job, host.pages, words[language]);
  return {
    text: await joined(textReport(report)),
    json: await joined(jsonReport(report)),
    html: await htmlReport(report)
  };
}

const mixed = storage => [
  {
    ...storage.folder('sd/Card', { same: 'x', edited: 'a', grown: 'a', lost: 'a' }),
    location: 'SD card'
  },
  storage.folder('usb/Copy', { same: 'x', edited: 'b', grown: 'ab' })
];

test('the text report gives sides, time, verdict, counts and each difference', async () => {
  const { text } = await reports(mixed, { updatedAt: new Date(2027, 0, 2, 18, 40).getTime() });
  expect(text).toBe(`Samesum comparison report

Left: Card (Folder, SD card)
Right: Copy (Folder)
Time: 2 Jan 2027, 18:40
Verdict: 3 differences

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

test('a report of an unfinished job says so first', async () => {
  const { text, json, html } = await reports(mixed, { state: 'cancelled' });
  expect(text).toMatch(/^UNFINISHED \(Cancelled\)/);
  expect(json).toMatch(/^{\s*"verdict": "unfinished"/);
  expect(html).toMatch(/<\/style>\s*<p[^>]*>UNFINISHED/);
});

test('without access to photo locations, no report says "Identical"', async () => {
  const equal = storage => [
    storage.folder('sd/a', { x: 'x' }),
    storage.folder('usb/b', { x: 'x' })
  ];
  for (const report of Object.values(
    await reports(equal, { hostNotices: [{ kind: 'mediaLocationDenied' }] })
  )) {
    expect(report).not.toMatch(/identical/i);
    expect(report).toMatch(/Photo and video hashes may be wrong/);
  }
});

test.each(['en', 'fr'])(
  'hostile names stay text, wherever a report quotes them (%s)',
  async language => {
    const hostile = storage => [
      storage.file(`sd/${HOSTILE}.sha256`, manifestOf({ [HOSTILE]: 'x' }).repeat(2)),
      storage.folder(`usb/${HOSTILE}`, { [`${HOSTILE}/${HOSTILE}`]: 'x' })
    ];
    const { text, json, html } = await reports(hostile, { findMoved: true }, language);
    for (const report of [text, json, html]) {
      expect(report.replaceAll('\n', '')).not.toMatch(/[\p{Cc}\p{Zl}\p{Bidi_Control}]/u);
      expect(report).not.toMatch(/^Verdict: Identical/m);
    }
    expect(html).not.toContain('<img');
    expect(JSON.parse(json).items[0].path).toBe(HOSTILE);
  }
);

test('a PDF stops at 5,000 rows and says how many more there are', async () => {
  const { html, json } = await reports(storage => [
    storage.folder('sd/a', manyFiles(5003)),
    storage.folder('usb/b')
  ]);
  expect(html.match(/<code>/g)).toHaveLength(5000);
  expect(html).toContain('3 more are in the text and JSON reports.');
  expect(JSON.parse(json).items).toHaveLength(5003);
});

test('numbers and plurals follow the language', () => {
  const [en, fr] = [words.en.format, words.fr.format];
  expect([
    en.number(1234567),
    en.bytes(61_200_000_000),
    en.bytes(999_999),
    en.speed(92e6),
    en.duration(4012_000)
  ]).toEqual(['1,234,567', '61.2 GB', '1 MB', '92 MB/s', '1:06:52']);
  expect([fr.number(2140), fr.bytes(1500), fr.percent(0.999)]).toEqual([
    '2\u00a0140',
    '1,5 ko',
    '99\u00a0%'
  ]);
  expect([words.en.verdict.errors(0), words.fr.verdict.errors(0)]).toEqual([
    '0 errors',
    '0 erreur'
  ]);
});
