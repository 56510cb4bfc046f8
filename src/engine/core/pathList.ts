import { truncatePath } from '../util/paths';
import { MAX_LISTED } from './limits';

/** Counts paths, and keeps the first of them for a job's record. */
export class PathList {
  count = 0;
  private readonly paths: string[] = [];

  get summary(): { count: number; paths: string[] } {
    return { count: this.count, paths: [...this.paths] };
  }

  add(path: string): void {
    if (this.count++ < MAX_LISTED) this.paths.push(truncatePath(path));
  }
}
