import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ComponentProps } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Button, type Action } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { layout } from '@/components/layout';
import { useScreenStyle } from '@/hooks/useScreenStyle';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { retryHistory } from '@/store';
import { space } from '@/theme';

/** History usually opens sooner than this, and then no message should flash by. */
const PATIENCE_MS = 700;

function Message({ action, ...empty }: ComponentProps<typeof Empty> & { action?: Action }) {
  return (
    <View style={useScreenStyle()}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <Empty {...empty}>{action && <Button {...action} style={styles.action} />}</Empty>
      </ScrollView>
    </View>
  );
}

export function Opening() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const unread = useAppSelector(state => state.session.historyTrouble === 'unread');
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (unread) {
    const retry = { label: t.common.tryAgain, onPress: () => dispatch(retryHistory()) };
    return (
      <Message
        icon="archive-outline"
        title={t.fallback.unread}
        body={t.fallback.nothingLost}
        action={retry}
      />
    );
  }
  const body = Platform.select({ web: t.fallback.otherTab });
  return slow && <Message icon="hourglass-outline" title={t.fallback.opening} body={body} />;
}

export function NotFound() {
  const t = useWords();
  return (
    <Message
      icon="compass-outline"
      title={t.fallback.notFound}
      body={t.fallback.notFoundBody}
      action={{ label: t.fallback.toJobs, onPress: () => router.dismissTo('/jobs') }}
    />
  );
}

export function Crashed({ retry }: ErrorBoundaryProps) {
  const t = useWords();
  return (
    <Message
      icon="construct-outline"
      title={t.fallback.crashed}
      body={t.fallback.nothingLost}
      action={{ label: t.common.tryAgain, onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({ action: { minWidth: 200, marginTop: space.m } });
