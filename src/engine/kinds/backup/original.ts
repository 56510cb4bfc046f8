import type { BackupJob, Basis, Result } from '@/types';
import type { JobControl } from '../../core/control';
import type { Host } from '../../core/ports';
import { LogCursor } from '../../log/cursor';
import { wholeLog } from '../../log/read';
import { listingDiffers } from '../../pipeline/relist';
import { FolderReader } from '../../search/folderReader';
import { Originals } from '../../search/originals';
import { newEntry, type Entries, type Entry, type Source } from '../../sides/entry';
import { NO_SIDE, openFolder, openSide, type OpenSide } from '../../sides/open';
import type { Root } from '../../sides/root';
import { sortKey } from '../../util/paths';

export interface Original {
  /** For the pass, which reads these very entries. */
  side: OpenSide;
  files: Originals;
  /** Whether a folder that was not read in this job has changed since its basis was. */
  hasChanged(): Promise<boolean>;
}

async function collect(batches: AsyncIterable<Entry[]>, files: Originals, control: JobControl) {
  const listed: Entry[][] = [];
  for await (const entries of batches) {
    for (const entry of entries) files.add(entry);
    listed.push(entries);
    await control.proceed();
  }
  return async function* (): Entries {
    yield* listed;
  };
}

const outputsOf = ({ output, basis }: BackupJob) => (basis?.outputs ?? []).concat(output ?? []);

/** Lists the original whole before anything is read, since the search needs all its sizes. */
export async function listOriginal(
  job: BackupJob,
  host: Host,
  control: JobControl
): Promise<Original> {
  const rules = {
    side: 'left',
    onlySide: true,
    prefix: '',
    filters: job,
    isBase: false,
    outputs: outputsOf(job)
  } as const;
  const side = await openSide(job.original, rules, host.storage, control);
  const { root, source } = side;
  const files = new Originals(
    root && { root, reader: new FolderReader(root, host.hasher, control) },
    control
  );
  const entries = await collect(source.entries(), files, control);
  source.release();
  const listed: Source = {
    ...source,
    entries,
    listAgain: () => source.entries(),
    algorithms: source.algorithms,
    notices: () => source.notices(),
    release: () => {}
  };
  return { side: { ...side, source: listed }, files, hasChanged: async () => false };
}

const entryOf = (
  { path, leftHash, leftSize, leftModified, note, readAt, head }: Result,
  uri?: string
): Entry => ({
  ...newEntry(sortKey(path), path, leftHash),
  uri: uri ?? null,
  size: leftSize,
  modified: leftModified,
  cause: note?.kind === 'failed' ? note.cause : null,
  readAt,
  head
});

/** The original as an older job read it. Null if it is in reach and has changed since. */
export async function recallOriginal(
  job: BackupJob,
  basis: Basis,
  host: Host,
  control: JobControl
): Promise<Original | null> {
  const { storage, pages } = host;
  const { kind, ref } = job.original;
  const results: Result[][] = [];
  for await (const page of wholeLog(pages, basis.log)) results.push(page);
  const count = results.reduce((sum, page) => sum + page.length, 0);
  const uris = new Map<string, string | null>();
  let root = null as Root | null;

  async function hasChanged(): Promise<boolean> {
    const now = await storage.describe(ref.uri).catch(() => null);
    if (!now) return false;
    if (kind === 'manifest') return now.modified !== basis.manifests.left?.modified;
    const folder = await openFolder(
      ref,
      { side: 'left', filters: job, outputs: outputsOf(job) },
      storage,
      control
    );
    root = folder.root;
    async function* noting(): Entries {
      for await (const entries of folder.source.entries()) {
        for (const { path, uri } of entries) uris.set(path, uri);
        yield entries;
      }
    }
    return listingDiffers(
      noting(),
      'left',
      { cursor: new LogCursor(pages, basis.log), count },
      control
    );
  }

  if (await hasChanged()) return null;
  const files = new Originals(root && { root, reader: null }, control);
  async function* recalled(): Entries {
    for (let page; (page = results.shift());)
      yield page.map(result => entryOf(result, uris.get(result.path) ?? undefined));
  }
  const source = {
    ...NO_SIDE.source,
    size: count,
    entries: await collect(recalled(), files, control),
    notices: () => basis.notices
  };
  return { side: { root: null, source }, files, hasChanged };
}
