import { CHUNK_BYTES } from '@/engine';
import { eventually, phone, picked, platform, withPhone, writeText } from './harness';

withPhone();

let video;

beforeEach(() => {
  for (const volume of [phone.card, phone.remote]) {
    volume.put('DCIM', { 'video.mp4': Buffer.alloc(3 * CHUNK_BYTES, 7), 'out.sha256': '' });
  }
  video = phone.card.at('DCIM/video.mp4');
  phone.launch();
});

const faultOf = promise => promise.then(String, error => error.fault);
const startHash = uri => platform.accelerated.start([{ uri, size: null }]);
const firstChunk = uri => platform.storage.read(uri).then(reader => reader.next());
const noneLeftOpen = () => eventually(() => expect(phone.resolver.descriptors.size).toBe(0));

test.each([
  ['a removed drive', 'vanished', () => (phone.card.mounted = false)],
  ['a lost grant', 'permission', () => phone.resolver.grants.clear()]
])('%s fails every call as %s', async (_, fault, lose) => {
  const [folder, file] = [picked(phone.card.at('DCIM')), picked(video)];
  const { storage } = platform;
  lose();
  const calls = [
    storage.list(folder),
    storage.describe(folder),
    firstChunk(file),
    storage.write(file)
  ];
  expect(await Promise.all(calls.map(faultOf))).toEqual(Array(4).fill(fault));
  expect((await startHash(file).advance(0)).digests).toEqual([{ fault }]);
});

test.each([
  ['EACCES (Permission denied)', 'permission'],
  ['EIO (I/O error)', 'unreadable'],
  ['ENOENT (No such file or directory)', 'vanished']
])('an open that fails with %s is %s', async (openError, fault) => {
  video.openError = openError;
  expect(await faultOf(firstChunk(picked(video)))).toBe(fault);
});

describe('a listing', () => {
  const listCloud = () => platform.storage.list(picked(phone.remote.at('DCIM'), phone.cloud));

  test('that is empty because the drive went away is an error', async () => {
    jest.spyOn(phone.resolver, 'queryChildren').mockImplementation(() => {
      phone.card.mounted = false;
      return [];
    });
    expect(await faultOf(platform.storage.list(picked(phone.card.at('DCIM'))))).toBe('vanished');
  });

  test("that comes with the provider's error is an error", async () => {
    phone.cloud.listingError = 'You are offline';
    expect(await faultOf(listCloud())).toBe('unreadable');
  });

  test('gives null for a size of -1 and a time of 0, and marks an online document', async () => {
    phone.cloud.stamp = { size: -1, modified: 0 };
    phone.remote.put('DCIM', { 'notes.gdoc': '' });
    expect((await listCloud())[0]).toMatchObject({ kind: 'special', size: null, modified: null });
  });
});

describe('a read', () => {
  test('for sharing never passes on the zeros that pad a file which shrank', async () => {
    video.beforeRead = () => video.store(Buffer.from('short'));
    const shared = platform.documents.share({ uri: picked(video), displayName: 'a' }, 'manifest');
    expect(await faultOf(shared)).toBe('unreadable');
  });

  test.each([
    ['a directly mounted drive', true, '\0hoto'],
    ['FUSE', false, 'photo']
  ])('on %s is confirmed: %s', async (_, direct, content) => {
    phone.card.direct = direct;
    video.store(Buffer.from('photo'));
    video.damage();
    const reader = await platform.storage.read(picked(video));
    expect(Buffer.from(await reader.next()).toString()).toBe(content);
    expect([await reader.next(), reader.fromDrive]).toEqual([null, direct]);
  });

  test('under way is not waited for by close', async () => {
    const gate = video.hold();
    const reader = await platform.storage.read(picked(video));
    void reader.next();
    await eventually(() => expect(gate.reached).toBe(true));
    reader.close();
    gate.release();
    await noneLeftOpen();
  });

  test('gives a fault, not the hash of a part, when the drive goes', async () => {
    const run = startHash(picked(video));
    expect(await run.advance(0)).toEqual({ bytes: CHUNK_BYTES, digests: [] });
    phone.card.mounted = false;
    expect((await run.advance(0)).digests).toEqual([{ fault: 'unreadable' }]);
  });

  test('that was closed does not open the file again', async () => {
    const run = startHash(picked(video));
    await run.advance(0);
    run.close();
    expect((await run.advance(1000)).digests).toEqual([{ fault: 'unreadable' }]);
    expect(phone.resolver.calls).toEqual(['open:r DCIM/video.mp4']);
    await noneLeftOpen();
  });
});

