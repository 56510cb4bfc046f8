import { checksumOf } from '../checksum';
import { isRemark, lineByLine, mostMatch, sizeOf, type Format } from './reader';

// With any other spacing, the number could well be the start of a name.
const SIZE_SECOND = /^\s*(\w{16,128})(?= \d+ \*|\t\d+\t).(\d+)(?: \*|\t)(.+)$/;
const SIZE_FIRST = /^\s*(\d{1,15}) {2}(\w{32,128}) [ *](.+)$/;
const WITH_TIME = /^\s*(?:(\d{1,15}) {2})?(\w{32,128}) \d{4}(?::\d\d){5} [ *](.+)$/;

/** Checksum lines with a size after the hash, or with the size and time of `md5deep -z` and `-t`. */
export const sizeColumn: Format = ({ content }, list) => {
  const form = [SIZE_SECOND, SIZE_FIRST, WITH_TIME].find(pattern => mostMatch(content, pattern));
  if (!form) return null;
  const [hashAt, sizeAt] = form === SIZE_SECOND ? [1, 2] : [2, 1];
  list.ifUnmatched = 'maybeExtraColumn';
  return lineByLine(list, line => {
    const parts = form.exec(line);
    const checksum = parts && checksumOf(parts[hashAt]);
    if (checksum) list.add(parts[3], [checksum], sizeOf(parts[sizeAt]));
    else if (!isRemark(line)) list.addBadLine('malformed', line);
  });
};
