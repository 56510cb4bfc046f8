import type { FileRef } from '@/types';
import type { Storage } from '../core/ports';
import { toJobError } from './reach';
import { encodeText, type TextChunks } from './text';

export async function writeText(storage: Storage, file: FileRef, text: TextChunks): Promise<void> {
  let writer;
  try {
    writer = await storage.write(file.uri);
    for await (const bytes of encodeText(text)) await writer.write(bytes);
    await writer.commit();
  } catch (error) {
    await writer?.abort();
    throw await toJobError(error, storage, file, 'writeFailed');
  }
}
