export const MAX_ENTRIES = 2_000_000;
export const MAX_LINE_BYTES = 64 * 1024;
export const MAX_DEPTH = 1000;

/** How many malformed lines or skipped files a job's record lists. The rest are counted. */
export const MAX_LISTED = 100;

/** Streams move this many entries at a time, because each `await` is costly on Hermes. */
export const BATCH_SIZE = 500;
