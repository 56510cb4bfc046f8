import { Facts } from '@/components/Facts';
import { HashValue } from '@/components/HashValue';
import { useWords } from '@/hooks/useWords';
import type { ScreenWords } from '@/lang/screens';
import type { Result } from '@/types';

/** Why a file was not read. A job with one folder has no sides to name. */
export function whyUnread({ note }: Result, t: ScreenWords) {
  const phrase = t.cause[note?.kind === 'failed' ? note.cause : 'unreadable'];
  return phrase.replace(/^./, letter => letter.toUpperCase());
}

/** The size, time and hash of a file as its job read it, as far as they are known. */
export function FileFacts({ result, spoken }: { result: Result; spoken: string }) {
  const t = useWords();
  const { leftSize, leftModified, leftHash } = result;
  const facts: [string, string][] = [];
  if (leftSize !== null) facts.push([t.file.size, t.file.bytes(leftSize)]);
  if (leftModified !== null) facts.push([t.file.modified, t.format.dateAndTime(leftModified)]);
  return (
    <>
      {facts.length > 0 && <Facts facts={facts} />}
      {leftHash !== null && <HashValue hash={leftHash} spoken={spoken} />}
    </>
  );
}
