import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Caption } from '@/components/Caption';
import { Card } from '@/components/Card';
import { Copyable } from '@/components/Copyable';
import { DetailPage } from '@/components/DetailPage';
import { Hero } from '@/components/Hero';
import { statusStyles, type StatusStyle } from '@/components/statusStyles';
import { nameOf, parentOf } from '@/engine';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import type { Result } from '@/types';

interface Props {
  result: Result;
  /** The status, in the words of this kind of job. */
  status: string;
  /** In place of the icon and colour of the result's status. */
  look?: StatusStyle;
  meaning: string;
  parent?: Href;
  children?: ReactNode;
}

export function FileDetail({ result, status, look, meaning, parent, children }: Props) {
  const t = useWords();
  const { path } = result;
  const name = printable(nameOf(path));
  return (
    <DetailPage title={name} verdict={status} parent={parent}>
      <Hero
        icon={path.endsWith('/') ? 'folder' : 'document-text'}
        title={name}
        standing={{ ...(look ?? statusStyles[result.status]), text: status }}
      >
        {path !== nameOf(path) && <Caption numberOfLines={1}>{printable(parentOf(path))}</Caption>}
      </Hero>
      <Caption>{meaning.replace(/^./, letter => letter.toUpperCase())}</Caption>
      {children}
      <Card>
        <Copyable
          label={t.file.path}
          spoken={t.file.copyPath}
          value={path}
          shown={printable(path)}
        />
      </Card>
    </DetailPage>
  );
}
