import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { growth, radius, space } from '@/theme';

const BUTTON_WIDTH = 96;
const LONG_SWIPE = 200;

interface Props {
  name: string;
  enabled: boolean;
  /** Whether a long swipe is enough, with no tap on the button that it uncovers. */
  inOneSwipe: boolean;
  onDelete(): void;
  onSwiped(swiped: boolean): void;
  children: ReactNode;
}

/** Red behind a closed row would show as a fringe at its round corners. */
function WhileOpen({ offset, children }: { offset: SharedValue<number>; children: ReactNode }) {
  const visibility = useAnimatedStyle(() => ({ opacity: offset.get() < -1 ? 1 : 0 }));
  return <Animated.View style={visibility}>{children}</Animated.View>;
}

export function SwipeToDelete({ name, enabled, inOneSwipe, onDelete, onSwiped, children }: Props) {
  const t = useWords();
  const { destructive } = usePalette();
  const offset = useRef<SharedValue<number>>(null);

  function renderButton(_: unknown, translation: SharedValue<number>, row: SwipeableMethods) {
    offset.current = translation;
    return (
      <WhileOpen offset={translation}>
        <Touch
          aria-label={`${t.jobs.delete} ${name}`}
          onPress={onDelete}
          onFocus={() => row.openRight()}
          onBlur={() => row.close()}
          style={[styles.button, { backgroundColor: destructive }]}
        >
          <Icon name="trash" tone="white" />
          <Text variant="tag" tone="white" maxFontSizeMultiplier={growth.control}>
            {t.jobs.delete}
          </Text>
        </Touch>
      </WhileOpen>
    );
  }

  return (
    <Swipeable
      enabled={enabled}
      renderRightActions={enabled ? renderButton : undefined}
      onSwipeableWillOpen={() => {
        if (inOneSwipe && (offset.current?.get() ?? 0) < -LONG_SWIPE) onDelete();
      }}
      onSwipeableOpenStartDrag={() => onSwiped(true)}
      onSwipeableClose={() => onSwiped(false)}
      containerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.m, borderRadius: radius.card },
  button: { flex: 1, width: BUTTON_WIDTH, alignItems: 'center', gap: space.xs }
});
