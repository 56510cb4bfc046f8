import type { SideName } from '@/types';
import { allSettled } from '../../core/allSettled';
import type { JobControl } from '../../core/control';
import { BATCH_SIZE } from '../../core/limits';
import type { Hasher } from '../../core/ports';
import { isWorthAHead } from '../../hashing/pool';
import { PAIRED_PAGE_SIZE } from '../../log/ref';
import { isSound, type Plan } from '../../pipeline/plan';
import { ContentFilter, isEmptyFile } from '../../search/contentFilter';
import { FolderReader, isFile, type FileEntry } from '../../search/folderReader';
import { mayShareFiles } from '../../search/places';
import type { Entry } from '../../sides/entry';
import type { Pair } from '../../sides/merge';
import { pairsOf, type Sides } from '../../sides/open';
import { Counter } from '../../util/counter';
import { comparePlan } from './plan';

/** What one side's listing says about the copies that it could hold. */
class SideClues {
  readonly all = new ContentFilter();
  /** The sizes of the files that a plain comparison would not read. */
  readonly unpaired = new Counter<number | null>();
  /** By path, of those. */
  readonly heads = new Map<string, string | undefined>();
  /** By path, of the files that are hashed. */
  readonly uris = new Map<string, string>();
  files = 0;
}

export interface MovedPlan extends Plan {
  clues: Record<SideName, SideClues>;
}

export const otherSide = (side: SideName): SideName => (side === 'left' ? 'right' : 'left');

function eachFile(
  pairs: Pair[],
  visit: (entry: Entry, side: SideName, paired: boolean) => void
): void {
  for (const pair of pairs) {
    if (!isSound(pair)) continue;
    if (pair.left) visit(pair.left, 'left', comparePlan.needs(pair.left, pair));
    if (pair.right) visit(pair.right, 'right', comparePlan.needs(pair.right, pair));
  }
}

/** Reads the heads of the files of each size for which that is less work than reading on trust. */
async function readHeads(
  sides: Sides,
  clues: MovedPlan['clues'],
  hasher: Hasher,
  control: JobControl
) {
  const { left, right } = clues;
  const pays = (size: number | null) => {
    const [onLeft, onRight] = [left, right].map(side => side.all.sizes.count(size));
    const unpaired = left.unpaired.count(size) + right.unpaired.count(size);
    const files = onLeft + onRight;
    return size !== null && onLeft * onRight > 1 && isWorthAHead((size * unpaired) / files);
  };
  if (!sides.left.root || !sides.right.root || !left.all.sizes.keys().some(pays)) return;

  const readers = {
    left: new FolderReader(sides.left.root, hasher, control),
    right: new FolderReader(sides.right.root, hasher, control)
  };
  async function read(file: FileEntry, side: SideName, paired: boolean) {
    await readers[side].readHead(file);
    clues[side].all.remove({ size: file.size });
    clues[side].all.add(file);
    if (!paired) clues[side].heads.set(file.path, file.head);
  }
  const files: Parameters<typeof read>[] = [];
  const readAll = () => allSettled(files.splice(0).map(file => read(...file)));
  for await (const pairs of pairsOf(sides, control)) {
    eachFile(
      pairs,
      (entry, side, paired) =>
        isFile(entry) && pays(entry.size) && files.push([entry, side, paired])
    );
    if (files.length >= BATCH_SIZE) await readAll();
  }
  await readAll();
}

/** Compares as usual, and also hashes each other file of which the other side could hold a copy. */
export async function movedPlan(
  sides: Sides,
  hasher: Hasher,
  control: JobControl
): Promise<MovedPlan> {
  const clues = { left: new SideClues(), right: new SideClues() };
  const { left, right } = sides;
  if (left.root || right.root) {
    for await (const pairs of pairsOf(sides, control)) {
      eachFile(pairs, ({ size, hash }, side, paired) => {
        clues[side].files++;
        if (isEmptyFile(size, hash)) return;
        clues[side].all.add({ size });
        if (!paired) clues[side].unpaired.add(size);
      });
    }
    await readHeads(sides, clues, hasher, control);
  }

  const keepsUris = left.root && right.root && mayShareFiles(left.root, right.root);
  return {
    ...comparePlan,
    clues,
    hasListed: true,
    pageSize: PAIRED_PAGE_SIZE,
    needs(entry, pair) {
      const { path, size, uri } = entry;
      const side = entry === pair.left ? 'left' : 'right';
      const needed =
        comparePlan.needs(entry, pair) ||
        clues[otherSide(side)].all.mayHold({ size, head: clues[side].heads.get(path) });
      if (needed && keepsUris && uri) clues[side].uris.set(path, uri);
      return needed;
    }
  };
}
