import { phone, picked, platform, withPhone, writeText } from './harness';

withPhone();

beforeEach(() => {
  phone.card.put('DCIM', { 'a.jpg': 'a', 'list.sha256': 'lines' });
  phone.internal.put('Download', { 'list.sha256': 'lines' });
  phone.remote.put('Backups', {});
  phone.launch();
});

describe('pickers', () => {
  test.each([
    ['DCIM', 'SD card', () => phone.choose(phone.card.at('DCIM'))],
    ['USB drive', 'USB drive', () => phone.choose(phone.usb.root)],
    ['Internal storage', 'Internal storage', () => phone.choose(phone.internal.root)],
    ['Backups', 'Cloud', () => phone.choose(phone.remote.at('Backups'), phone.cloud)]
  ])('name a folder "%s" on "%s"', async (displayName, location, choose) => {
    choose();
    const folder = await platform.documents.pickFolder();
    expect(folder).toEqual({ uri: [...phone.resolver.grants][0], displayName, location });
  });

  test('name a manifest in Downloads by its name, not its id', async () => {
    phone.choose(phone.internal.at('Download/list.sha256'), phone.downloads);
    expect(await platform.documents.pickManifest()).toMatchObject({
      displayName: 'list.sha256',
      location: 'Downloads'
    });
  });

  test('create a manifest with no added extension, and read back a name that changed', async () => {
    phone.choose(phone.usb.root);
    phone.choose(phone.usb.root);
    const { create } = platform.documents;
    expect((await create('DCIM.sha256', 'manifest')).displayName).toBe('DCIM.sha256');
    expect((await create('report', 'text')).displayName).toBe('report.txt');
  });

  test.each(['pickFolder', 'pickManifest', 'create'])('%s gives null on Back', async picker => {
    phone.choose(null);
    expect(await platform.documents[picker]('x', 'text')).toBeNull();
  });

  test.each(['pickFolder', 'create'])('%s rejects when it cannot open', async picker => {
    phone.choose(new Error('android.content.ActivityNotFoundException'));
    await expect(platform.documents[picker]('x', 'text')).rejects.toThrow('ActivityNotFound');
  });
});

describe('a picker that stays open for long', () => {
  function openPicker() {
    let answer;
    phone.app.expoModules.FileSystem.pickDirectoryAsync = () =>
      new Promise(done => (answer = done));
    const folder = platform.documents.pickFolder();
    phone.app.setInFront(false);
    return { folder, answer };
  }

  test('is heard when it answers just after the app is back', async () => {
    const { folder, answer } = openPicker();
    phone.app.setInFront(true);
    setTimeout(() => answer({ uri: picked(phone.usb.root) }), 50);
    expect(await folder).toMatchObject({ displayName: 'USB drive' });
  });

  test('counts as cancelled when it was swiped out of Recents', async () => {
    const { folder } = openPicker();
    phone.app.setInFront(true);
    expect(await folder).toBeNull();
  });
});

describe('grants', () => {
  test('all but those in use are released', async () => {
    phone.choose(phone.card.at('DCIM'));
    const { uri } = await platform.documents.pickFolder();
    picked(phone.usb.root);
    await platform.documents.keepOnly(new Set([uri]));
    expect([...phone.resolver.grants]).toEqual([uri]);
  });
});

describe('sharing', () => {
  test('sends a copy of a picked file under its real name', async () => {
    const displayName = 'Mariage [2026] #1 100% é|?.sha256';
    const uri = picked(phone.card.at('DCIM/list.sha256'));
    await platform.documents.share({ uri, displayName }, 'manifest');
    expect(phone.shared).toEqual([
      { name: displayName, mimeType: 'application/octet-stream', text: 'lines' }
    ]);
  });

  test('sends a report and a PDF under the names given', async () => {
    const report = await platform.documents.createTemporary('a/b.json');
    await writeText(platform.storage, report.uri, '{}');
    expect(await platform.storage.describe(report.uri)).toMatchObject({ size: 2 });
    await platform.documents.share(report, 'json');
    // The preset gives every asset a picture's size. A font has none.
    const { getAssetByID } = jest.requireMock('react-native/asset-registry');
    getAssetByID.mockReturnValue({ ...getAssetByID(), width: undefined, height: undefined });
    await platform.documents.sharePdf('report.pdf', '<p>');
    expect(phone.shared).toEqual([
      { name: 'a_b.json', mimeType: 'application/json', text: '{}' },
      { name: 'report.pdf', mimeType: 'application/pdf', text: expect.stringMatching(/^%PDF <p>/) }
    ]);
    expect(phone.shared[1].text).toContain(`url("data:font/ttf;base64,${btoa('asset')}")`);
  });

  test("keeps this launch's copies, and clears earlier ones", async () => {
    await platform.documents.createTemporary('one.txt');
    await platform.documents.createTemporary('one.txt');
    expect(phone.cache.at('outbox').children.size).toBe(2);
    await phone.kill();
    phone.launch();
    await platform.documents.createTemporary('two.txt');
    expect(phone.cache.at('outbox').children.size).toBe(1);
  });
});
