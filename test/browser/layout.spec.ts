import { manifestOf } from '../support/bytes';
import { expect, test } from './fixtures';
import { clips, stallDrive } from './slowDrive';
import { DEVICES } from './smallPhone';

const [CARD_A, CARD_B] = ['A', 'B'].map(
  card => `2024-06-15 Wedding Card ${card} Canon R5 originals backup`
);
const CLIP = 'Ceremony and first dance, camera A, take 12 (colour graded).MP4';
const SHOOT = { 'DCIM/100CANON/IMG_0412.CR3': 'one', [`DCIM/101CANON/${CLIP}`]: 'two' };

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(device, () => {
    test.use(options);

    test('the notice for a list whose only file differs fits', async ({ app, disk, t }) => {
      const list = disk.file('Clip.txt', manifestOf({ [CLIP]: 'one' }));
      await app.compare(list, disk.folder(CARD_A, { [CLIP]: 'two' }));
      await app.text(t.notice({ kind: 'changedOrOtherAlgorithm' })).scrollIntoViewIfNeeded();
      await app.expectFits('compare doubt');
    });

    test('the tabs and their pages fit', async ({ app, disk, t }) => {
      await app.pickForHash(disk.folder(CARD_A, SHOOT));
      await expect(app.text(`${CARD_A}.sha256`)).toBeVisible();
      await app.expectFits('hash tab');
      await app.tap(new RegExp(`^${t.extend.title}`));
      await expect(app.button(t.extend.start)).toBeVisible();
      await app.expectFits('extend');
      await app.pickSides(disk.folder(CARD_A, SHOOT), disk.folder(CARD_B, SHOOT));
      await expect(app.text(CARD_B)).toBeVisible();
      await app.expectFits('compare tab');
      await app.openTab(t.tabs.settings);
      await app.expectFits('settings');
      await app.tap(t.settings.clear);
      await app.expectFits('clear');
      await app.tap(t.common.ok);
      await app.expectFits('settings, end');
      await app.tap(t.pages.help.title);
      await expect(app.button(t.common.back)).toBeVisible();
      await app.expectFits('help');
    });

    test('a comparison fits, from its verdict to a file', async ({ app, disk, page, t }) => {
      const copy = { ...SHOOT, [`DCIM/101CANON/${CLIP}`]: 'tw', 'notes.txt': 'x' };
      await app.compare(disk.folder(CARD_A, { ...SHOOT, lost: 'y' }), disk.folder(CARD_B, copy));
      await expect(app.status).toContainText(t.verdict.differences(3));
      await app.expectFits('results');
      await app.tap(t.results.share);
      await app.expectFits('share');
      await app.tap(t.common.cancel);
      await app.tap(t.label.edit);
      await app.expectFits('label');
      await app.tap(t.common.cancel);

      await app.button(`${CLIP}, ${t.status.differ}`).scrollIntoViewIfNeeded();
      await app.expectFits('tree');
      await app.tap(t.results.search);
      await page.getByRole('textbox').fill('dance');
      await app.expectFits('search');
      await app.tap(`${CLIP}, ${t.status.differ}`);
      await expect(app.button(t.file.compute)).toBeVisible();
      await app.expectFits('file');
      await app.tap(t.file.compute);
      await app.button(t.file.copyHash.right).scrollIntoViewIfNeeded();
      await app.expectFits('hashes');
    });

    test('a remedy is whole, and the verdict in sight', async ({ app, disk, page, t }) => {
      const release = await stallDrive(page);
      const card = disk.folder(CARD_A, { ...clips(), 'LOST.DIR/1204': 'x' });
      await app.compare(card, disk.file(`${CARD_B}.sha256`, manifestOf(clips())));
      await expect(app.role('radio', `${t.total.match} 4`)).toBeVisible();
      await app.expectFits('comparing');
      await release();
      await expect(app.status).toContainText(t.verdict.differences(1));
      await app.expectFits('conclusion');
      const remedy = app.button(t.common.ignoreSystem);
      await app.status.hover();
      await expect(async () => {
        await page.mouse.wheel(0, 100);
        await expect(remedy).toBeInViewport({ ratio: 1, timeout: 100 });
      }).toPass({ intervals: [0], timeout: 30_000 });
      await app.expectFits('remedy');
      await app.tap(t.common.ignoreSystem);
      await expect(app.status).toContainText(t.verdict.identical);
      await app.expectFits('identical');
    });

    test('a hash job fits, and so does its row', async ({ app, disk, page, t }) => {
      const release = await stallDrive(page);
      await app.hash(disk.folder(CARD_A, clips()));
      await expect(app.text(t.progress.of('4', '24'))).toBeVisible();
      await app.expectFits('hashing');
      await app.tap(t.action.cancel);
      await app.expectFits('question');
      await app.tap(t.job.keep);
      await app.openTab(t.tabs.compare);
      await app.expectFits('running job');
      await app.tap(new RegExp(`^${t.jobs.open('')}`));
      await release();
      await expect(app.status).toContainText(t.state.completed);
      await app.expectFits('hashed');
      await app.openTab(t.tabs.jobs);
      await app.expectFits('jobs');
      await app.jobRow(CARD_A).click({ delay: 1000 });
      await app.tap(t.jobs.delete);
      await expect(app.button(t.jobs.undo)).toBeVisible();
      await app.expectFits('undo');
    });
  });
}
