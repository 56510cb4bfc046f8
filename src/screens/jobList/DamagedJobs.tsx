import { Banner } from '@/components/Banner';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { deleteDamagedJob } from '@/store';

/** Stands in for each stored job whose record cannot be read. */
export function DamagedJobs() {
  const { jobs: text } = useWords();
  const dispatch = useAppDispatch();
  return useAppSelector(state => state.session.damagedJobs).map(id => (
    <Banner
      key={id}
      kind="error"
      title={text.damaged}
      text={text.damagedEffect}
      action={{ label: text.deleteDamaged, onPress: () => dispatch(deleteDamagedJob(id)) }}
    />
  ));
}
