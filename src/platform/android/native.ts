import { StorageError } from '@/engine';
import type { SkipReason } from '@/types';
import { native } from '../../../modules/samesum-native';

export { native, type DocumentRow } from '../../../modules/samesum-native';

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

let lastStreamId = 0;

/** One pass over a file in the Kotlin module, where a spent id would start the file again. */
export class NativeStream {
  private readonly id = ++lastStreamId;
  private state: 'unopened' | 'open' | 'closed' = 'unopened';

  async step<T>(call: (id: number) => Promise<T>, isLast: (result: T) => boolean): Promise<T> {
    if (this.state === 'closed') throw new Error('The file is closed');
    this.state = 'open';
    try {
      const result = await call(this.id);
      if (isLast(result)) this.state = 'closed';
      return result;
    } catch (error) {
      this.state = 'closed';
      throw error;
    }
  }

  close(): void {
    if (this.state === 'open') native.close(this.id).catch(console.warn);
    this.state = 'closed';
  }
}
