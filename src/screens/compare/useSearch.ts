import { useCallback, useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { filterChanged, queryChanged, type Filter } from '@/store';

/** A search starts among all files, and gives the earlier filter back when it is closed. */
export function useSearch() {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(state => state.results.view.filter);
  const [filterBefore, setFilterBefore] = useState<Filter | null>(null);
  return {
    searching: filterBefore !== null,
    openSearch: useCallback(() => {
      setFilterBefore(filter);
      dispatch(filterChanged('all'));
    }, [dispatch, filter]),
    closeSearch: useCallback(() => {
      dispatch(queryChanged(''));
      if (filterBefore) dispatch(filterChanged(filterBefore));
      setFilterBefore(null);
    }, [dispatch, filterBefore])
  };
}
