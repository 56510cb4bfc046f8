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

  test.each([
    ['real files', true, { pipes: false }],
    ['pipes', null, { pipes: true }],
    ['private copies', null, { pipes: false, copiesIn: '/data/user/0/org.example.files/cache' }],
    ['copies on a volume', null, { pipes: false, copiesIn: '/storage/emulated/0/a/b/c/d' }]
  ])('of a card and a renamed view that serves %s is %s', async (_, expected, manner) => {
    Object.assign(phone.fileManager, manner, { nameOf: entry => `My ${entry.name}` });
    for (const entry of [phone.card.root, phone.card.at(FOLDER), phone.card.at(FILE)]) {
      expect(await same(picked(entry), picked(entry, phone.fileManager))).toBe(expected);
    }
    const copy = picked(phone.card.at(`Copy/${FOLDER}`), phone.fileManager);
    expect(await same(picked(phone.card.at(FOLDER)), copy)).toBeNull();
  });

  test('does not rule out a path that differs only in letter case', async () => {
    const uri = picked(phone.card.at(FOLDER));
    expect(await same(uri, uri.replace('Shoot', 'SHOOT'))).toBeNull();
  });

  test("rules out another app's file by its size", async () => {
    phone.remote.put(FOLDER, { 'Shoot.sha256': 'more lines' });
    const pick = picked(phone.remote.at(FILE), phone.cloud);
    expect(await same(await inTree(phone.card.at(FOLDER)), pick)).toBe(false);
  });

  test('opens one small file of a cloud folder, once, and no large one', async () => {
    phone.remote.put('Mixed', { a: 'long', b: 's', c: 'long' });
    phone.remote.put('Videos', { 'a.mp4': Buffer.alloc(40e6) });
    for (const folder of ['Mixed', 'Videos', 'Mixed']) {
      const pick = picked(phone.remote.at(folder), phone.cloud);
      expect(await same(picked(phone.card.root), pick)).toBeNull();
      await platform.storage.describe((await platform.storage.list(pick))[0].uri);
    }
    expect(phone.resolver.calls.filter(call => /^open/.test(call))).toEqual(['open:r Mixed/b']);
  });
});

describe('describe', () => {
  withPhone();

  beforeEach(() => {
    for (const volume of [phone.internal, phone.card, phone.usb, phone.remote]) {
      volume.put(FOLDER, { 'Shoot.sha256': 'lines' });
    }
    phone.launch();
  });

  const described = (entry, provider?) => platform.storage.describe(picked(entry, provider));
  const deviceOf = async volume => (await described(volume.root)).device;

  test.each([FOLDER, FILE])('gives %s one id, place and device by every way', async path => {
    const direct = await described(phone.internal.at(path));
    expect(direct).toMatchObject({ place: `/primary/${path}`, device: 'primary' });
    expect(await described(phone.internal.at(path), phone.downloads)).toEqual(direct);
    expect((await described(phone.card.at(path))).id).not.toBe(direct.id);
  });

  test("places another app's real files, and does not vouch for their device", async () => {
    phone.fileManager.pipes = false;
    const { id, place } = await described(phone.card.at(FOLDER));
    const view = await described(phone.card.at(FOLDER), phone.fileManager);
    expect([view.id, view.place, view.device]).toEqual([id, place, undefined]);
  });

  test('knows nothing more of a cloud drive or a camera', async () => {
    for (const provider of [phone.cloud, phone.camera]) {
      const description = await described(phone.remote.at(FOLDER), provider);
      expect(Object.keys(description)).toEqual(['size', 'modified', 'drive']);
    }
  });

  test.each([
    ['a card and a USB drive', '179,65', 2],
    ['two drives on a hub', '8,113', 2],
    ['two partitions of one drive', '8,98', 1]
  ])('%s (%s) are %i devices', async (_, partition, count) => {
    phone.card.partition = partition;
    const devices = [await deviceOf(phone.card), await deviceOf(phone.usb)];
    expect(new Set(devices.filter(Boolean)).size).toBe(count);
    expect(devices).not.toContain(undefined);
  });

  test('tells apart two drives that take turns in one port', async () => {
    phone.card.mounted = false;
    const first = await deviceOf(phone.usb);
    Object.assign(phone.card, { mounted: true, partition: phone.usb.partition });
    phone.usb.mounted = false;
    expect([first, await deviceOf(phone.card)]).toEqual([phone.usb.id, phone.card.id]);
  });

  test.each([undefined, '259,3'])('leaves out a device that is mounted as %s', async partition => {
    phone.usb.partition = partition;
    expect(await described(phone.usb.root)).not.toHaveProperty('device');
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
