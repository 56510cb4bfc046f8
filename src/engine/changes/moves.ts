import { BATCH_SIZE } from '../core/limits';
import { isEmptyFile } from '../search/contentFilter';
import { Counter } from '../util/counter';
import { differingStarts, nameOf, parentOf } from '../util/paths';
import { yieldToUi } from '../util/yieldToUi';

export interface PathHash {
  path: string;
  /** Null for a new file that could not be read. */
  hash: string | null;
  /** The file on the other list that this one moved to or from. */
  partner?: PathHash;
}

async function eachSingle(files: PathHash[], visit: (file: PathHash) => void): Promise<void> {
  for (let at = 0; at < files.length; at++) {
    if (!files[at].partner) visit(files[at]);
    if (at % BATCH_SIZE === 0) await yieldToUi();
  }
}

async function singlesBy<Key>(files: PathHash[], keyOf: (file: PathHash) => Key) {
  const groups = new Map<Key, PathHash[]>();
  await eachSingle(files, file => {
    const key = keyOf(file);
    if (groups.get(key)?.push(file) === undefined) groups.set(key, [file]);
  });
  return groups;
}

const hasContent = ({ hash }: PathHash) => hash !== null && !isEmptyFile(null, hash);

/** Gives each gone file and each new one that are the same file a `partner`, the surest pairs first. */
export class Moves {
  /** By the folder that files are known to have moved to: the folders that they came from. */
  private readonly origins = new Map<string, Set<string>>();
  private readonly goneHashes = new Set<string | null>();

  constructor(
    private readonly gone: PathHash[],
    private readonly added: PathHash[]
  ) {}

  /** Partners with different hashes moved with their folder, as other files of it show. */
  async pairAll(): Promise<void> {
    if (this.gone.length === 0 || this.added.length === 0) return;
    await this.pairUnique();
    await this.pairWithFolders();
    await this.pairEqual(
      ({ hash, path }) => `${hash}/${nameOf(path)}`,
      () => true
    );
    await this.pairWithFolders();
    await this.pairEqual(({ hash }) => hash, hasContent);
  }

  /** The gone and new files that are left over and share their name with no third. */
  async leftoverNamesakes(): Promise<[PathHash, PathHash][]> {
    const [gone, added] = await Promise.all(
      [this.gone, this.added].map(files => singlesBy(files, ({ path }) => nameOf(path)))
    );
    return [...gone].flatMap(([name, [from, ...others]]) => {
      const [to, ...more] = added.get(name) ?? [];
      return to && others.length + more.length === 0 ? [[from, to] as [PathHash, PathHash]] : [];
    });
  }

  pair(from: PathHash | undefined, to: PathHash): void {
    if (!from) return;
    [from.partner, to.partner] = [to, from];
    if (nameOf(from.path) !== nameOf(to.path) || !hasContent(to)) return;
    const { left, right } = differingStarts(from.path, to.path);
    this.origins.set(right, (this.origins.get(right) ?? new Set<string>()).add(left));
  }

  /** Those that kept their name, and have a content that no other has. */
  private async pairUnique(): Promise<void> {
    const gone = await singlesBy(this.gone, ({ hash }) => hash);
    const added = new Counter<string | null>();
    await eachSingle(this.added, ({ hash }) => gone.has(hash) && added.add(hash));
    await eachSingle(this.added, to => {
      const equals = gone.get(to.hash);
      if (
        equals?.length === 1 &&
        added.count(to.hash) === 1 &&
        nameOf(equals[0].path) === nameOf(to.path)
      )
        this.pair(equals[0], to);
      else if (equals && hasContent(to)) this.goneHashes.add(to.hash);
    });
  }

  private async pairWithFolders(): Promise<void> {
    const byPath = await singlesBy(this.gone, ({ path }) => path);
    if (byPath.size === 0) return;
    await eachSingle(this.added, to => {
      const moved = this.oldPathsOf(to.path)
        .flatMap(path => byPath.get(path) ?? [])
        .filter(from => !from.partner);
      this.pair(
        moved.find(({ hash }) => hash === to.hash) ??
          (this.goneHashes.has(to.hash) ? undefined : moved[0]),
        to
      );
    });
  }

  private oldPathsOf(path: string): string[] {
    const paths = [];
    for (let folder = path; folder !== '';) {
      folder = parentOf(folder);
      for (const origin of this.origins.get(folder) ?? [])
        paths.push(origin + path.slice(folder.length));
    }
    return paths;
  }

  private async pairEqual(
    keyOf: (file: PathHash) => string | null,
    mayPair: (file: PathHash) => boolean
  ): Promise<void> {
    const groups = await singlesBy(this.gone, keyOf);
    groups.forEach(group => group.reverse());
    await eachSingle(this.added, to => mayPair(to) && this.pair(groups.get(keyOf(to))?.pop(), to));
  }
}
