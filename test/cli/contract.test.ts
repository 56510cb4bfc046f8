import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodeHasher } from '../../cli/node/hasher';
import { nodeStorage } from '../../cli/node/storage';
import { storageContract } from '../contract/storage';
import { realFolder, startThreads } from '../support/disk';

const threads = startThreads();

storageContract('Node', files => {
  const root = realFolder(files);
  return {
    storage: nodeStorage(threads, true),
    hasher: nodeHasher(threads, true),
    root,
    createFile(name) {
      writeFileSync(join(root, name), '');
      return `${root}/./${name}`;
    },
    remove: path => rmSync(join(root, path), { recursive: true }),
    unplug: () => rmSync(root, { recursive: true })
  };
});
