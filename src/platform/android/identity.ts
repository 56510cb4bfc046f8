import { File } from 'expo-file-system';
import { StorageError, type Description } from '@/engine';
import { inspect } from './listing';
import { deviceOf, locate } from './places';
import { driveOf, isCamera, isOnVolume, isPrivate, parseUri, placeOfUri, type Place } from './uris';

const pathOf = ({ volume, path }: Place) => (path ? `/${volume}/${path}` : `/${volume}`);

/** Android's volumes have no links, and most of them ignore letter case. */
const idOf = (place: Place) => pathOf(place).toLowerCase();

function samePlace(place: Place, other: Place): boolean | null {
  if (idOf(place) !== idOf(other)) return false;
  return pathOf(place) === pathOf(other) || null;
}

export async function same(uri: string, otherUri: string): Promise<boolean | null> {
  const uris = [uri, otherUri];
  if (uris.some(isPrivate)) return uri === otherUri;

  const [one, other] = uris.map(parseUri);
  if (one.authority === other.authority) {
    if (one.id === other.id) return true;
    // An id is unique within its provider. Only the system's give a file several.
    if (!isOnVolume(uri)) return false;
  }
  if (uris.some(isCamera) && uris.some(isOnVolume)) return false;

  const [named, otherNamed] = uris.map(placeOfUri);
  if (named && otherNamed) return samePlace(named, otherNamed);

  // Names prove nothing: each provider may call a file or a folder what it likes.
  const [first, second] = await Promise.all(uris.map(inspect));
  const sizesDiffer = first.size !== null && second.size !== null && first.size !== second.size;
  if (first.kind !== second.kind || sizesDiffer) return false;

  const [place, otherPlace] = await Promise.all([locate(first), locate(second)]);
  const byPath = place && otherPlace && samePlace(place, otherPlace);
  // Another app may serve a copy that it made, so its path can show a match and rule none out.
  return uris.every(isOnVolume) ? byPath : byPath || null;
}

export async function describe(uri: string): Promise<Description> {
  if (isPrivate(uri)) return describePrivate(uri);
  const document = await inspect(uri);
  const description = { size: document.size, modified: document.modified, drive: driveOf(uri) };
  const place = await locate(document);
  if (!place) return description;
  const device = isOnVolume(uri) && (await deviceOf(place.volume));
  return { ...description, id: idOf(place), place: pathOf(place), ...(device && { device }) };
}

function describePrivate(uri: string): Description {
  const { exists, size, modificationTime } = new File(uri).info();
  if (!exists) throw new StorageError('vanished');
  return { size: size ?? null, modified: modificationTime ?? null, drive: driveOf(uri) };
}
