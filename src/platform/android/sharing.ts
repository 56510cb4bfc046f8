import { uuid } from 'expo';
import type { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentKind } from '@/store/ports';
import type { FileRef } from '@/types';
import { withPrintFonts } from '../common/printFonts';
import { MIME_TYPES } from './pickers';
import { readCached } from './reader';
import { answerOf } from './systemScreen';
import { isPrivate } from './uris';
import { write } from './writer';

let outbox: Directory | undefined;

function newTemporaryFile(name: string): File {
  if (!outbox) {
    // Emptied once a launch and no sooner, since another app may still be reading a shared file.
    outbox = new Directory(Paths.cache, 'outbox');
    if (outbox.exists) outbox.delete();
  }
  const folder = new Directory(outbox, uuid.v4());
  folder.create({ intermediates: true });
  // expo-file-system would leave `[` and `|` unescaped, which its own Android side rejects.
  return new File(folder.uri + encodeURIComponent(name.replaceAll('/', '_')));
}

export async function createTemporary(name: string): Promise<FileRef> {
  const file = newTemporaryFile(name);
  file.create();
  return { uri: file.uri, displayName: name };
}

async function privateCopy(file: FileRef): Promise<FileRef> {
  const copy = await createTemporary(file.displayName);
  const reader = await readCached(file.uri);
  let writer;
  try {
    writer = await write(copy.uri);
    for (let chunk; (chunk = await reader.next());) await writer.write(chunk);
    await writer.commit();
    return copy;
  } catch (error) {
    await writer?.abort();
    throw error;
  } finally {
    reader.close();
  }
}

export async function share(file: FileRef, kind: DocumentKind): Promise<void> {
  // expo-sharing takes only the app's own files.
  const { uri } = isPrivate(file.uri) ? file : await privateCopy(file);
  await answerOf(shareAsync(uri, { mimeType: MIME_TYPES[kind] }));
}

/** expo-print gives its page no base URL, so the page can load no file. */
async function dataUrlOf(font: Asset): Promise<string> {
  const { localUri, uri } = await font.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

export async function sharePdf(name: string, page: string): Promise<void> {
  const html = await withPrintFonts(page, dataUrlOf);
  // Left to itself, the page would follow the phone's font size.
  const printed = await printToFileAsync({ html, textZoom: 100 });
  const named = newTemporaryFile(name);
  await new File(printed.uri).move(named);
  await answerOf(shareAsync(named.uri, { mimeType: 'application/pdf' }));
}
