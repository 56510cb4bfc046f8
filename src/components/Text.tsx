import type { ComponentProps } from 'react';
import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { browserTextScale } from '@/hooks/useTextScale';
import { growth, typeScale, type TextVariant, type Tone } from '@/theme';

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
}

/** A variant's size under the browser's text size setting, where that is not the normal one. */
export function enlarged(variant: TextVariant, most = Infinity) {
  if (browserTextScale === 1) return undefined;
  const { fontSize, lineHeight } = typeScale[variant];
  const scale = Math.min(browserTextScale, most);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({ variant = 'body', tone = 'text', centred, style, ...rest }: TextProps) {
  const color = usePalette()[tone];
  const isHeading = typeScale[variant].fontSize > typeScale.value.fontSize;
  const most = rest.maxFontSizeMultiplier ?? (isHeading ? growth.heading : undefined);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={most}
      style={[
        styles.breakable,
        styles[variant],
        enlarged(variant, most),
        centred && styles.centred,
        { color },
        style
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // Ligatures would draw `->` or `!=` in a file name as another sign. Android has no such switch.
  mono: { ...typeScale.mono, fontVariant: Platform.OS === 'web' ? ['no-contextual'] : undefined },
  // In a row, a browser would keep text as wide as its longest word, which can be a whole file name.
  breakable: { minWidth: 0 },
  centred: { textAlign: 'center' }
});
