import { manifestOf } from '../support/bytes';
import { CARD, CLASH, pickAll, RENAMED } from './backupPicks';
import { expect, test } from './fixtures';
import { DEVICES } from './smallPhone';

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(device, () => {
    test.use(options);

    test('the screens of a backup check fit', async ({ app, disk, t }) => {
      const text = t.backupCheck;
      const card = disk.folder('2024-06-15 Wedding Card A Canon R5 originals', CARD);
      const name = 'Photo library 2019 to 2024 (studio)';
      const library = disk.folder(name, CLASH);
      await pickAll(app, t, card, disk.folder('Shoots', RENAMED), library);
      await app.expectFits('backup picks');
      await app.tap(text.start);
      const separate = t.prompt({ kind: 'separateDrives', names: [] }).yes;
      await app.tap(separate);
      await expect(app.status).toContainText(t.backup.missing(2));
      await app.expectFits('backup missing');
      await app.button(text.recheckOne(name)).scrollIntoViewIfNeeded();
      await app.expectFits('backup lines');
      await app.choose(text.filters.all);
      await app.button(/^IMG_0437/).scrollIntoViewIfNeeded();
      await app.expectFits('backup rows');
      await app.tap(/^IMG_0437/);
      await expect(app.status).toContainText(text.status.missing);
      await app.expectFits('backup file');
      await app.tap(t.common.close);

      disk.folder(name, RENAMED);
      await app.tap(text.recheckOne(name));
      await app.pick(t.picks.pick, library);
      await app.tap(separate);
      await expect(app.status).toContainText(t.backup.backedUp(2, null));
      await app.expectFits('backup whole');
    });

    test('a list of which nothing is found names a likely cause', async ({ app, disk, t }) => {
      const name = 'Wedding checksums.txt';
      await pickAll(app, t, disk.file(name, manifestOf(CARD)), disk.folder('Shoots', { a: 'b' }));
      await app.tap(t.backupCheck.start);
      await app.tap(t.prompt({ kind: 'offListedDrive', name: '', backup: '' }).yes);
      await app.text(t.notice({ kind: 'noChecksumMatches', name })).scrollIntoViewIfNeeded();
      await app.expectFits('backup doubt');
    });

    test('a card is no backup of its own manifest', async ({ app, disk, t }) => {
      const name = '2024-06-15_Wedding_Card_A_Canon_R5_originals';
      await pickAll(app, t, disk.file(`${name}.sha256`, manifestOf(CARD)), disk.folder(name, CARD));
      await app.tap(t.backupCheck.start);
      const { anyway } = t.prompt({ kind: 'offListedDrive', name: '', backup: '' });
      await expect(app.button(anyway)).toBeVisible();
      await app.expectFits('backup question');
      await app.tap(anyway);
      await expect(app.status).toContainText(t.backup.sameDrive);
      await app.expectFits('backup same drive');
    });
  });
}
