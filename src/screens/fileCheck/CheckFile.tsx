import { useEffect } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { DetailPage } from '@/components/DetailPage';
import { Hero } from '@/components/Hero';
import { jobIcons } from '@/components/statusStyles';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { expectedChanged, pickFileToCheck } from '@/store';
import { Expectation, ExpectButtons } from './Expectation';

export function CheckFile() {
  const { oneFile: text, compare } = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  const expected = useAppSelector(state => state.drafts.expected);
  // Other screens start checks too, and must not use a checksum that they do not show.
  useEffect(() => () => void dispatch(expectedChanged(null)), [dispatch]);

  return (
    <DetailPage
      title={compare.oneFile.label}
      footer={<Button label={text.pick} onPress={() => start(pickFileToCheck())} />}
    >
      <Hero icon={jobIcons.file} title={compare.oneFile.label}>
        <Caption>{text.purpose}</Caption>
      </Hero>
      {expected ? (
        <Expectation expected={expected}>
          <Button
            label={text.forget}
            icon="close"
            look="plain"
            small
            onPress={() => dispatch(expectedChanged(null))}
          />
        </Expectation>
      ) : (
        <Banner kind="info" text={text.anyTime} />
      )}
      <ExpectButtons />
    </DetailPage>
  );
}
