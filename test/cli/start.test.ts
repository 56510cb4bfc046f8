import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compile } from '../../cli/node/bytecode';
import { readPoolSize } from '../../cli/node/readPool';
import { BUILT, realFile, realFolder } from '../support/disk';

describe('the program', () => {
  /** The help of a copy of the command, after a change to one of its files. */
  function helpAfter(change, name) {
    const folder = realFolder();
    cpSync(BUILT, folder, { recursive: true });
    change(join(folder, name));
    return spawnSync(process.execPath, [join(folder, 'samesum.js'), '--help'], { encoding: 'utf8' })
      .stdout;
  }

  test('is compiled from the bytecode that the build stored', () => {
    expect(compile(join(BUILT, 'program.js')).cachedDataRejected).toBe(false);
  });

  test.each([
    ['missing', rmSync],
    ['unreadable', file => (rmSync(file), mkdirSync(file))],
    ['empty', file => truncateSync(file)],
    ['cut short', file => truncateSync(file, 5000)],
    ['damaged', file => writeFileSync(file, readFileSync(file).fill(0, 8192, 12288))]
  ])('runs from its text when that bytecode is %s', (_, spoil) => {
    expect(helpAfter(spoil, 'program.js.bin')).toMatch(/^Usage: samesum/);
  });

  test('runs from its text when that has changed and kept its length', () => {
    const edit = file =>
      writeFileSync(file, readFileSync(file, 'utf8').replaceAll('Usage:', 'USAGE:'));
    expect(helpAfter(edit, 'program.js')).toMatch(/^USAGE: samesum/);
  });
});

test('each drive that a command names adds threads for reading', () => {
  const [card, copy, list] = [realFolder(), realFolder(), realFile('')];
  const forOne = readPoolSize(['check-file', list]);
  expect(forOne).toBeGreaterThan(0);
  expect(readPoolSize(['compare', card, copy, '--label', `${list}/not a path`])).toBe(forOne);
  expect(readPoolSize(['check-backup', card, '/dev'])).toBe(2 * forOne);
});
