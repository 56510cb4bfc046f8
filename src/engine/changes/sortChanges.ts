import type { Acceptance, Change, Filters, Result } from '@/types';
import { PathList } from '../core/pathList';
import type { FinishedLog } from '../review/finishedLog';
import { isFilteredOut } from '../sides/filters';
import { truncatePath } from '../util/paths';
import { ChangeTally } from './accept';
import { pairMoves, type PathHash } from './moves';

function moveOf({ hash, partner }: PathHash, isNew: boolean): Change {
  if (!partner) return { kind: isNew ? 'added' : 'deleted' };
  const path = truncatePath(partner.path);
  if (hash === partner.hash) return { kind: isNew ? 'renamed' : 'movedAway', path };
  return { kind: isNew ? 'suspect' : 'movedAway', path, oldHash: isNew ? partner.hash : hash };
}

/** Gives each result that is no match its `change`. `edited` are the differing paths that are no suspects. */
export async function sortChanges(
  log: FinishedLog,
  edited: Set<string>,
  acceptance: Acceptance,
  filters: Filters
) {
  const gone: PathHash[] = [];
  const added: PathHash[] = [];
  await log.eachOneSided(
    ({ path, leftHash, rightHash }) =>
      isFilteredOut(path, filters) ||
      (rightHash ? gone : added).push({ path, hash: rightHash ?? leftHash ?? '' })
  );
  await pairMoves(gone, added);

  const [nextGone, nextAdded] = [gone, added].map(files => files.values());
  function changeOf({ path, status }: Result): Change | undefined {
    if (isFilteredOut(path, filters)) return undefined;
    if (status === 'differ') return { kind: edited.has(path) ? 'edited' : 'suspect' };
    const file =
      status === 'leftOnly'
        ? nextAdded.next().value
        : status === 'rightOnly'
          ? nextGone.next().value
          : undefined;
    return file && moveOf(file, status === 'leftOnly');
  }

  const tally = new ChangeTally(acceptance);
  const suspects = new PathList();
  await log.rewrite((results, page) =>
    results.map(result => {
      const change = changeOf(result);
      if (change?.kind === 'suspect') suspects.add(result.path);
      return tally.settle(result, page, change);
    })
  );
  return { changes: tally.changes, suspects: suspects.summary };
}
