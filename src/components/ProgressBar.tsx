import { StyleSheet, View } from 'react-native';
import { radius, size } from '@/theme';
import { usePalette } from './palette';

export function ProgressBar({ fraction, label }: { fraction: number | null; label: string }) {
  const { hairline, primary } = usePalette();
  const percent = (fraction ?? 0) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: hairline }]}
    >
      <View style={[styles.bar, { backgroundColor: primary, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.bar, borderRadius: radius.pill, overflow: 'hidden' }
});
