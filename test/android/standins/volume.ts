let lastNumber = 100;
let clock = Date.UTC(2026, 0, 1);

export const notFound = (text: string) => new Error(`java.io.FileNotFoundException: ${text}`);

/** A file, or a folder if it has `children`. */
export class Entry {
  readonly number = ++lastNumber;
  modified = (clock += 2000);
  bytes: Buffer = Buffer.alloc(0);
  /** What the system's cache holds, where that is no longer what the drive does. */
  cached?: Buffer;
  /** The errno text with which an open fails. */
  openError?: string;
  /** The range that Android zeroes for an app that lacks ACCESS_MEDIA_LOCATION. */
  geotag?: [number, number];
  /** Awaited before each read of a file or listing of a folder. */
  beforeRead?: () => unknown;
  beforeWrite?: () => unknown;

  constructor(
    readonly volume: Volume,
    readonly path: string,
    readonly children?: Map<string, Entry>
  ) {}

  get name() {
    return this.path.slice(this.path.lastIndexOf('/') + 1);
  }

  store(bytes: Buffer) {
    this.bytes = bytes;
    this.cached = undefined;
    this.modified = clock += 2000;
  }

  /** Zeroes the first byte on the drive, unknown to the system. */
  damage() {
    this.cached = this.bytes;
    this.bytes = Buffer.from(this.bytes).fill(0, 0, 1);
  }

  /** Makes reads or writes of this file wait. `reached` turns true once one does. */
  hold(hook: 'beforeRead' | 'beforeWrite' = 'beforeRead') {
    const gate = { reached: false, release: () => {} };
    const released = new Promise<void>(resolve => (gate.release = resolve));
    this[hook] = () => {
      gate.reached = true;
      return released;
    };
    return gate;
  }
}

export type Tree = Record<string, string | Uint8Array>;

export class Volume {
  readonly root = new Entry(this, '', new Map());
  mounted = true;
  full = false;
  private readonly numbered = new Map([[this.root.number, this.root]]);

  constructor(
    readonly id: string,
    readonly label = id,
    /** The major and minor number of a removable volume's partition. */
    public partition?: string,
    /** Mounted by the kernel with no FUSE in between, as many phones do with a USB drive. */
    public direct = false
  ) {}

  /** Adds or replaces files. A path that ends in `/` is a folder. */
  put(folder: string, tree: Tree) {
    this.make(folder, true);
    for (const [path, content] of Object.entries(tree)) {
      this.make(`${folder}/${path}`, path.endsWith('/')).store(
        Buffer.isBuffer(content) ? content : Buffer.from(content)
      );
    }
  }

  make(path: string, isFolder: boolean) {
    const names = path.split('/').filter(Boolean);
    return names.reduce((parent, name, index) => {
      if (!parent.children.has(name)) {
        const children = isFolder || index < names.length - 1 ? new Map() : undefined;
        const entry = new Entry(this, names.slice(0, index + 1).join('/'), children);
        parent.children.set(name, entry);
        this.numbered.set(entry.number, entry);
      }
      return parent.children.get(name);
    }, this.root);
  }

  find(path: string): Entry | undefined {
    const names = path.split('/').filter(Boolean);
    return names.reduce((entry, name) => entry?.children?.get(name), this.root);
  }

  at(path: string) {
    if (!this.mounted) throw notFound(`No root for ${this.id}`);
    const entry = this.find(path);
    if (!entry) throw notFound(`Missing file for ${this.id}:${path}`);
    return entry;
  }

  withNumber(number: number) {
    return this.at(this.numbered.get(number).path);
  }

  remove(path: string) {
    const { name } = this.at(path);
    this.at(path.slice(0, path.lastIndexOf(name))).children.delete(name);
  }

  text(path: string) {
    return this.at(path).bytes.toString();
  }
}
