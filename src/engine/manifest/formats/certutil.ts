import { algorithmNamed, checksumOf } from '../checksum';
import { isRemark, lineByLine, type Format } from './reader';

const HEADING = /^\s*(?:(\w+) hash of (.+):|Hachage (\w+) (?:de|du fichier) (.+?)\s?:)\s*$/;
// In any language, a failure comes with its code.
const DONE = /^CertUtil(?!.*0x).*-hashfile/;

/** `certutil -hashfile`, in English or French: a heading, the hash, and a line that says it is done. */
export const certutil: Format = ({ content }, list) => {
  if (!HEADING.test(content.find(line => !line.startsWith('CertUtil')) ?? '')) return null;
  list.namesAlgorithm = true;
  let heading: RegExpExecArray | null = null;
  let hashLine = -1;
  let doneLine: string | undefined;

  function readHash(line: string, [text, ...parts]: RegExpExecArray): void {
    const digits = line.trim();
    // Before Windows 10, the bytes had spaces between them and the name had a word before it.
    const isOld = digits[2] === ' ';
    const algorithm = algorithmNamed(parts[0] ?? parts[2]);
    const checksum = algorithm && checksumOf(isOld ? digits.replace(/ /g, '') : digits, algorithm);
    const path = parts[1] ?? parts[3];
    if (checksum) list.add(isOld ? path.replace(/^file /, '') : path, [checksum]);
    else list.addBadLine('badChecksum', text);
  }

  const reader = lineByLine(list, line => {
    const waiting = list.line === hashLine ? heading : null;
    heading = null;
    if (waiting) return readHash(line, waiting);
    if (list.line === hashLine + 1 && (line === doneLine || DONE.test(line)))
      return void (doneLine = line);
    heading = HEADING.exec(line);
    if (heading) hashLine = list.line + 1;
    else if (!isRemark(line)) list.addBadLine('malformed', line);
  });
  return { ...reader, end: () => void (heading && list.addBadLine('malformed', heading[0])) };
};
