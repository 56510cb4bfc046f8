import { mkdirSync } from 'node:fs';
import { expect, test } from './fixtures';
import { pausedHash, stallDrive } from './slowDrive';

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

async function centreOf(target) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  /** The taps are stamped 150 ms apart, however long the screen takes to answer the first. */
  async function doubleTap(page, target, answered) {
    const spot = await centreOf(target);
    const devTools = await page.context().newCDPSession(page);
    const touch = async timestamp => {
      await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [spot],
        timestamp
      });
      await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp
      });
    };
    await page.waitForTimeout(500);
    const now = Date.now() / 1000;
    await touch(now);
    await answered();
    await touch(now + 0.15);
    await page.waitForTimeout(500);
  }

  test('a double tap leaves a sheet open, and a later tap outside closes it', async ({
    app,
    disk,
    page
  }) => {
    await app.compare(...differingSides(disk));
    await app.expectResult('1 difference', { Different: 1 });
    const sheet = page.getByRole('dialog');
    await doubleTap(page, app.button('Share report'), () => sheet.waitFor());
    await expect(sheet).toBeVisible();
    await page.touchscreen.tap(350, 30);
    await expect(sheet).toBeHidden();
  });

  test('a double tap on Resume does not pause again', async ({ app, disk, page }) => {
    await pausedHash(app, disk, page);
    await stallDrive(page);
    await doubleTap(page, app.button('Resume'), () => app.button('Pause').waitFor());
    await expect(app.status).toContainText('Hashing');
  });

  test('a double tap stars one job, although the list moves', async ({ app, disk, page }) => {
    for (const name of ['Old', 'New'])
      await app.saved(() => app.hash(disk.folder(name, { a: name })));
    await app.openTab('Jobs');
    await doubleTap(page, app.button('Pin Old'), () => app.button('Unpin Old').waitFor());
    await expect(app.button('Pin New')).toBeVisible();
    await expect(app.button('Unpin Old')).toBeVisible();
  });

  test('a double tap on Clear does not reach the page behind', async ({ app, disk, page }) => {
    await app.saved(() => app.hash(disk.folder('Card', { a: '1' })));
    await app.openTab('Settings');
    // So high that Clear lies over the rows that open a page.
    await page.setViewportSize({ width: 390, height: 560 });
    const before = await page.locator('#root').ariaSnapshot();
    await app.tap('Clear job history');
    await doubleTap(page, app.button('Clear'), () => expect(page.getByRole('dialog')).toBeHidden());
    expect(await page.locator('#root').ariaSnapshot()).toBe(before);
  });

  test('lifting the finger after a hold presses nothing', async ({ app, disk, page }) => {
    await app.saved(() => app.hash(disk.folder('Card', { a: '1' })));
    await app.openTab('Jobs');
    // So low that the sheet's Delete comes to lie over the job.
    await page.setViewportSize({ width: 390, height: 280 });
    await app.jobRow('Card').click({ delay: 1000 });
    const spot = await centreOf(app.button('Delete'));
    await app.tap('Cancel');
    spot.y -= 15;

    const devTools = await page.context().newCDPSession(page);
    const timestamp = Date.now() / 1000;
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [spot],
      timestamp
    });
    await page.waitForFunction(() => document.querySelector('[aria-label=Delete]'));
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await app.tap('Cancel');
    await expect(app.jobRow('Card')).toBeVisible();
  });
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
