import { File, FileMode, type FileHandle } from 'expo-file-system';
import type { Writer } from '@/engine/ports';
import { attempt, native } from './native';
import { isOnVolume } from './uris';

function openEmptied(file: File): FileHandle {
  try {
    return file.open(FileMode.Truncate);
  } catch (refusal) {
    // Some cloud providers know only mode `w`, which may leave the old content's tail in place.
    const handle = file.open(FileMode.WriteOnly);
    if (!handle.size) return handle;
    handle.close();
    throw refusal;
  }
}

export async function write(uri: string): Promise<Writer> {
  const handle = await attempt(() => openEmptied(new File(uri)));
  return {
    write: bytes => attempt(() => handle.writeBytes(bytes)),
    commit: () =>
      attempt(async () => {
        handle.close();
        // Other providers store a file in their own way once it is closed.
        if (isOnVolume(uri)) await native.sync(uri);
      }),
    abort: () => attempt(() => handle.close()).catch(console.warn)
  };
}
