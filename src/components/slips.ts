import type { GestureResponderEvent, PressableProps } from 'react-native';

const DOUBLE_TAP_MS = 400;
const SAME_SPOT = 24;

// One record for the whole app: a slip lands on whatever the first touch has put under the finger.
let lastTap = { x: 0, y: 0, time: -Infinity };
let holding = false;

function isSlip({ nativeEvent, timeStamp }: GestureResponderEvent) {
  const { pageX: x, pageY: y, timestamp: time = timeStamp } = nativeEvent;
  const [previous, endsHold] = [lastTap, holding];
  holding = false;
  // A keyboard or a screen reader presses no spot.
  if (!x && !y) return false;
  const repeats =
    time - previous.time < DOUBLE_TAP_MS && Math.hypot(x - previous.x, y - previous.y) < SAME_SPOT;
  if (!repeats) lastTap = { x, y, time };
  return repeats || endsHold;
}

/** Handlers that ignore the second half of a double tap, and the lift that ends a hold. */
export const withoutSlips = ({
  onPress,
  onLongPress
}: Pick<PressableProps, 'onPress' | 'onLongPress'>) =>
  ({
    onPressIn() {
      holding = false;
    },
    onPress(event) {
      if (!isSlip(event)) onPress?.(event);
    },
    onLongPress:
      onLongPress &&
      (event => {
        holding = true;
        onLongPress(event);
      })
  }) satisfies PressableProps;
