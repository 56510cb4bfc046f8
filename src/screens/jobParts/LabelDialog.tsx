import { useState } from 'react';
import { Dialog } from '@/components/Overlay';
import { TextField } from '@/components/TextField';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { labelJob } from '@/store';
import type { Job } from '@/types';

export function LabelDialog({ job, onDismiss }: { job: Job; onDismiss(): void }) {
  const { label: text } = useWords();
  const dispatch = useAppDispatch();
  const saved = job.label ?? '';
  const [typed, setTyped] = useState(saved);
  function save() {
    dispatch(labelJob(job.id, typed));
    onDismiss();
  }
  return (
    <Dialog
      title={text.edit}
      body={text.purpose}
      actions={[{ label: text.save, onPress: save }]}
      unsaved={typed !== saved}
      onDismiss={onDismiss}
    >
      <TextField
        label={text.field}
        placeholder={text.example}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
    </Dialog>
  );
}
