import type { Whereabouts } from '@/types';
import { toJobError } from '../files/reach';
import type { Root } from '../sides/root';

/** Null unless the host knows both devices. */
export const onOneDevice = (a: Whereabouts, b: Whereabouts) =>
  a.device === undefined || b.device === undefined ? null : a.device === b.device;

/** The path of one folder in another, with its closing `/`: '' if they are one. Null if not known to be inside. */
export function pathInside(outer: Whereabouts, inner: Whereabouts): string | null {
  if (outer.place === undefined || inner.place === undefined) return null;
  const [from, to] = [outer.place, inner.place].map(place => place.replace(/\/?$/, '/'));
  return to.startsWith(from) ? to.slice(from.length) : null;
}

/** A folder can hold another that is on a different drive, through a mount. */
export const areApart = (a: Whereabouts, b: Whereabouts) =>
  onOneDevice(a, b) === false && !areNested(a, b);

export const areNested = (a: Whereabouts, b: Whereabouts) =>
  (pathInside(a, b) ?? pathInside(b, a)) !== null;

/** Whether a file of one folder could be a file of the other, and the host could tell. */
export const mayShareFiles = ({ description: a }: Root, { description: b }: Root) =>
  a.id !== undefined && b.id !== undefined && !areApart(a, b);

/** Equal for a file and its hard links. Rejects if the file cannot be reached. */
export const fileId = ({ storage, ref }: Root, uri: string): Promise<string | undefined> =>
  storage.describe(uri).then(
    ({ id }) => id,
    async (error: unknown) => Promise.reject(await toJobError(error, storage, ref, 'unreadable'))
  );

const TRASH = /(^|\/)(\.Trash[^/]*\/|\.trashed-|\$RECYCLE\.BIN\/)/i;

/** A copy there does not count. */
export const isInTrash = (path: string) => TRASH.test(path);
