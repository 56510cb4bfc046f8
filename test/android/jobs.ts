import { manifestOf, noise } from '../support/bytes';
import { eventually, phone, pressInShade, withPhone } from './harness';

// Whole jobs through the real store and adapters, with no screen mounted.

export let store;
export let actions;

export const SHOOT = {
  'a.jpg': 'a',
  'day 1/b.mp4': noise(2_500_000),
  'day 1/raw/c.cr3': 'c',
  z: 'z'
};
export const MANIFEST = manifestOf(SHOOT);

export const jobs = () => actions.selectJobs(store.getState());
export const jobBecomes = expected => eventually(() => expect(jobs()[0]).toMatchObject(expected));
export const calls = (kind: string) =>
  phone.resolver.calls.filter(call => call.startsWith(kind)).sort();

export const phoneRests = () =>
  eventually(() => expect([phone.app.service, phone.app.awake]).toEqual([null, false]));

/** Waits for the job that an action started, and gives its record. */
export async function finished(started) {
  const id = await started;
  const job = () => actions.selectJob(store.getState(), id);
  await eventually(() => expect(job()).toMatchObject({ state: 'completed', failure: null }));
  await phoneRests();
  return job();
}

export async function launch() {
  phone.launch();
  await eventually(() => expect(actions.selectReady(store.getState())).toBe(true));
}

/** Starts each test with a shoot on the card and the app open. */
export function withJobs() {
  withPhone(() => {
    ({ store } = jest.requireActual('@/appStore'));
    actions = jest.requireActual('@/store');
  });

  beforeEach(() => {
    phone.card.put('Shoot', SHOOT);
    return launch();
  });
}

export async function pickForHash(output = phone.usb.root, provider = phone.external) {
  phone.choose(phone.card.at('Shoot'));
  await store.dispatch(actions.pickSource());
  phone.choose(output, provider);
  await store.dispatch(actions.createOutput());
}

export const startHash = (...output) =>
  pickForHash(...output).then(() => store.dispatch(actions.startHash()));

export async function startCompare(left, right, rightProvider = phone.external) {
  phone.choose(left);
  await store.dispatch(actions.pickSide('left'));
  store.dispatch(
    actions.sideChanged({ side: 'right', kind: right.children ? 'folder' : 'manifest' })
  );
  phone.choose(right, rightProvider);
  await store.dispatch(actions.pickSide('right'));
  // As a user would who does not know that two apps can show one folder.
  const stopAnswering = store.subscribe(() => {
    if (store.getState().session.prompt?.kind === 'differentPlaces')
      store.dispatch(actions.answerPrompt('yes'));
  });
  return store.dispatch(actions.startCompare()).finally(stopAnswering);
}

/** Starts a hash job, and leaves the app while the first file is being read. */
export async function leaveDuringHash() {
  const gate = phone.card.at('Shoot/a.jpg').hold();
  await startHash();
  await eventually(() => expect(gate.reached).toBe(true));
  phone.app.setInFront(false);
  return gate;
}

export async function pauseAndKill() {
  const gate = await leaveDuringHash();
  await pressInShade('Pause');
  await eventually(() => expect(phone.visible[0].body).toContain('Pausing'));
  gate.release();
  await phoneRests();
  await phone.kill();
}
