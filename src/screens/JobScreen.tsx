import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/store';
import { CompareResults } from './compare/CompareResults';
import { HashProgress } from './hash/HashProgress';
import { NotFound } from './shell/FallbackScreens';

export function JobScreen({ id }: { id: string }): ReactElement {
  const job = useAppSelector(state => selectJob(state, id));
  if (!job) return <NotFound />;
  switch (job.type) {
    case 'hash':
      return <HashProgress key={id} job={job} />;
    case 'compare':
      return <CompareResults key={id} job={job} />;
  }
  return <NotFound />;
}
