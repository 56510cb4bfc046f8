import { words } from '@/lang';
import { manifestOf } from '../support/bytes';
import { hashJob, memoryEngine } from '../support/jobs';

const OLD = {
  '2025/a': 'a',
  '2025/gone': 'g',
  '2026/rotten': 'as it was',
  '.meta/x': 'x',
  '.note': 'n'
};

let storage, run, extend;
beforeEach(() => {
  ({ storage, run } = memoryEngine());
  const source = storage.folder('usb/archive', {
    ...OLD,
    '2025/b': 'new',
    '2026/rotten': 'damaged'
  });
  storage.remove('usb/archive/2025/gone');
  extend = (changes = {}, text = manifestOf(OLD)) =>
    run(
      hashJob(source, storage.file('usb/new.sha256'), {
        base: storage.file('usb/old.sha256', text),
        ...changes
      })
    );
});

const EXTENDED = manifestOf({ ...OLD, '2025/b': 'new' });

test('hashes new paths and one old one as proof, carries old lines over as they are, and keeps those that are gone', async () => {
  const job = await extend();
  expect(storage.text('usb/new.sha256')).toBe(EXTENDED);
  expect(storage.urisOf('read').filter(uri => uri.includes('archive'))).toEqual([
    'usb/archive/.meta/x',
    'usb/archive/2025/b'
  ]);
  expect(storage.urisOf('truncate')).not.toContain('usb/old.sha256');
  expect(job.notices).toEqual([{ kind: 'extended', added: 1, carried: 4, gone: 1, renamed: 0 }]);
  expect(words.en.notice(job.notices[0])).toMatch(/old files were not rechecked/);
});

test('a filter drops no old line, and calls none of them gone', async () => {
  const job = await extend({ includeHidden: false });
  expect(storage.text('usb/new.sha256')).toBe(EXTENDED);
  expect(job.notices[0]).toMatchObject({ gone: 1 });
});

test('old lines under a folder that cannot be listed are kept', async () => {
  storage.faults.set('usb/archive/2026', 'permission');
  const job = await extend();
  expect(storage.text('usb/new.sha256')).toBe(`${EXTENDED}# incomplete: 2 skipped\n`);
  expect(job.notices[0]).toMatchObject({ gone: 1 });
});

test('completes a manifest that a cancelled job left, and says so', async () => {
  const { notices } = await extend({}, `${manifestOf(OLD)}# incomplete: the job was cancelled\n`);
  expect(notices).toContainEqual({ kind: 'baseIncomplete' });
  expect(storage.text('usb/new.sha256')).toBe(EXTENDED);
});

test.each([
  ['malformed', manifestOf(OLD).replace(/\w(?=\w{63} {2}2026)/, '?'), 5],
  ['conflicting', manifestOf(OLD) + manifestOf({ '2026/rotten': 'damaged' }), 6]
])('a %s line is refused, since going on could bless damage', async (_, text, line) => {
  expect((await extend({}, text)).failure).toEqual({
    kind: 'flawedManifest',
    name: 'old.sha256',
    line
  });
});

test('the old manifest cannot be the output', async () => {
  const job = await extend({ output: { uri: 'usb/old.sha256', displayName: 'old.sha256' } });
  expect(job.failure).toEqual({ kind: 'outputIsBase' });
  expect(storage.text('usb/old.sha256')).toBe(manifestOf(OLD));
});

test('a manifest whose paths have a leading folder is refused, since every file would count as new', async () => {
  const { failure } = await extend({}, manifestOf(OLD).replaceAll('  ', '  archive/'));
  expect(failure).toMatchObject({ kind: 'baseMisaligned', prefix: 'archive/' });
});
