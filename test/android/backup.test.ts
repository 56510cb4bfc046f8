import { backupVerdictOf, countedBackups } from '@/engine';
import { noise } from '../support/bytes';
import { eventually, phone } from './harness';
import { actions, calls, finished, launch, SHOOT, store, withJobs } from './jobs';

withJobs();

const LIBRARY = Object.fromEntries(
  Object.values(SHOOT).map((content, at) => [`2026/${at}`, content])
);

async function check(backup, provider = phone.external) {
  phone.choose(phone.card.at('Shoot'));
  await store.dispatch(actions.pickOriginal());
  phone.choose(backup, provider);
  await store.dispatch(actions.pickBackup());
  return finished(store.dispatch(actions.startBackupCheck()));
}

test('a card is found under other names, and a later stranger of one size is not read whole', async () => {
  phone.usb.put('Library', { ...LIBRARY, '2027/other.mp4': noise(2_500_000).reverse() });
  const beforeRead = (phone.usb.at('Library/2027/other.mp4').beforeRead = jest.fn());
  const job = await check(phone.usb.at('Library'));
  expect(backupVerdictOf(job)).toBe('backedUp');
  expect(job.summary.backups).toMatchObject([{ found: 4, reading: { fromDrive: true } }]);
  expect(beforeRead).toHaveBeenCalledTimes(1);
});

test("a copy that is whole only in the system's cache is missing", async () => {
  phone.usb.put('Library', LIBRARY);
  phone.usb.at('Library/2026/1').damage();
  const job = await check(phone.usb.at('Library'));
  expect([backupVerdictOf(job), job.summary.missing.files]).toEqual(['missing', 1]);
});

test('a backup is added after a restart, with the card and the first backup unplugged', async () => {
  for (const volume of [phone.usb, phone.internal]) volume.put('Library', LIBRARY);
  const { id } = await check(phone.usb.at('Library'));
  await phone.kill();
  phone.card.mounted = phone.usb.mounted = false;
  await launch();

  phone.choose(phone.internal.at('Library'));
  const job = await finished(
    store.dispatch(actions.addBackup(actions.selectJob(store.getState(), id)))
  );
  expect([backupVerdictOf(job), countedBackups(job)]).toEqual(['backedUp', 2]);
});

test("a drive that takes the card's place in the one port is another drive", async () => {
  for (const volume of [phone.usb, phone.internal]) volume.put('Library', LIBRARY);
  phone.card.partition = phone.usb.partition;
  phone.usb.mounted = false;
  const first = await check(phone.internal.at('Library'));
  [phone.card.mounted, phone.usb.mounted] = [false, true];

  phone.choose(phone.usb.at('Library'));
  expect(countedBackups(await finished(store.dispatch(actions.addBackup(first))))).toBe(2);
});

test.each([
  ["the card's own volume", 'card'],
  ['another partition of its drive', 'usb']
])('a backup on %s would be formatted with it', async (_, volume) => {
  phone.card.partition = '8,98';
  phone[volume].put('Library', LIBRARY);
  const job = await check(phone[volume].at('Library'));
  expect(backupVerdictOf(job)).toBe('inconclusive');
  expect(job.notices).toContainEqual({ kind: 'onOriginalDrive', name: 'Library' });
});

test('a card is not found in its own root', async () => {
  expect((await check(phone.card.root)).summary.missing.files).toBe(4);
  expect(calls('open')).toHaveLength(4);
});

test.each([
  ['a cloud drive', 'backedUp', () => [phone.remote.at('Library'), phone.cloud]],
  ["another app's view of the card", 'missing', () => [phone.card.root, phone.fileManager]]
])('%s that the user calls a separate drive is %s', async (_, verdict, backup) => {
  phone.remote.put('Library', LIBRARY);
  phone.fileManager.pipes = false;
  const job = check(...backup());
  await eventually(() => expect(store.getState().session.prompt.kind).toBe('separateDrives'));
  store.dispatch(actions.answerPrompt('yes'));
  expect(backupVerdictOf(await job)).toBe(verdict);
});
