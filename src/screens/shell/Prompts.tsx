import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Dialog, type DialogProps } from '@/components/Overlay';
import { shortened } from '@/components/shortened';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { answerPrompt, type Answer, type Prompt } from '@/store';

/** Shows the store's questions, over whichever screen is open. */
export function Prompts() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.session.prompt);
  const offer = (label: string, answer: Answer = 'yes') => ({
    label,
    onPress: () => dispatch(answerPrompt(answer))
  });

  // Android's Back closes a dialog. A browser's would leave it over another screen.
  useEffect(() => {
    if (Platform.OS !== 'web' || !current) return;
    const decline = () => dispatch(answerPrompt('no'));
    window.addEventListener('popstate', decline);
    return () => window.removeEventListener('popstate', decline);
  }, [dispatch, current]);

  function dialogFor(prompt: Prompt): Omit<DialogProps, 'onDismiss'> {
    switch (prompt.kind) {
      case 'queue':
      case 'mediaLocation': {
        const { title, body, yes } = t.prompts[prompt.kind];
        return { title, body, actions: [offer(yes)] };
      }
      case 'mediaLocationRefused': {
        const { title, body, yes, anyway } = t.prompts.mediaLocationRefused;
        return { title, body, actions: [offer(yes), offer(anyway, 'anyway')] };
      }
      case 'overwrite': {
        const { title, body, yes } = t.prompts.overwrite;
        return { title, body: body(prompt.name), actions: [offer(yes)], destructive: true };
      }
      case 'pickAgain': {
        const { title, body, stale, forgotten } = t.prompts.pickAgain;
        const outOfReach = Platform.OS === 'web' && prompt.what === 'folder' ? forgotten : body;
        return {
          title: prompt.side
            ? t.report.field(t.side[prompt.side], title[prompt.what])
            : title[prompt.what],
          body: (prompt.stale ? stale : outOfReach)(prompt.name),
          actions: [offer(prompt.what === 'output' ? t.picks.create : t.picks.pick)]
        };
      }
      case 'wrongPick':
        return { title: t.prompts.wrongPick.title, body: t.prompts.wrongPick.body(prompt.name) };
      case 'problem':
        return { title: t.failureTitle(prompt.failure), body: t.failureAdvice(prompt.failure) };
    }
  }

  if (!current) return null;
  const dialog = dialogFor(
    'name' in current ? { ...current, name: shortened(current.name, 48) } : current
  );
  return (
    <Dialog
      {...dialog}
      body={printable(dialog.body)}
      onDismiss={() => dispatch(answerPrompt('no'))}
    />
  );
}
