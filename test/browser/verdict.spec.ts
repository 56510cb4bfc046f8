import { manifestOf } from '../support/bytes';
import { expect, test } from './fixtures';
import { clips, stallDrive } from './slowDrive';

const LIMITS = 'A browser hides links';

test('rows stay put when the verdict brings a conclusion', async ({ app, disk, page }) => {
  const release = await stallDrive(page);
  await app.compare(
    disk.folder('Card', clips()),
    disk.folder('Copy', { ...clips(), '.DS_Store': 'x' })
  );
  const row = app.button('.DS_Store, Right only');
  const before = await row.boundingBox();
  await release();
  await expect(app.button('Ignore system files')).toBeInViewport({ ratio: 1 });
  expect(await row.boundingBox()).toEqual(before);
  await app.expectAccessible();
});

test('a report says what a browser hides, if a folder was read', async ({ app, disk }) => {
  const manifest = name => disk.file(`${name}.sha256`, manifestOf({ a: '1' }));
  await app.compare(manifest('old'), disk.folder('Copy', { a: '1' }));
  expect((await app.saved(() => app.tap('Export report'))).text).toContain(LIMITS);
  await app.tap('Share report');
  const { text } = await app.saved(() => app.tap('Share as JSON'));
  expect(JSON.parse(text).notices).toMatchObject([{ kind: 'browserLimits' }]);

  await app.compare(manifest('old'), manifest('new'));
  expect((await app.saved(() => app.tap('Export report'))).text).not.toContain(LIMITS);
});
