import type { FileRef } from '@/types';
import { JobError } from '../core/errors';
import type { Storage, Writer } from '../core/ports';
import { holdsText } from './compare';
import { toJobError } from './reach';
import { encodeText, utf8, type TextChunks } from './text';

export interface Mark {
  /** Says that the file is incomplete. */
  line: string;
  /** Awaited before the first byte. Where a file cannot seek, nothing marks it meanwhile. */
  beforeWriting?(marked: boolean): Promise<void>;
}

/**
 * Keeps the mark at the file's head until the rest is on the drive. A mark is far shorter than a
 * sector, so covering it is one step, as is writing a text that is no longer than it.
 */
async function writeBehindMark(
  writer: Writer,
  chunks: AsyncIterable<Uint8Array>,
  mark: Uint8Array
): Promise<void> {
  const start = new Uint8Array(mark.length);
  let held = 0;
  let marked = false;
  for await (const chunk of chunks) {
    const taken = Math.min(chunk.length, start.length - held);
    start.set(chunk.subarray(0, taken), held);
    held += taken;
    if (taken === chunk.length) continue;
    if (!marked) await writer.write(mark);
    marked = true;
    await writer.write(taken > 0 ? chunk.slice(taken) : chunk);
  }
  if (marked) await writer.cover?.(start);
  else if (held > 0) await writer.write(start.slice(0, held));
}

export async function writeText(
  storage: Storage,
  file: FileRef,
  text: TextChunks,
  mark?: Mark
): Promise<void> {
  let writer;
  try {
    writer = await storage.write(file.uri);
    await mark?.beforeWriting?.(writer.cover !== undefined);
    if (mark && writer.cover) await writeBehindMark(writer, encodeText(text), utf8(mark.line));
    else for await (const bytes of encodeText(text)) await writer.write(bytes);
    await writer.commit();
  } catch (error) {
    await writer?.abort();
    throw await toJobError(error, storage, file, 'writeFailed');
  }
}

/** Writes, then reads back: a drive can accept bytes and lose them. */
export async function saveText(
  storage: Storage,
  file: FileRef,
  text: () => TextChunks,
  mark?: Mark
): Promise<void> {
  await writeText(storage, file, text(), mark);
  try {
    if (await holdsText(storage, file.uri, text())) return;
  } catch (error) {
    throw await toJobError(error, storage, file, 'writeFailed');
  }
  throw new JobError({ kind: 'writeFailed', name: file.displayName });
}
