import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { radius, size, type Tone } from '@/theme';

interface Props {
  fraction: number | null;
  label: string;
  track?: Tone;
}

export function ProgressBar({ fraction, label, track = 'hairline' }: Props) {
  const palette = usePalette();
  const percent = (fraction ?? 0) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: palette[track] }]}
    >
      <View style={[styles.bar, { backgroundColor: palette.primary, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.bar, borderRadius: radius.pill, overflow: 'hidden' }
});
