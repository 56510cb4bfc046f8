import { TextField } from '@/components/TextField';
import { useWords } from '@/hooks/useWords';
import { growth } from '@/theme';

export function PathSearch({ query, onChange }: { query: string; onChange(query: string): void }) {
  return (
    <TextField
      label={useWords().results.search}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={growth.control}
    />
  );
}
