import { Card } from '@/components/Card';
import { Copyable } from '@/components/Copyable';
import { Facts } from '@/components/Facts';
import { Name } from '@/components/Name';
import { isCopy } from '@/engine';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import type { BackupJob, Copy, FolderRef, MissingReason, Result } from '@/types';
import { FileFacts, whyUnread } from '../fileList/FileFacts';
import { dotted } from '../fileList/ListRow';
import { FileDetail } from '../jobParts/FileDetail';
import { copyStatusOf, copyStyles } from './copies';

function BackupCard({ backup, copy }: { backup: FolderRef; copy: Copy | MissingReason }) {
  const t = useWords();
  const { displayName, location } = backup;
  return (
    <Card>
      <Name variant="value" name={dotted(displayName, location)} />
      {isCopy(copy) ? (
        <>
          <Copyable
            label={t.backupCheck.copyAt}
            spoken={t.backupCheck.copyPathIn(printable(displayName))}
            value={copy.path}
            shown={printable(copy.path)}
          />
          <Facts facts={[[t.backupCheck.readAt, t.format.dateAndTime(copy.readAt)]]} />
        </>
      ) : (
        <Name variant="prose" tone="differ" name={t.backup.reason[copy](displayName)} />
      )}
    </Card>
  );
}

export function OriginalFile({ job, result }: { job: BackupJob; result: Result }) {
  const t = useWords();
  const text = t.backupCheck;
  const status = copyStatusOf(result);
  return (
    <FileDetail
      result={result}
      status={text.status[status]}
      look={copyStyles[status]}
      meaning={status === 'unread' ? whyUnread(result, t) : text.meaning[status]}
    >
      {result.copies?.map(
        (copy, at) => copy && <BackupCard key={at} backup={job.backups[at]} copy={copy} />
      )}
      {status !== 'unread' && (
        <Card>
          <Name variant="value" name={dotted(text.original, job.original.ref.displayName)} />
          <FileFacts result={result} spoken={text.copyHash} />
        </Card>
      )}
    </FileDetail>
  );
}
