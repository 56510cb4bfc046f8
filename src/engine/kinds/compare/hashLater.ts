import type { CompareJob, FolderRef, Result, SideName } from '@/types';
import { algorithmOf } from '../../core/algorithms';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Child, Host, Storage } from '../../core/ports';
import { describePick } from '../../files/reach';
import { sameStamp } from '../../files/times';
import { hashOneFile } from '../../hashing/oneFile';
import { SIDES, stampOf } from '../../log/statuses';
import { nameOf } from '../../util/paths';

async function findFile(
  storage: Storage,
  root: FolderRef,
  path: string
): Promise<Child | undefined> {
  let found: Child | undefined;
  for (const name of path.split('/')) {
    found = (await storage.list(found?.uri ?? root.uri)).find(child => child.name === name);
    if (!found) break;
  }
  return found;
}

/** A result with the hashes that its comparison did not need. It is not logged. */
export async function withMissingHashes(
  job: CompareJob,
  result: Result,
  { storage, hasher }: Host,
  control: JobControl,
  advanced: (bytes: number) => void
): Promise<Result> {
  const known = result.leftHash ?? result.rightHash;
  const algorithm = (known && algorithmOf(known)) || 'SHA-256';

  async function hashOf(side: SideName): Promise<string | null> {
    const { kind, ref } = job[side];
    const stamp = stampOf(result, side);
    if (result[`${side}Hash`] !== null || kind !== 'folder' || stamp.size === null)
      return result[`${side}Hash`];
    const file = await control.unlessCancelled(
      findFile(storage, ref, result.path).catch(() => undefined)
    );
    const digest =
      file &&
      sameStamp(file, stamp) &&
      (await hashOneFile(hasher, file, algorithm, control, advanced));
    if (digest && 'hash' in digest && digest.bytes === stamp.size) return digest.hash;
    await describePick(storage, ref);
    throw new JobError({ kind: 'fileChanged', name: nameOf(result.path) });
  }

  const [leftHash, rightHash] = await Promise.all(SIDES.map(hashOf));
  return { ...result, leftHash, rightHash };
}
