import { memo } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { usePalette } from '@/hooks/usePalette';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { filterChanged, queryChanged } from '@/store';
import { radius, size, space, typeScale } from '@/theme';

function Chip({ filter }: { filter: 'differences' | 'all' }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const { primary, card } = usePalette();
  const chosen = useAppSelector(state => state.results.view.filter === filter);
  return (
    <Touch role="radio" aria-checked={chosen} onPress={() => dispatch(filterChanged(filter))}>
      <View style={[styles.chip, { backgroundColor: chosen ? primary : card }]}>
        <Text variant="control" tone={chosen ? 'onPrimary' : 'text'}>
          {t.results.filters[filter]}
        </Text>
      </View>
    </Touch>
  );
}

function SearchField() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const { card, text, quiet, primary } = usePalette();
  const query = useAppSelector(state => state.results.view.query);
  return (
    <TextInput
      aria-label={t.results.search}
      placeholder={t.results.search}
      placeholderTextColor={quiet}
      cursorColor={primary}
      value={query}
      onChangeText={typed => dispatch(queryChanged(typed))}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={[styles.field, { backgroundColor: card, color: text, outlineColor: primary }]}
    />
  );
}

interface Props {
  searching: boolean;
  onSearching(searching: boolean): void;
}

export const Filters = memo(function Filters({ searching, onSearching }: Props) {
  const t = useWords();
  const dispatch = useAppDispatch();
  function toggleSearch() {
    if (searching) dispatch(queryChanged(''));
    onSearching(!searching);
  }
  return (
    <View style={styles.filters}>
      {searching && <SearchField />}
      <View style={layout.line}>
        <View role="radiogroup" aria-label={t.results.filter} style={styles.chips}>
          <Chip filter="differences" />
          <Chip filter="all" />
        </View>
        <IconButton
          icon={searching ? 'close' : 'search'}
          tone="quiet"
          label={searching ? t.results.endSearch : t.results.search}
          onPress={toggleSearch}
          style={layout.flushRight}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  filters: { gap: space.s },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  chip: {
    minHeight: size.pill,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    borderRadius: radius.pill
  },
  field: {
    ...typeScale.body,
    minHeight: size.target,
    paddingHorizontal: space.l,
    borderRadius: radius.pill
  }
});
