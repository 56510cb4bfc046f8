import { algorithmNamed, checksumOf } from '../checksum';
import { isRemark, lineByLine, sizeOf, type Format } from './reader';

const SIGNATURE = '%%%% HASHDEEP-1.0';
const COLUMNS = /^%%%% (.+),filename$/;
// With `-p`, a line has the hash of one piece of a file.
const PIECE = / offset \d+-\d+$/;

/** hashdeep's lists. Nothing is quoted: the name comes last, and may hold commas. */
export const hashdeep: Format = ({ content }, list) => {
  if (!content[0]?.startsWith(SIGNATURE)) return null;
  let columns: string[] = [];

  function readEntry(line: string): void {
    const checksums = [];
    let size = null;
    let start = 0;
    for (let at = 0; at < columns.length; at++) {
      const end = line.indexOf(',', start);
      if (end < 0) return list.addBadLine('malformed', line);
      const cell = line.slice(start, end);
      const value = columns[at] === 'size' ? sizeOf(cell) : checksumOf(cell, columns[at]);
      if (value === null) return list.addBadLine('badRow', line);
      if (typeof value === 'number') size = value;
      else checksums.push(value);
      start = end + 1;
    }
    if (start === 0) list.addBadLine('malformed', line);
    else if (line.includes(' offset ') && PIECE.test(line)) list.addBadLine('piece', line);
    else list.add(line.slice(start), checksums, size);
  }

  return lineByLine(list, line => {
    if (/^\w/.test(line)) return readEntry(line);
    if (line.includes('\r')) return list.addBadLine('carriageReturns', line);
    const names = COLUMNS.exec(line.trim())?.[1].split(',');
    if (names) columns = names.map(name => algorithmNamed(name) ?? name.slice(0, 15));
    else if (line.trim() !== SIGNATURE && !isRemark(line)) list.addBadLine('malformed', line);
  });
};
