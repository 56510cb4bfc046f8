import { isUnderWay } from '@/engine';
import * as app from '@/store';
import { delay, forever, launch, until, useVirtualTime, wait } from '../support/app';
import { outcomeOf, SCENARIOS, WRITES } from './scenarios';

useVirtualTime();

/** These read no folder in path order, so their cursor makes this many steps at most. */
const LOGGED_AT_ONCE = {
  'manifest against manifest': 1,
  'backup check of a manifest': 1,
  'add a backup': 1,
  'save a check’s manifest': 1,
  'write the new manifest': 1,
  'check one file': 0
};

// SQLite writes a row whole or not at all. Job records rely on that; pages are torn all the same.
const canTear = target => !String(target).includes(':job:');

/** Runs a job until its write number `crashAt`, from which on nothing of that process returns. */
async function runUntilCrash(phone, action, crashAt, torn) {
  let writes = 0;
  let die;
  const death = new Promise(resolve => (die = resolve));
  const before = async (operation, target, tear) => {
    // Slow enough for progress to be stored several times on the way.
    if (operation === 'read') await delay(1300);
    if (WRITES.includes(operation) && writes++ === crashAt && torn && canTear(target)) tear?.();
    if (writes <= crashAt) return;
    die();
    await forever();
  };
  phone.storage.before = phone.history.before = before;
  await phone.act(dispatch => Promise.race([dispatch(action), death]));
  await until(() => writes > crashAt || !phone.jobs().some(isUnderWay));
  await wait(100);
  jest.clearAllTimers();
  phone.storage.before = phone.history.before = () => {};
  return writes > crashAt;
}

async function crashAndRecover(scenario, crashPoints, torn) {
  let phone = await launch();
  let action = await scenario(phone);
  await wait(3000);
  const older = phone.jobs().map(({ id }) => id);
  let job, crashed;
  for (const crashAt of crashPoints) {
    crashed = await runUntilCrash(phone, action, crashAt, torn);
    phone = await launch(phone);
    job = phone.jobs().find(({ id }) => !older.includes(id));
    if (!job) return { crashed, phone };
    expect(['paused', 'completed']).toContain(job.state);
    // Pages are stored before the counts that cover them.
    if (!torn && job.type !== 'file')
      expect(await phone.storedResults(job.id)).toHaveLength(job.filesDone);
    action = app.resumeJob(job.id);
  }
  await phone.act(action);
  return { crashed, phone, restored: job, outcome: await outcomeOf(phone, job.id) };
}

describe.each(SCENARIOS)('%s', (name, scenario) => {
  test.each([
    ['before each write', [], false],
    ['halfway through each write', [], true],
    ['before each write of a resumed run', [3], false]
  ])('ends as it would have after a crash %s', async (_, earlier, torn) => {
    const truth = (await crashAndRecover(scenario, [Infinity], false)).outcome;
    const cursors = new Set();
    for (let crashAt = 0, crashed = true; crashed; crashAt++) {
      const run = await crashAndRecover(scenario, [...earlier, crashAt], torn);
      ({ crashed } = run);
      // The first write is the job's record. A crash before it is done is one before the job began.
      if (!run.restored && crashAt === 0 && earlier.length === 0) continue;
      expect({ crashAt, ...run.outcome }).toEqual({ crashAt, ...truth });
      cursors.add(run.restored.cursor);
    }
    expect(cursors.size).toBeGreaterThan(LOGGED_AT_ONCE[name] ?? 2);
  });
});
