import type { Copy, MissingReason } from '@/types';
import { allSettled } from '../core/allSettled';
import { Stopped, type JobControl } from '../core/control';
import { BATCH_SIZE } from '../core/limits';
import { CHUNK_BYTES, type Hasher } from '../core/ports';
import { isUnchanged } from '../files/times';
import { workOf } from '../hashing/tuner';
import type { Entry, Source } from '../sides/entry';
import type { Root } from '../sides/root';
import { Counter } from '../util/counter';
import { nameOf } from '../util/paths';
import { ContentFilter } from './contentFilter';
import { FolderReader, isFile, type FileEntry } from './folderReader';
import type { LocationCheck } from './locationCheck';
import { nameKey, type Originals } from './originals';

/** Past this many, the folder is listed again instead, so that memory does not grow with it. */
const MAX_POSTPONED = 20_000;
/** The second round reads at least this many files at once, and more while they stay this small. */
const WAVE_FILES = 8;
const WAVE_BYTES = 8 * CHUNK_BYTES;

export type KnownCopy = Copy & { hash: string };

export interface SearchedFolder {
  root: Root;
  source: Source;
  /** By path: what an earlier attempt found here. */
  remembered: Map<string, KnownCopy>;
  locations: LocationCheck;
}

/**
 * Looks in one folder for a copy of each original, in two rounds.
 *
 * The first runs while the originals are still being read. It reads the likely copies, at most one
 * for each original that has their name, their size alone or their head, and postpones the rest.
 * The second reads those that could be something still missing, until nothing is.
 */
export class CopySearch {
  /** By hash. */
  readonly found = new Map<string, Copy>();
  readonly reader: FolderReader;
  unreadable = 0;
  /** What the folder has under each name that an original has too. */
  private readonly namesakes = new Map<string, MissingReason>();
  private readonly guesses = new Counter<string | number | null>();
  private readonly guessedPaths = new Set<string>();
  private readonly guessing: Promise<void>[] = [];
  private postponed: FileEntry[] | null = [];
  /** Set for the second round. */
  private missing: { byHash: Map<string, Entry>; filter: ContentFilter } | null = null;
  private workDone = 0;
  private finished = false;

  constructor(
    private readonly folder: SearchedFolder,
    private readonly originals: Originals,
    hasher: Hasher,
    private readonly control: JobControl,
    private readonly onFound: (hash: string) => void
  ) {
    this.reader = new FolderReader(folder.root, hasher, control);
  }

  /** An estimate, from 0 to 1. */
  get fraction(): number {
    return this.finished
      ? 1
      : Math.min(
          0.99,
          Math.max(this.workDone, this.sizesKnown ? this.reader.bytesRead : 0) /
            (this.originals.work || 1)
        );
  }

  reasonFor(path: string): MissingReason {
    return this.namesakes.get(nameOf(path)) ?? (this.unreadable > 0 ? 'partlyUnread' : 'absent');
  }

  async run(originalsRead: Promise<void>): Promise<void> {
    try {
      await this.firstRound();
      await originalsRead;
      await this.secondRound();
      // A drive on its way out can answer with short listings before anything fails.
      await this.folder.root.assertPresent();
      this.finished = true;
    } finally {
      this.reader.stop();
    }
  }

  private get sizesKnown(): boolean {
    return this.originals.filter.sizes.count(null) === 0;
  }

  private async firstRound(): Promise<void> {
    let unsure: FileEntry[] = [];
    try {
      for await (const entries of this.folder.source.entries()) {
        for (const entry of entries) {
          if (!this.survey(entry)) continue;
          const likely = this.isLikely(entry);
          if (likely === 'needsHead') unsure.push(entry);
          else this.readOrPostpone(entry, likely);
        }
        // The listing waits for the drive, or every file would hold its promises in memory at once.
        if (this.guessing.length > 2 * BATCH_SIZE)
          await allSettled(this.guessing.splice(0, this.guessing.length - BATCH_SIZE));
        if (unsure.length < BATCH_SIZE && this.reader.currentPath) continue;
        await Promise.all(unsure.map(file => this.guessByHead(file)));
        unsure = [];
      }
      await Promise.all(unsure.map(file => this.guessByHead(file)));
    } catch (error) {
      if (error instanceof Stopped) await allSettled(this.guessing);
      throw error;
    }
    await allSettled(this.guessing.splice(0));
  }

  /** Takes note of an entry, and says whether it could be a copy. */
  private survey(entry: Entry): entry is FileEntry {
    if (entry.leftOut) return false;
    const { originals, namesakes } = this;
    const name = nameOf(entry.path);
    if (entry.cause && entry.cause !== 'special') this.ruleOut(entry, 'unreadable');
    else if (!entry.cause && originals.names.has(name) && !namesakes.has(name))
      namesakes.set(name, 'otherContent');
    return isFile(entry) && originals.filter.mayHold(entry);
  }

