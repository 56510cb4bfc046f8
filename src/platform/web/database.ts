import { createStore, delMany, getMany, keys, setMany, type UseStore } from 'idb-keyval';
import type { KeyValueStore } from '@/store/ports';

// Each tab would save its own copy of the history over the other's, so one tab holds this lock for
// as long as it lives and any other waits its turn.
const onlyTab = new Promise<void>(granted => {
  void navigator.locks.request('samesum', () => {
    granted();
    return new Promise<never>(() => {});
  });
});

export function openTable(name: string): UseStore {
  const table = createStore(`samesum-${name}`, name);
  return (mode, work) => onlyTab.then(() => table(mode, work));
}

const rows = openTable('history');

export const history: KeyValueStore = {
  getAllKeys: () => keys<string>(rows),
  async multiGet(wanted) {
    const values = await getMany<string | undefined>(wanted, rows);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: changed => setMany(changed, rows),
  multiRemove: unwanted => delMany(unwanted, rows)
};
