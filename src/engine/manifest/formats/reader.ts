import type { Pause } from '../../util/sorting';
import { holdsHash } from '../checksum';
import type { ChecksumList } from '../list';
import type { TextBlock } from '../textBlocks';

export const OPENING_LINES = 100;

/** How a file starts, which decides its format. */
export interface Opening {
  /** Without its folders. */
  fileName: string;
  text: string;
  /** The first lines, without their ends. */
  lines: string[];
  /** Those of them that are neither blank nor comments. */
  content: string[];
}

/** Adds what it reads to a list. */
export interface ListReader {
  /** The character after which the file may be cut into blocks. */
  lineEnd: string;
  /** Set once the rest of the file is of no use. */
  stopped?: boolean;
  /** Set while it reads an opening that grows with the list, which is then no reason to give up. */
  awaitsEntries?: boolean;
  read(block: TextBlock): void;
  end?(pause: Pause): void | Promise<void>;
}

/** Gives a reader if the file is in this format. */
export type Format = (opening: Opening, list: ChecksumList) => ListReader | null;

/** Whether a comment or a cell runs on, past a lone CR or a stray quote, over another entry. */
export const hidesEntry = (text: string) => /[\r\n]/.test(text) && holdsHash(text);

// After as many blanks as a hash has digits, `#` starts the name of a file that has none.
export const isRemark = (line: string) => /^(\s{0,31}[#;]|\s*$)/.test(line) && !hidesEntry(line);

/** Where a line starts with a name, `#1.jpg` is a file. */
export const isSpacedRemark = (line: string) => /^#+(\s|$)/.test(line) && isRemark(line);

const COMPLAINT =
  /\b((warning|error|erreur|Get-FileHash) ?:|cannot |denied|output error|no such file)/i;

/** Whether a line above a table's header is no mere title, but tells of a file that the table lacks. */
export const tellsOfFile = (line: string) => holdsHash(line) || COMPLAINT.test(line);

export const SIZE_FORM = '\\d{1,15}';
const SIZE = new RegExp(`^${SIZE_FORM}$`);

/** A number of bytes, only where nothing about it is in doubt. */
export const sizeOf = (text = '') => (SIZE.test(text) ? Number(text) : null);

function withoutReturns(line: string): string {
  let end = line.length;
  while (line[end - 1] === '\r') end--;
  return line.slice(0, end);
}

export function linesOf(block: string, lineEnd = '\n'): string[] {
  const lines = block.split(lineEnd);
  if (block.endsWith(lineEnd)) lines.pop();
  return lineEnd === '\n' && block.includes('\r') ? lines.map(withoutReturns) : lines;
}

/** A reader that takes one line at a time, with `list.line` at its number. */
export const lineByLine = (
  list: ChecksumList,
  readLine: (line: string) => void,
  lineEnd = '\n'
): ListReader => ({
  lineEnd,
  read(block) {
    if (block === null) {
      list.line++;
      return list.addBadLine('encoding', null);
    }
    linesOf(block, lineEnd).forEach(line => {
      list.line++;
      readLine(line);
    });
  }
});

/** For a format with no header, which one odd line should neither make nor break. */
export const mostMatch = (lines: string[], form: RegExp) =>
  lines.filter(line => form.test(line)).length > lines.length / 2;
