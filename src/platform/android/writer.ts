import { FileMode } from 'expo-file-system';
import { CHUNK_BYTES, StorageError, type Writer } from '@/engine';
import { LocalFile } from './localFile';
import { attempt, native, NativeHandle } from './native';
import { isOnVolume, isPrivate } from './uris';

interface Output {
  /** The length of old content that could not be cut off. Null if the output cannot seek. */
  leftover: number | null;
  write(bytes: Uint8Array): Promise<void>;
  /** Puts what was written on the drive, and goes back to the start. */
  rewind(): Promise<void>;
  commit(): Promise<void>;
  /** Does not wait for a stalled write. */
  close(): void;
}

async function openLocal(uri: string, mode: FileMode): Promise<Output> {
  const file = new LocalFile(uri, mode);
  const sync = async () => (isPrivate(uri) ? undefined : native.sync(uri));
  return {
    leftover: file.handle.size,
    write: bytes => file.use(handle => handle.writeBytes(bytes)),
    async rewind() {
      await sync();
      file.handle.offset = 0;
    },
    commit() {
      file.handle.close();
      return sync();
    },
    close: () => file.close()
  };
}

/** A cloud provider may take minutes to open a file, so this keeps off the JavaScript thread. */
async function openNative(uri: string, mode: FileMode): Promise<Output> {
  const handle = new NativeHandle();
  const close = () => handle.close();
  try {
    return {
      leftover: await handle.use(id => native.openOutput(id, uri, mode)),
      write: bytes => handle.use(id => native.write(id, bytes)),
      rewind: () => handle.use(id => native.rewind(id)),
      commit: () => handle.use(id => native.commit(id)).then(close),
      close
    };
  } catch (error) {
    close();
    throw error;
  }
}

const cannotShorten = () => new StorageError('unreadable', 'The provider cannot shorten a file');

function writerOf(output: Output): Writer {
  // Old content that cannot be cut off stays whole until the new is long enough to hide all of it.
  const held: Uint8Array[] = [];
  let shortfall = output.leftover ?? 0;

  async function add(bytes: Uint8Array) {
    shortfall -= bytes.length;
    if (shortfall > 0) return void held.push(bytes.slice());
    for (const chunk of [...held.splice(0), bytes]) await output.write(chunk);
  }

  const finish = (step: () => Promise<void>) =>
    shortfall > 0 ? Promise.reject(cannotShorten()) : attempt(step);

  const writer: Writer = {
    write: bytes => attempt(() => add(bytes)),
    commit: () => finish(output.commit),
    abort: async () => output.close()
  };
  if (output.leftover === null) return writer;
  return {
    ...writer,
    cover: start => finish(() => output.rewind().then(() => output.write(start)))
  };
}

export const write = (uri: string): Promise<Writer> =>
  attempt(async () => {
    const open = isPrivate(uri) || isOnVolume(uri) ? openLocal : openNative;
    // Some cloud providers know only mode `w`, which may leave the old content in place.
    const output = await open(uri, FileMode.Truncate).catch(() => open(uri, FileMode.WriteOnly));
    if ((output.leftover ?? 0) <= CHUNK_BYTES) return writerOf(output);
    output.close();
    throw cannotShorten();
  });
