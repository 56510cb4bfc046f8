import fc from 'fast-check';
import { isFinished, isUnderWay } from '@/engine';
import * as app from '@/store';
import { delay, forever, launch, until, useVirtualTime, wait } from '../support/app';
import { SEEDED } from '../support/arbitraries';
import { manifestOf, manyFiles } from '../support/bytes';

useVirtualTime();

const FILES = manyFiles(12);

/** A phone whose card takes a few seconds to read. */
async function slowPhone() {
  const phone = await launch();
  phone.storage.before = (operation, uri) =>
    operation === 'read' && uri.startsWith('sd/') && delay(500);
  const card = phone.storage.folder('sd/card', FILES);
  const start = (name, ...answers) =>
    phone.hash(card, phone.storage.file(`usb/${name}.sha256`), {}, ...answers);
  return { ...phone, card, start };
}

test('a second job is offered a place in the queue, and runs after the first', async () => {
  const { start, prompts, job, jobs, ended, service } = await slowPhone();
  const first = await start('a');
  expect(await start('b', 'no')).toBeNull();
  const second = await start('b');
  expect(prompts).toEqual([{ kind: 'queue' }, { kind: 'queue' }]);
  expect(jobs().map(({ state }) => state)).toEqual(['running', 'queued']);
  const stop = jest.spyOn(service, 'stop');
  await ended(second);
  expect([job(first).state, job(second).state]).toEqual(['completed', 'completed']);
  expect(stop).toHaveBeenCalledTimes(1);
  expect(service.announced.map(({ jobId }) => jobId)).toEqual([first, second]);
});

test('the notification pauses and resumes, and a changed line ending waits for the next job', async () => {
  const { start, service, ended, act, storage } = await slowPhone();
  const id = await start('a');
  await service.tap(id, 'pause');
  expect(service.shown.body).toMatch(/^Pausing…/);
  expect(await ended(id)).toMatchObject({ state: 'paused', filesDone: 1 });
  expect(service.shown).toMatchObject({
    working: false,
    actions: [{ action: 'resume' }, { action: 'cancel' }]
  });
  await act(app.settingsChanged({ lineEnding: 'CRLF' }));
  await service.tap(id, 'resume');
  await ended(id);
  expect(storage.text('usb/a.sha256')).toBe(manifestOf(FILES));
  expect(service.shown).toBeNull();
});

test('the time limit pauses the queue too', async () => {
  const { start, service, ended, jobs } = await slowPhone();
  const id = await start('a');
  await start('b');
  await service.tap(id, 'timeLimit');
  await ended(id);
  expect(jobs()).toMatchObject(Array(2).fill({ state: 'paused', pausedBy: 'timeLimit' }));
});

test('cancelling a paused job writes its partial manifest, unless a newer one is there', async () => {
  const { start, act, ended, storage } = await slowPhone();
  const pause = async id => (await act(app.pauseJob(id)), (await ended(id)).id);
  await act(app.cancelJob(await pause(await start('a'))));
  expect(storage.text('usb/a.sha256')).toMatch(
    /^\w{64} .*\n# incomplete: the job was cancelled\n$/
  );

  const older = await pause(await start('b'));
  await ended(start('b'));
  await act(app.cancelJob(older));
  expect(storage.text('usb/b.sha256')).toBe(manifestOf(FILES));
});

