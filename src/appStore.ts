import { getLocales } from 'expo-localization';
import { platform } from '@/platform';
import { createAppStore } from '@/store';

/** The app's one store. It outlives the screens, as a job does. */
export const store = createAppStore({
  platform,
  deviceLanguage: getLocales()[0].languageCode === 'fr' ? 'fr' : 'en'
});
