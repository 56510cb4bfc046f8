import { checksumOf, plainFormOf } from '../../checksum';
import type { ChecksumList } from '../../list';
import { SIZE_FORM } from '../reader';
import { ALGORITHMS, holdsPath, unescapeXml } from './record';

const LONGEST_SAMPLE = 4000;
const FLAT_RECORD = /^\s*<hash>(\s*<(\w+)( \w+="[^"<>\n]*")*>[^<\n]*<\/\2>)+\s*<\/hash>$/;
const FIELD = /<(\w+)([^>]*)>([^<]*)<\/\1>/g;
const PATH_FIELD = /<(path|file)[ >]/g;
const ATTRIBUTE = /(\w+)="[^"]*"/g;

const linesIn = (text: string) => text.split('\n').length - 1;

/**
 * The markup of one record that the XML parser has accepted. A tool repeats it for every file, and
 * parsing it each time takes Hermes three times as long as picking out the values does.
 */
export class RecordLayout {
  private readonly pattern: RegExp;
  private readonly lines: number;
  private linesBeforePath = 0;
  private groups = 0;
  private pathGroup = 0;
  private sizeGroup = 0;
  /** Without an algorithm, a group holds its checksum as it is to be kept. */
  private readonly checksums: { group: number; algorithm: string | null }[] = [];

  /** `sample` runs from the end of the record before. Null unless it has one path and plain fields. */
  static of(sample: string): RecordLayout | null {
    const isFlat = sample.length <= LONGEST_SAMPLE && FLAT_RECORD.test(sample);
    return isFlat && sample.match(PATH_FIELD)?.length === 1 ? new RecordLayout(sample) : null;
  }

  private constructor(sample: string) {
    const fieldForm = (_: string, name: string, attributes: string, text: string, at: number) => {
      if (holdsPath(name)) this.linesBeforePath = linesIn(sample.slice(0, at));
      const forms = attributes.replace(
        ATTRIBUTE,
        (_, key: string) => `${key}="${this.attributeForm(name, key)}"`
      );
      return `<${name}${forms}>${this.textForm(name, text)}</${name}>`;
    };
    this.pattern = new RegExp(sample.replace(FIELD, fieldForm), 'y');
    this.lines = linesIn(sample);
  }

  /** Adds records from `start` on, and gives where the first that needs the parser begins. */
  read(block: string, start: number, list: ChecksumList): number {
    const { pattern } = this;
    let end = (pattern.lastIndex = start);
    for (let values; (values = pattern.exec(block)) && this.add(values, list);)
      end = pattern.lastIndex;
    return end;
  }

  private add(values: string[], list: ChecksumList): boolean {
    const checksums = [];
    for (let at = 0; at < this.checksums.length; at++) {
      const { group, algorithm } = this.checksums[at];
      const checksum = algorithm ? checksumOf(values[group], algorithm) : values[group];
      if (checksum === null) return false;
      checksums[at] = checksum;
    }
    const path = unescapeXml(values[this.pathGroup]);
    if (path === null) return false;
    const { line } = list;
    list.line += this.linesBeforePath;
    list.add(path, checksums, this.sizeGroup > 0 ? Number(values[this.sizeGroup]) : null);
    list.line = line + this.lines;
    return true;
  }

  private attributeForm(name: string, key: string): string {
    if (key === 'action') return '(?:original|verified|new)';
    return name === 'path' && key === 'size' ? this.textForm(key, '') : '[^"<\\n]*';
  }

  private textForm(name: string, text: string): string {
    const algorithm = ALGORITHMS.get(name);
    if (algorithm) {
      if (text === '') return '';
      const form = plainFormOf(algorithm);
      const isPlain = form !== null && checksumOf(text, algorithm) === text;
      this.checksums.push({ group: ++this.groups, algorithm: isPlain ? null : algorithm });
      return isPlain ? `(${form})` : '(\\w+)';
    }
    if (holdsPath(name)) {
      this.pathGroup = ++this.groups;
      return '([^<\\n]+)';
    }
    if (name !== 'size') return '[^<&\\n]*';
    this.sizeGroup = ++this.groups;
    return `(${SIZE_FORM})`;
  }
}
