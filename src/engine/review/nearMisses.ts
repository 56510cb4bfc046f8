import type { Note, Result } from '@/types';
import { PATH_SEPARATOR } from '../util/packedPaths';
import { truncatePath } from '../util/paths';

const NOT_ASCII = /[\u0080-\uffff]/;

const composed = (path: string) => (NOT_ASCII.test(path) ? path.normalize('NFC') : path);
const caseless = (path: string) => composed(path).toLowerCase();
const trimmed = (path: string) => caseless(path).trim();
const folded = (path: string) => trimmed(path.includes('\\') ? path.replaceAll('\\', '/') : path);

const FOLDS_TO_LOWER_CASE = /^[\0 -[\]-~]*$/;

/** `block` is the paths joined. Most blocks can be folded in one call. */
const foldAll = (paths: string[], block: string) =>
  FOLDS_TO_LOWER_CASE.test(block) &&
  block === block.trim() &&
  !block.includes(' \0') &&
  !block.includes('\0 ')
    ? block.toLowerCase().split(PATH_SEPARATOR)
    : paths.map(folded);

/** Finds one-sided paths that differ only in case, Unicode form, outer spaces or separators. */
export class NearMisses {
  private readonly left = new Map<string, string>();
  /** Only the right paths that have a twin. */
  private readonly right = new Map<string, string>();

  get found(): boolean {
    return this.right.size > 0;
  }

  addLeft(paths: string[], block: string): void {
    foldAll(paths, block).forEach((key, at) => this.left.set(key, paths[at]));
  }

  /** Call once every left path is in. */
  addRight(paths: string[], block: string): void {
    foldAll(paths, block).forEach((key, at) => {
      if (this.left.has(key)) this.right.set(key, paths[at]);
    });
  }

  noteFor({ path, status }: Result): Note | null {
    const twin = (status === 'leftOnly' ? this.right : this.left).get(folded(path));
    if (twin === undefined) return null;
    const alike = (form: (path: string) => string) => form(twin) === form(path);
    const kind = alike(composed)
      ? 'unicodeForm'
      : alike(caseless)
        ? 'letterCase'
        : alike(trimmed)
          ? 'outerSpace'
          : 'separator';
    return { kind, path: truncatePath(twin) };
  }
}
