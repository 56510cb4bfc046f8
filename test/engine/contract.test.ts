import { storageContract } from '../contract/storage';
import { memoryHasher } from '../standins/memoryHasher';
import { MemoryStorage } from '../standins/memoryStorage';

storageContract('in memory', files => {
  const storage = new MemoryStorage();
  return {
    storage,
    hasher: memoryHasher(storage, { filesPerBatch: 3 }),
    root: storage.folder('usb/card', files).uri,
    createFile: name => storage.file(`usb/card/${name}`).uri,
    remove: path => storage.remove(`usb/card/${path}`),
    unplug: () => storage.unplugged.add('usb')
  };
});
