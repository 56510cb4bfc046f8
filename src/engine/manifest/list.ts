import type { FileProblem, HashAlgorithm, LineProblem } from '@/types';
import { algorithmOf } from '../core/algorithms';
import { JobError } from '../core/errors';
import { MAX_LISTED } from '../core/limits';
import { holdsHash, STRONGEST_FIRST, type Checksum } from './checksum';
import { marksIn } from './line';
import { ManifestTable } from './table';

/** Whether a malformed line is worth listing. Its text is null where it could not be read. */
export type LineFilter = (problem: LineProblem, text: string | null) => boolean;

/** All that a reader finds in a manifest or a list of any format. */
export class ChecksumList {
  readonly table = new ManifestTable();
  readonly badLines: { line: number; problem: LineProblem }[] = [];
  badLineCount = 0;
  binaryLineCount = 0;
  /** The line that the reader has reached. */
  line = 0;
  /** Whether any entry has a hash that can be checked. */
  hasHash = false;
  /** Whether every entry has such a hash, and no two of one algorithm. */
  isRegular = true;
  /** It is made of checksum lines, and speaks for a whole folder. */
  plain = false;
  /** A tag, a column or its format gives the algorithm, and not only the checksums' length. */
  namesAlgorithm = false;
  incomplete = false;
  unproven = false;
  signed = false;
  /** It leaves subfolders to other lists. */
  nested = false;
  /** Its form shows that a backslash is part of a name. */
  keepsBackslashes = false;
  /** Whether a path, as the list would write it, lies outside what the list speaks for. */
  ignores: ((path: string) => boolean) | undefined;
  /** A file that must be at the top of a folder for `ignores` to hold there. */
  marker: string | undefined;
  /** The likely cause, should none of its paths be found. */
  ifUnmatched: 'maybeExtraColumn' | 'maybeNotTheBag' | undefined;
  /** `beside`: so far only in entries that have a stronger hash too. */
  private readonly seen: Partial<Record<HashAlgorithm, 'first' | 'beside'>> = {};
  private otherAlgorithm: string | undefined;
  private problem: FileProblem | undefined;

  constructor(
    readonly name: string,
    private readonly isWorthListing: LineFilter = () => true
  ) {}

  /** The strongest first. */
  get algorithms(): HashAlgorithm[] {
    return STRONGEST_FIRST.filter(algorithm => this.seen[algorithm]);
  }

  /** Those that are the strongest of some entry. */
  get leadingAlgorithms(): HashAlgorithm[] {
    return STRONGEST_FIRST.filter(algorithm => this.seen[algorithm] === 'first');
  }

  add(path: string, checksums: Checksum[], size: number | null = null): void {
    if (path === '') return this.addBadLine('noName', path);
    if (path.includes('\0')) return this.addBadLine('encoding', path);
    // The strongest goes first. Among these algorithms, it is the longest.
    const sorted = checksums.length > 1 ? checksums.sort((a, b) => b.length - a.length) : checksums;
    const first = sorted[0] ?? 'noChecksum';
    this.noteFirst(first);
    for (let at = 1; at < sorted.length; at++) {
      const algorithm = algorithmOf(sorted[at]);
      if (algorithm) this.seen[algorithm] ??= 'beside';
      else if (sorted[at] === 'failedInList') this.isRegular = false;
      if (algorithm && sorted[at].length === sorted[at - 1].length) this.isRegular = false;
    }
    const joined = sorted.length > 1 ? sorted.join() : first;
    this.table.add(path, joined, this.line, size);
  }

  addPlainLines(text: string, digits: number): void {
    this.noteFirst(text.slice(0, digits));
    this.line += this.table.addPlainLines(text, digits, this.line + 1);
  }

  /** Takes the text that a reader has just read, since a mark holds in any format. */
  noteMarks(text: string): void {
    const hasOnlyEntries = this.plain && this.table.size === this.line;
    const marks = hasOnlyEntries ? [] : marksIn(text);
    this.incomplete ||= marks.includes('incomplete');
    this.unproven ||= marks.includes('unproven');
  }

  addBadLine(problem: LineProblem, text: string | null): void {
    this.badLineCount++;
    if (problem === 'encoding') this.binaryLineCount++;
    if (this.badLines.length < MAX_LISTED && this.isWorthListing(problem, text))
      this.badLines.push({ line: this.line, problem });
    if (this.problem || this.badLineCount > MAX_LISTED) return;
    if (problem !== 'malformed') this.problem = problem;
    else if (text !== null && holdsHash(text)) this.problem = 'unknownLayout';
  }

  /** Why a list without a hash is of no use. */
  refusal(context?: { forOneFile: true }): JobError {
    const { name, otherAlgorithm: algorithm } = this;
    if (algorithm) return new JobError({ kind: 'otherAlgorithm', name, algorithm });
    const lack = this.incomplete ? 'unfinished' : this.plain ? 'malformed' : 'noChecksums';
    return new JobError({ kind: 'notAManifest', name, problem: this.problem ?? lack, ...context });
  }

  private noteFirst(checksum: Checksum): void {
    const algorithm = algorithmOf(checksum);
    if (algorithm) this.seen[algorithm] = 'first';
    else this.isRegular = false;
    // A list of nothing but failed files has something to tell.
    if (algorithm || checksum === 'failedInList') this.hasHash = true;
    else if (checksum !== 'noChecksum') this.otherAlgorithm ??= checksum;
  }
}