  /** From its listing alone. A yes uses up one of the guesses that its name or size allows. */
  private isLikely(file: FileEntry): boolean | 'needsHead' {
    const { originals } = this;
    const { size, path } = file;
    if (this.recall(file)) return true;
    const [first, second] = size === null ? [] : originals.ofSize(size);
    if (first && !second && !first.head && this.takeGuess(size, 1)) return true;
    if (first && (first.head || originals.folder?.reader) && this.sizesKnown) return 'needsHead';
    const keys = [size, null].map(known => nameKey(known, nameOf(path)));
    return keys.some(key => this.takeGuess(key, originals.namesakes.count(key)));
  }

  private async guessByHead(file: FileEntry): Promise<void> {
    const [filter] = await Promise.all([this.originals.headFilter(file.size), this.readHead(file)]);
    if (file.head && filter.mayHold(file))
      this.readOrPostpone(file, this.takeGuess(file.head, filter.heads.count(file.head)));
  }

  private takeGuess(key: string | number | null, allowed: number): boolean {
    if (this.guesses.count(key) >= allowed) return false;
    this.guesses.add(key);
    return true;
  }

  private readOrPostpone(file: FileEntry, likely: boolean): void {
    if (likely) {
      this.guessedPaths.add(file.path);
      const reading = this.readWhole(file);
      // Its failure is awaited later, with the others.
      reading.catch(() => {});
      this.guessing.push(reading);
    } else if (this.postponed && this.postponed.push(file) > MAX_POSTPONED) {
      this.postponed = null;
    }
  }

  private async secondRound(): Promise<void> {
    const byHash = await this.originals.byHash(hash => !this.found.has(hash));
    const filter = new ContentFilter([...byHash.values()]);
    this.missing = { byHash, filter };
    let files: FileEntry[] = [];
    for await (const entries of this.postponed ? [this.postponed] : this.folder.source.entries()) {
      if (byHash.size === 0) return;
      for (const entry of entries) {
        if (isFile(entry) && filter.mayHold(entry) && !this.guessedPaths.has(entry.path))
          files.push(entry);
      }
      if (files.length < BATCH_SIZE) continue;
      await this.readWhileMissing(files, filter);
      files = [];
    }
    await this.readWhileMissing(files, filter);
  }

  private async readWhileMissing(files: FileEntry[], filter: ContentFilter): Promise<void> {
    await allSettled(files.filter(file => filter.headHelps(file)).map(file => this.readHead(file)));
    for (let next = 0; next < files.length;) {
      const wave = [];
      for (
        let bytes = 0;
        next < files.length && (wave.length < WAVE_FILES || bytes < WAVE_BYTES);
        next++
      ) {
        if (files[next].cause || !filter.mayHold(files[next])) continue;
        bytes += files[next].size ?? Infinity;
        wave.push(this.readWhole(files[next]));
      }
      await allSettled(wave);
    }
  }

  private async readHead(file: FileEntry): Promise<void> {
    await this.reader.readHead(file);
    if (file.cause) this.ruleOut(file, 'unreadable');
  }

  private async readWhole(file: FileEntry): Promise<void> {
    const { originals, reader } = this;
    const { root } = this.folder;
    const objection = await this.folder.locations.objectionTo(file);
    if (objection) return this.ruleOut(file, objection);
    const known = this.recall(file);
    if (known && (root.ref.pickedAt === undefined || (await root.stillHas(file.uri, file)))) {
      const { hash, ...copy } = known;
      return this.record(hash, copy);
    }
    for (const algorithm of originals.algorithms) {
      const fromDrive = await reader.readWhole(file, algorithm);
      const { path, size, modified, hash, readAt = 0 } = file;
      if (file.cause || !hash) return this.ruleOut(file, 'unreadable');
      this.record(hash, { path, size, modified, readAt, fromDrive });
    }
  }

  private recall(file: FileEntry): KnownCopy | undefined {
    const known = this.folder.remembered.get(file.path);
    return known && isUnchanged(file, known) ? known : undefined;
  }

  private record(hash: string, copy: Copy): void {
    const { missing, found } = this;
    const wanted = missing?.byHash.get(hash);
    if (missing && !wanted) return;
    this.workDone += workOf(this.sizesKnown ? (copy.size ?? 0) : 0, 1);
    if (found.has(hash)) return;
    found.set(hash, copy);
    missing?.byHash.delete(hash);
    if (wanted) missing?.filter.remove(wanted);
    this.onFound(hash);
  }

  private ruleOut({ path }: Entry, reason: MissingReason): void {
    if (reason === 'unreadable') this.unreadable++;
    if (this.originals.names.has(nameOf(path))) this.namesakes.set(nameOf(path), reason);
  }
}
