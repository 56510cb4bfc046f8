import type { Child } from '@/engine';
import { list } from './listing';
import { native } from './native';
import {
  INTERNAL,
  isCamera,
  isOnVolume,
  pickOf,
  placeOfPath,
  placeOfUri,
  type Place
} from './uris';

/** Opening another app's file may download it, so a larger one is not opened to learn its path. */
const MAX_PROBE_BYTES = 32 * 1024 * 1024;

/** The most folders that are listed in search of a file to open. */
const MAX_LISTINGS = 8;

/** Picks whose provider served a pipe or a private copy. It is not asked twice. */
const pathless = new Set<string>();

const probeCost = ({ uri, size }: Child) => (isOnVolume(uri) ? 0 : (size ?? Infinity));

/** A small file in or under a folder, and how many levels down it lies. */
async function fileUnder(folder: Child): Promise<[Child, number] | null> {
  const folders: [Child, number][] = [[folder, 1]];
  for (let at = 0; at < Math.min(folders.length, MAX_LISTINGS); at++) {
    const [{ uri }, depth] = folders[at];
    let smallest: Child | undefined;
    for (const child of await list(uri)) {
      if (child.kind === 'folder') folders.push([child, depth + 1]);
      const limit = smallest ? probeCost(smallest) : MAX_PROBE_BYTES;
      if (child.kind === 'file' && probeCost(child) < limit) smallest = child;
    }
    if (smallest) return [smallest, depth];
  }
  return null;
}

async function probe(document: Child): Promise<Place | null> {
  const [file, depth] = (document.kind === 'folder' && (await fileUnder(document))) || [
    document,
    0
  ];
  if (file.kind !== 'file' || probeCost(file) >= MAX_PROBE_BYTES) return null;
  const place = placeOfUri(file.uri) ?? placeOfPath(await native.realPath(file.uri));
  if (!place) {
    if (!isOnVolume(file.uri)) pathless.add(pickOf(file.uri));
    return null;
  }
  const names = place.path.split('/');
  return depth > names.length
    ? null
    : { ...place, path: names.slice(0, names.length - depth).join('/') };
}

/** Where a document lies. Most providers hide that behind an id, but an open file gives its path. */
export async function locate(document: Child): Promise<Place | null> {
  const named = placeOfUri(document.uri);
  if (named || isCamera(document.uri) || pathless.has(pickOf(document.uri))) return named;
  return probe(document).catch(() => null);
}

const MOUNT = /^\/dev\/block\/vold\/public:(\d+)[,_](\d+) \/mnt\/media_rw\/(\S+) /;

/** Linux's major numbers for SCSI disks, which USB drives are, and for cards in a built-in slot. */
const SCSI_MAJOR = /^(8|6[5-9]|7[01])$/;
const CARD_MAJOR = '179';
const MINORS_PER_DISK = 16;

function parseMount(line: string) {
  const [, major, minor, volume] = MOUNT.exec(line) ?? [];
  if (major === CARD_MAJOR) return { volume, disk: major };
  const index = Math.floor(Number(minor) / MINORS_PER_DISK);
  return { volume, disk: SCSI_MAJOR.test(major) ? `${major}:${index}` : null };
}

/**
 * Names the disk that a volume is a partition of. The kernel gives a disk's number to the next one
 * in the same port, so the name is that of the disk's first volume.
 */
export async function deviceOf(volume: string): Promise<string | undefined> {
  if (volume === INTERNAL) return INTERNAL;
  const mounts = (await native.mounts().catch(() => [])).map(parseMount);
  const disk = mounts.find(mount => mount.volume === volume)?.disk;
  if (!disk) return undefined;
  return mounts.flatMap(mount => (mount.disk === disk ? mount.volume : [])).sort()[0];
}
