import { once } from 'node:events';
import {
  chmodSync,
  openSync,
  readdirSync,
  readFileSync,
  statSync,
  symlinkSync,
  watch
} from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { manifestOf, manyFiles } from '../support/bytes';
import { inShell, realFile, realFolder, samesum, startSamesum } from '../support/disk';
import { describeOn, memoryDrive } from '../support/loop';

const FILES = manyFiles(400);
const card = realFolder(FILES);
const OLD = manifestOf({ old: 'old' });

// Carried-over lines make a long output without as many files.
const WHOLE = manifestOf(manyFiles(60_000));
const LONG = ['hash', card, '--extend', realFile(WHOLE)];

const read = (...path) => readFileSync(join(...path), 'utf8');

/** Resolves at the first change in a folder or file for which `holds` is true. */
const changed = (path, holds = () => true) =>
  new Promise(resolve => {
    const watcher = watch(path, () => holds() && resolve(watcher.close()));
  });

describeOn('ext4', 'on a full disk', () => {
  test('a redirected manifest fails, and starts with a mark', () => {
    const disk = memoryDrive({}, '16k');
    const { status, stderr } = inShell(`samesum hash ${card} >out`, disk);
    expect([status, stderr]).toEqual([2, expect.stringMatching(/full/)]);
    expect(read(disk, 'out')).toMatch(/^# incomplete: /);
  });

  test('an appended manifest is taken back', () => {
    const disk = memoryDrive({ out: OLD }, '16k');
    expect(inShell(`samesum hash ${card} >>out`, disk).status).toBe(2);
    expect(read(disk, 'out')).toBe(OLD);
  });

  test('-o leaves the old file, and no draft', () => {
    const disk = memoryDrive({ out: OLD }, '16k');
    const { status, stderr } = inShell(`samesum hash ${card} -o out --force`, disk);
    expect([status, stderr]).toEqual([2, expect.stringMatching(/full/)]);
    expect([readdirSync(disk), read(disk, 'out')]).toEqual([['out'], OLD]);
  });

  test('a report that does not fit is an error', () => {
    const line = `samesum compare --all ${card} ${realFile(manifestOf(FILES))} >out`;
    expect(inShell(line, memoryDrive({}, '4k')).status).toBe(2);
  });
});

test('a redirected manifest lands where the shell put it', () => {
  const folder = realFolder();
  inShell(
    `{ echo '# a'; samesum hash ${card}; echo '# b'; } >out; samesum hash ${card} >>out`,
    folder
  );
  expect(read(folder, 'out')).toBe(`# a\n${manifestOf(FILES)}# b\n${manifestOf(FILES)}`);
});

test('Ctrl-C while printing ends the stream with a mark, after a whole line', async () => {
  const child = startSamesum(LONG, { stdio: ['ignore', 'pipe', 'ignore'] });
  const exit = once(child, 'exit');
  await once(child.stdout, 'readable');
  child.kill('SIGINT');
  expect((await text(child.stdout)).slice(-50)).toMatch(/JPG\n# incomplete: .*cancelled\n$/);
  expect(await exit).toEqual([2, null]);
});

test('a second Ctrl-C ends a command whose reader has stalled', async () => {
  const child = startSamesum(LONG, { stdio: ['ignore', 'pipe', 'ignore'] });
  await once(child.stdout, 'readable');
  do await setTimeout(300);
  while (child.kill('SIGINT'));
  expect(child.exitCode).not.toBe(0);
});

test('a kill while printing to a file leaves the mark at its head', async () => {
  const output = realFile('');
  const child = startSamesum(LONG, { stdio: ['ignore', openSync(output, 'w'), 'ignore'] });
  await changed(output, () => statSync(output).size > 0);
  child.kill('SIGKILL');
  await once(child, 'exit');
  // On a busy machine the signal may come after the write.
  if (read(output) !== WHOLE) expect(read(output).slice(0, 50)).toMatch(/^# incomplete: /);
});

test.each(['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT'])(
  '%s during the write leaves a whole file, and no draft',
  async signal => {
    const folder = realFolder({ out: OLD });
    const child = startSamesum([...LONG, '-o', join(folder, 'out'), '--force'], {
      stdio: 'ignore'
    });
    await changed(folder);
    child.kill(signal);
    const [status] = await once(child, 'exit');
    expect(readdirSync(folder)).toEqual(['out']);
    expect(read(folder, 'out') === (status === 2 ? OLD : WHOLE)).toBe(true);
  }
);

test('a closed or full standard error does not change the exit status', async () => {
  // So many warnings that the command is still at work when the first of them fails.
  const links = realFolder({ a: 'a' });
  for (let at = 0; at < 10_000; at++) symlinkSync('a', join(links, `${at}`));
  const warns = ['hash', realFolder({ a: 'a', '.b': 'b' }), '--no-hidden'];
  for (const [args, status] of [
    [warns, 0],
    [['hash', links], 2],
    [['hash', 'nowhere'], 2]
  ]) {
    const child = startSamesum(args);
    child.stderr.destroy();
    expect(await once(child, 'exit')).toEqual([status, null]);
    const stdio = ['ignore', 'ignore', openSync('/dev/full', 'w')];
    expect(samesum(args, { stdio }).status).toBe(status);
  }
});

test('a reader that leaves early gets no complaint', () => {
  expect(inShell(`samesum ${LONG.join(' ')} | head -1`).stderr).toBe('');
});

test('--force never replaces a manifest from a folder with nothing to hash', () => {
  const output = realFile(OLD);
  const unread = realFolder();
  symlinkSync('nowhere', join(unread, 'lost+found'));
  for (const args of [[realFolder()], [unread], [realFolder(), '--extend', realFile(OLD)]]) {
    const { status, stderr } = samesum(['hash', ...args, '-o', output, '--force']);
    expect([status, stderr]).toEqual([2, expect.stringContaining('Nothing to hash')]);
    expect(read(output)).toBe(OLD);
  }
});

test('--force writes through a link, and keeps the file’s mode', () => {
  const [output, link] = [realFile(OLD), join(realFolder(), 'link')];
  chmodSync(output, 0o440);
  symlinkSync(output, link);
  expect(samesum(['hash', card, '-o', link, '--force']).status).toBe(0);
  expect([read(output), statSync(output).mode & 0o777]).toEqual([manifestOf(FILES), 0o440]);
});
