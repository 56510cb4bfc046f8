import { execFileSync } from 'node:child_process';
import { manifestOf } from '../support/bytes';
import { expect, test } from './fixtures';

const FILES = { 'a.txt': 'hello\n', 'sub/b.bin': '' };

test('1. Hash output', async ({ app, disk }) => {
  const output = await app.saved(() => app.hash(disk.folder('Card', FILES)));
  expect(output).toEqual({
    name: 'Card.sha256',
    text:
      '5891b5b522d5df086d0ff0b110fbd9d21bb4fc7163af34d08286a2e846f6be03  a.txt\n' +
      'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855  sub/b.bin\n'
  });
  await expect(app.status).toContainText('Completed');
});

test('2. Desktop compatibility', async ({ app, disk }) => {
  const names = [
    'sub/back\\slash',
    'new\nline',
    'carriage\rreturn',
    ' leading',
    'été/Vík 🌋',
    'Ａ',
    '🌋',
    '-',
    'Thumbs.db',
    'Acme Inc./a:b.lnk'
  ];
  const files = { ...FILES, ...Object.fromEntries(names.map(name => [name, name])) };
  const cwd = disk.folder('Card', files);
  const { text } = await app.saved(() => app.hash(cwd));

  const checked = execFileSync('sha256sum', ['--strict', '-c', disk.file('out.sha256', text)], {
    cwd,
    encoding: 'utf8'
  });
  expect(checked.match(/: OK$/gm)).toHaveLength(Object.keys(files).length);
  expect(text).toBe(manifestOf(files));
});

test('3. Identical folders', async ({ app, disk }) => {
  await app.compare(disk.folder('Card', FILES), disk.folder('Copy', FILES));
  await app.expectResult('Identical', { Matching: 2 });
  await expect(app.role('radio', 'Differences only')).toBeChecked();
  await expect(app.text('No differences.')).toBeVisible();
});

test('4. Mixed differences', async ({ app, disk, page }) => {
  await app.compare(
    disk.folder('Card', { ...FILES, 'sub/deleted.txt': 'x' }),
    disk.folder('Copy', { ...FILES, 'a.txt': 'hellO\n', 'added.txt': 'y' })
  );
  await app.expectResult('3 differences', {
    Matching: 1,
    'Left only': 1,
    'Right only': 1,
    Different: 1
  });
  await expect(page.getByRole('button', { name: /^\w+\.\w+, / })).toHaveCount(3);
  for (const [name, status, colour] of [
    ['deleted.txt', 'Left only', 'rgb(4, 120, 87)'],
    ['added.txt', 'Right only', 'rgb(180, 83, 9)'],
    ['a.txt', 'Different', 'rgb(200, 30, 30)']
  ]) {
    await expect(app.button(`${name}, ${status}`).getByText(status)).toHaveCSS('color', colour);
  }
});

test('5. Folder against manifest', async ({ app, disk }) => {
  const folder = disk.folder('Card', FILES);
  const { text } = await app.saved(() => app.hash(folder));
  disk.file('Card/a.txt', 'changed\n');
  await app.compare(disk.file('Card.sha256', text), folder);
  await app.expectResult(/^1 difference/, { Matching: 1, Different: 1 });
  await expect(app.button(/^a.txt, Different/)).toBeVisible();
});

test('6. Malformed lines', async ({ app, disk }) => {
  await app.compare(
    disk.file('bad.sha256', `${manifestOf(FILES)}xyz bad\n`),
    disk.folder('Card', FILES)
  );
  await app.expectResult('Not proven, 1 error', { Matching: 2, Errors: 1 });
  await expect(app.text('line 3')).toBeVisible();
  await expect(app.text('No differences.')).toBeHidden();
});
