import ignore from 'ignore';
import { Parser, type Attributes } from 'saxen';
import type { LineProblem } from '@/types';
import { MAX_DEPTH, MAX_LINE_BYTES } from '../../core/limits';
import { algorithmNamed, checksumOf, XXH64_REVERSED, type Checksum } from '../checksum';
import type { ChecksumList } from '../list';
import { LineTooLong, type TextBlock } from '../textBlocks';
import { sizeOf, type Format, type ListReader } from './reader';

// Each becomes a regular expression. A pattern past these leaves nothing out, which hides nothing.
const MAX_PATTERNS = 1000;
const LONGEST_PATTERN = 1000;

const ALGORITHMS = new Map([
  ['xxhash', 'XXH32'],
  ['xxhash64', XXH64_REVERSED],
  ...['xxhash64be', 'xxh64', 'xxh3', 'xxh128', 'md5', 'sha1', 'sha256', 'sha512', 'c4'].map(
    element => [element, algorithmNamed(element)] as const
  )
]);

const NOT_FILES = ['directoryhash', 'roothash', 'hashlistreference', 'creatorinfo'];

const ESCAPES = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" }));

/** Null for any entity but XML's own. saxen's decoder would garble characters past U+FFFF. */
function unescapeXml(text: string): string | null {
  let valid = true;
  const plain = text.replace(/&(#?\w+);/g, (_, name: string) => {
    const code = name[0] === '#' ? Number(name.replace('#', '0')) : NaN;
    const character = code <= 0x10ffff ? String.fromCodePoint(code) : ESCAPES.get(name);
    valid &&= character !== undefined;
    return character ?? '';
  });
  return valid ? plain : null;
}

/** What one `<hash>` element has said so far. */
interface FileRecord {
  depth: number;
  path: string;
  size: number | null;
  checksums: Checksum[];
  failed: boolean;
  problem: LineProblem | null;
}

class MediaHashListReader implements ListReader {
  /** A whole list may be on one line. */
  readonly lineEnd = '>';
  stopped = false;
  private readonly parser = new Parser();
  private readonly elements: string[] = [];
  private readonly patterns = ['ascmhl/'];
  private file: FileRecord | null = null;
  /** The text since the last opening tag; null once a tag has closed. */
  private text: string | null = null;
  /** Attributes are slow to read, and most blocks have no failed action. */
  private mayHaveFailure = false;
  private block = '';
  /** How far into the block `list.line` has counted. */
  private counted = 0;
  private sinceLastTag = 0;
  private hasBegun = false;

  constructor(private readonly list: ChecksumList) {
    list.line = 1;
    this.parser
      .on('openTag', (name, attributes) => this.open(name, attributes))
      .on('closeTag', name => this.close(name))
      .on('text', text => {
        if (this.text !== null) this.addText(text.includes('&') ? unescapeXml(text) : text);
      })
      .on('cdata', text => this.addText(text))
      .on('error', () => this.stop('brokenXml'))
      // Before the root, saxen also warns of the end of a valid DOCTYPE.
      .on('warn', () => this.hasBegun && this.stop('brokenXml'));
  }

  read(block: TextBlock): void {
    if (block === null) return this.stop('encoding');
    if (this.sinceLastTag > 2 * MAX_LINE_BYTES) throw new LineTooLong();
    this.sinceLastTag += block.length;
    this.block = block;
    this.counted = 0;
    this.mayHaveFailure = ['ail', 'AIL', '&'].some(sign => block.includes(sign));
    this.parser.write(block);
    this.countLinesTo(block.length);
  }

  end(): void {
    this.parser.end();
  }

  private stop(problem: LineProblem): void {
    if (!this.stopped) this.list.addBadLine(problem, null);
    this.stopped = true;
    this.parser.stop();
  }

  private addText(text: string | null): void {
    if (this.text !== null) this.text += text ?? '';
    if (text === null && this.file) this.file.problem = 'entity';
  }

  private open(name: string, attributes: Attributes): void {
    const { elements, file } = this;
    const depth = elements.push(name);
    this.text = '';
    this.sinceLastTag = 0;
    this.hasBegun = true;
    if (depth > MAX_DEPTH) return this.stop('brokenXml');
    if (file) {
      if (name === 'hash') file.problem = 'malformed';
      if (depth !== file.depth + 1) return;
      if (name === 'path') file.size = sizeOf(attributes().size);
      else if (this.mayHaveFailure && isFailure(attributes().action)) file.failed = true;
    } else if (name === 'hash') {
      this.file = { depth, path: '', size: null, checksums: [], failed: false, problem: null };
    } else if (name === 'hashlistreference') {
      this.list.nested = true;
    } else if (name === 'hashes' && depth === 2) {
      this.list.ignores ??= matcherOf(this.patterns);
    }
  }

  private close(name: string): void {
    const { elements, file, list } = this;
    const text = this.text ?? '';
    this.text = null;
    const depth = elements.length;
    elements.pop();
    if (name === 'path' || name === 'file') {
      this.countLinesTo(this.block.indexOf(`</${name}`, this.counted) + 1);
      if (text.length > MAX_LINE_BYTES) throw new LineTooLong();
    }
    if (!file) {
      const isPattern = name === 'pattern' && elements[depth - 2] === 'ignore';
      if (isPattern && text.length <= LONGEST_PATTERN && this.patterns.length < MAX_PATTERNS)
        this.patterns.push(text);
      // A checksum in an element that is not known may be a file's.
      if (ALGORITHMS.has(name) && !elements.some(element => NOT_FILES.includes(element)))
        list.addBadLine('malformed', null);
    } else if (depth === file.depth + 1) {
      readField(file, name, text);
      if (file.checksums.length > ALGORITHMS.size) this.stop('brokenXml');
    } else if (depth === file.depth) {
      this.file = null;
      if (file.problem) list.addBadLine(file.problem, file.path);
      else list.add(file.path, file.failed ? ['failedInList'] : file.checksums, file.size);
    }
  }

  // saxen counts lines afresh each time that it is asked, and only within a block.
  private countLinesTo(end: number): void {
    const { block, list } = this;
    for (let at = this.counted; (at = block.indexOf('\n', at) + 1) > 0 && at <= end;) list.line++;
    this.counted = Math.max(this.counted, end);
  }
}

/** A failed action holds the hash of the damaged file. */
const isFailure = (action = '') => /fail|&/i.test(action);

function readField(file: FileRecord, name: string, text: string): void {
  if (name === 'path' || name === 'file') {
    if (file.path !== '') file.problem = 'malformed';
    file.path = text;
  } else if (name === 'size') {
    file.size = sizeOf(text);
  } else if (ALGORITHMS.has(name) && text !== '') {
    const checksum = checksumOf(text.trim(), ALGORITHMS.get(name));
    if (checksum === null) file.problem ??= 'badChecksum';
    else file.checksums.push(checksum);
  }
}

/** The patterns follow the rules of `.gitignore`. */
function matcherOf(patterns: string[]): (path: string) => boolean {
  const rules = ignore({ ignorecase: false, allowRelativePaths: true }).add(patterns);
  return path => rules.ignores(path);
}

/** Classic and ASC media hash lists, which camera offload tools write. */
export const mediaHashList: Format = ({ text }, list) =>
  /^\s*</.test(text) && /<hashlist[\s>]/.test(text) ? new MediaHashListReader(list) : null;
