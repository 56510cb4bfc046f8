import type { LineProblem } from '@/types';
import { algorithmOf } from '../../core/algorithms';
import { algorithmHinted, algorithmOfFile, canBe, checksumOf, isChecked } from '../checksum';
import { parseLine } from '../line';
import type { ChecksumList } from '../list';
import { isRemark, lineByLine, type Format, type ListReader, type Opening } from './reader';

// Nearly every block, or else nearly every line, has this form, and needs no other look.
const PLAIN_BLOCKS = new Map(
  [16, 32, 40, 64, 128].map(digits => [
    digits,
    new RegExp(`^(?:[0-9a-f]{${digits}} [ *][ -~]+\r?\n)+$`)
  ])
);
const PLAIN_LINE = /^[0-9a-f]{64} [ *][^\r]+$/;

const SECTION_HEADING = /^[#;][#;\s]*([\w/-]+?)(?: ?(?:checksums?|hash(?:es)?|sums?))?:?$/i;
const NAMES_SHA256 = /\bsha-?256/i;
const SIGNATURE_LINE = /^([\w+/=]+|[A-Z]\w+:.*)$/;

// Each of these could also be part of a name, so they only explain a list that matches nothing.
const EXTRA_COLUMNS = [
  /^\w+ ([U^]|\d+ )/, // shasum's modes, or a size
  /^\w+\s+("|[|:=-] |\d+ \*)/,
  /^\w+\s+\S.*?( {2}|\t)/,
  /^\w+ [0-9a-f]{32,128}$/i // The name may be what comes first.
];
const mayHaveExtraColumn = (line: string) => EXTRA_COLUMNS.some(form => form.test(line));

export const isChecksumLine = (line: string) => typeof parseLine(line) !== 'string';

/** Reads GNU, BSD and OpenSSL lines, with the comments and the signature around them. */
class LineReader {
  /** An unchecked algorithm that the file's name or a heading gives to lines without a tag. */
  unchecked: string | undefined;
  private inSignature = false;

  constructor(
    { fileName }: Opening,
    private readonly list: ChecksumList
  ) {
    this.declare(algorithmOfFile(fileName));
  }

  readonly read = (line: string): void => {
    const { list, unchecked } = this;
    if (!unchecked && PLAIN_LINE.test(line)) return list.add(line.slice(66), [line.slice(0, 64)]);
    const parsed = parseLine(line);
    if (typeof parsed === 'string') return this.readOther(line, parsed);
    const { hash, path } = parsed;
    const algorithm =
      parsed.algorithm ?? (unchecked && canBe(unchecked, hash) ? unchecked : undefined);
    const checksum = !algorithm && algorithmOf(hash) ? hash : checksumOf(hash, algorithm);
    if (checksum === null) return list.addBadLine(algorithm ? 'badChecksum' : 'malformed', line);
    if (line[0] !== hash[0] && line.trimStart()[0] === '\\') list.keepsBackslashes = true;
    if (parsed.algorithm && algorithmOf(checksum)) list.namesAlgorithm = true;
    list.add(path, [checksum]);
  };

  private declare(algorithm: string | undefined): void {
    // Among those that are checked the length decides, since files get misnamed.
    if (algorithm) this.unchecked = isChecked(algorithm) ? undefined : algorithm;
  }

  private readOther(line: string, problem: LineProblem): void {
    // With carriage returns alone, a leading comment would swallow the checksums after it.
    if (problem === 'carriageReturns' || !this.takeAsRemark(line))
      this.list.addBadLine(problem, line);
  }

  private takeAsRemark(written: string): boolean {
    const { list } = this;
    const line = written.trim();
    if (line === '-----BEGIN PGP SIGNED MESSAGE-----') {
      list.signed = true;
    } else if (list.signed && /^-----(BEGIN|END) PGP SIGNATURE-----$/.test(line)) {
      this.inSignature = line.includes('BEGIN');
    } else if (isRemark(written)) {
      const heading = SECTION_HEADING.exec(line)?.[1];
      this.declare(NAMES_SHA256.test(line) ? 'SHA-256' : algorithmHinted(heading));
    } else {
      return this.inSignature
        ? SIGNATURE_LINE.test(line)
        : list.signed && line.startsWith('Hash: ');
    }
    return true;
  }
}

/** The format of any file that has no other. */
export function checksumLines(opening: Opening, list: ChecksumList): ListReader {
  const lines = new LineReader(opening, list);
  const { read } = lineByLine(list, lines.read);
  const first = opening.content.filter(isChecksumLine);
  if (first.length > 0 && first.every(mayHaveExtraColumn)) list.ifUnmatched = 'maybeExtraColumn';
  list.plain = true;
  return {
    lineEnd: '\n',
    read(block) {
      if (block === null || lines.unchecked) return read(block);
      const digits = block.indexOf(' ');
      if (PLAIN_BLOCKS.get(digits)?.test(block)) list.addPlainLines(block, digits);
      else read(block);
    }
  };
}

/** `sha256sum -z`, which escapes nothing. */
export const nulEndedLines: Format = (opening, list) => {
  const { text } = opening;
  const end = text.indexOf('\0');
  if (end < 0 || !isChecksumLine(text.slice(0, end))) return null;
  // An ordinary manifest that was damaged has NULs too: in a run, or after its first line.
  const later = text.slice(0, end).split('\n').slice(1);
  if (text[end + 1] === '\0' || later.some(line => line === '' || isChecksumLine(line)))
    return null;
  const next = text.slice(end + 1).split('\0', 1)[0];
  if (next !== '' && (!isChecksumLine(next) || !text.includes('\0', end + 1))) return null;
  list.plain = true;
  list.keepsBackslashes = true;
  return lineByLine(list, new LineReader(opening, list).read, '\0');
};
