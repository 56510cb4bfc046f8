import type { Cause, Notice, Result, SkipEntry, SkipReason } from '@/types';
import { MAX_LISTED } from '../core/limits';
import { PathList } from '../core/pathList';
import { timesAlike } from '../files/times';
import { noCounts } from '../log/statuses';
import type { LeftOut } from '../sides/entry';
import { discardedIn, isSystemPath } from '../sides/filters';
import { PackedPaths } from '../util/packedPaths';
import { truncatePath } from '../util/paths';

const reasonFor = (cause: Cause): SkipReason =>
  cause === 'vanished' || cause === 'permission' ? cause : 'unreadable';

/** What the results so far add up to. */
export class Tally {
  readonly counts = noCounts();
  readonly skipped: SkipEntry[] = [];
  /** Lets the review skip the pages that it has no use for. */
  readonly pages = { oneSided: new Set<number>(), unmatched: new Set<number>() };
  /** Spares the review two readings of the log. */
  readonly oneSided = { left: new PackedPaths(), right: new PackedPaths() };
  total = 0;
  /** Matches whose two hashes are both known. */
  equalHashes = 0;
  /** Files that differ and are not known to differ in size. */
  differInContent = 0;
  cursor = '';
  stampsAlike = true;
  onlySystemFilesDiffer = true;
  /** The user's own files among those, by the system folder that holds them. */
  readonly discarded = new Map<string, number>();
  private readonly leftOut = { hidden: 0, system: 0, outside: 0, own: 0 };
  private readonly manifests = new PathList();

  /** With one side, every path is one-sided and none is worth keeping. */
  constructor(private readonly hasTwoSides = false) {}

  leaveOut(reason: LeftOut, path: string): void {
    if (reason === 'manifest') this.manifests.add(path);
    else this.leftOut[reason]++;
  }

  add(result: Result, page: number): void {
    const { path, status, note } = result;
    this.total++;
    this.counts[status]++;
    this.cursor = path;
    this.stampsAlike &&=
      status === 'match' && timesAlike(result.leftModified, result.rightModified);
    if (status === 'match') {
      if (result.leftHash === result.rightHash) this.equalHashes++;
      return;
    }
    if (status === 'differ' && result.leftHash && result.rightHash) this.differInContent++;
    this.onlySystemFilesDiffer &&= isSystemPath(path);
    const folder = this.onlySystemFilesDiffer && discardedIn(path);
    if (folder) this.discarded.set(folder, (this.discarded.get(folder) ?? 0) + 1);
    if (status === 'leftOnly' || status === 'rightOnly') {
      this.pages.oneSided.add(page);
      if (this.hasTwoSides) this.oneSided[status === 'leftOnly' ? 'left' : 'right'].add(path);
    }
    this.pages.unmatched.add(page);
    if (note?.kind === 'failed' && this.skipped.length < MAX_LISTED) {
      this.skipped.push({
        path: truncatePath(path),
        reason: reasonFor(note.cause),
        cause: note.cause
      });
    }
  }

  leftOutNotices(): Notice[] {
    const notices = [
      { kind: 'hiddenLeftOut', count: this.leftOut.hidden },
      { kind: 'systemLeftOut', count: this.leftOut.system },
      { kind: 'outsideList', count: this.leftOut.outside },
      { kind: 'manifestsLeftOut', ...this.manifests.summary }
    ] as const;
    return notices.filter(({ count }) => count > 0);
  }
}
