import { readFileSync, utimesSync } from 'node:fs';
import { manifestOf, manyFiles } from '../support/bytes';
import { expect, test } from './fixtures';
import { clips, stallDrive } from './slowDrive';
import { DEVICES } from './smallPhone';

const [SHOT, HASHED, EDITED] = ['2020-05-01', '2021-12-03', '2022-02-10'].map(
  day => new Date(`${day}T12:00`)
);
const KEPT = { 'kept 1.jpg': 'k1', 'kept 2.jpg': 'k2' };
const trip = (folder, third = 'c') => ({
  [`${folder}/a.jpg`]: 'a',
  [`${folder}/b.jpg`]: 'b',
  [`${folder}/IMG_0007.JPG`]: third
});
const THEN = { ...KEPT, ...trip('Holiday'), 'notes.txt': 'old', 'gone.jpg': 'gone' };
const NOW = { ...KEPT, ...trip('Crete', 'C'), 'notes.txt': 'edited', 'new.jpg': 'new' };

/** Compares a folder with an older manifest of it, and opens the update. Only `notes.txt` has a later time. */
async function sortChanges(app, disk, t, then, now) {
  const dated = (file, time) => (utimesSync(file, time, time), file);
  for (const [path, content] of Object.entries(now))
    dated(disk.file(`Archive/${path}`, content), path === 'notes.txt' ? EDITED : SHOT);
  const manifest = dated(disk.file('Archive.sha256', manifestOf(then)), HASHED);
  const folder = disk.folder('Archive', {});
  await app.compare(manifest, folder);
  await app.tap(t.results.update);
  return { manifest, folder };
}

const tick = (app, what) => app.role('checkbox', `Accept ${what}`);

test('by default the new manifest follows what was added and renamed, and still finds the damage', async ({
  app,
  disk,
  page,
  t
}) => {
  const { manifest, folder } = await sortChanges(app, disk, t, THEN, NOW);
  await expect(app.status).toContainText('1 file may be damaged');
  await expect(app.text('changes since 3 Dec 2021')).toBeVisible();
  for (const what of ['1 added', '2 renamed']) await expect(tick(app, what)).toBeChecked();
  for (const what of ['Crete/IMG_0007.JPG', '1 edited', '1 deleted'])
    await expect(tick(app, what)).not.toBeChecked();
  await app.expectAccessible();

  const written = await app.saved(() => app.tap('Write new manifest'));
  expect(written.text).toBe(
    manifestOf({ ...NOW, ...trip('Crete'), 'notes.txt': 'old', 'gone.jpg': 'gone' })
  );
  expect(readFileSync(manifest, 'utf8')).toBe(manifestOf(THEN));
  await expect(app.status).toContainText('Manifest updated, 1 suspect, 2 changes not accepted');
  await expect(app.text(written.name)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await page.reload();
  expect(await app.saved(() => app.tap('Share manifest'))).toEqual(written);
  await app.tap('Verify');
  await app.pickAgain(folder);
  await expect(app.status).toContainText('3 differences');
});

test('each group shows its files, and ticking everything gives a clean Verify', async ({
  app,
  disk,
  t
}) => {
  const { folder } = await sortChanges(app, disk, t, THEN, NOW);
  await app.press(tick(app, '1 edited'));
  await app.tap('2 renamed, Holiday → Crete');
  await app.tap('Crete, Was Holiday · 2 files');
  await expect(app.button(/Was Holiday\/[ab].jpg$/)).toHaveCount(2);
  await app.tap('Close');
  await app.tap('1 deleted');
  await app.tap('gone.jpg');
  await expect(app.status).toContainText('Deleted');
  await app.tap('Close');
  await expect(app.button('gone.jpg')).toBeVisible();
  await app.tap('Close');
  await app.tap('Crete/IMG_0007.JPG');
  for (const text of ['Holiday/IMG_0007.JPG', '1 May 2020, 12:00', '3 Dec 2021, 12:00'])
    await expect(app.text(text)).toBeVisible();
  await app.tap('Close');

  for (const what of ['1 deleted', 'Crete/IMG_0007.JPG']) await app.press(tick(app, what));
  expect((await app.saved(() => app.tap('Write new manifest'))).text).toBe(manifestOf(NOW));
  await app.tap('Verify');
  await app.pickAgain(folder);
  await expect(app.status).toHaveText(/Identical|Unchanged/);
});

test('one suspect among a thousand is accepted by itself', async ({ app, disk, page, t }) => {
  const then = { ...KEPT, ...manyFiles(1000) };
  await sortChanges(app, disk, t, then, { ...KEPT, ...manyFiles(1000, at => `damaged ${at}`) });
  await expect(app.status).toContainText('1,000 files may be damaged');
  await expect(app.button('Write new manifest')).toBeDisabled();
  await app.tap('Show all 1,000');
  await page.getByRole('textbox').fill('000999');
  await app.press(tick(app, '0009/IMG_000999.JPG'));
  await app.expectAccessible();
  await app.tap('Close');
  await expect(app.text('1 of 1,000 accepted')).toBeVisible();
  const { text } = await app.saved(() => app.tap('Write new manifest'));
  expect(text).toBe(manifestOf({ ...then, '0009/IMG_000999.JPG': 'damaged 999' }));
});

test('reading the new files can be paused and resumed', async ({ app, disk, page, t }) => {
  const release = await stallDrive(page);
  const now = { 'a.jpg': 'a', ...clips() };
  await sortChanges(app, disk, t, { 'a.jpg': 'a' }, now);
  await expect(app.status).toContainText('Updating');
  await app.tap('Pause');
  await release();
  await app.tap('Resume');
  await expect(app.status).toContainText('24 changes');
  expect((await app.saved(() => app.tap('Write new manifest'))).text).toBe(manifestOf(now));
});

test('sorted changes can be written after a reload', async ({ app, disk, page, t }) => {
  const now = { ...KEPT, 'new.jpg': 'new' };
  const { manifest } = await sortChanges(app, disk, t, KEPT, now);
  await expect(app.status).toContainText('1 change');
  await page.reload();
  await app.tap('Write new manifest');
  expect((await app.saved(() => app.pickAgain(manifest))).text).toBe(manifestOf(now));
});

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(device, () => {
    test.use(options);

    test('the screens of an update fit', async ({ app, disk, t }) => {
      const text = t.manifestUpdate;
      const folder = '2017 Crete, two weeks with the grandparents';
      await sortChanges(app, disk, t, THEN, {
        ...KEPT,
        ...trip(folder, 'C'),
        'notes.txt': 'edited',
        'new.jpg': 'new'
      });
      const suspect = app.button(`${folder}/IMG_0007.JPG`);
      await expect(suspect).toBeVisible();
      await app.expectFits('update');
      await app.press(suspect);
      await expect(app.status).toContainText(t.change.suspect);
      await app.expectFits('update file');
      await app.tap(t.common.close);
      await app.expectFits('update suspect');
      await app.tap(new RegExp(`^${text.group.renamed(2)}`));
      await app.button(new RegExp(`^${folder}, `)).scrollIntoViewIfNeeded();
      await app.expectFits('update renamed');
      await app.tap(t.common.close);
      await app.expectFits('update groups');
      await app.tap(text.write);
      await expect(app.status).toContainText(t.update.written);
      await app.expectFits('update written');
    });
  });
}
