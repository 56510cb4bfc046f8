import { router } from 'expo-router';
import { useState } from 'react';
import { Button, IconButton, type Action } from '@/components/Button';
import { Group } from '@/components/Card';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/Overlay';
import { ActionRow } from '@/components/Row';
import { isFinished, supersededBy } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import {
  addBackup,
  backupDraftChanged,
  canAddBackup,
  canSaveManifest,
  checkAgain,
  isLasting,
  saveCheckManifest,
  selectJob,
  shareOutput
} from '@/store';
import type { BackupJob } from '@/types';
import { ButtonPair, JobControls, StartAgain } from '../jobParts/JobControls';
import { ExportButtons } from '../jobParts/Reports';

/** The original was read alone, so adding a backup is the main action. */
export const awaitsBackup = ({ state, backups, summary }: BackupJob) =>
  state === 'completed' && backups.length === 0 && summary?.original.files !== summary?.empty;

function useNextSteps(job: BackupJob) {
  const { backupCheck: text, results } = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  const { id, backups, output } = job;
  const steps: (Required<Action> & { hint?: string })[] = [
    {
      icon: 'list-outline',
      label: text.allFiles,
      hint: backups.length > 0 ? text.allFilesHint : undefined,
      onPress: () => router.navigate(`/job/${id}/copies`)
    }
  ];
  if (canAddBackup(job) && backups.length > 0) {
    steps.push({
      icon: 'add-circle-outline',
      label: text.add,
      hint: text.addHint,
      onPress: () => start(addBackup(job))
    });
  }
  if (output) {
    steps.push({
      icon: 'share-outline',
      label: text.share,
      hint: results.saved(printable(output.displayName)),
      onPress: () => dispatch(shareOutput({ output }))
    });
  } else if (canSaveManifest(job)) {
    steps.push({
      icon: 'document-text-outline',
      label: text.save,
      onPress: () => start(saveCheckManifest(job))
    });
  }
  return steps;
}

export function NextSteps({ job }: { job: BackupJob }) {
  return (
    <Group>
      {useNextSteps(job).map(step => (
        <ActionRow key={step.label} {...step} />
      ))}
    </Group>
  );
}

/** The same steps, for when a long list has pushed them out of reach. */
export function NextStepsButton({ job }: { job: BackupJob }) {
  const { more } = useWords().backupCheck;
  const steps = useNextSteps(job);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={more}
        onPress={() => setOpen(true)}
        style={layout.flushRight}
      />
      {open && <Sheet title={more} options={steps} onDismiss={() => setOpen(false)} />}
    </>
  );
}

function redraft({ original: { kind, ref }, backups }: BackupJob) {
  return backupDraftChanged({
    original: { kind, folder: null, manifest: null, [kind]: isLasting(ref) ? ref : null },
    backups: backups.filter(isLasting)
  });
}

export function BackupActions({ job }: { job: BackupJob }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  const earlier = useAppSelector(state => selectJob(state, supersededBy(job)));
  if (!isFinished(job)) return <JobControls job={job} />;
  if (earlier && job.state !== 'completed')
    return (
      <Button
        label={t.backupCheck.toEarlier}
        onPress={() => router.replace(`/job/${earlier.id}`)}
      />
    );
  if (job.state === 'failed')
    return <StartAgain at="/check-backup" prepare={() => dispatch(redraft(job))} />;
  const again = { label: t.results.runAgain, onPress: () => start(checkAgain(job)) };
  const add = { label: t.backupCheck.add, onPress: () => start(addBackup(job)) };
  if (awaitsBackup(job)) return <ButtonPair other={again} main={add} />;
  return <ExportButtons job={job} other={again} />;
}
