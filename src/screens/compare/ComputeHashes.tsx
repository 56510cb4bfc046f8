import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { JobControl, SIDES } from '@/engine';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { computeHashes } from '@/store';
import type { CompareJob, Result } from '@/types';

interface Props {
  job: CompareJob;
  result: Result;
  onComputed(result: Result): void;
}

const unreadSizes = (job: CompareJob, result: Result) =>
  SIDES.filter(side => job[side].kind === 'folder' && result[`${side}Hash`] === null).flatMap(
    side => result[`${side}Size`] ?? []
  );

/** Reads for as long as it is on the screen. */
function Reading({ job, result, onComputed, onStopped }: Props & { onStopped(): void }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const [percent, setPercent] = useState(0);

  const read = useEffectEvent(async (control: JobControl) => {
    const total = unreadSizes(job, result).reduce((sum, size) => sum + size, 0) || 1;
    let done = 0;
    const advanced = (bytes: number) => setPercent(Math.floor((100 * (done += bytes)) / total));
    const computed = await dispatch(computeHashes(job, result, control, advanced));
    if (computed) onComputed(computed);
    else onStopped();
  });
  useEffect(() => {
    const control = new JobControl();
    void read(control);
    return () => control.cancel();
  }, []);

  return (
    <Card>
      <Text variant="value">{t.file.computing(t.format.percent(percent / 100))}</Text>
      <ProgressBar fraction={percent / 100} busy />
      <Button label={t.common.cancel} look="tinted" small onPress={onStopped} />
    </Card>
  );
}

/** Offers the hashes that a comparison had no need to read. */
export function ComputeHashes(props: Props) {
  const t = useWords();
  const [reading, setReading] = useState(false);
  const { job, result } = props;
  if (result.status === 'error' || unreadSizes(job, result).length === 0) return null;
  if (reading) return <Reading {...props} onStopped={() => setReading(false)} />;
  return (
    <Button
      label={t.file.compute}
      icon="finger-print"
      look="tinted"
      small
      onPress={() => setReading(true)}
    />
  );
}
