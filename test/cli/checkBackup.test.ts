import { cpSync, linkSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { manifestOf, manyFiles, noise } from '../support/bytes';
import { inShell, realFile, realFolder, samesum, samesumJson } from '../support/disk';
import { bindMount, describeOn, loopDrive } from '../support/loop';

const [A, B, C] = ['a', 'b', 'c'].map(seed => noise(100_000, seed));
const CARD = { 'DCIM/A.CR3': A, 'DCIM/B.CR3': B, 'CLIP/C.MP4': C, 'MISC/empty': '' };
const LIBRARY = { '2026/one.cr3': A, '2026/two.cr3': B, 'film/C.MP4': C, other: noise(100_000) };

const check = (...args) => samesumJson('check-backup', ...args);
const checkHere = (...args) => check(...args, '--same-drive');
const reportOf = (...args) => samesum(['check-backup', ...args]).stdout;
const card = realFolder(CARD);

test('finds every file under any name, from a folder or a manifest', () => {
  const library = realFolder(LIBRARY);
  for (const original of [card, realFile(manifestOf(CARD))]) {
    expect(checkHere(original, library)).toMatchObject({
      status: 0,
      verdict: 'backedUp',
      backups: [{ name: library, found: 3, missing: [] }]
    });
  }
  expect(reportOf(card, library, '--same-drive', '--all')).toMatch(
    /DCIM\/B\.CR3[^]*2026\/two\.cr3/
  );
});

test('says that it cannot tell a manifest’s own drive from a backup', () => {
  expect(reportOf(realFile(manifestOf(CARD)), card)).toMatch(
    /does not say which drive it describes/
  );
});

test('refuses an original that would not fit in Node’s heap', () => {
  const list = realFile(manifestOf(manyFiles(30_000)));
  // The second size differs between releases of Node.
  const heap = '--max-old-space-size=100 --max-semi-space-size=16';
  const line = `NODE_OPTIONS='${heap}' samesum check-backup ${list} ${card}`;
  expect(inShell(line)).toMatchObject({ status: 2, stderr: expect.stringMatching(/memory for/) });
});

test('names what each backup lacks, and why', () => {
  const flipped = Buffer.concat([C.subarray(0, -1), Buffer.of(C.at(-1) ^ 1)]);
  const backups = [realFolder(LIBRARY), realFolder({ a: A, 'C.MP4': flipped })];
  expect(checkHere(card, ...backups)).toMatchObject({
    status: 1,
    verdict: 'missing',
    backups: [{ missing: [] }, { found: 1, missing: ['CLIP/C.MP4', 'DCIM/B.CR3'] }]
  });
  const report = reportOf(card, ...backups, '--label', 'Wedding, card 3');
  expect(report).toMatch(/2 files are missing[^]*C\.MP4[^]*this name with other content/);
  expect(report).toContain('Wedding, card 3');
});

test('a backup on the original’s drive needs --same-drive', () => {
  const library = realFolder(LIBRARY);
  expect(check(card, library)).toMatchObject({ status: 2, verdict: 'inconclusive' });
  expect(samesum(['check-backup', card, library])).toMatchObject({
    stdout: expect.stringContaining('Copied, on the same drive'),
    stderr: expect.stringContaining('--same-drive')
  });
});

test('a file is never its own copy: nested picks, hard links and symbolic links', () => {
  const root = realFolder({ 'card/sub/A': A, 'links/other': 'x' });
  const original = join(root, 'card');
  linkSync(join(original, 'sub/A'), join(root, 'links/hard'));
  symlinkSync(join(original, 'sub/A'), join(root, 'links/soft'));
  for (const backup of ['.', 'card/sub', 'links'])
    expect(checkHere(original, join(root, backup))).toMatchObject({
      status: 1,
      backups: [{ missing: ['sub/A'] }]
    });
});

test('a copy in the trash does not count', () => {
  const trash = { '.Trash-1000/files/A': A, '.trashed-17-B.CR3': B, '$RECYCLE.BIN/S-1/C': C };
  expect(checkHere(card, realFolder(trash))).toMatchObject({ status: 1, backups: [{ found: 0 }] });
});

test('an unread or empty original is never backed up, and filters are stated', () => {
  const [original, library] = [
    realFolder({ A, '.hidden': 'x', 'Thumbs.db': 'y' }),
    realFolder(LIBRARY)
  ];
  const filters = ['--no-hidden', '--ignore-system'];
  expect(checkHere(original, library).status).toBe(1);
  const { status, notices } = checkHere(original, library, ...filters);
  expect(status).toBe(0);
  expect(notices.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['hiddenLeftOut', 'systemLeftOut'])
  );
  symlinkSync('A', join(original, 'link'));
  for (const unproven of [original, realFolder({ empty: '' }), realFolder()])
    expect(checkHere(unproven, library, ...filters)).toMatchObject({
      status: 2,
      verdict: 'inconclusive'
    });
});

test('--save writes the original’s manifest, also inside it and when files are missing', () => {
  const original = realFolder(CARD);
  const saved = join(original, 'card.sha256');
  expect(checkHere(original, realFolder({ A }), '--save', saved).status).toBe(1);
  expect(readFileSync(saved, 'utf8')).toBe(manifestOf(CARD));
  expect(checkHere(original, realFolder(LIBRARY), '--save', saved, '--force').status).toBe(0);
  expect(readFileSync(saved, 'utf8')).toBe(manifestOf(CARD));
});

describeOn('ext4', 'backups on drives of their own', () => {
  test('two drives are two backups, and two folders of one drive are one', () => {
    const [first, second] = [loopDrive('ext4', LIBRARY).root, loopDrive('ext4').root];
    const folders = ['x', 'y'].map(name => join(second, name));
    for (const folder of folders) cpSync(card, folder, { recursive: true });
    expect(check(card, first, folders[0])).toMatchObject({ status: 0, summary: 'Backed up twice' });
    expect(check(card, ...folders)).toMatchObject({
      status: 0,
      summary: 'Backed up',
      notices: [{ kind: 'sharedDrive' }]
    });
    expect(reportOf(card, first)).toMatch(/\/dev\/loop\d+[^]*from the drive/);
  });

  test('damage behind the cache is a missing file', () => {
    const drive = loopDrive('ext4', LIBRARY);
    drive.damage(B.subarray(50_000, 50_512));
    expect(check(card, drive.root, '--cached').status).toBe(0);
    expect(check(card, drive.root)).toMatchObject({
      status: 1,
      backups: [{ missing: ['DCIM/B.CR3'] }]
    });
  });

  test('a bind mount is neither a copy nor another drive', () => {
    expect(check(card, bindMount(card))).toMatchObject({
      status: 2,
      notices: [{ kind: 'backupIsOriginal' }]
    });
    expect(checkHere(card, dirname(bindMount(card)))).toMatchObject({
      status: 1,
      backups: [{ found: 0 }]
    });
    expect(check(card, bindMount(realFolder(LIBRARY))).verdict).toBe('inconclusive');
    const { root } = loopDrive('ext4', LIBRARY);
    expect(check(card, root, bindMount(join(root, '2026')))).toMatchObject({
      status: 2,
      notices: [{ kind: 'backupsOverlap' }]
    });
  });

  test('a copy on the card is on its drive, though the backup’s folder is not', () => {
    const { root } = loopDrive('ext4', { 'DCIM/A': A, 'COPY/A': A });
    expect(check(join(root, 'DCIM'), dirname(root)).verdict).toBe('missing');
  });
});
