import type { LineProblem } from '@/types';
import type { JobControl } from '../core/control';
import { JobError } from '../core/errors';
import { MAX_ENTRIES, MAX_LISTED } from '../core/limits';
import { INCOMPLETE_MARK, parseLine, UNPROVEN_MARK } from './line';
import { ManifestTable } from './table';
import { LineTooLong, textLines, type TextLine } from './textLines';

// Past either of these with no checksum line yet, the rest of a file is not worth reading.
const MAX_OPENING_COST = 4 * 1024 * 1024;
const MAX_OPENING_BINARY_LINES = 1000;
// What a line costs beyond its characters, so that a file of empty lines is refused as quickly.
const LINE_COST = 16;

const IGNORED = /^\s*([#;]|$)/;

class Manifest {
  readonly table = new ManifestTable();
  readonly badLines: { line: number; problem: LineProblem }[] = [];
  badLineCount = 0;
  incomplete = false;
  unproven = false;
  signed = false;
  lineCount = 0;
  hasEscapedLine = false;
  /** Inside the signature of a clearsigned message. */
  private inArmour = false;
  private openingCost = 0;
  private openingBinaryLines = 0;

  constructor(private readonly name: string) {}

  addLines(lines: TextLine[]): void {
    for (let at = 0; at < lines.length; at++) this.addLine(lines[at]);
    if (this.table.size + this.badLineCount > MAX_ENTRIES) {
      throw new JobError({ kind: 'tooManyEntries', name: this.name });
    }
  }

  refusal(): JobError {
    const telling = this.badLines.find(({ problem }) => problem !== 'malformed');
    return new JobError({
      kind: 'notAManifest',
      name: this.name,
      problem: telling?.problem ?? (this.incomplete ? 'unfinished' : 'malformed')
    });
  }

  private addLine(text: TextLine): void {
    this.lineCount++;
    if (text === null) return this.addOtherLine('\0', 'encoding');
    let line = text;
    while (line[line.length - 1] === '\r') line = line.slice(0, -1);
    const parsed = parseLine(line);
    if (typeof parsed === 'string') return this.addOtherLine(line, parsed);
    if (line[0] !== parsed.hash[0] && line.trimStart()[0] === '\\') this.hasEscapedLine = true;
    this.table.add(parsed.path, parsed.hash, this.lineCount);
  }

  private addOtherLine(line: string, problem: LineProblem): void {
    // With carriage returns alone, a leading comment would swallow the checksums after it.
    if (problem === 'carriageReturns' || !this.takeAsRemark(line.trim())) {
      if (this.badLineCount++ < MAX_LISTED) this.badLines.push({ line: this.lineCount, problem });
    }
    if (this.table.size > 0) return;
    this.openingCost += line.length + LINE_COST;
    if (problem === 'encoding') this.openingBinaryLines++;
    if (this.openingCost > MAX_OPENING_COST || this.openingBinaryLines > MAX_OPENING_BINARY_LINES) {
      throw this.refusal();
    }
  }

  private takeAsRemark(line: string): boolean {
    if (line === '-----BEGIN PGP SIGNED MESSAGE-----') {
      this.signed = true;
    } else if (this.signed && /^-----(BEGIN|END) PGP SIGNATURE-----$/.test(line)) {
      this.inArmour = line.includes('BEGIN');
    } else if (line.startsWith(INCOMPLETE_MARK)) {
      this.incomplete = true;
    } else if (line === UNPROVEN_MARK) {
      this.unproven = true;
    } else {
      return IGNORED.test(line) || this.inArmour || (this.signed && line.startsWith('Hash: '));
    }
    return true;
  }
}

// BSD `find ./` writes `.//name`.
const withoutDots = (path: string) => (path[0] === '.' && path.replace(/^(\.\/+)+/, '')) || path;

/** A leading folder as people type it, in the form that manifest paths are compared in. */
export function normalisePrefix(typed: string): string {
  const prefix = withoutDots(typed.includes('/') ? typed : typed.replace(/\\/g, '/'));
  return prefix === '' || prefix.endsWith('/') ? prefix : `${prefix}/`;
}

export interface ParsedManifest {
  manifest: Manifest;
  /** How many paths began with the prefix to strip. */
  stripped: number;
}

export async function parseManifest(
  chunks: AsyncIterable<Uint8Array>,
  { name, prefix }: { name: string; prefix: string },
  control: JobControl
): Promise<ParsedManifest> {
  const manifest = new Manifest(name);
  const { table } = manifest;
  try {
    for await (const lines of textLines(chunks)) {
      manifest.addLines(lines);
      await control.proceed();
    }
  } catch (error) {
    if (!(error instanceof LineTooLong)) throw error;
    if (table.size > 0)
      throw new JobError({ kind: 'lineTooLong', name, line: manifest.lineCount + 1 });
  }
  if (table.size === 0) throw manifest.refusal();
  table.closeBlock();

  // GNU tools escape a backslash in a name, so a bare one with no `/` in sight comes from Windows.
  const windows = !manifest.hasEscapedLine && !table.anyPathHas('/') && table.anyPathHas('\\');
  let stripped = 0;
  const rewrite = (written: string) => {
    const path = withoutDots(windows ? written.replace(/\\/g, '/') : written);
    if (prefix === '' || path === prefix || !path.startsWith(prefix)) return path;
    stripped++;
    return withoutDots(path.slice(prefix.length));
  };
  const asWritten = !windows && prefix === '' && !table.anyPathHas('./');
  await table.sort(asWritten ? null : rewrite, () => control.proceed());
  return { manifest, stripped };
}
