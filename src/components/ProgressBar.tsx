import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { radius, size, type Tone } from '@/theme';

const sweep = {
  animationName: {
    from: { transform: [{ translateX: '-100%' }] },
    to: { transform: [{ translateX: '400%' }] }
  },
  animationDuration: '1.4s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out'
} as const;

interface Props {
  /** Null while the total is unknown. */
  fraction: number | null;
  /** Whether work is going on, which a bar without a total shows by moving. */
  busy: boolean;
  track?: Tone;
}

export function ProgressBar({ fraction, busy, track = 'hairline' }: Props) {
  const t = useWords();
  const palette = usePalette();
  const still = useReducedMotion() || !busy;
  const backgroundColor = palette.primary;
  return (
    <View
      role="progressbar"
      aria-label={t.progress.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction === null ? undefined : Math.floor(fraction * 100)}
      style={[styles.bar, { backgroundColor: palette[track] }]}
    >
      {fraction !== null ? (
        <View style={[styles.bar, { backgroundColor, width: `${fraction * 100}%` }]} />
      ) : (
        !still && <Animated.View style={[styles.bar, sweep, { backgroundColor, width: '25%' }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.bar, borderRadius: radius.pill, overflow: 'hidden' }
});
