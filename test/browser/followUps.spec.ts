import { mkdirSync } from 'node:fs';
import { manifestOf } from '../support/bytes';
import { expect, test } from './fixtures';

const FILES = { 'a.jpg': 'one', 'b.jpg': 'two' };

test('Run again sees a photo that was added since', async ({ app, disk }) => {
  const sides = [disk.folder('Card', FILES), disk.folder('Copy', FILES)];
  await app.compare(...sides);
  await app.expectResult('Identical', { Matching: 2 });
  disk.file('Card/c.jpg', 'three');
  await app.tap('Run again');
  await app.pickAgain(...sides);
  await app.expectResult('1 difference', { Matching: 2, 'Left only': 1 });
});

test('Verify says since when a folder is unchanged, also after a reload', async ({
  app,
  disk,
  page
}) => {
  const backup = disk.folder('Backup', FILES);
  await app.saved(() => app.hash(backup));
  await page.reload();
  await app.tap('Verify');
  await app.pickAgain(backup);
  await app.expectResult(/^Unchanged since \d+ \w+ \d{4}$/, { Matching: 2 });

  disk.file('Backup/a.jpg', 'onE');
  await app.tap('Run again');
  await app.pickAgain(backup);
  await app.expectResult(/^1 difference/, { Matching: 1, Different: 1 });
});

test('Find moved files pairs a renamed file, and counts the lost one', async ({ app, disk }) => {
  await app.compare(
    disk.folder('Card', { ...FILES, 'lost.jpg': 'three' }),
    disk.folder('Copy', { 'a.jpg': 'one', 'best/sunset.jpg': 'two' })
  );
  await app.tap('Find moved files');
  await expect(app.text('1 file on the left has no copy anywhere on the right.')).toBeVisible();
  await app.expectResult('3 differences', { Matching: 1, 'Left only': 2, 'Right only': 1 });
  await app.tap('Show files with no copy');
  await expect(app.button(/jpg, /)).toHaveAccessibleName(
    'lost.jpg, Left only, No copy on the right'
  );
  await app.choose('Differences only');
  expect((await app.saved(() => app.tap('Export report'))).text).toContain('same content as b.jpg');
  await app.tap('b.jpg, Left only, same content as best/sunset.jpg');
  await expect(app.text(/^Same content as best\/sunset\.jpg/)).toBeVisible();
});

test('system files are ignored on an offer, or by the setting', async ({ app, disk }) => {
  const copy = disk.folder('Copy', { ...FILES, '.DS_Store': 'x', 'Thumbs.db': 'y' });
  await app.compare(disk.folder('Card', FILES), copy);
  await app.expectResult('2 differences', { Matching: 2, 'Right only': 2 });
  await app.tap('Ignore system files');
  await app.expectResult('Identical, 2 items left out', { Matching: 2 });

  await app.openTab('Settings');
  await app.role('switch', /^Ignore system files/).click();
  expect((await app.saved(() => app.hash(copy))).text).toBe(manifestOf(FILES));
  await expect(app.text('2 system files or folders were left out.')).toBeVisible();
});

test('Add new files keeps old lines, and lists the files that are gone', async ({ app, disk }) => {
  const old = { ...FILES, 'sound.jpg': 'as it was' };
  const archive = disk.folder('Archive', old);
  await app.saved(() => app.hash(archive));
  disk.folder('Archive', { 'a.jpg': 'damaged', 'c.jpg': 'three' });
  disk.remove('Archive/b.jpg');
  await app.tap(/^Add new files/);
  const { text } = await app.saved(() => app.pickAgain(archive));
  expect(text).toBe(manifestOf({ ...old, 'c.jpg': 'three' }));
  await expect(app.text('old files were not rechecked')).toBeVisible();
  await app.tap('Files that are gone');
  await expect(app.button('b.jpg, Gone')).toBeVisible();
});

test('any manifest can be extended, and the Hash tab never does so unasked', async ({
  app,
  disk
}) => {
  const archive = disk.folder('Archive', FILES);
  const old = disk.file('old.sha256', manifestOf({ 'a.jpg': 'one', 'gone.jpg': 'as it was' }));
  async function pickOld() {
    await app.openTab('Hash');
    await app.tap(/^Add new files to a manifest/);
    await app.pick('Pick old manifest', old);
    await expect(app.text('old.sha256')).toBeVisible();
  }
  await pickOld();
  expect((await app.saved(() => app.hash(archive))).text).toBe(manifestOf(FILES));

  await pickOld();
  await app.pick('Pick source folder', archive);
  await app.tap('Create output file');
  const { text } = await app.saved(() => app.tap('Add new files'));
  expect(text).toBe(manifestOf({ ...FILES, 'gone.jpg': 'as it was' }));
});

test('Run again follows the Ignore system files setting', async ({ app, disk }) => {
  const sides = [disk.folder('Card', FILES), disk.folder('Copy', { ...FILES, 'Thumbs.db': 'x' })];
  await app.compare(...sides);
  await app.expectResult('1 difference', { Matching: 2, 'Right only': 1 });
  await app.openTab('Settings');
  await app.press(app.role('switch', /^Ignore system files/));
  await app.openTab('Jobs');
  await app.press(app.jobRow('Card and Copy'));
  await app.tap('Run again');
  await app.pickAgain(...sides);
  await app.expectResult('Identical, 1 item left out', { Matching: 2 });
});

test('Start again after a failed Add new files keeps the old manifest', async ({ app, disk }) => {
  const old = { 'Archive/a.jpg': 'one', 'Archive/gone.jpg': 'as it was' };
  async function extend(folder) {
    await app.pick('Pick source folder', folder);
    await app.tap('Create output file');
    await app.tap('Add new files');
  }
  await app.tap(/^Add new files to a manifest/);
  await app.pick('Pick old manifest', disk.file('old.sha256', manifestOf(old)));
  mkdirSync(disk.folder('Unmounted', {}));
  await extend(disk.folder('Unmounted', {}));
  await app.tap('Start again');
  await expect(app.text('old.sha256')).toBeVisible();
  const now = { 'Archive/a.jpg': 'one', 'Archive/b.jpg': 'two' };
  const { text } = await app.saved(() => extend(disk.folder('Drive', now)));
  expect(text).toBe(manifestOf({ ...old, ...now }));
});
