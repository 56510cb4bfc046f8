import { words } from '@/lang';
import { manifestOf } from '../support/bytes';
import { compareJob, counts, hashJob, memoryEngine } from '../support/jobs';

const PHOTOS = {
  'DCIM/a.jpg': 'a',
  'Thumbs.db.txt': 'b',
  'my desktop.ini': 'c',
  '.keep': 'd',
  'x._y': 'e'
};
const CLUTTER = {
  '.DS_Store': '',
  'DCIM/._a.jpg': '',
  '.Spotlight-V100/store/1': '',
  '.Trashes/1': '',
  '.Trashes/2': '',
  '.fseventsd/log': '',
  'DCIM/Thumbs.db': '',
  'Desktop.ini': '',
  'System Volume Information/guid': '',
  '$Recycle.Bin/x': '',
  'LOST.DIR/1': ''
};

let storage, run;
beforeEach(() => ({ storage, run } = memoryEngine()));

const sides = {
  folder: (uri, files) => storage.folder(uri, files),
  manifest: (uri, files) => storage.file(`${uri}.sha256`, manifestOf(files))
};

describe.each(Object.entries(sides))('with a %s on the right', (_, side) => {
  const compare = (files, changes) =>
    run(compareJob(storage.folder('sd/card', PHOTOS), side('usb/copy', files), changes));

  test('system files are differences by default, and the result says that they are all there is', async () => {
    expect((await compare({ ...PHOTOS, '.DS_Store': '' })).notices).toEqual([
      { kind: 'onlySystemFilesDiffer' }
    ]);
    expect(await compare({ ...PHOTOS, ...CLUTTER })).toMatchObject({
      counts: counts({ match: 5, rightOnly: 11 }),
      notices: [{ kind: 'discardedFilesDiffer', count: 4 }]
    });
    expect((await compare({ ...PHOTOS, ...CLUTTER, 'real.jpg': '' })).notices).toEqual([]);
  });

  test('ignoring them leaves out those and no others, and the verdict says how many', async () => {
    const job = await compare({ ...PHOTOS, ...CLUTTER }, { ignoreSystem: true });
    expect(job.counts).toEqual(counts({ match: 5 }));
    expect(words.en.headline(job)).toBe('Identical, 10 items left out');
  });

  test('hidden paths are left out of both sides', async () => {
    const job = await compare(
      { ...PHOTOS, '.keep': 'other', 'DCIM/.cache/1': '', 'DCIM/.cache/2': '' },
      { includeHidden: false }
    );
    expect(job).toMatchObject({
      counts: counts({ match: 4 }),
      notices: [{ kind: 'hiddenLeftOut', count: 2 }]
    });
  });
});

test('a system folder is not opened, so one that is locked is no error', async () => {
  const card = storage.folder('sd/card', { ...PHOTOS, ...CLUTTER });
  storage.faults.set('sd/card/System Volume Information', 'permission');
  await run(hashJob(card, storage.file('usb/out.sha256'), { ignoreSystem: true }));
  expect(storage.text('usb/out.sha256')).toBe(manifestOf(PHOTOS));
});

test('a path through .. is not hidden', async () => {
  const left = sides.manifest('sd/a', { x: '', '../y': '' });
  const job = await run(
    compareJob(left, sides.manifest('sd/b', { x: '' }), { includeHidden: false })
  );
  expect(job.counts).toEqual(counts({ match: 1, leftOnly: 1 }));
});
