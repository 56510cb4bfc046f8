import type { Phone } from './phone';
import type { AppProcess } from './process';
import { Descriptor } from './resolver';

const CACHE = 'file:///data/user/0/app.samesum/cache/';

function cachePath(uri: string) {
  if (!uri.startsWith(CACHE)) throw new Error(`Only local file URLs are supported: ${uri}`);
  if (/[\s[\]|^]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return decodeURIComponent(uri.slice(CACHE.length));
}

/**
 * The native halves of expo-file-system, expo-asset, expo-sharing and expo-print. `File.write`, `copy`,
 * `size` and `Directory.list` lose data or hide failures on a phone, so here they do not exist.
 */
export function fileModules(phone: Phone, app: AppProcess) {
  const { cache, resolver } = phone;

  function handleOf(descriptor: Descriptor) {
    let busy = false;

    function whileBusy(work) {
      busy = true;
      return work.finally(() => (busy = false));
    }

    return {
      get offset() {
        return descriptor.pipe ? null : descriptor.position;
      },
      set offset(position: number) {
        descriptor.seek(position);
      },
      get size() {
        return descriptor.pipe ? 0 : descriptor.entry.bytes.length;
      },
      close() {
        if (busy) phone.problems.push('close() blocked the JavaScript thread behind the drive');
        descriptor.close();
      },
      writeBytes: app.call((bytes: Uint8Array) => whileBusy(descriptor.write(bytes))),
      readBytes: app.call(async (length: number) => {
        if (descriptor.pipe) throw new Error("Unable to read from a file handle: 'Illegal seek'");
        // The size is taken first, and whatever the read falls short of it stays zero.
        const available = Math.max(0, descriptor.entry.bytes.length - descriptor.position);
        const padded = new Uint8Array(Math.min(length, available));
        padded.set(await whileBusy(descriptor.read(padded.length)));
        return padded;
      })
    };
  }

  class FileSystemFile {
    constructor(public uri: string) {}
    validatePath() {}

    create() {
      cache.at(cachePath(this.uri).replace(/[^/]+$/, ''));
      return cache.make(cachePath(this.uri), false);
    }

    info() {
      const entry = cache.find(cachePath(this.uri));
      return { exists: !!entry, size: entry?.bytes.length, modificationTime: entry?.modified };
    }

    open(mode: string) {
      if (!app.alive) throw new Error('The process is dead');
      if (/^content:\/\/(org\.example|com\.android\.mtp)/.test(this.uri)) {
        phone.problems.push('open() blocked the JavaScript thread on a remote provider');
      }
      if (this.uri.startsWith('content:')) return handleOf(resolver.open(this.uri, mode));
      const entry = cache.at(cachePath(this.uri));
      if (mode === 'wt') entry.store(Buffer.alloc(0));
      return handleOf(new Descriptor(entry));
    }

    async base64() {
      return cache.at(cachePath(this.uri)).bytes.toString('base64');
    }

    async move(destination: FileSystemFile) {
      destination.create().store(cache.at(cachePath(this.uri)).bytes);
      cache.remove(cachePath(this.uri));
    }
  }

  class FileSystemDirectory {
    uri: string;

    constructor(uri: string) {
      this.uri = uri.replace(/\/?$/, '/');
    }

    validatePath() {}

    get exists() {
      return !!cache.find(cachePath(this.uri));
    }

    create() {
      cache.make(cachePath(this.uri), true);
    }

    delete() {
      cache.remove(cachePath(this.uri));
    }
  }

  async function pick() {
    const choice = await phone.showPicker(app);
    if (!choice) throw new Error('The file picker was cancelled by the user');
    return resolver.grant(choice.provider, choice.entry);
  }

  return {
    FileSystem: {
      cacheDirectory: CACHE,
      FileSystemFile,
      FileSystemDirectory,
      pickDirectoryAsync: app.call(async () => new FileSystemDirectory(await pick())),
      pickFileAsync: app.call(async () => new FileSystemFile(await pick()))
    },
    ExpoAsset: app.calls({
      downloadAsync(_, hash: string, type: string) {
        cache.put('', { [`ExponentAsset-${hash}.${type}`]: 'asset' });
        return `${CACHE}ExponentAsset-${hash}.${type}`;
      }
    }),
    ExpoSharing: app.calls({
      shareAsync(uri: string, { mimeType }) {
        const { name, bytes } = cache.at(cachePath(uri));
        phone.shared.push({ name, mimeType, text: bytes.toString() });
      }
    }),
    ExpoPrint: app.calls({
      printToFileAsync({ html }) {
        cache.put('Print', { '3f2a.pdf': `%PDF ${html}` });
        return { uri: `${CACHE}Print/3f2a.pdf`, numberOfPages: 1 };
      }
    })
  };
}
