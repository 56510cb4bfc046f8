import { algorithmOf } from '@/engine';
import type { Note, Result, Status } from '@/types';

type Figure = number | null;

type Marks = Pick<Result, 'noCopy' | 'change' | 'copies'>;

/** A page by column. Long strings make JSON several times cheaper on Hermes than rows do. */
interface StoredPage {
  paths: string[];
  /** A digit for each result: its place in STATUSES. */
  statuses: string;
  /** With commas between, and nothing for null. */
  leftHashes: string;
  /** Likewise; '=' repeats the left one. */
  rightHashes: string;
  /** For each result its left and right size, then time. Empty if neither side is a folder. */
  stamps: Figure[];
  notes: Record<number, Note>;
  /** Left out if no file was read, as these two are in pages of version 1.0. */
  readTimes?: Figure[];
  /** Like `leftHashes`. */
  heads?: string;
  /** By row: what a review or a search has added. */
  marks?: Record<number, Marks>;
}

const STATUSES: Status[] = ['match', 'leftOnly', 'rightOnly', 'differ', 'error'];
const DIGITS = Object.fromEntries(STATUSES.map((status, digit) => [status, String(digit)]));

/** `flatMap` would take longer than all the rest of encoding a page. */
function stampsOf(results: Result[]): Figure[] {
  const stamps: Figure[] = [];
  for (const { leftSize, rightSize, leftModified, rightModified } of results)
    stamps.push(leftSize, rightSize, leftModified, rightModified);
  return stamps;
}

export function encodePage(results: Result[]): string {
  const notes: StoredPage['notes'] = {};
  let marks: StoredPage['marks'];
  let stamped = false;
  results.forEach((result, at) => {
    if (result.note) notes[at] = result.note;
    const { noCopy, change, copies } = result;
    if (noCopy || change || copies) (marks ??= {})[at] = { noCopy, change, copies };
    stamped ||=
      (result.leftSize ?? result.rightSize ?? result.leftModified ?? result.rightModified) !== null;
  });
  const page: StoredPage = {
    paths: results.map(result => result.path),
    statuses: results.map(result => DIGITS[result.status]).join(''),
    leftHashes: results.map(result => result.leftHash).join(),
    rightHashes: results
      .map(({ leftHash, rightHash }) => (rightHash === leftHash ? '=' : rightHash))
      .join(),
    stamps: stamped ? stampsOf(results) : [],
    notes,
    marks
  };
  if (stamped) page.readTimes = results.map(result => result.readAt ?? null);
  if (stamped && results.some(result => result.head))
    page.heads = results.map(result => result.head).join();
  return JSON.stringify(page);
}

function hashOf(field: string): string | null {
  if (algorithmOf(field)) return field;
  if (field === '') return null;
  throw new Error('A hash is cut short');
}

/** Throws if the page is damaged. */
export function decodePage(text: string): Result[] {
  const { paths, statuses, leftHashes, rightHashes, stamps, notes, readTimes, heads, marks } =
    JSON.parse(text) as StoredPage;
  const lefts = leftHashes.split(',');
  const rights = rightHashes.split(',');
  const headList = heads?.split(',');
  const whole =
    [statuses, lefts, rights, readTimes ?? paths, headList ?? paths].every(
      column => column.length === paths.length
    ) && [0, paths.length * 4].includes(stamps.length);
  if (!whole || /[^0-4]/.test(statuses)) throw new Error('The columns do not agree');
  return paths.map((path, at) => {
    const leftHash = hashOf(lefts[at]);
    const right = rights[at];
    const result: Result = {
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
    if (readTimes?.[at]) result.readAt = readTimes[at];
    if (headList?.[at]) result.head = headList[at];
    return marks ? Object.assign(result, marks[at]) : result;
  });
}
