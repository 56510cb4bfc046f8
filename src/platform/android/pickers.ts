import { Directory, File } from 'expo-file-system';
import type { DocumentKind } from '@/store/ports';
import type { FileRef } from '@/types';
import { inspect } from './listing';
import { native } from './native';
import { answerOf } from './systemScreen';
import { INTERNAL, parseUri, placeOfUri } from './uris';

export const MIME_TYPES: Record<DocumentKind, string> = {
  // As `text/plain`, Android would name the file `x.sha256.txt`.
  manifest: 'application/octet-stream',
  text: 'text/plain',
  json: 'application/json'
};

async function toRef(uri: string): Promise<FileRef> {
  const place = placeOfUri(uri);
  const [{ name }, location] = await Promise.all([
    inspect(uri),
    place
      ? native.volumeLabel(place.volume === INTERNAL ? null : place.volume)
      : native.providerLabel(parseUri(uri).authority)
  ]);
  if (!location) return { uri, displayName: name };
  // The provider calls a drive's root "0" or "1234-5678".
  return { uri, displayName: place?.path === '' ? location : name, location };
}

async function pick(showPicker: () => Promise<string | null>): Promise<FileRef | null> {
  const uri = await answerOf(showPicker());
  return uri ? await toRef(uri) : null;
}

export const pickFolder = () =>
  pick(async () => {
    try {
      // expo-file-system appends a slash that the grant does not have.
      return (await Directory.pickDirectoryAsync()).uri.replace(/\/$/, '');
    } catch (error) {
      // The error's code comes from a class name, which a minified build changes.
      if (String(error).includes('picker was cancelled')) return null;
      throw error;
    }
  });

export const pickManifest = () =>
  pick(async () => (await File.pickFileAsync({ mimeTypes: ['*/*'] })).result?.uri ?? null);

export const create = (suggestedName: string, kind: DocumentKind) =>
  pick(() => native.createDocument(suggestedName, MIME_TYPES[kind]));

export async function keepOnly(uris: ReadonlySet<string>): Promise<void> {
  const kept = new Set([...uris].map(decodeURIComponent));
  for (const grant of await native.grants()) {
    if (!kept.has(decodeURIComponent(grant))) await native.releaseGrant(grant);
  }
}
