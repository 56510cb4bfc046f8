import pLimit from 'p-limit';
import { CHUNK_BYTES, StorageError, type Storage } from '@/engine';
import { NO_STAMP, readRange, stampOf } from './files';
import { assertPresent, listFolder } from './listing';
import { currentFileAt, fileAt, folderAt, pickAt, replaceFile, rootOf } from './picks';

// Listings share the page's thread. Run together, each would take a turn before a worker is heard.
const oneAtATime = pLimit(1);

/** The browser itself refuses to read a file whose time has changed, but does not check its size. */
async function assertSize(uri: string, size: number) {
  if ((await currentFileAt(uri)).size !== size) throw new StorageError('unreadable');
}

const nameOf = async (uri: string) =>
  folderAt(uri) ? pickAt(uri).displayName : (await fileAt(uri)).name;

export const storage: Storage = {
  async list(uri) {
    const pick = pickAt(uri);
    const folder = folderAt(uri);
    if (!folder) throw new StorageError('unreadable', 'Not a folder.');
    if (uri === rootOf(uri)) await assertPresent(pick);
    const listing = pick.listings.get(folder) ?? oneAtATime(listFolder, pick, folder);
    pick.listings.set(folder, listing);
    return [...(await listing)];
  },

  async describe(uri) {
    const drive = rootOf(uri);
    if (folderAt(uri)) {
      pickAt(uri).listings.clear();
      await assertPresent(pickAt(uri));
      return { drive, ...NO_STAMP };
    }
    const file = await fileAt(uri);
    await readRange(file, 0, 1);
    await assertSize(uri, file.size);
    return { drive, ...stampOf(file) };
  },

  async read(uri) {
    const file = await fileAt(uri);
    let offset = 0;
    return {
      async next() {
        if (offset === 0 || offset < file.size) {
          const bytes = await readRange(file, offset, CHUNK_BYTES);
          offset += bytes.length;
          if (bytes.length > 0) return bytes;
        }
        if (file.size > CHUNK_BYTES) await assertSize(uri, offset);
        return null;
      },
      close() {}
    };
  },

  async write(uri) {
    const { name } = await fileAt(uri);
    let parts: Blob[] = [];
    return {
      async write(bytes) {
        parts.push(new Blob([bytes.slice()]));
      },
      async cover(start) {
        parts = [new Blob([start.slice()]), new Blob(parts).slice(start.length)];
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
