import { renameSync, utimesSync } from 'node:fs';
import { manifestOf } from '../support/bytes';
import { expect, test } from './fixtures';
import { clips, stallDrive, stalledHash } from './slowDrive';
import { storedJobs } from './storedJobs';

const SOME_TIME = 1_700_000_000;
const EMPTY = 'No jobs yet — start on Hash or Compare.';

async function swipe(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 5, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - distance, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test('a paused job outlives a reload, and resumes to the same manifest', async ({
  app,
  disk,
  page
}) => {
  const { files, card, release } = await stalledHash(app, disk, page);
  await app.expectAccessible();
  await app.tap('Pause');
  await expect(app.status).toContainText('Pausing…');
  await release();
  await expect(app.status).toContainText('Paused');

  await page.reload();
  await app.tap('Resume');
  await app.pick('Pick', disk.folder('Other', { a: '' }));
  await expect(app.text('This job needs “Card”')).toBeVisible();
  await app.tap('OK');

  disk.file('Card/added.txt', 'during the pause');
  await app.tap('Resume');
  await app.pick('Pick', card);
  const { text } = await app.saved(() => app.tap('Yes, the same folder'));
  expect(text).toBe(manifestOf({ ...files, 'added.txt': 'during the pause' }));
});

test('a removed drive fails the job, which resumes once it is back', async ({
  app,
  disk,
  page
}) => {
  const { files, card, release } = await stalledHash(app, disk, page);
  renameSync(card, `${card} unplugged`);
  await release();
  await expect(app.status).toContainText('Storage no longer available');
  await app.expectAccessible();
  renameSync(`${card} unplugged`, card);
  const { text } = await app.saved(() => app.tap('Resume'));
  expect(text).toBe(manifestOf(files));
});

test('leaving during a comparison asks first, and Resume can then read every file again', async ({
  app,
  disk,
  page
}) => {
  const sides = [disk.folder('Card', clips()), disk.folder('Copy', clips())];
  utimesSync(`${sides[1]}/clip10.mov`, SOME_TIME, SOME_TIME);
  await stallDrive(page);
  await app.compare(...sides);
  await app.expectResult('Comparing', { Matching: 4 });
  await expect(app.text('No differences so far.')).toBeVisible();
  await expect.poll(async () => (await storedJobs(page))[0]?.filesDone).toBe(4);
  const asked = page
    .waitForEvent('dialog')
    .then(dialog => dialog.accept().then(() => dialog.type()));
  await page.reload();
  expect(await asked).toBe('beforeunload');

  await expect(app.status).toContainText('Paused');
  const damaged = disk.file('Copy/clip10.mov', clips()['clip11.mov']);
  utimesSync(damaged, SOME_TIME, SOME_TIME);
  await app.tap('Resume');
  await app.pickAgain(sides[0]);
  await app.tap('Read everything again');
  await app.pickAgain(sides[1]);
  await app.expectResult('1 difference', { Matching: 23, Different: 1 });
});

test('a second job queues, and a cancelled one leaves a partial output', async ({
  app,
  disk,
  page
}) => {
  await stallDrive(page);
  await app.hash(disk.folder('Card', clips()));
  await expect(app.text('4 of 24')).toBeVisible();
  await app.hash(disk.folder('Next', { 'a.txt': 'a' }));
  await app.tap('Add to queue');
  await expect(app.status).toContainText('Queued');

  await app.openTab('Settings');
  await app.tap(/^Open the running job, Card/);
  await app.tap('Cancel');
  const { text } = await app.saved(() => app.tap('Cancel job'));
  expect(text).toMatch(/clip13\.mov\n# incomplete: .*\n$/);
  await expect(app.text('The output file is partial')).toBeVisible();
  await app.openTab('Jobs');
  await expect(app.jobRow('Next')).toContainText('Completed');
});

test('files that change or vanish after the pick are skipped, with reasons', async ({
  app,
  disk,
  page
}) => {
  const release = await stallDrive(page);
  await app.hash(disk.folder('Card', { ...clips(), 'empty.log': '' }));
  await expect(app.text('4 of 25')).toBeVisible();
  disk.remove('Card/clip20.mov');
  disk.file('Card/empty.log', 'no longer empty');
  await release();
  await expect(app.status).toContainText('Incomplete, 2 skipped');
  await expect(app.text(/^clip20\.movvanished/)).toBeVisible();
  await expect(app.text(/^empty\.logcould not be read/)).toBeVisible();
});

test('jobs are pinned, deleted in three ways, and cleared', async ({ app, disk, page }) => {
  await app.openTab('Jobs');
  await expect(app.text(EMPTY)).toBeVisible();
  for (const name of ['Kept', 'Cleared', 'Tapped', 'Swiped']) {
    await app.saved(() => app.hash(disk.folder(name, { a: name })));
  }
  await app.openTab('Jobs');
  await swipe(page, app.jobRow('Swiped'), 280);
  await expect(app.jobRow('Swiped')).toBeHidden();
  await swipe(page, app.jobRow('Tapped'), 110);
  await app.tap('Delete Tapped');
  await expect(app.jobRow('Tapped')).toBeHidden();

  await app.tap('Pin Kept');
  await app.openTab('Settings');
  await app.tap('Clear job history');
  await expect(page.getByRole('dialog')).toContainText('1 finished job.');
  await app.expectAccessible();
  await app.tap('Clear');
  await app.openTab('Jobs');
  await expect(app.jobRow('Kept')).toBeVisible();
  await expect(app.jobRow('Cleared')).toBeHidden();

  await app.jobRow('Kept').click({ delay: 1000 });
  await app.tap('Delete');
  await expect(app.text(EMPTY)).toBeVisible();
});

test('a second tab waits for the first, then has its history', async ({
  app,
  disk,
  page,
  context
}) => {
  await expect(app.button('Compute hashes')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/jobs');
  await expect(second.getByText('one tab at a time')).toBeVisible();
  await page.bringToFront();
  await app.saved(() => app.hash(disk.folder('Card', { a: 'a' })));
  await page.close();
  await expect(second.getByRole('button', { name: /^Card, / })).toContainText('Completed');
});
