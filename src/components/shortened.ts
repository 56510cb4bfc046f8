import { printable, type Words } from '@/lang';
import type { FileRef, Job } from '@/types';

/** For a name inside a phrase, where no layout can take out the name's own middle. */
export function shortened(name: string, most = 32) {
  const letters = [...name];
  if (letters.length <= most) return name;
  return [...letters.slice(0, most / 2 - 1), '…', ...letters.slice(-most / 2)].join('');
}

export const shortNameOf = (ref: FileRef) => printable(shortened(ref.displayName));

export const titleOf = (job: Job, words: Words) => words.title(job, shortNameOf);
