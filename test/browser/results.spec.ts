import { execSync } from 'node:child_process';
import { utimesSync } from 'node:fs';
import { manifestOf, manyFiles, sha256 } from '../support/bytes';
import { expect, test } from './fixtures';
import { clips, stallDrive } from './slowDrive';

const SOME_TIME = 1_700_000_000;
const FILES = { 'a.jpg': 'one', 'b.jpg': 'two' };

test('a search during a job shows its progress, and waits for a file not reached', async ({
  app,
  disk,
  page
}) => {
  const release = await stallDrive(page);
  await app.compare(disk.folder('Card', clips()), disk.folder('Copy', clips()));
  await app.expectResult('Comparing', { Matching: 4 });
  await app.tap('Search by path');
  await page.getByRole('textbox').fill('clip30');
  await expect(app.text('No path matches so far.')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Progress' })).toBeInViewport();
  await release();
  await expect(app.button('clip30.mov, Matching')).toBeVisible();
  await page.getByRole('textbox').fill('clip99');
  await expect(app.text('No path matches.')).toBeVisible();
});

test('no filter is on unseen, in a search or after it', async ({ app, disk, page }) => {
  await app.compare(disk.folder('Card', FILES), disk.folder('Copy', { 'a.jpg': 'onE' }));
  await app.choose('Left only 1');
  await app.tap('Search by path');
  await page.getByRole('textbox').fill('a.jpg');
  await expect(app.role('radio', 'All')).toBeChecked();
  await expect(app.button('a.jpg, Different')).toBeVisible();
  await app.tap('Close search');
  await expect(app.role('radio', 'Left only')).toBeChecked();
  await expect(app.button('a.jpg, Different')).toBeHidden();
});

test('search and filters stay in sight in a long list', async ({ app, disk, page }) => {
  const files = Object.fromEntries(Array.from({ length: 500 }, (_, at) => [`f${100 + at}`, 'x']));
  await app.compare(disk.file('all.sha256', manifestOf(files)), disk.folder('Copy', { f100: 'x' }));
  await app.button('f101, Left only').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(app.status).not.toBeInViewport();
  await expect(app.button('Search by path')).toBeInViewport();
  await expect(app.role('radio', 'All')).toBeInViewport();
  await app.choose('All');
  await expect(app.button('f100, Matching')).toBeInViewport();
});

test('the count of errors leads to a malformed line', async ({ app, disk }) => {
  await app.compare(
    disk.file('bad.sha256', `${manifestOf(FILES)}xyz bad\n`),
    disk.folder('Card', FILES)
  );
  await app.choose('Errors 1');
  await expect(app.role('radio', 'Errors')).toBeChecked();
  await expect(app.text('line 3')).toBeInViewport();
  await expect(app.text('No files to show.')).toBeHidden();
});

test('a file whose sizes differ gets its hashes on request', async ({ app, disk, page }) => {
  const whole = clips()['clip20.mov'];
  const cut = whole.subarray(0, 1000);
  await app.compare(
    disk.folder('Card', { 'clip20.mov': whole }),
    disk.folder('Copy', { 'clip20.mov': cut })
  );
  await app.tap('clip20.mov, Different');
  const release = await stallDrive(page);
  await app.tap('Compute hashes');
  await expect(app.text('Reading… 0%')).toBeVisible();
  await app.tap('Cancel');
  await release();
  await app.tap('Compute hashes');
  for (const content of [whole, cut])
    await expect(app.text(sha256(content).slice(-8))).toBeVisible();
  await expect(app.button('Compute hashes')).toBeHidden();
});

test('photos in a recovery folder are not passed off as system files', async ({ app, disk }) => {
  const card = disk.folder('Card', { ...FILES, 'LOST.DIR/1204': 'x', '.Trashes/501/c.jpg': 'y' });
  await app.compare(card, disk.folder('Copy', FILES));
  await expect(app.text('2 differences are recovered or deleted files')).toBeVisible();
  await expect(app.text('All the differences are system files')).toBeHidden();
});

test('a manifest that was copied along is left out, and an older one is named', async ({
  app,
  disk,
  page
}) => {
  const manifest = manifestOf(FILES);
  const copy = disk.folder('Copy', {
    ...FILES,
    'Card.sha256': manifest,
    'Older.sha256': manifestOf({ 'a.jpg': 'one' })
  });
  await app.compare(disk.file('Card/Card.sha256', manifest), copy);
  await app.expectResult(/^Identical/, { Matching: 2 });
  await app.tap(/of this folder left out$/);
  await expect(page.getByRole('dialog')).toContainText('Older.sha256');
});

test('twin names are whole in the tree, in Jobs and in saved files', async ({
  app,
  disk,
  page
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const twins = ['A', 'B'].map(card => `2024-06-15 Wedding Card ${card} Canon R5 originals backup`);
  const [left, right] = twins.map(name => disk.folder(name, { [`${name}.mov`]: name }));
  async function expectWhole(name) {
    const shown = page.getByText(name, { exact: true }).filter({ visible: true });
    const cut = text =>
      text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight;
    expect(await shown.evaluate(cut)).toBe(false);
  }
  await app.compare(left, right);
  await expectWhole(twins.join(' and '));
  for (const name of twins) await expectWhole(`${name}.mov`);
  expect((await app.saved(() => app.tap('Export report'))).name).toContain(twins.join(' and '));
  await app.openTab('Jobs');
  await expectWhole(twins.join(' and '));
});

test('no percentage or total is shown before the total is known', async ({ app, disk, page }) => {
  await page.evaluate(() => {
    window.shown = new Set();
    new MutationObserver(() => window.shown.add(document.body.innerText)).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true
    });
  });
  await app.saved(() => app.hash(disk.folder('Card', manyFiles(5000))));
  const shown = await page.evaluate(() => [...window.shown]);
  const counting = shown.filter(text => text.includes('so far'));
  expect(counting).not.toEqual([]);
  expect(counting.filter(text => text.includes('%'))).toEqual([]);
  expect(shown.filter(text => /Files\n[\d,]+ of (?!5,000)/.test(text))).toEqual([]);
});

