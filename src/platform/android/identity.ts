import type { Child } from '@/engine';
import { inspect, list } from './listing';
import { native } from './native';
import {
  CAMERAS,
  isOnVolume,
  isPrivate,
  parseUri,
  placeOfPath,
  placeOfUri,
  type Place
} from './uris';

/** Null unless both places are known. */
function samePlace(place: Place | null, other: Place | null): boolean | null {
  return place && other && place.volume === other.volume && place.path === other.path;
}

/** Downloads and the media provider hide paths behind numbers, but an open file gives its own. */
async function locate({ uri, kind }: Child): Promise<Place | null> {
  const named = placeOfUri(uri);
  // Opening another provider's file could download it.
  if (named || !isOnVolume(uri)) return named;
  if (kind !== 'folder') return native.realPath(uri).then(placeOfPath, () => null);

  const children = await list(uri);
  const child = children.find(each => each.kind === 'file') ?? children.at(0);
  const inside = child ? await locate(child) : null;
  return inside && { ...inside, path: inside.path.split('/').slice(0, -1).join('/') };
}

export async function same(uri: string, otherUri: string): Promise<boolean | null> {
  if (isPrivate(uri) || isPrivate(otherUri)) return uri === otherUri;

  const [one, other] = [parseUri(uri), parseUri(otherUri)];
  if (one.authority === other.authority) {
    if (one.id === other.id) return true;
    // An id is unique within its provider. Only the system's give a file several.
    if (!isOnVolume(uri)) return false;
  }
  // A camera serves one client at a time, so no other provider reaches its files.
  if (one.authority === CAMERAS || other.authority === CAMERAS) return false;

  const byId = samePlace(placeOfUri(uri), placeOfUri(otherUri));
  if (byId !== null) return byId;

  const [first, second] = await Promise.all([inspect(uri), inspect(otherUri)]);
  if (first.kind !== second.kind) return false;
  const places = await Promise.all([locate(first), locate(second)]);
  const byPath = samePlace(...places);
  if (byPath !== null) return byPath;

  // Each provider has its own name for a drive's root.
  const namesDiffer = first.name !== second.name && places.every(place => place?.path !== '');
  const sizesDiffer = first.size !== null && second.size !== null && first.size !== second.size;
  return namesDiffer || sizesDiffer ? false : null;
}
