import { isChecksumLine, LineReader } from './checksumLines';
import { lineByLine, type Format } from './reader';

const MANIFEST_NAME = /^manifest-[\w-]+\.txt$/;
const PAYLOAD_LINE = /^\w+\s+\*?(\.\/)?data[/\\]/;

// Any run of blanks may come before a path, and no other percent sign is an escape.
function decodePath(written: string): string {
  const path = written.trimStart();
  return path.includes('%') ? path.replace(/%(25|0A|0D)/gi, decodeURIComponent) : path;
}

/** A bag's payload manifest, which speaks only for `data/`. */
export const bagIt: Format = (opening, list) => {
  if (!MANIFEST_NAME.test(opening.fileName)) return null;
  const lines = opening.content.filter(isChecksumLine);
  if (lines.length === 0 || !lines.every(line => PAYLOAD_LINE.test(line))) return null;
  list.ignores = path => !path.startsWith('data/');
  list.ifUnmatched = 'maybeNotTheBag';
  return lineByLine(list, new LineReader(opening, list, decodePath).read);
};
