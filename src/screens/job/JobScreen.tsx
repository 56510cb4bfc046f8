import { selectJob, useAppSelector } from '@/store';
import { NotFound } from '../shell/Trouble';
import { CompareResults } from './results/CompareResults';
import { HashProgress } from './HashProgress';

export function JobScreen({ id }: { id: string }) {
  const job = useAppSelector(state => selectJob(state, id));
  if (!job) return <NotFound />;
  return job.type === 'hash' ? (
    <HashProgress key={id} job={job} />
  ) : (
    <CompareResults key={id} job={job} />
  );
}
