import { fstatSync, ftruncateSync, readFileSync, writeFileSync, writeSync } from 'node:fs';
import { open } from 'node:fs/promises';
import type { Writer } from '@/engine';
import { codeOf, rethrow, syncFile } from './faults';

export async function fileWriter(path: string): Promise<Writer> {
  const file = await open(path, 'w').catch(rethrow);
  const afterSync = (step: () => Promise<unknown>) =>
    file
      .sync()
      .then(step)
      .then(() => {}, rethrow);
  return {
    write: bytes => file.writeFile(bytes).catch(rethrow),
    cover: start => afterSync(() => file.write(start, 0, start.length, 0)),
    commit: () => afterSync(() => file.close()),
    abort: () => file.close().catch(() => {})
  };
}

const STDOUT = 1;
const LINUX_O_APPEND = 0o2000;

/** Where the next write to standard output lands. Null if that place cannot be written again. */
function outputPosition(size: number): number | null {
  try {
    const [position, flags] =
      readFileSync(`/proc/self/fdinfo/${STDOUT}`, 'utf8').match(/\d+/g) ?? [];
    return parseInt(flags, 8) & LINUX_O_APPEND ? null : Number(position);
  } catch {
    return size === 0 && process.platform !== 'linux' ? 0 : null;
  }
}

const attempt = async (step: () => unknown) => {
  try {
    step();
  } catch (error) {
    rethrow(error as Error);
  }
};

/** `process.stdout` would take a short write to a full disk for a whole one. */
function redirectedWriter(size: number): Writer {
  const position = outputPosition(size);
  const writer: Writer = {
    write: bytes => attempt(() => writeFileSync(STDOUT, bytes)),
    commit: () => attempt(() => syncFile(STDOUT)),
    // With no mark at its head, what was appended is taken back.
    abort: () => attempt(() => position ?? ftruncateSync(STDOUT, size)).catch(() => {})
  };
  if (position !== null) {
    writer.cover = async start => {
      await writer.commit();
      await attempt(() => writeSync(STDOUT, start, 0, start.length, position));
    };
  }
  return writer;
}

let readerLeft = false;

/** Whether a program such as `head` closed standard output before its end. */
export const hasReaderLeft = () => readerLeft;

function streamWriter(): Writer {
  // The write's callback gets the same error.
  process.stdout.on('error', () => {});
  return {
    write: bytes =>
      new Promise((resolve, reject) => {
        process.stdout.write(bytes, error => {
          if (!error) return resolve();
          readerLeft = codeOf(error) === 'EPIPE';
          reject(error);
        });
      }),
    commit: async () => {},
    abort: async () => {}
  };
}

export function standardWriter(): Writer {
  const found = fstatSync(STDOUT);
  return found.isFile() ? redirectedWriter(found.size) : streamWriter();
}
