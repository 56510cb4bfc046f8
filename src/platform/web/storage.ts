import { CHUNK_BYTES, StorageError, type Child, type Storage } from '@/engine';
import { faultOf } from './fault';
import { nextTask } from './nextTask';
import { fileAt, fileUri, folderAt, pickAt, replaceFile, rootOf } from './picks';

const LISTING_SLICE_MS = 8;
const PROBED_FILES = 16;
const NO_STAMP = { size: null, modified: null };

const stampOf = (file: File) => ({ size: file.size, modified: file.lastModified });

async function readRange(file: File, start: number, length: number) {
  // A slice of an empty file reads without a look at the drive, even once the file has grown.
  const range = file.size <= length ? file : file.slice(start, start + length);
  try {
    return new Uint8Array(await range.arrayBuffer());
  } catch (error) {
    throw new StorageError(faultOf(error));
  }
}

/** A pick is only a list of files. Its drive has gone if a sample from across it is all missing. */
async function assertPresent(files: File[]) {
  const step = Math.ceil(files.length / PROBED_FILES);
  for (let at = 0; at < files.length; at += step) {
    const fault = await readRange(files[at], 0, 1).then(
      () => null,
      (error: StorageError) => error.fault
    );
    if (fault !== 'vanished') return;
  }
  if (files.length > 0) throw new StorageError('vanished');
}

const nameOf = async (uri: string) =>
  folderAt(uri) ? pickAt(uri).displayName : (await fileAt(uri)).name;

export const storage: Storage = {
  async list(uri) {
    const { files } = pickAt(uri);
    const folder = folderAt(uri);
    if (!folder) throw new StorageError('unreadable', 'Not a folder.');
    const children = Array.from(folder.folders, ([name, child]): Child => ({
      name,
      uri: child.uri,
      kind: 'folder',
      ...NO_STAMP
    }));
    let sliceStart = performance.now();
    for (const position of folder.files) {
      const file = files[position];
      // The first look at a file's size blocks the page while the browser asks the drive.
      children.push({
        name: file.name,
        uri: fileUri(uri, position),
        kind: 'file',
        ...stampOf(file)
      });
      if (performance.now() - sliceStart > LISTING_SLICE_MS) {
        await nextTask();
        sliceStart = performance.now();
      }
    }
    return children;
  },

  async describe(uri) {
    const drive = rootOf(uri);
    if (folderAt(uri)) {
      await assertPresent(pickAt(uri).files);
      return { drive, ...NO_STAMP };
    }
    const file = await fileAt(uri);
    const stamp = stampOf(file);
    await readRange(file, 0, 1);
    return { drive, ...stamp };
  },

  async read(uri) {
    const file = await fileAt(uri);
    let offset = 0;
    return {
      async next() {
        if (offset > 0 && offset >= file.size) return null;
        const bytes = await readRange(file, offset, CHUNK_BYTES);
        offset += bytes.length;
        return bytes.length > 0 ? bytes : null;
      },
      close() {}
    };
  },

  async write(uri) {
    const { name } = await fileAt(uri);
    const parts: Blob[] = [];
    return {
      async write(bytes) {
        parts.push(new Blob([bytes.slice()]));
      },
      async commit() {
        try {
          // With no type, a download of `x.sha256` would be saved as `x.sha256.txt`.
          await replaceFile(uri, new File(parts, name, { type: 'application/octet-stream' }));
        } catch (error) {
          const full = error instanceof DOMException && error.name === 'QuotaExceededError';
          throw full ? new StorageError('full') : error;
        }
      },
      async abort() {}
    };
  },

  async same(uri, otherUri) {
    if (uri === otherUri) return true;
    // Nothing is known of a pick from before a reload, not even its name.
    const [name, otherName] = await Promise.all([uri, otherUri].map(nameOf)).catch(() => []);
    return name === otherName ? null : false;
  }
};
