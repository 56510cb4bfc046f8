import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, Group } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { PathText } from '@/components/PathText';
import { ActionRow } from '@/components/Row';
import { jobIcons } from '@/components/statusStyles';
import { Text } from '@/components/Text';
import { hashCounts } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { NO_VALUE } from '@/hooks/usePace';
import { useWords } from '@/hooks/useWords';
import { addNewFiles, checkBackupOf } from '@/store';
import type { HashJob } from '@/types';
import { Footnotes } from '../jobParts/Footnotes';
import { Notices } from '../jobParts/Notices';

const ENOUGH_TO_TIME = 1e6;

function Skipped({ job }: { job: HashJob }) {
  const { id, skipped } = job;
  const counts = hashCounts(job);
  const t = useWords();
  return (
    <Card>
      <Text role="heading" variant="value" tone="error">
        {t.hashJob.lists.skipped}
      </Text>
      {skipped.map(({ path, cause }, index) => (
        <View key={index} accessible>
          <PathText variant="mono" path={path} />
          <Text variant="label" tone="quiet">
            {t.cause[cause]}
          </Text>
        </View>
      ))}
      {counts.skipped > skipped.length && (
        <Button
          label={t.results.showAll(counts.skipped)}
          look="tinted"
          small
          onPress={() => router.navigate(`/job/${id}/skipped`)}
        />
      )}
    </Card>
  );
}

export function HashOutcome({ job }: { job: HashJob }) {
  const t = useWords();
  const { format, progress } = t;
  const start = useJobStarter('replace');
  const { bytesDone, elapsedMs } = job;
  const counts = hashCounts(job);
  return (
    <>
      <Card>
        <Facts
          facts={[
            [progress.files, format.number(job.filesDone - counts.skipped)],
            [t.hashJob.totalRead, format.bytes(bytesDone)],
            [
              progress.speed,
              elapsedMs > 0 && bytesDone >= ENOUGH_TO_TIME
                ? format.speed((bytesDone * 1000) / elapsedMs)
                : NO_VALUE
            ],
            [progress.elapsed, format.duration(elapsedMs)]
          ]}
        />
      </Card>
      <Notices job={job} />
      {counts.skipped > 0 && <Skipped job={job} />}
      {job.state === 'completed' && (
        <Group>
          {counts.gone > 0 && (
            <ActionRow
              icon="help-circle-outline"
              label={t.hashJob.lists.gone}
              onPress={() => router.navigate(`/job/${job.id}/gone`)}
            />
          )}
          <ActionRow
            icon={jobIcons.backup}
            iconTone="primary"
            label={t.compare.backup.label}
            hint={t.hashJob.backupHint}
            onPress={() => start(checkBackupOf(job))}
          />
          <ActionRow
            icon="duplicate-outline"
            iconTone="primary"
            label={t.extend.start}
            hint={t.hashJob.extendHint}
            onPress={() => start(addNewFiles(job))}
          />
        </Group>
      )}
      <Footnotes job={job} />
    </>
  );
}
