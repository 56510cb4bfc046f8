import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { growth, radius, space } from '@/theme';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value> {
  label: string;
  /** `spoken` is what a screen reader says where `text` alone would be unclear. */
  options: { value: Value; text: string; spoken?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { hairline, primary } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: hairline }]} />
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spoken ?? option.text}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && { backgroundColor: primary }]}>
              <Text
                variant="control"
                tone={chosen ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={growth.control}
                centred
              >
                {option.text}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const RIM = 2;
// The targets reach this far above and below the track that is drawn.
const OVERHANG = 7;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: RIM },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: OVERHANG,
    bottom: OVERHANG,
    borderRadius: radius.control
  },
  target: { paddingVertical: OVERHANG + RIM },
  segment: { paddingHorizontal: space.m, paddingVertical: 6, borderRadius: radius.control - RIM }
});
