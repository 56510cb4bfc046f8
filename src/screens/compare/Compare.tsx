import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { HiddenFilesSwitch } from '@/components/HiddenFilesSwitch';
import { ActionRow } from '@/components/Row';
import { SidePicker } from '@/components/SidePicker';
import { jobIcons } from '@/components/statusStyles';
import { TabPage } from '@/components/TabPage';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { pickSide, sideChanged, sidesSwapped, startCompare } from '@/store';
import { space } from '@/theme';
import type { SideName } from '@/types';

function ComparedSide({ side }: { side: SideName }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.drafts.compare[side]);
  return (
    <SidePicker
      title={t.side[side]}
      draft={draft}
      spoken={t.compare.pick[side]}
      onKind={kind => dispatch(sideChanged({ side, kind }))}
      onPick={() => dispatch(pickSide(side))}
    />
  );
}

export function Compare() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('push');
  const { left, right } = useAppSelector(state => state.drafts.compare);
  return (
    <TabPage
      title={t.tabs.compare}
      purpose={t.compare.purpose}
      footer={
        <Button
          label={t.compare.start}
          disabled={!left[left.kind] || !right[right.kind]}
          onPress={() => start(startCompare())}
        />
      }
    >
      <View style={styles.sides}>
        <ComparedSide side="left" />
        <Button
          label={t.compare.swap}
          icon="swap-vertical"
          look="tinted"
          small
          onPress={() => dispatch(sidesSwapped())}
          style={styles.swap}
        />
        <ComparedSide side="right" />
      </View>
      <HiddenFilesSwitch tab="compare" />
      <Group>
        <ActionRow
          icon={jobIcons.backup}
          iconTone="primary"
          {...t.compare.backup}
          onPress={() => router.navigate('/check-backup')}
        />
        <ActionRow
          icon={jobIcons.file}
          iconTone="primary"
          {...t.compare.oneFile}
          onPress={() => router.navigate('/check-file')}
        />
      </Group>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  sides: { gap: space.s },
  swap: { alignSelf: 'center' }
});
