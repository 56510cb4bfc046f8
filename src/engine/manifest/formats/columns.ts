import { algorithmHinted, algorithmNamed, checksumOf, isChecked, type Checksum } from '../checksum';
import type { ChecksumList } from '../list';
import { isSpacedRemark, sizeOf } from './reader';

/** Where a table has what. A column that it lacks is -1. */
export interface Columns {
  headings: string[];
  path: number;
  /** The folder that `path` lies in. */
  folder: number;
  /** A bare file name beside `path`. */
  name: number;
  size: number;
  algorithm: number;
  /** How another tool's check of the file went. */
  status: number;
  /** The path's heading once more, as with two tables side by side. */
  secondPath: number;
  /** `isLoose`: the heading only mentions a checksum, as "Expected MD5" and "Hash date" both do. */
  checksums: { at: number; algorithm: string | undefined; isLoose: boolean }[];
}

// Headings in English and French, as `plainWord` gives them. The better of two comes first.
const PATHS = [
  /^(rel(ative)?(file)?path|cheminrelatif)$/,
  /^((full|absolute)?(file)?path(name)?|fullname|chemin(complet|dacces|dufichier)?)$/
];
const NAMES = [/^(files?|filename|fichier|nomd[eu]fichier)$/, /^(name|nom)$/];
const FOLDERS = [/^((folder|directory|dir)(name|path)?|dossier|repertoire)$/];
// A bare "size" may be in any unit, and a wrong size would call a good file different.
const SIZES = [/^((file)?(size|length)(in)?|taille(en)?)?(bytes|octets)$/];
const ALGORITHMS = [/^((hash|checksum|digest)?algo(rithme?)?|(hash|checksum)type)$/];
const STATUSES = [/^(verify|verification|check)?(status|result)$|^(verification|statut|resultat)$/];
const CHECKSUM =
  /^(?:file)?(.*?)(?:checksum|hash|digest|sum|empreinte|sommedecontrole)(.*?)(?:value|hex)?$/;
const MENTIONS_ALGORITHM = /sha(2?256|2?512|1)|md5|xxh(ash)?64([bl]e)?/;
const MENTIONS_CHECKSUM =
  /hash|checksum|digest|empreinte|expected|actual|computed|calcul|attendu|source|destination/;

const FAILURE =
  /^\s*((hash|checksum|verification|copy) )?(fail|mismatch|corrupt|differ|error|erreur|[ée]chec)/i;
const TOTAL = /^((grand )?totals?|totaux) ?:?/i;
const AMOUNT = /^[\d\s.,]*[([]?([kmgt]?i?[bo]|bytes|octets|files|fichiers|hex)?[)\]]?$/i;

const plainWord = (heading: string) =>
  heading
    .slice(0, 100)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

function checksumColumn(heading: string, at: number): Columns['checksums'] {
  const word = plainWord(heading);
  const label = CHECKSUM.exec(word)?.slice(1).join('');
  const algorithm = algorithmNamed(word.replace(/^file|hex$/g, '')) ?? algorithmNamed(label ?? '');
  if (algorithm || label === '') return [{ at, algorithm, isLoose: false }];
  const parts = [...heading.split(/[\s_()]+/, 10), MENTIONS_ALGORITHM.exec(word)?.[0] ?? ''];
  const mentioned = parts.map(algorithmHinted).find(Boolean);
  return mentioned || MENTIONS_CHECKSUM.test(word)
    ? [{ at, algorithm: mentioned, isLoose: true }]
    : [];
}

/** Null unless the headings name a path and a checksum. */
export function columnsOf(headings: string[]): Columns | null {
  const words = headings.map(plainWord);
  const find = (forms: RegExp[]) =>
    forms.map(form => words.findIndex(word => form.test(word))).find(at => at >= 0) ?? -1;
  const [path, name] = [find(PATHS), find(NAMES)];
  if (path < 0 && name < 0) return null;
  const checksums = headings.flatMap(checksumColumn);
  // A title may mention an algorithm, but hardly twice as "Source MD5" and "Copy MD5" do.
  const isPair = checksums.filter(({ algorithm }) => algorithm).length > 1;
  if (!isPair && checksums.every(({ isLoose }) => isLoose)) return null;
  const place =
    path < 0 ? { path: name, folder: find(FOLDERS), name: -1 } : { path, folder: -1, name };
  return {
    headings,
    ...place,
    size: find(SIZES),
    algorithm: find(ALGORITHMS),
    status: find(STATUSES),
    secondPath: words.indexOf(words[place.path], place.path + 1),
    checksums
  };
}

