const PATHS_PER_BLOCK = 1000;

/** No path holds it. */
export const PATH_SEPARATOR = '\0';

/** Many paths in a few long strings, which take less memory and can be searched in one call. */
export class PackedPaths {
  private readonly full: string[] = [];
  private open: string[] = [];

  add(path: string): void {
    if (this.open.push(path) < PATHS_PER_BLOCK) return;
    this.full.push(this.open.join(PATH_SEPARATOR));
    this.open = [];
  }

  get blocks(): string[] {
    return this.open.length > 0 ? [...this.full, this.open.join(PATH_SEPARATOR)] : this.full;
  }
}
