import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/store';
import { BackupResults } from './backup/BackupResults';
import { CompareResults } from './compare/CompareResults';
import { FileResult } from './fileCheck/FileResult';
import { HashProgress } from './hash/HashProgress';
import { NotFound } from './shell/FallbackScreens';
import { ManifestUpdate } from './update/ManifestUpdate';

export function JobScreen({ id }: { id: string }): ReactElement {
  const job = useAppSelector(state => selectJob(state, id));
  if (!job) return <NotFound />;
  switch (job.type) {
    case 'hash':
      return <HashProgress key={id} job={job} />;
    case 'compare':
      return <CompareResults key={id} job={job} />;
    case 'backup':
      return <BackupResults key={id} job={job} />;
    case 'update':
      return <ManifestUpdate key={id} job={job} />;
    case 'file':
      return <FileResult key={id} job={job} />;
  }
}
