import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenStyle } from '@/hooks/useScreenStyle';
import { size, space } from '@/theme';
import { layout } from './layout';
import { RunningJob } from './RunningJob';
import { Text } from './Text';
import { UnsavedBanner } from './UnsavedBanner';

interface Props {
  title: string;
  purpose?: string;
  beforeTitle?: ReactNode;
  afterTitle?: ReactNode;
  footer?: ReactNode;
  /** A function, where the content is a list that does its own scrolling. */
  children: ReactNode | ((heading: ReactElement) => ReactNode);
}

export function TabPage({ title, purpose, beforeTitle, afterTitle, footer, children }: Props) {
  const heading = (
    <View style={layout.stack}>
      <View>
        <View style={[layout.line, styles.heading]}>
          {beforeTitle}
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {afterTitle}
        </View>
        {purpose !== undefined && (
          <Text variant="caption" tone="quiet" style={styles.purpose}>
            {purpose}
          </Text>
        )}
      </View>
      <UnsavedBanner />
    </View>
  );

  return (
    <View style={useScreenStyle()}>
      {typeof children === 'function' ? (
        children(heading)
      ) : (
        <ScrollView contentContainerStyle={[layout.scrollContent, layout.stack]}>
          {heading}
          {children}
        </ScrollView>
      )}
      <View style={layout.column}>
        <RunningJob />
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.target },
  title: { flex: 1, paddingVertical: space.s },
  purpose: { marginTop: -space.s },
  footer: { paddingTop: space.xs, paddingBottom: space.l }
});
