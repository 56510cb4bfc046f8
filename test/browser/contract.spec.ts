import { join } from 'node:path';
import { storageContract } from '../contract/storage';
import { test } from './contract/host';
import { expect } from './fixtures';

let fixtures;
test.beforeEach(({ host, disk }) => {
  fixtures = { host, disk };
});

async function mount(files) {
  const { host, disk } = fixtures;
  const folder = disk.folder('card', files);
  return {
    ...host,
    root: (await host.pickFolder(folder)).uri,
    pickFile: async path => (await host.pickFile(join(folder, path))).uri,
    remove: path => disk.remove(`card/${path}`),
    unplug: () => disk.remove('card')
  };
}

storageContract('Chromium', mount, {
  snapshot: true,
  runner: { describe: test.describe, test, expect }
});
