import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { HiddenFilesSwitch } from '@/components/HiddenFilesSwitch';
import { layout } from '@/components/layout';
import { PickRow } from '@/components/PickRow';
import { ActionRow } from '@/components/Row';
import { Segments } from '@/components/Segments';
import { jobIcons } from '@/components/statusStyles';
import { TabPage } from '@/components/TabPage';
import { Text } from '@/components/Text';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { pickSide, sideChanged, sidesSwapped, startCompare } from '@/store';
import { space } from '@/theme';
import type { SideName } from '@/types';

const KINDS = ['folder', 'manifest'] as const;

function SidePicker({ side }: { side: SideName }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.drafts.compare[side]);
  return (
    <Group>
      <View style={[layout.line, styles.heading]}>
        <Text variant="value">{t.side[side]}</Text>
        <Segments
          label={t.side[side]}
          options={KINDS.map(value => ({
            value,
            text: t.kind[value],
            spoken: t.report.field(t.side[side], t.kind[value])
          }))}
          value={draft.kind}
          onChange={kind => dispatch(sideChanged({ side, kind }))}
        />
      </View>
      <PickRow
        what={draft.kind}
        picked={draft[draft.kind]}
        spoken={t.compare.pick[side]}
        onPress={() => dispatch(pickSide(side))}
      />
    </Group>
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
        <SidePicker side="left" />
        <Button
          label={t.compare.swap}
          icon="swap-vertical"
          look="tinted"
          small
          onPress={() => dispatch(sidesSwapped())}
          style={styles.swap}
        />
        <SidePicker side="right" />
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
  heading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.l,
    paddingVertical: space.xs
  },
  swap: { alignSelf: 'center' }
});
