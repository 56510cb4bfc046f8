import { Group } from '@/components/Card';
import { HiddenFilesSwitch } from '@/components/HiddenFilesSwitch';
import { PickRow } from '@/components/PickRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { createOutput, pickBase, pickSource } from '@/store';

export function HashPicks({ withBase }: { withBase?: boolean }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const { source, output, base } = useAppSelector(state => state.drafts.hash);
  return (
    <>
      <Group>
        <PickRow
          what="folder"
          label={t.hash.source}
          picked={source}
          spoken={t.hash.pickSource}
          onPress={() => dispatch(pickSource())}
        />
        {withBase && (
          <PickRow
            what="manifest"
            label={t.extend.base}
            picked={base}
            spoken={t.extend.pickBase}
            onPress={() => dispatch(pickBase())}
          />
        )}
        <PickRow
          what="output"
          label={t.hash.output}
          picked={output}
          spoken={t.hash.createOutput}
          onPress={() => dispatch(createOutput())}
        />
      </Group>
      <HiddenFilesSwitch tab="hash" />
    </>
  );
}
