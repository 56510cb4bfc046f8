import { StorageError } from '@/engine';
import type { SkipReason } from '@/types';
import { native } from '../../../modules/samesum-native';

export { native, type DocumentRow, type NativeStep } from '../../../modules/samesum-native';

/** Every Java exception arrives under one error code, so only its text tells them apart. */
export function skipReason(error: unknown): SkipReason {
  const text = String(error);
  if (/java\.lang\.SecurityException|\b(EACCES|EPERM) \(/.test(text)) return 'permission';
  // Android reports any failed open as "not found", with the real errno after it.
  if (/failed: (?!ENOENT)E[A-Z]+ \(/.test(text)) return 'unreadable';
  return /java\.io\.FileNotFoundException/.test(text) ? 'vanished' : 'unreadable';
}

/** Runs native storage calls, and rejects with the engine's name for what went wrong. */
export async function attempt<T>(calls: () => T | Promise<T>): Promise<T> {
  try {
    return await calls();
  } catch (error) {
    if (error instanceof StorageError) throw error;
    const full = /No space left on device|Quota exceeded/i.test(String(error));
    throw new StorageError(full ? 'full' : skipReason(error), String(error));
  }
}

let lastId = 0;

/** A reader, batch or output in the Kotlin module, where a freed id would start its file again. */
export class NativeHandle {
  private readonly id = ++lastId;
  private state: 'unused' | 'open' | 'closed' = 'unused';

  use<T>(call: (id: number) => Promise<T>): Promise<T> {
    if (this.state === 'closed') return Promise.reject(new Error('The file is closed'));
    this.state = 'open';
    return call(this.id);
  }

  close(): void {
    if (this.state === 'open') native.close(this.id).catch(console.warn);
    this.state = 'closed';
  }
}
