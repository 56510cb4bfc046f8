import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { growth, radius, size, space } from '@/theme';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value> {
  label: string;
  options: { value: Value; text: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Pills that choose what a list shows. */
export function Chips<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { primary, card } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(({ value: own, text }) => (
        <Touch key={own} role="radio" aria-checked={own === value} onPress={() => onChange(own)}>
          <View style={[styles.chip, { backgroundColor: own === value ? primary : card }]}>
            <Text
              variant="control"
              tone={own === value ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={growth.control}
              centred
            >
              {text}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  chip: {
    minHeight: size.pill,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill
  }
});
