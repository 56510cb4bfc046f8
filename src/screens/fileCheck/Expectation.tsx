import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { HashValue } from '@/components/HashValue';
import { Name } from '@/components/Name';
import { Text } from '@/components/Text';
import { algorithmOf } from '@/engine';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { expectChecksum, pickExpectedList } from '@/store';
import { space } from '@/theme';
import type { Expected, Listed } from '@/types';
import { PasteDialog } from './PasteDialog';

interface Props {
  expected: Expected;
  /** The list's entry for the file, once it is found. */
  listed?: Listed | null;
  children?: ReactNode;
}

function Source({ expected, listed }: Props) {
  const text = useWords().oneFile;
  if ('checksum' in expected) {
    const { checksum } = expected;
    return (
      <HashValue
        hash={checksum}
        label={text.pasted(algorithmOf(checksum) ?? '')}
        spoken={text.copyExpected}
      />
    );
  }
  const list = printable(expected.list.displayName);
  if (!listed?.hash) return <Facts facts={[[text.list, list]]} />;
  const label = text.listed(list, listed.line);
  return <HashValue hash={listed.hash} label={label} spoken={text.copyExpected} />;
}

/** What the file is held against. */
export function Expectation({ expected, listed, children }: Props) {
  const t = useWords();
  return (
    <Card>
      <Source expected={expected} listed={listed} />
      {!!listed?.path && (
        <View accessible>
          <Text variant="label" tone="quiet">
            {t.oneFile.listedAs}
          </Text>
          <Name variant="mono" name={listed.path} />
          {listed.cause && (
            <Text variant="caption" tone="error">
              {t.cause[listed.cause]}
            </Text>
          )}
        </View>
      )}
      {children}
    </Card>
  );
}

/** Without a job, what is given waits for the next file. */
export function ExpectButtons({ jobId }: { jobId?: string }) {
  const text = useWords().oneFile;
  const dispatch = useAppDispatch();
  const [pasting, setPasting] = useState(false);
  const actions = [
    { label: text.paste, onPress: () => setPasting(true) },
    { label: text.pickList, onPress: () => dispatch(pickExpectedList(jobId)) }
  ];
  return (
    <View style={styles.buttons}>
      {actions.map(action => (
        <Button key={action.label} {...action} look="tinted" small style={styles.button} />
      ))}
      {pasting && (
        <PasteDialog
          onChecksum={hash => dispatch(expectChecksum(hash, jobId))}
          onDismiss={() => setPasting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.s },
  button: { maxWidth: '100%' }
});
