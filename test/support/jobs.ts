import { DEFAULT_ACCEPTANCE, inPlaceOutput, JobControl, newJob, runJob, wholeLog } from '@/engine';
import { memoryHasher } from '../standins/memoryHasher';
import { MemoryStorage } from '../standins/memoryStorage';

const FILTERS = { includeHidden: true, ignoreSystem: false };

export const counts = some => ({
  match: 0,
  leftOnly: 0,
  rightOnly: 0,
  differ: 0,
  error: 0,
  ...some
});

let lastId = 0;

// The request is spread twice, so that it can also set what a new job starts with.
const jobFor = request => ({ ...newJob(`job-${++lastId}`, request), ...request });

export const hashJob = (source, output, changes = {}) =>
  jobFor({
    type: 'hash',
    source,
    output,
    base: null,
    lineEnding: 'LF',
    ...FILTERS,
    ...changes
  });

const sideOf = ref => ({ kind: ref.uri.endsWith('.sha256') ? 'manifest' : 'folder', ref });

export const compareJob = (left, right, changes = {}) =>
  jobFor({
    type: 'compare',
    left: sideOf(left),
    right: sideOf(right),
    stripPrefix: { left: '', right: '' },
    findMoved: false,
    unchangedSince: null,
    ...FILTERS,
    ...changes
  });

export const backupJob = (original, backups, changes = {}) =>
  jobFor({
    type: 'backup',
    original: sideOf(original),
    backups,
    acceptSameDrive: false,
    output: null,
    lineEnding: 'LF',
    ...FILTERS,
    ...changes
  });

export const updateJob = (manifest, folder, output, changes = {}) =>
  jobFor({
    type: 'update',
    manifest,
    folder,
    output,
    accept: DEFAULT_ACCEPTANCE,
    lineEnding: 'LF',
    ...FILTERS,
    ...changes
  });

export async function resultsOf(job, pages) {
  const results = [];
  for await (const page of wholeLog(pages, job.log)) results.push(...page);
  // Two runs never read at the same moment.
  const untimed = value => (value?.readAt ? { ...value, readAt: undefined } : value);
  return results.map(result => ({ ...untimed(result), copies: result.copies?.map(untimed) }));
}

export const statusesOf = results =>
  Object.fromEntries(results.map(({ path, status }) => [path, status]));

/** The engine alone, on drives in memory. `run` gives the job as it ended, with its `results`. */
export function memoryEngine(hasherOptions) {
  const storage = new MemoryStorage();
  const held = new Map();
  const pages = {
    put: (log, page, results) => void held.set(`${log}:${page}`, results),
    get: async (log, page) => held.get(`${log}:${page}`) ?? null,
    flush: async () => 0
  };
  const host = { storage, pages, hasher: memoryHasher(storage, hasherOptions) };

  async function run(job, control = new JobControl(), observe = () => {}) {
    // As if the user had agreed to lose whatever the output holds.
    const { bytes, modified } = storage.nodes.get(job.output?.uri) ?? {};
    const replaces = { size: bytes?.length, modified };
    const { progress, ...ending } = await runJob({ ...job, replaces }, host, control, {
      observe,
      output: inPlaceOutput(storage, pages)
    });
    return { ...job, ...progress, ...ending, results: await resultsOf(progress, pages) };
  }

  /** Pauses or cancels the job as it opens a file. */
  function runUntil(job, uri, action = 'pause') {
    const control = new JobControl();
    storage.before = (operation, at) =>
      void (operation === 'read' && at === uri && control[action]());
    return run(job, control).finally(() => (storage.before = () => {}));
  }

  return { storage, host, run, runUntil };
}
