import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ComponentProps } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Button, type Action } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { layout, useScreenStyle } from '@/components/layout';
import { useWords } from '@/components/words';
import { retryHistory, useAppDispatch, useAppSelector } from '@/store';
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
        title={t.trouble.unread}
        body={t.trouble.nothingLost}
        action={retry}
      />
    );
  }
  const body = Platform.select({ web: t.trouble.otherTab });
  return slow && <Message icon="hourglass-outline" title={t.trouble.opening} body={body} />;
}

export function NotFound() {
  const t = useWords();
  return (
    <Message
      icon="compass-outline"
      title={t.trouble.notFound}
      body={t.trouble.notFoundBody}
      action={{ label: t.trouble.toJobs, onPress: () => router.dismissTo('/jobs') }}
    />
  );
}

export function Crashed({ retry }: ErrorBoundaryProps) {
  const t = useWords();
  return (
    <Message
      icon="construct-outline"
      title={t.trouble.crashed}
      body={t.trouble.nothingLost}
      action={{ label: t.common.tryAgain, onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({ action: { minWidth: 200, marginTop: space.m } });
