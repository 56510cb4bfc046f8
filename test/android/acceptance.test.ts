import { execFileSync } from 'node:child_process';
import { manifestOf, noise, sha256 } from '../support/bytes';
import { realFolder } from '../support/disk';
import {
  compare,
  hash,
  hashUpTo,
  labels,
  openTab,
  pick,
  screen,
  see,
  standingIs,
  tap,
  withApp
} from './app';
import { eventually, phone, pressInShade } from './harness';

withApp();

const SMALL = { 'a.txt': 'hello\n', 'sub/b.bin': '' };
const SHOOT = { '1.jpg': 'one', '2.jpg': 'two', '3.jpg': 'three', 'raw/4.cr3': 'four' };
const [GREEN, ORANGE, RED] = ['#047857', '#B45309', '#C81E1E'];

const summary = () => labels('radio', /^[A-Z][a-z ]+ \d+$/).join(', ');

/** Waits until the tree's files that do not match are these, as [name, colour of the status]. */
const differencesAre = expected =>
  eventually(() => {
    const rows = screen().queryAllByRole('button', {
      name: /^[^,]+, (Left only|Right only|Different|Error)(, |$)/
    });
    const shown = rows.map(row => {
      const [name, status] = row.props.accessibilityLabel.split(', ');
      const [word] = row.queryAll(({ children }) => children[0] === status);
      return [name, Object.assign({}, ...word.props.style.flat(Infinity)).color];
    });
    expect(shown).toEqual(expected);
  });

describe('acceptance', () => {
  test('1. Hash output, and 2. Desktop compatibility', async () => {
    phone.card.put('Small', SMALL);
    phone.launch();
    await hash(phone.card.at('Small'), phone.usb.root);
    await standingIs('Completed');
    expect(phone.usb.text('Small.sha256')).toMatch(
      /^5891b5b522d5df08[0-9a-f]{48} {2}a\.txt\ne3b0c442[0-9a-f]{56} {2}sub\/b\.bin\n$/
    );

    await tap('Share output');
    await eventually(() => expect(phone.shared).toHaveLength(1));
    const [{ name, text }] = phone.shared;
    const cwd = realFolder({ ...SMALL, [name]: text });
    const report = execFileSync('sha256sum', ['--strict', '-c', 'Small.sha256'], { cwd });
    expect(String(report)).toBe('a.txt: OK\nsub/b.bin: OK\n');
  });

  test('3. Identical folders', async () => {
    phone.card.put('Shoot', SHOOT);
    phone.usb.put('Copy', SHOOT);
    phone.launch();
    await compare(phone.card.at('Shoot'), phone.usb.at('Copy'));
    await standingIs('Identical');
    expect(summary()).toBe('Matching 4, Left only 0, Right only 0, Different 0, Errors 0');
    screen().getByRole('radio', { name: 'Differences only', checked: true });
    await see('No differences.');
  });

  test('4. Mixed differences', async () => {
    phone.card.put('Shoot', SHOOT);
    phone.usb.put('Copy', { ...SHOOT, '3.jpg': 'thref', '5.jpg': 'five' });
    phone.usb.remove('Copy/1.jpg');
    phone.launch();
    await compare(phone.card.at('Shoot'), phone.usb.at('Copy'));
    await standingIs('3 differences');
    await differencesAre([
      ['1.jpg', GREEN],
      ['3.jpg', RED],
      ['5.jpg', ORANGE]
    ]);
  });

  test('5. Folder against manifest', async () => {
    phone.usb.put('', { 'Small.sha256': manifestOf(SMALL) });
    phone.card.put('Small', { ...SMALL, 'a.txt': 'jello\n' });
    phone.launch();
    await compare(phone.usb.at('Small.sha256'), phone.card.at('Small'));
    await standingIs(/^1 difference/);
    await differencesAre([['a.txt', RED]]);

    await tap(/^a\.txt, Different/);
    for (const content of ['hello\n', 'jello\n'])
      await see(sha256(content).match(/.{8}/g).join(' '));
  });

  test('6. Malformed lines', async () => {
    phone.usb.put('', { 'Shoot.sha256': manifestOf(SHOOT).replace(/^(.*\n){2}/, '$&xyz bad\n') });
    phone.card.put('Shoot', SHOOT);
    phone.launch();
    await compare(phone.usb.at('Shoot.sha256'), phone.card.at('Shoot'));
    await standingIs(/^Not proven/);
    await see(/line 3 is not a checksum line/);
    expect(summary()).toMatch(/^Matching 4, Left only 0, Right only 0, Different 0/);
  });

  test('7. Pause and resume', async () => {
    // 64 different views of one buffer make 2 GiB.
    const size = 32 * 1024 * 1024;
    const footage = noise(size + 100);
    const clips = Object.fromEntries(
      Array.from({ length: 64 }, (_, at) => [`${at + 10}.mp4`, footage.subarray(at, at + size)])
    );
    const gate = await hashUpTo(clips, '10.mp4');
    await pressInShade('Pause');
    await standingIs('Pausing…');
    const opened = () => phone.resolver.calls.filter(call => /^open.*mp4$/.test(call)).length;
    const inFlight = opened();
    gate.release();
    await standingIs('Paused');
    await see(`${inFlight} of 64`);
    await eventually(() => expect(phone.app.awake).toBe(false));
    expect([opened(), inFlight < 64]).toEqual([inFlight, true]);

    await pressInShade('Resume');
    await standingIs('Completed');
    expect(phone.card.text('Shoot.sha256')).toBe(manifestOf(clips));
    expect(opened()).toBe(64);
  });

  test('8. Process death', async () => {
    const gate = await hashUpTo(SHOOT, '3.jpg');
    await eventually(() =>
      expect([...phone.database.rows.values()].join()).toContain('"cursor":"2.jpg"')
    );
    await phone.kill();
    gate.release();

    phone.launch();
    await openTab('/jobs');
    await tap(/^Shoot, Hash.*, Paused/);
    await tap('Resume');
    await standingIs('Completed');
    expect(phone.card.text('Shoot.sha256')).toBe(manifestOf(SHOOT));
    expect(phone.resolver.calls.filter(call => call === 'open:r Shoot/1.jpg')).toHaveLength(1);
  });

  test('9. Storage removal', async () => {
    const gate = await hashUpTo(SHOOT, '2.jpg');
    phone.usb.mounted = false;
    gate.release();
    await standingIs('Storage no longer available');
    await see('Failed');
    expect(labels('button', /^Resume$/)).toEqual([]);

    phone.usb.mounted = true;
    await tap('Resume');
    await standingIs('Completed');
    expect(phone.card.text('Shoot.sha256')).toBe(manifestOf(SHOOT));
  });

  // `.ci/android-package.js` checks that the package has no internet permission.
  test('10. Clean install', async () => {
    phone.launch();
    await openTab('/jobs');
    expect(await see('No jobs yet — start on Hash or Compare.')).toBeDefined();
  });

  test('11. Output inside the source', async () => {
    phone.card.put('Shoot', SHOOT);
    phone.launch();
    await hash(phone.card.at('Shoot'), phone.card.at('Shoot'));
    await standingIs('Completed');
    expect(phone.card.text('Shoot/Shoot.sha256')).toBe(manifestOf(SHOOT));
  });
});

