import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/Caption';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Name } from '@/components/Name';
import { Dialog } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useWords } from '@/hooks/useWords';
import { space } from '@/theme';
import type { Job, Notice } from '@/types';
import { noticesAt } from './noticePlaces';

/** A count that opens the paths which it counts. */
function Counted({ title, count, paths }: { title: string; count: number; paths: string[] }) {
  const t = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch aria-label={title} onPress={() => setOpen(true)} style={styles.link}>
        <Text variant="tag" tone="primary" centred style={styles.words}>
          {title}
        </Text>
        <Icon name="chevron-forward" tone="primary" size={space.l} />
      </Touch>
      {open && (
        <Dialog title={title} onDismiss={() => setOpen(false)}>
          <Card>
            {paths.map(path => (
              <Name key={path} variant="mono" name={path} />
            ))}
            {count > paths.length && <Caption>{t.footnotes.more(count - paths.length)}</Caption>}
          </Card>
        </Dialog>
      )}
    </>
  );
}

function Footnote({ notice }: { notice: Notice }) {
  const t = useWords();
  if (notice.kind === 'emptyFolders')
    return <Counted {...notice} title={t.footnotes.emptyFolders(notice.count, notice.side)} />;
  if (notice.kind === 'manifestsLeftOut')
    return <Counted {...notice} title={t.footnotes.manifestsLeftOut(notice.count)} />;
  // A report speaks of the user; the screen speaks to them.
  const answers: Partial<Record<Notice['kind'], string>> = t.footnotes.answers;
  return <Caption variant="label">{answers[notice.kind] ?? t.notice(notice)}</Caption>;
}

/** The terms of a result: whether the drives were really read, and what was left out. */
export function Footnotes({ job }: { job: Job }) {
  const t = useWords();
  // A hash job gives no verdict.
  const cacheLine = job.type !== 'hash' && t.cacheLine(job);
  const notices = noticesAt(job, 'footnote').filter(
    ({ kind }) => kind !== 'browserLimits' || job.state === 'completed'
  );
  return (
    <View style={styles.footnotes}>
      {!!cacheLine && <Caption>{cacheLine}</Caption>}
      {notices.map((notice, index) => (
        <Footnote key={index} notice={notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footnotes: { paddingHorizontal: space.s, gap: space.s },
  link: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.xs },
  words: { flexShrink: 1 }
});
