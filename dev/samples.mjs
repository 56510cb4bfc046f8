// Makes folders to try each kind of job on.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

const root = process.argv[2] ?? 'samples';

const daysAgo = days => new Date(Date.now() - days * 86_400_000);
const noise = (seed, size) => createHash('shake256', { outputLength: size }).update(seed).digest();
const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

const listOf = files =>
  [...files.keys()]
    .sort()
    .map(path => `${sha256(files.get(path))}  ${path}\n`)
    .join('');

/** Files numbered from `first` to `last`, of about `size` bytes. */
function series(pathOf, first, last, size) {
  const numbers = Array.from({ length: last - first + 1 }, (_, at) => first + at);
  return numbers.map(number => {
    const path = pathOf(String(number).padStart(4, '0'));
    return [path, noise(path, size + number * 97)];
  });
}

const moved = (files, move) => [...files].map(([path, bytes]) => [move(path), bytes]);

function flipBit(files, path) {
  const bytes = Buffer.from(files.get(path));
  bytes[1000] ^= 1;
  files.set(path, bytes);
}

const card = new Map([
  ['notes.txt', Buffer.from('Day 3: Skógafoss, Vík\n')],
  ...series(n => `DCIM/100CANON/IMG_${n}.CR3`, 401, 460, 200_000),
  ...series(n => `DCIM/101CANON/MVI_${n}.MP4`, 2205, 2207, 5_800_000)
]);

const faulty = new Map(card);
flipBit(faulty, 'DCIM/100CANON/IMG_0412.CR3');
faulty.delete('DCIM/100CANON/IMG_0437.CR3');
faulty.set('Selects/waterfall.MP4', card.get('DCIM/101CANON/MVI_2206.MP4'));
faulty.delete('DCIM/101CANON/MVI_2206.MP4');

const shoots = new Map([
  ...moved(card, path => `Iceland/Day 3/${basename(path).replace(/^(IMG|MVI)_/, 'iceland-')}`),
  ...series(n => `Lisbon/lisbon-${n}.CR3`, 401, 420, 200_000)
]);

// An import into one folder, which skipped a clip because an older one had its name.
const library = new Map([
  ...moved(card, path => `Imports/${basename(path)}`),
  ...series(n => `Imports/MVI_${n}.MP4`, 2206, 2206, 900_000)
]);
library.delete('Imports/IMG_0437.CR3');

const photosThen = new Map([
  ...series(n => `2017/Holiday/IMG_${n}.JPG`, 1, 100, 20_000),
  ...series(n => `2019/Garden/IMG_${n}.JPG`, 201, 240, 20_000)
]);
const edits = new Map(series(n => `2019/Garden/IMG_${n}.JPG`, 201, 203, 30_000));
const additions = new Map(series(n => `2024/Birthday/IMG_${n}.JPG`, 301, 320, 20_000));
const photos = new Map([
  ...moved(photosThen, path => path.replace('Holiday', 'Crete')),
  ...edits,
  ...additions
]);
flipBit(photos, '2017/Crete/IMG_0007.JPG');
for (let shot = 236; shot <= 240; shot++) photos.delete(`2019/Garden/IMG_0${shot}.JPG`);

const releases = new Map(
  ['firmware-1.8.0.zip', 'firmware-1.8.1.zip'].map(name => [name, noise(name, 4_000_000)])
);
const downloads = new Map([...releases].slice(1)).set('SHA256SUMS', listOf(releases));

const samples = [
  ['Iceland', card, 'a camera card'],
  ['Archive', card, 'a true copy of it'],
  ['Backup', faulty, 'a copy with one photo damaged, one lost and one video moved'],
  ['Shoots', shoots, 'a library that has all of the card, renamed'],
  ['Photo library', library, 'a library that lacks a photo, and a video whose name was taken'],
  ['Family photos', photos, 'an archive with one damaged photo among its changes'],
  ['Family photos.sha256', listOf(photosThen), 'its manifest of a month ago'],
  ['Downloads', downloads, 'a download and its checksum list']
];

const taken = samples.map(([name]) => join(root, name)).find(existsSync);
if (taken) {
  console.error(`${taken} exists already. Remove it, or name another folder.`);
  process.exit(1);
}

function write(file, bytes, time) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, bytes);
  utimesSync(file, time, time);
}

// Times are what tells an edit from damage.
function timeOf(files, path) {
  if (files !== photos) return new Date();
  return daysAgo(edits.has(path) || additions.has(path) ? 2 : 400);
}

for (const [name, content, description] of samples) {
  if (typeof content === 'string') write(join(root, name), content, daysAgo(30));
  else
    for (const [path, bytes] of content)
      write(join(root, name, path), bytes, timeOf(content, path));
  console.log(`${join(root, name.padEnd(22))}${description}`);
}
