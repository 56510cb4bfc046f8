import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { includeHiddenChanged, selectIncludeHidden } from '@/store';
import { Group } from './Card';
import { SwitchRow } from './Row';

export function HiddenFilesSwitch({ tab }: { tab: Parameters<typeof selectIncludeHidden>[1] }) {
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
