import { configureStore, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { releaseUnusedPicks } from './actions/prompts';
import type { Services } from './actions/thunk';
import { createPersistence } from './history/persistence';
import { StoredPages } from './history/storedPages';
import type { StoreOptions } from './ports';
import { JobQueue } from './queue/jobQueue';
import { OpenResults } from './results/openResults';
import { draftsSlice } from './state/drafts';
import { jobChanged, jobSaved, jobsRemoved } from './state/jobs';
import { resultsSlice } from './state/results';
import type { RootState, StoreAccess } from './state/root';
import { selectJob } from './state/selectors';
import { sessionChanged, sessionSlice } from './state/session';

const needsFlush = isAnyOf(jobSaved, jobChanged, jobsRemoved);

export function createAppStore({ platform, deviceLanguage }: StoreOptions) {
  const access: StoreAccess = {
    get dispatch() {
      return store.dispatch;
    },
    getState: (): RootState => store.getState()
  };
  const flush = (): Promise<void> => persistor.flush();

  const pages = new StoredPages(platform.history);
  const persistence = createPersistence(platform, pages, {
    troubled: historyTrouble => void access.dispatch(sessionChanged({ historyTrouble })),
    jobExists: id => selectJob(access.getState(), id) !== undefined
  });
  const queue = new JobQueue(access, platform, pages, flush);
  const services: Services = {
    platform,
    pages,
    queue,
    retryHistory: persistence.retry,
    interaction: { busy: false }
  };

  const flushJobChanges: Middleware = () => next => action => {
    const result = next(action);
    if (needsFlush(action)) void flush();
    return result;
  };

  const store = configureStore({
    reducer: {
      jobs: persistence.jobs,
      settings: persistence.settings,
      drafts: draftsSlice.reducer,
      session: sessionSlice.reducer,
      results: resultsSlice.reducer
    },
    middleware: defaults =>
      // Both development checks walk the whole state, which may hold a million paths.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false
      }).concat(flushJobChanges),
    devTools: false
  });
  store.dispatch(sessionChanged({ deviceLanguage }));

  const results = new OpenResults(access, pages);
  store.subscribe(() => results.update());

  let markReady = () => {};
  const ready = new Promise<void>(resolve => (markReady = resolve));
  const persistor = persistStore(store, null, () => {
    markReady();
    void store.dispatch(releaseUnusedPicks());
  });
  platform.service.listen(event => ready.then(() => queue.handle(event)));

  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
