import type { Counts, Note, Notice, Result, SideName } from '@/types';
import { timesAlike } from '../../files/times';
import { blocksVerdict } from '../../job/notices';
import { SIDES } from '../../log/statuses';
import type { Pass } from '../../pipeline/pass';
import type { FinishedLog } from '../../review/finishedLog';
import { isEmptyFile } from '../../search/contentFilter';
import { areApart, fileId, isInTrash, mayShareFiles } from '../../search/places';
import type { Sides } from '../../sides/open';
import type { Root } from '../../sides/root';
import { truncatePath } from '../../util/paths';
import { otherSide, type MovedPlan } from './movedPlan';
import { differencesIn } from './outcome';

/** Enough to get past a file's own other names. */
const MAX_HOLDERS = 4;

/** Whether a file on the left and one on the right are one file; null if they may be. */
type SameFile = (left: Result, right: Result) => Promise<boolean | null> | boolean | null;

function sameFileTest({ left, right }: Sides, { clues }: MovedPlan): SameFile {
  const [a, b] = [left.root, right.root];
  if (!a || !b || areApart(a.description, b.description)) return () => false;
  if (mayShareFiles(a, b)) {
    return async (one, other) => {
      const [uri, otherUri] = [clues.left.uris.get(one.path), clues.right.uris.get(other.path)];
      const id = uri && otherUri && (await fileId(a, uri));
      return id ? id === (await fileId(b, otherUri)) : null;
    };
  }
  // All that shows of a pick inside the other is its name, followed by the same path.
  const isInside = (outer: Result, { ref }: Root, inner: Result) =>
    `/${outer.path}`.endsWith(`/${ref.displayName}/${inner.path}`);
  return (one, other) =>
    timesAlike(one.leftModified, other.rightModified) &&
    (isInside(other, a, one) || isInside(one, b, other))
      ? null
      : false;
}

/** One side's files of one content. */
class Holders {
  /** The first few, of any status. */
  readonly any: Result[] = [];
  readonly oneSided: Result[] = [];
  paired = 0;
}

const contentOn = (result: Result, side: SideName) => {
  const hash = side === 'left' ? result.leftHash : result.rightHash;
  return result.status === 'error' || isEmptyFile(null, hash) ? null : hash;
};

const isOn = ({ status }: Result, side: SideName) =>
  status !== 'error' && status !== (side === 'left' ? 'rightOnly' : 'leftOnly');

/** The contents that could be on both sides at different paths. They are no more than the smaller side has. */
async function contentsInPlay(log: FinishedLog, counts: Counts): Promise<Set<string | null>> {
  const smaller: SideName = counts.leftOnly <= counts.rightOnly ? 'left' : 'right';
  const fewDiffer = Math.max(counts.leftOnly, counts.rightOnly) + counts.differ < counts.match;
  const hashes = new Set<string | null>();
  await log.each(result => {
    if (!fewDiffer) hashes.add(contentOn(result, smaller));
    else if (result.status !== 'match')
      for (const side of SIDES) hashes.add(contentOn(result, side));
  });
  hashes.delete(null);
  return hashes;
}

interface Marked {
  notice: Notice;
  /** Whether any file's content is on the other side under another path. */
  foundAny: boolean;
}

/** Pairs moved files, and marks each file, on either side, whose content the other side lacks. */
export async function markMoved(log: FinishedLog, pass: Pass, plan: MovedPlan): Promise<Marked> {
  const { tally, sides, badLines } = pass;
  const { counts } = tally;
  // An incomplete manifest lacks files, of which nothing can be said.
  const flaws = SIDES.filter(side => sides[side].source.notices().some(blocksVerdict)).length;
  const notice = {
    kind: 'moved' as const,
    pairs: 0,
    duplicates: 0,
    noCopy: 0,
    noCopyRight: 0,
    unchecked: counts.error + Math.max(badLines, flaws)
  };
  let foundAny = false;
  if (differencesIn(counts) === 0) return { notice, foundAny };

  const inPlay = await contentsInPlay(log, counts);
  const holders = {
    left: new Map<string | null, Holders>(),
    right: new Map<string | null, Holders>()
  };
  await log.each(result => {
    for (const side of SIDES) {
      const hash = contentOn(result, side);
      if (!inPlay.has(hash) || isInTrash(result.path)) continue;
      const files = holders[side].get(hash) ?? new Holders();
      holders[side].set(hash, files);
      if (files.any.length < MAX_HOLDERS) files.any.push(result);
      if (result.status === `${side}Only`) files.oneSided.push(result);
    }
  });

  const isSameFile = sameFileTest(sides, plan);
  // A file that the first listing missed may be the copy of one that was ruled out unread.
  const planHolds =
    !(sides.left.root || sides.right.root) ||
    SIDES.every(
      side => plan.clues[side].files === counts.match + counts.differ + counts[`${side}Only`]
    );

  /** A note if the content is on the other side; else whether it surely is not. */
  async function lookUp(result: Result, side: SideName): Promise<Note | 'noCopy' | 'unchecked'> {
    const hash = contentOn(result, side);
    const [own, others] = [holders[side].get(hash), holders[otherSide(side)].get(hash)];
    // One to one, in path order, so that one copy never stands in for two files.
    const partner =
      own && result.status !== 'differ' && !isInTrash(result.path)
        ? others?.oneSided[own.paired++]
        : undefined;
    let sure = planHolds;
    for (const other of (partner ? [partner] : []).concat(others?.any ?? [])) {
      const same = await (side === 'left' ? isSameFile(result, other) : isSameFile(other, result));
      if (same === false)
        return { kind: other === partner ? 'moved' : 'duplicate', path: truncatePath(other.path) };
      sure &&= same !== null;
    }
    return sure ? 'noCopy' : 'unchecked';
  }

  await log.rewrite(async results => {
    const marked = [...results];
    for (const [at, result] of results.entries()) {
      if (result.status === 'match') continue;
      for (const side of SIDES) {
        if (!isOn(result, side) || isEmptyFile(result[`${side}Size`], result[`${side}Hash`]))
          continue;
        const found = await lookUp(result, side);
        foundAny ||= typeof found === 'object';
        if (found === 'unchecked') {
          notice.unchecked++;
        } else if (found === 'noCopy') {
          notice[side === 'left' ? 'noCopy' : 'noCopyRight']++;
          marked[at] = { ...marked[at], noCopy: marked[at].noCopy ? 'both' : side };
        } else if (result.status !== 'differ') {
          if (side === 'left') notice[found.kind === 'moved' ? 'pairs' : 'duplicates']++;
          marked[at] = { ...result, note: found };
        }
      }
    }
    return marked;
  });
  return { notice, foundAny };
}
