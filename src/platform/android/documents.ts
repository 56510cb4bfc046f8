import type { Documents } from '@/store/ports';
import { create, keepOnly, pickFolder, pickManifest } from './pickers';
import { createTemporary, share, sharePdf } from './sharing';

export const documents: Documents = {
  pickFolder,
  pickManifest,
  create,
  keepOnly,
  createTemporary,
  share,
  sharePdf,
  // A created file is already where the user put it.
  deliver: async () => {}
};
