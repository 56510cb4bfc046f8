import { manifestOf, sha256 } from '../support/bytes';
import { expect, test } from './fixtures';

const FILES = { 'DCIM/IMG_1.JPG': 'one', 'Vík/café.txt': 'two', 'notes.txt': 'three' };
const CLEAN = manifestOf(FILES);
const written = line =>
  Object.entries(FILES)
    .map(([path, content]) => `${line(sha256(content), path)}\n`)
    .join('');

const withClean = (app, disk, name, content) =>
  app.compare(disk.file(`${name}.sha256`, content), disk.file('clean.sha256', CLEAN));

test('the forms that desktop tools write all match', async ({ app, disk }) => {
  const forms = {
    'binary, upper case, dot, CRLF': written((hash, path) => `${hash.toUpperCase()} *./${path}\r`),
    'UTF-8 mark, comments': `\ufeff# made by hand\n\n${CLEAN}`,
    'UTF-16, Windows separators': Buffer.from(`\ufeff${CLEAN.replaceAll('/', '\\')}`, 'utf16le'),
    'one space': written((hash, path) => `${hash} ${path}`),
    tab: written((hash, path) => `${hash}\t${path}`),
    BSD: written((hash, path) => `SHA256 (${path}) = ${hash}`),
    OpenSSL: written((hash, path) => `SHA2-256(${path})= ${hash}`)
  };
  for (const [name, content] of Object.entries(forms)) {
    await test.step(name, async () => {
      await withClean(app, disk, name, content);
      await app.expectResult('Identical', { Matching: 3 });
    });
  }
});

for (const [name, content, headline, counts, notice] of [
  [
    'a signed manifest',
    `-----BEGIN PGP SIGNED MESSAGE-----\nHash: SHA256\n\n${CLEAN}-----BEGIN PGP SIGNATURE-----\n\nabcd\n-----END PGP SIGNATURE-----\n`,
    'Identical',
    { Matching: 3 },
    'signature was not checked'
  ],
  [
    'a conflicting duplicate',
    `${sha256('old')}  notes.txt\n${CLEAN}`,
    'Not proven',
    { Matching: 3 },
    'lines 1 and 4'
  ],
  [
    'Windows-1252',
    Buffer.from(CLEAN, 'latin1'),
    '1 difference, 1 error',
    { Matching: 2, 'Right only': 1, Errors: 1 },
    'line 2 is not UTF-8'
  ]
]) {
  test(`${name} gets its notice`, async ({ app, disk }) => {
    await withClean(app, disk, 'left', content);
    await app.expectResult(headline, counts);
    await expect(app.text(notice)).toBeVisible();
  });
}

test('a list that cannot be checked is refused, with the reason', async ({ app, disk }) => {
  for (const [content, reason] of [
    [written((hash, path) => `BLAKE3 (${path}) = ${hash}`), 'look like BLAKE3'],
    [sha256('one'), 'has no file name']
  ]) {
    await withClean(app, disk, 'left', content);
    await expect(app.status).toContainText('Not a checksum manifest.');
    await expect(app.text(reason)).toBeVisible();
    await app.tap('Start again');
    await expect(app.button('Swap')).toBeVisible();
  }
});

for (const prefix of ['Iceland/', 'E:/Trips/Iceland/']) {
  test(`one tap compares without ${prefix}`, async ({ app, disk }) => {
    const manifest = written((hash, path) => `${hash}  ${prefix}${path}`);
    await withClean(
      app,
      disk,
      'left',
      prefix.includes(':') ? manifest.replaceAll('/', '\\') : manifest
    );
    await app.expectResult('6 differences', { 'Left only': 3, 'Right only': 3 });
    await expect(app.text(`“${prefix}”`)).toBeVisible();
    await app.tap('Compare without it');
    await app.expectResult('Identical', { Matching: 3 });
  });
}

test('names that differ only in Unicode form say so', async ({ app, disk, page }) => {
  await withClean(app, disk, 'mac', CLEAN.normalize('NFD'));
  await app.expectResult('2 differences', { Matching: 2, 'Left only': 1, 'Right only': 1 });
  await page.getByRole('button', { name: /txt, Left only/ }).click();
  await expect(app.text('differs only in Unicode form')).toBeVisible();
});
