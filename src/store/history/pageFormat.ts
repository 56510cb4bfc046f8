import type { Note, Result, Status } from '@/types';

type Figure = number | null;

/** A page by column. Long strings make JSON several times cheaper on Hermes than rows do. */
interface StoredPage {
  paths: string[];
  /** A digit for each result: its place in STATUSES. */
  statuses: string;
  /** For each result its left and right hash, with commas between; '=' repeats the left one. */
  hashes: string;
  /** For each result its left and right size, then time. Empty if neither side is a folder. */
  stamps: Figure[];
  notes: Record<number, Note>;
}

const STATUSES: Status[] = ['match', 'leftOnly', 'rightOnly', 'differ', 'error'];
const DIGITS = Object.fromEntries(STATUSES.map((status, digit) => [status, String(digit)]));

const isStamped = (result: Result) =>
  (result.leftSize ?? result.rightSize ?? result.leftModified ?? result.rightModified) !== null;

export function encodePage(results: Result[]): string {
  const paths = [];
  const statuses = [];
  const hashes = [];
  const stamps = [];
  const notes: StoredPage['notes'] = {};
  const stamped = results.some(isStamped);
  for (let at = 0; at < results.length; at++) {
    const result = results[at];
    const { leftHash, rightHash } = result;
    paths.push(result.path);
    statuses.push(DIGITS[result.status]);
    hashes.push(leftHash ?? '', rightHash === leftHash ? '=' : (rightHash ?? ''));
    if (stamped)
      stamps.push(result.leftSize, result.rightSize, result.leftModified, result.rightModified);
    if (result.note) notes[at] = result.note;
  }
  const page: StoredPage = {
    paths,
    statuses: statuses.join(''),
    hashes: hashes.join(),
    stamps,
    notes
  };
  return JSON.stringify(page);
}

function hashOf(field: string): string | null {
  if (field.length === 64) return field;
  if (field === '') return null;
  throw new Error('A hash is cut short');
}

/** Throws if the page is damaged. */
export function decodePage(text: string): Result[] {
  const { paths, statuses, hashes, stamps, notes } = JSON.parse(text) as StoredPage;
  const fields = hashes.split(',');
  const whole =
    statuses.length === paths.length &&
    fields.length === paths.length * 2 &&
    [0, paths.length * 4].includes(stamps.length);
  if (!whole || /[^0-4]/.test(statuses)) throw new Error('The columns do not agree');
  return paths.map((path, at) => {
    const leftHash = hashOf(fields[at * 2]);
    const right = fields[at * 2 + 1];
    return {
      path,
      status: STATUSES[Number(statuses[at])],
      leftHash,
      rightHash: right === '=' ? leftHash : hashOf(right),
      leftSize: stamps[at * 4] ?? null,
      rightSize: stamps[at * 4 + 1] ?? null,
      leftModified: stamps[at * 4 + 2] ?? null,
      rightModified: stamps[at * 4 + 3] ?? null,
      note: notes[at] ?? null
    };
  });
}
