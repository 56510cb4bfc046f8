import type { FileRef, Filters } from '@/types';
import { faultOf } from '../core/errors';
import type { Child, Stamp } from '../core/ports';
import { isSameFile } from '../files/compare';
import { sortKey } from '../util/paths';
import { BLOCK_SIZE, byKey, cursorOver, mergeBlocks, type Cursor } from '../util/sorting';
import { yieldToUi } from '../util/yieldToUi';
import { newEntry, type Entry } from './entry';
import { applyFilters } from './filters';
import type { Root } from './root';

export interface ListingRules {
  root: Root;
  filters: Filters;
  /** The job's own manifest, to leave out if it lies in the folder. */
  own: (FileRef & Partial<Stamp>) | null;
}

const LONE_SURROGATE = /[\ud800-\udbff](?![\udc00-\udfff])|(^|[^\ud800-\udbff])[\udc00-\udfff]/;
const NOT_A_SEGMENT = /^\.{0,2}$|[/\0]/;

/** Alters a name that could pose as a path: a look-alike stands in for `/`. */
function segmentFor(name: string): string {
  if (!NOT_A_SEGMENT.test(name)) return name;
  return name.includes('/') ? name.replace(/\//g, '∕') : `${name}\ufffd`;
}

function entryOf(child: Child, name: string, parent: Entry): Entry {
  const segment = child.kind === 'folder' ? `${name}/` : name;
  const segmentKey = sortKey(segment);
  const path = parent.path + segment;
  const plain = segmentKey === segment;
  const entry = newEntry(
    plain && parent.key === parent.path ? path : parent.key + segmentKey,
    path
  );
  entry.uri = child.uri;
  if (name !== child.name || child.kind === 'badName' || (!plain && LONE_SURROGATE.test(name))) {
    entry.cause = 'badName';
  } else if (child.kind === 'special') {
    entry.cause = 'special';
  } else if (child.kind === 'file') {
    entry.size = child.size;
    entry.modified = child.modified;
  }
  return entry;
}

function mayBeOwn(child: Child, own: ListingRules['own']): boolean {
  if (!own || child.kind !== 'file') return false;
  // The stamp finds it under another name, as when it was reached through a link or a descriptor.
  const sameStamp =
    child.modified !== null && child.modified === own.modified && child.size === own.size;
  return sameStamp || child.name === own.displayName;
}

class Listing {
  readonly blocks: Cursor<Entry>[] = [];
  readonly ownCandidates: [Entry, string][] = [];
  private readonly byName = new Map<string, Entry>();

  constructor(
    private readonly folder: Entry,
    private readonly rules: ListingRules
  ) {}

  addBlock(children: Child[]): void {
    const entries = children.map(child => {
      const name = segmentFor(child.name);
      const entry = entryOf(child, name, this.folder);
      const namesake = this.byName.get(name);
      if (namesake) namesake.cause = entry.cause = 'duplicateName';
      this.byName.set(name, entry);
      applyFilters(entry, this.rules.filters);
      if (!entry.cause && mayBeOwn(child, this.rules.own))
        this.ownCandidates.push([entry, child.uri]);
      return entry;
    });
    this.blocks.push(cursorOver(entries.sort(byKey)));
  }
}

/** A folder's children in path order. A subfolder sorts as `name/`, where its files belong. */
export async function listFolder(
  folder: Entry,
  uri: string,
  rules: ListingRules
): Promise<Cursor<Entry>> {
  const { root, own } = rules;
  const children = await root.storage.list(uri);
  const listing = new Listing(folder, rules);
  for (let start = 0; start < children.length; start += BLOCK_SIZE) {
    if (start > 0) await yieldToUi();
    listing.addBlock(children.slice(start, start + BLOCK_SIZE));
  }
  for (const [entry, candidate] of listing.ownCandidates) {
    if (!own || entry.cause) continue;
    try {
      if (await isSameFile(root.storage, candidate, own.uri)) entry.leftOut = 'own';
    } catch (error) {
      entry.cause = faultOf(error);
    }
  }
  return mergeBlocks(listing.blocks);
}
