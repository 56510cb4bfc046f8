import { algorithmNamed, holdsHash } from '../checksum';
import { marksIn } from '../line';
import { addRow, columnsOf } from './columns';
import { isSpacedRemark, lineByLine, tellsOfFile, type Format } from './reader';

const isRule = (line: string) => line.includes('-- ') && /^\s*-{2,} [ -]+$/.test(line);
const isHashCut = (line: string) =>
  (line.includes('... ') || line.includes('… ')) && /[0-9A-F]{8}(\.\.\.|…) /.test(line);

const isFrom7Zip = (headings: string[]) =>
  headings.slice(-2).join() === 'Size,Name' && headings.slice(0, -2).every(algorithmNamed);

const TOTALS = /^([0-9a-f-]+ +)+\d+$/i;
/** What 7-Zip prints around a table when it has read every file. */
const AROUND_TABLE = [
  /^(Folders|Files|Size|Alternate streams( size)?): +\d+$/i,
  /^[\w-]+ +for (data|data and names|streams and names): +[0-9a-f-]+$/i,
  /^(Everything is Ok|Scanning)$/,
  /^(7-Zip|p7zip|\d\d-bit|\d+ (folder|file)s?,)( |$)/
];

/** Columns padded with spaces under a ruled header, as PowerShell and `7z h` print them. */
export const paddedTable: Format = ({ lines }, list) => {
  const ruleAt = lines.findIndex(isRule);
  const columns = ruleAt > 0 && columnsOf(lines[ruleAt - 1].trim().split(/\s+/));
  if (!columns || lines.slice(0, ruleAt).some(holdsHash)) return null;
  // Only the path can hold spaces.
  const cells = columns.headings.map((_, at) =>
    at === columns.path ? '(\\S(?:.*\\S)?)' : '(\\S+)'
  );
  const row = new RegExp(`^${cells.join('\\s+')}$`);
  const header = columns.headings.join();
  const isHeader = (line: string) => line.trim().split(/\s+/).join() === header;
  const is7Zip = isFrom7Zip(columns.headings);
  // 7-Zip lists a folder with neither hash nor size.
  const folderIndent = ' '.repeat(lines[ruleAt].trimEnd().lastIndexOf(' '));
  let previous = '';
  let inside = false;
  list.ifUnmatched = 'maybeExtraColumn';

  const readRow = (line: string, text: string): void => {
    if (is7Zip && line.startsWith(folderIndent)) return;
    if (text[0] === '#' && marksIn(text).length > 0) return;
    if (text.endsWith('...') || text.endsWith('…') || isHashCut(text))
      return list.addBadLine('shortened', line);
    const parts = row.exec(text);
    if (parts) addRow(list, columns, parts.slice(1));
    else list.addBadLine('malformed', line);
  };

  function isAboutNoFile(text: string): boolean {
    if (list.line <= ruleAt) return !tellsOfFile(text);
    if (isHeader(text) || isSpacedRemark(text)) return true;
    if (!is7Zip) return false;
    return (isRule(previous) && TOTALS.test(text)) || AROUND_TABLE.some(form => form.test(text));
  }

  return lineByLine(list, line => {
    const text = line.trim();
    if (text === '') return;
    // A rule under a header opens a table. Any other closes it.
    if (isRule(line)) inside = isHeader(previous);
    else if (inside) readRow(line, text);
    else if (!isAboutNoFile(text)) list.addBadLine('malformed', line);
    previous = line;
  });
};
