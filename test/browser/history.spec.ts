import { manifestOf } from '../support/bytes';
import { expect, test } from './fixtures';
import { clips, stallDrive, stalledHash } from './slowDrive';
import { damageStoredJobs } from './storedJobs';

const FILES = { 'a.jpg': 'one', 'b.jpg': 'two' };
const sidesOn = disk => [disk.folder('Card', FILES), disk.folder('Copy', { 'a.jpg': 'one' })];

test.describe('in New Zealand', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });
  const MORNING = new Date('2027-03-02T08:30:00+13:00').getTime();
  const DAY = 24 * 3600_000;

  test('a job’s date follows the days, on its screen and in Jobs', async ({ app, disk, page }) => {
    await page.clock.setFixedTime(MORNING);
    await app.compare(...sidesOn(disk));
    await expect(app.text('Compare · Today, 08:30')).toBeVisible();
    await app.openTab('Jobs');
    await expect(app.jobRow('Card and Copy')).toContainText('Today, 08:30');

    await page.clock.setFixedTime(MORNING + DAY);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(app.jobRow('Card and Copy')).toContainText('Yesterday, 08:30');
    await app.openTab('Hash');
    await page.clock.setFixedTime(MORNING + 3 * DAY);
    await app.openTab('Jobs');
    await expect(app.jobRow('Card and Copy')).toContainText('2 Mar, 08:30');
  });

  test('the date in a file’s name is the local one', async ({ app, disk, page }) => {
    await page.clock.setFixedTime(MORNING);
    const archive = disk.folder('Archive', FILES);
    await app.saved(() => app.hash(archive));
    await app.tap(/^Add new files/);
    expect((await app.saved(() => app.pickAgain(archive))).name).toBe('Archive 2027-03-02.sha256');
  });
});

test('a label names a job, its report and its follow-ups, which say what they are', async ({
  app,
  disk,
  page
}) => {
  const sides = sidesOn(disk);
  await app.compare(...sides);
  await app.tap('Label this job');
  await page.getByRole('textbox', { name: 'Label' }).fill('Wedding, card 3');
  await app.expectAccessible();
  await page.mouse.click(5, 5);
  await app.tap('Save');
  await expect(app.role('heading', 'Wedding, card 3')).toBeVisible();
  await expect(app.text('Card and Copy')).toBeVisible();
  expect((await app.saved(() => app.tap('Export report'))).name).toMatch(/^Wedding, card 3 /);

  await app.tap('Run again');
  await app.pickAgain(...sides);
  await expect(app.text('Run again · Today')).toBeVisible();
  await app.openTab('Jobs');
  await expect(app.jobRow('Wedding, card 3')).toContainText(['Run again · ', 'Compare · ']);
});

test('the queue is listed in the order in which it will run', async ({ app, disk, page }) => {
  await stalledHash(app, disk, page);
  for (const name of ['Second', 'Third']) {
    await app.hash(disk.folder(name, FILES));
    await app.tap('Add to queue');
    await expect(app.status).toContainText('Queued');
  }
  await app.openTab('Jobs');
  await expect(app.jobRow('\\w+')).toContainText(['Card', 'Second', 'Third']);
});

test('a pause during the last file lets the job complete', async ({ app, disk, page }) => {
  const files = Object.fromEntries(Object.entries(clips()).slice(0, 5));
  const release = await stallDrive(page);
  await app.hash(disk.folder('Card', files));
  await expect(app.text('4 of 5').first()).toBeVisible();
  await app.tap('Pause');
  expect((await app.saved(release)).text).toBe(manifestOf(files));
  await expect(app.status).toContainText('Completed');
});

test('the pinned filter says what it hides, and never hides a new job', async ({ app, disk }) => {
  for (const name of ['Kept', 'Other']) await app.saved(() => app.hash(disk.folder(name, FILES)));
  await app.openTab('Jobs');
  await app.tap('Pin Kept');
  await app.tap('Show pinned jobs only');
  await expect(app.text('Pinned jobs only. 1 other is hidden.')).toBeVisible();
  await expect(app.jobRow('Other')).toBeHidden();
  await app.saved(() => app.hash(disk.folder('New', FILES)));
  await app.openTab('Jobs');
  await expect(app.jobRow('New')).toBeVisible();
});

test('Undo brings a deleted job back with its results', async ({ app, disk, page }) => {
  await app.compare(...sidesOn(disk));
  await app.expectResult('1 difference', { Matching: 1, 'Left only': 1 });
  await app.openTab('Jobs');
  await app.jobRow('Card and Copy').click({ delay: 1000 });
  await app.tap('Delete');
  await expect(app.jobRow('Card and Copy')).toBeHidden();
  await app.expectAccessible();
  await app.tap('Undo');
  await app.press(app.jobRow('Card and Copy'));
  await expect(app.status).toBeVisible();
  await page.reload();
  await expect(app.button('b.jpg, Left only')).toBeVisible();
});

test('a damaged record is shown as damaged until it is deleted', async ({ app, disk, page }) => {
  await app.saved(() => app.hash(disk.folder('Card', FILES)));
  await page.goto('/jobs');
  await expect(app.jobRow('Card')).toBeVisible();
  await damageStoredJobs(page);
  await page.reload();
  await expect(app.text('Damaged job')).toBeVisible();
  await expect(app.text('No jobs yet')).toBeHidden();
  await app.tap('Delete record');
  await expect(app.text('No jobs yet')).toBeVisible();
});

test('hidden files are turned off for one job only', async ({ app, disk }) => {
  const hidden = app.role('switch', 'Include hidden files');
  const card = disk.folder('Card', { ...FILES, '.index': 'x' });
  await app.press(hidden);
  expect((await app.saved(() => app.hash(card))).text).toBe(manifestOf(FILES));
  await app.openTab('Hash');
  await expect(hidden).toBeChecked();

  await app.openTab('Compare');
  await app.press(hidden);
  await app.compare(card, disk.folder('Copy', FILES));
  await app.expectResult('Identical, 1 item left out', { Matching: 2 });
  await app.openTab('Compare');
  await expect(hidden).toBeChecked();
});
