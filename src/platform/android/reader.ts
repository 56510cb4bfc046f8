import { File, FileMode } from 'expo-file-system';
import { CHUNK_BYTES, StorageError, type Reader } from '@/engine';
import { attempt, native, NativeStream } from './native';
import { isOnVolume, isPrivate } from './uris';

/**
 * expo-file-system needs a real file: it opens on the JavaScript thread, cannot read a pipe, and
 * takes a descriptor of unknown size for an empty file.
 */
export const read = (uri: string): Promise<Reader> =>
  attempt(() => (isPrivate(uri) || isOnVolume(uri) ? readFile(uri) : readStream(uri)));

function readFile(uri: string): Reader {
  const handle = new File(uri).open(FileMode.ReadOnly);
  let position = 0;
  let idle: Promise<unknown> = Promise.resolve();

  async function nextChunk() {
    const bytes = await handle.readBytes(CHUNK_BYTES);
    position += bytes.length;
    // `readBytes` pads an early end with zeros. The offset counts only what was really read.
    if (handle.offset !== position) throw new StorageError('unreadable', 'The file ended early');
    return bytes.length > 0 ? bytes : null;
  }

  return {
    next() {
      const chunk = attempt(nextChunk);
      idle = Promise.allSettled([chunk]);
      return chunk;
    },
    close() {
      // Closing during a read would block the JavaScript thread until the drive answers.
      idle.then(() => handle.close()).catch(console.warn);
    }
  };
}

function readStream(uri: string): Reader {
  const stream = new NativeStream();
  const isLast = (bytes: Uint8Array) => bytes.length < CHUNK_BYTES;
  let ended = false;
  return {
    async next() {
      if (ended) return null;
      const bytes = await attempt(() => stream.step(id => native.read(id, uri), isLast));
      ended = isLast(bytes);
      return bytes.length > 0 ? bytes : null;
    },
    close: () => stream.close()
  };
}
