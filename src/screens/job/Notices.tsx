import { useState } from 'react';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import { Aside } from '@/components/Aside';
import { Banner, type BannerKind } from '@/components/Banner';
import type { Action } from '@/components/Button';
import { layout } from '@/components/layout';
import { useJobStarter } from '@/components/navigation';
import { Text } from '@/components/Text';
import { useWords } from '@/components/words';
import { readsFolder } from '@/engine/job';
import { compareWithoutPrefix, ignoreSystemFiles, noticesOf, raisesDoubt } from '@/store';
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
  hashesReused: 'footnote'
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

function Banners({ job, place }: { job: Job; place?: Place }) {
  const t = useWords();
  const start = useJobStarter('replace');

  function remedyFor(notice: Notice): Action | undefined {
    if (job.type !== 'compare' || job.state !== 'completed') return;
    if (notice.kind === 'leadingFolder') {
      return {
        label: t.results.stripPrefix,
        onPress: () => start(compareWithoutPrefix(job, notice.prefixes))
      };
    }
    if (notice.kind === 'onlySystemFilesDiffer') {
      return { label: t.common.ignoreSystem, onPress: () => start(ignoreSystemFiles(job)) };
    }
  }

  const warns = (notice: Notice) =>
    raisesDoubt(notice) || (notice.kind === 'moved' && notice.noCopy + notice.unchecked > 0);

  return noticesAt(job, place).map((notice, index) => (
    <Banner
      key={index}
      kind={warns(notice) ? 'warning' : 'info'}
      text={t.notice(notice)}
      action={remedyFor(notice)}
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
export function Conclusions({ job }: { job: Job }) {
  const maxHeight = useWindowDimensions().height * CONCLUSIONS_SHARE;
  if (noticesAt(job, 'conclusion').length === 0) return null;
  return (
    <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerStyle={layout.stack}>
      <Banners job={job} place="conclusion" />
    </ScrollView>
  );
}

export function Footnotes({ job }: { job: Job }) {
  const t = useWords();
  const lines = noticesAt(job, 'footnote').map(t.notice);
  if (Platform.OS === 'web' && job.state === 'completed' && readsFolder(job))
    lines.push(t.report.browserLimits);
  return lines.map(line => (
    <Aside key={line} variant="label">
      {line}
    </Aside>
  ));
}
