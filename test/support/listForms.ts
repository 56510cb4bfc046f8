import { digestOf } from './listDigests';
import { utf16, windows } from './manifestForms';

export const TREE = {
  'Clips/A001, take 2 & 3.mov': 'clip',
  'Clips/été; "final".wav': 'sound',
  'empty.txt': '',
  'notes 50%.txt': 'text'
};

/** One piece of text for each of `{ path: content }`. */
export const each = (files, format) =>
  Object.entries(files)
    .map(([path, content]) =>
      format({
        path,
        size: Buffer.byteLength(content),
        md5: digestOf('MD5', content),
        sha1: digestOf('SHA-1', content),
        sha256: digestOf('SHA-256', content),
        sha512: digestOf('SHA-512', content),
        xxh64: digestOf('XXH64', content)
      })
    )
    .join('');

export const quoted = text => `"${text.replaceAll('"', '""')}"`;
export const escaped = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
export const reversed = hash => Buffer.from(hash, 'hex').reverse().toString('hex');

export const classicList = hashes =>
  `<?xml version="1.0"?>\n<hashlist version="1.1">\n<creatorinfo><name>DIT</name></creatorinfo>\n${hashes}</hashlist>\n`;

export const ascList = (hashes, info = '', after = '') =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<hashlist version="2.0" xmlns="urn:ASC:MHL:v2.0">\n<processinfo>${info}</processinfo>\n<hashes>\n${hashes}</hashes>\n${after}</hashlist>\n`;

export const ascHash = ({ path, size, xxh64 }, action = 'original') =>
  `<hash>\n  <path size="${size}">${escaped(path)}</path>\n  <xxh64 action="${action}">${xxh64}</xxh64>\n</hash>\n`;

const lines =
  (format, before = '', after = '') =>
  files =>
    before + each(files, format) + after;

const RULE = `${'-'.repeat(64)} -------------  ------------\n`;

/** For each form: the algorithm that it is checked by, and how to write it for some files. */
export const LIST_FORMS = {
  md5sum: ['MD5', lines(file => `${file.md5}  ${file.path}\n`)],
  'sha1sum on Windows': [
    'SHA-1',
    lines(file => `${file.sha1.toUpperCase()} *${windows(file.path)}\r\n`)
  ],
  'sha512sum --tag': ['SHA-512', lines(file => `SHA512 (${file.path}) = ${file.sha512}\n`)],
  xxhsum: ['XXH64', lines(file => `${file.xxh64}  ./${file.path}\n`)],
  'little-endian XXH64 with its tag': [
    'XXH64',
    lines(file => `XXH64_LE (${file.path}) = ${reversed(file.xxh64)}\n`)
  ],
  'sections, one of them unchecked': [
    'SHA-256',
    files =>
      lines(file => `${file.sha256}  ${file.path}\n`, '# SHA256\n')(files) +
      lines(file => `${reversed(file.sha256)}  ${file.path}\n`, '# BLAKE3\n')(files) +
      lines(file => `${file.md5}  ${file.path}\n`, '# MD5 checksums:\n')(files)
  ],
  'sha256sum -z': ['SHA-256', lines(file => `${file.sha256}  ${file.path}\0`)],
  'an algorithm marker': ['SHA-256', lines(file => `${file.sha256} ?SHA256*${file.path}\r\n`)],
  './ before Windows separators': ['MD5', lines(file => `${file.md5}  ./${windows(file.path)}\n`)],
  certutil: [
    'SHA-256',
    lines(
      file =>
        `SHA256 hash of ${windows(file.path)}:\r\n${file.sha256}\r\nCertUtil: -hashfile command completed successfully.\r\n`
    )
  ],
  'certutil before Windows 10': [
    'SHA-1',
    lines(file => `SHA1 hash of file ${file.path}:\r\n${file.sha1.match(/../g).join(' ')}\r\n`)
  ],
  hashdeep: [
    'SHA-1',
    lines(
      file => `${file.size},${file.md5},${file.sha1},${reversed(file.sha512)},./${file.path}\n`,
      '%%%% HASHDEEP-1.0\n%%%% size,md5,sha1,whirlpool,filename\n## $ hashdeep -rl .\n'
    )
  ],
  'a size after the hash': [
    'SHA-256',
    lines(file => `${file.sha256} ${file.size} *${file.path}\n`)
  ],
  'a size before the hash': [
    'MD5',
    lines(file => `     ${file.size}  ${file.md5}  ${file.path}\n`)
  ],
  'a time after the hash': [
    'MD5',
    lines(file => `${file.md5} 2026:05:01:10:00:00  ${file.path}\n`)
  ],
  'the name first': ['SHA-1', lines(file => `${file.path}  0BADF00D  ${file.md5}  ${file.sha1}\n`)],
  '7z h': [
    'SHA-256',
    lines(
      file => `${file.sha256} ${String(file.size).padStart(13)}  ${file.path}\n`,
      `7-Zip\n\nScanning\n\n${'SHA256'.padEnd(74)}Size  Name\n${RULE}${' '.repeat(80)}Clips\n`,
      `${RULE}${'ab'.repeat(32)}-00000000  13\n\nEverything is Ok\n`
    )
  ],
  'a PowerShell table': [
    'MD5',
    files =>
      utf16(
        lines(
          file => `MD5       ${file.md5} ${windows(file.path).padEnd(40)}\r\n`,
          `\r\nAlgorithm ${'Hash'.padEnd(32)} Path\r\n--------- ${'----'.padEnd(32)} ----\r\n`
        )(files)
      )
  ],
  'Export-Csv': [
    'SHA-512',
    lines(
      file => `"SHA512","${file.sha512.toUpperCase()}",${quoted(windows(file.path))}\r\n`,
      '#TYPE FileHashInfo\r\n"Algorithm","Hash","Path"\r\n'
    )
  ],
  'a spreadsheet with a title, semicolons and empty rows': [
    'SHA-256',
    lines(
      file => `${file.md5};${quoted(file.path)};${file.sha256};"seen,\r\ntwice"\r\n;;;\r\n`,
      '\ufeffCard 3, checksums;;;\r\n\r\nMD5;File name;Checksum (SHA-256);Notes\r\n'
    )
  ],
  'a spreadsheet with tabs and CR alone': [
    'MD5',
    lines(
      file => `${file.md5}\t${file.size}\t${file.path}\r`,
      'Empreinte\tTaille (octets)\tChemin d’accès\r'
    )
  ],
  'a classic media hash list': [
    'XXH64',
    files =>
      classicList(
        each(
          files,
          file =>
            `<hash><file>${escaped(file.path)}</file><size>${file.size}</size><xxhash64>${reversed(file.xxh64)}</xxhash64></hash>\n`
        )
      )
  ],
  'an ASC media hash list': [
    'XXH64',
    files => {
      const content = `<content><xxh64>${'0'.repeat(16)}</xxh64></content>`;
      const folder = `<directoryhash><path>Clips</path>${content}</directoryhash>\n`;
      return ascList(each(files, ascHash) + folder, `<roothash>${content}</roothash>`);
    }
  ]
};
