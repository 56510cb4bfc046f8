import {
  algorithmNamed,
  algorithmOfFile,
  canBe,
  checksumOf,
  holdsHash,
  isChecked,
  type Checksum
} from '../checksum';
import { isChecksumLine } from './checksumLines';
import { isRemark, isSpacedRemark, lineByLine, mostMatch, type Format } from './reader';

/** An SFV file opens with the size, time and name of each file. */
export const SFV_DETAILS = /^;\s+\d+\s+\d\d:\d\d/;

const MOST_COLUMNS = 8;
const ENDS_IN_HEX = /[ \t][0-9a-f]{8,128}\s*$/i;
// A bare `=` also ends a name in Base64, which has no extension.
const ENDS_IN_MARK = /(:| =|\.\w+=)$/;
const CR_BESIDE_HEX = /[0-9a-f]{8}[ \t]*\r|\r\\?[0-9a-f]{16}/i;

/** Whether a line is several that end in CR alone. A Mac's `Icon` file has one in its name. */
const runsOn = (line: string) => line.includes('\r') && CR_BESIDE_HEX.test(line);

/** A name may start as a comment does, such as a NAS's `#recycle`. */
export const mayBeEntry = (line: string) =>
  !isRemark(line) || (!SFV_DETAILS.test(line) && ENDS_IN_HEX.test(line) && holdsHash(line));

/** Takes up to `most` checksums off the end of a line. What is left is the name. */
function split(line: string, most: number): { name: string; checksums: Checksum[] } {
  const checksums = [];
  let name = line.trimEnd();
  while (checksums.length < most) {
    let gap = Math.max(name.lastIndexOf(' '), name.lastIndexOf('\t'));
    const checksum = gap > 0 && checksumOf(name.slice(gap + 1));
    if (!checksum) break;
    checksums.push(checksum);
    while (name[gap - 1] === ' ' || name[gap - 1] === '\t') gap--;
    name = name.slice(name[0] === '\ufeff' ? 1 : 0, gap);
  }
  return { name, checksums };
}

const withoutMark = (name: string) => name.replace(/ ?[:=]$/, '');

/** A name and then its checksums, as in SFV files and rhash's lists of several algorithms. */
export const nameFirst: Format = (opening, list) => {
  const { lines, fileName } = opening;
  const allLookLikeComments =
    opening.content.length === 0 && lines.length > 1 && lines.every(mayBeEntry);
  const content = allLookLikeComments ? lines : opening.content;
  if (!mostMatch(content, ENDS_IN_HEX) || content.some(runsOn)) return null;
  // A name such as a time stamp can start like a checksum line, but it still ends like the others.
  const hashFirst = content.filter(isChecksumLine);
  if (hashFirst.length >= content.length / 2 || !hashFirst.every(line => ENDS_IN_HEX.test(line)))
    return null;
  // `SHA256: <hash>` names no file.
  if (content.every(line => algorithmNamed(withoutMark(split(line, 1).name)))) return null;
  // Dates and amounts are hex too.
  if (content.every(line => /\s\d+\s*$/.test(line)) && !/\.sfv$/i.test(fileName)) return null;
  // A name can end in what looks like a checksum, so the line with the fewest shows the columns.
  const [columns] = content
    .map(line => split(line, MOST_COLUMNS).checksums)
    .filter(({ length }) => length > 0)
    .sort((a, b) => a.length - b.length);
  // Only its length tells a column's algorithm.
  if (!columns || new Set(columns.map(({ length }) => length)).size < columns.length) return null;

  const names = content.map(line => split(line, columns.length).name);
  const hasMarks = mostMatch(names, ENDS_IN_MARK);
  const named = algorithmOfFile(fileName);
  list.ifUnmatched = 'maybeExtraColumn';
  return lineByLine(list, line => {
    if (runsOn(line)) return list.addBadLine('carriageReturns', line);
    const { name, checksums } = split(line, columns.length);
    if (/^\s*;/.test(line) && isRemark(line)) {
      if (checksums[0]?.length !== columns[0].length || SFV_DETAILS.test(line)) return;
    }
    if (checksums.length < columns.length) {
      if (line.trim() && !isSpacedRemark(line.trim())) list.addBadLine('malformed', line);
    } else {
      list.add(
        hasMarks ? withoutMark(name) : name,
        named && !isChecked(named) && canBe(named, checksums[0]) ? [named] : checksums
      );
    }
  });
};
