import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodeHasher } from '../../cli/node/hasher';
import { nodeStorage } from '../../cli/node/storage';
import { Threads } from '../../cli/node/threads';
import { storageContract } from '../contract/storage';
import { BUILT, realFolder } from '../support/disk';

const threads = new Threads(join(BUILT, 'worker.js'));
afterAll(() => Promise.all(threads.all.map(thread => thread.stop())));

storageContract('Node', files => {
  const root = realFolder(files);
  return {
    storage: nodeStorage(threads),
    hasher: nodeHasher(threads),
    root,
    createFile(name) {
      writeFileSync(join(root, name), '');
      return `${root}/./${name}`;
    },
    remove: path => rmSync(join(root, path), { recursive: true }),
    unplug: () => rmSync(root, { recursive: true })
  };
});
