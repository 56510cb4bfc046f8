import type { SkipReason } from '@/types';
import type { JobControl } from '../core/control';
import { faultOf, JobError } from '../core/errors';
import { BATCH_SIZE, MAX_DEPTH, MAX_ENTRIES, MAX_LINE_BYTES } from '../core/limits';
import { PathList } from '../core/pathList';
import { utf8 } from '../files/text';
import { formatLine } from '../manifest/line';
import { Queue } from '../util/queue';
import type { Cursor } from '../util/sorting';
import { newEntry, type Entries, type Entry, type Source } from './entry';
import { listFolder, type ListingRules } from './listing';

/** Sibling folders listed ahead of the walk, which hides a slow provider's delay. */
const LIST_AHEAD = 8;

type PendingListing = Promise<Cursor<Entry> | SkipReason | null>;

/** What a walk sees besides its entries. */
interface Seen {
  entries: number;
  emptyFolders: PathList;
}

/** A folder that the walk is inside. */
class Level {
  private readonly upcoming = new Queue<Entry>();
  private readonly listings = new Map<Entry, PendingListing>();
  private lastKey = '';

  constructor(
    private readonly next: Cursor<Entry>,
    private readonly rules: ListingRules
  ) {}

  /** Moves entries to `batch` until it is full, a subfolder is next, or the folder ends. */
  advance(batch: Entry[]): [Entry, PendingListing] | 'full' | 'end' {
    this.lookAhead();
    for (let entry; (entry = this.upcoming.peek());) {
      this.upcoming.drop();
      const listing = this.listings.get(entry);
      if (listing) {
        this.listings.delete(entry);
        return [entry, listing];
      }
      batch.push(entry);
    }
    this.lookAhead();
    return this.upcoming.length > 0 ? 'full' : 'end';
  }

  private lookAhead(): void {
    while (this.upcoming.length < BATCH_SIZE && this.listings.size < LIST_AHEAD) {
      const entry = this.next();
      if (!entry) return;
      // Namesakes are all errors, and one result speaks for them.
      if (entry.key === this.lastKey) continue;
      this.lastKey = entry.key;
      if (!fitsALine(entry.path)) throw refusal('tooDeep', this.rules);
      this.upcoming.push(entry);
      if (entry.uri !== null && !entry.cause && !entry.leftOut && entry.path.endsWith('/')) {
        this.listings.set(entry, listFolder(entry, entry.uri, this.rules).catch(faultOf));
      }
    }
  }
}

const fitsALine = (path: string) =>
  path.length < MAX_LINE_BYTES / 4 ||
  utf8(formatLine('0'.repeat(64), path)).length < MAX_LINE_BYTES;

const refusal = (kind: 'tooDeep' | 'tooManyEntries' | 'unreadable', { root }: ListingRules) =>
  new JobError({ kind, name: root.ref.displayName });

async function* walk(rules: ListingRules, control: JobControl, seen: Seen): Entries {
  const { root } = rules;
  const top = await listFolder(newEntry('', ''), root.ref.uri, rules).catch(faultOf);
  if (top === null) return;
  if (typeof top === 'string') {
    await control.proceed();
    await root.assertPresent();
    throw refusal('unreadable', rules);
  }

  const levels = [new Level(top, rules)];
  let count = 0;
  while (levels.length > 0) {
    await control.proceed();
    const batch: Entry[] = [];
    const stop = levels[levels.length - 1].advance(batch);
    count += batch.length;
    if (count > MAX_ENTRIES) throw refusal('tooManyEntries', rules);
    for (const entry of batch) if (!entry.leftOut) seen.entries++;
    if (batch.length > 0) yield batch;
    if (stop === 'end') levels.pop();
    if (typeof stop === 'string') continue;

    if (levels.length > MAX_DEPTH) throw refusal('tooDeep', rules);
    const [folder, pending] = stop;
    const listing = await pending;
    if (listing === null) {
      // A provider may list a folder that it cannot read as empty, so the user gets to see these.
      if (!rules.own.isOutside(folder.path)) seen.emptyFolders.add(folder.path);
    } else if (typeof listing === 'string') {
      await control.proceed();
      await root.assertPresent();
      seen.entries++;
      yield [{ ...folder, cause: listing }];
    } else {
      levels.push(new Level(listing, rules));
    }
  }
}

export function folderSource(rules: ListingRules, control: JobControl): Source {
  let first: Seen | undefined;
  return {
    entries() {
      const seen = { entries: 0, emptyFolders: new PathList() };
      first ??= seen;
      return walk(rules, control, seen);
    },
    get walked() {
      return first?.entries;
    },
    size: null,
    badLines: 0,
    notices: () =>
      first?.emptyFolders.count
        ? [
            {
              kind: 'emptyFolders',
              side: rules.onlySide ? null : rules.side,
              ...first.emptyFolders.summary
            }
          ]
        : [],
    release: () => {}
  };
}
