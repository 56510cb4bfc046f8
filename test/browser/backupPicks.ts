import { noise } from '../support/bytes';

export const [PHOTO, LOST, CLIP] = [noise(2000), noise(3000), noise(50_000)];
export const CARD = {
  'DCIM/100CANON/IMG_0412.CR3': PHOTO,
  'DCIM/100CANON/IMG_0437.CR3': LOST,
  'DCIM/101CANON/MVI_2206.MP4': CLIP,
  'MISC/empty.ctg': ''
};
export const RENAMED = {
  'Day 3/a.cr3': PHOTO,
  'Day 3/b.cr3': LOST,
  'Day 3/c.mp4': CLIP,
  other: 'x'
};
export const CLASH = { 'Imports/IMG_0412.CR3': PHOTO, 'Imports/MVI_2206.MP4': 'an older clip' };

export async function pickAll(app, t, original, ...backups) {
  await app.openTab(t.tabs.compare);
  await app.tap(new RegExp(`^${t.compare.backup.label}`));
  if (/\.(sha256|txt)$/.test(original)) await app.choose(/^Original\s?: Manifest/);
  await app.pick(t.backupCheck.pickOriginal, original);
  for (const backup of backups) await app.pick(t.backupCheck.add, backup);
}
