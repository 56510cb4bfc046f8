import type { FileJob, HashAlgorithm, Listed, Stamp } from '@/types';
import { algorithmOf } from '../../core/algorithms';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Host } from '../../core/ports';
import { describePick, toJobError } from '../../files/reach';
import { isUnchanged, sameStamp } from '../../files/times';
import { hashOneFile } from '../../hashing/oneFile';
import type { Snapshot, Work } from '../../job/attempt';
import { isRecent, joinReadings } from '../../job/readings';
import { progressOf } from '../../job/record';
import { findInList } from '../../manifest/find';
import { isEmptyFile } from '../../search/contentFilter';
import { nameOf } from '../../util/paths';

const algorithmsOf = (entries: Listed[]) =>
  entries.flatMap(({ hash }) => (hash && algorithmOf(hash)) || []);

/** Of the entries that have the file's name, those whose whole path is the longest end of its own, if any is. */
function nearest(named: Listed[], place = ''): Listed[] {
  const lengths = named.map(({ path }) =>
    path && `/${place}`.endsWith(`/${path}`) ? path.length : 0
  );
  const longest = lengths.reduce((most, length) => Math.max(most, length), 0);
  return named.filter((_, at) => lengths[at] === longest);
}

/** Hashes one file, and holds it against a checksum or a list. */
export class FileCheck implements Work {
  private bytesRead = 0;
  private bytesTotal: number | null = null;
  private done: Partial<FileJob> | null = null;

  constructor(
    private readonly job: FileJob,
    private readonly host: Host,
    private readonly control: JobControl
  ) {}

  async run(): Promise<void> {
    // The one file is the last one, so a pause lets it finish.
    this.control.finishing = true;
    this.done = await this.control.unlessCancelled(this.check());
  }

  publish(): void {}

  snapshot(): Snapshot {
    const { job, bytesRead, bytesTotal, done } = this;
    const fraction = done ? 1 : bytesTotal && Math.min(1, bytesRead / bytesTotal);
    return {
      phase: 'reading',
      currentPath: job.file.displayName,
      filesFound: 1,
      bytesRead,
      progress: {
        ...progressOf(job),
        filesTotal: 1,
        filesDone: done ? 1 : 0,
        bytesTotal,
        bytesDone: bytesRead,
        fraction,
        ...done
      }
    };
  }

  private async check(): Promise<Partial<FileJob>> {
    const { job, host, control } = this;
    const { file, expected } = job;
    const found = await describePick(host.storage, file);
    const list =
      expected && 'list' in expected
        ? await findInList(host.storage, expected.list, nameOf(file.displayName), control)
        : null;
    const named: Listed[] =
      expected && 'checksum' in expected
        ? [{ hash: expected.checksum, cause: null, path: null, line: null }]
        : nearest(list?.named ?? [], found.place);
    const algorithms = new Set(named.length > 0 ? algorithmsOf(named) : list?.algorithms);
    if (job.withSha256 || !expected) algorithms.add('SHA-256');

    const { reading, ...read } = await this.read(found, [...algorithms]);
    const hashes = Object.values(read.digests);
    let listed =
      named.find(({ hash }) => hash && hashes.includes(hash)) ??
      named.find(({ hash }) => hash) ??
      named.at(0) ??
      null;
    // A download that came out empty has the checksum of every empty file in the list.
    for (const hash of hashes)
      if (!isEmptyFile(null, hash)) listed ??= (await list?.withHash(hash)) ?? null;
    return {
      findings: { ...read, expected, listed },
      notices: list?.notices ?? [],
      readings: reading ? { left: reading } : {}
    };
  }

  /** The digests of an earlier attempt serve for an hour, while the file's size and time stay. */
  private async read({ size, modified }: Stamp, algorithms: HashAlgorithm[]) {
    const { file, findings, readings } = this.job;
    const { storage, hasher } = this.host;
    const stamp = { size, modified };
    const holds =
      findings &&
      isUnchanged(stamp, findings.stamp) &&
      isRecent(readings.left?.first ?? 0, Date.now());
    const digests = holds ? { ...findings.digests } : {};
    let reading = holds ? readings.left : undefined;
    const lacking = algorithms.filter(algorithm => !digests[algorithm]);
    this.bytesTotal = size === null ? null : size * lacking.length;

    for (const algorithm of lacking) {
      const first = Date.now();
      const digest = await hashOneFile(
        hasher,
        { uri: file.uri, size },
        algorithm,
        this.control,
        bytes => (this.bytesRead += bytes)
      );
      if ('fault' in digest) throw await toJobError(null, storage, file, 'unreadable');
      if (
        digest.bytes !== (size ?? digest.bytes) ||
        !sameStamp(stamp, await describePick(storage, file))
      )
        throw new JobError({ kind: 'fileChanged', name: file.displayName });
      digests[algorithm] = digest.hash;
      if (digest.bytes > 0)
        reading = joinReadings(reading, {
          first,
          last: Date.now(),
          fromDrive: digest.fromDrive === true
        });
    }
    return { stamp, digests, reading };
  }
}
