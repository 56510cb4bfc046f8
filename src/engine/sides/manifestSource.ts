import type { FileRef, Filters, HashAlgorithm, ManifestSide, Notice, SideName } from '@/types';
import { algorithmOf } from '../core/algorithms';
import type { JobControl } from '../core/control';
import { JobError } from '../core/errors';
import { BATCH_SIZE } from '../core/limits';
import type { Storage } from '../core/ports';
import { ChecksumChooser, firstChecksum } from '../manifest/choice';
import { ChecksumList } from '../manifest/list';
import { normalisePaths, readList } from '../manifest/parse';
import type { Row } from '../manifest/table';
import { inBlocks, type Cursor, type Pause } from '../util/sorting';
import { yieldToUi } from '../util/yieldToUi';
import { newEntry, type Entries, type Entry, type Source } from './entry';
import { applyFilters } from './filters';

export interface ManifestRules {
  ref: FileRef;
  side: SideName;
  /** The job has no other, so notices name none. */
  onlySide?: boolean;
  prefix: string;
  filters: Filters;
  /** Its lines go into a new manifest, so anything but sound SHA-256 lines is refused. */
  isBase: boolean;
}

/** Goes through a sorted list a path at a time. */
class PathRows {
  private readonly nextRow: Cursor<Row>;
  next: Row | undefined;

  constructor({ table }: ChecksumList) {
    this.nextRow = table.rows();
    this.next = this.nextRow();
  }

  /** Takes `next`, which is `first`, and the other rows of its path. */
  take(first: Row): Row[] {
    const rows = [first];
    let row;
    while ((row = this.nextRow()) && row.key === first.key) rows.push(row);
    this.next = row;
    return rows;
  }

  skipTo(key: string): Row[] {
    while (this.next && this.next.key < key) this.next = this.nextRow();
    return this.next?.key === key ? this.take(this.next) : [];
  }
}

class ManifestSource implements Source {
  size: number;
  algorithms: HashAlgorithm[];
  readonly namesAlgorithm: boolean;
  readonly badLines: number;
  readonly ignores: Source['ignores'];
  readonly marker: Source['marker'];
  /** The list that this one is compared with, where their algorithms must be matched by path. */
  partner: ChecksumList | undefined;
  private readonly side: ManifestSide;
  /** From the first stream, which is the one that is logged. */
  private chooser: ChecksumChooser | undefined;

  constructor(
    readonly list: ChecksumList,
    readonly rules: ManifestRules,
    /** How many paths began with the prefix to strip. */
    private readonly stripped: number
  ) {
    const { ignores } = list;
    this.side = rules.onlySide ? null : rules.side;
    this.size = list.table.size;
    this.algorithms = list.leadingAlgorithms;
    this.namesAlgorithm = list.namesAlgorithm;
    this.badLines = list.badLineCount;
    this.marker = list.marker;
    this.ignores = ignores && (path => ignores(stripped > 0 ? rules.prefix + path : path));
  }

  /** Refuses what only the sorted list shows, and finds the algorithms that are really used. */
  async survey(pause: Pause): Promise<void> {
    const { list, rules } = this;
    const partlyStripped = this.stripped > 0 && this.stripped < this.size;
    if (!rules.isBase && !partlyStripped && this.algorithms.length < 2) return;
    const paths = new PathRows(list);
    const chooser = new ChecksumChooser(this.side);
    const used = new Set<HashAlgorithm | undefined>();
    this.size = 0;
    await inBlocks(list.table.size, pause, (_, end) => {
      for (; paths.next && this.size < end; this.size++)
        used.add(algorithmOf(chooser.choose(paths.take(paths.next)).hash ?? ''));
    });
    this.algorithms = this.algorithms.filter(algorithm => used.has(algorithm));
    const { conflict, duplicate } = chooser.first;
    const repeat = conflict ?? duplicate;
    // With `a` and `sel/a` made one path, either file could be lost unseen.
    if (partlyStripped && repeat) throw refusal('prefixCollision', list, repeat);
    if (rules.isBase && conflict) throw refusal('flawedManifest', list, conflict);
  }

