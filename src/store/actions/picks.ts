import type { FileRef, FolderRef, PickKind, SideName } from '@/types';
import type { Documents } from '../ports';
import { hashDraftChanged, sideChanged } from '../state/drafts';
import { fileNameFor, localDateAndTime } from './fileNames';
import { userAction } from './prompts';

/** A manifest that is made from `base` gets a date, and if need be a time, to have a name of its own. */
export function createManifestFor(
  documents: Documents,
  source: FolderRef | null,
  base: FileRef | null
) {
  const nameWith = (...parts: string[]) =>
    fileNameFor([source?.displayName ?? 'checksums', ...parts].join(' '), 'sha256');
  const [date, time] = localDateAndTime(new Date());
  const parts = !base ? [] : base.displayName.includes(date) ? [date, time] : [date];
  return documents.create(nameWith(...parts), 'manifest');
}

export const pickOfKind = (documents: Documents, kind: Exclude<PickKind, 'output'>) =>
  kind === 'folder' ? documents.pickFolder() : documents.pickManifest();

// A cancelled picker gives null, and the earlier choice stays.

export const pickSource = () =>
  userAction(async (dispatch, getState, { platform }) => {
    const source = await platform.documents.pickFolder();
    if (!source) return;
    const { source: old, output } = getState().drafts.hash;
    // An output that is named after the old folder would mislead about the new one.
    const misnamed =
      old !== null &&
      old.displayName !== source.displayName &&
      output?.displayName.startsWith(fileNameFor(old.displayName, '').slice(0, -1));
    dispatch(hashDraftChanged({ source, output: misnamed ? null : output }));
  });

export const createOutput = () =>
  userAction(async (dispatch, getState, { platform }) => {
    const { source, base } = getState().drafts.hash;
    const output = await createManifestFor(platform.documents, source, base);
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
