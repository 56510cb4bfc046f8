import type { FileRef, Side, SideName } from '@/types';
import type { JobControl } from '../core/control';
import type { Storage } from '../core/ports';
import type { Source } from './entry';
import { manifestSource, type ManifestRules } from './manifestSource';
import { merge, type Pair } from './merge';
import { Root } from './root';
import { folderSource } from './walk';

export interface OpenSide {
  source: Source;
  /** Null for a manifest. */
  root: Root | null;
}

export type Sides = Record<SideName, OpenSide>;

export interface SideRules extends Omit<ManifestRules, 'ref'> {
  /** The job's own manifest, to leave out if it lies in the folder. */
  own: FileRef | null;
}

export const NO_SIDE: OpenSide = {
  root: null,
  source: { async *entries() {}, size: 0, badLines: 0, notices: () => [], release: () => {} }
};

export async function openSide(
  { kind, ref }: Side,
  rules: SideRules,
  storage: Storage,
  control: JobControl
): Promise<OpenSide> {
  switch (kind) {
    case 'manifest':
      return { root: null, source: await manifestSource(storage, { ...rules, ref }, control) };
    case 'folder': {
      const root = await Root.open(storage, ref);
      // The command's output does not exist until the job ends, so it may have no stamp.
      const own = rules.own && {
        ...rules.own,
        ...(await storage.describe(rules.own.uri).catch(() => null))
      };
      return { root, source: folderSource({ root, filters: rules.filters, own }, control) };
    }
  }
}

/** `last` promises that the sides will not be listed again, so their memory can go meanwhile. */
export async function* pairsOf(
  sides: Sides,
  control: JobControl,
  last = false
): AsyncGenerator<Pair[]> {
  const sources = [sides.left.source, sides.right.source];
  const pairs = merge(sources[0].entries(), sources[1].entries());
  if (last) for (const source of sources) source.release();
  for await (const batch of pairs) {
    yield batch;
    await control.proceed();
  }
}