test('damage leads the result, and is told from an edit', async ({ app, disk }) => {
  const archive = disk.folder('Archive', { ...FILES, 'c.jpg': 'three' });
  const backdate = name => utimesSync(`${archive}/${name}`, SOME_TIME, SOME_TIME);
  ['a.jpg', 'b.jpg', 'c.jpg'].forEach(backdate);
  await app.saved(() => app.hash(archive));
  disk.folder('Archive', { 'a.jpg': 'edited', 'c.jpg': 'thrEe' });
  backdate('c.jpg');
  await app.tap('Verify');
  await app.pickAgain(archive);
  await app.expectResult('2 differences, 1 suspect', { Matching: 1, Different: 2 });
  await expect(app.text('1 file may be damaged')).toBeInViewport();
  await expect(app.button('a.jpg, Different, Edited')).toBeVisible();
  await app.expectFits('suspects');
  await app.tap('Show suspects');
  await expect(app.button(/^a\.jpg/)).toBeHidden();
  await expect(app.button('c.jpg, Different, Suspect')).toBeInViewport();
  await app.expectFits('suspects only');
  await app.tap('c.jpg, Different, Suspect');
  await expect(app.text('It may be damaged')).toBeVisible();
  await expect(app.text(/Nov 2023/)).toBeVisible();
  await app.expectFits('suspect');
});

test('the result names a list’s algorithm, and a report lists every file on request', async ({
  app,
  disk
}) => {
  const list = execSync('md5sum *', { cwd: disk.folder('Card', FILES) });
  await app.compare(disk.file('Card.md5', list), disk.folder('Card', {}));
  await app.expectResult('Identical', { Matching: 2 });
  await expect(app.text('Right: Folder · MD5')).toBeVisible();
  expect((await app.saved(() => app.tap('Export report'))).text).not.toContain('a.jpg');
  await app.tap('Share report');
  await app.press(app.role('switch', /^List every file/));
  expect((await app.saved(() => app.tap('Save as text'))).text).toContain('a.jpg');
});
