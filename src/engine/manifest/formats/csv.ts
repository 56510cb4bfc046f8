import Papa from 'papaparse';
import { MAX_LINE_BYTES } from '../../core/limits';
import { checksumOf } from '../checksum';
import type { ChecksumList } from '../list';
import type { TextBlock } from '../textBlocks';
import { isChecksumLine } from './checksumLines';
import { addRow, columnsOf, type Columns } from './columns';
import {
  hidesEntry,
  isRemark,
  linesOf,
  OPENING_LINES,
  tellsOfFile,
  type Format,
  type ListReader
} from './reader';

const DELIMITERS = [',', ';', '\t', '|'];
/** A quote that is still open after this many lines is a stray one. */
const MAX_ROW_LINES = 20;
const MANIFEST_LINE = /^\\?([0-9a-f]{16,} +[^\s,;|]|[\w-]+ ?\(.*\) ?= ?[0-9a-f]{16,}$)/i;

// Papa drops one byte order mark from the start of its input, which here may be that of a name.
const parse = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text.replace(/^\ufeff/, '$&$&'), { delimiter, newline: '\n' });

/** Quotes triple the parser's time on Hermes, so they go first where they only stand around every cell. */
function parseBlock(text: string, delimiter: string) {
  const cell = `"[^"\n${Papa.UNIT_SEP}]*"`;
  if (!new RegExp(`^${cell}(?:[${delimiter}\n]${cell})*$`).test(text))
    return parse(text, delimiter);
  const rows = text.slice(1, -1).split('"\n"');
  return parse(rows.join('\n').split(`"${delimiter}"`).join(Papa.UNIT_SEP), Papa.UNIT_SEP);
}

const unpadded = (cell: string) => cell.trim().replace(/^"([^"]*)"$/, '$1');

class CsvReader implements ListReader {
  /** The lines of a row whose quotes were still open at the end of a block. */
  private open: string[] = [];
  /** Spaces around a name are its own, unless the header has them too. */
  private readonly isPadded: boolean;

  constructor(
    private readonly list: ChecksumList,
    private readonly columns: Columns,
    /** The header, and the lines above it. */
    private readonly titles: string[],
    private readonly delimiter: string,
    readonly lineEnd: string
  ) {
    this.isPadded = columns.headings.some(heading => heading !== heading.trim());
  }

  read(block: TextBlock): void {
    const { list } = this;
    if (block === null) {
      this.end();
      const title: string | undefined = this.titles[list.line++];
      if (title === undefined || tellsOfFile(title)) list.addBadLine('encoding', null);
      return;
    }
    const lines = this.open.concat(linesOf(block, this.lineEnd));
    for (const title of lines.splice(0, this.titles.length - list.line)) {
      list.line++;
      if (tellsOfFile(title)) list.addBadLine('badRow', title);
    }
    const text = lines.join('\n');
    const { data, errors } = parseBlock(text, this.delimiter);
    if (errors.length > 0 || data.length !== lines.length || text.includes('\r'))
      return this.readRowByRow(lines, false);
    this.open = [];
    data.forEach(cells => this.add(cells));
  }

  end(): void {
    this.readRowByRow(this.open, true);
  }

  /** For rows of several lines, and so that a stray quote spoils only its own. */
  private readRowByRow(lines: string[], isLast: boolean): void {
    const { list } = this;
    let start = 0;
    for (let end = 1; end <= lines.length; end++) {
      const text = lines.slice(start, end).join('\n');
      const { data, errors } = parse(text, this.delimiter);
      const fits = end - start < MAX_ROW_LINES && text.length <= MAX_LINE_BYTES;
      const hasMore = end < lines.length || !isLast;
      if (errors[0]?.code === 'MissingQuotes' && fits && hasMore) continue;
      if (errors.length === 0 && fits && !data[0]?.some(hidesEntry) && data.length < 2) {
        this.add(data[0] ?? []);
        list.line += end - start - 1;
      } else {
        list.line++;
        list.addBadLine('badRow', lines[start]);
        end = start + 1;
      }
      start = end;
    }
    this.open = lines.slice(start);
  }

  private add(cells: string[]): void {
    this.list.line++;
    addRow(this.list, this.columns, this.isPadded ? cells.map(unpadded) : cells);
  }
}

const hasExtension = (path = '') => /\.\w{1,5}$/.test(path);

/** Beside a name, some tools head the whole path "Path", and others only its folder. */
function withFolder(columns: Columns, rows: string[][]): Columns {
  const { path, name } = columns;
  const files = rows.filter(row => hasExtension(row[name]));
  const isFolder =
    files.some(row => !hasExtension(row[path])) &&
    !files.some(row => row[path]?.endsWith(row[name]));
  return isFolder ? { ...columns, folder: path, path: name } : columns;
}

/** A table under a header that names a path and a checksum, as spreadsheets and scripts save it. */
export const csv: Format = (opening, list) => {
  if (opening.content.some(line => MANIFEST_LINE.test(line))) return null;
  const lineEnd = opening.lines.length === 1 && opening.lines[0].includes('\r') ? '\r' : '\n';
  const lines = lineEnd === '\n' ? opening.lines : opening.text.split(lineEnd, OPENING_LINES);
  for (const [at, line] of lines.entries()) {
    if (isChecksumLine(line)) return null;
    for (const delimiter of DELIMITERS.filter(character => line.includes(character))) {
      const columns = columnsOf(parse(line, delimiter).data[0]);
      if (!columns) continue;
      const rows = parse(lines.slice(at + 1).join('\n'), delimiter).data;
      const fits = (row: string[]) =>
        columns.checksums.some(({ at }) => checksumOf(row[at]?.trim() ?? ''));
      // A manifest's comment can read like a header.
      const isManifest = columns.headings.length === 2 && opening.content.some(isChecksumLine);
      if (isRemark(line) && (isManifest || !rows.some(fits))) continue;
      return new CsvReader(
        list,
        withFolder(columns, rows),
        lines.slice(0, at + 1),
        delimiter,
        lineEnd
      );
    }
  }
  return null;
};
