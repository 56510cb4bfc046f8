import fc from 'fast-check';
import { verdictOf } from '@/engine';
import { words } from '@/lang';
import { SEEDED } from '../support/arbitraries';
import { manifestOf, sha256 } from '../support/bytes';
import { compareJob, hashJob, memoryEngine, updateJob } from '../support/jobs';

const OLD = {
  'Holiday/1': 'one',
  'Holiday/2': 'two',
  'Holiday/sub/3': 'three',
  edited: 'draft',
  rotten: 'sound',
  deleted: 'old',
  same: 'same'
};
const EVERY_GROUP = ['added', 'renamed', 'edited', 'deleted'];

let storage, run, archive, manifest;
beforeEach(() => {
  ({ storage, run } = memoryEngine());
  archive = storage.folder('usb/archive', OLD);
  manifest = storage.file('usb/archive/old.sha256', manifestOf(OLD));
});

const flipBit = path => void (storage.nodes.get(`${archive.uri}/${path}`).bytes[0] ^= 1);
const update = changes =>
  run(updateJob(manifest, archive, storage.file('usb/new.sha256'), changes));
const written = () => storage.text('usb/new.sha256');

function move(from, to) {
  const { bytes, modified } = storage.nodes.get(`${archive.uri}/${from}`);
  storage.remove(`${archive.uri}/${from}`);
  storage.nodes.get(storage.file(`${archive.uri}/${to}`, bytes).uri).modified = modified;
}

describe('in the second month', () => {
  const MOVED = { 'Crete/1': 'one', 'Crete/2': 'two', 'Crete/sub/3': 'three' };
  const KEPT = { ...MOVED, rotten: 'sound', same: 'same' };
  beforeEach(() => {
    for (const name of ['1', '2', 'sub/3']) move(`Holiday/${name}`, `Crete/${name}`);
    storage.remove('usb/archive/Holiday');
    storage.remove('usb/archive/deleted');
    storage.folder(archive.uri, { edited: 'final', added: 'new' });
    ['rotten', 'Crete/sub/3'].forEach(flipBit);
  });

  test('changes are sorted, and what is not accepted keeps its line', async () => {
    const job = await update();
    expect(job.changes).toMatchObject({
      counts: { suspect: 2, added: 1, renamed: 2, edited: 1, deleted: 1 },
      renames: [{ from: 'Holiday/', to: 'Crete/', files: 2 }]
    });
    expect(words.en.headline(job)).toBe('Manifest updated, 2 suspects, 2 changes not accepted');
    expect(written()).toBe(manifestOf({ ...KEPT, added: 'new', edited: 'draft', deleted: 'old' }));
    expect(storage.text(manifest.uri)).toBe(manifestOf(OLD));
  });

  test('a suspect is accepted only by name', async () => {
    await update({ accept: { groups: EVERY_GROUP, suspects: ['rotten'] } });
    expect(written()).toBe(manifestOf({ ...KEPT, added: 'new', edited: 'final', rotten: 'round' }));
  });

  test('a comparison counts the suspects that it can see', async () => {
    expect(words.en.headline(await run(compareJob(manifest, archive)))).toBe(
      '10 differences, 1 suspect'
    );
  });

  test('after a plain copy, times prove nothing', async () => {
    storage.file('usb/archive/same', 'same');
    expect((await update()).changes.counts).toMatchObject({ suspect: 3, edited: 0 });
  });

  test('Add new files does not bless the damage in a renamed folder', async () => {
    const job = await run(hashJob(archive, storage.file('usb/new.sha256'), { base: manifest }));
    expect(words.en.headline(job)).toBe('Completed, 1 suspect, 1 gone');
    expect(written()).toBe(manifestOf({ ...KEPT, added: 'new', edited: 'draft', deleted: 'old' }));
  });
});

test('damage is found in a renamed folder of one file, and a reused name elsewhere is none', async () => {
  move('Holiday/sub/3', 'Clips/3');
  flipBit('Clips/3');
  storage.remove('usb/archive/Holiday/1');
  storage.file('usb/archive/2027/1', 'another shoot');
  expect((await update()).changes.counts).toMatchObject({ suspect: 1, added: 1, deleted: 1 });
});

test('a file that cannot be read in its renamed folder keeps its hash there', async () => {
  for (const name of ['1', '2']) move(`Holiday/${name}`, `Crete/${name}`);
  storage.faults.set('usb/archive/Crete/2', 'unreadable');
  await update({ accept: { groups: EVERY_GROUP, suspects: [] } });
  expect(written()).toContain(manifestOf({ 'Crete/2': 'two' }));
});

