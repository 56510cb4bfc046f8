import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { Caption } from '@/components/Caption';
import { Hero } from '@/components/Hero';
import { titleOf } from '@/components/shortened';
import { jobIcons, jobStyle } from '@/components/statusStyles';
import { UnsavedBanner } from '@/components/UnsavedBanner';
import { isFinished } from '@/engine';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { selectStopping } from '@/store';
import type { Job } from '@/types';

/** A job's name and standing, and what the user should know about the state that it is in. */
export function JobHero({ job, subtitle }: { job: Job; subtitle: string }) {
  const t = useWords();
  const stopping = useAppSelector(state => selectStopping(state, job));
  const notificationsDenied = useAppSelector(state => state.session.notificationsDenied);
  const { state, failure, pausedBy } = job;
  return (
    <>
      <Hero
        icon={jobIcons[job.type]}
        title={titleOf(job, t)}
        standing={{ ...jobStyle(job), text: t.headline(job, stopping) }}
      >
        <Caption numberOfLines={2}>{printable(subtitle)}</Caption>
      </Hero>
      {failure && <Banner kind="failure" title={t.state.failed} text={t.failureAdvice(failure)} />}
      {pausedBy && <Banner kind="info" text={t.pausedBy[pausedBy]} />}
      {state === 'queued' && <Banner kind="info" text={t.job.queued} />}
      {state === 'cancelled' && <Banner kind="warning" text={t.job.cancelled[job.type]} />}
      {notificationsDenied && !isFinished(job) && (
        <Banner
          kind="info"
          text={t.job.notificationsOff}
          action={{ label: t.job.openSettings, onPress: () => Linking.openSettings() }}
        />
      )}
      <UnsavedBanner />
    </>
  );
}
