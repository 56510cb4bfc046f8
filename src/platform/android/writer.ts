import { File, FileMode, type FileHandle } from 'expo-file-system';
import { CHUNK_BYTES, type Writer } from '@/engine';
import { attempt, native } from './native';
import { isOnVolume } from './uris';

interface Output {
  handle: FileHandle;
  add(bytes: Uint8Array): Promise<void>;
  finish?(): Promise<void>;
}

const emptied = (handle: FileHandle): Output => ({
  handle,
  add: bytes => handle.writeBytes(bytes)
});

/**
 * Replaces content that cannot be cut, so it refuses anything shorter. The old bytes are covered
 * last: a manifest that breaks off still starts with the line that says it is incomplete.
 */
function covering(handle: FileHandle, oldSize: number, refusal: unknown): Output {
  const head = new Uint8Array(oldSize);
  let filled = 0;
  return {
    handle,
    async add(bytes) {
      const held = bytes.subarray(0, oldSize - filled);
      head.set(held, filled);
      filled += held.length;
      if (held.length > 0) handle.offset = filled;
      if (held.length < bytes.length) await handle.writeBytes(bytes.slice(held.length));
    },
    async finish() {
      if (filled < oldSize) throw refusal;
      handle.offset = 0;
      await handle.writeBytes(head);
    }
  };
}

function open(file: File): Output {
  try {
    return emptied(file.open(FileMode.Truncate));
  } catch (refusal) {
    // Some cloud providers know only mode `w`, which may leave the old content in place.
    const handle = file.open(FileMode.WriteOnly);
    const { size } = handle;
    if (!size) return emptied(handle);
    if (size <= CHUNK_BYTES) return covering(handle, size, refusal);
    handle.close();
    throw refusal;
  }
}

export async function write(uri: string): Promise<Writer> {
  const { handle, add, finish } = await attempt(() => open(new File(uri)));
  return {
    write: bytes => attempt(() => add(bytes)),
    commit: () =>
      attempt(async () => {
        await finish?.();
        handle.close();
        // Other providers store a file in their own way once it is closed.
        if (isOnVolume(uri)) await native.sync(uri);
      }),
    abort: () => attempt(() => handle.close()).catch(console.warn)
  };
}
