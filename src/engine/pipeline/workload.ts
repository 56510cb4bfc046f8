import { workOf } from '../hashing/tuner';
import type { Entry } from '../sides/entry';
import type { Pair } from '../sides/merge';
import type { Sides } from '../sides/open';
import type { Root } from '../sides/root';
import { isHashed, leftOutOf, type Plan } from './plan';

/** An amount of work: all that a job has, or what it has done. */
export class Workload {
  paths = 0;
  bytes = 0;
  private readonly byDrive = new Map<string, number>();

  addReading(drive: string, bytes: number, files: number): void {
    this.bytes += bytes;
    this.byDrive.set(drive, (this.byDrive.get(drive) ?? 0) + workOf(bytes, files));
  }

  addPairs(pairs: Pair[], plan: Plan, sides: Sides): void {
    for (const pair of pairs) {
      if (!leftOutOf(pair)) this.paths++;
      if (sides.left.root) this.addEntry(sides.left.root, pair.left, pair, plan);
      if (sides.right.root) this.addEntry(sides.right.root, pair.right, pair, plan);
    }
  }

  /** A job ends when its slowest drive does, however far ahead the other one is. */
  shareOf(total: Workload): number {
    const shares = [...total.byDrive].map(([drive, work]) => (this.byDrive.get(drive) ?? 0) / work);
    return Math.min(1, ...shares);
  }

  private addEntry(root: Root, entry: Entry | null, pair: Pair, plan: Plan): void {
    if (isHashed(plan, entry, pair)) this.addReading(root.drive, entry.size ?? 0, 1);
  }
}
