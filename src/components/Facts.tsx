import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

/** Small labels over bold values, two to a line. */
export function Facts({ facts }: { facts: [label: string, value: string][] }) {
  return (
    <View style={styles.grid}>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m, columnGap: space.s },
  fact: { flexBasis: '40%', flexGrow: 1 }
});
