import { hashStatusOf } from '@/engine';
import { useWords } from '@/hooks/useWords';
import type { ScreenWords } from '@/lang/screens';
import type { Result } from '@/types';
import { FileDetail } from '../jobParts/FileDetail';

function meaningOf({ note, status }: Result, t: ScreenWords) {
  if (note) return note.kind === 'failed' ? t.cause[note.cause] : t.note(note);
  return hashStatusOf(status) === 'gone' ? t.file.gone : '';
}

export function HashedFile({ result }: { result: Result }) {
  const t = useWords();
  const status = t.hashJob.status[hashStatusOf(result.status)];
  return <FileDetail result={result} status={status} meaning={meaningOf(result, t)} />;
}
