import { gradeOf, hasNotice, StorageError } from '@/engine';
import * as app from '@/store';
import { launch, useVirtualTime } from '../support/app';
import { outcomeOf, SCENARIOS } from './scenarios';

useVirtualTime();

const fail = fault => Promise.reject(new StorageError(fault));

/** Each gets how many operations ago the fault began, and on which drive. */
const FAULTS = Object.entries({
  unreadable: ({ since }) => since === 0 && fail('unreadable'),
  vanished: ({ since }) => since === 0 && fail('vanished'),
  'permission lost': ({ drive, uri }) => uri.startsWith(drive) && fail('permission'),
  'drive removed': ({ drive, storage }) => void storage.unplugged.add(drive),
  'disk full': ({ storage }) => void (storage.capacity = 150)
});

async function runWithFault(scenario, fault, faultAt) {
  const phone = await launch();
  const { storage } = phone;
  storage.chunkBytes = 200;
  const start = await scenario(phone);
  let operations = 0;
  let drive;
  storage.before = (_, uri) => {
    const since = operations++ - faultAt;
    if (since === 0) [drive] = uri.split('/');
    return since >= 0 && fault({ since, drive, uri, storage });
  };
  let id = await phone.act(start);
  const first = id && (await outcomeOf(phone, id));

  Object.assign(storage, { before: () => {}, capacity: Infinity, unplugged: new Set() });
  if (id === null) {
    expect(phone.prompts).not.toEqual([]);
    id = await phone.act(start);
  } else if (first.state === 'failed') {
    expect(['storageGone', 'diskFull', 'writeFailed', 'unreadable']).toContain(
      phone.job(id).failure.kind
    );
    await phone.act(app.resumeJob(id));
  }
  return { operations, first, last: await outcomeOf(phone, id), job: phone.job(id) };
}

function expectNothingFalse({ results }, truth) {
  for (const { path, status } of results.filter(result => result.status !== 'error')) {
    expect(truth.results).toContainEqual(expect.objectContaining({ path, status }));
  }
}

function expectEveryLossReported(outcome, truth) {
  const errors = outcome.results.filter(({ status }) => status === 'error');
  expect(outcome.counts.error).toBe(errors.length);
  const covers = (result, path) =>
    result.path === path || (errors.includes(result) && path.startsWith(result.path));
  expect(
    truth.results.filter(({ path }) => !outcome.results.some(result => covers(result, path)))
  ).toEqual([]);
  if (!truth.manifest) return;
  const lines = outcome.manifest.split(/^/m);
  expect(lines.pop()).toBe(`# incomplete: ${errors.length} skipped\n`);
  // A file that moved keeps its old line while its new path is unread.
  const old = truth.results.map(({ rightHash, path }) => `${rightHash}  ${path}\n`);
  expect([...truth.manifest.split(/^/m), ...old]).toEqual(expect.arrayContaining(lines));
}

const missingIn = ({ results }) => results.filter(({ noCopy }) => noCopy).map(({ path }) => path);

describe.each(SCENARIOS)('%s', (_, scenario) => {
  test.each(FAULTS)(
    '%s at each operation in turn is reported, or fails and resumes',
    async (_, fault) => {
      const { operations, last: truth } = await runWithFault(scenario, fault, Infinity);
      expect(truth).toMatchObject({ state: 'completed', counts: { error: 0 } });
      expect(operations).toBeGreaterThan(10);

      for (let faultAt = 0; faultAt < operations; faultAt++) {
        const { first, last, job } = await runWithFault(scenario, fault, faultAt);
        if (first) expectNothingFalse(first, truth);
        const reported = first?.counts.error > 0 || first?.notices[0]?.unchecked > 0;
        // A card whose listing fails is read afresh, which comes to the same.
        last.notices = last.notices.filter(({ kind }) => kind !== 'originalChanged');
        if (hasNotice(last.notices, 'unreadInBackup')) {
          expect(gradeOf(job)).toBe('different');
          expect(missingIn(last)).toEqual(expect.arrayContaining(missingIn(truth)));
        } else if (first?.state === 'completed' && reported) {
          expectEveryLossReported(last, truth);
          expect(gradeOf(job)).not.toBe('clean');
        } else {
          expect({ faultAt, ...last }).toEqual({ faultAt, ...truth });
        }
      }
    }
  );
});
