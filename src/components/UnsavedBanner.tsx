import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { retryHistory } from '@/store';
import { Banner } from './Banner';

export function UnsavedBanner() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const unsaved = useAppSelector(state => state.session.historyTrouble === 'unsaved');
  if (!unsaved) return null;
  const retry = { label: t.common.tryAgain, onPress: () => dispatch(retryHistory()) };
  return <Banner kind="failure" text={t.fallback.unsaved} action={retry} />;
}
