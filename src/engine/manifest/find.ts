import type { FileRef, HashAlgorithm, ListCause, Notice } from '@/types';
import { algorithmOf } from '../core/algorithms';
import type { JobControl } from '../core/control';
import { JobError } from '../core/errors';
import type { Storage } from '../core/ports';
import { nameOf } from '../util/paths';
import { inBlocks, type Pause } from '../util/sorting';
import { algorithmNamed, algorithmOfFile, canBe, isChecked, STRONGEST_FIRST } from './checksum';
import { ChecksumChooser, checksumsOf } from './choice';
import { ChecksumList } from './list';
import { normalisePaths, readList } from './parse';
import { parseChecksum } from './pasted';
import type { Row } from './table';

/** What a list says of one file. It has either a hash or a cause. */
export interface ListedFile {
  /** Null where the list holds only a checksum. */
  path: string | null;
  hash: string | null;
  cause: ListCause | null;
  line: number;
}

export interface ListSearch {
  /** One for each path that ends in the file's name, in the list's order. */
  named: ListedFile[];
  /** All that the list uses, the strongest first. */
  algorithms: HashAlgorithm[];
  /** Only those that concern the file's name, or the list's signature. */
  notices: Notice[];
  /** The first file with this hash, under any name, whose line does not also contradict it. */
  withHash(hash: string): Promise<ListedFile | null>;
}

function loneChecksum(hash: string, name: string): ListSearch {
  // Such a file is named after the one that it checks, so even `.b3` can only be its algorithm.
  const extension = name.slice(name.lastIndexOf('.') + 1);
  const algorithm = algorithmOfFile(nameOf(name)) ?? algorithmNamed(extension);
  if (algorithm && !isChecked(algorithm) && canBe(algorithm, hash))
    throw new JobError({ kind: 'otherAlgorithm', name, algorithm });
  const file = { path: null, hash, cause: null, line: 1 };
  return {
    named: [file],
    algorithms: STRONGEST_FIRST.filter(known => known === algorithmOf(hash)),
    notices: [],
    withHash: async other => (other === hash ? file : null)
  };
}

function eachRow({ table }: ChecksumList, pause: Pause, visit: (row: Row) => void) {
  const nextRow = table.rows();
  return inBlocks(table.size, pause, (start, end) => {
    for (let at = start, row; at < end && (row = nextRow()); at++) visit(row);
  });
}

/** Looks one file up in a list of any format, or in a file that holds only a checksum. */
export async function findInList(
  storage: Storage,
  ref: FileRef,
  fileName: string,
  control: JobControl
): Promise<ListSearch> {
  const side = null;
  const name = nameOf(fileName);
  const pause = () => control.proceed();
  // A line that is not UTF-8 can be about this file only if its name is not ASCII.
  const list = new ChecksumList(ref.displayName, (problem, text) =>
    text === null ? problem !== 'encoding' || /[^ -~]/.test(name) : mentions(text, name)
  );
  const start = await readList(storage, ref, list, control);
  // A checksum of standard input has `-` for a name.
  const isLone = list.table.size === 0 || /^\w+ [ *]-\s*$/.test(start);
  const lone = list.plain && isLone && parseChecksum(start);
  if (lone && 'hash' in lone) return loneChecksum(lone.hash, list.name);
  if (lone && 'digits' in lone.problem) throw new JobError({ kind: 'notAChecksum', ...lone });
  if (!list.hasHash) throw list.refusal({ forOneFile: true });
  await normalisePaths(list, '', pause);

  const byPath = new Map<string, Row[]>();
  await eachRow(list, pause, row => {
    if (!row.path.endsWith(name) || !/(^|[/\\])$/.test(row.path.slice(0, -name.length))) return;
    if (!byPath.get(row.path)?.push(row)) byPath.set(row.path, [row]);
  });
  const chooser = new ChecksumChooser(side);
  const named = Array.from(byPath, ([path, rows]) => {
    const { hash, cause, line } = chooser.choose(rows);
    return { path, hash, cause, line };
  });

  const notices: Notice[] = list.badLines.map(bad => ({ kind: 'badLine', side, ...bad }));
  if (list.signed) notices.push({ kind: 'signatureUnchecked', side });
  return {
    named,
    algorithms: list.algorithms,
    notices: notices.concat(chooser.notices()),
    async withHash(hash) {
      let found: ListedFile | null = null;
      await eachRow(list, pause, row => {
        if (found || !row.checksums.includes(hash)) return;
        const rivals = checksumsOf(row).filter(
          other => other.length === hash.length || other === 'failedInList'
        );
        if (rivals.length > 0 && rivals.every(other => other === hash))
          found = { path: row.path, hash, cause: null, line: row.line };
      });
      return found;
    }
  };
}

/** Whether the name stands in the text other than as part of a longer one. */
const mentions = (text: string, name: string) =>
  text
    .split(name)
    .some(
      (after, at, parts) => at > 0 && !/[\w.-]/.test(parts[at - 1].slice(-1) + after.slice(0, 1))
    );
