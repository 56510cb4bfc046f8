import { persistReducer, type PersistedState } from 'redux-persist';
import { isUnderWay, Signal } from '@/engine';
import type { Job } from '@/types';
import type { Platform } from '../ports';
import { jobsSlice, type JobsById } from '../state/jobs';
import type { HistoryTrouble } from '../state/session';
import { settingsSlice } from '../state/settings';
import { KEY_PREFIX } from './keys';
import { StoredJobs } from './storedJobs';
import type { StoredPages } from './storedPages';

interface Hooks {
  troubled(trouble: HistoryTrouble): void;
  damaged(jobIds: string[]): void;
  /** The jobs in memory, stored or not. */
  liveJobs(): Job[];
}

const SETTINGS_KEY = `${KEY_PREFIX}settings`;

const interrupted = (job: Job): Job =>
  isUnderWay(job) ? { ...job, state: 'paused', pausedBy: 'interruption' } : job;

function parseSettings(text: string | null): object {
  try {
    return { ...JSON.parse(text ?? '{}') };
  } catch (error) {
    console.warn('The stored settings are damaged, so the defaults are used', error);
    return {};
  }
}

/**
 * Connects redux-persist to the key-value store. Left to itself, redux-persist answers a failed or
 * slow read by storing the initial state, so here a read has no time-out and waits to be retried.
 */
export function createPersistence(platform: Platform, pages: StoredPages, hooks: Hooks) {
  const rows = platform.history;
  const storedJobs = new StoredJobs(rows, pages, hooks.liveJobs);
  const retried = new Signal();
  const failedSaves = new Map<string, () => Promise<void>>();

  async function readUntilDone(read: () => Promise<object>): Promise<PersistedState> {
    for (;;) {
      try {
        return (await read()) as PersistedState;
      } catch (error) {
        console.warn('Could not read the history', error);
        hooks.troubled('unread');
        await retried.wait();
        hooks.troubled(null);
      }
    }
  }

  function configFor<State>(
    key: string,
    read: () => Promise<object>,
    write: (state: State) => Promise<void>
  ) {
    let latest: State;
    async function save(state: State): Promise<void> {
      latest = state;
      try {
        await write(state);
        if (failedSaves.delete(key) && failedSaves.size === 0) hooks.troubled(null);
      } catch (error) {
        console.warn(`Could not store the ${key}`, error);
        failedSaves.set(key, () => save(latest));
        hooks.troubled('unsaved');
      }
    }
    const getItem = () => readUntilDone(read);
    return {
      key,
      timeout: 0,
      serialize: false,
      getStoredState: getItem,
      storage: {
        getItem,
        setItem: (_: string, state: State) => save(state),
        removeItem: () => Promise.reject(new Error('History is never purged'))
      }
    };
  }

  const jobs = configFor<{ byId: JobsById }>(
    'jobs',
    async () => {
      const loaded = Object.entries(await storedJobs.load(platform.notices));
      hooks.damaged([...storedJobs.damaged]);
      return { byId: Object.fromEntries(loaded.map(([id, job]) => [id, interrupted(job)])) };
    },
    ({ byId }) => storedJobs.save(byId)
  );
  const settings = configFor<object>(
    'settings',
    async () => parseSettings((await rows.multiGet([SETTINGS_KEY]))[0][1]),
    state => rows.multiSet([[SETTINGS_KEY, JSON.stringify({ ...state, _persist: undefined })]])
  );

  return {
    // Progress is stored once a second. Every other change to a job is flushed at once.
    jobs: persistReducer({ ...jobs, throttle: 1000 }, jobsSlice.reducer),
    settings: persistReducer(settings, settingsSlice.reducer),
    sweep: () =>
      storedJobs.sweepNow().catch(error => console.warn('Could not free old results', error)),
    async removeDamaged(id: string): Promise<void> {
      await storedJobs.removeDamaged(id);
      hooks.damaged([...storedJobs.damaged]);
    },
    async retry(): Promise<void> {
      retried.fire();
      for (const save of [...failedSaves.values()]) await save();
    }
  };
}
