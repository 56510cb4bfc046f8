import { StyleSheet, View } from 'react-native';
import { useRoom } from '@/hooks/useRoom';
import { space } from '@/theme';
import { Text } from './Text';

/** Small labels over bold values, two to a line where there is room. */
export function Facts({ facts }: { facts: [label: string, value: string][] }) {
  const flexBasis = useRoom().narrow ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={{ flexBasis, flexGrow: 1 }}>
          <Text variant="label" tone="quiet">
            {label}
          </Text>
          <Text variant="value">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m, columnGap: space.s }
});
