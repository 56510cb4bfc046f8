import type { MissingReason } from '@/types';
import type { Description } from '../core/ports';
import type { Root } from '../sides/root';
import { parentOf } from '../util/paths';
import type { FileEntry } from './folderReader';
import type { Originals } from './originals';
import { mayShareFiles } from './places';

/** Rules out the files of a searched folder that could not be copies, whatever they hold. */
export class LocationCheck {
  /** By folder. Null where its first file could not be described. */
  private readonly folders = new Map<string, Promise<Description | null>>();

  /** `takenDevices` are those of all the job's folders. One of them may be mounted inside this one. */
  constructor(
    private readonly root: Root,
    private readonly originals: Originals,
    private readonly takenDevices: ReadonlySet<string | undefined>
  ) {}

  async objectionTo({ path, uri }: FileEntry): Promise<MissingReason | null> {
    const { root, originals } = this;
    const own = root.description.device;
    const mayBeOriginal = originals.folder !== null && mayShareFiles(originals.folder.root, root);
    if (own === undefined && !mayBeOriginal) return null;

    const found =
      (!mayBeOriginal && (await this.describeFolder(parentOf(path), uri))) ||
      (await this.describe(uri));
    if (!found) return 'unreadable';
    const { id, device = own } = found;
    if (mayBeOriginal && id !== undefined && (await originals.haveId(id))) return 'sameFile';
    return device !== own && this.takenDevices.has(device) ? 'otherDrive' : null;
  }

  /** One file shows the drive of its whole folder. */
  private describeFolder(folder: string, uri: string): Promise<Description | null> {
    const first = this.folders.get(folder) ?? this.describe(uri);
    this.folders.set(folder, first);
    return first;
  }

  private describe(uri: string): Promise<Description | null> {
    return this.root.storage.describe(uri).catch(() => this.root.assertPresent().then(() => null));
  }
}
