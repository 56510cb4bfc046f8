import { configureStore, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { WatchedStorage } from '@/engine';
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
import { sessionChanged, sessionSlice } from './state/session';

/** A cloud provider may have to download a file before it answers. */
const ACTION_LIMIT_MS = 20_000;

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
    damaged: damagedJobs => void access.dispatch(sessionChanged({ damagedJobs })),
    liveJobs() {
      const { jobs, session } = access.getState();
      return Object.values(jobs.byId).concat(session.deletedJob ?? []);
    }
  });
  const queue = new JobQueue(access, platform, pages, flush);
  const services: Services = {
    platform,
    pages,
    queue,
    storage: new WatchedStorage(platform.storage, () =>
      services.interaction.abandoned ? 0 : ACTION_LIMIT_MS
    ),
    history: persistence,
    interaction: { current: null }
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
