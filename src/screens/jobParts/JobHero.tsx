import { useState } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { Caption } from '@/components/Caption';
import { Hero } from '@/components/Hero';
import { jobIcons, jobStyle } from '@/components/statusStyles';
import { UnsavedBanner } from '@/components/UnsavedBanner';
import { isFinished, outputOf } from '@/engine';
import { useAppSelector } from '@/hooks/useStore';
import { useWhen } from '@/hooks/useWhen';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { selectStopping } from '@/store';
import type { Job } from '@/types';
import { LabelDialog } from './LabelDialog';

/** What a job that stopped early has left behind. */
function Aftermath({ job }: { job: Job }) {
  const { job: text } = useWords();
  const { state, outputState, failure } = job;
  if (state !== 'cancelled' && state !== 'failed') return null;
  // Its own advice says that no manifest was written.
  if (failure?.kind === 'nothingToHash') return null;
  if (!outputOf(job))
    return state === 'cancelled' && <Banner kind="warning" text={text.cancelled} />;
  const sound = outputState === 'untouched' || outputState === 'whole';
  return <Banner kind={sound ? 'info' : 'warning'} text={text.output[outputState]} />;
}

interface Props {
  job: Job;
  /** For a job with no label, in place of the names of its picks. */
  title?: string;
  subtitle?: string;
}

/** A job's name, date and standing, and what the user should know about the state that it is in. */
export function JobHero({ job, title, subtitle }: Props) {
  const t = useWords();
  const stopping = useAppSelector(state => selectStopping(state, job));
  const notificationsDenied = useAppSelector(state => state.session.notificationsDenied);
  const when = useWhen(job.createdAt);
  const [labelling, setLabelling] = useState(false);
  const { state, failure, pausedBy } = job;
  const heading = job.label ?? title;
  const about = [heading && t.title(job), subtitle].filter(Boolean).join(' · ');
  return (
    <>
      <Hero
        icon={jobIcons[job.type]}
        title={heading ?? t.title(job)}
        rename={{ label: t.label.edit, onPress: () => setLabelling(true) }}
        standing={{ ...jobStyle(job), text: t.headline(job, stopping) }}
      >
        {about !== '' && <Caption>{printable(about)}</Caption>}
        <Caption>{`${t.kindName(job)} · ${when}`}</Caption>
      </Hero>
      {failure && <Banner kind="failure" title={t.state.failed} text={t.failureAdvice(failure)} />}
      {pausedBy && <Banner kind="info" text={t.pausedBy[pausedBy]} />}
      {state === 'queued' && <Banner kind="info" text={t.job.queued} />}
      <Aftermath job={job} />
      {notificationsDenied && !isFinished(job) && (
        <Banner
          kind="info"
          text={t.job.notificationsOff}
          action={{ label: t.job.openSettings, onPress: () => Linking.openSettings() }}
        />
      )}
      <UnsavedBanner />
      {labelling && <LabelDialog job={job} onDismiss={() => setLabelling(false)} />}
    </>
  );
}
