import ignore from 'ignore';
import { Parser, type Attributes } from 'saxen';
import type { LineProblem } from '@/types';
import { MAX_DEPTH, MAX_LINE_BYTES } from '../../../core/limits';
import type { ChecksumList } from '../../list';
import { LineTooLong, type TextBlock } from '../../textBlocks';
import { sizeOf, type Format, type ListReader } from '../reader';
import { RecordLayout } from './layout';
import { ALGORITHMS, holdsPath, readField, unescapeXml, type FileRecord } from './record';

// Each becomes a regular expression. A pattern past these leaves nothing out, which hides nothing.
const MAX_PATTERNS = 1000;
const LONGEST_PATTERN = 1000;

const NOT_FILES = ['directoryhash', 'roothash', 'hashlistreference', 'creatorinfo'];
const RECORD_END = /<\/hash\s*>/g;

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
  /** What the parser is reading. */
  private part = '';
  /** How far into the part `list.line` has counted. */
  private counted = 0;
  private sinceLastTag = 0;
  private hasBegun = false;
  private endedRecord = false;
  private layout: RecordLayout | null = null;

  constructor(private readonly list: ChecksumList) {
    list.line = 1;
    list.namesAlgorithm = true;
    this.parser
      .on('openTag', (name, attributes) => this.open(name, attributes))
      .on('closeTag', name => this.close(name))
      .on('text', text => {
        if (this.text !== null) this.addText(unescapeXml(text));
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
    this.mayHaveFailure = ['ail', 'AIL', '&'].some(sign => block.includes(sign));
    let mayLearn = true;
    for (let start = 0; start < block.length;) {
      RECORD_END.lastIndex = start;
      const part = block.slice(start, RECORD_END.test(block) ? RECORD_END.lastIndex : undefined);
      const isWhole = start > 0;
      start += part.length;
      if (!this.parse(part)) {
        // In many parts, an open comment would be read again from its start for each.
        if (!this.stopped) this.parse(block.slice(start));
        return;
      }
      if (mayLearn && isWhole) {
        this.layout = RecordLayout.of(part) ?? this.layout;
        mayLearn = false;
      }
      start = this.layout?.read(block, start, this.list) ?? start;
    }
  }

  end(): void {
    this.parser.end();
  }

  /** Says whether the part ends with a sound record's closing tag, and not with one in a comment. */
  private parse(part: string): boolean {
    this.part = part;
    this.counted = 0;
    this.endedRecord = false;
    this.parser.write(part);
    this.countLinesTo(part.length);
    return this.endedRecord && !this.stopped;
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
      if (name === 'path') file.size = sizeOf(attributes().size) ?? file.size;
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
    if (holdsPath(name)) {
      this.countLinesTo(this.part.indexOf(`</${name}`, this.counted) + 1);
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
      this.endedRecord ||= file.path !== '' && !file.problem;
      if (file.problem) list.addBadLine(file.problem, file.path);
      else list.add(file.path, file.failed ? ['failedInList'] : file.checksums, file.size);
    }
  }

  // saxen counts lines afresh each time that it is asked, and only within a part.
  private countLinesTo(end: number): void {
    const { part, list } = this;
    for (let at = this.counted; (at = part.indexOf('\n', at) + 1) > 0 && at <= end;) list.line++;
    this.counted = Math.max(this.counted, end);
  }
}

/** A failed action holds the hash of the damaged file. */
const isFailure = (action = '') => /fail|&/i.test(action);

/** The patterns follow the rules of `.gitignore`. */
function matcherOf(patterns: string[]): (path: string) => boolean {
  const rules = ignore({ ignorecase: false, allowRelativePaths: true }).add(patterns);
  return path => rules.ignores(path);
}

/** Classic and ASC media hash lists, which camera offload tools write. */
export const mediaHashList: Format = ({ text }, list) =>
  /^\s*</.test(text) && /<hashlist[\s>]/.test(text) ? new MediaHashListReader(list) : null;
