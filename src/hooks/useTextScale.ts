import { Platform, useWindowDimensions } from 'react-native';

/** The browser's text size setting. Android enlarges text by itself; a browser leaves it to us. */
export const browserTextScale =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** How much larger than normal the user wants text. */
export const useTextScale = () => useWindowDimensions().fontScale * browserTextScale;
