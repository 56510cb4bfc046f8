import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { DetailPage } from '@/components/DetailPage';
import { Hero } from '@/components/Hero';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { hashDraftChanged, startHash } from '@/store';
import { HashPicks } from './HashPicks';

export function Extend() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  const { source, output, base } = useAppSelector(state => state.drafts.hash);
  // The Hash tab shares this draft, and must never extend a manifest that it does not show.
  useFocusEffect(useCallback(() => () => dispatch(hashDraftChanged({ base: null })), [dispatch]));

  return (
    <DetailPage
      title={t.extend.title}
      footer={
        <Button
          label={t.extend.start}
          disabled={!source || !output || !base}
          onPress={() => start(startHash())}
        />
      }
    >
      <Hero icon="duplicate-outline" title={t.extend.title}>
        <Caption>{t.extend.purpose}</Caption>
      </Hero>
      <HashPicks withBase />
    </DetailPage>
  );
}
