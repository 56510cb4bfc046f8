import {
  algorithmNamed,
  algorithmOfFile,
  canBe,
  checksumOf,
  isChecked,
  type Checksum
} from '../checksum';
import { isChecksumLine } from './checksumLines';
import { isRemark, isSpacedRemark, lineByLine, mostMatch, type Format } from './reader';

const ENDS_IN_HEX = /[ \t][0-9a-f]{8,128}\s*$/i;
const MOST_COLUMNS = 8;
/** An SFV file opens with the size, time and name of each file. */
const SFV_DETAILS = /^;\s+\d+\s+\d\d:\d\d/;

/** Takes up to `most` checksums off the end of a line. What is left is the name. */
function split(line: string, most: number): { name: string; checksums: Checksum[] } {
  const checksums = [];
  let name = line.trimEnd();
  while (checksums.length < most) {
    const gap = Math.max(name.lastIndexOf(' '), name.lastIndexOf('\t'));
    const checksum = gap > 0 && checksumOf(name.slice(gap + 1));
    if (!checksum) break;
    checksums.push(checksum);
    name = name.slice(0, gap).trimEnd();
  }
  return { name: name.replace(/^\ufeff| ?[:=]$/g, ''), checksums };
}

/** A name and then its checksums, as in SFV files and rhash's lists of several algorithms. */
export const nameFirst: Format = ({ content, fileName }, list) => {
  if (!mostMatch(content, ENDS_IN_HEX)) return null;
  // A name such as a time stamp can start like a checksum line, but it still ends like the others.
  const hashFirst = content.filter(isChecksumLine);
  if (hashFirst.length >= content.length / 2 || !hashFirst.every(line => ENDS_IN_HEX.test(line)))
    return null;
  if (content.some(line => line.includes('\r'))) return null;
  // `SHA256: <hash>` names no file.
  if (content.every(line => algorithmNamed(split(line, 1).name))) return null;
  // Dates and amounts are hex too.
  if (content.every(line => /\s\d+\s*$/.test(line)) && !/\.sfv$/i.test(fileName)) return null;
  // A name can end in what looks like a checksum, so the line with the fewest shows the columns.
  const [columns] = content
    .map(line => split(line, MOST_COLUMNS).checksums)
    .filter(({ length }) => length > 0)
    .sort((a, b) => a.length - b.length);
  // Only its length tells a column's algorithm.
  if (!columns || new Set(columns.map(({ length }) => length)).size < columns.length) return null;
  const named = algorithmOfFile(fileName);
  list.ifUnmatched = 'maybeExtraColumn';
  return lineByLine(list, line => {
    const { name, checksums } = split(line, columns.length);
    if (/^\s*;/.test(line) && isRemark(line)) {
      if (checksums[0]?.length !== columns[0].length || SFV_DETAILS.test(line)) return;
    }
    if (checksums.length < columns.length) {
      if (line.trim() && !isSpacedRemark(line.trim())) list.addBadLine('malformed', line);
    } else {
      list.add(
        name,
        named && !isChecked(named) && canBe(named, checksums[0]) ? [named] : checksums
      );
    }
  });
};
