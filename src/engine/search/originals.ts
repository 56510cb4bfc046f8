import type { HashAlgorithm } from '@/types';
import { algorithmOf } from '../core/algorithms';
import type { JobControl } from '../core/control';
import { BATCH_SIZE } from '../core/limits';
import { isWorthAHead } from '../hashing/pool';
import { workOf } from '../hashing/tuner';
import type { Entry } from '../sides/entry';
import type { Root } from '../sides/root';
import { Counter } from '../util/counter';
import { nameOf } from '../util/paths';
import { yieldToUi } from '../util/yieldToUi';
import { ContentFilter, isEmptyFile } from './contentFilter';
import { isFile, type FolderReader } from './folderReader';
import { fileId } from './places';

/** The files that a search looks for. Their hashes may still be on their way. */
export class Originals {
  /** Knows them by size alone. */
  readonly filter = new ContentFilter();
  readonly algorithms = new Set<HashAlgorithm>();
  readonly names = new Set<string>();
  /** By `nameKey`. */
  readonly namesakes = new Counter<string>();
  /** How much reading one copy of each would be. */
  work = 0;
  bytes = 0;
  private readonly files: Entry[] = [];
  private readonly bySize = new Map<number | null, Entry[]>();
  private readonly headFilters = new Map<number | null, Promise<ContentFilter>>();
  private ids: Promise<Set<string | undefined>> | undefined;

  /** `folder` is null for a manifest, or for a folder that is out of reach. */
  constructor(
    readonly folder: { root: Root; reader: FolderReader | null } | null,
    private readonly control: JobControl
  ) {}

  add(entry: Entry): void {
    const { size, hash, path } = entry;
    if (entry.cause || entry.leftOut || isEmptyFile(size, hash)) return;
    this.files.push(entry);
    this.filter.add({ size });
    this.algorithms.add((hash && algorithmOf(hash)) || 'SHA-256');
    const name = nameOf(path);
    this.names.add(name);
    this.namesakes.add(nameKey(size, name));
    this.bytes += size ?? 0;
    this.work += workOf(size ?? 0, 1);
    if (!isWorthAHead(size)) return;
    const group = this.bySize.get(size);
    if (group) group.push(entry);
    else this.bySize.set(size, [entry]);
  }

  /** Only those large enough to be worth a head. */
  ofSize(size: number | null): Entry[] {
    return this.bySize.get(size) ?? [];
  }

  /** Knows the files of one size by their heads, which it reads where the hashes are not yet in. */
  headFilter(size: number | null): Promise<ContentFilter> {
    const filter = this.headFilters.get(size) ?? this.readHeads(this.ofSize(size));
    this.headFilters.set(size, filter);
    return filter;
  }

  /** Call once every hash is in. Gives one file for each content that passes `isWanted`. */
  async byHash(isWanted: (hash: string) => boolean): Promise<Map<string, Entry>> {
    const wanted = new Map<string, Entry>();
    for (let at = 0; at < this.files.length; at++) {
      const { hash, size, cause } = this.files[at];
      if (hash && !cause && !isEmptyFile(size, hash) && isWanted(hash))
        wanted.set(hash, this.files[at]);
      if (at % BATCH_SIZE === 0) await yieldToUi();
    }
    return wanted;
  }

  /** Whether a file of another folder is one of these very files, through a link or a mount. */
  async haveId(id: string): Promise<boolean> {
    return (await (this.ids ??= this.readIds())).has(id);
  }

  private async readHeads(group: Entry[]): Promise<ContentFilter> {
    // Copies, since the files themselves are being read whole at the same time.
    const files = group.map(entry => ({ ...entry }));
    const reader = this.folder?.reader;
    await Promise.all(files.map(file => !file.head && isFile(file) && reader?.readHead(file)));
    return new ContentFilter(files);
  }

  private async readIds(): Promise<Set<string | undefined>> {
    const { folder, files } = this;
    const ids = new Set<string | undefined>();
    for (let at = 0; folder && at < files.length; at += BATCH_SIZE) {
      const batch = files.slice(at, at + BATCH_SIZE).filter(isFile);
      for (const id of await Promise.all(batch.map(({ uri }) => fileId(folder.root, uri))))
        ids.add(id);
      await this.control.proceed();
    }
    return ids;
  }
}

export const nameKey = (size: number | null, name: string) => `${size}/${name}`;
