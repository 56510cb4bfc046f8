import type { MissingReason } from '@/types';
import type { Description } from '../core/ports';
import type { Root } from '../sides/root';
import { parentOf } from '../util/paths';
import type { FileEntry } from './folderReader';
import type { Originals } from './originals';
import { mayShareFiles } from './places';

/** Rules out the files of a searched folder that could not be copies, whatever they hold. */
export class LocationCheck {
  /** By folder: the objection to its first file. */
  private readonly folders = new Map<string, Promise<MissingReason | null>>();
  private readonly mayBeOriginal: boolean;

  /** `takenDevices` are those of all the job's folders. One of them may be mounted inside this one. */
  constructor(
    private readonly root: Root,
    private readonly originals: Originals,
    private readonly takenDevices: ReadonlySet<string | undefined>
  ) {
    this.mayBeOriginal = originals.folder !== null && mayShareFiles(originals.folder.root, root);
  }

  objectionTo({ path, uri }: FileEntry): Promise<MissingReason | null> {
    if (this.mayBeOriginal) return this.check(uri);
    // One file shows the drive of its whole folder.
    const folder = parentOf(path);
    const first = this.folders.get(folder) ?? this.check(uri);
    this.folders.set(folder, first);
    return first.then(objection => (objection === 'unreadable' ? this.check(uri) : objection));
  }

  private async check(uri: string): Promise<MissingReason | null> {
    const { root, originals, mayBeOriginal } = this;
    const own = root.description.device;
    if (own === undefined && !mayBeOriginal) return null;

    const found = await this.describe(uri);
    if (!found) return 'unreadable';
    const { id, device = own } = found;
    if (mayBeOriginal && id !== undefined && (await originals.haveId(id))) return 'sameFile';
    return device !== own && this.takenDevices.has(device) ? 'otherDrive' : null;
  }

  private describe(uri: string): Promise<Description | null> {
    return this.root.storage.describe(uri).catch(() => this.root.assertPresent().then(() => null));
  }
}
