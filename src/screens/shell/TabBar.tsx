import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/native-tabs';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { font } from '@/theme';
import { tabs } from './tabs';

const { Trigger } = NativeTabs;

export function TabBar() {
  const t = useWords();
  const palette = usePalette();
  return (
    <NativeTabs
      labelVisibilityMode="labeled"
      backgroundColor={palette.card}
      indicatorColor={palette.tint}
      rippleColor={palette.tint}
      iconColor={{ default: palette.quiet, selected: palette.primary }}
      labelStyle={{
        default: { color: palette.quiet, fontFamily: font.medium },
        selected: { color: palette.text, fontFamily: font.semibold }
      }}
    >
      {tabs.map(({ route, word, icon }) => (
        <Trigger key={route} name={route} contentStyle={{ backgroundColor: palette.screen }}>
          <Trigger.Icon src={<Trigger.VectorIcon family={Ionicons} name={icon} />} />
          <Trigger.Label>{t.tabs[word]}</Trigger.Label>
        </Trigger>
      ))}
    </NativeTabs>
  );
}
