import { faultOf, StorageError, yieldToUi, type Child } from '@/engine';
import { NO_STAMP, readRange, restamp, stampOf } from './files';
import { fileUri, type Folder, type Pick } from './picks';

const PROBED_FILES = 256;
/** FAT keeps times to two seconds. */
const COARSEST_TIME_MS = 2000;

const faultIn = (file: File) => readRange(file, 0, 1).then(() => null, faultOf);

/** A pick is only a list of files. Its drive has gone if a sample from across it is all missing. */
export async function assertPresent({ files }: Pick): Promise<void> {
  // Odd, so that it meets both kinds where raw files and JPEGs take turns.
  const step = Math.ceil(files.length / PROBED_FILES) | 1;
  for (let at = 0; at < files.length; at += step) {
    if ((await faultIn(restamp(files[at]))) !== 'vanished') return;
  }
  if (files.length > 0) throw new StorageError('vanished');
}

export async function listFolder(pick: Pick, folder: Folder): Promise<Child[]> {
  const children = Array.from(folder.folders, ([name, { uri }]): Child => ({
    name,
    uri,
    kind: 'folder',
    ...NO_STAMP
  }));
  for (const position of folder.files) {
    const file = restamp(pick.files[position]);
    pick.listed.set(position, file);
    // Only a read tells an empty file from a missing one, or from a folder that took its place.
    const suspect = file.size === 0 || file.lastModified > pick.pickedAt - COARSEST_TIME_MS;
    const fault = suspect ? await faultIn(file) : null;
    children.push({
      name: file.name,
      uri: fileUri(folder.uri, position),
      kind: 'file',
      ...(fault ? { ...NO_STAMP, fault } : stampOf(file))
    });
    await yieldToUi();
  }
  return children;
}
