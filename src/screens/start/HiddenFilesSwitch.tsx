import { Group } from '@/components/Card';
import { SwitchRow } from '@/components/Row';
import { useWords } from '@/components/words';
import { includeHiddenChanged, selectIncludeHidden, useAppDispatch, useAppSelector } from '@/store';

export function HiddenFilesSwitch({ tab }: { tab: 'hash' | 'compare' }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const included = useAppSelector(state => selectIncludeHidden(state, tab));
  return (
    <Group>
      <SwitchRow
        icon="eye-outline"
        label={t.common.includeHidden}
        value={included}
        onChange={value => dispatch(includeHiddenChanged({ tab, value }))}
      />
    </Group>
  );
}
