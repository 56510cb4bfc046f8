import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

/** Whether the window is small for its text, across and down. */
export function useRoom() {
  const { width, height } = useWindowDimensions();
  const scale = useTextScale();
  return { narrow: width / scale < 260, short: height / scale < 600 };
}
