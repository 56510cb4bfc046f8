import { Button } from '@/components/Button';
import { useJobStarter } from '@/components/navigation';
import { TabPage } from '@/components/TabPage';
import { useWords } from '@/components/words';
import { startHash, useAppSelector } from '@/store';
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
    </TabPage>
  );
}
