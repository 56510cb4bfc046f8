import type { Note, Notice, Result } from '@/types';
import { isSound, type Plan } from '../../pipeline/plan';
import type { FinishedLog } from '../../review/finishedLog';
import type { Pair } from '../../sides/merge';
import { truncatePath } from '../../util/paths';
import { comparePlan } from './plan';

const EMPTY_HASH = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855';

const isEmpty = (size: number | null, hash: string | null) => size === 0 || hash === EMPTY_HASH;

/** Holds null for a file of unknown size, such as a manifest's, which could pair with any. */
type Sizes = Set<number | null>;

const couldPair = (size: number | null, others: Sizes) =>
  size !== 0 && others.size > 0 && (size === null || others.has(size) || others.has(null));

/**
 * Compares as usual, and also hashes each left-only file whose size occurs on the right, and each
 * right file that has the size of a left-only one.
 */
export async function movedPlan(everyPair: AsyncIterable<Pair[]>): Promise<Plan> {
  const leftOnlySizes: Sizes = new Set();
  const rightSizes: Sizes = new Set();
  const collect = (pair: Pair) => {
    const entry = pair.right ?? pair.left;
    if (!entry || !isSound(pair) || isEmpty(entry.size, entry.hash)) return;
    (pair.right ? rightSizes : leftOnlySizes).add(entry.size);
  };
  for await (const pairs of everyPair) pairs.forEach(collect);

  return {
    ...comparePlan,
    hasListed: true,
    needs(entry, pair) {
      if (comparePlan.needs(entry, pair)) return true;
      if (entry === pair.right) return couldPair(entry.size, leftOnlySizes);
      return pair.right === null && couldPair(entry.size, rightSizes);
    }
  };
}

/** The left-only files of one content, and where that content is on the right. */
class Copies {
  readonly leftOnly: string[] = [];
  readonly rightOnly: string[] = [];
  anywhere: string | null = null;
  private leftSeen = 0;
  private rightSeen = 0;

  /** Pairs one to one, in path order, so that one copy never stands in for two files. */
  nextNote(status: Result['status']): Note | null {
    const left = status === 'leftOnly';
    const partner = left ? this.rightOnly[this.leftSeen++] : this.leftOnly[this.rightSeen++];
    if (partner !== undefined) return { kind: 'moved', path: truncatePath(partner) };
    return left && this.anywhere !== null
      ? { kind: 'duplicate', path: truncatePath(this.anywhere) }
      : null;
  }
}

export async function markMoved(log: FinishedLog, errors: number): Promise<Notice> {
  const byHash = new Map<string | null, Copies>();
  await log.eachOneSided(({ leftHash, path }) => {
    if (leftHash === null || leftHash === EMPTY_HASH) return;
    const copies = byHash.get(leftHash) ?? new Copies();
    copies.leftOnly.push(path);
    byHash.set(leftHash, copies);
  });

  const rightSizes: Sizes = new Set();
  const unreadRightSizes: Sizes = new Set();
  await log.each(({ rightHash, rightSize, path, status }) => {
    if (status === 'leftOnly' || status === 'error' || isEmpty(rightSize, rightHash)) return;
    rightSizes.add(rightSize);
    if (rightHash === null) unreadRightSizes.add(rightSize);
    const copies = byHash.get(rightHash);
    if (!copies) return;
    copies.anywhere ??= path;
    if (status === 'rightOnly') copies.rightOnly.push(path);
  });

  /** A file that the first listing missed was not read, so nothing can be said against it. */
  const isUnchecked = ({ leftSize, leftHash }: Result) =>
    !isEmpty(leftSize, leftHash) &&
    couldPair(leftSize, leftHash === null ? rightSizes : unreadRightSizes);

  const found = { pairs: 0, duplicates: 0, noCopy: 0, unchecked: errors };
  await log.annotateOneSided(result => {
    const note = byHash.get(result.leftHash ?? result.rightHash)?.nextNote(result.status) ?? null;
    if (result.status !== 'leftOnly') return note;
    if (note) found[note.kind === 'moved' ? 'pairs' : 'duplicates']++;
    else found[isUnchecked(result) ? 'unchecked' : 'noCopy']++;
    return note;
  });
  return { kind: 'moved', ...found };
}
