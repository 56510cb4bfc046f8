import { CHUNK_BYTES, StorageError } from '@/engine';

const driveOf = uri => uri.split('/')[0];
const parentOf = uri => uri.slice(0, Math.max(0, uri.lastIndexOf('/')));

/** Drives in memory. A URI is `<drive>/<path>`. Writing truncates in place, as on Android. */
export class MemoryStorage {
  nodes = new Map();
  /** By URI: 'unreadable', 'vanished' or 'permission'. */
  faults = new Map();
  unplugged = new Set();
  /** The largest file that fits. */
  capacity = Infinity;
  /** False for a provider that takes its writes through a pipe. */
  seeks = true;
  /** Drives whose reads are known not to come from a cache. */
  uncached = new Set();
  /** False for a host that cannot say where a pick is. */
  knowsPlaces = true;
  bytesRead = 0;
  chunkBytes = CHUNK_BYTES;
  /** Every operation so far, as [name, uri]. */
  calls = [];
  openReaders = 0;
  /** Awaited before each operation. It may throw, wait, or change the files. */
  before = () => {};
  #clock = 1_700_000_000_000;

  /** Takes `{ path: content }`, and returns a pick for the folder. */
  folder(uri, files = {}) {
    this.#attach(uri, this.nodes.get(uri) ?? { children: new Set() });
    for (const [path, content] of Object.entries(files)) this.file(`${uri}/${path}`, content);
    return { uri, displayName: uri.split('/').pop() };
  }

  file(uri, content = '') {
    this.#attach(uri, { bytes: Buffer.from(content), modified: (this.#clock += 2000) });
    return { uri, displayName: uri.split('/').pop() };
  }

  hardLink(uri, target) {
    this.#attach(uri, { ...this.nodes.get(target), linkTo: target });
  }

  remove(uri) {
    for (const child of this.nodes.get(uri)?.children ?? []) this.remove(child);
    this.nodes.delete(uri);
    this.nodes.get(parentOf(uri))?.children.delete(uri);
  }

  text(uri) {
    return this.nodes.get(uri).bytes.toString();
  }

  urisOf(operation) {
    return this.calls.filter(([name]) => name === operation).map(([, uri]) => uri);
  }

  async list(uri) {
    const { children } = await this.#reach('list', uri);
    // Newest first, since no real drive lists in path order either.
    return [...children].reverse().map(child => ({
      name: child.slice(uri.length + 1),
      uri: child,
      kind: this.nodes.get(child).children ? 'folder' : 'file',
      ...this.#stamp(child),
      ...this.nodes.get(child).listedAs
    }));
  }

  async describe(uri) {
    const { linkTo = uri } = await this.#reach('describe', uri);
    const where = this.knowsPlaces && { device: driveOf(uri), id: linkTo, place: uri };
    return { ...this.#stamp(uri), drive: driveOf(uri), ...where };
  }

  async read(uri) {
    await this.#reach('read', uri);
    this.openReaders++;
    let offset = 0;
    return {
      fromDrive: this.uncached.has(driveOf(uri)) || undefined,
      next: async () => {
        const { bytes } = await this.#reach('next', uri);
        const chunk = new Uint8Array(bytes.subarray(offset, offset + this.chunkBytes));
        offset += chunk.length;
        return chunk.length > 0 ? chunk : null;
      },
      close: () => void this.openReaders--
    };
  }

  async write(uri) {
    await this.#reach('truncate', uri);
    this.file(uri);
    const append = bytes => {
      const content = Buffer.concat([this.nodes.get(uri).bytes, bytes]);
      this.file(uri, content.subarray(0, Math.min(content.length, this.capacity)));
      if (content.length > this.capacity) throw new StorageError('full');
    };
    return {
      write: async bytes => {
        await this.#reach('append', uri, () => append(bytes.subarray(0, bytes.length >> 1)));
        append(bytes);
      },
      cover: this.seeks
        ? async start => {
            const { bytes } = await this.#reach('cover', uri);
            this.file(uri, Buffer.concat([start, bytes.subarray(start.length)]));
          }
        : undefined,
      commit: async () => void (await this.#reach('commit', uri)),
      abort: async () => {}
    };
  }

  async same(uri, other) {
    this.calls.push(['same', uri]);
    await this.before('same', uri);
    return uri === other;
  }

  /** `tear` does half of a write, for a `before` that then fails or never returns. */
  async #reach(operation, uri, tear) {
    this.calls.push([operation, uri]);
    await this.before(operation, uri, tear);
    if (this.unplugged.has(driveOf(uri))) throw new Error('No root for this document');
    if (this.faults.has(uri) && operation !== 'describe')
      throw new StorageError(this.faults.get(uri));
    if (!this.nodes.has(uri)) throw new StorageError('vanished');
    return this.nodes.get(uri);
  }

  #stamp(uri) {
    const { bytes, modified = null, unknownSize } = this.nodes.get(uri);
    return { size: bytes && !unknownSize ? bytes.length : null, modified };
  }

  #attach(uri, node) {
    this.nodes.set(uri, node);
    const parent = parentOf(uri);
    if (parent === '') return;
    if (!this.nodes.has(parent)) this.folder(parent);
    this.nodes.get(parent).children.add(uri);
  }
}
