import type { Result, SideName, WrittenBy } from '@/types';
import type { PageStore } from '../core/ports';
import { timesAlike } from '../files/times';
import { LogCursor } from '../log/cursor';
import { writtenHash } from '../log/statuses';
import type { FinishedLog } from '../review/finishedLog';
import { parentOf } from '../util/paths';

export interface EditEvidence {
  /** The folder's side. */
  side: SideName;
  manifestTime: number | null;
  writtenBy?: WrittenBy;
}

/** Of some unchanged files, how many have a later time all the same. */
class Share {
  private all = 0;
  private later = 0;

  get spoilsTimes(): boolean {
    return this.later > 0 && this.later * 2 >= this.all;
  }

  add(later: boolean): void {
    this.all++;
    if (later) this.later++;
  }
}

function isLater(
  result: Result,
  recorded: Result | undefined,
  { side, manifestTime }: EditEvidence
): boolean {
  const time = result[`${side}Modified`];
  if (time === null) return false;
  const listedHash = side === 'left' ? result.rightHash : result.leftHash;
  // The record speaks for a line only if that line is still what it wrote.
  if (!recorded || recorded.leftModified === null || writtenHash(recorded) !== listedHash)
    return manifestTime !== null && time > manifestTime;
  const { change, leftHash, leftModified } = recorded;
  const knownEdit =
    change?.kind === 'edited' && !change.accepted && leftHash === result[`${side}Hash`];
  return knownEdit || (time > leftModified && !timesAlike(time, leftModified));
}

/**
 * The differing paths that show a sign of an edit: a later time. Where most unchanged files have
 * later times too, as after a plain copy of the whole or of one folder, that is no sign.
 */
export async function editedPaths(
  log: FinishedLog,
  evidence: EditEvidence,
  pages: PageStore
): Promise<Set<string>> {
  const record = evidence.writtenBy && new LogCursor(pages, evidence.writtenBy.log);
  const whole = new Share();
  const folders = new Map<string, Share>();
  const later: string[] = [];
  for await (const results of log.everyPage()) {
    const recorded = (await record?.find(results)) ?? [];
    results.forEach((result, at) => {
      const { path, status } = result;
      const moved = isLater(result, recorded[at], evidence);
      if (status === 'differ' && moved) later.push(path);
      if (status !== 'match' || result[`${evidence.side}Hash`] === null) return;
      const folder = folders.get(parentOf(path)) ?? new Share();
      folders.set(parentOf(path), folder);
      for (const share of [whole, folder]) share.add(moved);
    });
  }
  return new Set(
    whole.spoilsTimes ? [] : later.filter(path => !folders.get(parentOf(path))?.spoilsTimes)
  );
}
