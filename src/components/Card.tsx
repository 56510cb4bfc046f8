import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useRoom } from '@/hooks/useRoom';
import { radius, size, space } from '@/theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.card, { backgroundColor: usePalette().card }, style]} />;
}

/** A card of rows, with a hairline between them that starts where their text does. */
export function Group({ children }: { children: ReactNode }) {
  const backgroundColor = usePalette().hairline;
  const marginLeft = space.l + (useRoom().narrow ? 0 : size.icon + space.m);
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={{ height: 1, marginLeft, backgroundColor }} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.l, gap: space.s },
  group: { padding: 0, gap: 0 }
});
