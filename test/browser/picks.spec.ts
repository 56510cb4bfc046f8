import { cpSync, mkdirSync, renameSync, statSync, utimesSync } from 'node:fs';
import { manifestOf, noise } from '../support/bytes';
import { expect, test } from './fixtures';
import { pausedHash } from './slowDrive';

const FILES = { 'a.jpg': 'one', 'b.jpg': 'two' };

function exactCopy(disk, folder, to) {
  cpSync(folder, disk.folder(to, {}), { recursive: true, preserveTimestamps: true });
  return disk.folder(to, {});
}

test('a copy with the same name and times is identical, after one question', async ({
  app,
  disk,
  page
}) => {
  const card = disk.folder('card/EOS_DIGITAL', FILES);
  await app.compare(card, exactCopy(disk, card, 'backup/EOS_DIGITAL'));
  await app.tap('Cancel');
  await expect(page).toHaveURL('/compare');
  await app.tap('Compare');
  await app.tap('Yes, different places');
  await app.expectResult('Identical', { Matching: 2 });
  await expect(app.text('You said that the two sides are in different places.')).toBeVisible();
  expect((await app.saved(() => app.tap('Export report'))).text).toContain('in different places');
});

test('Verify and Run again ask about a folder that was renamed or emptied', async ({
  app,
  disk
}) => {
  const backup = disk.folder('Backup', FILES);
  await app.saved(() => app.hash(backup));
  renameSync(backup, `${backup} 2026`);
  await app.tap('Verify');
  await app.pick('Pick', `${backup} 2026`);
  await app.tap('Use this one');
  await app.expectResult(/^Unchanged since/, { Matching: 2 });

  for (const name of Object.keys(FILES)) disk.remove(`Backup 2026/${name}`);
  await app.tap('Run again');
  await app.pick('Pick', `${backup} 2026`);
  await app.tap('Use this one');
  await app.expectResult('2 differences', { 'Left only': 2 });
});

test('a corrected manifest is asked for again, and no drive is blamed', async ({ app, disk }) => {
  const card = disk.folder('Card', FILES);
  await app.compare(disk.file('Card.sha256', `${manifestOf(FILES)}xyz bad\n`), card);
  await app.expectResult('Not proven, 1 error', { Matching: 2, Errors: 1 });
  const corrected = disk.file('Card.sha256', manifestOf(FILES));
  await app.openTab('Compare');
  await app.pick('Pick right side', card);
  await app.tap('Compare');
  await app.pickAgain(corrected);
  await app.expectResult('Identical', { Matching: 2 });
});

test('Ignore system files notices a file that has left the copy since', async ({ app, disk }) => {
  await app.compare(
    disk.folder('Card', FILES),
    disk.folder('Copy', { ...FILES, 'Thumbs.db': 'x' })
  );
  await app.expectResult('1 difference', { Matching: 2, 'Right only': 1 });
  disk.remove('Copy/b.jpg');
  await app.tap('Ignore system files');
  await app.expectResult('Not proven, 1 error, 1 item left out', { Matching: 1, Errors: 1 });
});

test('a file deleted after the pick has vanished, and is not an empty file', async ({
  app,
  disk
}) => {
  await app.pickSides(disk.folder('Card', FILES), disk.folder('Copy', FILES));
  await expect(app.button('Compare')).toBeEnabled();
  disk.remove('Copy/b.jpg');
  await app.tap('Compare');
  await app.expectResult('Not proven, 1 error', { Matching: 1, Errors: 1 });
  await app.tap('b.jpg, Error');
  await expect(app.text('Vanished before it could be read (right side)')).toBeVisible();
  await expect(app.text('0 bytes')).toBeHidden();
});

test('a hashed file that is edited during a pause loses its line', async ({ app, disk, page }) => {
  const { files } = await pausedHash(app, disk, page);
  disk.file('Card/clip10.mov', noise(1_100_000, 'edited'));
  delete files['clip10.mov'];
  const { text } = await app.saved(() => app.tap('Resume'));
  expect(text).toBe(`${manifestOf(files)}# incomplete: 1 skipped\n`);
  await expect(app.status).toContainText('Incomplete, 1 skipped');
});

test('another copy of the same name does not inherit a paused job’s hashes', async ({
  app,
  disk,
  page
}) => {
  const { files, card } = await pausedHash(app, disk, page);
  const other = exactCopy(disk, card, 'other/Card');
  const damaged = noise(1_100_000, 'damaged');
  const { mtime } = statSync(`${other}/clip10.mov`);
  utimesSync(disk.file('other/Card/clip10.mov', damaged), mtime, mtime);

  await page.reload();
  await app.tap('Resume');
  await app.pickAgain(other);
  const { text } = await app.saved(() => app.tap('Read everything again'));
  expect(text).toBe(manifestOf({ ...files, 'clip10.mov': damaged }));
});

test('an empty folder has nothing to hash', async ({ app, disk, page }) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  mkdirSync(disk.folder('Unmounted', {}));
  await app.hash(disk.folder('Unmounted', {}));
  await expect(app.status).toContainText('Nothing to hash');
  await expect(app.text('no manifest was written')).toBeVisible();
  await app.tap('Start again');
  await expect(app.button('Compute hashes')).toBeVisible();
  expect(downloads).toEqual([]);
});

test('the output does not keep the name of an earlier source', async ({ app, disk }) => {
  await app.pickForHash(disk.folder('Card A', FILES));
  await expect(app.text('Card A.sha256')).toBeVisible();
  await app.pick('Pick source folder', disk.folder('Card B', FILES));
  await expect(app.text('Card A.sha256')).toBeHidden();
  await app.tap('Create output file');
  expect((await app.saved(() => app.tap('Compute hashes'))).name).toBe('Card B.sha256');
});