describe('media location', () => {
  beforeEach(() => {
    phone.card.put('Shoot', { 'photo.jpg': 'GPS=48.85' });
    phone.usb.put('Copy', { 'photo.jpg': 'GPS=00.00' });
    phone.card.at('Shoot/photo.jpg').geotag = phone.usb.at('Copy/photo.jpg').geotag = [4, 9];
    phone.mediaLocation.granted = false;
    phone.launch();
  });

  test('is explained and asked for, so that a geotagged photo has its true hash', async () => {
    await hash(phone.card.at('Shoot'), phone.usb.root);
    await see('Read photos unaltered');
    expect(phone.mediaLocation.dialogs).toBe(0);
    await tap('Continue');
    await standingIs('Completed');
    expect(phone.usb.text('Shoot.sha256')).toContain(sha256('GPS=48.85'));
  });

  test('once refused, starts nothing unasked and never gives "Identical"', async () => {
    phone.mediaLocation.userAllows = false;
    await compare(phone.card.at('Shoot'), phone.usb.at('Copy'));
    await tap('Continue');
    await see('Hashes may be wrong');
    expect(phone.resolver.calls.filter(call => call.startsWith('open'))).toEqual([]);

    await tap('Go on without it');
    await standingIs('Not proven');
    await see(/Photo and video hashes may be wrong/);
    await pick('Export report', phone.usb.root, 'Saved as Shoot and Copy report.txt');
    expect(phone.usb.text('Shoot and Copy report.txt')).toContain('hashes may be wrong');
  });
});

test('with notifications denied, the job runs and a banner says what is lost', async () => {
  Object.assign(phone.notifications, { granted: false, userAllows: false });
  const gate = await hashUpTo(SHOOT, '1.jpg');
  await see(/progress will not be shown outside the app/);
  expect(phone.app).toMatchObject({ awake: true, serviceStarts: 1 });
  gate.release();
  await standingIs('Completed');
});

test('a second job is offered the queue, and runs next under the same service', async () => {
  phone.card.put('Small', SMALL);
  const gate = await hashUpTo(SHOOT, '1.jpg');
  await tap('Close');
  await hash(phone.card.at('Small'), phone.card.root);
  await tap('Add to queue');
  await standingIs('Queued');
  expect(phone.resolver.calls).not.toContain('list Small');

  phone.app.setInFront(false);
  gate.release();
  await eventually(() => expect(phone.card.text('Small.sha256')).toBe(manifestOf(SMALL)));
  expect(phone.app.serviceStarts).toBe(1);
});

test('Back in a picker keeps the choice, and a tap on the result opens it from a cold start', async () => {
  phone.card.put('Small', SMALL);
  phone.launch();
  await pick('Pick source folder', phone.card.at('Small'));
  phone.choose(null);
  await tap('Pick source folder');
  await eventually(() => expect(phone.choices).toEqual([]));
  await pick('Create output file', phone.usb.root, 'Small.sha256');
  await tap('Compute hashes');
  await eventually(() => expect(phone.visible).toMatchObject([{ body: 'Completed' }]));

  await phone.kill();
  phone.visible[0].tap();
  await standingIs('Completed');
});
