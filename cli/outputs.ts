import {
  accessSync,
  constants,
  lstatSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync
} from 'node:fs';
import { chmod, open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  incompleteLine,
  isReachable,
  JobError,
  LINE_ENDS,
  saveText,
  writeText,
  type ManifestOutput,
  type OutputPort,
  type PageStore,
  type Storage
} from '@/engine';
import type { FileRef, Job } from '@/types';
import { isFull } from './node/faults';
import { interruptible } from './node/signals';
import { STANDARD_OUTPUT } from './node/storage';
import { atPath, inspect, refTo } from './paths';
import { Refusal, untilInterrupted } from './terminal';

const markOf = ({ lineEnding }: ManifestOutput, reason = 'not fully written') =>
  incompleteLine(reason) + LINE_ENDS[lineEnding];

const exists = (path: string) =>
  atPath(path, () => lstatSync(path, { throwIfNoEntry: false })) !== undefined;

interface FileRules {
  /** An existing file may be replaced. */
  force?: boolean;
  /** A cancelled job leaves a new file with what it had read, marked incomplete. */
  keepsPartial?: boolean;
  /** The manifest that the output is made from. */
  base?: FileRef | null;
}

function checkOutput({ uri, displayName: path }: FileRef, { force, base }: FileRules): void {
  if (path === '' || path === '-') throw new Refusal('the output needs a file name');
  atPath(dirname(uri), folder => accessSync(folder, constants.W_OK));
  if (!exists(path) && !path.endsWith('/')) return;
  if (!inspect(path).isFile()) throw new Refusal(`${path}: not a regular file`);
  // The engine refuses the base for good, so --force is not suggested for it.
  if (!force && uri !== base?.uri)
    throw new Refusal(`${path} already exists. Use --force to replace it.`);
}

/** Makes a rename last. Windows and some file systems cannot sync a folder. */
const syncFolder = (path: string) =>
  open(path)
    .then(folder => folder.sync().finally(() => folder.close()))
    .catch(() => {});

/** Writes a draft beside the file, reads it back and renames it, so the file is old or whole. */
function renameOutput(
  storage: Storage,
  pages: PageStore,
  { force, keepsPartial }: FileRules
): OutputPort {
  return {
    open: async () => {},
    isPresent: ({ file }) => isReachable(storage, { ...file, uri: dirname(file.uri) }),
    save(output, ending) {
      const { uri, displayName } = output.file;
      const draft = join(dirname(uri), `.samesum-${process.pid}-${Date.now()}.tmp`);
      const cleanUp = () => rmSync(draft, { force: true });
      let cancelled = ending === 'cancelled';
      return interruptible({ cancel: () => (cancelled = true), cleanUp }, async () => {
        if (cancelled && (!keepsPartial || exists(uri))) return 'untouched';
        const mode = statSync(uri, { throwIfNoEntry: false })?.mode;
        try {
          writeFileSync(draft, '', { flag: 'wx', mode: mode && 0o600 });
          const text = () => output.text(ending, pages);
          await saveText(storage, { uri: draft, displayName }, text, { line: markOf(output) });
          if (mode) await chmod(draft, mode).catch(() => {});
          if (cancelled && exists(uri)) return 'untouched';
          if (!force && exists(uri))
            throw new JobError({ kind: 'outputChanged', name: displayName });
          renameSync(draft, uri);
        } catch (error) {
          throw error instanceof JobError
            ? error
            : new JobError({ kind: isFull(error) ? 'diskFull' : 'writeFailed', name: displayName });
        } finally {
          cleanUp();
        }
        await syncFolder(dirname(uri));
        return ending === 'completed' ? 'whole' : 'partial';
      });
    }
  };
}

/** A file keeps a mark at its head until it is whole. A stream that is cut short ends with one. */
const standardOutput = (storage: Storage, pages: PageStore): OutputPort => ({
  open: async () => {},
  async save(output, ending) {
    const whole = await untilInterrupted(
      output.text(ending, pages),
      markOf(output, 'the job was cancelled'),
      text => writeText(storage, output.file, text, { line: markOf(output) })
    );
    return whole && ending === 'completed' ? 'whole' : 'partial';
  }
});

export interface Destination {
  file: FileRef;
  port(storage: Storage, pages: PageStore): OutputPort;
}

export const STANDARD_DESTINATION: Destination = {
  file: { uri: STANDARD_OUTPUT, displayName: 'standard output' },
  port: standardOutput
};

/** Refuses at once a path that cannot take a manifest. */
export function fileDestination(path: string, rules: FileRules): Destination {
  const file = refTo(path);
  checkOutput(file, rules);
  return { file, port: (storage, pages) => renameOutput(storage, pages, rules) };
}

/** For a job that did not fail, which leaves a cancel as the only cause. */
export function refuseUnlessWhole({ outputState }: Job, { file }: Destination): void {
  if (outputState === 'partial') throw new Refusal('cancelled. The manifest is partial.');
  if (outputState === 'whole') return;
  throw new Refusal(
    `cancelled. ${file.displayName} ${exists(file.uri) ? 'is unchanged' : 'was not written'}.`
  );
}
