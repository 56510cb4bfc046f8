import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '@/components/Button';
import { jobIcons } from '@/components/statusStyles';
import { isFinished } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import {
  canFindMoved,
  canUpdateManifest,
  checkThisFile,
  compareWithoutPrefix,
  confirmDifferentPlaces,
  filterChanged,
  findMovedFiles,
  ignoreSystemFiles,
  runAgain,
  updateManifest
} from '@/store';
import { space } from '@/theme';
import type { CompareJob, Notice } from '@/types';
import { JobControls, StartAgain } from '../jobParts/JobControls';
import { BriefProgress } from '../jobParts/JobProgress';
import { Conclusions } from '../jobParts/Notices';
import { ExportButtons } from '../jobParts/Reports';

/** A comparison's progress, and then what it comes to and what could be tried next. */
export function Outlook({ job }: { job: CompareJob }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');

  function remedyFor(notice: Notice): Action | undefined {
    if (notice.kind === 'leadingFolder') {
      return {
        label: t.results.stripPrefix,
        onPress: () => start(compareWithoutPrefix(job, notice.prefixes))
      };
    }
    if (notice.kind === 'onlySystemFilesDiffer' || notice.kind === 'discardedFilesDiffer')
      return { label: t.common.ignoreSystem, onPress: () => start(ignoreSystemFiles(job)) };
    if (
      notice.kind === 'moved' &&
      notice.noCopyRight !== undefined &&
      notice.noCopy + notice.noCopyRight > 0
    )
      return { label: t.results.showNoCopy, onPress: () => dispatch(filterChanged('noCopy')) };
    if (notice.kind === 'maybeSameSource')
      return {
        label: t.results.differentPlaces,
        onPress: () => start(confirmDifferentPlaces(job))
      };
  }

  if (!isFinished(job)) return <BriefProgress job={job} />;
  const offers: Action[] = [];
  if (canFindMoved(job))
    offers.push({
      label: t.results.findMoved,
      icon: 'shuffle',
      onPress: () => start(findMovedFiles(job))
    });
  if (canUpdateManifest(job))
    offers.push({
      label: t.results.update,
      icon: jobIcons.update,
      onPress: () => start(updateManifest(job))
    });
  return (
    <>
      <Conclusions job={job} remedyFor={remedyFor} />
      {offers.length > 0 && (
        <View style={styles.offers}>
          {offers.map(offer => (
            <Button
              key={offer.label}
              {...offer}
              icon={offers.length > 1 ? undefined : offer.icon}
              look="tinted"
              small
              style={styles.offer}
            />
          ))}
        </View>
      )}
    </>
  );
}

/** A file that was picked as a manifest, and holds nothing like one. */
function dataFileOf({ failure, left, right }: CompareJob) {
  if (failure?.kind !== 'notAManifest' || !['malformed', 'encoding'].includes(failure.problem))
    return null;
  const named = [left, right].filter(
    ({ kind, ref }) => kind === 'manifest' && ref.displayName === failure.name
  );
  return named.length === 1 ? named[0].ref : null;
}

export function ResultActions({ job }: { job: CompareJob }) {
  const t = useWords();
  const start = useJobStarter('replace');
  if (!isFinished(job)) return <JobControls job={job} />;
  if (job.state === 'failed') {
    const file = dataFileOf(job);
    return (
      <>
        {file && (
          <Button
            label={t.compare.oneFile.label}
            look="plain"
            onPress={() => start(checkThisFile(file))}
          />
        )}
        <StartAgain at="/compare" />
      </>
    );
  }
  const again = { label: t.results.runAgain, onPress: () => start(runAgain(job)) };
  return <ExportButtons job={job} other={again} />;
}

const styles = StyleSheet.create({
  offers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.m },
  offer: { maxWidth: '100%' }
});
