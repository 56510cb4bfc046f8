import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { radius, size, space } from '@/theme';
import { tabs } from './tabs';

/** What the longest label takes at the normal text size. */
const LABEL_WIDTH = 78;

/** Android's navigation bar, drawn for the browser. */
function Bar({ state, navigateToTab }: BottomTabBarProps) {
  const t = useWords();
  const { card, tint } = usePalette();
  const { bottom, left, right } = useSafeAreaInsets();
  const tabWidth = Math.min(useWindowDimensions().width - left - right, size.column) / tabs.length;
  return (
    <View
      style={{
        backgroundColor: card,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right
      }}
    >
      <View role="tablist" style={[layout.column, styles.bar]}>
        {tabs.map(({ route, word, icon }, index) => {
          const chosen = index === state.index;
          return (
            <Touch
              key={route}
              role="tab"
              aria-selected={chosen}
              onPress={() => navigateToTab(state.routes[index].key)}
              style={styles.tab}
            >
              <View style={[styles.indicator, chosen && { backgroundColor: tint }]}>
                <Icon name={icon} tone={chosen ? 'primary' : 'quiet'} />
              </View>
              <Text
                variant={chosen ? 'tag' : 'label'}
                tone={chosen ? 'text' : 'quiet'}
                maxFontSizeMultiplier={tabWidth / LABEL_WIDTH}
              >
                {t.tabs[word]}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

/** A tab that is only covered would still be read out, and reached with the keyboard. */
function WhileChosen({ children }: { children: ReactNode }) {
  return <View style={useIsFocused() ? layout.fill : styles.gone}>{children}</View>;
}

export const TabBar = () => (
  <Tabs
    tabBar={props => <Bar {...props} />}
    screenLayout={({ children }) => <WhileChosen>{children}</WhileChosen>}
    screenOptions={{ headerShown: false }}
  >
    {tabs.map(({ route }) => (
      <Tabs.Screen key={route} name={route} />
    ))}
  </Tabs>
);

const styles = StyleSheet.create({
  gone: { display: 'none' },
  bar: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.s,
    paddingBottom: space.m
  },
  indicator: { paddingHorizontal: space.gutter, paddingVertical: 3, borderRadius: radius.pill }
});
