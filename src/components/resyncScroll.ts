import { Platform, type LayoutChangeEvent } from 'react-native';

/**
 * A list's `onLayout`. In a browser, a list that is covered while it moves reports a position of 0,
 * and would then draw the wrong rows, so it is made to report again when it comes back.
 */
export const resyncScroll = Platform.select({
  web: ({ nativeEvent }: LayoutChangeEvent) =>
    void (nativeEvent as unknown as Event).target?.dispatchEvent(new Event('scroll'))
});
