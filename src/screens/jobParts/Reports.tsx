import { useState } from 'react';
import { IconButton, type Action } from '@/components/Button';
import { Group } from '@/components/Card';
import { Sheet } from '@/components/Overlay';
import { SwitchRow } from '@/components/Row';
import { Snackbar } from '@/components/Snackbar';
import { useBriefly } from '@/hooks/useBriefly';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { exportReport, shareReport } from '@/store';
import type { FileRef } from '@/types';
import { ButtonPair } from './JobControls';

type ReportedJob = Parameters<typeof exportReport>[0];

const CONFIRMATION_MS = 6000;

/** The round share button, and the sheet of report forms that it opens. */
export function ShareReportButton({ job }: { job: ReportedJob }) {
  const { results: text } = useWords();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const [all, setAll] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label={text.share} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title={text.share}
          options={[
            {
              icon: 'document-outline',
              label: text.asPdf,
              onPress: () => dispatch(shareReport(job, 'pdf'))
            },
            {
              icon: 'code-slash-outline',
              label: text.asJson,
              onPress: () => dispatch(shareReport(job, 'json', all))
            },
            {
              icon: 'download-outline',
              label: text.asText,
              onPress: () => dispatch(exportReport(job, all))
            }
          ]}
          onDismiss={() => setOpen(false)}
        >
          <Group>
            <SwitchRow
              icon="list-outline"
              label={text.listAll}
              hint={text.listAllHint}
              value={all}
              onChange={setAll}
            />
          </Group>
        </Sheet>
      )}
    </>
  );
}

/** The footer of a finished job: Export report, beside one other action. */
export function ExportButtons({ job, other }: { job: ReportedJob; other: Action }) {
  const { results: text } = useWords();
  const dispatch = useAppDispatch();
  const [saved, setSaved] = useBriefly<FileRef>(CONFIRMATION_MS);
  const save = async () => setSaved(await dispatch(exportReport(job)));
  return (
    <>
      {saved && <Snackbar text={text.saved(printable(saved.displayName))} />}
      <ButtonPair other={other} main={{ label: text.export, onPress: save }} />
    </>
  );
}
