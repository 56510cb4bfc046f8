import type { FileRef, Filters, Notice, SideName } from '@/types';
import { Stopped, type JobControl } from '../core/control';
import { JobError } from '../core/errors';
import { BATCH_SIZE } from '../core/limits';
import type { Storage } from '../core/ports';
import { toJobError } from '../files/reach';
import { readChunks } from '../files/read';
import { parseManifest, type ParsedManifest } from '../manifest/parse';
import type { Row } from '../manifest/table';
import { truncatePath } from '../util/paths';
import { yieldToUi } from '../util/yieldToUi';
import { newEntry, type Entries, type Entry, type Source } from './entry';
import { applyFilters } from './filters';

const MAX_LISTED_REPEATS = 20;

export interface ManifestRules {
  ref: FileRef;
  side: SideName;
  prefix: string;
  filters: Filters;
  /** The manifest is being extended, so a malformed or conflicting line is refused. */
  isBase: boolean;
}

/** The paths that a manifest lists more than once. */
class Repeats {
  private readonly listed: Notice[] = [];
  private readonly counts = { duplicate: 0, conflict: 0 };

  constructor(
    private readonly rules: ManifestRules,
    private readonly partlyStripped: boolean
  ) {}

  add(earlier: Row, later: Row): void {
    // With `a` and `sel/a` made one path, either file could be lost unseen.
    if (this.partlyStripped) throw refusal('prefixCollision', this.rules, later.line);
    const kind = earlier.hash === later.hash ? 'duplicate' : 'conflict';
    if (kind === 'conflict' && this.rules.isBase)
      throw refusal('flawedManifest', this.rules, later.line);
    if (++this.counts[kind] > MAX_LISTED_REPEATS) return;
    const lines: [number, number] = [earlier.line, later.line];
    this.listed.push({ kind, side: this.rules.side, path: truncatePath(later.path), lines });
  }

  notices(): Notice[] {
    const { side } = this.rules;
    const more = [
      { kind: 'moreConflicts', side, count: this.counts.conflict - MAX_LISTED_REPEATS },
      { kind: 'moreDuplicates', side, count: this.counts.duplicate - MAX_LISTED_REPEATS }
    ] as const;
    return [...this.listed, ...more.filter(({ count }) => count > 0)];
  }
}

const refusal = (
  kind: 'flawedManifest' | 'prefixCollision',
  { ref }: ManifestRules,
  line: number
) => new JobError({ kind, name: ref.displayName, line });

class ManifestSource implements Source {
  readonly size: number;
  readonly badLines: number;
  /** From the first stream, which is the one that is logged. */
  private repeats: Repeats | undefined;

  constructor(
    private readonly parsed: ParsedManifest,
    private readonly rules: ManifestRules
  ) {
    this.size = parsed.manifest.table.size;
    this.badLines = parsed.manifest.badLineCount;
  }

  entries(): Entries {
    const { stripped } = this.parsed;
    const repeats = new Repeats(this.rules, stripped > 0 && stripped < this.size);
    this.repeats ??= repeats;
    const nextRow = this.parsed.manifest.table.rows();
    const { filters } = this.rules;
    let row = nextRow();
    let lastKey: string | undefined;

    function takeBatch(): Entry[] {
      const batch = [];
      for (let taken = 0; row && taken < BATCH_SIZE; taken++) {
        const following = nextRow();
        if (following?.key === row.key) {
          repeats.add(row, following);
        } else {
          const entry = newEntry(row.key, row.path, row.hash);
          applyFilters(entry, filters);
          if (entry.leftOut === null || entry.key !== lastKey) batch.push(entry);
          lastKey = entry.key;
        }
        row = following;
      }
      return batch;
    }

    return (async function* () {
      while (row) {
        const batch = takeBatch();
        if (batch.length > 0) yield batch;
        else await yieldToUi();
      }
    })();
  }

  notices(): Notice[] {
    const { side, prefix, isBase } = this.rules;
    const { manifest, stripped } = this.parsed;
    const notices: Notice[] = manifest.badLines.map(bad => ({ kind: 'badLine', side, ...bad }));
    const count = manifest.badLineCount - manifest.badLines.length;
    if (count > 0) notices.push({ kind: 'moreBadLines', side, count });
    if (manifest.incomplete)
      notices.push(isBase ? { kind: 'baseIncomplete' } : { kind: 'incompleteManifest', side });
    if (manifest.unproven) notices.push({ kind: 'mediaLocationDenied' });
    if (isBase) return notices;
    if (manifest.signed) notices.push({ kind: 'signatureUnchecked', side });
    if (stripped > 0) notices.push({ kind: 'prefixStripped', side, prefix });
    return notices.concat(this.repeats?.notices() ?? []);
  }

  release(): void {
    this.parsed.manifest.table.release();
  }
}

export async function manifestSource(
  storage: Storage,
  rules: ManifestRules,
  control: JobControl
): Promise<Source> {
  const { ref, prefix } = rules;
  try {
    const chunks = readChunks(storage, ref.uri);
    const parsed = await parseManifest(chunks, { name: ref.displayName, prefix }, control);
    const [bad] = parsed.manifest.badLines;
    if (bad && rules.isBase) throw refusal('flawedManifest', rules, bad.line);
    return new ManifestSource(parsed, rules);
  } catch (error) {
    throw error instanceof Stopped ? error : await toJobError(error, storage, ref, 'unreadable');
  }
}
