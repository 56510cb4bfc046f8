import { checksumOf } from '../checksum';
import { isRemark, lineByLine, mostMatch, sizeOf, type Format } from './reader';

// With any other spacing, the number could well be the start of a name.
const SIZE_SECOND = /^\s*(\w{16,128})(?= \d+ \*|\t\d+\t).(\d+)(?: \*|\t)(.+)$/;
const SIZE_FIRST = /^\s*(\d{1,15}) {2}(\w{32,128}) {2}(.+)$/;

/** Checksum lines with a size after the hash or, as `md5deep -z` writes them, before it. */
export const sizeColumn: Format = ({ content }, list) => {
  const form = [SIZE_SECOND, SIZE_FIRST].find(pattern => mostMatch(content, pattern));
  if (!form) return null;
  const [hashAt, sizeAt] = form === SIZE_FIRST ? [2, 1] : [1, 2];
  list.ifUnmatched = 'maybeExtraColumn';
  return lineByLine(list, line => {
    const parts = form.exec(line);
    const checksum = parts && checksumOf(parts[hashAt]);
    if (checksum) list.add(parts[3], [checksum], sizeOf(parts[sizeAt]));
    else if (!isRemark(line)) list.addBadLine('malformed', line);
  });
};
