import { screenWords } from '@/lang/screens';
import { sha256 } from '../support/bytes';
import {
  compare,
  hashUpTo,
  hold,
  labels,
  openTab,
  pick,
  screen,
  see,
  standingIs,
  tap,
  tapAt,
  type,
  withApp
} from './app';
import { eventually, phone } from './harness';

withApp();

const t = screenWords.en;
const SHOOT = { '1.jpg': 'one', '2.jpg': 'two', 'raw/3.cr3': 'three' };

function compareWith(copy, names = ['Shoot', 'Copy']) {
  phone.card.put(names[0], SHOOT);
  phone.usb.put(names[1], copy);
  phone.launch();
  return compare(phone.card.at(names[0]), phone.usb.at(names[1]));
}

test('a double tap on Resume does not pause again', async () => {
  const gate = await hashUpTo({ 0: Buffer.alloc(2e6), ...SHOOT }, '0');
  await tap('Pause');
  gate.release();
  await standingIs(/Paused/);
  const next = phone.usb.at('Shoot/1.jpg').hold();
  await tapAt(1000, 'Resume');
  await eventually(() => expect(next.reached).toBe(true));
  await tapAt(1150, 'Pause');
  expect(screen().queryAllByText(/Pausing/)).toEqual([]);
  await tapAt(3000, 'Pause');
  await see(/Pausing/);
});

test('no percentage shows while a folder is still being listed', async () => {
  await hashUpTo(SHOOT, 'raw');
  await see('Counting files…');
  expect(screen().queryAllByText(/%/)).toEqual([]);
  expect(phone.visible[0].progress.indeterminate).toBe(true);
});

test('a search during a job does not rule out files that it has not reached', async () => {
  const gate = phone.card.make('Shoot/raw/3.cr3', false).hold();
  await compareWith(SHOOT);
  await tap(/^Search/);
  await type(/^Search/, 'cr3');
  await see('No path matches so far.');
  gate.release();
  await eventually(() => expect(labels('button', /3\.cr3, Match/)).toHaveLength(1));
});

test('a deleted job comes back with Undo, and computes the hashes that it skipped', async () => {
  await compareWith({ ...SHOOT, '2.jpg': 'longer' });
  await standingIs('1 difference');
  await openTab('/jobs');
  await hold(/^Shoot.*1 difference$/);
  await tap('Delete');
  await see(/^No jobs yet/);
  await tap('Undo');
  await tap(/^Shoot.*1 difference$/);
  await tap('2.jpg, Different');
  await tap('Compute hashes');
  await eventually(() => expect(labels('button', /^Copy left hash/)).toHaveLength(1));
});

test('a label names the job, its row and its report', async () => {
  await compareWith(SHOOT);
  await standingIs('Identical');
  await tap('Label this job');
  await type('Label', 'Wedding, card 3');
  await tap('Save');
  await see('Wedding, card 3');
  phone.choose(phone.internal.root);
  await tap(/^Share/);
  await tap('Save as text');
  await eventually(() => expect([...phone.internal.root.children.keys()][0]).toMatch('card 3'));
  await openTab('/jobs');
  await eventually(() => expect(labels('button', /^Wedding, card 3, /)).toHaveLength(1));
});

test('long twin names are whole in Jobs, and a damaged record shows as damaged', async () => {
  const names = ['A', 'B'].map(card => `2024-06-15 Wedding Card ${card} Canon R5 originals backup`);
  await compareWith(SHOOT, names);
  await standingIs('Identical');
  await openTab('/jobs');
  expect((await see(new RegExp(names.join('.*')))).props.numberOfLines).toBeUndefined();

  await phone.kill();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const key = [...phone.database.rows.keys()].find(each => each.includes(':job:'));
  phone.database.rows.set(key, '{}');
  phone.launch();
  await openTab('/jobs');
  await see('Damaged job');
  await tap('Delete record');
  await eventually(() => expect(phone.database.rows.has(key)).toBe(false));
  warn.mockRestore();
});

test('a backup on another drive is checked with no question about drives', async () => {
  phone.card.put('Shoot', SHOOT);
  phone.usb.put('Library/Day 3', SHOOT);
  phone.launch();
  await openTab('/compare');
  await tap(new RegExp(`^${t.compare.backup.label}`));
  await pick(t.backupCheck.pickOriginal, phone.card.at('Shoot'));
  await pick(t.backupCheck.add, phone.usb.at('Library'));
  await tap('Check');
  await standingIs('Backed up');
});

test('one file is held against the checksum on the clipboard', async () => {
  phone.usb.put('', { 'image.iso': 'image' });
  phone.clipboard = sha256('image').toUpperCase();
  phone.launch();
  await openTab('/compare');
  await tap(new RegExp(`^${t.compare.oneFile.label}`));
  await pick('Pick a file', phone.usb.at('image.iso'));
  await tap(t.oneFile.paste);
  await see('Read as SHA-256');
  await tap(t.oneFile.use);
  await standingIs('Matches');
});
