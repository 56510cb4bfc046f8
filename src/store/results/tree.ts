import { PAGE_SIZE } from '@/engine/log/ref';
import { nameOf, parentOf } from '@/engine/paths';
import { noCounts } from '@/engine/scan/tally';
import { STATUSES_BY_GRAVITY } from '@/engine/verdict';
import type { Counts, Status } from '@/types';

/** What the tree needs of one page of results. The rest is read when a file is opened. */
export interface Outline {
  paths: string[];
  statuses: Status[];
  /** Each of those once, so that a filter can pass over the page. */
  distinct: Status[];
  /** By row: the path on the other side that has the same content. */
  partners: Record<number, string>;
  /** False for the last page of a log, which may grow. */
  final: boolean;
}

export type Filter = 'differences' | 'all' | Status;

const passes = (filter: Filter, status: Status) =>
  filter === 'differences' ? status !== 'match' : filter === 'all' || filter === status;

export const hasRowsFor = (filter: Filter, page: Outline) =>
  page.distinct.some(status => passes(filter, status));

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

export interface FileRow extends RowBase {
  kind: 'file';
  /** For `loadResult`. */
  address: number;
  sameContentAs: string | null;
}

export type Row = FolderRow | FileRow;

export interface Rows {
  length: number;
  at(index: number): Row;
}

/** The folders that hold the first this many results start open. */
const OPEN_FOR = 12;

class Folder {
  /** In path order: subfolders, and the addresses of the files between them. */
  readonly children: (Folder | number[])[] = [];
  readonly counts: Counts = noCounts();
  count = 0;

  constructor(
    readonly path: string,
    readonly parent: Folder | null,
    readonly depth: number,
    readonly startsOpen: boolean
  ) {}
}

/** Consecutive rows: a folder's own, or a run of the files in it. */
interface Span {
  start: number;
  folder: Folder;
  files: number[] | null;
}

/**
 * The results that pass a filter and a search, by folder. Results arrive in path order, so rows
 * are only ever added at the end, and adding a page costs the same however many came before.
 */
export class ResultTree {
  private readonly root = new Folder('', null, -1, true);
  private folder = this.root;
  private page = 0;
  private row = 0;
  private readonly needles: string[];

  constructor(
    private readonly filter: Filter,
    query: string
  ) {
    const needle = query.trim().toLowerCase();
    // A Mac stores accents apart from their letters, and a keyboard types them together.
    this.needles = needle ? [...new Set([needle.normalize('NFC'), needle.normalize('NFD')])] : [];
  }

  /** Takes in the results that are new since the last call, up to `pageCount` pages. */
  extend(pages: Outline[], pageCount: number): void {
    while (this.page < pageCount) {
      if (hasRowsFor(this.filter, pages[this.page])) this.addRows(pages[this.page]);
      // The last page may still grow.
      if (this.page === pageCount - 1) return;
      this.page++;
      this.row = 0;
    }
  }

  rows(pages: Outline[], opened: Record<string, boolean>): Rows {
    const isOpen = (folder: Folder) => opened[folder.path] ?? folder.startsOpen;
    const spans: Span[] = [];
    let length = 0;
    const levels = [{ folder: this.root, next: 0 }];
    while (levels.length > 0) {
      const level = levels[levels.length - 1];
      const child = level.folder.children[level.next++];
      if (child === undefined) {
        levels.pop();
      } else if (child instanceof Folder) {
        spans.push({ start: length++, folder: child, files: null });
        if (isOpen(child)) levels.push({ folder: child, next: 0 });
      } else {
        spans.push({ start: length, folder: level.folder, files: child });
        length += child.length;
      }
    }

    const at = (index: number): Row => {
      const { start, folder, files } = spanAt(spans, index);
      return files
        ? fileRow(pages, files[index - start], folder)
        : folderRow(folder, isOpen(folder));
    };
    return { length, at };
  }

  private addRows({ paths, statuses }: Outline): void {
    let added = noCounts();
    let count = 0;
    for (; this.row < paths.length; this.row++) {
      const status = statuses[this.row];
      if (!passes(this.filter, status)) continue;
      const path = paths[this.row];
      if (this.needles.length > 0 && !this.isFound(path.toLowerCase())) continue;
      const parent = parentOf(path);
      if (parent !== this.folder.path) {
        this.countUpwards(added, count);
        added = noCounts();
        count = 0;
        this.enter(parent);
      }
      added[status]++;
      count++;
      const { children } = this.folder;
      const last = children[children.length - 1];
      const address = this.page * PAGE_SIZE + this.row;
      if (Array.isArray(last)) last.push(address);
      else children.push([address]);
    }
    this.countUpwards(added, count);
  }

  private isFound(path: string): boolean {
    return this.needles.some(needle => path.includes(needle));
  }

  private countUpwards(added: Counts, count: number): void {
    if (count === 0) return;
    for (let folder: Folder | null = this.folder; folder; folder = folder.parent) {
      folder.count += count;
      for (const status of STATUSES_BY_GRAVITY) folder.counts[status] += added[status];
    }
  }

  private enter(path: string): void {
    let { folder } = this;
    while (folder.parent && !path.startsWith(folder.path)) folder = folder.parent;
    while (folder.path !== path) {
      const childPath = path.slice(0, path.indexOf('/', folder.path.length) + 1);
      const child = new Folder(childPath, folder, folder.depth + 1, this.root.count < OPEN_FOR);
      folder.children.push(child);
      folder = child;
    }
    this.folder = folder;
  }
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

function folderRow({ path, depth, counts, count }: Folder, open: boolean): FolderRow {
  const status = STATUSES_BY_GRAVITY.find(candidate => counts[candidate] > 0) ?? 'match';
  // An absolute path's first folder has no name.
  const name = nameOf(path).slice(0, -1) || '/';
  return { kind: 'folder', path, name, depth, status, open, count };
}

function fileRow(pages: Outline[], address: number, folder: Folder): FileRow {
  const { paths, statuses, partners } = pages[Math.floor(address / PAGE_SIZE)];
  const row = address % PAGE_SIZE;
  return {
    kind: 'file',
    path: paths[row],
    name: nameOf(paths[row]),
    depth: folder.depth + 1,
    status: statuses[row],
    address,
    sameContentAs: partners[row] ?? null
  };
}
