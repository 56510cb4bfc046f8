import { router, type Href } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { useRoom } from '@/hooks/useRoom';
import { useScreenStyle } from '@/hooks/useScreenStyle';
import { useWords } from '@/hooks/useWords';
import { size, space } from '@/theme';
import { IconButton } from './Button';
import { layout } from './layout';
import { resyncScroll } from './resyncScroll';
import { Text } from './Text';

export const TOP_BAR = space.m + size.target + space.xs;

export type ScrollProps = Pick<
  ScrollViewProps,
  | 'onScroll'
  | 'onLayout'
  | 'scrollEventThrottle'
  | 'keyboardShouldPersistTaps'
  | 'contentContainerStyle'
  | 'tabIndex'
>;

interface Props {
  /** Shown in the top bar once the hero has scrolled away. */
  title: string;
  /** Shown there in place of a title that would have to be cut. */
  verdict?: string;
  /** Takes the place of the floating buttons and the title. */
  topBar?: ReactNode;
  /** Where Close leads, even if a reload has emptied the stack below this page. */
  parent?: Href;
  /** A round button, opposite Close. */
  action?: ReactNode;
  footer?: ReactNode;
  /** A function, where the content is a list that does its own scrolling. */
  children: ReactNode | ((scroll: ScrollProps) => ReactNode);
}

/** A page over the tabs, with floating buttons at the top and its actions at the bottom. */
export function DetailPage({ title, verdict, topBar, parent, action, footer, children }: Props) {
  const t = useWords();
  const { screen } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const fits = title.length <= (useRoom().narrow ? 26 : 44);
  const [scrolled, setScrolled] = useState(false);
  const scroll = useMemo<ScrollProps>(
    () => ({
      onScroll: event => setScrolled(event.nativeEvent.contentOffset.y > space.xxl),
      scrollEventThrottle: 32,
      onLayout: resyncScroll,
      keyboardShouldPersistTaps: 'handled',
      contentContainerStyle: layout.scrollContent,
      tabIndex: 0
    }),
    []
  );

  function close() {
    if (parent) router.dismissTo(parent);
    else if (router.canGoBack()) router.back();
    else router.replace('/jobs');
  }

  return (
    <View style={[useScreenStyle(), { paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {topBar ?? (
          <View
            style={[styles.floating, scrolled ? { backgroundColor: screen } : styles.seeThrough]}
          >
            <View style={[layout.column, layout.line, styles.buttons, styles.seeThrough]}>
              <IconButton icon="close" label={t.common.close} onPress={close} />
              <View style={layout.fill} aria-hidden>
                {scrolled && (
                  <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.2} centred>
                    {fits ? title : (verdict ?? title)}
                  </Text>
                )}
              </View>
              <View style={styles.action}>{action}</View>
            </View>
          </View>
        )}
        {typeof children === 'function' ? (
          children(scroll)
        ) : (
          <ScrollView {...scroll} contentContainerStyle={[layout.scrollContent, layout.stack]}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={[layout.column, layout.stack, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  seeThrough: { pointerEvents: 'box-none' },
  buttons: { paddingHorizontal: space.m, paddingTop: space.m, paddingBottom: space.xs },
  action: { width: size.target },
  footer: { paddingTop: space.s, paddingBottom: space.l }
});
