import { StorageError } from '@/engine';
import type { Stamp } from '@/types';
import { faultOf } from './fault';

export const NO_STAMP: Stamp = { size: null, modified: null };

export const stampOf = (file: File): Stamp => ({ size: file.size, modified: file.lastModified });

/**
 * A copy of a picked file, with the size and time that the drive gives now. A `File` asks the drive
 * once and keeps the answer, and only a form copies one without making it ask. This blocks the page
 * for a moment, and gives 0 bytes for a file that has gone.
 */
export function restamp(picked: File): File {
  const form = new FormData();
  form.set('file', picked, picked.name);
  const copy = form.get('file') as File;
  stampOf(copy);
  return copy;
}

export async function readRange(file: File, start: number, length: number): Promise<Uint8Array> {
  // A slice ends at the size that the file had, and an empty one is read without a look at the drive.
  const range = file.size <= length ? file : file.slice(start, start + length);
  const bytes = await range
    .arrayBuffer()
    .catch((error: unknown) => Promise.reject(new StorageError(faultOf(error))));
  if (bytes.byteLength !== range.size) throw new StorageError('unreadable');
  return new Uint8Array(bytes);
}
