import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { space } from '@/theme';
import type { BackupSummary } from '@/types';

const FOLDED = 4;

/** Tells at a glance whether clips are missing, or only the camera's own index files. */
export function MissingByExtension({ groups }: { groups: BackupSummary['missingByExtension'] }) {
  const t = useWords();
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? groups : groups.slice(0, FOLDED);
  return (
    <Card style={styles.card}>
      <Facts
        facts={shown.map(group => [
          t.backupCheck.missingOfType(printable(group.extension)),
          t.backup.amount(group)
        ])}
      />
      {shown.length < groups.length && (
        <Button label={t.results.showMore} look="tinted" small onPress={() => setUnfolded(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.m } });
