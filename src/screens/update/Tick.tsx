import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { size } from '@/theme';
import type { UpdateJob } from '@/types';
import { useTicks } from './useTicks';

const BOX = 26;

export function Tick({
  what,
  ticked,
  onPress
}: {
  what: string;
  ticked: boolean;
  onPress(): void;
}) {
  const label = useWords().manifestUpdate.accept(printable(what));
  return (
    <Touch
      role="checkbox"
      aria-checked={ticked}
      aria-label={label}
      onPress={onPress}
      style={styles.tick}
    >
      <Icon
        name={ticked ? 'checkbox' : 'square-outline'}
        tone={ticked ? 'primary' : 'quiet'}
        size={BOX}
      />
    </Touch>
  );
}

export function SuspectTick({ job, path }: { job: UpdateJob; path: string }) {
  const { accept, toggleSuspect } = useTicks(job);
  return (
    <Tick what={path} ticked={accept.suspects.includes(path)} onPress={() => toggleSuspect(path)} />
  );
}

const styles = StyleSheet.create({
  tick: { width: size.row, alignSelf: 'stretch', alignItems: 'center' }
});
