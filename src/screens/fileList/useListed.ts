import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { listResults, type Listed } from '@/store';
import type { Job, Result } from '@/types';

/** Some of a finished job's results. */
export interface Selection {
  /** Tells it from every other selection of the job. */
  name: string;
  passes(result: Result): boolean;
  /** How many pass at most, so that reading can stop at the last. */
  most?: number;
  /** The first pages of the log that hold any, so that those between need not be read. */
  pages?: number[];
}

interface Found {
  name: string;
  listed: Listed[];
  next: number | null;
  damaged?: boolean;
}

/** Reads a selection from the job's log, only as far as it takes to have `wanted` results. */
export function useListed(job: Job, selection: Selection, wanted: number) {
  const { name, passes, most = Infinity, pages } = selection;
  const dispatch = useAppDispatch();
  const [last, setLast] = useState<Found>();
  const found: Found = last?.name === name ? last : { name, listed: [], next: 0 };
  const { listed, damaged } = found;
  const next = listed.length < most ? found.next : null;
  const from = listed.length < wanted ? next : null;

  const readOn = useEffectEvent((page: number): Promise<Found> =>
    dispatch(listResults(job, passes, pages?.find(holding => holding >= page) ?? page)).then(
      more => ({ name, listed: listed.concat(more.listed), next: more.next }),
      () => ({ name, listed, next: null, damaged: true })
    )
  );
  useEffect(() => {
    let current = true;
    if (from !== null) void readOn(from).then(more => current && setLast(more));
    return () => void (current = false);
  }, [name, from]);

  return { listed, damaged, complete: next === null };
}