const endsInSeparator = (path: string) => path.endsWith('/') || path.endsWith('\\');

function joinPath(folder: string, name: string): string {
  if (folder === '' || name === '') return name;
  // The added separator would hide that the others come from Windows.
  const start = folder.includes('/') ? folder : folder.replace(/\\/g, '/');
  return endsInSeparator(start) ? start + name : `${start}/${name}`;
}

// Spreadsheets keep a cell from becoming a number with `'` or `="…"`.
const unwrapped = (cell: string) => cell.trim().replace(/^(?:'|="|0x)(\w*)"?$/, '$1');

const LIKE_HASH = /^(?!\d{1,20}$)[0-9a-f]{16,}$/i;

// Where lists were joined, a byte order mark may stand before the first cell's quotes.
const isHeader = ({ headings }: Columns, cells: string[]) =>
  headings.every((heading, at) => plainWord(heading) === plainWord(cells[at] ?? ''));

/** Whether a row with no checksum is empty, a comment, or one of units or totals. */
function isAside(columns: Columns, cells: string[]): boolean {
  const filled = cells.map(cell => cell.trim()).filter(Boolean);
  const name = cells[columns.path]?.trim() || cells[columns.name]?.trim();
  if (filled.length === 1 && cells[0][0] === '#')
    return !name || (cells.length === 1 && (isSpacedRemark(name) || name.startsWith('#TYPE ')));
  if (name && (filled.length === 1 || name.replace(TOTAL, '') !== '')) return false;
  if (filled.length > 0 && cells.length < columns.headings.length) return false;
  const folder = cells[columns.folder]?.trim();
  return filled.every(cell => (!name && cell === folder) || AMOUNT.test(cell.replace(TOTAL, '')));
}

/** Adds one row of a table to a list. A row that is about no file adds nothing. */
export function addRow(list: ChecksumList, columns: Columns, cells: string[]): void {
  const name = cells[columns.path] ?? '';
  const path = columns.folder < 0 ? name : joinPath(cells[columns.folder] ?? '', name);
  // A separator in a name that was not quoted moves every cell after it.
  if (
    cells.length > columns.headings.length &&
    cells.slice(columns.headings.length).join('').trim()
  )
    return list.addBadLine('badRow', cells.join());
  if (name.includes(columns.headings[columns.path]) && isHeader(columns, cells)) return;
  if (columns.secondPath >= 0 && (cells[columns.secondPath] || name) !== name)
    return list.addBadLine('badRow', cells.join());

  const label = columns.algorithm < 0 ? undefined : cells[columns.algorithm];
  const named = label ? algorithmNamed(label) : undefined;
  const checksums: Checksum[] = [];
  for (let column = 0; column < columns.checksums.length; column++) {
    const { at, algorithm = named, isLoose } = columns.checksums[column];
    const cell = cells[at];
    if (!cell?.trim() || (isLoose && !LIKE_HASH.test(unwrapped(cell)))) continue;
    const checksum = checksumOf(cell, algorithm) ?? checksumOf(unwrapped(cell), algorithm);
    if (checksum === null || (label && !algorithm))
      return list.addBadLine('badChecksum', cells.join());
    list.namesAlgorithm ||= algorithm !== undefined && isChecked(algorithm);
    checksums.push(checksum);
  }
  if (columns.status >= 0 && FAILURE.test(cells[columns.status] ?? ''))
    checksums.push('failedInList');
  if (checksums.length === 0) {
    if (endsInSeparator(path) || isAside(columns, cells)) return;
    if (path === '' || cells.join('').trim() === name.trim())
      return list.addBadLine('malformed', cells.join());
  }
  list.add(path, checksums, columns.size < 0 ? null : sizeOf(cells[columns.size]));
}
