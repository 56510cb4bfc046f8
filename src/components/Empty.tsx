import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function Empty({ icon, title, body, children }: Props) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} tone="primary" size={size.largeIcon} />
      <Text variant="value" centred>
        {title}
      </Text>
      {body !== undefined && <Caption>{body}</Caption>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    maxWidth: size.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xl
  }
});