async function writeCovered(writer) {
  await writer.write(Buffer.from('### lines'));
  await writer.cover(Buffer.from('new'));
  await writer.commit();
}

describe('a write', () => {
  test('is synced to the drive', async () => {
    await writeText(platform.storage, picked(phone.card.at('DCIM/out.sha256')), 'lines');
    expect(phone.synced).toEqual(['DCIM/out.sha256']);
  });

  test('is on the drive before its start is covered', async () => {
    const entry = phone.card.at('DCIM/out.sha256');
    const writer = await platform.storage.write(picked(entry));
    const syncsBeforeWrite = [];
    entry.beforeWrite = () => syncsBeforeWrite.push(phone.synced.length);
    await writeCovered(writer);
    expect([...syncsBeforeWrite, phone.synced.length]).toEqual([0, 1, 2]);
    expect(entry.bytes.toString()).toBe('new lines');
  });

  test.each([true, false])('to a cloud drive has a cover unless piped (%s)', async pipes => {
    phone.cloud.pipes = pipes;
    const uri = picked(phone.remote.at('DCIM/out.sha256'), phone.cloud);
    expect('cover' in (await platform.storage.write(uri))).toBe(!pipes);
  });

  test.each(['external', 'cloud'])('that stalls on %s is not waited for by abort', async name => {
    const entry = (name === 'cloud' ? phone.remote : phone.card).at('DCIM/out.sha256');
    const gate = entry.hold('beforeWrite');
    const writer = await platform.storage.write(picked(entry, phone[name]));
    void writer.write(Buffer.from('lines'));
    await eventually(() => expect(gate.reached).toBe(true));
    await writer.abort();
    gate.release();
    await noneLeftOpen();
  });

  test('to a full drive says so', async () => {
    const writer = await platform.storage.write(picked(phone.card.at('DCIM/out.sha256')));
    phone.card.full = true;
    expect(await faultOf(writer.write(Buffer.from('lines')))).toBe('full');
    await writer.abort();
    await noneLeftOpen();
  });
});

describe('a provider that cannot truncate', () => {
  const text = () => phone.remote.text('DCIM/out.sha256');
  let uri;

  beforeEach(async () => {
    phone.camera.rejectsTruncate = true;
    uri = picked(phone.remote.at('DCIM/out.sha256'), phone.camera);
    await writeText(platform.storage, uri, 'marker');
  });

  test.each([[['123456']], [['123456789']], [['12', '34', '5678', '9']], [['123456', '7']]])(
    'takes %j in place of text that is no longer',
    async chunks => {
      const writer = await platform.storage.write(uri);
      for (const chunk of chunks) await writer.write(Buffer.from(chunk));
      await writer.commit();
      expect(text()).toBe(chunks.join(''));
      await noneLeftOpen();
    }
  );

  test('can still have its start covered', async () => {
    await writeCovered(await platform.storage.write(uri));
    expect(text()).toBe('new lines');
  });

  test('refuses shorter text, and keeps the old', async () => {
    const writer = await platform.storage.write(uri);
    await writer.write(Buffer.from('short'));
    await expect(writer.cover(Buffer.from('s'))).rejects.toThrow('cannot shorten');
    await expect(writer.commit()).rejects.toThrow('cannot shorten');
    await writer.abort();
    expect(text()).toBe('marker');
    await noneLeftOpen();
  });

  test('refuses at once to replace a large file', async () => {
    const large = picked(phone.remote.at('DCIM/video.mp4'), phone.camera);
    await expect(platform.storage.write(large)).rejects.toThrow('cannot shorten');
    await noneLeftOpen();
  });
});
