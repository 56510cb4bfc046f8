/** Every key starts with the format's version, so no release misreads or overwrites another's. */
const VERSION = 'v1';

export const KEY_PREFIX = `samesum:${VERSION}:`;
export const JOB_PREFIX = `${KEY_PREFIX}job:`;
const PAGE_PREFIX = `${KEY_PREFIX}page:`;

export const jobKey = (jobId: string) => JOB_PREFIX + jobId;
export const pageKey = (logId: string, page: number) => `${PAGE_PREFIX}${logId}:${page}`;

/** Null unless the key is a page's. */
export const logIdOf = (key: string) =>
  key.startsWith(PAGE_PREFIX) ? key.slice(PAGE_PREFIX.length, key.lastIndexOf(':')) : null;
