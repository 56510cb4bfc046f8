import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Group } from '@/components/Card';
import { DetailPage } from '@/components/DetailPage';
import { Hero } from '@/components/Hero';
import { HiddenFilesSwitch } from '@/components/HiddenFilesSwitch';
import { PickRow } from '@/components/PickRow';
import { ActionRow } from '@/components/Row';
import { SidePicker } from '@/components/SidePicker';
import { jobIcons } from '@/components/statusStyles';
import { Text } from '@/components/Text';
import { MAX_BACKUPS } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { backupDraftChanged, pickBackup, pickOriginal, startBackupCheck } from '@/store';
import { space } from '@/theme';

export function CheckBackup() {
  const t = useWords();
  const text = t.backupCheck;
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  const { original, backups } = useAppSelector(state => state.drafts.backup);
  const picked = original[original.kind];

  return (
    <DetailPage
      title={t.compare.backup.label}
      footer={
        <Button label={text.start} disabled={!picked} onPress={() => start(startBackupCheck())} />
      }
    >
      <Hero icon={jobIcons.backup} title={t.compare.backup.label}>
        <Caption>{text.purpose}</Caption>
      </Hero>
      <SidePicker
        title={text.original}
        draft={original}
        spoken={text.pickOriginal}
        onKind={kind => dispatch(backupDraftChanged({ original: { ...original, kind } }))}
        onPick={() => dispatch(pickOriginal())}
      />
      <Text role="heading" variant="caption" tone="quiet" style={[styles.inset, styles.heading]}>
        {text.backups}
      </Text>
      <Group>
        {backups.map(backup => (
          <PickRow
            key={backup.uri}
            what="folder"
            picked={backup}
            removes
            spoken={text.remove(printable(backup.displayName))}
            onPress={() =>
              dispatch(backupDraftChanged({ backups: backups.filter(other => other !== backup) }))
            }
          />
        ))}
        {backups.length < MAX_BACKUPS && (
          <ActionRow
            icon="add-circle-outline"
            tone="primary"
            label={text.add}
            onPress={() => dispatch(pickBackup())}
          />
        )}
      </Group>
      {original.kind === 'folder' && (
        <Text variant="caption" tone="quiet" style={styles.inset}>
          {text.onePort}
        </Text>
      )}
      <HiddenFilesSwitch tab="backup" />
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.l },
  heading: { marginBottom: -space.s }
});
