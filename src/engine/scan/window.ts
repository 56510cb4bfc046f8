import type { Cause } from '@/types';
import { faultOf } from '../failure';
import { DriveLanes, type Read } from '../hashing/lanes';
import { CHUNK_BYTES, type Digest, type Hasher } from '../ports';
import { Queue } from '../queue';
import type { Entry } from '../sides/entry';
import type { Pair } from '../sides/merge';
import type { Sides } from '../sides/open';
import type { Root } from '../sides/root';
import { isHashed, type Plan } from './plan';
import { Workload } from './workload';

/** How many paths may be in hand while one long video holds up the results. */
const LOOK_AHEAD = 20_000;

interface Task {
  pair: Pair;
  position: number;
  unread: number;
}

interface FileRead extends Read {
  task: Task;
  entry: Entry;
  root: Root;
}

export interface WindowListener {
  changed(): void;
  failed(error: unknown): void;
}

/** The paths between the merge and the log. They are hashed in any order and leave in path order. */
export class HashWindow {
  /** Counts the hashes of earlier runs too. */
  readonly done = new Workload();
  /** Read in this run. */
  bytesRead = 0;
  filesRead = 0;
  private readonly tasks = new Queue<Task>();
  private readonly drives = new Map<string, DriveLanes<FileRead>>();
  private admitted = 0;
  private lastWanted = Infinity;

  constructor(
    private readonly hasher: Hasher,
    private readonly plan: Plan,
    private readonly sides: Sides,
    private readonly listener: WindowListener
  ) {}

  get isFull(): boolean {
    return this.tasks.length >= LOOK_AHEAD && this.lastWanted === Infinity;
  }

  /** The path that the results are waiting for; undefined if none is wanted any more. */
  get nextPath(): string | undefined {
    const task = this.tasks.peek();
    return task && task.position <= this.lastWanted ? task.pair.path : undefined;
  }

  get hasReady(): boolean {
    return this.tasks.peek()?.unread === 0;
  }

  admit(pairs: Pair[]): void {
    const { left, right } = this.sides;
    for (const pair of pairs) {
      const task = { pair, position: this.admitted++, unread: 0 };
      if (left.root) this.want(task, pair.left, left.root);
      if (right.root) this.want(task, pair.right, right.root);
      this.tasks.push(task);
    }
    this.drives.forEach(lanes => lanes.pump());
  }

  takeReady(): Pair | undefined {
    const task = this.tasks.peek();
    if (!task || task.unread > 0) return undefined;
    this.tasks.drop();
    return task.pair;
  }

  /** Finishes the paths in flight on the slowest drive. Work past them could not be logged. */
  windDown(): void {
    if (this.lastWanted !== Infinity) return;
    const reaches = [...this.drives.values()].map(lanes => lanes.reach);
    this.stopAfter(Math.min(this.admitted - 1, ...reaches));
  }

  abort(): void {
    this.stopAfter(-1);
  }

  private stopAfter(position: number): void {
    this.lastWanted = position;
    this.drives.forEach(lanes => lanes.stopAfter(position));
  }

  private want(task: Task, entry: Entry | null, root: Root): void {
    if (!isHashed(this.plan, entry, task.pair)) return;
    const { uri, size, hash } = entry;
    if (hash !== null) return this.done.addReading(root.drive, size ?? 0, 1);
    task.unread++;
    this.lanesOf(root.drive).add({ uri, size, position: task.position, task, entry, root });
  }

  private lanesOf(drive: string): DriveLanes<FileRead> {
    let lanes = this.drives.get(drive);
    if (!lanes) {
      lanes = new DriveLanes<FileRead>(this.hasher, {
        digested: (read, digest) => this.digested(read, digest),
        advanced: (bytes, files) => {
          this.bytesRead += bytes;
          this.filesRead += files;
          this.done.addReading(drive, bytes, files);
          this.listener.changed();
        },
        failed: error => this.listener.failed(error)
      });
      this.drives.set(drive, lanes);
    }
    return lanes;
  }

  private digested(read: FileRead, digest: Digest): void {
    // One chunk of the listed size is one read, so it is the file as it was at one moment.
    if ('hash' in digest && digest.bytes === read.size && digest.bytes <= CHUNK_BYTES) {
      return settle(read, digest, null);
    }
    doubt(read, digest).then(
      cause => {
        settle(read, digest, cause);
        this.listener.changed();
      },
      error => this.listener.failed(error)
    );
  }
}

function settle({ task, entry }: FileRead, digest: Digest, cause: Cause | null): void {
  entry.cause = cause;
  if (cause === null && 'hash' in digest) {
    entry.hash = digest.hash;
    entry.size = digest.bytes;
  }
  task.unread--;
}

/** Why a digest cannot be trusted, if it cannot. Rejects if the reason is a removed drive. */
async function doubt(read: FileRead, digest: Digest): Promise<Cause | null> {
  const cause =
    'fault' in digest ? digest.fault : await changeDuringRead(read, digest.bytes).catch(faultOf);
  if (cause) await read.root.assertPresent();
  return cause;
}

async function changeDuringRead(
  { uri, entry, root }: FileRead,
  bytes: number
): Promise<Cause | null> {
  if (entry.size !== null && bytes !== entry.size) return 'changed';
  const now = await root.storage.describe(uri);
  return now.size === entry.size && now.modified === entry.modified ? null : 'changed';
}
