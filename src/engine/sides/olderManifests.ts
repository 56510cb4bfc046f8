import { EMPTY_HASHES } from '../core/algorithms';
import type { JobControl } from '../core/control';
import { JobError } from '../core/errors';
import type { Child, Storage } from '../core/ports';
import type { Entry, Source } from './entry';
import { NO_FILTERS } from './filters';
import { manifestSource } from './manifestSource';

/** An archive may keep a manifest for every month, and the start of each is enough to know it. */
const SAMPLE_BYTES = 32 * 1024;

export const mayBeOlderManifest = (path: string) => path.endsWith('.sha256') && !path.includes('/');

const readingOnlyStarts = (storage: Storage): Storage => ({
  list: uri => storage.list(uri),
  describe: uri => storage.describe(uri),
  write: uri => storage.write(uri),
  same: (uri, other) => storage.same(uri, other),
  async read(uri) {
    const reader = await storage.read(uri);
    let left = SAMPLE_BYTES;
    return {
      async next() {
        const chunk = left > 0 ? ((await reader.next())?.subarray(0, left) ?? null) : null;
        left -= chunk?.length ?? 0;
        return chunk;
      },
      close: () => reader.close()
    };
  }
});

/** Empty for a file that is no manifest. */
async function firstEntries(
  { uri, name }: Child,
  storage: Storage,
  control: JobControl
): Promise<Entry[]> {
  const rules = {
    ref: { uri, displayName: name },
    side: 'left',
    prefix: '',
    filters: NO_FILTERS,
    isBase: false
  } as const;
  try {
    const start = await manifestSource(readingOnlyStarts(storage), rules, control);
    return (await start.entries().next()).value ?? [];
  } catch (error) {
    if (error instanceof JobError) return [];
    throw error;
  }
}

/**
 * The names of those files in a folder's root that its manifest does not list, and most of whose
 * first lines share a path or a hash with it. There may be one beside every photo.
 */
export async function olderManifests(
  files: Child[],
  listed: Source,
  storage: Storage,
  control: JobControl
): Promise<Set<string>> {
  async function unlisted(keys: Set<string | null>) {
    if (keys.size === 0) return keys;
    for await (const entries of listed.entries()) {
      for (const { path, hash } of entries) {
        keys.delete(path);
        if (hash !== EMPTY_HASHES['SHA-256']) keys.delete(hash);
      }
      if (keys.size === 0) break;
      await control.proceed();
    }
    return keys;
  }

  const names = await unlisted(new Set(files.map(({ name }) => name)));
  const samples = new Map<string, Entry[]>();
  for (const file of files)
    if (names.has(file.name)) samples.set(file.name, await firstEntries(file, storage, control));
  const foreign = await unlisted(
    new Set([...samples.values()].flat().flatMap(({ path, hash }) => [path, hash]))
  );
  const older = new Set<string>();
  for (const [name, sample] of samples) {
    const shared = sample.filter(({ path, hash }) => !foreign.has(path) || !foreign.has(hash));
    if (shared.length > 0 && shared.length * 2 >= sample.length) older.add(name);
  }
  return older;
}
