import { nameOf } from '../../util/paths';
import type { ChecksumList } from '../list';
import { bagIt } from './bagIt';
import { certutil } from './certutil';
import { checksumLines, nulEndedLines } from './checksumLines';
import { csv } from './csv';
import { hashdeep } from './hashdeep';
import { mediaHashList } from './mediaHashList';
import { nameFirst } from './nameFirst';
import { paddedTable } from './paddedTable';
import { isRemark, linesOf, OPENING_LINES, type Format, type ListReader } from './reader';
import { sfv } from './sfv';
import { sizeColumn } from './sizeColumn';

/** The more telling a format's start, the earlier it is tried. */
const FORMATS: Format[] = [
  mediaHashList,
  hashdeep,
  certutil,
  nulEndedLines,
  bagIt,
  paddedTable,
  csv,
  sizeColumn,
  sfv,
  nameFirst
];

export function chooseReader(text: string, list: ChecksumList): ListReader {
  const lines = linesOf(text.split('\n', OPENING_LINES).join('\n'));
  const content = lines.filter(line => !isRemark(line));
  const opening = { fileName: nameOf(list.name), text, lines, content };
  for (const format of FORMATS) {
    const reader = format(opening, list);
    if (reader) return reader;
  }
  return checksumLines(opening, list);
}
