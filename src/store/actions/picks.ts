import type { FolderRef, SideName } from '@/types';
import type { Documents } from '../ports';
import { hashDraftChanged, sideChanged } from '../state/drafts';
import { userAction } from './prompts';

/** Makes a display name fit for a new file on any drive, FAT included. */
export const fileNameFor = (name: string, extension: string) =>
  `${[...name.replace(/[^ -\uffff]|["*/:<>?\\|]/g, '_')].slice(0, 60).join('')}.${extension}`;

export function createManifestFor(
  documents: Documents,
  source: FolderRef | null,
  extending: boolean
) {
  // The date keeps the picker from offering the name of the manifest being extended.
  const date = extending ? ` ${new Date().toISOString().slice(0, 10)}` : '';
  return documents.create(
    fileNameFor((source?.displayName ?? 'checksums') + date, 'sha256'),
    'manifest'
  );
}

export const pickOfKind = (documents: Documents, kind: 'folder' | 'manifest') =>
  kind === 'folder' ? documents.pickFolder() : documents.pickManifest();

// A cancelled picker gives null, and the earlier choice stays.

export const pickSource = () =>
  userAction(async (dispatch, _, { platform }) => {
    const source = await platform.documents.pickFolder();
    if (source) dispatch(hashDraftChanged({ source }));
  });

export const createOutput = () =>
  userAction(async (dispatch, getState, { platform }) => {
    const { source, base } = getState().drafts.hash;
    const output = await createManifestFor(platform.documents, source, base !== null);
    if (output) dispatch(hashDraftChanged({ output }));
  });

export const pickBase = () =>
  userAction(async (dispatch, _, { platform }) => {
    const base = await platform.documents.pickManifest();
    if (base) dispatch(hashDraftChanged({ base }));
  });

export const pickSide = (side: SideName) =>
  userAction(async (dispatch, getState, { platform }) => {
    const { kind } = getState().drafts.compare[side];
    const ref = await pickOfKind(platform.documents, kind);
    if (ref) dispatch(sideChanged({ side, [kind]: ref }));
  });
