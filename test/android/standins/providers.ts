import type { Entry, Volume } from './volume';

/** A document provider: how it names files, and how it falls short of a file system. */
export interface Provider {
  authority: string;
  label: string;
  idOf(entry: Entry): string;
  find(id: string): Entry;
  /** Its own name for a file or a folder, if it has one. */
  nameOf?(entry: Entry): string | undefined;
  /** The folder in which it puts the copies that it serves in place of the files. */
  copiesIn?: string;
  /** Content comes through a pipe, which has no position and no size. */
  pipes?: boolean;
  /** What it gives for every size and time. */
  stamp?: { size?: number | null; modified?: number | null };
  rejectsTruncate?: boolean;
  /** The cursor's error extra, which comes with a partial listing. */
  listingError?: string;
}

export const externalStorage = (volumes: Volume[]): Provider => ({
  authority: 'com.android.externalstorage.documents',
  label: 'External Storage',
  idOf: entry => `${entry.volume.id}:${entry.path}`,
  find: id => volumes.find(each => id.startsWith(`${each.id}:`)).at(id.slice(id.indexOf(':') + 1))
});

export const RAW_PREFIX = 'raw:/storage/emulated/0/';

export const downloads = (internal: Volume): Provider => ({
  authority: 'com.android.providers.downloads.documents',
  label: 'Downloads',
  idOf: entry => `${entry.children ? 'msd' : 'msf'}:${entry.number}`,
  find: id =>
    id.startsWith(RAW_PREFIX)
      ? internal.at(id.slice(RAW_PREFIX.length))
      : internal.withNumber(Number(id.slice(4)))
});

export const camera = (volume: Volume): Provider => ({
  authority: 'com.android.mtp.documents',
  label: 'MTP Host',
  idOf: entry => String(entry.number),
  find: id => volume.withNumber(Number(id))
});

/** Another app's provider: a cloud drive, a network share or a file manager. */
export const thirdParty = (name: string, volume: Volume): Provider => ({
  authority: `org.example.${name.toLowerCase()}`,
  label: name,
  idOf: entry => `acc=1;doc=a/b+(${entry.number})`,
  find: id => volume.withNumber(Number(/\((\d+)\)/.exec(id)[1])),
  pipes: true
});
