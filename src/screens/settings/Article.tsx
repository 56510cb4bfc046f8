import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Image, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Card } from '@/components/Card';
import { TabPage } from '@/components/TabPage';
import { Text } from '@/components/Text';
import { useWords } from '@/hooks/useWords';
import type { ScreenWords } from '@/lang/screens';
import { radius, size, space } from '@/theme';
import icon from '../../../assets/icons/icon.png';

function Identity() {
  const t = useWords();
  const { name, version = '' } = Constants.expoConfig ?? {};
  return (
    <View style={styles.identity}>
      <Image source={icon} aria-hidden style={styles.icon} />
      <Text variant="headline">{name}</Text>
      <Caption>{t.settings.version(version)}</Caption>
    </View>
  );
}

/** Help, Privacy or About. */
export function Article({ page }: { page: keyof ScreenWords['pages'] }) {
  const t = useWords();
  const { title, sections } = t.pages[page];
  return (
    <TabPage
      title={title}
      beforeTitle={
        <IconButton
          icon="arrow-back"
          label={t.common.back}
          onPress={() => router.dismissTo('/settings')}
        />
      }
    >
      {page === 'about' && <Identity />}
      {sections.map(([heading, text]) => (
        <Card key={heading}>
          <Text role="heading" variant="value">
            {heading}
          </Text>
          <Text variant="prose" tone="quiet" selectable>
            {text}
          </Text>
        </Card>
      ))}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: space.l },
  icon: { width: size.disc, height: size.disc, marginBottom: space.s, borderRadius: radius.card }
});
