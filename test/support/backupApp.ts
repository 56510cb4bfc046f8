import * as app from '@/store';
import { manyFiles, noise } from './bytes';

export const RAW_BYTES = 100_000;
export const CARD = manyFiles(3, at => noise(RAW_BYTES, at));
export const FIRST = Object.keys(CARD)[0];

/** Starts a backup check of a folder or a manifest, and gives these answers to its questions. */
export function startCheck(phone, ref, backups, answers) {
  const kind = ref.uri.endsWith('.sha256') ? 'manifest' : 'folder';
  const original = { kind, folder: null, manifest: null, [kind]: ref };
  phone.store.dispatch(app.backupDraftChanged({ original, backups }));
  return phone.act(app.startBackupCheck(), ...answers);
}
