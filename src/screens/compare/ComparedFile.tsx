import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Name } from '@/components/Name';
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

/** What the comparison worked out about a file, beyond its status. */
function Findings({ result: { noCopy, change } }: { result: Result }) {
  const t = useWords();
  return (
    <>
      {change?.kind === 'suspect' && (
        <Banner kind="failure" title={t.change.suspect} text={t.file.suspect}>
          {change.path !== undefined && (
            <Name variant="caption" name={t.file.listedAs(change.path)} />
          )}
        </Banner>
      )}
      {change?.kind === 'edited' && (
        <Banner kind="info" title={t.change.edited} text={t.file.edited} />
      )}
      {noCopy && <Banner kind="warning" title={t.noCopy[noCopy]} text={t.file.noCopy} />}
    </>
  );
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
      <Findings result={result} />
      <SideCard job={job} side="left" result={result} />
      <SideCard job={job} side="right" result={result} />
      <ComputeHashes job={job} result={result} onComputed={setResult} />
    </FileDetail>
  );
}
