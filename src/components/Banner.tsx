import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoom } from '@/hooks/useRoom';
import { space, type Tone } from '@/theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const looks = {
  info: { name: 'information-circle-outline', tone: 'primary' },
  warning: { name: 'warning-outline', tone: 'rightOnly' },
  error: { name: 'alert-circle-outline', tone: 'error' },
  failure: { name: 'alert-circle-outline', tone: 'differ' }
} satisfies Record<string, { name: IconName; tone: Tone }>;

export type BannerKind = keyof typeof looks;

interface Props {
  kind: BannerKind;
  title?: string;
  text?: string;
  action?: Action;
  children?: ReactNode;
}

export function Banner({ kind, title, text, action, children }: Props) {
  const { narrow } = useRoom();
  return (
    <Card
      role={kind === 'failure' ? 'alert' : undefined}
      style={[styles.banner, !narrow && styles.inLine]}
    >
      <Icon {...looks[kind]} />
      <View style={[styles.content, !narrow && layout.fill]}>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        {text !== undefined && <Text variant="caption">{text}</Text>}
        {children}
        {action && <Button {...action} look="tinted" small style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.xs, paddingVertical: space.m },
  inLine: { flexDirection: 'row', gap: space.m },
  content: { justifyContent: 'center', gap: space.xs },
  action: { alignSelf: 'flex-start', maxWidth: '100%' }
});
