import { useEffect, useEffectEvent, useState } from 'react';
import { Aside } from '@/components/Aside';
import { Card } from '@/components/Card';
import { DetailPage } from '@/components/DetailPage';
import { Hero } from '@/components/Hero';
import { statusLooks } from '@/components/looks';
import { PathText } from '@/components/PathText';
import { shortened } from '@/components/shortened';
import { useWords } from '@/components/words';
import { nameOf } from '@/engine/paths';
import { printable } from '@/lang';
import type { ScreenWords } from '@/lang/screens';
import { loadResult, selectJob, useAppDispatch, useAppSelector } from '@/store';
import type { Job, Result } from '@/types';
import { NotFound } from '../../shell/Trouble';
import { statusWord } from '../statusWord';
import { Copyable } from './Copyable';
import { SideCard } from './SideCard';

function meaningOf({ status, note, leftSize, rightSize }: Result, job: Job, t: ScreenWords) {
  if (note) {
    const phrase =
      job.type === 'hash' && note.kind === 'failed'
        ? t.cause[note.cause]
        : t.note('path' in note ? { ...note, path: shortened(note.path, 160) } : note);
    return phrase[0].toUpperCase() + phrase.slice(1);
  }
  if (job.type === 'hash') return status === 'rightOnly' ? t.file.gone : '';
  const sameSize = status === 'differ' && leftSize !== null && leftSize === rightSize;
  return sameSize ? t.file.sameSize : t.file.meaning[status];
}

function Detail({ job, address }: { job: Job; address: number }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<Result | null>();
  // Once, not each time that a running job makes progress.
  const load = useEffectEvent(() => dispatch(loadResult(job, address)));
  useEffect(() => void load().then(setResult), []);

  if (result === null) return <NotFound />;
  if (!result) return <DetailPage title="">{null}</DetailPage>;

  const { path, status } = result;
  const name = printable(shortened(nameOf(path), 48));
  return (
    <DetailPage title={name} parent={job.type === 'compare' ? `/job/${job.id}` : undefined}>
      <Hero
        icon={path.endsWith('/') ? 'folder' : 'document-text'}
        title={name}
        standing={{ ...statusLooks[status], text: statusWord(status, job.type, t) }}
      >
        {path !== nameOf(path) && (
          <PathText variant="caption" tone="quiet" centred path={printable(path)} />
        )}
      </Hero>
      <Aside>{meaningOf(result, job, t)}</Aside>
      {job.type === 'compare' && (
        <>
          <SideCard job={job} side="left" result={result} />
          <SideCard job={job} side="right" result={result} />
        </>
      )}
      <Card>
        <Copyable
          label={t.file.path}
          spoken={t.file.copyPath}
          value={path}
          shown={printable(path)}
        />
      </Card>
    </DetailPage>
  );
}

export function FileDetail({ id, address }: { id: string; address: number }) {
  const job = useAppSelector(state => selectJob(state, id));
  return job ? <Detail key={`${id}/${address}`} job={job} address={address} /> : <NotFound />;
}
