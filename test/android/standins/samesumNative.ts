import { createHash } from 'node:crypto';
import type { Phone } from './phone';
import type { AppProcess } from './process';

const CHUNK_BYTES = 1024 * 1024;

/** The Kotlin module. `native.test.ts` holds its functions to the Kotlin source. */
export function samesumNative(phone: Phone, app: AppProcess) {
  const { resolver } = phone;
  const readers = new Map();

  function close(id: number) {
    readers.get(id)?.descriptor.close();
    readers.delete(id);
  }

  async function nextChunk(id: number, uri: string) {
    if (!readers.has(id)) {
      readers.set(id, { descriptor: resolver.open(uri, 'r'), digest: createHash('sha256') });
    }
    const { descriptor, digest } = readers.get(id);
    try {
      const chunk = await descriptor.read(CHUNK_BYTES);
      if (!readers.has(id)) throw new Error('The reader is closed');
      if (chunk.length < CHUNK_BYTES) close(id);
      return { chunk, digest };
    } catch (error) {
      close(id);
      throw new Error(`java.io.IOException: ${error.message}`);
    }
  }

  function openBriefly(uri: string) {
    const descriptor = resolver.open(uri, 'r');
    descriptor.close();
    return descriptor;
  }

  return {
    createDocument(name: string, mimeType: string) {
      const choice = phone.takeChoice();
      if (!choice) return null;
      const { provider, entry } = choice;
      const suffix = mimeType === 'text/plain' && !name.endsWith('.txt') ? '.txt' : '';
      const path = entry.children ? `${entry.path}/${name}${suffix}` : entry.path;
      return resolver.grant(provider, entry.volume.make(path, false));
    },
    queryChildren: (uri: string) => resolver.queryChildren(uri),
    queryDocument: (uri: string) => resolver.queryDocument(uri),
    realPath(uri: string) {
      const { pipe, entry } = openBriefly(uri);
      const mount = entry.volume === phone.internal ? 'emulated/0' : entry.volume.id;
      return pipe ? 'pipe:[4711]' : `/mnt/user/0/${mount}/${entry.path}`;
    },
    sync(uri: string) {
      const { pipe, entry } = openBriefly(uri);
      if (pipe) throw new Error('ErrnoException: fsync failed: EINVAL (Invalid argument)');
      phone.synced.push(entry.path);
    },
    volumeLabel: (uuid: string | null) =>
      (uuid ? [phone.card, phone.usb].find(({ id }) => id === uuid) : phone.internal)?.label ??
      null,
    providerLabel: (authority: string) =>
      resolver.providers.find(each => each.authority === authority).label,
    grants: () => [...resolver.grants],
    releaseGrant: (uri: string) => void resolver.grants.delete(uri),
    read: (id: number, uri: string) =>
      nextChunk(id, uri).then(({ chunk }) => new Uint8Array(chunk)),
    async hash(id: number, uri: string, ms: number) {
      // A drive that gives a chunk every 10 ms.
      for (let bytes = 0, spent = 10; ; spent += 10) {
        const { chunk, digest } = await nextChunk(id, uri);
        digest.update(chunk);
        bytes += chunk.length;
        if (chunk.length < CHUNK_BYTES) return { bytes, hash: digest.digest('hex') };
        if (spent >= ms) return { bytes, hash: null };
      }
    },
    close,
    hashBytes: (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex'),
    keepAwake: (awake: boolean) => void (app.awake = awake)
  };
}
