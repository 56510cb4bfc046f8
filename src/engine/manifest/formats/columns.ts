import { algorithmNamed, checksumOf, holdsHash } from '../checksum';
import type { ChecksumList } from '../list';
import { sizeOf } from './reader';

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
  checksums: { at: number; algorithm: string | undefined }[];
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
const CHECKSUM =
  /^(?:file)?(.*?)(?:checksum|hash|digest|sum|empreinte|sommedecontrole)(.*?)(?:value|hex)?$/;

/** What a row of units or totals has for a name. */
const ASIDE = /^(((grand )?totals?|totaux) ?:?)?$/i;

const plainWord = (heading: string) =>
  heading
    .slice(0, 100)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

function checksumColumn(word: string, at: number): Columns['checksums'] {
  const label = CHECKSUM.exec(word)?.slice(1).join('');
  const algorithm = algorithmNamed(word.replace(/^file|hex$/g, '')) ?? algorithmNamed(label ?? '');
  return algorithm || label === '' ? [{ at, algorithm }] : [];
}

/** Null unless the headings name a path and a checksum. */
export function columnsOf(headings: string[]): Columns | null {
  const words = headings.map(plainWord);
  const find = (forms: RegExp[]) =>
    forms.map(form => words.findIndex(word => form.test(word))).find(at => at >= 0) ?? -1;
  const [path, name] = [find(PATHS), find(NAMES)];
  if (path < 0 && name < 0) return null;
  const checksums = words.flatMap(checksumColumn);
  if (checksums.length === 0) return null;
  const place =
    path < 0 ? { path: name, folder: find(FOLDERS), name: -1 } : { path, folder: -1, name };
  return { headings, ...place, size: find(SIZES), algorithm: find(ALGORITHMS), checksums };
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

  const label = columns.algorithm < 0 ? undefined : cells[columns.algorithm];
  const named = label ? algorithmNamed(label) : undefined;
  const checksums = [];
  for (let column = 0; column < columns.checksums.length; column++) {
    const { at, algorithm = named } = columns.checksums[column];
    const cell = cells[at];
    if (!cell?.trim()) continue;
    if (name.includes(columns.headings[columns.path]) && cell.includes(columns.headings[at]))
      return;
    const checksum = checksumOf(cell, algorithm) ?? checksumOf(unwrapped(cell), algorithm);
    if (checksum === null || (label && !algorithm))
      return list.addBadLine('badChecksum', cells.join());
    checksums.push(checksum);
  }
  if (checksums.length === 0) {
    const text = cells.join('').trim();
    if (text === '' || text[0] === '#' || endsInSeparator(path)) return;
    const isAside = ASIDE.test(name.trim()) && cells.length >= columns.headings.length;
    if (isAside && !holdsHash(cells.join())) return;
    if (path === '' || text === name.trim()) return list.addBadLine('malformed', cells.join());
  }
  list.add(path, checksums, columns.size < 0 ? null : sizeOf(cells[columns.size]));
}
