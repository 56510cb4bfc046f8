import type { Progress } from '@/types';
import type { JobControl } from '../core/control';
import type { Host } from '../core/ports';
import { sameStamp } from '../files/times';
import { hashOneFile } from '../hashing/oneFile';
import { SIDES } from '../log/statuses';
import type { OpenSide, Sides } from '../sides/open';

async function ownHash(
  { ref, stamp }: NonNullable<OpenSide['file']>,
  host: Host,
  control: JobControl
) {
  // With no size it may be a pipe, which gives its bytes once.
  if (stamp.size === null) return null;
  const digest = await hashOneFile(
    host.hasher,
    { uri: ref.uri, size: stamp.size },
    'SHA-256',
    control
  );
  // Only an unchanged file's hash is that of the lines that were compared.
  return 'hash' in digest && sameStamp(stamp, await host.storage.describe(ref.uri))
    ? digest.hash
    : null;
}

/** What a report says about a job's manifests. Never rejects. */
export async function manifestFactsOf(sides: Sides, host: Host, control: JobControl) {
  const facts: Progress['manifests'] = {};
  await Promise.all(
    SIDES.map(async side => {
      const { file, source } = sides[side];
      if (!file) return;
      facts[side] = {
        sha256: await ownHash(file, host, control).catch(() => null),
        entries: source.size ?? 0,
        algorithms: source.algorithms ?? ['SHA-256'],
        namesAlgorithm: source.namesAlgorithm,
        modified: file.stamp.modified
      };
    })
  );
  return facts;
}
