import { StorageError, type Child } from '@/engine';
import { attempt, native, type DocumentRow } from './native';
import { documentUri } from './uris';

const FOLDER_TYPE = 'vnd.android.document/directory';

/** `Document.FLAG_VIRTUAL_DOCUMENT`: an online document that has no bytes of its own. */
const VIRTUAL = 1 << 9;

function kindOf({ name, mimeType, flags }: DocumentRow): Child['kind'] {
  if (!name) return 'badName';
  if (mimeType === FOLDER_TYPE) return 'folder';
  return (flags ?? 0) & VIRTUAL ? 'special' : 'file';
}

function toChild(row: DocumentRow, uri: string): Child {
  // Providers also say "unknown" with a size of -1 or a time of 0.
  const size = row.size ?? -1;
  const modified = row.modified ?? 0;
  const kind = kindOf(row);
  return {
    name: row.name || String(row.id),
    uri,
    kind,
    size: size < 0 || kind === 'folder' ? null : size,
    modified: modified > 0 ? modified : null
  };
}

export const inspect = (uri: string): Promise<Child> =>
  attempt(async () => toChild(await native.queryDocument(documentUri(uri)), uri));

export async function list(folderUri: string): Promise<Child[]> {
  const rows = await attempt(() => native.queryChildren(`${documentUri(folderUri)}/children`));
  // A folder that went away while it was being listed comes back empty.
  if (rows.length === 0 && (await inspect(folderUri)).kind !== 'folder') {
    throw new StorageError('vanished');
  }
  const prefix = documentUri(folderUri, '');
  return rows.map(row => {
    if (!row.id) throw new StorageError('unreadable', 'The provider listed a file with no id');
    return toChild(row, prefix + encodeURIComponent(row.id));
  });
}
