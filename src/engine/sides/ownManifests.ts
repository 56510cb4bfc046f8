import type { FileRef, Stamp } from '@/types';
import { EMPTY_HASHES } from '../core/algorithms';
import type { JobControl } from '../core/control';
import { JobError } from '../core/errors';
import type { Child, Reader, Storage } from '../core/ports';
import { haveSameBytes, isSameFile } from '../files/compare';
import { extensionOf } from '../util/paths';
import type { LeftOut, Source } from './entry';
import { NO_FILTERS } from './filters';
import { manifestSource } from './manifestSource';

const SAMPLE_BYTES = 32 * 1024;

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

  isOutside(path: string): boolean {
    return this.listed?.source.ignores?.(path) ?? false;
  }

  /** A quick test, which `judge` settles. */
  suspects(child: Child, path: string): boolean {
    const { outputs, listed } = this;
    for (const output of outputs) if (mayBe(child, output)) return true;
    return listed !== null && (mayBe(child, listed) || this.mayBeCopy(child) || mayBeOlder(path));
  }

  judge(child: Child, path: string): Promise<LeftOut | null> {
    const key = [child.uri, child.size, child.modified].join();
    const verdict = this.judged.get(key) ?? this.identify(child, path);
    this.judged.set(key, verdict);
    return verdict;
  }

  private mayBeCopy({ name, size }: Child): boolean {
    const { listed } = this;
    return (
      size !== null &&
      size === listed?.size &&
      extensionOf(name) === extensionOf(listed.displayName)
    );
  }

  private async identify(child: Child, path: string): Promise<LeftOut | null> {
    const { storage, outputs, listed } = this;
    for (const output of outputs)
      if (mayBe(child, output) && (await isSameFile(storage, child.uri, output.uri))) return 'own';
    if (!listed) return null;
    if (mayBe(child, listed) && (await isSameFile(storage, child.uri, listed.uri))) return 'own';
    const resembles = this.mayBeCopy(child) || mayBe(child, listed);
    if (resembles && (await haveSameBytes(storage, child.uri, listed.uri))) return 'manifest';
    return mayBeOlder(path) && (await this.describesFolder(child, listed.source))
      ? 'manifest'
      : null;
  }

  /** Whether most of a file's first lines share a path or a hash with the folder's manifest. */
  private async describesFolder({ uri, name }: Child, listed: Source): Promise<boolean> {
    const rules = { side: 'left', prefix: '', filters: NO_FILTERS, isBase: false } as const;
    const ref = { uri, displayName: name };
    const start = await manifestSource(
      startOnly(this.storage),
      { ...rules, ref },
      this.control
    ).catch((error: unknown) => (error instanceof JobError ? null : Promise.reject(error)));
    const sample = (await start?.entries().next())?.value;
    if (!sample) return false;
    const paths = new Set(sample.map(({ path }) => path));
    const hashes = new Set(sample.map(({ hash }) => hash));
    hashes.delete(EMPTY_HASHES['SHA-256']);
    let shared = 0;
    for await (const entries of listed.entries()) {
      for (const { path, hash } of entries) if (hashes.delete(hash) || paths.has(path)) shared++;
      if (shared * 2 >= sample.length) return true;
      await this.control.proceed();
    }
    return false;
  }
}

const mayBeOlder = (path: string) => path.endsWith('.sha256') && !path.includes('/');

/** An archive may keep a manifest for every month, and the start of each is enough to know it. */
const startOnly = (storage: Storage): Storage =>
  Object.assign(Object.create(storage) as Storage, {
    async read(uri: string): Promise<Reader> {
      const reader = await storage.read(uri);
      let left = SAMPLE_BYTES;
      return {
        async next() {
          const chunk = left > 0 ? ((await reader.next())?.subarray(0, left) ?? null) : null;
          left -= chunk?.length ?? 0;
          return chunk;
        },
        close: () => reader.close()
      };
    },
    describe: (uri: string) => storage.describe(uri)
  });
