import type { HashJob } from '@/types';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Host } from '../../core/ports';
import { toJobError } from '../../files/reach';
import { hashOneFile } from '../../hashing/oneFile';
import { isFile, type FileEntry } from '../../search/folderReader';
import { pairsOf, type Sides } from '../../sides/open';

const MAX_TRIED = 5;
/** The smallest files are taken from among this many, so that a large archive is not listed twice. */
const LOOKED_AT = 2000;

/** A list of BLAKE3 or SHA3-256 looks just like one of SHA-256. One match tells them apart. */
export async function proveAlgorithm(
  sides: Sides,
  job: HashJob,
  host: Host,
  control: JobControl
): Promise<void> {
  const listed: { file: FileEntry; hash: string }[] = [];
  for await (const pairs of pairsOf(sides, control)) {
    for (const { left, right } of pairs)
      if (isFile(left) && left.size !== 0 && right?.hash)
        listed.push({ file: left, hash: right.hash });
    if (listed.length >= LOOKED_AT) break;
  }
  const sizeOf = ({ file }: (typeof listed)[0]) => file.size ?? Number.MAX_VALUE;
  const tried = listed.sort((a, b) => sizeOf(a) - sizeOf(b)).slice(0, MAX_TRIED);
  let unread = false;
  for (const {
    file: { uri, size },
    hash
  } of tried) {
    const digest = await hashOneFile(host.hasher, { uri, size }, 'SHA-256', control);
    if ('fault' in digest) unread = true;
    else if (digest.hash === hash) return;
  }
  if (unread) throw await toJobError(null, host.storage, job.source, 'unreadable');
  if (tried.length > 0)
    throw new JobError({ kind: 'algorithmUnproven', name: job.base?.displayName ?? '' });
}
