import { Banner } from '@/components/Banner';
import { PathText } from '@/components/PathText';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { filterChanged } from '@/store';
import type { CompareJob } from '@/types';

const NAMED = 3;

/** Damage comes first, or it would lie under hundreds of harmless changes. */
export function Suspects({ job: { suspects } }: { job: CompareJob }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  if (!suspects?.count) return null;
  return (
    <Banner
      kind="failure"
      title={t.update.mayBeDamaged(suspects.count)}
      text={t.results.suspectMeaning}
      action={{ label: t.results.showSuspects, onPress: () => dispatch(filterChanged('suspect')) }}
    >
      {suspects.paths.slice(0, NAMED).map(path => (
        <PathText key={path} variant="mono" path={path} />
      ))}
    </Banner>
  );
}
