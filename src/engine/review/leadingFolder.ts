import type { Prefixes, SideName } from '@/types';
import { SIDES } from '../log/statuses';
import { differingStarts, nameOf, sharedFolder } from '../util/paths';

const SAMPLE_SIZE = 1000;

/** Finds the folders that, taken off the front of every path, would line the sides up. */
export class LeadingFolders {
  private readonly shared: Partial<Prefixes> = {};
  private readonly leftByName = new Map<string, string>();
  private readonly votes = new Map<string, Prefixes & { count: number }>();

  /** The paths are in order, so the first and the last show what they all start with. */
  addLeft(paths: string[]): void {
    this.narrow('left', paths[0]);
    this.narrow('left', paths[paths.length - 1]);
    for (const path of paths) {
      if (this.leftByName.size >= SAMPLE_SIZE) return;
      this.leftByName.set(nameOf(path), path);
    }
  }

  /** Call once every left path is in. */
  addRight(paths: string[]): void {
    this.narrow('right', paths[0]);
    this.narrow('right', paths[paths.length - 1]);
    if (this.shared.left || this.shared.right) paths.forEach(path => this.vote(path));
  }

  private vote(path: string): void {
    const namesake = this.leftByName.get(nameOf(path));
    const prefixes = namesake !== undefined && differingStarts(namesake, path);
    if (!prefixes || !this.leadsEveryPath(prefixes)) return;
    const key = `${prefixes.left}\0${prefixes.right}`;
    this.votes.set(key, { ...prefixes, count: (this.votes.get(key)?.count ?? 0) + 1 });
  }

  best(): Prefixes | null {
    const votes = [...this.votes.values()].filter(prefixes => this.leadsEveryPath(prefixes));
    return votes.sort((a, b) => b.count - a.count)[0] ?? null;
  }

  private leadsEveryPath(prefixes: Prefixes): boolean {
    return SIDES.every(side => this.shared[side]?.startsWith(prefixes[side]));
  }

  private narrow(side: SideName, path: string): void {
    this.shared[side] = sharedFolder(this.shared[side], path);
  }
}
