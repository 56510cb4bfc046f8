import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { HashValue } from '@/components/HashValue';
import { Name } from '@/components/Name';
import { Text } from '@/components/Text';
import { useWords } from '@/hooks/useWords';
import type { CompareJob, Result, SideName } from '@/types';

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
  const modified = result[`${side}Modified`];
  const facts: [string, string][] = [
    [t.file.size, size === null ? t.file.noSize[job[side].kind] : t.file.bytes(size)]
  ];
  if (modified !== null) facts.push([t.file.modified, t.format.dateAndTime(modified)]);
  return (
    <>
      <Facts facts={facts} />
      {hash === null ? (
        <View accessible>
          <Text variant="label" tone="quiet">
            {t.file.hash}
          </Text>
          <Text variant="prose">{t.file.noHash[whyUnread(result)]}</Text>
        </View>
      ) : (
        <HashValue hash={hash} spoken={t.file.copyHash[side]} />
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
      <Name variant="value" name={`${t.side[side]} · ${job[side].ref.displayName}`} />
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
