import { router } from 'expo-router';
import { Group } from '@/components/Card';
import { ActionRow, Row, SwitchRow } from '@/components/Row';
import { Segments } from '@/components/Segments';
import { TabPage } from '@/components/TabPage';
import { Text } from '@/components/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { settingsChanged } from '@/store';
import type { Settings as Values } from '@/types';
import { ClearHistory } from './ClearHistory';

const THEMES = ['system', 'light', 'dark'] as const;
const LINE_ENDINGS = ['LF', 'CRLF'] as const;
const PAGES = [
  ['help', 'help-circle-outline'],
  ['privacy', 'lock-closed-outline'],
  ['about', 'information-circle-outline']
] as const;

export function Settings() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const bind = <Key extends keyof Values>(key: Key) => ({
    value: settings[key],
    onChange: (value: Values[Key]) => dispatch(settingsChanged({ [key]: value }))
  });

  return (
    <TabPage title={t.tabs.settings}>
      <Group>
        <SwitchRow
          icon="eye-outline"
          label={t.common.includeHidden}
          hint={t.settings.forNewJobs}
          {...bind('includeHiddenDefault')}
        />
        <SwitchRow
          icon="funnel-outline"
          label={t.common.ignoreSystem}
          hint={t.settings.systemFiles}
          {...bind('ignoreSystem')}
        />
        <Row
          icon="return-down-back-outline"
          label={t.settings.lineEnding}
          hint={t.settings.crlfWarning}
        >
          <Segments
            label={t.settings.lineEnding}
            options={LINE_ENDINGS.map(value => ({ value, text: value }))}
            {...bind('lineEnding')}
          />
        </Row>
        <Row icon="code-slash-outline" label={t.settings.separator}>
          <Text variant="caption" tone="quiet">
            {t.settings.alwaysSlash}
          </Text>
        </Row>
        <SwitchRow
          icon="flash-outline"
          label={t.settings.accelerated}
          hint={settings.accelerated ? undefined : t.settings.slowWarning}
          {...bind('accelerated')}
        />
      </Group>
      <Group>
        <Row icon="moon-outline" label={t.settings.theme}>
          <Segments
            label={t.settings.theme}
            options={THEMES.map(value => ({ value, text: t.settings.themes[value] }))}
            {...bind('theme')}
          />
        </Row>
        <Row icon="globe-outline" label={t.settings.language}>
          <Segments
            label={t.settings.language}
            options={[
              { value: 'en', text: 'EN', spoken: 'English' },
              { value: 'fr', text: 'FR', spoken: 'Français' }
            ]}
            value={t.language}
            onChange={language => dispatch(settingsChanged({ language }))}
          />
        </Row>
      </Group>
      <Group>
        {PAGES.map(([page, icon]) => (
          <ActionRow
            key={page}
            icon={icon}
            label={t.pages[page].title}
            onPress={() => router.navigate(`/settings/${page}`)}
          />
        ))}
      </Group>
      <ClearHistory />
    </TabPage>
  );
}
