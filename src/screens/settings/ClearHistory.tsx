import { useState } from 'react';
import { Group } from '@/components/Card';
import { Dialog } from '@/components/Overlay';
import { ActionRow } from '@/components/Row';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { clearHistory, isClearable, selectJobs } from '@/store';

function Question({ onDismiss }: { onDismiss(): void }) {
  const { settings: text } = useWords();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => selectJobs(state).filter(isClearable).length);
  if (count === 0)
    return <Dialog title={text.clear} body={text.nothingToClear} onDismiss={onDismiss} />;

  function clear() {
    onDismiss();
    void dispatch(clearHistory());
  }
  return (
    <Dialog
      title={text.clearQuestion}
      body={text.clearEffect(count)}
      actions={[{ label: text.confirmClear, onPress: clear }]}
      destructive
      onDismiss={onDismiss}
    />
  );
}

export function ClearHistory() {
  const t = useWords();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Group>
        <ActionRow
          icon="trash-outline"
          tone="differ"
          label={t.settings.clear}
          onPress={() => setAsking(true)}
        />
      </Group>
      {asking && <Question onDismiss={() => setAsking(false)} />}
    </>
  );
}
