import { holdsHash } from '../checksum';
import { addRow, columnsOf } from './columns';
import { lineByLine, type Format } from './reader';

const isRule = (line: string) => line.includes('-- ') && /^\s*-{2,} [ -]+$/.test(line);
const isHashCut = (line: string) =>
  (line.includes('... ') || line.includes('… ')) && /[0-9A-F]{8}(\.\.\.|…) /.test(line);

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
  let previous = '';
  let inside = false;
  list.ifUnmatched = 'maybeExtraColumn';

  const readRow = (line: string): void => {
    const text = line.trim();
    // 7-Zip lists a folder with no hash.
    if (text === '' || (line.startsWith(' '.repeat(8)) && !holdsHash(text))) return;
    if (text.endsWith('...') || text.endsWith('…') || isHashCut(text))
      return list.addBadLine('shortened', line);
    const parts = row.exec(text);
    if (parts) addRow(list, columns, parts.slice(1));
    else list.addBadLine('malformed', line);
  };

  return lineByLine(list, line => {
    // A rule under a header opens a table. Any other closes it, and totals follow.
    if (isRule(line)) inside = previous.trim().split(/\s+/).join() === header;
    else if (inside) readRow(line);
    previous = line;
  });
};
