const EXTERNAL_STORAGE = 'com.android.externalstorage.documents';
const DOWNLOADS = 'com.android.providers.downloads.documents';
const MEDIA = 'com.android.providers.media.documents';
const CAMERAS = 'com.android.mtp.documents';

/** The volume id of internal storage. Other volumes go by their UUID. */
export const INTERNAL = 'primary';

/** A path from the root of a volume, with no leading `/`. */
export interface Place {
  volume: string;
  path: string;
}

const CONTENT_URI = /^(content:\/\/([^/]+)(?:\/tree\/([^/]+))?)(?:\/document\/([^/]+))?$/;

export function parseUri(uri: string): { base: string; authority: string; id: string } {
  const [, base, authority, tree, document = tree] = CONTENT_URI.exec(uri) ?? [];
  if (!document) throw new Error(`Not a document URI: ${uri}`);
  return { base, authority, id: decodeURIComponent(document) };
}

/** The URI of a document, by default the picked one, under the grant that `uri` came with. */
export function documentUri(uri: string, id = parseUri(uri).id): string {
  return `${parseUri(uri).base}/document/${encodeURIComponent(id)}`;
}

/** The picked folder that a document was listed under, or else the document itself. */
export const pickOf = (uri: string) => uri.replace(/(\/tree\/[^/]+)\/document\/[^/]+$/, '$1');

export const isCamera = (uri: string) => uri.startsWith(`content://${CAMERAS}/`);

/** Whether this is one of the app's own files, which no provider serves. */
export const isPrivate = (uri: string) => uri.startsWith('file:');

/** These providers serve real files on the phone's volumes. Any other may serve a pipe. */
export const isOnVolume = (uri: string) =>
  [EXTERNAL_STORAGE, DOWNLOADS, MEDIA].some(authority => uri.startsWith(`content://${authority}/`));

/** One volume is mounted at several points, and each provider opens files through its own. */
const MOUNTED_PATH =
  /^\/(?:storage|data|mnt\/(?:media_rw|(?:user|pass_through|runtime)\/[^/]+))\/(?:(?:emulated|media)\/\d+|([\dA-Fa-f-]{8,}))\/([^]+)$/;

export function placeOfPath(absolutePath: string): Place | null {
  const [, volume = INTERNAL, path] = MOUNTED_PATH.exec(absolutePath) ?? [];
  return path ? { volume, path } : null;
}

/** Where a document is, if its id says. */
export function placeOfUri(uri: string): Place | null {
  const { authority, id } = parseUri(uri);
  const [, root, path] = /^([^:]+):([^]*)$/.exec(id) ?? [];
  if (authority === EXTERNAL_STORAGE && root) {
    return root === 'home'
      ? { volume: INTERNAL, path: path ? `Documents/${path}` : 'Documents' }
      : { volume: root, path };
  }
  if (authority !== DOWNLOADS) return null;
  if (id === 'downloads') return { volume: INTERNAL, path: 'Download' };
  return root === 'raw' ? placeOfPath(path) : null;
}

export function driveOf(uri: string): string {
  if (isPrivate(uri)) return INTERNAL;
  return isOnVolume(uri) ? (placeOfUri(uri)?.volume ?? INTERNAL) : parseUri(uri).authority;
}
