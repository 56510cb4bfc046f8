import { isUnderWay } from '@/engine';
import * as app from '@/store';
import { StoredPages } from '@/store/history/storedPages';
import { memoryPlatform } from '../standins/platform';
import { resultsOf } from './jobs';

/** Makes time virtual, and collects what the app logs, for every test of a file. */
export function useVirtualTime() {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
}

export async function until(condition) {
  for (let waited = 0; !condition(); waited++) {
    if (waited > 100_000) throw new Error(`Stuck waiting for ${condition}`);
    await jest.advanceTimersByTimeAsync(20);
  }
}

export const wait = ms => jest.advanceTimersByTimeAsync(ms);
export const delay = ms => new Promise(resolve => setTimeout(resolve, ms));
export const forever = () => new Promise(() => {});

/** Starts the real store, as a new process would, on drives and a history that may be older. */
export function boot(device) {
  const platform = memoryPlatform(device);
  const store = app.createAppStore({ platform, deviceLanguage: 'en' });
  const state = store.getState;
  const job = id => app.selectJob(state(), id);
  const prompts = [];

  /** Dispatches, and gives each prompt the next answer, then 'yes'. */
  async function act(action, ...answers) {
    let outcome;
    void Promise.resolve(store.dispatch(action)).then(value => (outcome = { value }));
    await until(() => {
      const { prompt } = state().session;
      if (prompt) prompts.push(prompt);
      if (prompt) store.dispatch(app.answerPrompt(answers.shift() ?? 'yes'));
      return outcome;
    });
    return outcome.value;
  }

  function hash(source, output, draft = {}, ...answers) {
    store.dispatch(app.hashDraftChanged({ source, output, ...draft }));
    return act(app.startHash(), ...answers);
  }

  function compare(left, right, ...answers) {
    for (const [side, ref] of Object.entries({ left, right })) {
      const kind = ref.uri.endsWith('.sha256') ? 'manifest' : 'folder';
      store.dispatch(app.sideChanged({ side, kind, [kind]: ref }));
    }
    return act(app.startCompare(), ...answers);
  }

  async function ended(started) {
    const id = await started;
    await until(() => !isUnderWay(job(id)));
    await wait(50);
    return job(id);
  }

  /** A job's results as they are stored, not as they are held in memory. */
  const storedResults = id => act(() => resultsOf(job(id), new StoredPages(platform.history)));

  async function rows() {
    await wait(50);
    await until(() => !app.selectRowsLoading(state()));
    const { length, at } = app.selectRows(state());
    return Array.from({ length }, (_, index) => at(index));
  }

  const jobs = () => app.selectJobs(state());
  return {
    ...platform,
    store,
    state,
    job,
    jobs,
    prompts,
    act,
    hash,
    compare,
    ended,
    storedResults,
    rows
  };
}

export async function launch(device) {
  const phone = boot(device);
  await until(() => app.selectReady(phone.state()));
  return phone;
}
