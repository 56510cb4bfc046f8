import { DEFAULT_ACCEPTANCE, fileVerdictOf, verdictOf } from '@/engine';
import { manifestOf } from '../support/bytes';
import { ALGORITHMS, digestOf } from '../support/listDigests';
import { phone } from './harness';
import { actions, finished, MANIFEST, SHOOT, startCompare, store, withJobs } from './jobs';

withJobs();

test('an updated manifest follows a rename and a new file, and keeps the hash of a damaged one', async () => {
  const { z, ...rest } = SHOOT;
  const now = { ...rest, 'renamed/z': z, 'new.jpg': 'new' };
  phone.usb.put('Archive', now);
  phone.usb.put('', { 'old.sha256': MANIFEST });
  phone.usb.at('Archive/a.jpg').damage();
  const compared = await finished(
    startCompare(phone.usb.at('Archive'), phone.usb.at('old.sha256'))
  );
  const sorted = await finished(store.dispatch(actions.updateManifest(compared)));
  expect(sorted.changes.counts).toEqual({
    suspect: 1,
    added: 1,
    renamed: 1,
    edited: 0,
    deleted: 0
  });

  phone.choose(phone.usb.root);
  const { output } = await finished(
    store.dispatch(actions.writeUpdate(sorted, DEFAULT_ACCEPTANCE))
  );
  expect(phone.usb.text(output.displayName)).toBe(manifestOf(now));
  expect(phone.usb.text('old.sha256')).toBe(MANIFEST);
});

test.each(ALGORITHMS)('a download is checked against a pasted %s', async algorithm => {
  const content = SHOOT['day 1/b.mp4'];
  phone.internal.put('Download', { 'image.iso': content });
  await store.dispatch(actions.expectChecksum(digestOf(algorithm, content)));
  phone.choose(phone.internal.at('Download/image.iso'), phone.downloads);
  const job = await finished(store.dispatch(actions.pickFileToCheck()));
  expect(fileVerdictOf(job)).toBe('matches');

  await store.dispatch(actions.expectChecksum(digestOf(algorithm, 'other'), job.id));
  expect(fileVerdictOf(await finished(job.id))).toBe('differs');
});

test('a folder is held against an MD5 list in Kotlin', async () => {
  const lines = Object.entries(SHOOT).map(
    ([path, bytes]) => `${digestOf('MD5', bytes)}  ${path}\n`
  );
  phone.usb.put('', { 'Shoot.md5': lines.join('') });
  const job = await finished(startCompare(phone.card.at('Shoot'), phone.usb.at('Shoot.md5')));
  expect([verdictOf(job), phone.hashCalls > 0]).toEqual(['identical', true]);
});
