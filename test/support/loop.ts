import { execFileSync } from 'node:child_process';
import {
  closeSync,
  cpSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
  writeSync
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { realFolder } from './disk';

// Real drives for tests: images on loop devices. Changing an image damages the drive behind the
// system's back, as a bad cable or a failing card does.

const IMAGE_BYTES = 48 * 1024 * 1024;

const run = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' }).trim();

const undo = [];
function unmountAll() {
  while (undo.length > 0) undo.pop()();
}
afterEach(unmountAll);

function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'samesum drive-'));
  undo.push(() => rmSync(folder, { recursive: true }));
  return folder;
}

function mount(command, ...args) {
  const root = join(scratch(), 'mounted');
  mkdirSync(root);
  run(command, ...args, root);
  undo.push(() => run('umount', root));
  return root;
}

export const bindMount = folder => mount('mount', '--bind', folder);

export function memoryDrive(files = {}, size = '16m') {
  const root = mount('mount', '-t', 'tmpfs', '-o', `size=${size}`, 'none');
  cpSync(realFolder(files), root, { recursive: true });
  return root;
}

/** A mounted `ext4` or `exfat-fuse` drive that holds `{ path: content }`, synced and still cached. */
export function loopDrive(type, files = {}, options = 'rw') {
  const image = join(scratch(), 'image');
  writeFileSync(image, '');
  truncateSync(image, IMAGE_BYTES);
  if (type === 'ext4') run('mkfs.ext4', '-q', '-b', '4096', image);
  else run('mkfs.exfat', image);
  const device = run('losetup', '--find', '--show', image);
  undo.push(() => run('losetup', '--detach', device));
  const root = mount(type === 'ext4' ? 'mount' : 'mount.exfat-fuse', '-o', options, device);
  rmSync(join(root, 'lost+found'), { recursive: true, force: true });
  run('cp', '-r', `${realFolder(files)}/.`, root);
  run('sync', '--file-system', root);
  run('sync', device);

  /** A journal may hold them too. */
  function positionsOf(bytes) {
    const stored = readFileSync(image);
    if (!stored.includes(bytes)) throw new Error('The drive does not hold these bytes');
    return [stored.indexOf(bytes), stored.lastIndexOf(bytes)];
  }

  return {
    root,
    /** Zeroes these bytes where the drive holds them. */
    damage(bytes) {
      const descriptor = openSync(image, 'r+');
      for (const position of positionsOf(bytes))
        writeSync(descriptor, Buffer.alloc(bytes.length), 0, bytes.length, position);
      closeSync(descriptor);
    },
    /** From these bytes on, the drive answers every read with an error. */
    failFrom(bytes) {
      truncateSync(image, positionsOf(bytes)[0]);
      run('losetup', '--set-capacity', device);
    }
  };
}

/** `describe`, or `describe.skip` with a warning where such a drive cannot be mounted. */
export function describeOn(type, name, tests) {
  let skipped = false;
  try {
    loopDrive(type);
  } catch (error) {
    console.warn(`Skipped, since no ${type} image can be mounted here: ${name}\n${error.message}`);
    skipped = true;
  }
  unmountAll();
  (skipped ? describe.skip : describe)(`${name} (${type})`, tests);
}
