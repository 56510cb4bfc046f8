import { placeOfPath, placeOfUri } from '@/platform/android/uris';
import { phone, picked, platform, withPhone } from './harness';
import { RAW_PREFIX } from './standins/providers';

const FOLDER = 'Download/Shoot';
const FILE = `${FOLDER}/Shoot.sha256`;

describe('same', () => {
  withPhone();

  // Every copy has the same name, size and time.
  beforeEach(() => {
    for (const volume of [phone.internal, phone.card, phone.usb, phone.remote]) {
      for (const folder of [FOLDER, `Copy/${FOLDER}`]) {
        volume.put(folder, { 'Shoot.sha256': 'lines', 'other.sha256': 'lines' });
        for (const file of volume.at(folder).children.values()) file.modified = 1e12;
      }
    }
    phone.launch();
  });

  const same = (uri, other) => platform.storage.same(uri, other);

  async function inTree(folder, provider = phone.external, name = 'Shoot.sha256') {
    const children = await platform.storage.list(picked(folder, provider));
    return children.find(child => child.name === name).uri;
  }

  test('knows a file in a tree under both of its ids in Downloads, and tells it from copies', async () => {
    const raw = { ...phone.downloads, idOf: entry => RAW_PREFIX + entry.path };
    for (const provider of [phone.downloads, raw]) {
      const pick = picked(phone.internal.at(FILE), provider);
      expect(await same(await inTree(phone.internal.at(FOLDER)), pick)).toBe(true);
      expect(await same(await inTree(phone.internal.at(FOLDER), phone.downloads), pick)).toBe(true);
      expect(await same(await inTree(phone.internal.at(`Copy/${FOLDER}`)), pick)).toBe(false);
      expect(await same(await inTree(phone.card.at(FOLDER)), pick)).toBe(false);
    }
  });

  test.each([FOLDER, 'Download'])('knows the folder %s through Downloads', async folder => {
    const pick = picked(phone.internal.at(folder), phone.downloads);
    expect(await same(picked(phone.internal.at(folder)), pick)).toBe(true);
    expect(await same(picked(phone.internal.at(`Copy/${folder}`)), pick)).toBe(false);
  });

  test('tells volumes, a camera and copies within one provider apart without a call', async () => {
    const card = picked(phone.card.at(FOLDER));
    const cloud = folder => picked(phone.remote.at(folder), phone.cloud);
    expect(await same(card, picked(phone.usb.at(FOLDER)))).toBe(false);
    expect(await same(picked(phone.card.root), picked(phone.usb.root))).toBe(false);
    expect(await same(card, picked(phone.remote.at(FOLDER), phone.camera))).toBe(false);
    expect(await same(cloud(FOLDER), cloud(`Copy/${FOLDER}`))).toBe(false);
    expect(phone.resolver.calls).toEqual([]);
  });

  test("cannot tell a card from another app's view of it, and opens nothing to try", async () => {
    for (const entry of [phone.card.root, phone.card.at(FOLDER), phone.card.at(FILE)]) {
      expect(await same(picked(entry), picked(entry, phone.fileManager))).toBeNull();
    }
    expect(phone.resolver.calls.filter(call => call.startsWith('open'))).toEqual([]);
  });

  test("rules out another app's file by its name or size", async () => {
    const pick = picked(phone.remote.at(FILE), phone.cloud);
    const folder = phone.card.at(FOLDER);
    expect(await same(await inTree(folder, phone.external, 'other.sha256'), pick)).toBe(false);
    phone.remote.put(FOLDER, { 'Shoot.sha256': 'more lines' });
    expect(await same(await inTree(folder), pick)).toBe(false);
  });
});

test.each([
  ['/storage/emulated/0', 'primary'],
  ['/data/media/10', 'primary'],
  ['/mnt/pass_through/0/emulated/0', 'primary'],
  ['/mnt/runtime/write/emulated/0', 'primary'],
  ['/storage/1234-5678', '1234-5678'],
  ['/mnt/media_rw/01D6A3F2B4C5D6E7', '01D6A3F2B4C5D6E7'],
  ['/data/user/0/com.android.providers.downloads/cache', null],
  ['/mnt/appfuse/10123_5', null]
])('%s is on the volume %s', (mount, volume) => {
  expect(placeOfPath(`${mount}/a/b\n.jpg`)).toEqual(volume && { volume, path: 'a/b\n.jpg' });
});

test("Android 10's Documents root is a folder of internal storage", () => {
  expect(placeOfUri('content://com.android.externalstorage.documents/tree/home%3Aa%3Ab')).toEqual({
    volume: 'primary',
    path: 'Documents/a:b'
  });
});
