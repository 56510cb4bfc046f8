import { longSpanOf, picksOf } from '@/engine';
import type { Job } from '@/types';
import { printable } from '../common/printable';
import type { Phrases } from './wording';

/** Whether a completed job read its folders from their drives, or else which to replug. */
export function cacheLine(job: Job, { reading: text }: Phrases): string | null {
  const read = picksOf(job).filter(({ reading }) => reading);
  if (job.state !== 'completed' || read.length === 0) return null;
  const cached = read.filter(({ reading }) => !reading?.fromDrive);
  if (cached.length === 0) return text.fromDrive;
  return printable(
    text.maybeCached(cached.map(({ ref, side }) => text.name(ref.displayName, side)))
  );
}

/** Both dates, for a verdict whose reading took over a day. */
export function spanPhrase(job: Job, { reading, format }: Phrases): string | false {
  const span = longSpanOf(picksOf(job).flatMap(pick => pick.reading ?? []));
  return span !== null && reading.span(format.date(span.first), format.date(span.last));
}
