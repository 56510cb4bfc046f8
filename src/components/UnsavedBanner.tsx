import { retryHistory, useAppDispatch, useAppSelector } from '@/store';
import { Banner } from './Banner';
import { useWords } from './words';

export function UnsavedBanner() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const unsaved = useAppSelector(state => state.session.historyTrouble === 'unsaved');
  if (!unsaved) return null;
  const retry = { label: t.common.tryAgain, onPress: () => dispatch(retryHistory()) };
  return <Banner kind="failure" text={t.trouble.unsaved} action={retry} />;
}