test('filtered and unread paths keep their lines, and the marks carry over', async () => {
  const unproven = '# unproven: hashed without access to photo locations\n';
  const lines = manifestOf({ ...OLD, '.hidden/x': 'x', '.gone': 'y' });
  storage.folder(archive.uri, { '.hidden/x': 'changed', '.new': 'z', unread: 'new' });
  manifest = storage.file(manifest.uri, lines + unproven);
  storage.faults
    .set('usb/archive/Holiday', 'permission')
    .set('usb/archive/unread', 'unreadable')
    .set('usb/archive/same', 'unreadable');
  await update({ includeHidden: false, accept: { groups: EVERY_GROUP, suspects: [] } });
  expect(written()).toBe(`${lines}${unproven}# incomplete: 2 skipped\n`);
});

test.each([
  ['flawedManifest', `${manifestOf(OLD)}bad\n`],
  ['flawedManifest', manifestOf(OLD) + manifestOf({ same: 'other' })],
  ['algorithmUnproven', manifestOf(OLD).replace(/^\w+/gm, sha256)],
  ['algorithmUnproven', manifestOf({ 'x/1': 'other', 'y/same': 'digests' })]
])('a list is refused as %s, by Add new files too', async (kind, text) => {
  manifest = storage.file(manifest.uri, text);
  expect((await update()).failure.kind).toBe(kind);
  expect(
    (await run(hashJob(archive, storage.file('usb/new.sha256'), { base: manifest }))).failure.kind
  ).toBe(kind);
});

test('through years of edits, moves and bit flips, Verify is never clean while a listed file is damaged', () => {
  const event = fc.tuple(
    fc.constantFrom(
      'add',
      'add',
      'copy',
      'rename',
      'moveFolder',
      'moveFolder',
      'flip',
      'edit',
      'delete'
    ),
    fc.nat(),
    fc.nat(3)
  );
  const month = fc.record({ events: fc.array(event, { maxLength: 3 }), quick: fc.boolean() });
  let cleanMonths = 0;
  const years = fc.asyncProperty(
    fc.array(month, { minLength: 24, maxLength: 36 }),
    async months => {
      ({ storage, run } = memoryEngine());
      archive = storage.folder('usb/archive', { anchor: '1' });
      const files = [];
      let serial = 0;
      const add = (folder, content) => {
        const name = ['a', 'b', 'c', ++serial].find(
          each => !files.some(({ path }) => path === `${folder}/${each}`)
        );
        files.push({ path: `${folder}/${name}` });
        storage.file(`usb/archive/${folder}/${name}`, content);
      };
      const moveTo = (file, path) => (move(file.path, path), (file.path = path));
      const HAPPENS = {
        add: (_, folder) => add(folder, `photo ${serial}`),
        copy: (file, folder) => add(folder, storage.text(`usb/archive/${file.path}`)),
        rename: (file, folder) => moveTo(file, `${folder}/${++serial}`),
        moveFolder({ path }) {
          const [from, to] = [path.split('/')[0], `folder ${++serial}`];
          for (const file of files)
            if (file.path.startsWith(`${from}/`)) moveTo(file, file.path.replace(from, to));
        },
        flip: file => file.damaged || (flipBit(file.path), (file.damaged = file.listed)),
        edit: file => file.damaged || storage.file(`usb/archive/${file.path}`, `edit ${++serial}`),
        delete: file => (
          storage.remove(`usb/archive/${file.path}`),
          files.splice(files.indexOf(file), 1)
        )
      };
      for (let at = 0; at < 8; at++) add(at % 3, `photo ${serial}`);
      manifest = storage.file('usb/archive/0.sha256');
      await run(hashJob(archive, manifest));

      for (const { events, quick } of months) {
        for (const file of files) file.listed = true;
        for (const [name, which, folder] of events)
          if (files.length > 0) HAPPENS[name](files[which % files.length], folder);
        const output = storage.file(`usb/archive/${++serial}.sha256`);
        const job = await run(
          quick
            ? hashJob(archive, output, { base: manifest })
            : updateJob(manifest, archive, output)
        );
        expect(job.state).toBe('completed');
        storage.remove(manifest.uri);
        manifest = output;
        if (verdictOf(await run(compareJob(manifest, archive))) !== 'identical') continue;
        cleanMonths++;
        expect(files.filter(file => file.damaged)).toEqual([]);
      }
    }
  );
  return fc
    .assert(years, { ...SEEDED, numRuns: 60 })
    .then(() => expect(cleanMonths).toBeGreaterThan(30));
});
