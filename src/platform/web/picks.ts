import { delMany, get, keys, set } from 'idb-keyval';
import { StorageError, type Child } from '@/engine';
import type { FileRef, FolderRef } from '@/types';
import { openTable } from './database';
import { restamp } from './files';

export interface Folder {
  uri: string;
  folders: Map<string, Folder>;
  /** Positions in the pick's `files`. */
  files: number[];
}

export interface Pick {
  displayName: string;
  pickedAt: number;
  /** As the browser gave them. Asking one for its size or time would spoil it for `restamp`. */
  files: File[];
  /** The same files, each with the size and time of its last listing. */
  listed: Map<number, File>;
  folders: Map<string, Folder>;
  /** Kept until the pick is described again, as the browser is slow to give sizes. */
  listings: Map<Folder, Promise<Child[]>>;
}

/** What the user picked. A browser's access to it ends with the page. */
const picks = new Map<string, Pick>();
/** What the app wrote. It outlives the page. */
const created = openTable('files');

const isCreated = (uri: string) => uri.startsWith('created:');
export const rootOf = (uri: string) => uri.split('/', 1)[0];
export const fileUri = (uri: string, position: number) => `${rootOf(uri)}/${position}`;
const positionOf = (uri: string) => Number(uri.split('/')[1] ?? 0);

function outOfReach(): never {
  throw new StorageError('permission', 'The browser no longer has access to this pick.');
}

export const pickAt = (uri: string) => picks.get(rootOf(uri)) ?? outOfReach();
export const folderAt = (uri: string) => picks.get(rootOf(uri))?.folders.get(uri);

/** A file with the size and time that it has at this moment. */
export async function currentFileAt(uri: string): Promise<File> {
  if (isCreated(uri)) return (await get<File>(uri, created)) ?? outOfReach();
  return restamp(pickAt(uri).files[positionOf(uri)]);
}

/** A file with the size and time that it was listed with. */
export const fileAt = async (uri: string) =>
  picks.get(rootOf(uri))?.listed.get(positionOf(uri)) ?? currentFileAt(uri);

function addPick(uri: string, displayName: string, files: File[], folders: Pick['folders']) {
  const pickedAt = Date.now();
  picks.set(uri, { displayName, pickedAt, files, listed: new Map(), folders, listings: new Map() });
  return { uri, displayName, pickedAt };
}

export function addFile(file: File): FileRef {
  const ref = addPick(`picked:${crypto.randomUUID()}`, file.name, [file], new Map());
  pickAt(ref.uri).listed.set(0, restamp(file));
  return ref;
}

export function addFolder(displayName: string, files: File[]): FolderRef {
  const uri = `picked:${crypto.randomUUID()}`;
  const root: Folder = { uri, folders: new Map(), files: [] };
  const folders = new Map([[uri, root]]);

  function enter(parent: Folder, name: string) {
    let folder = parent.folders.get(name);
    if (!folder) {
      folder = { uri: `${uri}/folder${folders.size}`, folders: new Map(), files: [] };
      parent.folders.set(name, folder);
      folders.set(folder.uri, folder);
    }
    return folder;
  }

  files.forEach((file, position) => {
    // Chromium turns a backslash in the path into `/` but keeps it in the name, so cut by length.
    const parents = file.webkitRelativePath.slice(0, -file.name.length).split('/').slice(1, -1);
    parents.reduce(enter, root).files.push(position);
  });
  return addPick(uri, displayName, files, folders);
}

export async function createFile(name: string): Promise<FileRef> {
  const uri = `created:${crypto.randomUUID()}`;
  await replaceFile(uri, new File([], name));
  return { uri, displayName: name };
}

export async function replaceFile(uri: string, file: File) {
  if (!isCreated(uri)) outOfReach();
  await set(uri, file, created);
}

export async function keepOnly(uris: ReadonlySet<string>) {
  for (const uri of picks.keys()) if (!uris.has(uri)) picks.delete(uri);
  const unwanted = (await keys<string>(created)).filter(uri => !uris.has(uri));
  await delMany(unwanted, created);
}
