import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Dialog } from '@/components/Overlay';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { answerPrompt } from '@/store';
import type { Prompt } from '@/types';

const DESTRUCTIVE: Prompt['kind'][] = ['overwrite', 'deleteUnmarked'];

/** Shows the store's questions, over whichever screen is open. */
export function Prompts() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.session.prompt);

  // Android's Back closes a dialog. A browser's would leave it over another screen.
  useEffect(() => {
    if (Platform.OS !== 'web' || !current) return;
    const decline = () => dispatch(answerPrompt('no'));
    window.addEventListener('popstate', decline);
    return () => window.removeEventListener('popstate', decline);
  }, [dispatch, current]);

  if (!current) return null;
  const text = t.prompt(current);
  const actions = (['yes', 'anyway'] as const).flatMap(answer => {
    const label = text[answer];
    return label ? [{ label, onPress: () => dispatch(answerPrompt(answer)) }] : [];
  });
  return (
    <Dialog
      key={current.kind}
      title={text.title}
      body={text.body}
      actions={actions}
      destructive={DESTRUCTIVE.includes(current.kind)}
      onDismiss={() => dispatch(answerPrompt('no'))}
    />
  );
}
