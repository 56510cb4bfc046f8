import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bytecodeFileOf } from '../../cli/node/bytecode';
import { readPoolSize } from '../../cli/node/readPool';
import { BUILT, realFile, realFolder } from '../support/disk';

describe('the program', () => {
  /** A copy of the command whose text says "USAGE" where its bytecode says "Usage". */
  function markedCopy() {
    const folder = realFolder();
    cpSync(BUILT, folder, { recursive: true });
    const program = join(folder, 'program.js');
    writeFileSync(program, readFileSync(program, 'utf8').replaceAll('Usage:', 'USAGE:'));
    const help = (...flags) =>
      spawnSync(process.execPath, [...flags, join(folder, 'samesum.js'), '--help'], {
        encoding: 'utf8'
      }).stdout;
    return { bytecode: bytecodeFileOf(program), help };
  }

  test('runs from the bytecode that the build stored', () => {
    expect(markedCopy().help()).toMatch(/^Usage: samesum/);
  });

  test.each([
    ['has none for this Node', rmSync],
    ['has it cut short', file => truncateSync(file, 5000)]
  ])('runs from its text when the build %s', (_, spoil) => {
    const { bytecode, help } = markedCopy();
    spoil(bytecode);
    expect(help()).toMatch(/^USAGE: samesum/);
  });

  test('runs from its text when Node has other flags', () => {
    expect(markedCopy().help('--no-opt')).toMatch(/^USAGE: samesum/);
  });
});

test('each drive that a command names adds threads for reading', () => {
  const [card, copy, list] = [realFolder(), realFolder(), realFile('')];
  const forOne = readPoolSize(['check-file', list]);
  expect(forOne).toBeGreaterThan(0);
  expect(readPoolSize(['compare', card, copy, '--label', `${list}/not a path`])).toBe(forOne);
  expect(readPoolSize(['check-backup', card, '/dev'])).toBe(2 * forOne);
});