  entries(): Entries {
    const { filters } = this.rules;
    const chooser = new ChecksumChooser(this.side);
    this.chooser ??= chooser;
    const paths = new PathRows(this.list);
    const others = this.partner && new PathRows(this.partner);
    const isSimple = this.list.isRegular && !others;
    const { plain } = this.list;
    let lastKey: string | undefined;

    function takeBatch(): Entry[] {
      const batch = [];
      for (let taken = 0, row; (row = paths.next) && taken < BATCH_SIZE;) {
        const rows = paths.take(row);
        taken += rows.length;
        const entry = newEntry(row.key, row.path, plain ? row.checksums : firstChecksum(row));
        entry.size = row.size;
        if (!isSimple || rows.length > 1) {
          const choice = chooser.choose(rows, others?.skipTo(row.key));
          entry.hash = choice.hash;
          entry.cause = choice.cause;
          entry.size = choice.size;
        }
        applyFilters(entry, filters);
        if (entry.leftOut === null || entry.key !== lastKey) batch.push(entry);
        lastKey = entry.key;
      }
      return batch;
    }

    return (async function* () {
      while (paths.next) {
        const batch = takeBatch();
        if (batch.length > 0) yield batch;
        else await yieldToUi();
      }
    })();
  }

  notices(): Notice[] {
    const { prefix, isBase } = this.rules;
    const { list, side } = this;
    const notices: Notice[] = list.badLines.map(bad => ({ kind: 'badLine', side, ...bad }));
    const count = list.badLineCount - list.badLines.length;
    if (count > 0) notices.push({ kind: 'moreBadLines', side, count });
    if (list.incomplete)
      notices.push(isBase ? { kind: 'baseIncomplete' } : { kind: 'incompleteManifest', side });
    if (list.unproven) notices.push({ kind: 'mediaLocationDenied' });
    if (isBase) return notices;
    if (list.nested) notices.push({ kind: 'nestedLists', side });
    if (list.signed) notices.push({ kind: 'signatureUnchecked', side });
    if (this.stripped > 0) notices.push({ kind: 'prefixStripped', side, prefix });
    return notices.concat(this.chooser?.notices() ?? []);
  }

  release(): void {
    this.list.table.release();
  }
}

const refusal = (
  kind: 'flawedManifest' | 'prefixCollision',
  { name }: ChecksumList,
  line: number
) => new JobError({ kind, name, line });

function refuseAsBase(list: ChecksumList): void {
  if (!list.plain || !list.isRegular || list.algorithms.join() !== 'SHA-256')
    throw new JobError({ kind: 'notPlainSha256', name: list.name });
  if (list.badLines.length > 0) throw refusal('flawedManifest', list, list.badLines[0].line);
}

export async function manifestSource(
  storage: Storage,
  rules: ManifestRules,
  control: JobControl
): Promise<Source> {
  const pause = () => control.proceed();
  const list = new ChecksumList(rules.ref.displayName);
  await readList(storage, rules.ref, list, control);
  if (!list.hasHash) throw list.refusal();
  if (rules.isBase) refuseAsBase(list);
  const source = new ManifestSource(list, rules, await normalisePaths(list, rules.prefix, pause));
  await list.table.sort(pause);
  await source.survey(pause);
  return source;
}

/**
 * Makes two lists give each path in the strongest algorithm that both have for it, and refuses
 * lists that have none in common. It does nothing if either side is a folder.
 */
export function settleAlgorithm(one: Source, other: Source): void {
  if (!(one instanceof ManifestSource && other instanceof ManifestSource)) return;
  const [left, right] = [one.list.algorithms, other.list.algorithms];
  if (left.length === 0 || right.length === 0) return;
  const common = left.filter(algorithm => right.includes(algorithm));
  if (common.length === 0) throw new JobError({ kind: 'noCommonAlgorithm', left, right });
  if (left.length === 1 && right.length === 1) return;
  const used = [common[0], ...one.algorithms, ...other.algorithms];
  one.algorithms = other.algorithms = common.filter(algorithm => used.includes(algorithm));
  one.partner = other.list;
  other.partner = one.list;
}

/** What may explain that none of a list's paths is on the other side. */
export function unmatchedListNotices(source: Source): Notice[] {
  if (!(source instanceof ManifestSource) || !source.list.ifUnmatched) return [];
  return [{ kind: source.list.ifUnmatched, side: source.rules.side }];
}
