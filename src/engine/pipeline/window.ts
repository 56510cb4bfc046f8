import type { SideName } from '@/types';
import type { FileRead } from '../hashing/pool';
import type { Pair } from '../sides/merge';
import { Queue } from '../util/queue';

/** How many paths may be in hand while one long video holds up the results. */
const LOOK_AHEAD = 20_000;

export interface Slot {
  pair: Pair;
  position: number;
  /** How many of its files are still to be hashed. */
  unread: number;
}

/** The paths between the merge and the log. They become ready in any order and leave in path order. */
export class PathWindow {
  private readonly slots = new Queue<Slot>();
  private added = 0;

  get isFull(): boolean {
    return this.slots.length >= LOOK_AHEAD;
  }

  get lastPosition(): number {
    return this.added - 1;
  }

  /** The path that the results are waiting for. */
  get first(): Slot | undefined {
    return this.slots.peek();
  }

  get hasReady(): boolean {
    return this.slots.peek()?.unread === 0;
  }

  add(pair: Pair): Slot {
    const slot = { pair, position: this.added++, unread: 0 };
    this.slots.push(slot);
    return slot;
  }

  takeReady(): Pair | undefined {
    const slot = this.slots.peek();
    if (!slot || slot.unread > 0) return undefined;
    this.slots.drop();
    return slot.pair;
  }
}

export interface SlotRead extends FileRead {
  slot: Slot;
  side: SideName;
}
