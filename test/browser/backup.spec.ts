import { manifestOf, manyFiles } from '../support/bytes';
import { CARD, CLASH, CLIP, LOST, pickAll, RENAMED } from './backupPicks';
import { expect, test } from './fixtures';
import { clips, stallDrive } from './slowDrive';

const SEPARATE = 'Yes, separate drives';
const ELSEWHERE = 'Yes, on another drive';

async function check(app, t, ...picks) {
  await pickAll(app, t, ...picks);
  await app.tap('Check');
}

test('missing files come with their reasons, and Recheck finds them once they are copied', async ({
  app,
  disk,
  t
}) => {
  const library = disk.folder('Library', CLASH);
  await check(app, t, disk.folder('Card', CARD), disk.folder('Shoots', RENAMED), library);
  await app.tap(SEPARATE);
  await expect(app.status).toContainText('2 files are missing');
  for (const text of [
    '3 files, 55 kB, and 1 empty',
    'Has all 3 files',
    'in Day 3, renamed',
    'Lacks 2 files, 53 kB',
    '1 file, 50 kB',
    '1 empty file was'
  ])
    await expect(app.text(text)).toBeVisible();
  await expect(app.button('IMG_0437.CR3, DCIM/100CANON · 3 kB, Not in Library')).toBeVisible();
  await expect(app.button(/^IMG_0412/)).toBeHidden();
  await app.expectAccessible();
  expect((await app.saved(() => app.tap('Export report'))).text).toContain('IMG_0437.CR3');

  await app.tap(/^MVI_2206.MP4, .*Library has this name with other content$/);
  await expect(app.status).toContainText('Missing');
  await expect(app.text('Day 3/c.mp4')).toBeVisible();
  await app.tap('Close');
  await app.choose('All');
  await expect(
    app.button(/^IMG_0412.*Shoots: Day 3\/a.cr3, Library: Imports\/IMG_0412.CR3$/)
  ).toBeVisible();

  disk.folder('Library', { 'Later/1': LOST, 'Later/2': CLIP });
  disk.remove('Card');
  await app.tap('Recheck Library');
  await app.pickAgain(library);
  await app.tap(SEPARATE);
  await expect(app.status).toContainText('Backed up twice');
  await app.expectAccessible();
  await app.openTab('Jobs');
  await expect(app.jobRow('Card')).toHaveCount(1);
});

test('system files can be ignored when nothing else is missing', async ({ app, disk, t }) => {
  const picks = [
    disk.folder('Card', { ...CARD, '.DS_Store': 'finder' }),
    disk.folder('Shoots', RENAMED)
  ];
  await check(app, t, ...picks);
  await app.tap(SEPARATE);
  await expect(app.status).toContainText('1 file is missing');
  await app.tap('Ignore system files');
  for (const folder of picks) await app.pickAgain(folder);
  await app.tap(SEPARATE);
  await expect(app.status).toContainText('Backed up, 1 item left out');
});

test('with one port, the card comes alone and each backup after a reload', async ({
  app,
  disk,
  page,
  t
}) => {
  await check(app, t, disk.folder('Card', CARD));
  await expect(app.status).toContainText('No backup checked yet');
  disk.remove('Card');

  await page.reload();
  await app.pick('Add a backup', disk.folder('Shoots', RENAMED));
  await app.tap(SEPARATE);
  await expect(app.status).toHaveText(/Backed up$/);
  await page.reload();
  await app.pick(/^Add a backup/, disk.folder('Mirror', CARD));
  await app.tap(SEPARATE);
  await expect(app.status).toContainText('Backed up twice');

  const manifest = { name: 'Card.sha256', text: manifestOf(CARD) };
  expect(await app.saved(() => app.tap('Save manifest'))).toEqual(manifest);
  expect(await app.saved(() => app.tap('Share manifest, Saved as Card.sha256'))).toEqual(manifest);
  await expect(app.status).toContainText('Backed up twice');
});

test('a paused check outlives a reload', async ({ app, disk, page, t }) => {
  const picks = [disk.folder('Card', clips()), disk.folder('Shoots', clips())];
  const release = await stallDrive(page);
  await check(app, t, ...picks);
  await app.tap(SEPARATE);
  await expect(app.text('4 of 24')).toBeVisible();
  await app.tap('Pause');
  await release();
  await expect(app.status).toContainText('Paused');
  await expect(app.text('Not checked yet')).toBeVisible();

  await page.reload();
  await app.tap('Resume');
  for (const pick of picks) {
    await app.pickAgain(pick);
    await app.tap('Yes, the same folder');
  }
  await app.tap(SEPARATE);
  await expect(app.text('Has all 24 files')).toBeVisible();
  await expect(app.status).toHaveText(/Backed up$/);
});

