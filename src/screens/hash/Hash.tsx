import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { ActionRow } from '@/components/Row';
import { TabPage } from '@/components/TabPage';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { startHash } from '@/store';
import { HashPicks } from './HashPicks';

export function Hash() {
  const t = useWords();
  const start = useJobStarter('push');
  const { source, output } = useAppSelector(state => state.drafts.hash);
  return (
    <TabPage
      title={t.tabs.hash}
      purpose={t.hash.purpose}
      footer={
        <Button
          label={t.hash.start}
          disabled={!source || !output}
          onPress={() => start(startHash())}
        />
      }
    >
      <HashPicks />
      <Group>
        <ActionRow
          icon="duplicate-outline"
          iconTone="primary"
          label={t.extend.title}
          hint={t.hashJob.extendHint}
          onPress={() => router.navigate('/extend')}
        />
      </Group>
    </TabPage>
  );
}
