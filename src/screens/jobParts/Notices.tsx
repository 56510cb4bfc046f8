import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Banner, type BannerKind } from '@/components/Banner';
import type { Action } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { blocksVerdict, noticesOf } from '@/engine';
import { useWords } from '@/hooks/useWords';
import type { Job, Notice } from '@/types';

const FOLDED_LINES = 3;
/** Of the window's height, so that large text leaves room for the rows. */
const CONCLUSIONS_SHARE = 0.25;

type Place = 'badLines' | 'duplicates' | 'conclusion' | 'footnote';

/**
 * Kinds that come by the hundred share a banner. Conclusions and footnotes arrive late, so they go
 * below the rows, which then stay put.
 */
const PLACES: Partial<Record<Notice['kind'], Place>> = {
  badLine: 'badLines',
  moreBadLines: 'badLines',
  duplicate: 'duplicates',
  conflict: 'duplicates',
  moreDuplicates: 'duplicates',
  moreConflicts: 'duplicates',
  moved: 'conclusion',
  leadingFolder: 'conclusion',
  deeperFolder: 'conclusion',
  onlySystemFilesDiffer: 'conclusion',
  hiddenLeftOut: 'footnote',
  systemLeftOut: 'footnote',
  prefixStripped: 'footnote',
  hashesReused: 'footnote',
  browserLimits: 'footnote'
};

const noticesAt = (job: Job, place?: Place) =>
  noticesOf(job).filter(({ kind }) => PLACES[kind] === place);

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

interface Props {
  job: Job;
  remedyFor?(notice: Notice): Action | undefined;
}

function Banners({ job, place, remedyFor }: Props & { place?: Place }) {
  const t = useWords();
  const warns = (notice: Notice) =>
    blocksVerdict(notice) || (notice.kind === 'moved' && notice.noCopy + notice.unchecked > 0);

  return noticesAt(job, place).map((notice, index) => (
    <Banner
      key={index}
      kind={warns(notice) ? 'warning' : 'info'}
      text={t.notice(notice)}
      action={remedyFor?.(notice)}
    />
  ));
}

export function Notices({ job }: { job: Job }) {
  return (
    <>
      <Lines kind="error" notices={noticesAt(job, 'badLines')} />
      <Lines kind="warning" notices={noticesAt(job, 'duplicates')} />
      <Banners job={job} />
    </>
  );
}

/** What the differences come to, once all are known. */
export function Conclusions({ job, remedyFor }: Props) {
  const maxHeight = useWindowDimensions().height * CONCLUSIONS_SHARE;
  if (noticesAt(job, 'conclusion').length === 0) return null;
  return (
    <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerStyle={layout.stack}>
      <Banners job={job} place="conclusion" remedyFor={remedyFor} />
    </ScrollView>
  );
}

export function Footnotes({ job }: { job: Job }) {
  const t = useWords();
  const lines = noticesAt(job, 'footnote')
    .filter(({ kind }) => kind !== 'browserLimits' || job.state === 'completed')
    .map(t.notice);
  return lines.map(line => (
    <Caption key={line} variant="label">
      {line}
    </Caption>
  ));
}
