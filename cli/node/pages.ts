import { deserialize, serialize } from 'node:v8';
import type { PageStore } from '@/engine';
import type { Result } from '@/types';

/** Later pages are packed outside the JavaScript heap, which a million results would fill. */
const UNPACKED_PAGES = 200;

/** The result log of the command's one job. It ends with the process. */
export function memoryPages(): PageStore {
  const pages: (Result[] | Buffer | undefined)[] = [];
  return {
    put(_, page, results) {
      pages[page] = page < UNPACKED_PAGES ? results : serialize(results);
    },
    async get(_, page) {
      const held = pages[page] ?? null;
      return Buffer.isBuffer(held) ? (deserialize(held) as Result[]) : held;
    },
    flush: async () => 0
  };
}
