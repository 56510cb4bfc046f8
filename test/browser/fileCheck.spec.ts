import { createHash } from 'node:crypto';
import { manifestOf, noise, sha256 } from '../support/bytes';
import { expect, test } from './fixtures';
import { stallDrive } from './slowDrive';
import { DEVICES } from './smallPhone';

const NAME = 'debian-13.2.0-amd64-netinst.iso';
const IMAGE = noise(1_100_000);
const MD5 = createHash('md5').update(IMAGE).digest('hex');

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function open(app, t) {
  await app.openTab(t.tabs.compare);
  await app.tap(new RegExp(`^${t.compare.oneFile.label}`));
}

async function paste(app, page, t, text) {
  await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
  await app.tap(t.oneFile.paste);
  await expect(page.getByRole('textbox')).toHaveValue(text);
}

test('a file’s SHA-256 can be copied, and a pasted checksum corrected', async ({
  app,
  disk,
  page,
  t
}) => {
  await open(app, t);
  await app.pick('Pick a file', disk.file(NAME, IMAGE));
  await app.tap('Copy SHA-256');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(sha256(IMAGE));
  const shared = await app.saved(() => app.tap('Share the checksum'));
  expect(shared.text).toBe(manifestOf({ [NAME]: IMAGE }));

  await paste(app, page, t, MD5.slice(1));
  await app.tap('Use this checksum');
  await expect(page.getByRole('dialog')).toContainText('31 digits');
  await app.expectAccessible();
  await page.getByRole('textbox').fill(MD5.toUpperCase());
  await expect(app.text('Read as MD5')).toBeVisible();
  await app.tap('Use this checksum');
  await expect(app.status).toContainText('Matches');
  await expect(app.text('MD5 of this file')).toBeVisible();
  await app.expectAccessible();

  await paste(app, page, t, `sha256:${sha256('another version')}`);
  await app.tap('Use this checksum');
  await expect(app.status).toContainText('Does not match');
  await page.reload();
  await expect(app.status).toContainText('Does not match');
});

test('a checksum that is given before holds for one file only', async ({ app, disk, page, t }) => {
  await open(app, t);
  await paste(app, page, t, MD5);
  await app.tap('Use this checksum');
  await expect(app.text('Expected MD5, as pasted')).toBeVisible();
  await app.pick('Pick a file', disk.file(NAME, IMAGE));
  await expect(app.status).toContainText('Matches');
  await app.pick('Check another file', disk.file('other.iso', 'other'));
  await expect(app.status).toContainText('Hashed');
});

test('a list can be picked while the file is read, and a reload loses neither', async ({
  app,
  disk,
  page,
  t
}) => {
  const picks = [
    disk.file(NAME, IMAGE),
    disk.file('SHA256SUMS', manifestOf({ 'a.iso': 'a', [`iso/${NAME}`]: IMAGE }))
  ];
  await stallDrive(page);
  await open(app, t);
  await app.pick('Pick a file', picks[0]);
  await expect(app.status).toContainText('Checking');
  await app.pick('Pick a list', picks[1]);
  await expect(app.text('SHA256SUMS')).toBeVisible();
  await app.expectFits('file running');

  page.once('dialog', dialog => dialog.accept());
  await page.reload();
  await app.tap('Resume');
  await app.pickAgain(...picks);
  await expect(app.status).toContainText('Matches');
  await expect(app.text('Expected, from SHA256SUMS, line 2')).toBeVisible();
  await expect(app.text(`iso/${NAME}`)).toBeVisible();
  await expect(app.text('under another')).toBeHidden();
});

test('a list that is refused or lacks the file is replaced without picking the file again', async ({
  app,
  disk,
  t
}) => {
  await open(app, t);
  await app.pick('Pick a list', disk.file('README', 'Thank you for downloading.\n'));
  await app.pick('Pick a file', disk.file(NAME, IMAGE));
  await expect(app.status).toContainText('Not a checksum manifest');
  await app.expectFits('file refused');
  await app.pick('Pick a list', disk.file('OLD', manifestOf({ 'a.iso': 'a' })));
  await expect(app.status).toContainText('Not in the list');
  await app.pick('Pick a list', disk.file('MD5SUMS', `${MD5}  netinst.iso\n`));
  await expect(app.status).toContainText('Matches');
  await expect(app.text('has its checksum under another')).toBeVisible();
});

test('a data file that is picked as a manifest leads here, without a checksum left from before', async ({
  app,
  disk,
  page,
  t
}) => {
  await open(app, t);
  await paste(app, page, t, sha256('something else'));
  await app.tap('Use this checksum');
  await app.compare(disk.file(NAME, IMAGE), disk.folder('Downloads', { a: 'a' }));
  await app.tap('Check one file');
  await expect(app.status).toContainText('Hashed');
});

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(device, () => {
    test.use(options);

    test('the screens of a file check fit', async ({ app, disk, page, t }) => {
      const text = t.oneFile;
      await open(app, t);
      await expect(app.button(text.pick)).toBeVisible();
      await app.expectFits('file start');
      await paste(app, page, t, sha256('another version'));
      await app.expectFits('file paste');
      await app.tap(text.use);
      await app.expectFits('file expected');
      await app.pick(text.pick, disk.file(NAME, IMAGE));
      await expect(app.status).toContainText(t.fileCheck.differs);
      await app.expectFits('file differs');
      await app.pick(text.pickList, disk.file('SHA256SUMS', manifestOf({ a: 'a', [NAME]: IMAGE })));
      await expect(app.status).toContainText(t.fileCheck.matches);
      await app.expectFits('file matches');
    });
  });
}
