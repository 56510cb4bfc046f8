import type { BackupJob, Basis, Result } from '@/types';
import type { JobControl } from '../../core/control';
import type { Host } from '../../core/ports';
import { isReachable } from '../../files/reach';
import { LogCursor } from '../../log/cursor';
import { wholeLog } from '../../log/read';
import { nextLog, splitLogId } from '../../log/ref';
import { listingDiffers } from '../../pipeline/relist';
import { isFile } from '../../search/folderReader';
import { Originals } from '../../search/originals';
import { newEntry, type Entries, type Entry } from '../../sides/entry';
import { NO_SIDE, openFolder } from '../../sides/open';
import type { Root } from '../../sides/root';
import { sortKey } from '../../util/paths';
import { collectOriginals, outputsOf, type Original } from './original';

/** What a look at the original shows. Null if it is out of reach. */
type Look = { changed: boolean; root: Root | null; uris: Map<string, string | null> } | null;

async function lookAtOriginal(
  job: BackupJob,
  basis: Basis,
  count: number,
  { storage, pages }: Host,
  control: JobControl
): Promise<Look> {
  const { kind, ref } = job.original;
  const uris = new Map<string, string | null>();
  const now = await storage.describe(ref.uri).catch(() => null);
  if (!now) return null;
  if (kind === 'manifest')
    return {
      changed: now.modified === null || now.modified !== basis.manifests.left?.modified,
      root: null,
      uris
    };

  const { root, source } = await openFolder(
    ref,
    { side: 'left', filters: job, outputs: outputsOf(job) },
    storage,
    control
  );
  let timed = true;
  async function* listing(): Entries {
    for await (const entries of source.entries()) {
      for (const entry of entries) {
        uris.set(entry.path, entry.uri);
        if (isFile(entry)) timed &&= entry.modified !== null;
      }
      yield entries;
    }
  }
  const differs = await listingDiffers(
    listing(),
    'left',
    { cursor: new LogCursor(pages, basis.log), count },
    control
  );
  return { changed: differs || !timed, root, uris };
}

/** A job whose original has changed starts afresh, with those of the older backups that are in reach. */
export async function restartOf(
  job: BackupJob,
  basis: Basis,
  { storage }: Host
): Promise<Partial<BackupJob>> {
  const inReach = await Promise.all(
    job.backups.map((ref, at) => !basis.kept[at] || isReachable(storage, ref))
  );
  const dropped = job.backups.filter((_, at) => !inReach[at]).map(ref => ref.displayName);
  return {
    basis: null,
    backups: job.backups.filter((_, at) => inReach[at]),
    onListedDrive: job.onListedDrive?.filter((_, at) => inReach[at]),
    restart: { dropped, outputs: basis.outputs, afterLog: splitLogId(nextLog(job.log).id).attempt }
  };
}

const entryOf = (
  { path, leftHash, leftSize, leftModified, note, readAt, head }: Result,
  look: Look
): Entry => ({
  ...newEntry(sortKey(path), path, leftHash),
  uri: look?.uris.get(path) ?? null,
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
  const results: Result[][] = [];
  for await (const page of wholeLog(host.pages, basis.log)) results.push(page);
  const count = results.reduce((sum, page) => sum + page.length, 0);
  // Saving a manifest asks nothing new, and the card may hold the next shoot by now.
  const onlySaves = job.output !== null && job.backups.every((_, at) => basis.kept[at]);
  const lookAgain = async () =>
    onlySaves ? null : lookAtOriginal(job, basis, count, host, control);

  const look = await lookAgain();
  if (look?.changed) return null;
  const files = new Originals(look?.root ? { root: look.root, reader: null } : null, control);
  async function* recalled(): Entries {
    for (let page; (page = results.shift());) yield page.map(result => entryOf(result, look));
  }
  const entries = await collectOriginals(recalled(), files, job, host, control);
  const source = { ...NO_SIDE.source, size: count, entries, notices: () => basis.notices };
  return {
    side: { root: null, source },
    files,
    hasChanged: async () => (await lookAgain())?.changed ?? false
  };
}
