import fc from 'fast-check';
import { JobControl } from '@/engine';
import { formatLine, parseLine } from '@/engine/manifest/line';
import { precedes } from '@/engine/util/paths';
import { naiveCompare, path, SEEDED, tree, treePair } from '../support/arbitraries';
import { byteOrder, manifestOf, sha256 } from '../support/bytes';
import { compareJob, hashJob, memoryEngine, statusesOf } from '../support/jobs';
import { CLEAN, EQUAL_FORMS } from '../support/manifestForms';

const holds = (...parts) => fc.assert(fc.asyncProperty(...parts), SEEDED);
const lanes = fc.record({
  maxLanes: fc.integer({ min: 1, max: 4 }),
  filesPerBatch: fc.integer({ min: 1, max: 4 })
});
const anyText = fc.string({ unit: 'binary', minLength: 1 });

const bothKinds = (storage, uri, files) => [
  storage.folder(uri, files),
  storage.file(`${uri}.sha256`, manifestOf(files))
];

test('writing a line and parsing it is the identity', () =>
  holds(fc.oneof(path, anyText), async file => {
    fc.pre(file !== '-' && !file.includes('\0'));
    const hash = sha256(file);
    expect(formatLine(hash, file)).not.toMatch(/[\r\n]/);
    expect(parseLine(formatLine(hash, file))).toEqual({ hash, path: file, binaryFlag: false });
  }));

test('the order of paths is that of Buffer.compare', () =>
  holds(fc.array(fc.oneof(path, anyText), { size: 'max', maxLength: 15 }), async paths => {
    for (const a of paths)
      expect(paths.map(b => precedes(a, b))).toEqual(paths.map(b => byteOrder(a, b) < 0));
  }));

test('any tree gives the manifest that a naive writer does', () =>
  holds(tree, lanes, async (files, options) => {
    const { storage, run } = memoryEngine(options);
    await run(hashJob(storage.folder('sd/card', files), storage.file('usb/out.sha256')));
    expect(storage.text('usb/out.sha256')).toBe(manifestOf(files));
  }));

test('any two trees compare as a naive map does, in all four combinations', () =>
  holds(treePair, lanes, async ([leftFiles, rightFiles], options) => {
    const { storage, run } = memoryEngine(options);
    const expected = naiveCompare(leftFiles, rightFiles);
    for (const left of bothKinds(storage, 'sd/left', leftFiles)) {
      for (const right of bothKinds(storage, 'usb/right', rightFiles)) {
        const { results } = await run(compareJob(left, right));
        expect(statusesOf(results)).toEqual(expected);
        expect(results.map(result => result.path)).toEqual(Object.keys(expected).sort(byteOrder));
      }
    }
  }));

test('swapping the sides mirrors the result', () =>
  holds(
    treePair,
    fc.nat(1),
    fc.nat(1),
    fc.boolean(),
    async (trees, leftKind, rightKind, includeHidden) => {
      const { storage, run } = memoryEngine();
      const left = bothKinds(storage, 'sd/left', trees[0])[leftKind];
      const right = bothKinds(storage, 'usb/right', trees[1])[rightKind];
      storage.faults.set('sd/left/a', 'permission');
      const forward = await run(compareJob(left, right, { includeHidden }));
      const backward = await run(compareJob(right, left, { includeHidden }));
      const mirror = { leftOnly: 'rightOnly', rightOnly: 'leftOnly' };
      expect(
        backward.results.map(r => [
          r.path,
          mirror[r.status] ?? r.status,
          r.rightSize,
          r.leftSize,
          r.rightHash
        ])
      ).toEqual(forward.results.map(r => [r.path, r.status, r.leftSize, r.rightSize, r.leftHash]));
    }
  ));

test('any schedule of pauses gives the same output and results', () =>
  holds(
    treePair,
    lanes,
    fc.array(fc.nat(40), { maxLength: 6 }),
    async (trees, options, schedule) => {
      const { storage, run } = memoryEngine(options);
      const [left, right] = [
        storage.folder('sd/left', trees[0]),
        storage.folder('usb/right', trees[1])
      ];
      async function runWithPauses(job) {
        for (let operations of [...schedule, Infinity]) {
          const control = new JobControl();
          storage.before = () => void (operations-- === 0 && control.pause());
          if (job.state !== 'completed') job = await run(job, control);
        }
        return job;
      }
      await runWithPauses(hashJob(left, storage.file('usb/out.sha256')));
      expect(storage.text('usb/out.sha256')).toBe(manifestOf(trees[0]));
      const paused = await runWithPauses(compareJob(left, right));
      storage.before = () => {};
      const { results, counts, bytesDone, notices } = await run(compareJob(left, right));
      expect(paused).toMatchObject({ state: 'completed', results, counts, bytesDone, notices });
      expect(storage.openReaders).toBe(0);
    }
  ));

test('the parser takes any bytes, and gives one answer in any chunking', () => {
  const piece = fc.oneof(
    fc.uint8Array(),
    fc.constantFrom('\n', '\r', '\\', ...Object.values(EQUAL_FORMS))
  );
  return holds(
    fc.array(piece, { maxLength: 5 }),
    fc.integer({ min: 1, max: 90 }),
    async (pieces, chunkBytes) => {
      const { storage, run } = memoryEngine();
      const left = storage.file(
        'sd/any.sha256',
        Buffer.concat(pieces.map(bytes => Buffer.from(bytes)))
      );
      const job = compareJob(left, storage.file('sd/clean.sha256', CLEAN));
      const { state, failure, results, notices } = await run(job);
      expect(failure?.kind ?? state).toMatch(/^(completed|notAManifest)$/);
      storage.chunkBytes = chunkBytes;
      expect(await run(job)).toMatchObject({ state, failure, results, notices });
    }
  );
});
