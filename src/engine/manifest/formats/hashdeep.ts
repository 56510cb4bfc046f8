import { algorithmNamed, checksumOf, plainFormOf, type Checksum } from '../checksum';
import { isRemark, lineByLine, SIZE_FORM, sizeOf, type Format } from './reader';

const SIGNATURE = '%%%% HASHDEEP-1.0';
const COLUMNS = /^%%%% (.+),filename$/;
const MOST_COLUMNS = 10;
// With `-p`, a line has the hash of one piece of a file.
const PIECE = / offset \d+-\d+$/;

/** Matches a line as hashdeep writes it, whose cells then need no look of their own. */
function plainLineOf([first, ...algorithms]: string[]): RegExp | null {
  const forms = algorithms.map(plainFormOf);
  return first === 'size' && !forms.includes(null)
    ? new RegExp(`^(${[SIZE_FORM, ...forms].join('),(')}),`)
    : null;
}

/** hashdeep's lists. Nothing is quoted: the name comes last, and may hold commas. */
export const hashdeep: Format = ({ content }, list) => {
  if (!content[0]?.startsWith(SIGNATURE)) return null;
  list.namesAlgorithm = true;
  let columns: string[] = [];
  let plainLine: RegExp | null = null;

  function add(line: string, start: number, checksums: Checksum[], size: number | null): void {
    if (line.includes(' offset ', start) && PIECE.test(line)) list.addBadLine('piece', line);
    else list.add(line.slice(start), checksums, size);
  }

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
    else add(line, start, checksums, size);
  }

  return lineByLine(list, line => {
    const cells = plainLine?.exec(line);
    if (cells) return add(line, cells[0].length, cells.slice(2), Number(cells[1]));
    if (/^\w/.test(line)) return readEntry(line);
    if (line.includes('\r')) return list.addBadLine('carriageReturns', line);
    const names = COLUMNS.exec(line.trim())?.[1].split(',');
    if (names) {
      columns = names.map(name => algorithmNamed(name) ?? name.slice(0, 15));
      plainLine = columns.length > MOST_COLUMNS ? null : plainLineOf(columns);
    } else if (line.trim() !== SIGNATURE && !isRemark(line)) {
      list.addBadLine('malformed', line);
    }
  });
};
