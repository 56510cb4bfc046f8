import type { PageStore } from '@/engine';
import type { Result } from '@/types';
import { packPage, unpackPage } from './packedPage';

/** Later pages are packed outside the JavaScript heap, which a million results would fill. */
const UNPACKED_PAGES = 120;

/** Result logs that end with the process. */
export function memoryPages(): PageStore {
  const pages = new Map<string, Result[] | Buffer>();
  return {
    put(logId, page, results) {
      pages.set(`${page} ${logId}`, page < UNPACKED_PAGES ? results : packPage(results));
    },
    async get(logId, page) {
      const held = pages.get(`${page} ${logId}`) ?? null;
      return Buffer.isBuffer(held) ? unpackPage(held) : held;
    },
    flush: async () => 0
  };
}
