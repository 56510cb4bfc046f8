import type { Acceptance, Change, Filters, Result } from '@/types';
import { PathList } from '../core/pathList';
import type { FinishedLog } from '../review/finishedLog';
import { isFilteredOut } from '../sides/filters';
import { parentOf, truncatePath } from '../util/paths';
import { ChangeTally } from './accept';
import { Moves, type PathHash } from './moves';

function moveOf({ hash, partner }: PathHash, isNew: boolean): Change | undefined {
  if (!partner) return hash === null ? undefined : { kind: isNew ? 'added' : 'deleted' };
  const path = truncatePath(partner.path);
  if (hash === partner.hash) return { kind: isNew ? 'renamed' : 'movedAway', path };
  return {
    kind: isNew ? 'suspect' : 'movedAway',
    path,
    oldHash: (isNew ? partner.hash : hash) ?? undefined
  };
}

/** A folder that holds one file has no other to show that it was renamed. */
async function pairLoneFiles(
  moves: Moves,
  namesakes: [PathHash, PathHash][],
  log: FinishedLog
): Promise<void> {
  const sizes = new Map(namesakes.flat().map(({ path }) => [parentOf(path), 0]));
  if (sizes.size === 0) return;
  await log.each(({ path }) => {
    const size = sizes.get(parentOf(path));
    if (size !== undefined) sizes.set(parentOf(path), size + 1);
  });
  for (const files of namesakes)
    if (files.every(({ path }) => sizes.get(parentOf(path)) === 1)) moves.pair(...files);
}

/**
 * Gives each result that is no match its `change`. `edited` are the differing paths that are no
 * suspects. `namesakes` counts the gone files that came back under their name with other content.
 */
export async function sortChanges(
  log: FinishedLog,
  edited: Set<string>,
  acceptance: Acceptance,
  filters: Filters
) {
  function listOf({ path, status, rightHash }: Result): 'gone' | 'added' | null {
    if (status === 'match' || isFilteredOut(path, filters)) return null;
    return status === 'rightOnly'
      ? 'gone'
      : rightHash === null && !path.endsWith('/')
        ? 'added'
        : null;
  }

  const files: Record<'gone' | 'added', PathHash[]> = { gone: [], added: [] };
  await log.eachUnmatched(result => {
    const list = listOf(result);
    if (list) files[list].push({ path: result.path, hash: result.rightHash ?? result.leftHash });
  });
  const moves = new Moves(files.gone, files.added);
  await moves.pairAll();
  const namesakes = await moves.leftoverNamesakes();
  await pairLoneFiles(moves, namesakes, log);

  const next = { gone: 0, added: 0 };
  function changeOf(result: Result): Change | undefined {
    if (result.status === 'differ') return { kind: edited.has(result.path) ? 'edited' : 'suspect' };
    const list = listOf(result);
    return list ? moveOf(files[list][next[list]++], list === 'added') : undefined;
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
  return { changes: tally.changes, suspects: suspects.summary, namesakes: namesakes.length };
}
