import type { HashAlgorithm, ListCause, ManifestSide, Notice } from '@/types';
import { algorithmOf } from '../core/algorithms';
import { truncatePath } from '../util/paths';
import type { Row } from './table';

const MAX_LISTED_REPEATS = 20;

/** What a file is checked by. It has either a hash or a cause. */
export interface Choice {
  hash: string | null;
  cause: ListCause | null;
  line: number;
  size: number | null;
}

export const checksumsOf = (row: Row) => row.checksums.split(',');

export function firstChecksum({ checksums }: Row): string {
  const comma = checksums.indexOf(',');
  return comma < 0 ? checksums : checksums.slice(0, comma);
}

const hasAlgorithm = (rows: Row[], algorithm: HashAlgorithm) =>
  rows.some(row => checksumsOf(row).some(checksum => algorithmOf(checksum) === algorithm));

/** Chooses among the checksums that a list gives for one path, and keeps what is worth telling. */
export class ChecksumChooser {
  /** The line of the first repeat of each kind. */
  readonly first: { duplicate?: number; conflict?: number } = {};
  private readonly listed: Notice[] = [];
  private readonly counts = { duplicate: 0, conflict: 0 };
  private readonly unchecked = new Set<string>();

  constructor(private readonly side: ManifestSide) {}

  /**
   * The strongest hash, from the last line that has one as strong. `others` are the path's rows in
   * the list that this one is compared with, whose algorithms alone are of use.
   */
  choose(rows: Row[], others?: Row[]): Choice {
    const last = rows[rows.length - 1];
    let choice: Choice = { hash: null, cause: 'noChecksum', line: last.line, size: last.size };
    let failed: Choice | undefined;
    let unchecked: { algorithm: string; line: number } | undefined;
    const seen: Partial<Record<HashAlgorithm, Choice>> = {};
    for (const row of rows) {
      const { line, size } = row;
      for (const checksum of checksumsOf(row)) {
        const algorithm = algorithmOf(checksum);
        if (algorithm) {
          const earlier = seen[algorithm];
          if (earlier) this.addRepeat(earlier, row, checksum);
          const found = (seen[algorithm] = { hash: checksum, cause: null, line, size });
          const isStrongest = checksum.length >= (choice.hash?.length ?? 0);
          if (isStrongest && (!others?.length || hasAlgorithm(others, algorithm))) choice = found;
        } else if (checksum === 'failedInList') {
          failed = { hash: null, cause: checksum, line, size };
        } else if (checksum !== 'noChecksum') {
          unchecked = { algorithm: checksum, line };
        }
      }
    }
    if (unchecked && choice.cause && !this.unchecked.has(unchecked.algorithm)) {
      this.unchecked.add(unchecked.algorithm);
      this.listed.push({ kind: 'uncheckedAlgorithm', side: this.side, ...unchecked });
    }
    return failed ?? choice;
  }

  notices(): Notice[] {
    const { side } = this;
    const more = [
      { kind: 'moreConflicts', side, count: this.counts.conflict - MAX_LISTED_REPEATS },
      { kind: 'moreDuplicates', side, count: this.counts.duplicate - MAX_LISTED_REPEATS }
    ] as const;
    return [...this.listed, ...more.filter(({ count }) => count > 0)];
  }

  private addRepeat(earlier: Choice, { path, line }: Row, hash: string): void {
    const kind = earlier.hash === hash ? 'duplicate' : 'conflict';
    if (kind === 'duplicate' && earlier.line === line) return;
    this.first[kind] ??= line;
    if (++this.counts[kind] > MAX_LISTED_REPEATS) return;
    const lines: [number, number] = [earlier.line, line];
    this.listed.push({ kind, side: this.side, path: truncatePath(path), lines });
  }
}
