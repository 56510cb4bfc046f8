import type { FileRef } from '@/types';
import { Stopped, type JobControl } from '../core/control';
import { JobError } from '../core/errors';
import { MAX_ENTRIES } from '../core/limits';
import type { Storage } from '../core/ports';
import { toJobError } from '../files/reach';
import { readChunks } from '../files/read';
import { inBlocks, type Pause } from '../util/sorting';
import { chooseReader } from './formats';
import { parseLine } from './line';
import type { ChecksumList } from './list';
import { LineTooLong, TextFile } from './textBlocks';

// Past either of these with no entry yet, the rest of a file is not worth reading.
const MAX_OPENING_COST = 4 * 1024 * 1024;
const MAX_OPENING_BINARY_LINES = 1000;
// What a line costs beyond its characters, so that a file of empty lines is refused as quickly.
const LINE_COST = 16;

async function parse(file: TextFile, start: string, list: ChecksumList, control: JobControl) {
  const { table, name } = list;
  const reader = chooseReader(start, list);
  let characters = 0;
  try {
    for await (const block of file.blocks(reader.lineEnd)) {
      reader.read(block);
      list.noteMarks(block ?? '');
      characters += block?.length ?? 0;
      if (table.size + list.badLineCount > MAX_ENTRIES)
        throw new JobError({ kind: 'tooManyEntries', name });
      const isLong = characters + list.line * LINE_COST > MAX_OPENING_COST && !reader.awaitsEntries;
      if (table.size === 0 && (isLong || list.binaryLineCount > MAX_OPENING_BINARY_LINES)) return;
      if (reader.stopped) return;
      await control.proceed();
    }
    await reader.end?.(() => control.proceed());
  } catch (error) {
    if (!(error instanceof LineTooLong)) throw error;
    if (table.size > 0 || !list.plain)
      throw new JobError({ kind: 'lineTooLong', name, line: list.line + 1 });
    // The start of the line still tells what kind of file this is.
    const found = parseLine(start);
    if (list.line === 0) list.addBadLine(typeof found === 'string' ? found : 'malformed', start);
  }
}

/** Reads a file of any format into `list`, with its paths as written. Returns how the file starts. */
export async function readList(
  storage: Storage,
  ref: FileRef,
  list: ChecksumList,
  control: JobControl
): Promise<string> {
  const chunks = readChunks(storage, ref.uri);
  try {
    const file = new TextFile(chunks);
    const start = await file.start();
    await parse(file, start, list, control);
    list.table.closeBlock();
    return start;
  } catch (error) {
    throw error instanceof Stopped ? error : await toJobError(error, storage, ref, 'unreadable');
  } finally {
    await chunks.return(undefined);
  }
}

// BSD `find ./` writes `.//name`.
function withoutDots(path: string): string {
  if (!path.startsWith('./')) return path;
  const rest = path.slice(2);
  return (rest[0] === '.' || rest[0] === '/' ? path.replace(/^(\.\/+)+/, '') : rest) || path;
}

/** A leading folder as people type it, in the form that manifest paths are compared in. */
export function normalisePrefix(typed: string): string {
  const prefix = withoutDots(typed.includes('/') ? typed : typed.replace(/\\/g, '/'));
  return prefix === '' || prefix.endsWith('/') ? prefix : `${prefix}/`;
}

/** GNU tools escape a backslash in a name, so a bare one with no `/` in sight comes from Windows. */
async function isFromWindows({ table, keepsBackslashes }: ChecksumList, pause: Pause) {
  if (keepsBackslashes || !(await table.anyPathHas('\\', pause))) return false;
  return table.everyPath(path => !withoutDots(path).includes('/'), pause);
}

/** Gives every path the form that it is compared in. Returns how many began with `prefix`. */
export async function normalisePaths(
  list: ChecksumList,
  prefix: string,
  pause: Pause
): Promise<number> {
  const { table } = list;
  if (await isFromWindows(list, pause)) await table.turnBackslashes(pause);
  if (prefix === '' && !(await table.anyPathHas('./', pause))) return 0;
  let stripped = 0;
  await inBlocks(table.size, pause, (start, end) => {
    for (let row = start; row < end; row++) {
      const written = table.pathOf(row);
      let path = withoutDots(written);
      if (prefix !== '' && path !== prefix && path.startsWith(prefix)) {
        path = withoutDots(path.slice(prefix.length));
        stripped++;
      }
      table.dropStart(row, written.length - path.length);
    }
  });
  return stripped;
}
