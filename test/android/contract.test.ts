import { storageContract } from '../contract/storage';
import { phone, platform, withPhone } from './harness';

withPhone();

/** Each gives the provider, its volume, and the folder to pick. */
const PLACES = {
  'a folder on an SD card': () => [phone.external, phone.card, 'Photos/Day 1'],
  'the root of a USB drive': () => [phone.external, phone.usb, ''],
  Downloads: () => [phone.downloads, phone.internal, 'Download/Shoot'],
  'a camera, with numbers for ids': () => [phone.camera, phone.remote, 'DCIM'],
  'a cloud drive that serves pipes': () => [phone.cloud, phone.remote, 'Shoot'],
  'a provider with no sizes or times': () => [
    Object.assign(phone.cloud, { stamp: { size: null, modified: null } }),
    phone.remote,
    'Shoot'
  ]
};

for (const [name, place] of Object.entries(PLACES)) {
  storageContract(name, async files => {
    const [provider, volume, folder] = place();
    volume.put(folder, files);
    phone.launch();
    const { storage, accelerated, documents } = platform;

    async function pickHere(picker) {
      phone.choose(volume.at(folder), provider);
      return (await picker()).uri;
    }

    return {
      storage,
      hasher: accelerated,
      root: await pickHere(documents.pickFolder),
      createFile: fileName => pickHere(() => documents.create(fileName, 'manifest')),
      remove: path => volume.remove(`${folder}/${path}`),
      unplug: () => (volume.mounted = false)
    };
  });
}
