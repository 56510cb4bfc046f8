import { printable, type Words } from '@/lang';
import type { HashAlgorithm, Job, Reading } from '@/types';
import type { Source } from './part';

export const isoTime = (time: number) => new Date(time).toISOString();

function readingPhrase({ first, last, fromDrive }: Reading, reportTime: number, words: Words) {
  const { date, time, zone, moment } = words.format;
  const read = fromDrive ? words.report.readFromDrive : words.report.read;
  if (date(first) !== date(last) || zone(first) !== zone(last))
    return read(words.report.range(moment(first), moment(last)));
  const day = date(first) === date(reportTime) ? '' : `${date(first)}, `;
  const hours =
    time(first) === time(last) ? time(last) : words.report.range(time(first), time(last));
  return read(`${day}${hours} ${zone(last)}`);
}

/** A source in words. A reading made on the report's own day is given without its date. */
export function describeSource(source: Source, reportTime: number, words: Words) {
  const { role, kind, ref, reading, manifest, finding } = source;
  const text = words.report;
  const details = [
    kind === 'manifest' && text.manifest(manifest),
    ref.pickedAt !== undefined && text.picked(words.format.moment(ref.pickedAt)),
    reading !== undefined && readingPhrase(reading, reportTime, words)
  ];
  return {
    role,
    finding,
    name: printable(ref.location ? text.onDrive(ref.displayName, ref.location) : ref.displayName),
    details: details.filter(detail => detail !== false),
    sha256: manifest?.sha256 ?? null
  };
}

export const sourceJson = ({ kind, ref, reading, manifest }: Source) => ({
  kind,
  name: ref.displayName,
  location: ref.location,
  pickedAt: ref.pickedAt === undefined ? undefined : isoTime(ref.pickedAt),
  read: reading && {
    first: isoTime(reading.first),
    last: isoTime(reading.last),
    fromDrive: reading.fromDrive
  },
  sha256: manifest?.sha256,
  entries: manifest?.entries,
  algorithms: manifest?.algorithms
});

/** Lists decide the algorithm: those that they have in common. Without a list it is SHA-256. */
export function algorithmsOf(job: Job, sources: Source[]): HashAlgorithm[] {
  // Only version 1.0 completed a job without recording them, and it read nothing else.
  const unrecorded: HashAlgorithm[] = job.state === 'completed' ? ['SHA-256'] : [];
  const [first = ['SHA-256' as const], ...others] = sources
    .filter(({ kind }) => kind === 'manifest')
    .map(({ manifest }) => manifest?.algorithms ?? unrecorded);
  return first.filter(algorithm => others.every(list => list.includes(algorithm)));
}
