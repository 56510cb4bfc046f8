import type { Acceptance, Change, ChangeKind, Changes, Rename, Result } from '@/types';
import { MAX_LISTED } from '../core/limits';
import { notePage } from '../log/ref';
import { differingStarts, truncatePath } from '../util/paths';

export const DEFAULT_ACCEPTANCE: Acceptance = { groups: ['added', 'renamed'], suspects: [] };

export const CHANGE_KINDS: ChangeKind[] = ['suspect', 'added', 'renamed', 'edited', 'deleted'];

/** Says of each change in turn whether it is accepted, and adds them up. */
export class ChangeTally {
  private readonly counts = { suspect: 0, added: 0, renamed: 0, edited: 0, deleted: 0 };
  private readonly pages: Changes['pages'] = {
    suspect: [],
    added: [],
    renamed: [],
    edited: [],
    deleted: []
  };
  private readonly renames = new Map<string, Rename>();
  private readonly suspects: Set<string>;
  private unaccepted = 0;
  private unreadNew = 0;

  constructor(private readonly acceptance: Acceptance) {
    this.suspects = new Set(acceptance.suspects);
  }

  get changes(): Changes {
    const { counts, pages, unaccepted, unreadNew } = this;
    const renames = [...this.renames.values()]
      .sort((a, b) => b.files - a.files)
      .slice(0, MAX_LISTED);
    return {
      counts,
      pages,
      unaccepted,
      unreadNew,
      renames: renames.map(({ from, to, files }) => ({
        from: truncatePath(from),
        to: truncatePath(to),
        files
      }))
    };
  }

  settle(result: Result, page: number, change = result.change): Result {
    const { path, status, rightHash } = result;
    if (status === 'error' && rightHash === null) this.unreadNew++;
    if (!change) return result;
    const accepted = this.accepts(change, path);
    if (change.kind !== 'movedAway') {
      this.counts[change.kind]++;
      notePage(this.pages[change.kind], page);
      if (!accepted) this.unaccepted++;
    }
    if (change.kind === 'renamed') this.addRename(change.path ?? '', path);
    return { ...result, change: { ...change, accepted } };
  }

  private accepts({ kind, oldHash }: Change, path: string): boolean {
    const { groups } = this.acceptance;
    if (kind === 'suspect') return this.suspects.has(path);
    // A suspect's old hash always goes with it, so that the next Verify still finds it.
    if (kind === 'movedAway') return oldHash !== undefined || groups.includes('renamed');
    return groups.includes(kind);
  }

  private addRename(from: string, to: string): void {
    const { left, right } = differingStarts(from, to);
    const key = `${left}\0${right}`;
    const files = (this.renames.get(key)?.files ?? 0) + 1;
    this.renames.set(key, files === 1 ? { from, to, files } : { from: left, to: right, files });
  }
}

export const changeCount = ({ counts }: Changes) =>
  CHANGE_KINDS.reduce((sum, kind) => sum + counts[kind], 0);
