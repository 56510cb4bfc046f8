import { statSync } from 'node:fs';

/**
 * Fewer than a fast drive's lanes ask for. A thread that ends a read then finds the next one
 * waiting, and the drive does not idle while a lane wakes up to ask.
 */
const THREADS_PER_DRIVE = 4;

function driveOfFolder(path: string): number[] {
  try {
    const found = statSync(path);
    return found.isDirectory() ? [found.dev] : [];
  } catch {
    return [];
  }
}

/** The size for Node's thread pool, which reads ahead. A slow drive must leave threads for the others. */
export const readPoolSize = (args: string[]) =>
  THREADS_PER_DRIVE * Math.max(1, new Set(args.flatMap(driveOfFolder)).size);
