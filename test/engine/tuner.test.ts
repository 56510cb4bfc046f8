import { LaneTuner } from '@/engine/hashing/tuner';

/** The lanes in use at each step, on a drive that gives `speedOf(lanes, step)` MB/s in all. */
function lanesOn(speedOf, steps = 2000) {
  const tuner = new LaneTuner(8);
  return Array.from({ length: steps }, (_, step) => {
    const { lanes, round } = tuner;
    const ms = tuner.nextStepMs();
    tuner.record(round, (speedOf(lanes, step) * 1000 * ms) / lanes, ms);
    return lanes;
  });
}

const shareOf = (history, lanes) => history.filter(used => used === lanes).length / history.length;
const hardDisk = lanes => (lanes === 1 ? 140 : 45);

test('a hard disk is read one file at a time', () => {
  expect(shareOf(lanesOn(hardDisk), 1)).toBeGreaterThan(0.97);
});

test('fast flash gets every lane within a few steps, however slow the first one was', () => {
  expect(lanesOn((lanes, step) => (step === 0 ? 1 : 1200 * lanes), 4)).toEqual([1, 1, 8, 8]);
});

test('lanes are kept only as far as they help', () => {
  expect(
    shareOf(
      lanesOn(lanes => Math.min(lanes * 40, 80)),
      2
    )
  ).toBeGreaterThan(0.95);
});

test('a disk that stops answering from its cache goes back to one lane', () => {
  const history = lanesOn((lanes, step) => (step < 500 ? 1000 * lanes : hardDisk(lanes)));
  expect(shareOf(history.slice(700), 1)).toBeGreaterThan(0.97);
});
