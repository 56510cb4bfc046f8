import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { IconButton } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Empty } from '@/components/Empty';
import { layout } from '@/components/layout';
import { resyncScroll } from '@/components/resyncScroll';
import { TabPage } from '@/components/TabPage';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { selectJobs } from '@/store';
import type { Job } from '@/types';
import { JobRow } from './JobRow';

const renderJob = ({ item }: { item: Job }) => <JobRow job={item} />;

export function Jobs() {
  const t = useWords();
  const focused = useIsFocused();
  // While another screen covers the list, progress need not redraw it.
  const jobs = useAppSelector(
    state => selectJobs(state),
    (a, b) => a === b || !focused
  );
  const [pinnedOnly, setPinnedOnly] = useState(false);
  const shown = pinnedOnly ? jobs.filter(job => job.pinned) : jobs;

  const pinFilter = (
    <IconButton
      icon={pinnedOnly ? 'star' : 'star-outline'}
      tone={pinnedOnly ? 'star' : 'quiet'}
      label={pinnedOnly ? t.jobs.showAll : t.jobs.showPinned}
      onPress={() => setPinnedOnly(!pinnedOnly)}
      style={layout.flushRight}
    />
  );
  const empty =
    jobs.length === 0 ? (
      <Empty icon="archive-outline" title={t.jobs.none} />
    ) : (
      <Empty icon="star-outline" title={t.jobs.nonePinned} body={t.jobs.howToPin} />
    );

  return (
    <TabPage title={t.tabs.jobs} afterTitle={jobs.length > 0 && pinFilter}>
      {heading => (
        <FlatList
          data={shown}
          renderItem={renderJob}
          windowSize={5}
          onLayout={resyncScroll}
          ListHeaderComponent={heading}
          ListEmptyComponent={empty}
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
