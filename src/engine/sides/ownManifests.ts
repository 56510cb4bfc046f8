import type { FileRef, Stamp } from '@/types';
import type { JobControl } from '../core/control';
import type { Child, Storage } from '../core/ports';
import { haveSameBytes, isSameFile } from '../files/compare';
import { extensionOf } from '../util/paths';
import type { LeftOut, Source } from './entry';
import { mayBeOlderManifest, olderManifests } from './olderManifests';

type KnownFile = FileRef & Partial<Stamp>;

export interface OpenManifest {
  ref: FileRef;
  source: Source;
}

// The stamp finds it under another name, as when it was reached through a link or a descriptor.
const mayBe = (child: Child, file: KnownFile) =>
  child.name === file.displayName ||
  (child.modified !== null && child.modified === file.modified && child.size === file.size);

/** Tells a job's own manifests from the files of the folder that they lie in. */
export class OwnManifests {
  private readonly judged = new Map<string, Promise<LeftOut | null>>();
  private lacksMarker = false;
  private olderNames: Promise<Set<string>> | undefined;

  private constructor(
    private readonly storage: Storage,
    private readonly control: JobControl,
    private readonly outputs: KnownFile[],
    private readonly listed: (KnownFile & { source: Source }) | null
  ) {}

  /** `listed` is the manifest that the folder is held against. */
  static async open(
    storage: Storage,
    control: JobControl,
    outputs: FileRef[],
    listed: OpenManifest | null
  ) {
    // The command's output does not exist until the job ends, so it may have no stamp.
    const known = async (ref: FileRef) => ({
      ...ref,
      ...(await storage.describe(ref.uri).catch(() => null))
    });
    return new OwnManifests(
      storage,
      control,
      await Promise.all(outputs.map(known)),
      listed && { ...(await known(listed.ref)), source: listed.source }
    );
  }

  /** Takes the top of the folder, before any call below. */
  noteTop(children: Child[]): void {
    const marker = this.listed?.source.marker;
    this.lacksMarker = marker !== undefined && !children.some(({ name }) => name === marker);
  }

  isOutside(path: string): boolean {
    return !this.lacksMarker && (this.listed?.source.ignores?.(path) ?? false);
  }

  /** A quick test, which `judge` and `older` settle. */
  isCandidate(child: Child, path: string): boolean {
    const { outputs, listed } = this;
    for (const output of outputs) if (mayBe(child, output)) return true;
    return (
      listed !== null && (mayBe(child, listed) || this.mayBeCopy(child) || mayBeOlderManifest(path))
    );
  }

  judge(child: Child): Promise<LeftOut | null> {
    const key = [child.uri, child.size, child.modified].join();
    const verdict = this.judged.get(key) ?? this.identify(child);
    this.judged.set(key, verdict);
    return verdict;
  }

  /** Settled on the first walk, since the manifest may have let go of its entries by the next. */
  async older(files: Child[]): Promise<Set<string>> {
    const { listed, storage, control } = this;
    return listed
      ? (this.olderNames ??= olderManifests(files, listed.source, storage, control))
      : new Set();
  }

  private mayBeCopy({ name, size }: Child): boolean {
    const { listed } = this;
    return (
      size !== null &&
      size === listed?.size &&
      extensionOf(name) === extensionOf(listed.displayName)
    );
  }

  private async identify(child: Child): Promise<LeftOut | null> {
    const { storage, outputs, listed } = this;
    for (const output of outputs)
      if (mayBe(child, output) && (await isSameFile(storage, child.uri, output.uri))) return 'own';
    if (!listed) return null;
    if (mayBe(child, listed) && (await isSameFile(storage, child.uri, listed.uri))) return 'own';
    const resembles = this.mayBeCopy(child) || mayBe(child, listed);
    return resembles && (await haveSameBytes(storage, child.uri, listed.uri)) ? 'manifest' : null;
  }
}
