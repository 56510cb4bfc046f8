import { manifestOf, sha256 } from './bytes';

export const FILES = {
  'DCIM/100CANON/IMG 7 (copy).JPG': 'photo',
  'DCIM/clips/été #2.mov': 'clip',
  'notes.txt': 'text'
};
export const CLEAN = manifestOf(FILES);

export const linesAs = format =>
  Object.entries(FILES)
    .map(([path, content]) => format(sha256(content), path))
    .join('');

export const windows = path => path.replaceAll('/', '\\');
export const utf16 = text => Buffer.from(`\ufeff${text}`, 'utf16le');

export const clearsigned = text =>
  `-----BEGIN PGP SIGNED MESSAGE-----\nHash: SHA256\n\n${text}-----BEGIN PGP SIGNATURE-----\n\nc2lnbmF0dXJl\n=abcd\n-----END PGP SIGNATURE-----\n`;

/** Forms that other tools write, each of which means exactly what `CLEAN` does. */
export const EQUAL_FORMS = {
  'binary flag, upper case, ./ and CRLF': linesAs(
    (hash, path) => `${hash.toUpperCase()} *./${path}\r\n`
  ),
  'UTF-8 with a BOM': `\ufeff${CLEAN}`,
  'UTF-16LE': utf16(CLEAN),
  'UTF-16BE': utf16(CLEAN).swap16(),
  'files joined with their BOMs': linesAs((hash, path) => `\ufeff${hash}  ${path}\n`),
  'BSD find': linesAs((hash, path) => `${hash}  .//${path}\n`),
  'one space': linesAs((hash, path) => `${hash} ${path}\n`),
  'a tab': linesAs((hash, path) => `${hash}\t${path}\n`),
  'indented lines': linesAs((hash, path) => `  ${hash}  ${path}\n`),
  'BSD tags': linesAs((hash, path) => `SHA256 (${path}) = ${hash}\n`),
  'OpenSSL 1': linesAs((hash, path) => `SHA256(${path})= ${hash}\n`),
  'OpenSSL 3': linesAs((hash, path) => `SHA2-256(${path})= ${hash}\n`),
  'comments, blank lines and no last line end': `; a tool\n# card 3\n\n \t\n${CLEAN.trimEnd()}`,
  'Windows separators': linesAs((hash, path) => `${hash} *.\\${windows(path)}\r\n`),
  'reverse order': CLEAN.split('\n').reverse().join('\n')
};
