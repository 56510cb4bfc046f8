import { manifestOf, noise } from '../support/bytes';
import { expect, test } from './fixtures';

test('hostile names stay text in the tree and in the page that is printed', async ({
  app,
  disk,
  page
}) => {
  await page.addInitScript(() => {
    window.print = () =>
      (window.top.printed = {
        text: document.body.textContent,
        active: document.querySelectorAll('img, script').length
      });
  });
  await page.reload();
  const names = [
    '<img src=x onerror=alert(1)>',
    '<script>alert(1)</script>',
    'a\nVerdict: Identical',
    'photo\u202egpj.exe'
  ];
  await app.compare(
    disk.folder('<img src=y>', Object.fromEntries(names.map(name => [name, name]))),
    disk.folder('Copy', { other: '' })
  );
  await app.expectResult('5 differences', { 'Left only': 4, 'Right only': 1 });
  await expect(app.button('photo\\u202egpj.exe, Left only')).toBeVisible();

  await app.tap('Share report');
  await app.tap('Share as PDF');
  await expect.poll(() => page.evaluate(() => window.printed?.active)).toBe(0);
  const text = await page.evaluate(() => window.printed.text);
  for (const shown of [names[0], names[1], 'a\\nVerdict: Identical', '<img src=y>'])
    expect(text).toContain(shown);
  expect(text).not.toContain('Export report');
});

test('both digests agree with node:crypto at the edges of a chunk', async ({ app, disk }) => {
  const MIB = 1024 * 1024;
  const files = Object.fromEntries(
    [0, 1, MIB - 1, MIB, MIB + 1, 3 * MIB].map(size => [size, noise(size)])
  );
  const folder = disk.folder('Card', files);
  expect((await app.saved(() => app.hash(folder))).text).toBe(manifestOf(files));
  await app.openTab('Settings');
  await app.role('switch', 'Accelerated hashing').click();
  expect((await app.saved(() => app.hash(folder))).text).toBe(manifestOf(files));
});

test('two files that the browser gives one path are an error', async ({ app, disk }) => {
  await app.hash(disk.folder('Card', { 'a\\b/c': 'one', 'a/b/c': 'two', d: 'three' }));
  await expect(app.status).toContainText('Incomplete');
  await expect(app.text('shares its name')).toBeVisible();
});

test('a cancelled picker keeps the earlier choice', async ({ app, disk, page }) => {
  await app.pick('Pick source folder', disk.folder('Card', { a: '' }));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tap('Pick source folder')
  ]);
  await chooser.element().dispatchEvent('cancel');
  await app.tap('Create output file');
  await expect(app.text('Card.sha256')).toBeVisible();
});

test('a long tree draws only the rows in sight, and keeps its place', async ({
  app,
  disk,
  page
}) => {
  const files = Object.fromEntries(
    Array.from({ length: 20_000 }, (_, at) => [
      `f${10_000 + at}${' and a name that wraps'.repeat(at % 10 === 5 ? 4 : 0)}`,
      ''
    ])
  );
  await app.compare(
    disk.file('all.sha256', manifestOf(files)),
    disk.folder('Copy', { f10000: '' })
  );
  await app.expectResult('19,999 differences', { Matching: 1, 'Left only': '19,999' });
  await app.button('f10001, Left only').hover();
  const last = app.button('f29999, Left only');
  await expect.poll(() => page.mouse.wheel(0, 1e6).then(() => last.isVisible())).toBe(true);
  expect(await page.getByRole('button').count()).toBeLessThan(100);
  // A tap while the list is still moving.
  await last.evaluate(row => {
    row.closest('[tabindex]:not(button)').scrollBy(0, -1);
    requestAnimationFrame(() => row.click());
  });
  await expect(app.text('Not on this side.')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Close');
  await expect(
    app.text('all.sha256 and Copy'),
    'the title, and the top bar of a scrolled page'
  ).toHaveCount(2);
  await expect(last).toBeInViewport();
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('the app starts in French, and keeps a chosen language and theme', async ({ app, page }) => {
    await app.role('tab', 'Réglages').click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
    await app.choose('Sombre');
    await app.choose('English');
    for (const title of ['Help', 'Privacy', 'About']) {
      await app.tap(title);
      await expect(app.role('heading', title)).toBeVisible();
      await app.expectAccessible();
      await app.tap('Back');
      await expect(page).toHaveURL('/settings');
    }
    await page.reload();
    await expect(app.role('radio', 'Dark')).toBeChecked();
    await expect(app.role('heading', 'Settings')).toHaveCSS('color', 'rgb(249, 250, 251)');
  });
});

test('an unknown page or job leads back to Jobs', async ({ app, page }) => {
  for (const address of ['/nowhere', '/job/constructor']) {
    await page.goto(address);
    await app.tap('Go to Jobs');
    await expect(app.text('No jobs yet')).toBeVisible();
  }
});
