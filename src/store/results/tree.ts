import { isGone, nameOf, noCounts, PAGE_SIZE, parentOf, STATUSES_BY_GRAVITY } from '@/engine';
import type { Counts, Status } from '@/types';
import type { Filter, Results } from '../state/results';
import type { FolderRow, PageOutline, RowList, RowMarks, Span } from '../state/rows';

function passes(filter: Filter, status: Status, marks?: RowMarks): boolean {
  if (filter === 'differences') return status !== 'match';
  if (filter === 'noCopy') return marks?.noCopy !== undefined;
  if (filter === 'gone') return isGone({ status, ...marks });
  return filter === 'all' || filter === status || filter === marks?.change?.kind;
}

const hasRowsFor = (filter: Filter, { distinct, marks }: PageOutline) =>
  distinct.some(status => passes(filter, status)) || Object.keys(marks).length > 0;

/** The folders that hold the first this many results start open. */
const OPEN_FOR = 12;

class Folder {
  /** In path order: subfolders, and the addresses of the files between them. */
  readonly children: (Folder | number[])[] = [];
  readonly counts: Counts = noCounts();
  count = 0;
  private row: FolderRow | null = null;

  constructor(
    readonly path: string,
    readonly parent: Folder | null,
    readonly depth: number,
    readonly startsOpen: boolean
  ) {}

  toRow(open: boolean): FolderRow {
    const { path, depth, counts, count } = this;
    if (this.row?.count === count && this.row.open === open) return this.row;
    const status = STATUSES_BY_GRAVITY.find(candidate => counts[candidate] > 0) ?? 'match';
    // An absolute path's first folder has no name.
    const name = nameOf(path).slice(0, -1) || '/';
    return (this.row = { kind: 'folder', path, name, depth, status, open, count });
  }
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

  constructor(readonly view: Results['view']) {
    const needle = view.query.trim().toLowerCase();
    // A Mac stores accents apart from their letters, and a keyboard types them together.
    this.needles = needle ? [...new Set([needle.normalize('NFC'), needle.normalize('NFD')])] : [];
  }

  hasAll(pages: PageOutline[]): boolean {
    return this.page >= pages.length - 1 && this.row >= (pages[this.page]?.paths.length ?? 0);
  }

  /** Takes in the results that are new since the last call, from `most` pages that have rows. */
  extend(pages: PageOutline[], most: number): void {
    for (let taken = 0; taken < most && this.page < pages.length;) {
      const page = pages[this.page];
      if (hasRowsFor(this.view.filter, page)) {
        this.addRows(page);
        taken++;
      }
      this.row = page.paths.length;
      // The last page may still grow.
      if (this.page === pages.length - 1) return;
      this.page++;
      this.row = 0;
    }
  }

  rows(pages: PageOutline[], opened: Record<string, boolean>): RowList {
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
        spans.push({ start: length++, folder: child.toRow(isOpen(child)) });
        if (isOpen(child)) levels.push({ folder: child, next: 0 });
      } else {
        spans.push({ start: length, depth: level.folder.depth + 1, files: child });
        length += child.length;
      }
    }
    return { length, spans, pages };
  }

  private addRows({ paths, statuses, marks }: PageOutline): void {
    const { filter } = this.view;
    let added = noCounts();
    let count = 0;
    for (; this.row < paths.length; this.row++) {
      const status = statuses[this.row];
      if (!passes(filter, status, marks[this.row])) continue;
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