test('cancelling marks a manifest that a pulled cable cut short', async () => {
  const { storage, hash, ended, act } = await launch();
  storage.seeks = false;
  let appends = 0;
  storage.before = operation =>
    void (operation === 'append' && ++appends === 3 && storage.unplugged.add('usb'));
  const { id } = await ended(
    hash(storage.folder('sd/card', manyFiles(1200)), storage.file('usb/out'))
  );
  expect(storage.text('usb/out')).toBe(manifestOf(manyFiles(500)));
  storage.unplugged.clear();
  await act(app.cancelJob(id));
  expect(storage.text('usb/out')).toMatch(/# incomplete: the job was cancelled\n$/);
});

test('an output that changed during a pause is replaced only after a yes', async () => {
  const { start, service, ended, act, storage, prompts } = await slowPhone();
  const id = await start('a');
  await service.tap(id, 'pause');
  await ended(id);
  storage.file('usb/a.sha256', 'precious');
  await service.tap(id, 'resume');
  expect((await ended(id)).failure.kind).toBe('outputChanged');
  expect(storage.text('usb/a.sha256')).toBe('precious');
  await act(app.resumeJob(id));
  expect([prompts[0].kind, (await ended(id)).state]).toEqual(['overwrite', 'completed']);
});

test.each(['describe', 'next', 'list'])(
  'a job whose storage stalls in %s can be cancelled',
  async stalled => {
    const { storage, compare, ended, act, card } = await slowPhone();
    storage.before = operation => operation === stalled && forever();
    const id = await compare(storage.file('usb/a.sha256', manifestOf(FILES)), card);
    await act(app.cancelJob(id));
    expect((await ended(id)).state).toBe('cancelled');
  }
);

test('deleting and clearing leave running, unfinished and pinned jobs, and every file', async () => {
  const { start, act, ended, jobs, storage } = await slowPhone();
  await ended(start('done'));
  const pinned = (await ended(start('pinned'))).id;
  await act(app.pinJob(pinned, true));
  const paused = await start('paused');
  await act(app.pauseJob(paused));
  await ended(paused);
  const running = await start('running');
  await act(app.deleteJob(running));
  await act(app.clearHistory());
  expect(jobs().map(({ id }) => id)).toEqual([running, pinned, paused]);
  expect(storage.text('usb/done.sha256')).toBe(manifestOf(FILES));
});

test('no storm of taps runs two jobs, leaves one stuck or spoils an output', () => {
  const tap = fc.tuple(
    fc.constantFrom('pause', 'resume', 'pause', 'resume', 'cancel', 'delete'),
    fc.nat(2),
    fc.boolean(),
    fc.constantFrom(null, 0, 30, 400)
  );
  return fc.assert(
    fc.asyncProperty(fc.array(tap, { maxLength: 25, size: 'max' }), async taps => {
      const { storage, store, service, jobs, hash, state } = await launch();
      const strays = [];
      storage.before = async (operation, uri) => {
        const running = app.selectRunningJob(state());
        if (operation === 'read' && uri.startsWith('sd/') && !uri.startsWith(running?.source.uri))
          strays.push(uri);
        await delay(20);
      };
      let mostRunning = 0;
      store.subscribe(() => {
        mostRunning = Math.max(mostRunning, jobs().filter(job => job.state === 'running').length);
        if (state().session.prompt) store.dispatch(app.answerPrompt('yes'));
      });
      const ids = [];
      for (const name of 'abc')
        ids.push(await hash(storage.folder(`sd/${name}`, FILES), storage.file(`usb/${name}`)));

      for (const [action, target, fromNotification, gap] of taps) {
        if (fromNotification && action !== 'delete') void service.tap(ids[target], action);
        else void store.dispatch(app[`${action}Job`](ids[target]));
        if (gap !== null) await wait(gap);
      }
      await wait(500);
      await until(() => !jobs().some(isUnderWay));
      for (const { id } of jobs()) void service.tap(id, 'resume');
      await until(() => jobs().every(isFinished));
      await wait(2000);

      expect({ mostRunning, strays, shown: service.shown }).toEqual({
        mostRunning: 1,
        strays: [],
        shown: null
      });
      for (const job of jobs()) {
        const text = storage.text(job.output.uri);
        if (job.state === 'completed') expect(text).toBe(manifestOf(FILES));
        else expect(text).toMatch(/^$|# incomplete: the job was cancelled\n$/);
      }
    }),
    { ...SEEDED, numRuns: 60 }
  );
});

test('the queue is listed in the order that it runs', async () => {
  const { start, jobs } = await slowPhone();
  const ids = [await start('a'), await start('b'), await start('c')];
  expect(jobs().map(({ id }) => id)).toEqual(ids);
});
