import type { FileRef } from '@/types';
import { JobError } from '../failure';
import type { Description, Storage } from '../ports';

const gone = (ref: FileRef) => new JobError({ kind: 'storageGone', name: ref.displayName });

export function describePick(storage: Storage, ref: FileRef): Promise<Description> {
  return storage.describe(ref.uri).catch(() => Promise.reject(gone(ref)));
}

/** A picked folder, and the drive that it was on when the run began. */
export class Root {
  private constructor(
    readonly storage: Storage,
    readonly ref: FileRef,
    readonly drive: string
  ) {}

  static async open(storage: Storage, ref: FileRef): Promise<Root> {
    return new Root(storage, ref, (await describePick(storage, ref)).drive);
  }

  /** Tells one bad file from a removed drive, whose mount point may remain on another drive. */
  async assertPresent(): Promise<void> {
    if ((await describePick(this.storage, this.ref)).drive !== this.drive) throw gone(this.ref);
  }
}
