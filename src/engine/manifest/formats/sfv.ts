import { checksumLines } from './checksumLines';
import { mayBeEntry, nameFirst, SFV_DETAILS } from './nameFirst';
import {
  isRemark,
  lineByLine,
  linesOf,
  OPENING_LINES,
  type Format,
  type ListReader
} from './reader';

// Nearly every block of the opening has this form, and needs no other look.
const ONLY_DETAILS = /^(?:; +\d+ +\d\d:\d\d.*\r?\n)+$/;

/** A list with a comment for each of its files, so that its form shows only after them all. */
export const sfv: Format = (opening, list) => {
  if (!opening.lines.some(line => SFV_DETAILS.test(line))) return null;
  const comments = lineByLine(list, () => {});
  let entries: ListReader | null = null;

  function readerFor(block: string): ListReader | null {
    if (ONLY_DETAILS.test(block)) return null;
    const lines = linesOf(block).filter(mayBeEntry).slice(0, OPENING_LINES);
    if (lines.length === 0) return null;
    const start = { ...opening, lines, content: lines.filter(line => !isRemark(line)) };
    return nameFirst(start, list) ?? checksumLines(start, list);
  }

  return {
    lineEnd: '\n',
    read(block) {
      entries ??= readerFor(block ?? '');
      this.awaitsEntries = !entries;
      (entries ?? comments).read(block);
    }
  };
};
