import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Copyable } from '@/components/Copyable';
import { Facts } from '@/components/Facts';
import { Name } from '@/components/Name';
import { Text } from '@/components/Text';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import type { CompareJob, Result, SideName } from '@/types';

/** Two lines of four groups, so that two hashes can be held against each other by eye. */
const grouped = (hash: string) =>
  hash.replace(/.{8}(?!$)/g, (group, at: number) => group + (at === 24 ? '\n' : ' '));

const whyUnread = ({ status }: Result) =>
  status === 'error' ? 'failed' : status === 'differ' ? 'sizesDiffer' : 'oneSided';

interface Props {
  job: CompareJob;
  side: SideName;
  result: Result;
}

function Values({ job, side, result }: Props) {
  const t = useWords();
  const size = result[`${side}Size`];
  const hash = result[`${side}Hash`];
  return (
    <>
      <Facts
        facts={[
          [t.file.size, size === null ? t.file.noSize[job[side].kind] : t.report.bytes(size)]
        ]}
      />
      {hash === null ? (
        <View accessible>
          <Text variant="label" tone="quiet">
            SHA-256
          </Text>
          <Text variant="prose">{t.file.noHash[whyUnread(result)]}</Text>
        </View>
      ) : (
        <Copyable
          label="SHA-256"
          spoken={t.file.copyHash[side]}
          value={hash}
          shown={grouped(hash)}
        />
      )}
    </>
  );
}

export function SideCard(props: Props) {
  const t = useWords();
  const { job, side, result } = props;
  const absent = result.status === (side === 'left' ? 'rightOnly' : 'leftOnly');
  return (
    <Card>
      <Name variant="value" name={`${t.side[side]} · ${printable(job[side].ref.displayName)}`} />
      {absent ? (
        <Text variant="prose" tone="quiet">
          {t.file.absent}
        </Text>
      ) : (
        <Values {...props} />
      )}
    </Card>
  );
}
