import type { Filters, SideName } from '@/types';
import { Stopped } from '../core/control';
import { faultOf } from '../core/errors';
import type { Child } from '../core/ports';
import { sortKey } from '../util/paths';
import { BLOCK_SIZE, byKey, cursorOver, mergeBlocks, type Cursor } from '../util/sorting';
import { yieldToUi } from '../util/yieldToUi';
import { newEntry, type Entry } from './entry';
import { applyFilters } from './filters';
import { mayBeOlderManifest } from './olderManifests';
import type { OwnManifests } from './ownManifests';
import type { Root } from './root';

export interface ListingRules {
  root: Root;
  filters: Filters;
  own: OwnManifests;
  /** For its notices, which name no side where the user sees only one. */
  side: SideName;
  onlySide?: boolean;
  /** Leaves out more than the filters do. */
  skips?(path: string): boolean;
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
  } else if (child.fault) {
    entry.cause = child.fault;
  } else if (child.kind === 'special') {
    entry.cause = 'special';
  } else if (child.kind === 'file') {
    entry.size = child.size;
    entry.modified = child.modified;
    if (child.hash) {
      entry.hash = child.hash;
      entry.readAt = Date.now();
    }
  }
  return entry;
}

class Listing {
  readonly blocks: Cursor<Entry>[] = [];
  readonly ownCandidates: [Entry, Child][] = [];
  private readonly byName = new Map<string, Entry>();

  constructor(
    private readonly folder: Entry,
    private readonly rules: ListingRules
  ) {}

  addBlock(children: Child[]): void {
    const { own, filters, skips } = this.rules;
    const entries = children.map(child => {
      const name = segmentFor(child.name);
      const entry = entryOf(child, name, this.folder);
      const namesake = this.byName.get(name);
      if (namesake) namesake.cause = entry.cause = 'duplicateName';
      this.byName.set(name, entry);
      applyFilters(entry, filters);
      if (skips?.(entry.path)) entry.leftOut = 'outside';
      if (entry.cause || child.kind !== 'file') return entry;
      if (own.isCandidate(child, entry.path)) this.ownCandidates.push([entry, child]);
      if (own.isOutside(entry.path)) entry.leftOut ??= 'outside';
      return entry;
    });
    this.blocks.push(cursorOver(entries.sort(byKey)));
  }
}

/** A folder's children in path order, or null if it has none. A subfolder sorts as `name/`, where its files belong. */
export async function listFolder(
  folder: Entry,
  uri: string,
  rules: ListingRules
): Promise<Cursor<Entry> | null> {
  const { root, own } = rules;
  const children = await root.storage.list(uri);
  if (children.length === 0) return null;
  if (folder.path === '') own.noteTop(children);
  const listing = new Listing(folder, rules);
  for (let start = 0; start < children.length; start += BLOCK_SIZE) {
    if (start > 0) await yieldToUi();
    listing.addBlock(children.slice(start, start + BLOCK_SIZE));
  }
  for (const [entry, child] of listing.ownCandidates) {
    if (entry.cause) continue;
    try {
      const leftOut = await own.judge(child);
      if (leftOut === 'own' || !entry.leftOut) entry.leftOut = leftOut;
    } catch (error) {
      if (error instanceof Stopped) throw error;
      entry.cause = faultOf(error);
    }
  }
  if (folder.path === '') {
    const unsettled = listing.ownCandidates.filter(
      ([entry]) => !entry.cause && !entry.leftOut && mayBeOlderManifest(entry.path)
    );
    const older = await own.older(unsettled.map(([, child]) => child));
    for (const [entry, child] of unsettled) if (older.has(child.name)) entry.leftOut = 'manifest';
  }
  return mergeBlocks(listing.blocks);
}
