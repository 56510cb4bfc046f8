import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Group } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Name } from '@/components/Name';
import { statusStyles, type StatusStyle } from '@/components/statusStyles';
import { Text } from '@/components/Text';
import { driveSharing, hasProblems } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useRoom } from '@/hooks/useRoom';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import type { ScreenWords } from '@/lang/screens';
import { recheckBackup } from '@/store';
import { size, space } from '@/theme';
import type { BackupJob } from '@/types';
import { dotted } from '../fileList/ListRow';

const findingsOf = ({ state, summary }: BackupJob, at: number) =>
  state === 'completed' ? summary?.backups[at] : undefined;

/** The shield is only for a backup that would hold everything once the original is formatted. */
function standingOf(job: BackupJob, at: number, t: ScreenWords): StatusStyle & { text: string } {
  const findings = findingsOf(job, at);
  const { kept, pending, notCounted } = t.backupCheck;
  const unknown = job.basis?.kept[at] ? kept : pending;
  if (!findings || findings.found + findings.missing.files === 0)
    return { icon: 'folder-outline', tone: 'quiet', text: findings ? t.backup.nothing : unknown };
  const text = t.backup.standing(findings);
  if (findings.missing.files > 0) return { ...statusStyles.differ, text };

  const { onOriginalDrive, sharesWith } = driveSharing(job)[at];
  const caveat =
    (onOriginalDrive && notCounted.onOriginalDrive) ||
    (job.counts.error > 0 && notCounted.unread) ||
    (hasProblems(job) && notCounted.unproven) ||
    (sharesWith !== null && notCounted.shared);
  return caveat
    ? { ...statusStyles.error, text: `${text}, ${caveat}` }
    : { icon: 'shield-checkmark', tone: 'primary', text };
}

function BackupLine({ job, at }: { job: BackupJob; at: number }) {
  const t = useWords();
  const { narrow } = useRoom();
  const start = useJobStarter('replace');
  const { displayName, location } = job.backups[at];
  const findings = findingsOf(job, at);
  const { icon, tone, text } = standingOf(job, at, t);
  const lacks = !!findings?.missing.files;
  const stacked = narrow && lacks;
  const place = dotted(location, findings && !lacks && t.backup.layout(findings));
  const spoken = t.backupCheck.recheckOne(printable(displayName));
  const recheck = () => start(recheckBackup(job, at));

  return (
    <View style={[styles.line, !stacked && styles.inLine]}>
      {!narrow && <Icon name={icon} tone={tone} />}
      <View accessible style={!stacked && layout.fill}>
        <Name variant="value" name={displayName} />
        {place !== '' && <Name variant="caption" tone="quiet" name={place} />}
        <Text variant="control" tone={tone}>
          {text}
        </Text>
      </View>
      {lacks && (
        <Button
          label={t.backupCheck.recheck}
          aria-label={spoken}
          look="tinted"
          small
          onPress={recheck}
        />
      )}
      {findings && !lacks && (
        <IconButton
          icon="refresh"
          tone="quiet"
          bare
          label={spoken}
          onPress={recheck}
          style={styles.again}
        />
      )}
    </View>
  );
}

export const BackupLines = ({ job }: { job: BackupJob }) =>
  job.backups.length > 0 && (
    <Group>
      {job.backups.map((_, at) => (
        <BackupLine key={at} job={job} at={at} />
      ))}
    </Group>
  );

const styles = StyleSheet.create({
  line: { minHeight: size.row, paddingHorizontal: space.l, paddingVertical: space.m },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  again: { marginHorizontal: -space.m }
});
