import * as app from '@/store';
import { delay, launch, useVirtualTime } from '../support/app';
import { manyFiles, sha256 } from '../support/bytes';

useVirtualTime();

async function open(left, right, before = () => {}) {
  const phone = await launch();
  phone.storage.before = before;
  const id = await phone.compare(
    phone.storage.folder('sd/l', left),
    phone.storage.folder('usb/r', right)
  );
  await phone.act(app.resultsOpened({ jobId: id }));
  const drawn = async () =>
    (await phone.rows()).map(row => `${' '.repeat(row.depth)}${row.name} ${row.status}`);
  return { ...phone, id, drawn };
}

const LEFT = {
  'DCIM/100/a': 'x',
  'DCIM/100/b': 'x',
  'DCIM/100/c': 'x',
  'DCIM/101/Été': 'x',
  same: 'x'
};
const RIGHT = { 'DCIM/100/a': 'y', 'DCIM/100/c': 'x', notes: 'x', same: 'x' };

test('differences are open to view, and each folder shows its worst status', async () => {
  const { drawn } = await open(LEFT, RIGHT);
  expect(await drawn()).toEqual([
    'DCIM differ',
    ' 100 differ',
    '  a differ',
    '  b leftOnly',
    ' 101 leftOnly',
    '  Été leftOnly',
    'notes rightOnly'
  ]);
});

test('filters, search and folding choose the rows', async () => {
  const { drawn, act } = await open(LEFT, RIGHT);
  await act(app.filterChanged('all'));
  await act(app.folderToggled({ path: 'DCIM/', open: false }));
  expect(await drawn()).toEqual(['DCIM differ', 'notes rightOnly', 'same match']);
  await act(app.filterChanged('leftOnly'));
  await act(app.queryChanged('101/éT'.normalize('NFD')));
  expect(await drawn()).toEqual(['DCIM leftOnly', ' 101 leftOnly', '  Été leftOnly']);
});

test('while a job runs, rows are only added at the end, and each leads to its result', async () => {
  const slow = operation => operation === 'read' && delay(10);
  const { store, state, act, ended, rows, id } = await open(manyFiles(1200), manyFiles(1200), slow);
  await act(app.filterChanged('all'));
  await act(app.folderToggled({ path: '0011/', open: true }));
  const seen = new Set();
  store.subscribe(() => {
    const { length, at } = app.selectRows(state());
    seen.add(Array.from({ length }, (_, index) => at(index).path).join());
  });
  const job = await ended(id);
  const final = await rows();
  expect(final).toHaveLength(212);
  expect(seen.size).toBeGreaterThan(5);
  for (const paths of seen)
    expect(
      final
        .map(({ path }) => path)
        .join()
        .startsWith(paths)
    ).toBe(true);
  expect(await act(app.loadResult(job, final.at(-1).address))).toMatchObject({
    leftHash: sha256('content 1199')
  });
});

test('rows that were on screen during a search for moved files get their marks', async () => {
  const slow = operation => operation === 'read' && delay(600);
  const { act, ended, rows, id } = await open({ a: 'x', y: 'yy' }, { b: 'x', z: 'zz' }, slow);
  const jobId = await act(app.findMovedFiles(await ended(id)));
  await act(app.resultsOpened({ jobId }));
  await ended(jobId);
  expect((await rows()).map(row => row.sameContentAs)).toEqual(['b', 'a', null, null]);
});
