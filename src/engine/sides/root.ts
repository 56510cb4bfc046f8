import type { FileRef } from '@/types';
import type { Storage } from '../core/ports';
import { describePick, storageGone } from '../files/reach';

/** A picked folder, and the drive that it was on when the attempt began. */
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
    if ((await describePick(this.storage, this.ref)).drive !== this.drive)
      throw storageGone(this.ref);
  }
}
