import { execSync } from 'node:child_process';
import { manifestOf, manyFiles, sha256 } from '../support/bytes';
import { expect, test } from './fixtures';

const CARD = {
  'DCIM/100/a.CR3': 'one',
  'DCIM/100/b.CR3': 'two',
  'DCIM/101/c.MP4': 'three',
  '.index': 'x'
};

test('an archivist finds what a copy lost, and exports the report', async ({
  app,
  disk,
  page,
  context
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const copy = disk.folder('Copy', { ...CARD, 'DCIM/100/b.CR3': 'twO', 'DCIM/101/c.MP4': 'thr' });
  await app.openTab('Compare');
  await expect(app.button('Compare')).toBeDisabled();
  await app.pickSides(copy, disk.folder('Card', CARD));
  await app.tap('Swap');
  await app.expectAccessible();
  await app.tap('Compare');
  await app.expectResult('2 differences', { Matching: 2, Different: 2 });
  await expect(app.role('heading', 'Card and Copy')).toBeVisible();
  await app.expectAccessible();

  await app.tap('b.CR3, Different');
  await expect(app.text('Same size, different content.')).toBeVisible();
  await app.tap('Copy right hash');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(sha256('twO'));
  await app.expectAccessible();
  await app.tap('Close');

  await app.tap('c.MP4, Different');
  await expect(app.text('Not read: the sizes already differ.')).toHaveCount(2);
  await expect(app.text('5 bytes')).toBeVisible();
  await app.tap('Close');

  await app.tap('Folder 100, 1 item, Different');
  await expect(app.button('b.CR3, Different')).toBeHidden();
  const report = await app.saved(() => app.tap('Export report'));
  expect(report.name).toBe('Card and Copy report.txt');
  expect(report.text).toMatch(/Different +DCIM\/100\/b\.CR3/);
});

test('a backup user keeps a manifest, and rechecks the backup later', async ({
  app,
  disk,
  page
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const backup = disk.folder('Backup', CARD);
  await app.pick('Pick source folder', backup);
  await expect(app.button('Compute hashes')).toBeDisabled();
  await app.tap('Create output file');
  await app.expectAccessible();
  await app.saved(() => app.tap('Compute hashes'));
  await app.expectAccessible();

  await page.goto('/jobs');
  const job = page.getByRole('button', { name: /^Backup, Hash · Today, .*Completed$/ });
  await expect(job).toBeVisible();
  await app.expectAccessible();
  await job.click();
  const { text } = await app.saved(() => app.tap('Share output'));
  await app.compare(disk.file('Backup.sha256', text), backup);
  await app.expectResult('Identical', { Matching: 4 });
  await expect(app.text('“Backup” (right) may have been read from memory')).toBeVisible();
  await app.expectAccessible();
});

test('an auditor filters and searches two snapshots, and shares JSON', async ({
  app,
  disk,
  page
}) => {
  const march = manyFiles(3000);
  const april = { ...march, '0017/IMG_001700.JPG': 'edited', 'new.exe': 'MZ' };
  await app.compare(
    disk.file('march.sha256', manifestOf(march)),
    disk.file('april.sha256', manifestOf(april))
  );
  await app.expectResult('2 differences', { Matching: '2,999', Different: 1, 'Right only': 1 });

  await app.choose('Right only 1');
  await expect(app.button('new.exe, Right only')).toBeVisible();
  await expect(app.button('IMG_001700.JPG, Different')).toBeHidden();

  await app.tap('Search by path');
  await page.getByRole('textbox').fill('img_002999');
  await expect(page.getByRole('button', { name: /JPG, Matching$/ })).toHaveCount(1);
  await app.expectAccessible();
  await app.tap('IMG_002999.JPG, Matching');
  await expect(app.text('Not recorded in a manifest')).toHaveCount(2);
  await app.tap('Close');
  await expect(page.getByRole('textbox')).toHaveValue('img_002999');
  await app.tap('Close search');

  await app.tap('Share report');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.expectAccessible();
  const report = JSON.parse((await app.saved(() => app.tap('Share as JSON'))).text);
  expect(report.items.map(({ path }) => path)).toEqual(['0017/IMG_001700.JPG', 'new.exe']);
});

test('a command-line user reads what sha256sum wrote, and writes CRLF', async ({ app, disk }) => {
  const cwd = disk.folder('Release', CARD);
  const sums = execSync('find . -type f -exec sha256sum --binary {} +', { cwd });
  await app.compare(cwd, disk.file('SUMS.sha256', sums));
  await app.expectResult('Identical', { Matching: 4 });

  await app.openTab('Settings');
  await app.choose('CRLF');
  await app.role('switch', /^Include hidden files/).click();
  await app.expectAccessible();
  const { text } = await app.saved(() => app.hash(cwd));
  expect(text).toBe(
    manifestOf(CARD)
      .replace(/.*\.index\n/, '')
      .replaceAll('\n', '\r\n')
  );
});
