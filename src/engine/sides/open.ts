import type { FileRef, FolderRef, Side, SideName, Stamp } from '@/types';
import type { JobControl } from '../core/control';
import type { Storage } from '../core/ports';
import { describePick } from '../files/reach';
import type { Source } from './entry';
import { NO_FILTERS } from './filters';
import type { ListingRules } from './listing';
import { manifestSource, type ManifestRules } from './manifestSource';
import { merge, type Pair } from './merge';
import { OwnManifests } from './ownManifests';
import { Root } from './root';
import { folderSource } from './walk';

export interface OpenSide {
  source: Source;
  /** Null for a manifest. */
  root: Root | null;
  /** For a manifest: its file, and its stamp from before it was read. */
  file?: { ref: FileRef; stamp: Stamp };
}

export type Sides = Record<SideName, OpenSide>;

export const NO_SIDE: OpenSide = {
  root: null,
  source: { async *entries() {}, size: 0, badLines: 0, notices: () => [], release: () => {} }
};

export interface FolderRules extends Pick<ListingRules, 'side' | 'onlySide' | 'filters'> {
  /** The job's outputs, and the side that the folder is held against. Any may lie inside it. */
  outputs?: FileRef[];
  against?: OpenSide;
}

export async function openFolder(
  ref: FolderRef,
  { outputs = [], against, ...rules }: FolderRules,
  storage: Storage,
  control: JobControl
): Promise<OpenSide & { root: Root }> {
  const root = await Root.open(storage, ref);
  const listed = against?.file ? { ref: against.file.ref, source: against.source } : null;
  const own = await OwnManifests.open(storage, control, outputs, listed);
  return { root, source: folderSource({ ...rules, root, own }, control) };
}

export async function openManifest(
  rules: ManifestRules,
  storage: Storage,
  control: JobControl
): Promise<OpenSide> {
  const { ref } = rules;
  const stamp = await describePick(storage, ref);
  return {
    root: null,
    file: { ref, stamp },
    source: await manifestSource(storage, rules, control)
  };
}

export function openSide(
  { kind, ref }: Side,
  rules: Omit<ManifestRules, 'ref'> & Omit<FolderRules, 'side'>,
  storage: Storage,
  control: JobControl
): Promise<OpenSide> {
  switch (kind) {
    case 'manifest':
      return openManifest({ ...rules, ref }, storage, control);
    case 'folder':
      return openFolder(ref, rules, storage, control);
  }
}

/** `last` promises that the sides will not be merged again, so their memory can go meanwhile. */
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

/** The manifest that a new one is made from. No filter may drop a line of it. */
export const openBase = (ref: FileRef, prefix: string, storage: Storage, control: JobControl) =>
  openManifest({ ref, prefix, side: 'right', filters: NO_FILTERS, isBase: true }, storage, control);
