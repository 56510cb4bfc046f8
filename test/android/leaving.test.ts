import { eventually, phone } from './harness';
import {
  actions,
  finished,
  jobBecomes,
  jobs,
  MANIFEST,
  phoneRests,
  SHOOT,
  startCompare,
  startHash,
  store,
  withJobs
} from './jobs';

// The user leaves the app at the first write, then at the second, and so on. With no service running,
// that stops every timer.

withJobs();

afterEach(() => jest.restoreAllMocks());

/** `prepare` gives the action that writes the output, and resolves once that has ended. */
async function sweep(whole: RegExp | string, prepare) {
  for (let leaveAt = 1; ; leaveAt++) {
    phone.app.setInFront(true);
    const output = phone.usb.make(`output ${leaveAt}`, false);
    const write = await prepare(output);

    // Every step now seems long, so the engine waits for a new task after each.
    let now = performance.now();
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 30));
    const earlier = [];
    output.beforeWrite = () => {
      if (earlier.push(String(output.bytes)) === leaveAt) phone.app.setInFront(false);
    };
    await write();
    await phoneRests();
    clock.mockRestore();

    expect(String(output.bytes)).toMatch(whole);
    for (const text of earlier) expect(text).toMatch(/^($|# incomplete|UNFINISHED)/);
    if (leaveAt >= earlier.length) return expect(leaveAt).toBeGreaterThan(1);
  }
}

async function hashHeldAtFirstFile(output) {
  const gate = phone.card.at('Shoot/a.jpg').hold();
  const id = await startHash(output);
  await eventually(() => expect(gate.reached).toBe(true));
  return { id, gate };
}

test('a manifest is finished', () =>
  sweep(MANIFEST, async output => {
    const { id, gate } = await hashHeldAtFirstFile(output);
    return () => {
      gate.release();
      return finished(id);
    };
  }));

test('the cancel of a paused job is finished', () =>
  sweep(/^\w{64} {2}a\.jpg\n# incomplete: .*\n$/, async output => {
    const { id, gate } = await hashHeldAtFirstFile(output);
    await store.dispatch(actions.pauseJob(id));
    gate.release();
    await jobBecomes({ id, state: 'paused' });
    await phoneRests();
    return () => {
      void store.dispatch(actions.cancelJob(id));
      return jobBecomes({ id, state: 'cancelled', outputState: 'partial' });
    };
  }));

test('an exported report is finished', async () => {
  phone.usb.put('Copy', { ...SHOOT, 'zz last': '' });
  await finished(startCompare(phone.card.at('Shoot'), phone.usb.at('Copy')));
  await sweep('zz last', output => async () => {
    phone.choose(output);
    expect(await store.dispatch(actions.exportReport(jobs()[0]))).not.toBeNull();
  });
});
