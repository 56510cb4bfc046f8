import type { Note, Result, Status } from '@/types';
import type { Entry } from '../sides/entry';
import type { Pair } from '../sides/merge';

/** What one kind of job wants of a path that is free of errors. */
export interface Plan {
  /** Whether the result needs the hash of one of its entries. */
  needs(entry: Entry, pair: Pair): boolean;
  /** The status of a path that both sides have, once the needed hashes are in. */
  judge(left: Entry, right: Entry): Status;
  /** Puts another job's result in this job's terms. */
  adaptBorrowed?(result: Result): Result;
  /** Whether another job's result serves whatever its age, as it decides nothing. */
  acceptsOld?(old: Result, pair: Pair): boolean;
  logged?(result: Result, page: number): void;
  /** The most results on a page, where that is under PAGE_SIZE. */
  pageSize?: number;
  /** The heads of the left side's files are logged, for a later search for their copies. */
  keepsHeads?: boolean;
  /** The job's record names its first unread files. */
  listsSkips?: boolean;
  /** Making the plan took a listing of both sides, so totals do not get another. */
  hasListed?: boolean;
}

/** The right side decides, because no filter may drop a line from a manifest being extended. */
export const leftOutOf = ({ left, right }: Pair) =>
  left && (left.leftOut === 'own' || !right) ? left.leftOut : right && right.leftOut;

export const isSound = (pair: Pair) => !pair.left?.cause && !pair.right?.cause && !leftOutOf(pair);

/** Whether the job hashes this file, in this attempt or an earlier one. */
export const isHashed = (
  plan: Plan,
  entry: Entry | null,
  pair: Pair
): entry is Entry & { uri: string } =>
  entry !== null && entry.uri !== null && isSound(pair) && plan.needs(entry, pair);

function failureNote({ left, right }: Pair): Note | null {
  if (left?.cause) return { kind: 'failed', side: 'left', cause: left.cause };
  return right?.cause ? { kind: 'failed', side: 'right', cause: right.cause } : null;
}

export function resultOf(plan: Plan, pair: Pair): Result {
  const { path, left, right } = pair;
  const note = failureNote(pair);
  const result: Result = {
    path,
    status: note ? 'error' : !right ? 'leftOnly' : !left ? 'rightOnly' : plan.judge(left, right),
    leftHash: left && left.hash,
    rightHash: right && right.hash,
    leftSize: left && left.size,
    rightSize: right && right.size,
    leftModified: left && left.modified,
    rightModified: right && right.modified,
    note
  };
  if (left?.readAt || right?.readAt) {
    result.readAt = Math.min(left?.readAt ?? Infinity, right?.readAt ?? Infinity);
    if (left?.head) result.head = left.head;
  }
  return result;
}
