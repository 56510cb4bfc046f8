import { eventually, phone } from './harness';
import { actions, jobBecomes, MANIFEST, startHash, store, withJobs } from './jobs';

withJobs();

test('a full drive fails with its own message, and the job resumes once there is room', async () => {
  phone.usb.full = true;
  const id = await startHash();
  await jobBecomes({ state: 'failed', failure: { kind: 'diskFull' } });
  phone.usb.full = false;
  await store.dispatch(actions.resumeJob(id));
  await jobBecomes({ state: 'completed' });
  expect(phone.usb.text('Shoot.sha256')).toBe(MANIFEST);
});

describe.each([
  ['a drive', 'external', {}],
  ['a drive that cannot truncate', 'external', { rejectsTruncate: true }],
  ['a cloud drive', 'cloud', { pipes: false }],
  ['a cloud drive that cannot truncate', 'cloud', { pipes: false, rejectsTruncate: true }],
  ['a pipe', 'cloud', { pipes: true }],
  ['a pipe that cannot truncate', 'cloud', { pipes: true, rejectsTruncate: true }]
])('an output on %s', (_, name, manner) => {
  let output;

  function hashIntoIt() {
    output = (name === 'cloud' ? phone.remote : phone.usb).make('Shoot.sha256', false);
    return startHash(output, Object.assign(phone[name], manner));
  }

  test('gets the whole manifest and nothing else', async () => {
    await hashIntoIt();
    await jobBecomes({ state: 'completed' });
    expect(output.bytes.toString()).toBe(MANIFEST);
  });

  test('that is cut after a line is marked, or else its job says that it is not', async () => {
    const gate = phone.card.at('Shoot/z').hold();
    await hashIntoIt();
    await eventually(() => expect(gate.reached).toBe(true));
    output.store = bytes => {
      const cut = bytes.indexOf('c.cr3\n');
      output.bytes = cut < 0 ? bytes : bytes.subarray(0, cut + 6);
      output.volume.mounted = cut < 0;
    };
    gate.release();
    await jobBecomes({ state: 'failed', outputState: manner.pipes ? 'unmarked' : 'marked' });
    expect(output.bytes.toString().startsWith('# incomplete')).toBe(!manner.pipes);
  });
});
