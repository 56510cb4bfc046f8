import type { Filters, Job } from '@/types';
import type { DraftName } from '../state/drafts';
import type { RootState } from '../state/root';
import { selectIncludeHidden } from '../state/selectors';
import { restorePicks } from './restorePicks';
import { submitJob } from './submit';
import type { Step } from './thunk';

export const filtersOf = ({ includeHidden, ignoreSystem }: Filters): Filters => ({
  includeHidden,
  ignoreSystem
});

export const filtersFor = (state: RootState, tab: DraftName): Filters => ({
  includeHidden: selectIncludeHidden(state, tab),
  ignoreSystem: state.settings.ignoreSystem
});

/** Starts a job on the picks of an older one. */
export const followUp =
  (job: Job, afresh: boolean): Step<string> =>
  async dispatch => {
    const restored = await dispatch(restorePicks(job, afresh));
    return restored && dispatch(submitJob(restored));
  };
