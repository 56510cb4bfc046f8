import { Card } from '@/components/Card';
import { Copyable } from '@/components/Copyable';
import { Facts } from '@/components/Facts';
import { HashValue } from '@/components/HashValue';
import { Text } from '@/components/Text';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import type { Result, UpdateJob } from '@/types';
import { FileFacts, whyUnread } from '../fileList/FileFacts';
import { FileDetail } from '../jobParts/FileDetail';
import { NotFound } from '../shell/FallbackScreens';
import { groupOf, groupStyles, manifestTime } from './groups';

export function ChangedFile({ job, result }: { job: UpdateJob; result: Result }) {
  const t = useWords();
  const text = t.manifestUpdate;
  const group = groupOf(result);
  if (!group) return <NotFound />;
  const { change, leftHash, rightHash } = result;
  const oldHash = group === 'renamed' ? leftHash : (rightHash ?? change?.oldHash);
  const time = manifestTime(job);
  return (
    <FileDetail
      result={result}
      status={group === 'unread' ? text.unread : t.change[group]}
      look={groupStyles[group]}
      meaning={group === 'unread' ? whyUnread(result, t) : text.meaning[group]}
    >
      {leftHash !== null && (
        <Card>
          <Text variant="value">{text.now}</Text>
          <FileFacts result={result} spoken={text.copy.now} />
        </Card>
      )}
      {!!oldHash && (
        <Card>
          <Text variant="value">{text.before}</Text>
          {time !== null && <Facts facts={[[text.writtenAt, t.format.dateAndTime(time)]]} />}
          <HashValue hash={oldHash} spoken={text.copy.before} />
          {change?.path !== undefined && (
            <Copyable
              label={t.file.path}
              spoken={text.copy.path}
              value={change.path}
              shown={printable(change.path)}
            />
          )}
        </Card>
      )}
    </FileDetail>
  );
}
