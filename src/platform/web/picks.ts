import { delMany, get, keys, set } from 'idb-keyval';
import { StorageError } from '@/engine';
import type { FileRef, FolderRef } from '@/types';
import { openTable } from './database';

export interface Folder {
  uri: string;
  folders: Map<string, Folder>;
  /** Positions in the pick's `files`. */
  files: number[];
}

interface Pick {
  displayName: string;
  files: File[];
  folders: Map<string, Folder>;
}

/** What the user picked. A browser's access to it ends with the page. */
const picks = new Map<string, Pick>();
/** What the app wrote. It outlives the page. */
const created = openTable('files');

const isCreated = (uri: string) => uri.startsWith('created:');
export const rootOf = (uri: string) => uri.split('/', 1)[0];
export const fileUri = (uri: string, position: number) => `${rootOf(uri)}/${position}`;

function outOfReach(): never {
  throw new StorageError('permission', 'The browser no longer has access to this pick.');
}

export const pickAt = (uri: string) => picks.get(rootOf(uri)) ?? outOfReach();
export const folderAt = (uri: string) => picks.get(rootOf(uri))?.folders.get(uri);

export async function fileAt(uri: string): Promise<File> {
  if (isCreated(uri)) return (await get<File>(uri, created)) ?? outOfReach();
  const [, position = 0] = uri.split('/');
  return pickAt(uri).files[Number(position)];
}

export function addFile(file: File): FileRef {
  const uri = `picked:${crypto.randomUUID()}`;
  picks.set(uri, { displayName: file.name, files: [file], folders: new Map() });
  return { uri, displayName: file.name };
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
  picks.set(uri, { displayName, files, folders });
  return { uri, displayName, pickedAt: Date.now() };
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
