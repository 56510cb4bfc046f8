import { JobControl, portableHasher } from '@/engine';
import { manifestSource } from '@/engine/sides/manifestSource';
import { words } from '@/lang';
import { MemoryStorage } from '../standins/memoryStorage';
import { compareJob, memoryEngine } from './jobs';
import { TREE } from './listForms';

/** Compares a list with a folder of `{ path: content }`, or with another list. */
export async function compareList(list, other = TREE, { name = 'list.txt', ...changes } = {}) {
  const { storage, host, run } = memoryEngine();
  host.hasher = portableHasher(storage);
  const left = { kind: 'manifest', ref: storage.file(`sd/${name}`, list) };
  const right =
    typeof other === 'string'
      ? { kind: 'manifest', ref: storage.file('usb/other.txt', other) }
      : { kind: 'folder', ref: storage.folder('usb/tree', other) };
  const job = await run(compareJob(left.ref, right.ref, { left, right, ...changes }));
  const message = job.failure
    ? words.en.failure(job.failure)
    : job.notices.map(notice => words.en.notice(notice)).join('\n');
  return { ...job, message, storage };
}

/** All that the engine makes of a list: its entries and notices, or its failure. */
export async function openList(list, { name = 'list.txt', chunkBytes, isBase = false } = {}) {
  const storage = new MemoryStorage();
  storage.chunkBytes = chunkBytes ?? storage.chunkBytes;
  const ref = storage.file(`sd/${name}`, list);
  const rules = { ref, side: 'left', prefix: '', filters: { includeHidden: true }, isBase };
  try {
    const source = await manifestSource(storage, rules, new JobControl());
    const entries = [];
    for await (const batch of source.entries()) entries.push(...batch);
    return { entries, notices: source.notices(), algorithms: source.algorithms };
  } catch (error) {
    if (!error.failure) throw error;
    return { failure: error.failure };
  } finally {
    expect(storage.openReaders).toBe(0);
  }
}
