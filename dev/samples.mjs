// Makes folders to try Samesum on: a card, a true copy, and a copy with one fault of each kind.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const root = process.argv[2] ?? 'samples';

const noise = (seed, size) => createHash('shake256', { outputLength: size }).update(seed).digest();

function writeFolder(name, files) {
  for (const [path, bytes] of files) {
    const file = join(root, name, path);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, bytes);
  }
}

const card = new Map([['notes.txt', Buffer.from('Day 3: Skógafoss, Vík\n')]]);
for (let shot = 401; shot <= 460; shot++) {
  card.set(`DCIM/100CANON/IMG_0${shot}.CR3`, noise(`photo ${shot}`, 200_000 + shot * 97));
}
for (let clip = 2205; clip <= 2207; clip++) {
  card.set(`DCIM/101CANON/MVI_${clip}.MP4`, noise(`clip ${clip}`, 6_000_000 + clip));
}

const faulty = new Map(card);
const damaged = Buffer.from(card.get('DCIM/100CANON/IMG_0412.CR3'));
damaged[100_000] ^= 1;
faulty.set('DCIM/100CANON/IMG_0412.CR3', damaged);
faulty.delete('DCIM/100CANON/IMG_0437.CR3');
faulty.set('Selects/waterfall.MP4', card.get('DCIM/101CANON/MVI_2206.MP4'));
faulty.delete('DCIM/101CANON/MVI_2206.MP4');

const folders = { Iceland: card, Archive: card, Backup: faulty };
const taken = Object.keys(folders).find(name => existsSync(join(root, name)));
if (taken) {
  console.error(`${join(root, taken)} exists already. Remove it, or name another folder.`);
  process.exit(1);
}
for (const [name, files] of Object.entries(folders)) writeFolder(name, files);

console.log(`${join(root, 'Iceland')}  the card
${join(root, 'Archive')}  a true copy
${join(root, 'Backup')}   one photo damaged, one lost, one video moved`);
