import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { filterChanged, queryChanged, type Filter } from '@/store';

/** A search starts among all files, and gives the earlier filter back when it is closed. */
export function useSearch() {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(state => state.results.view.filter);
  const [filterBefore, setFilterBefore] = useState<Filter | null>(null);
  const searching = filterBefore !== null;

  const openSearch = useCallback(() => {
    setFilterBefore(filter);
    dispatch(filterChanged('all'));
  }, [dispatch, filter]);
  const closeSearch = useCallback(() => {
    dispatch(queryChanged(''));
    if (filterBefore) dispatch(filterChanged(filterBefore));
    setFilterBefore(null);
  }, [dispatch, filterBefore]);

  useFocusEffect(
    useCallback(() => {
      if (!searching || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSearch();
        return true;
      });
      return () => listener.remove();
    }, [searching, closeSearch])
  );
  return { searching, openSearch, closeSearch };
}
