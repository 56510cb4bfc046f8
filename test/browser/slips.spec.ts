import { mkdirSync } from 'node:fs';
import { expect, test } from './fixtures';

const differingSides = disk => [disk.folder('Card', { a: '1' }), disk.folder('Copy', { a: '2' })];

test('an empty folder replaces the earlier choice', async ({ app, disk }) => {
  const empty = disk.folder('Failed copy', {});
  mkdirSync(empty);
  await app.pickSides(disk.folder('Card', { a: '1' }), disk.folder('Copy', { a: '1' }));
  await app.pick('Pick right side', empty);
  await expect(app.text('Empty folder')).toBeVisible();
  await app.tap('Compare');
  await app.expectResult('1 difference', { 'Left only': 1 });
});

test('a double tap leaves a sheet open, and a later tap outside closes it', async ({
  app,
  disk,
  page
}) => {
  await app.compare(...differingSides(disk));
  await app.expectResult('1 difference', { Different: 1 });
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await app.tap('Share report');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.click(350, 30);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.clock.setFixedTime(now + 1000);
  await page.mouse.click(350, 30);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the Back button takes a question away with its screen', async ({ app, disk, page }) => {
  const sides = differingSides(disk);
  await app.compare(...sides);
  await app.tap('Run again');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.pick('Pick left side', sides[0]);
  await expect(app.text(/^Card$/)).toBeVisible();
});

test('a reloaded file closes to its comparison', async ({ app, disk, page }) => {
  await app.compare(...differingSides(disk));
  await app.expectResult('1 difference', { Different: 1 });
  await app.tap('a, Different');
  await expect(page).toHaveURL(/file/);
  await page.reload();
  await expect(app.button('Copy path')).toBeVisible();
  await app.tap('Close');
  await app.expectResult('1 difference', { Different: 1 });
});
