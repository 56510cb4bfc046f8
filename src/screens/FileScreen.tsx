import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { DetailPage } from '@/components/DetailPage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { loadResult, selectJob } from '@/store';
import type { Job, Result } from '@/types';
import { OriginalFile } from './backup/OriginalFile';
import { ComparedFile } from './compare/ComparedFile';
import { HashedFile } from './hash/HashedFile';
import { NotFound } from './shell/FallbackScreens';
import { ChangedFile } from './update/ChangedFile';

function Detail({ job, address }: { job: Job; address: number }): ReactElement {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<Result | null>();
  // Once, not each time that a running job makes progress.
  const load = useEffectEvent(() => dispatch(loadResult(job, address)));
  useEffect(() => void load().then(setResult), []);

  if (result === null) return <NotFound />;
  if (!result) return <DetailPage title="">{null}</DetailPage>;
  switch (job.type) {
    case 'hash':
      return <HashedFile result={result} />;
    case 'compare':
      return <ComparedFile job={job} result={result} />;
    case 'backup':
      return <OriginalFile job={job} result={result} />;
    case 'update':
      return <ChangedFile job={job} result={result} />;
    case 'file':
      return <NotFound />;
  }
}

export function FileScreen({ id, address }: { id: string; address: number }) {
  const job = useAppSelector(state => selectJob(state, id));
  return job ? <Detail key={`${id}/${address}`} job={job} address={address} /> : <NotFound />;
}
