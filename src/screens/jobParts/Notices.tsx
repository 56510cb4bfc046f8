import { useState } from 'react';
import { Banner, type BannerKind } from '@/components/Banner';
import type { Action } from '@/components/Button';
import { Text } from '@/components/Text';
import { blocksVerdict } from '@/engine';
import { useWords } from '@/hooks/useWords';
import type { Job, Notice } from '@/types';
import { noticesAt } from './noticePlaces';

const FOLDED_LINES = 3;

const warns = (notice: Notice) =>
  blocksVerdict(notice) ||
  notice.kind === 'discardedFilesDiffer' ||
  notice.kind === 'movedSuspects' ||
  (notice.kind === 'moved' && notice.noCopy + (notice.noCopyRight ?? 0) + notice.unchecked > 0);

function Lines({ kind, notices }: { kind: BannerKind; notices: Notice[] }) {
  const t = useWords();
  const [unfolded, setUnfolded] = useState(false);
  if (notices.length === 0) return null;
  const shown = unfolded ? notices : notices.slice(0, FOLDED_LINES);
  const unfold = { label: t.results.showMore, onPress: () => setUnfolded(true) };
  return (
    <Banner kind={kind} action={shown.length < notices.length ? unfold : undefined}>
      {shown.map((notice, index) => (
        <Text key={index} variant="caption">
          {t.notice(notice)}
        </Text>
      ))}
    </Banner>
  );
}

type RemedyFor = (notice: Notice) => Action | undefined;

function Banners({ notices, remedyFor }: { notices: Notice[]; remedyFor?: RemedyFor }) {
  const t = useWords();
  return notices.map((notice, index) => (
    <Banner
      key={index}
      kind={warns(notice) ? 'warning' : 'info'}
      text={t.notice(notice)}
      action={remedyFor?.(notice)}
    />
  ));
}

/** The lines of a manifest that could not be read. They count as errors, and have no row. */
export const BadLines = ({ job }: { job: Job }) => (
  <Lines kind="error" notices={noticesAt(job, 'badLines')} />
);

export function Notices({ job, withoutBadLines }: { job: Job; withoutBadLines?: boolean }) {
  return (
    <>
      {!withoutBadLines && <BadLines job={job} />}
      <Lines kind="warning" notices={noticesAt(job, 'duplicates')} />
      <Banners notices={noticesAt(job, 'banner')} />
    </>
  );
}

/** What the differences come to, once all are known. */
export const Conclusions = ({ job, remedyFor }: { job: Job; remedyFor?: RemedyFor }) => (
  <Banners notices={noticesAt(job, 'conclusion')} remedyFor={remedyFor} />
);
