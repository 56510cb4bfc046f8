import type { Copy, FolderRef, Result, Whereabouts } from '@/types';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Host, Storage } from '../../core/ports';
import { looksUnchanged } from '../../files/times';
import { areNested, isInTrash, pathInside } from '../../search/places';
import type { Source } from '../../sides/entry';
import { NO_FILTERS } from '../../sides/filters';
import { OwnManifests } from '../../sides/ownManifests';
import { Root } from '../../sides/root';
import { folderSource } from '../../sides/walk';
import { parentOf } from '../../util/paths';

export interface Backup {
  ref: FolderRef;
  /** Walks what could be a copy, less any folder for which `skips` is true. */
  list(skips?: (folder: string) => boolean): Source;
  root: Root;
}

/** `original` is where that lies, since its files are no copies if the backup holds it. */
export async function openBackup(
  ref: FolderRef,
  original: Whereabouts,
  { storage }: Host,
  control: JobControl
): Promise<Backup> {
  const root = await Root.open(storage, ref);
  const own = await OwnManifests.open(storage, control, [], null);
  const nested = pathInside(root.description, original);
  const inTrash = isInTrash(`${root.description.place ?? ref.displayName}/`);
  const list = (skipsFolder?: (folder: string) => boolean) => {
    const skips = (path: string) =>
      inTrash ||
      path === nested ||
      isInTrash(path) ||
      (path.endsWith('/') && skipsFolder?.(path) === true);
    return folderSource({ root, own, skips, filters: NO_FILTERS, side: 'right' }, control);
  };
  return { ref, root, list };
}

interface Located extends Whereabouts {
  ref: FolderRef;
}

const isSameFolder = async (a: Located, b: Located, storage: Storage) =>
  a.ref.uri === b.ref.uri ||
  pathInside(a, b) === '' ||
  (await storage.same(a.ref.uri, b.ref.uri).catch(() => null)) === true;

/** One copy must not count as two, nor the original as its own backup. */
export async function refuseOverlaps(
  original: Located | null,
  backups: Located[],
  storage: Storage
): Promise<void> {
  for (const [at, backup] of backups.entries()) {
    const name = backup.ref.displayName;
    if (original && (await isSameFolder(original, backup, storage)))
      throw new JobError({ kind: 'backupIsOriginal', name });
    for (const other of backups.slice(0, at)) {
      if (areNested(other, backup) || (await isSameFolder(other, backup, storage)))
        throw new JobError({ kind: 'backupsOverlap', names: [other.ref.displayName, name] });
    }
  }
}

/** Whether any of the copies has gone or changed. Only their own folders are listed again. */
export async function copiesChanged(
  backup: Backup,
  pages: Result[][],
  copiesIn: (page: Result[]) => Copy[],
  control: JobControl
): Promise<boolean> {
  const unseen = new Map<string, Copy>();
  const folders = new Set<string>();
  for (const page of pages) {
    for (const copy of copiesIn(page)) {
      unseen.set(copy.path, copy);
      for (
        let folder = parentOf(copy.path);
        folder && !folders.has(folder);
        folder = parentOf(folder)
      )
        folders.add(folder);
    }
    await control.proceed();
  }
  await backup.root.assertPresent();
  for await (const entries of backup.list(folder => !folders.has(folder)).entries()) {
    for (const entry of entries) {
      const copy = unseen.get(entry.path);
      if (copy && !entry.cause && looksUnchanged(entry, copy)) unseen.delete(entry.path);
    }
    await control.proceed();
  }
  return unseen.size > 0;
}
