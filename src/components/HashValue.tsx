import { algorithmOf } from '@/engine';
import { Copyable } from './Copyable';

/** Lines of four groups, so that two hashes can be held against each other by eye. */
export const groupedHash = (hash: string) =>
  hash.replace(/.{8}(?!$)/g, (group, at: number) => group + (at % 32 === 24 ? '\n' : ' '));

interface Props {
  hash: string;
  /** The algorithm's name, unless given. */
  label?: string;
  /** What a screen reader says for the Copy button. */
  spoken: string;
}

export function HashValue({ hash, label = algorithmOf(hash) ?? '', spoken }: Props) {
  return <Copyable label={label} spoken={spoken} value={hash} shown={groupedHash(hash)} />;
}
