import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { ticksChanged } from '@/store';
import type { Acceptance, UpdateJob } from '@/types';

const toggled = <Item>(items: Item[], item: Item) =>
  items.includes(item) ? items.filter(other => other !== item) : [...items, item];

/** What the user has accepted so far or, once the manifest is written, what went into it. */
export function useTicks(job: UpdateJob) {
  const dispatch = useAppDispatch();
  const accept = useAppSelector(state => state.drafts.ticks[job.id]) ?? job.accept;
  const change = (part: Partial<Acceptance>) =>
    dispatch(ticksChanged({ jobId: job.id, accept: { ...accept, ...part } }));
  return {
    accept,
    toggleGroup: (group: Acceptance['groups'][number]) =>
      change({ groups: toggled(accept.groups, group) }),
    toggleSuspect: (path: string) => change({ suspects: toggled(accept.suspects, path) })
  };
}
