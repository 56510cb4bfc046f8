import { createHash } from 'node:crypto';
import { newJob } from '@/engine';
import { words } from '@/lang';
import { fileCheckText } from '@/report/fileCheck';
import { manifestOf, sha256 } from '../support/bytes';
import { memoryEngine } from '../support/jobs';

async function textOf(against, name = 'disk.iso') {
  const { storage, run } = memoryEngine();
  const expected =
    typeof against === 'string'
      ? { checksum: against }
      : { list: storage.file('sd/SUMS', manifestOf(against)) };
  const file = storage.file(`sd/${name}`, 'data');
  const job = await run(newJob('job', { type: 'file', file, expected, withSha256: false }));
  return fileCheckText({ ...job, readings: {} }, words.en);
}

test('a match names the algorithm', async () => {
  const md5 = createHash('md5').update('data').digest('hex');
  expect(await textOf(md5)).toBe(`disk.iso: Matches\nMD5: ${md5}\n`);
});

test('a mismatch gives both checksums, and where the list has the file', async () => {
  expect(await textOf({ a: 'x', 'images/disk.iso': 'other' })).toBe(`disk.iso: Does not match
SHA-256: ${sha256('data')}
Expected: ${sha256('other')}
List: SUMS, line 2
Listed as: images/disk.iso
`);
});

test('a match under another name says so', async () => {
  expect(await textOf({ 'first.iso': 'data' })).toMatch(
    /^disk.iso: Matches\n[^]*Listed under another name: first.iso\n$/
  );
});

test('a name cannot forge a line', async () => {
  expect(await textOf({ a: 'x' }, 'b: Matches\nc')).toMatch(/^b: Matches\\nc: Not in the list\n/);
});
