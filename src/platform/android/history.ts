import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/store/ports';

/** AsyncStorage treats an empty batch as an error. */
export const history: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: async keys => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  multiSet: async rows => (rows.length > 0 ? AsyncStorage.multiSet(rows) : undefined),
  multiRemove: async keys => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined)
};
