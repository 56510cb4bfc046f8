import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Name } from '@/components/Name';
import { PathText } from '@/components/PathText';
import { ActionRow } from '@/components/Row';
import { Text } from '@/components/Text';
import { useWords } from '@/hooks/useWords';
import type { ScreenWords } from '@/lang/screens';
import { space } from '@/theme';
import type { Change, UpdateJob } from '@/types';
import { dotted } from '../fileList/ListRow';
import { OpeningRow } from '../fileList/OpeningRow';
import { useListed } from '../fileList/useListed';
import { countOf, filesOf, GROUPS, groupStyles, placeName, type ChangeGroup } from './groups';
import { SuspectTick, Tick } from './Tick';
import { useTicks } from './useTicks';

const SUSPECTS_SHOWN = 3;

const openGroup = ({ id }: UpdateJob, group: ChangeGroup) =>
  router.navigate(`/job/${id}/changes/${group}`);

interface GroupRowProps {
  job: UpdateJob;
  group: ChangeGroup;
  hint: string;
  tick?: ReactNode;
}

function GroupRow({ job, group, hint, tick }: GroupRowProps) {
  const title = useWords().manifestUpdate.group[group](countOf(job, group));
  return (
    <OpeningRow
      look={groupStyles[group]}
      spoken={[title, hint]}
      control={tick}
      onPress={() => openGroup(job, group)}
    >
      <View style={layout.fill}>
        <View style={styles.title}>
          <Text variant="value" style={styles.words}>
            {title}
          </Text>
          <Icon name="chevron-forward" size={space.l} />
        </View>
        {hint !== '' && <Name variant="caption" tone="quiet" name={hint} />}
      </View>
    </OpeningRow>
  );
}

export function Suspects({ job }: { job: UpdateJob }) {
  const { manifestUpdate: text, results } = useWords();
  const { listed } = useListed(job, filesOf(job, 'suspect'), SUSPECTS_SHOWN);
  const accepted = useTicks(job).accept.suspects.length;
  const count = countOf(job, 'suspect');
  const tally = text.acceptedOf(accepted, count);
  const outcomeOf = (change?: Change) =>
    job.output ? text[change?.accepted ? 'accepted' : 'notAccepted'] : '';
  if (count === 0) return null;
  return (
    <Group>
      <GroupRow job={job} group="suspect" hint={job.output ? tally : text.suspects(count)} />
      {listed.slice(0, SUSPECTS_SHOWN).map(({ address, result: { path, change } }) => (
        <OpeningRow
          key={address}
          spoken={[path, outcomeOf(change)]}
          control={!job.output && <SuspectTick job={job} path={path} />}
          onPress={() => router.navigate(`/job/${job.id}/file/${address}`)}
        >
          <View style={layout.fill}>
            <PathText variant="mono" path={path} />
            {job.output && (
              <Text variant="caption" tone="quiet">
                {outcomeOf(change)}
              </Text>
            )}
          </View>
        </OpeningRow>
      ))}
      {count > SUSPECTS_SHOWN && (
        <ActionRow
          icon="list-outline"
          label={results.showAll(count)}
          hint={accepted > 0 && !job.output ? tally : undefined}
          onPress={() => openGroup(job, 'suspect')}
        />
      )}
    </Group>
  );
}

function largestRename(job: UpdateJob, t: ScreenWords) {
  const largest = job.changes?.renames[0];
  if (!largest) return '';
  const rest = countOf(job, 'renamed') - largest.files;
  const move = `${placeName(largest.from, t)} → ${placeName(largest.to, t)}`;
  return rest > 0 ? `${move}, ${t.footnotes.more(rest)}` : move;
}

export function OtherChanges({ job }: { job: UpdateJob }) {
  const t = useWords();
  const text = t.manifestUpdate;
  const { accept, toggleGroup } = useTicks(job);
  const groups = GROUPS.filter(group => group !== 'suspect').filter(
    group => countOf(job, group) > 0
  );

  function rowOf(group: (typeof groups)[number]) {
    if (group === 'unread') return { hint: text.meaning.unread };
    const ticked = accept.groups.includes(group);
    const hint = group === 'renamed' ? largestRename(job, t) : '';
    if (job.output) return { hint: dotted(ticked ? text.accepted : text.notAccepted, hint) };
    const what = text.group[group](countOf(job, group));
    return { hint, tick: <Tick what={what} ticked={ticked} onPress={() => toggleGroup(group)} /> };
  }

  if (groups.length === 0) return null;
  return (
    <Group>
      {groups.map(group => (
        <GroupRow key={group} job={job} group={group} {...rowOf(group)} />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 }
});
