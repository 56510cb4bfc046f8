import type { Notice } from '@/types';
import { warn } from './terminal';

const ABOUT_SYSTEM_FILES: Notice['kind'][] = [
  'onlySystemFilesDiffer',
  'discardedFilesDiffer',
  'onlySystemFilesMissing'
];

const shellQuoted = (text: string) => `'${text.replace(/'/g, `'\\''`)}'`;

/** Names the option that answers a notice, if one does. */
export function suggestOption(notice: Notice): void {
  if (ABOUT_SYSTEM_FILES.includes(notice.kind)) warn('--ignore-system leaves those files out.');
  if (notice.kind !== 'leadingFolder') return;
  const prefixes = [notice.prefixes.left, notice.prefixes.right].filter(Boolean);
  warn(`try ${prefixes.map(prefix => `--strip-prefix=${shellQuoted(prefix)}`).join(' ')}`);
}
