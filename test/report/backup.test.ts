import { manifestOf, sha256 } from '../support/bytes';
import { backupJob } from '../support/jobs';
import { expectOnlyText, HOSTILE, reportsOf } from './support';

const CARD = { 'a.CR3': 'one', 'b.CR3': 'three', 'c.mp4': 'a long clip' };
const RENAMED = { 'Day 1/x': 'one', 'Day 1/y': 'three', 'Day 1/z': 'a long clip' };

const check = (card, library) => storage =>
  backupJob(storage.folder('sd/Card', card), [
    { ...storage.folder('ssd/Shoots', RENAMED), location: 'T7' },
    storage.folder('usb/Library', library)
  ]);
const lacking = check(CARD, { 'a.CR3': 'one', 'c.mp4': 'another clip' });

test('the PDF of a whole backup has each place, and a tick for each copy', async () => {
  const { page, html } = await reportsOf(check(CARD, CARD));
  expect(page).toContain('Backed up twice All 3 files (19 B) are on both backups, by SHA-256.');
  expect(page).toContain('Backup 1 Shoots, on T7 Has all 3 files, in Day 1, renamed');
  expect(page).toContain(`Left out Nothing`);
  expect(page).toContain(`Files a.CR3 3 B ${sha256('one')} b.CR3`);
  expect(html.match(/class="tick/g)).toHaveLength(6);
});

test('missing files come with their reason, and are added up by extension', async () => {
  const { text, page } = await reportsOf(lacking);
  expect(text).toContain('Verdict: 2 files are missing\n1 of 3 files is on both backups');
  expect(text.slice(text.indexOf('Missing, by'))).toBe(`Missing, by extension
  MP4: 1 file, 11 B
  CR3: 1 file, 5 B

Missing files
  Missing     b.CR3
                Backup 2: Not in Library
  Missing     c.mp4
                Backup 2: Library has this name with other content
`);
  expect(page).toMatch(/Missing files b.CR3 .* c.mp4 .* Other files a.CR3/);
});

test('JSON has the documented fields', async () => {
  const { verdict, backups, notices, files } = JSON.parse((await reportsOf(lacking)).json);
  expect({ verdict, backups, notices, files }).toEqual({
    verdict: 'missing',
    backups: [
      { name: 'Shoots', found: 3, missing: [] },
      { name: 'Library', found: 1, missing: ['b.CR3', 'c.mp4'] }
    ],
    notices: []
  });
});

test('on request, text and JSON say where each copy is', async () => {
  const { text, json } = await reportsOf(lacking, { all: true });
  expect(text).toMatch(
    RegExp(`Found +a.CR3\n +3 bytes, ${sha256('one')}\n +Backup 1: Day 1/x\n +Backup 2: a.CR3\n$`)
  );
  expect(JSON.parse(json).files[1]).toEqual({
    path: 'b.CR3',
    size: 5,
    hash: sha256('three'),
    copies: ['Day 1/y', null]
  });
});

test('empty files are counted apart, also in a manifest', async () => {
  const listed = storage =>
    backupJob(storage.file('sd/card.sha256', manifestOf({ ...CARD, none: '' })), [
      storage.folder('usb/Library', CARD)
    ]);
  const { text } = await reportsOf(listed, { all: true });
  expect(text).toContain('All 3 files are on the backup, by SHA-256. 1 empty file was not looked');
  expect(text).toContain('SHA-256 manifest, 4 entries');
  expect(text).toMatch(/Empty +none/);
});

test('an unread file is named, and is not among those said to be on the backups', async () => {
  const { text, page, json } = await reportsOf(storage => {
    storage.faults.set('sd/Card/bad', 'unreadable');
    return check({ ...CARD, bad: 'x' }, CARD)(storage);
  });
  for (const report of [text, page])
    expect(report).toMatch(/3 of 4 files[^]*Not read[^]*bad[^]*could not be read/);
  expect(JSON.parse(json)).toMatchObject({ verdict: 'inconclusive', unread: [{ path: 'bad' }] });
});

test('a backup on the original’s drive is a warning', async () => {
  const { text } = await reportsOf(storage =>
    backupJob(storage.folder('sd/Card', CARD), [storage.folder('sd/Copy', CARD)])
  );
  expect(text).toMatch(/Warnings\n +“Copy” is on the original’s drive/);
});

test('an unfinished check says so first, and calls no file missing', async () => {
  const { text, json } = await reportsOf(lacking, {
    state: 'cancelled',
    summary: undefined,
    all: true
  });
  expect(text).toMatch(/^UNFINISHED[^]*Unchecked +b.CR3/);
  expect(text).not.toMatch(/Missing|Has all|both backups/);
  expect(JSON.parse(json).verdict).toBe('unfinished');
});

test.each(['en', 'fr'])('hostile names stay text (%s)', async language => {
  const hostile = storage =>
    backupJob(storage.folder(`sd/${HOSTILE}`, { a: 'x', [`b.${HOSTILE}\x1b`]: 'y' }), [
      storage.folder(`usb/${HOSTILE}`, { [`${HOSTILE}/${HOSTILE}`]: 'x' }),
      storage.folder(`ssd/${HOSTILE}`, { [`${HOSTILE}/a`]: 'x', [`${HOSTILE}/b`]: 'y' })
    ]);
  expectOnlyText(await reportsOf(hostile, { language, all: true }));
});
