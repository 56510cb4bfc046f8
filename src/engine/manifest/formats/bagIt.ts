import { algorithmHinted, canBe, checksumOf } from '../checksum';
import { parseLine } from '../line';
import { checksumLines } from './checksumLines';
import type { Format } from './reader';

const MANIFEST_NAME = /^manifest-([\w-]+)\.txt$/;
const PAYLOAD_PATH = /^\s*(\.\/)?data[/\\]/;

// Any run of blanks may come before a path, and no other percent sign is an escape.
function decodePath(written: string): string {
  const path = written.trimStart();
  return path.includes('%') ? path.replace(/%(25|0A|0D)/gi, decodeURIComponent) : path;
}

/** A bag's payload manifest, which speaks only for `data/`. */
export const bagIt: Format = (opening, list) => {
  const algorithm = algorithmHinted(MANIFEST_NAME.exec(opening.fileName)?.[1]);
  if (!algorithm) return null;
  const first = opening.content.map(parseLine).find(line => typeof line !== 'string');
  if (!first || !canBe(algorithm, first.hash) || !checksumOf(first.hash, algorithm)) return null;
  if (!PAYLOAD_PATH.test(first.path)) return null;
  return {
    ...checksumLines(opening, list),
    // Up to its last line, it may prove to be the manifest of a folder that starts with `data/`.
    async end(pause) {
      const { table } = list;
      table.closeBlock();
      if (!(await table.everyPath(path => PAYLOAD_PATH.test(path), pause))) return;
      list.plain = false;
      list.namesAlgorithm = true;
      list.ignores = path => !path.startsWith('data/');
      list.marker = 'bagit.txt';
      list.ifUnmatched = 'maybeNotTheBag';
      if (!(await table.everyPath(path => decodePath(path) === path, pause)))
        await table.rewritePaths(decodePath, pause);
    }
  };
};
