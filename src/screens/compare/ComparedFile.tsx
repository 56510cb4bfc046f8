import { useState } from 'react';
import { useWords } from '@/hooks/useWords';
import type { ScreenWords } from '@/lang/screens';
import type { CompareJob, Result } from '@/types';
import { FileDetail } from '../jobParts/FileDetail';
import { ComputeHashes } from './ComputeHashes';
import { SideCard } from './SideCard';

function meaningOf({ status, note, leftSize, rightSize }: Result, t: ScreenWords) {
  if (note) return t.note(note);
  const sameSize = status === 'differ' && leftSize !== null && leftSize === rightSize;
  return sameSize ? t.file.sameSize : t.file.meaning[status];
}

export function ComparedFile({ job, result: logged }: { job: CompareJob; result: Result }) {
  const t = useWords();
  const [result, setResult] = useState(logged);
  return (
    <FileDetail
      result={result}
      status={t.status[result.status]}
      meaning={meaningOf(result, t)}
      parent={`/job/${job.id}`}
    >
      <SideCard job={job} side="left" result={result} />
      <SideCard job={job} side="right" result={result} />
      <ComputeHashes job={job} result={result} onComputed={setResult} />
    </FileDetail>
  );
}
