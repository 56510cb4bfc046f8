import type { FileRef, Stamp } from '@/types';
import type { Description, Storage } from '../core/ports';
import { describePick, storageGone } from '../files/reach';
import { looksUnchanged } from '../files/times';

/** A picked folder, and where it was when the attempt began. */
export class Root {
  readonly drive: string;

  private constructor(
    readonly storage: Storage,
    readonly ref: FileRef,
    readonly description: Description
  ) {
    this.drive = description.drive;
  }

  static async open(storage: Storage, ref: FileRef): Promise<Root> {
    return new Root(storage, ref, await describePick(storage, ref));
  }

  /** Tells one bad file from a removed drive, whose mount point may remain on another drive. */
  async assertPresent(): Promise<void> {
    if ((await describePick(this.storage, this.ref)).drive !== this.drive)
      throw storageGone(this.ref);
  }

  /** Asks the drive whether a file is still there with this stamp. */
  stillHas(uri: string, stamp: Stamp): Promise<boolean> {
    return this.storage.describe(uri).then(
      now => looksUnchanged(now, stamp),
      () => false
    );
  }
}
