import type { CompareRequest, FileRef, Filters, HashRequest, JobRequest, SideName } from '@/types';
import type { JobControl } from '../control';
import type { Storage } from '../ports';
import type { Source } from './entry';
import { manifestSource } from './manifestSource';
import { Root } from './root';
import { refuseSameSource } from './sameSource';
import { folderSource } from './walk';

interface OpenSide {
  source: Source;
  /** Null for a manifest. */
  root: Root | null;
}

export interface Sides extends Record<SideName, OpenSide> {
  /** The host cannot rule out that both sides are one folder or one file. */
  maybeSame: boolean;
}

const NO_FILTERS: Filters = { includeHidden: true, ignoreSystem: false };

const NOTHING: Source = {
  async *entries() {},
  size: 0,
  badLines: 0,
  notices: () => [],
  release: () => {}
};

export function openSides(job: JobRequest, storage: Storage, control: JobControl): Promise<Sides> {
  async function folder(ref: FileRef, manifest: FileRef | null): Promise<OpenSide> {
    const root = await Root.open(storage, ref);
    // The command's output does not exist until the job ends, so it may have no stamp.
    const own = manifest && {
      ...manifest,
      ...(await storage.describe(manifest.uri).catch(() => null))
    };
    return { root, source: folderSource({ root, filters: job, own }, control) };
  }

  async function hashSides({ source, output, base }: HashRequest): Promise<Sides> {
    const left = await folder(source, output);
    // A line that cannot be carried over would have its file hashed anew, and its damage blessed.
    const rules = { side: 'right', prefix: '', filters: NO_FILTERS, isBase: true } as const;
    const old = base ? await manifestSource(storage, { ref: base, ...rules }, control) : NOTHING;
    return { left, right: { source: old, root: null }, maybeSame: false };
  }

  async function compareSide(request: CompareRequest, side: SideName): Promise<OpenSide> {
    const { kind, ref } = request[side];
    const other = request[side === 'left' ? 'right' : 'left'];
    if (kind === 'folder') return folder(ref, other.kind === 'manifest' ? other.ref : null);
    const rules = { ref, side, prefix: request.stripPrefix[side], filters: job, isBase: false };
    return { root: null, source: await manifestSource(storage, rules, control) };
  }

  async function compareSides(request: CompareRequest): Promise<Sides> {
    const maybeSame = await refuseSameSource(request, storage);
    const left = await compareSide(request, 'left');
    return { left, right: await compareSide(request, 'right'), maybeSame };
  }

  return job.type === 'hash' ? hashSides(job) : compareSides(job);
}