test('a copy on the original’s drive is no backup, and Run again reads both anew', async ({
  app,
  disk,
  t
}) => {
  const picks = [disk.folder('Card', CARD), disk.folder('Shoots', RENAMED)];
  await check(app, t, ...picks);
  await app.tap('No, a drive is shared');
  await expect(app.status).toContainText('Copied, on the same drive');
  await expect(app.text('Has all 3 files, on the original’s drive')).toBeVisible();

  disk.file('Card/IMG_0500.CR3', 'shot since');
  await app.tap('Run again');
  await app.pickAgain(...picks);
  await app.tap(SEPARATE);
  await expect(app.status).toContainText('1 file is missing');
});

test('a file that cannot be read withholds the verdict, and is listed', async ({
  app,
  disk,
  t
}) => {
  await check(app, t, disk.folder('Card', CARD), disk.folder('Shoots', RENAMED));
  disk.remove('Card/DCIM/100CANON/IMG_0437.CR3');
  await app.tap(SEPARATE);
  await expect(app.status).toContainText('Not proven, 1 error');
  await expect(app.text('Has all 2 files, as far as the original could be read')).toBeVisible();
  await app.expectFits('backup unread');
  await app.saved(() => app.tap('Save manifest'));
  await expect(app.button(/^Share manifest/)).toBeVisible();
  await app.tap(/^IMG_0437.CR3, .*Vanished/);
  await expect(app.status).toContainText('Unread');
});

test('a manifest’s malformed line withholds the verdict, and opens no empty list', async ({
  app,
  disk,
  t
}) => {
  const manifest = disk.file('Card.sha256', `${manifestOf(CARD)}cut short\n`);
  await check(app, t, manifest, disk.folder('Shoots', RENAMED));
  await app.tap(ELSEWHERE);
  await expect(app.status).toContainText('Not proven');
  await expect(app.text('is not a checksum line')).toBeVisible();
  await expect(app.role('radio', 'Unread')).toBeHidden();
});

test('cancelling Add a backup leads back to the earlier result', async ({ app, disk, page, t }) => {
  await check(app, t, disk.folder('Card', clips()));
  await expect(app.status).toContainText('No backup checked yet');
  await app.expectFits('backup awaited');
  await app.pick('Add a backup', disk.folder('Mirror', clips()));
  await app.tap(SEPARATE);
  await expect(app.status).toHaveText(/Backed up$/);
  await stallDrive(page);
  await app.pick(/^Add a backup/, disk.folder('Shoots', clips()));
  await app.tap(SEPARATE);
  await expect(app.status).toContainText('Checking');
  await expect(app.text('Checked earlier')).toBeVisible();
  await app.expectFits('backup running');
  await app.tap('Cancel');
  await app.tap('Cancel job');
  await app.tap('Back to the earlier result');
  await expect(app.status).toHaveText(/Backed up$/);
});

test('a manifest or a hash job can be the original', async ({ app, disk, t }) => {
  const shoots = disk.folder('Shoots', RENAMED);
  await check(app, t, disk.file('Card.sha256', manifestOf(CARD)), shoots);
  await app.tap(ELSEWHERE);
  await expect(app.status).toHaveText(/Backed up$/);
  await expect(app.text('You said whether each backup is on the drive')).toBeVisible();

  await app.hash(disk.folder('Card', CARD));
  await app.pick(/^Check a backup/, shoots);
  await app.tap(SEPARATE);
  await expect(app.status).toHaveText(/Backed up$/);
});

test('a fifth backup is offered only once one is removed', async ({ app, disk, t }) => {
  await pickAll(app, t, ...['Card', 'A', 'B', 'C', 'D'].map(name => disk.folder(name, CARD)));
  await expect(app.button('Remove D')).toBeVisible();
  await expect(app.button('Add a backup')).toBeHidden();
  await app.expectAccessible();
  await app.tap('Remove B');
  await expect(app.button(/^Remove/)).toHaveCount(3);
  await expect(app.button('Add a backup')).toBeVisible();
});

test('a long list is drawn as it scrolls, can be searched, and keeps its actions in reach', async ({
  app,
  disk,
  page,
  t
}) => {
  // As on a busy computer.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.reload();
  await check(
    app,
    t,
    disk.file('Card.sha256', manifestOf(manyFiles(3000))),
    disk.folder('Shoots', RENAMED)
  );
  await app.tap(ELSEWHERE);
  await expect(app.status).toContainText('3,000 files are missing');
  await app.button(/^IMG_000000/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await app.button(/^IMG_00[12]/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50], timeout: 30_000 });
  expect(await app.button(/^IMG_/).count()).toBeLessThan(80);

  await app.tap('More actions');
  await app.press(page.getByRole('dialog').getByRole('button', { name: /^All files/ }));
  await page.getByRole('textbox').fill('img_002999');
  await expect(app.button(/^IMG_/)).toHaveText([/IMG_002999.JPG/]);
});
