import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { size, space, typeScale, type TextVariant } from '@/theme';
import { enlarged } from './Text';

interface Props extends TextInputProps {
  label: string;
  variant?: TextVariant;
}

export function TextField({ label, variant = 'body', style, ...rest }: Props) {
  const { card, text, quiet, primary } = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={quiet}
      cursorColor={primary}
      {...rest}
      style={[
        styles.field,
        typeScale[variant],
        enlarged(variant, rest.maxFontSizeMultiplier ?? undefined),
        { backgroundColor: card, color: text, outlineColor: primary },
        style
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: size.target / 2
  }
});
