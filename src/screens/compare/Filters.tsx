import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { layout } from '@/components/layout';
import { TextField } from '@/components/TextField';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { filterChanged, queryChanged, type Filter } from '@/store';
import { growth, space } from '@/theme';

function FilterChips() {
  const t = useWords();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(state => state.results.view.filter);
  const names: Partial<Record<Filter, string>> = { ...t.total, ...t.change, ...t.results.filters };
  // A filter that was set elsewhere gets a chip too, so that none is ever on unseen.
  const offered = new Set<Filter>(['differences', 'all', filter]);
  return (
    <Chips
      label={t.results.filter}
      options={[...offered].map(value => ({ value, text: names[value] ?? '' }))}
      value={filter}
      onChange={chosen => dispatch(filterChanged(chosen))}
    />
  );
}

export const Filters = memo(function Filters({ onSearch }: { onSearch(): void }) {
  const t = useWords();
  return (
    <View style={layout.line}>
      <View style={layout.fill}>
        <FilterChips />
      </View>
      <IconButton
        icon="search"
        tone="quiet"
        label={t.results.search}
        onPress={onSearch}
        style={layout.flushRight}
      />
    </View>
  );
});

export const SearchBar = memo(function SearchBar({ onClose }: { onClose(): void }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const query = useAppSelector(state => state.results.view.query);
  return (
    <View style={[layout.column, styles.bar]}>
      <View style={layout.line}>
        <IconButton
          icon="arrow-back"
          label={t.results.endSearch}
          onPress={onClose}
          style={styles.back}
        />
        <TextField
          label={t.results.search}
          value={query}
          onChangeText={typed => dispatch(queryChanged(typed))}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={growth.control}
          style={layout.fill}
        />
      </View>
      <FilterChips />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingTop: space.m },
  back: { marginLeft: -space.s }
});
