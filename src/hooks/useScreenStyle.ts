import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from './usePalette';

/** A screen's ground, clear of the status bar and of a cut-out at either side. */
export function useScreenStyle() {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = usePalette().screen;
  return { flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right };
}
