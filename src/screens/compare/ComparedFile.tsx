import { useWords } from '@/hooks/useWords';
import type { ScreenWords } from '@/lang/screens';
import type { CompareJob, Result } from '@/types';
import { FileDetail, noteInWords } from '../jobParts/FileDetail';
import { SideCard } from './SideCard';

function meaningOf({ status, note, leftSize, rightSize }: Result, t: ScreenWords) {
  if (note) return noteInWords(note, t);
  const sameSize = status === 'differ' && leftSize !== null && leftSize === rightSize;
  return sameSize ? t.file.sameSize : t.file.meaning[status];
}

export function ComparedFile({ job, result }: { job: CompareJob; result: Result }) {
  const t = useWords();
  return (
    <FileDetail
      result={result}
      status={t.status[result.status]}
      meaning={meaningOf(result, t)}
      parent={`/job/${job.id}`}
    >
      <SideCard job={job} side="left" result={result} />
      <SideCard job={job} side="right" result={result} />
    </FileDetail>
  );
}
