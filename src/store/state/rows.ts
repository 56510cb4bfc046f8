import { nameOf, PAGE_SIZE } from '@/engine';
import type { Result, Status } from '@/types';

interface RowBase {
  path: string;
  name: string;
  depth: number;
  /** For a folder, the worst status among what it shows. */
  status: Status;
}

export interface FolderRow extends RowBase {
  kind: 'folder';
  open: boolean;
  /** How many results it shows, at any depth. */
  count: number;
}

export type RowMarks = Pick<Result, 'noCopy' | 'change'>;

export interface FileRow extends RowBase, RowMarks {
  kind: 'file';
  /** For `loadResult`. */
  address: number;
  sameContentAs: string | null;
}

export type Row = FolderRow | FileRow;

/** What rows need of one page of results. The rest is read when a file is opened. */
export interface PageOutline {
  paths: string[];
  statuses: Status[];
  /** Each of those once, so that a filter can pass over the page. */
  distinct: Status[];
  /** By row: the path on the other side that has the same content. */
  partners: Record<number, string>;
  /** By row, for those that have any. */
  marks: Record<number, RowMarks>;
  /** False for the last page of a log, which may grow. */
  final: boolean;
}

/** Consecutive rows, up to the next span's start: a folder's own, or files in it by address. */
export type Span = { start: number } & ({ folder: FolderRow } | { depth: number; files: number[] });

/** The visible rows, of which there may be a million. `rowAt` makes each on demand. */
export interface RowList {
  length: number;
  spans: Span[];
  pages: PageOutline[];
}

function spanAt(spans: Span[], index: number): Span {
  let low = 0;
  for (let high = spans.length - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if (spans[middle].start <= index) low = middle;
    else high = middle - 1;
  }
  return spans[low];
}

export function rowAt({ spans, pages }: RowList, index: number): Row {
  const span = spanAt(spans, index);
  if ('folder' in span) return span.folder;
  const address = span.files[index - span.start];
  const { paths, statuses, partners, marks } = pages[Math.floor(address / PAGE_SIZE)];
  const row = address % PAGE_SIZE;
  return {
    kind: 'file',
    path: paths[row],
    name: nameOf(paths[row]),
    depth: span.depth,
    status: statuses[row],
    address,
    ...marks[row],
    sameContentAs: partners[row] ?? null
  };
}
