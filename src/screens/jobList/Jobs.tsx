import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Empty } from '@/components/Empty';
import { layout } from '@/components/layout';
import { resyncScroll } from '@/components/resyncScroll';
import { Snackbar } from '@/components/Snackbar';
import { TabPage } from '@/components/TabPage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { selectJobs, undoDelete } from '@/store';
import type { Job } from '@/types';
import { DamagedJobs } from './DamagedJobs';
import { JobRow } from './JobRow';

const renderJob = ({ item }: { item: Job }) => <JobRow job={item} />;

export function Jobs() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  // While another screen covers the list, progress need not redraw it.
  const jobs = useAppSelector(
    state => selectJobs(state),
    (a, b) => a === b || !focused
  );
  const anyDamaged = useAppSelector(state => state.session.damagedJobs.length > 0);
  const canUndo = useAppSelector(state => state.session.deletedJob !== null);

  // A job that starts later turns the filter off, or it would seem to have vanished.
  const newest = jobs.reduce((latest, job) => Math.max(latest, job.createdAt), 0);
  const [filteredUpTo, setFilteredUpTo] = useState(-1);
  const pinnedOnly = newest <= filteredUpTo;
  const shown = pinnedOnly ? jobs.filter(job => job.pinned) : jobs;

  const pinFilter = (
    <IconButton
      icon={pinnedOnly ? 'star' : 'star-outline'}
      tone={pinnedOnly ? 'star' : 'quiet'}
      label={pinnedOnly ? t.jobs.showAll : t.jobs.showPinned}
      onPress={() => setFilteredUpTo(pinnedOnly ? -1 : newest)}
      style={layout.flushRight}
    />
  );
  const empty =
    jobs.length === 0 ? (
      <Empty icon="archive-outline" title={t.jobs.none} />
    ) : (
      <Empty icon="star-outline" title={t.jobs.nonePinned} body={t.jobs.howToPin} />
    );

  const undo = { label: t.jobs.undo, onPress: () => dispatch(undoDelete()) };

  return (
    <TabPage
      title={t.tabs.jobs}
      purpose={pinnedOnly ? t.jobs.pinnedOnly(jobs.length - shown.length) : undefined}
      afterTitle={jobs.length > 0 && pinFilter}
      footer={canUndo && <Snackbar text={t.jobs.deleted} action={undo} />}
    >
      {heading => (
        <FlatList
          data={shown}
          renderItem={renderJob}
          windowSize={5}
          onLayout={resyncScroll}
          ListHeaderComponent={
            <View style={layout.stack}>
              {heading}
              <DamagedJobs />
            </View>
          }
          ListEmptyComponent={anyDamaged ? undefined : empty}
          ListFooterComponent={
            shown.length > 0 ? <Caption>{t.jobs.howToDelete}</Caption> : undefined
          }
          contentContainerStyle={layout.scrollContent}
          ListFooterComponentStyle={layout.afterList}
        />
      )}
    </TabPage>
  );
}
