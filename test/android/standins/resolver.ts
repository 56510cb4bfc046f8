import type { Provider } from './providers';
import { notFound, type Entry } from './volume';

export class Descriptor {
  position = 0;

  constructor(
    readonly entry: Entry,
    readonly pipe = false,
    private readonly redacted = false,
    readonly close: () => unknown = () => {}
  ) {}

  async read(length: number) {
    await this.entry.beforeRead?.();
    if (!this.entry.volume.mounted) throw new Error('read failed: EIO (I/O error)');
    let bytes = this.entry.cached ?? this.entry.bytes;
    if (this.redacted && this.entry.geotag)
      bytes = Buffer.from(bytes).fill(0, ...this.entry.geotag);
    const chunk = bytes.subarray(this.position, this.position + length);
    this.position += chunk.length;
    return chunk;
  }

  /** Behind FUSE or a pipe lies another cache, which this does not reach. */
  dropCache() {
    if (!this.pipe && this.entry.volume.direct) this.entry.cached = undefined;
  }

  seek(position: number) {
    if (this.pipe) throw new Error('java.io.IOException: Illegal seek');
    this.position = position;
  }

  async write(chunk: Uint8Array) {
    await this.entry.beforeWrite?.();
    const { bytes, volume } = this.entry;
    if (!volume.mounted) throw new Error('I/O error');
    if (volume.full) throw new Error('No space left on device');
    const head = bytes.subarray(0, this.position);
    this.position += chunk.length;
    this.entry.store(Buffer.concat([head, chunk, bytes.subarray(this.position)]));
  }
}

/** Android's ContentResolver: grants, and the way to each provider. */
export class Resolver {
  readonly grants = new Set<string>();
  readonly descriptors = new Set<Descriptor>();
  /** Every provider call, as "list DCIM", "query DCIM" or "open:r DCIM/a.jpg". */
  calls: string[] = [];

  constructor(
    readonly providers: Provider[],
    private readonly redacts: () => boolean
  ) {}

  /** What a picker returns, with the grant kept. */
  grant(provider: Provider, entry: Entry) {
    const id = encodeURIComponent(provider.idOf(entry));
    const uri = `content://${provider.authority}/${entry.children ? 'tree' : 'document'}/${id}`;
    this.grants.add(uri);
    // Past the limit, Android drops the oldest grant without a word.
    if (this.grants.size > 512) this.grants.delete([...this.grants][0]);
    return uri;
  }

  async queryChildren(uri: string) {
    if (!/\/tree\/[^/]+\/document\/[^/]+\/children$/.test(uri)) throw unsupported(uri);
    const { provider, entry } = this.resolve('list', uri.replace(/\/children$/, ''));
    await entry.beforeRead?.();
    if (provider.listingError) throw new Error(`java.io.IOException: ${provider.listingError}`);
    return [...(entry.children?.values() ?? [])].reverse().map(child => row(provider, child));
  }

  queryDocument(uri: string) {
    const { provider, entry } = this.resolve('query', uri);
    return row(provider, entry);
  }

  open(uri: string, mode: string) {
    const { provider, entry } = this.resolve(`open:${mode}`, uri);
    const errno = entry.children ? 'EISDIR (Is a directory)' : entry.openError;
    if (errno) throw notFound(`open failed: ${errno}`);
    if (mode === 'wt') {
      if (provider.rejectsTruncate) throw notFound('Unsupported mode: wt');
      entry.store(Buffer.alloc(0));
    }
    const close = () => this.descriptors.delete(descriptor);
    const descriptor = new Descriptor(entry, provider.pipes, this.redacts(), close);
    this.descriptors.add(descriptor);
    return descriptor;
  }

  private resolve(call: string, uri: string) {
    const match = /^(content:\/\/([^/]+)(?:\/tree\/[^/]+)?)\/document\/([^/]+)$/.exec(uri);
    if (!match) throw unsupported(uri);
    const [, tree, authority, id] = match;
    if (!this.grants.has(tree) && !this.grants.has(uri)) {
      throw new Error(`java.lang.SecurityException: Permission Denial: reading uri ${uri}`);
    }
    const provider = this.providers.find(each => each.authority === authority);
    const entry = provider.find(decodeURIComponent(id));
    this.calls.push(`${call} ${entry.path}`);
    return { provider, entry };
  }
}

const unsupported = (uri: string) =>
  new Error(`java.lang.UnsupportedOperationException: Unsupported Uri ${uri}`);

const row = (provider: Provider, entry: Entry) => ({
  id: provider.idOf(entry),
  name:
    provider.nameOf?.(entry) ||
    entry.name ||
    (entry.volume.id === 'primary' ? '0' : entry.volume.id),
  mimeType: entry.children ? 'vnd.android.document/directory' : 'application/octet-stream',
  flags: entry.name.endsWith('.gdoc') ? 512 : 2,
  size: entry.children ? 4096 : entry.bytes.length,
  modified: entry.modified,
  ...provider.stamp
});
