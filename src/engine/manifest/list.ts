import type { FileProblem, HashAlgorithm, LineProblem } from '@/types';
import { algorithmOf } from '../core/algorithms';
import { JobError } from '../core/errors';
import { MAX_LISTED } from '../core/limits';
import { holdsHash, STRONGEST_FIRST, type Checksum } from './checksum';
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
  /** Whether every entry has one such hash and no other checksum. */
  hasOneHashEach = true;
  /** It is made of checksum lines, and speaks for a whole folder. */
  plain = false;
  incomplete = false;
  unproven = false;
  signed = false;
  /** It leaves subfolders to other lists. */
  nested = false;
  /** Its form shows that a backslash is part of a name. */
  keepsBackslashes = false;
  /** Whether a path, as the list would write it, lies outside what the list speaks for. */
  ignores: ((path: string) => boolean) | undefined;
  /** The likely cause, should none of its paths be found. */
  ifUnmatched: 'maybeExtraColumn' | 'maybeNotTheBag' | undefined;
  private readonly seen: Partial<Record<HashAlgorithm, boolean>> = {};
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

  add(path: string, checksums: Checksum[], size: number | null = null): void {
    if (path === '') return this.addBadLine('noName', path);
    if (path.includes('\0')) return this.addBadLine('encoding', path);
    for (let at = 0; at < checksums.length; at++) this.noteAlgorithm(checksums[at]);
    if (checksums.length !== 1) this.hasOneHashEach = false;
    const joined = checksums.length === 1 ? checksums[0] : checksums.join() || 'noChecksum';
    this.table.add(path, joined, this.line, size);
  }

  addPlainLines(text: string, digits: number): void {
    this.noteAlgorithm(text.slice(0, digits));
    this.line += this.table.addPlainLines(text, digits, this.line + 1);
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
  refusal(): JobError {
    const { name, otherAlgorithm: algorithm } = this;
    if (algorithm) return new JobError({ kind: 'otherAlgorithm', name, algorithm });
    const lack = this.incomplete ? 'unfinished' : this.plain ? 'malformed' : 'noChecksums';
    return new JobError({ kind: 'notAManifest', name, problem: this.problem ?? lack });
  }

  private noteAlgorithm(checksum: Checksum): void {
    const algorithm = algorithmOf(checksum);
    if (algorithm) this.seen[algorithm] = true;
    else this.hasOneHashEach = false;
    // A list of nothing but failed files has something to tell.
    if (algorithm || checksum === 'failedInList') this.hasHash = true;
    else this.otherAlgorithm ??= checksum;
  }
}
