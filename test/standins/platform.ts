import { randomUUID } from 'node:crypto';
import { AsyncStorageStandIn } from './asyncStorage';
import { memoryHasher } from './memoryHasher';
import { MemoryStorage } from './memoryStorage';

/** The store's platform in one process. `picks` holds what the next pickers return. */
export function memoryPlatform({
  storage = new MemoryStorage(),
  history = new AsyncStorageStandIn(1024)
} = {}) {
  const pick = async () => documents.picks.shift() ?? null;
  const documents = {
    picks: [],
    suggestedNames: [],
    shared: [],
    kept: new Set(),
    pickFolder: pick,
    pickManifest: pick,
    create(name) {
      documents.suggestedNames.push(name);
      return pick();
    },
    createTemporary: async name => storage.file(`cache/${name}`),
    deliver: async () => {},
    share: async file =>
      void documents.shared.push({ name: file.displayName, text: storage.text(file.uri) }),
    sharePdf: async (name, text) => void documents.shared.push({ name, text }),
    keepOnly: async uris => void (documents.kept = uris)
  };

  const permissions = {
    mediaLocation: true,
    grantsMediaLocation: true,
    notifications: true,
    hasMediaLocation: async () => permissions.mediaLocation,
    requestMediaLocation: async () => (permissions.mediaLocation = permissions.grantsMediaLocation),
    requestNotifications: async () => permissions.notifications
  };

  const service = {
    shown: null,
    announced: [],
    show: async status => void (service.shown = status),
    stop: async () => void (service.shown = null),
    announce: async message => void service.announced.push(message),
    listen: handle => void (service.tap = (jobId, action) => handle({ jobId, action }))
  };

  return {
    storage,
    history,
    documents,
    permissions,
    service,
    accelerated: memoryHasher(storage),
    notices: [],
    newId: randomUUID
  };
}
