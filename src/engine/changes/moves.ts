import { BATCH_SIZE } from '../core/limits';
import { isEmptyFile } from '../search/contentFilter';
import { Counter } from '../util/counter';
import { differingStarts, nameOf } from '../util/paths';
import { yieldToUi } from '../util/yieldToUi';

export interface PathHash {
  path: string;
  hash: string;
  /** The file on the other list that this one moved to or from. */
  partner?: PathHash;
}

/** Among more namesakes than this, one that moved is not looked for. */
const MAX_NAMESAKES = 1000;

const moveKey = (from: PathHash, to: PathHash) =>
  Object.values(differingStarts(from.path, to.path)).join('\0');

async function eachSingle(files: PathHash[], visit: (file: PathHash) => void): Promise<void> {
  for (let at = 0; at < files.length; at++) {
    if (!files[at].partner) visit(files[at]);
    if (at % BATCH_SIZE === 0) await yieldToUi();
  }
}

async function singlesBy(files: PathHash[], keyOf: (file: PathHash) => string) {
  const groups = new Map<string, PathHash[]>();
  await eachSingle(files, file => {
    const key = keyOf(file);
    if (groups.get(key)?.push(file) === undefined) groups.set(key, [file]);
  });
  return groups;
}

/**
 * Gives each gone file and each new one that are the same file a `partner`, the surest pairs first.
 * Partners with different hashes moved with their folder, as other files of it show.
 */
export async function pairMoves(gone: PathHash[], added: PathHash[]): Promise<void> {
  if (gone.length === 0 || added.length === 0) return;
  const folderMoves = new Set<string>();
  function pair(from: PathHash | undefined, to: PathHash) {
    if (!from) return;
    [from.partner, to.partner] = [to, from];
    if (nameOf(from.path) === nameOf(to.path) && !isEmptyFile(null, to.hash))
      folderMoves.add(moveKey(from, to));
  }

  async function pairEqual(keyOf: (file: PathHash) => string, pairsEmpty: boolean) {
    const groups = await singlesBy(gone, keyOf);
    groups.forEach(group => group.reverse());
    await eachSingle(
      added,
      to => (pairsEmpty || !isEmptyFile(null, to.hash)) && pair(groups.get(keyOf(to))?.pop(), to)
    );
  }

  const goneByHash = await singlesBy(gone, ({ hash }) => hash);
  const addedHashes = new Counter<string>();
  await eachSingle(added, ({ hash }) => goneByHash.has(hash) && addedHashes.add(hash));
  await eachSingle(added, to => {
    const equals = goneByHash.get(to.hash);
    if (
      equals?.length === 1 &&
      addedHashes.count(to.hash) === 1 &&
      nameOf(equals[0].path) === nameOf(to.path)
    )
      pair(equals[0], to);
  });

  async function pairWithFolders() {
    const byName = await singlesBy(gone, ({ path }) => nameOf(path));
    await eachSingle(added, to => {
      const namesakes = byName.get(nameOf(to.path)) ?? [];
      if (namesakes.length > MAX_NAMESAKES) return;
      const moved = namesakes.filter(from => !from.partner && folderMoves.has(moveKey(from, to)));
      const isKnownContent = goneByHash.has(to.hash) && !isEmptyFile(null, to.hash);
      pair(
        moved.find(({ hash }) => hash === to.hash) ?? (isKnownContent ? undefined : moved[0]),
        to
      );
    });
  }

  await pairWithFolders();
  await pairEqual(({ hash, path }) => hash + nameOf(path), true);
  await pairWithFolders();
  await pairEqual(({ hash }) => hash, false);
}
