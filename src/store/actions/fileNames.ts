import { portableDigest, utf8 } from '@/engine';

/** Drives allow 255, and a picker may add a number. */
const MAX_NAME_BYTES = 220;

/** Makes a name fit for a new file on any drive, FAT included. */
export function fileNameFor(name: string, extension: string): string {
  const safe = name.replace(/[^ -\uffff]|["*/:<>?\\|]/g, '_');
  if (utf8(safe).length <= MAX_NAME_BYTES) return `${safe}.${extension}`;
  const letters = [...safe];
  while (utf8(letters.join('')).length > MAX_NAME_BYTES - 8) letters.splice(letters.length >> 1, 1);
  // What is cut out may be all that tells two names apart.
  letters.splice(letters.length >> 1, 0, `~${portableDigest(utf8(name)).slice(0, 6)}~`);
  return `${letters.join('')}.${extension}`;
}

/** "2027-01-07" and "21.58.03", in the user's time zone. */
export const localDateAndTime = (date: Date) =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000)
    .toISOString()
    .slice(0, 19)
    .replaceAll(':', '.')
    .split('T');
