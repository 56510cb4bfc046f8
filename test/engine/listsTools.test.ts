import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import fc from 'fast-check';
import { verdictOf } from '@/engine';
import { SEEDED } from '../support/arbitraries';
import { noise } from '../support/bytes';
import { statusesOf } from '../support/jobs';
import { compareList } from '../support/listJobs';

// No line ends or backslashes, which hashdeep and xxhsum write in no form that can be read back.
const name = fc.string({ unit: fc.constantFrom(...'ab0 ,;#%&"()=é📷'), maxLength: 5 });
// Nor a space at the very end, which rhash cannot read back either.
const ending = fc.constantFrom(...'x0=:,;#")');
const size = fc.integer({ min: 1, max: 3000 });
const file = fc.tuple(fc.array(name, { maxLength: 2 }), name, ending, size);
// The last has more files than the lines by which a format is told.
const TREES = [4, 5, 7, 10, 150].map((length, tree) =>
  Object.fromEntries(
    fc
      .sample(file, { seed: SEEDED.seed + tree, numRuns: length })
      .map(([folders, stem, end, bytes], at) => [
        `${folders.map(folder => `${folder}d/`).join('')}${stem}.${at}${end}`,
        noise(bytes, at)
      ])
  )
);

let root;
beforeAll(() => {
  root = mkdtempSync(join(tmpdir(), 'samesum-lists-'));
  TREES.forEach((files, at) => {
    for (const [path, content] of Object.entries(files)) {
      mkdirSync(dirname(join(root, `${at}`, path)), { recursive: true });
      writeFileSync(join(root, `${at}`, path), content);
    }
  });
});
afterAll(() => rmSync(root, { recursive: true }));

for (const line of [
  'md5sum',
  'md5sum --tag',
  'sha1sum -b',
  'sha512sum -z',
  'hashdeep -l',
  'hashdeep -l -c md5,sha1,tiger,whirlpool',
  'md5deep -lz',
  'md5deep -lt',
  'md5deep -ltzk',
  'rhash --md5',
  'rhash --sha256 --sfv',
  'rhash --crc32 --md5 --sha1',
  'rhash --bsd --all',
  'xxhsum',
  'xxhsum --tag --little-endian'
]) {
  const [tool, ...options] = line.split(' ');
  const ifInstalled = spawnSync(tool, ['--help']).error ? test.skip : test;

  ifInstalled(`a list from \`${line}\` gives the right verdict, intact and damaged`, async () => {
    for (const [at, files] of TREES.entries()) {
      const paths = Object.keys(files);
      const cwd = join(root, `${at}`);
      const list = execFileSync(tool, [...options, ...paths.map(path => `./${path}`)], {
        cwd,
        stdio: 'pipe'
      });
      const intact = await compareList(list, files);
      expect([intact.message, verdictOf(intact)]).toEqual(['', 'identical']);

      const [flipped, lost] = paths;
      const damaged = { ...files, [flipped]: Buffer.from(files[flipped]), added: 'x' };
      damaged[flipped][files[flipped].length - 1] ^= 1;
      delete damaged[lost];
      const { results } = await compareList(list, damaged);
      expect(statusesOf(results.filter(({ status }) => status !== 'match'))).toEqual({
        [flipped]: 'differ',
        [lost]: 'leftOnly',
        added: 'rightOnly'
      });
    }
  });
}
