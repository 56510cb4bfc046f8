import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteContext } from '@/hooks/usePalette';
import { useAppSelector } from '@/hooks/useStore';
import { selectLanguage } from '@/store';
import { font, palettes } from '@/theme';

const fonts = {
  ...Ionicons.font,
  [font.medium]: Montserrat_500Medium,
  [font.semibold]: Montserrat_600SemiBold,
  [font.bold]: Montserrat_700Bold,
  [font.mono]: JetBrainsMono_400Regular
};

const navigationThemes = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.screen } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.screen } }
};

void SplashScreen.preventAutoHideAsync();

/** Gives everything inside it the fonts and the theme, and the system bars the same theme. */
export function Appearance({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useAppSelector(state => state.settings.theme);
  const language = useAppSelector(selectLanguage);
  const scheme = theme === 'system' ? systemScheme : theme;
  const [loaded, fontError] = useFonts(fonts);
  const fontsSettled = loaded || fontError !== null;

  useEffect(() => void setBackgroundColorAsync(palettes[scheme].screen), [scheme]);
  useEffect(() => {
    if (fontsSettled) SplashScreen.hide();
  }, [fontsSettled]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  if (!fontsSettled) return null;
  const ink = scheme === 'dark' ? 'light' : 'dark';
  return (
    <PaletteContext value={palettes[scheme]}>
      <ThemeProvider value={navigationThemes[scheme]}>
        <StatusBar style={ink} />
        {Platform.OS === 'android' && <NavigationBar style={ink} />}
        {/* In a browser, the router's own provider always says that nothing is covered. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </ThemeProvider>
    </PaletteContext>
  );
}
