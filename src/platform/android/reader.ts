import { FileMode } from 'expo-file-system';
import { CHUNK_BYTES, StorageError, type Reader } from '@/engine';
import { LocalFile } from './localFile';
import { attempt, native, NativeHandle } from './native';
import { isOnVolume, isPrivate } from './uris';

/** Reads past the system's cache, which takes a descriptor that expo-file-system does not show. */
export const read = (uri: string): Promise<Reader> =>
  attempt(() => (isPrivate(uri) ? readLocal(uri) : readNative(uri)));

/** For a read that no verdict rests on. */
export const readCached = (uri: string): Promise<Reader> =>
  isOnVolume(uri) ? attempt(() => readLocal(uri)) : read(uri);

function readLocal(uri: string): Reader {
  const file = new LocalFile(uri, FileMode.ReadOnly);
  let position = 0;

  async function nextChunk() {
    const bytes = await file.use(handle => handle.readBytes(CHUNK_BYTES));
    position += bytes.length;
    // `readBytes` pads an early end with zeros. The offset counts only what was really read.
    if (file.handle.offset !== position)
      throw new StorageError('unreadable', 'The file ended early');
    return bytes.length > 0 ? bytes : null;
  }

  return { next: () => attempt(nextChunk), close: () => file.close() };
}

function readNative(uri: string): Reader {
  const handle = new NativeHandle();
  const reader = { fromDrive: false, next: () => attempt(nextChunk), close: () => handle.close() };
  let ended = false;

  async function nextChunk(): Promise<Uint8Array | null> {
    if (ended) return null;
    const bytes = await handle.use(id => native.read(id, uri));
    ended = bytes.length < CHUNK_BYTES;
    if (ended) reader.fromDrive = await handle.use(id => native.fromDrive(id));
    return bytes.length > 0 ? bytes : null;
  }

  return reader;
}
