import type { ComponentProps } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { typeScale, type TextVariant, type Tone } from '@/theme';

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, style, ...rest }: TextProps) {
  const color = usePalette()[tone];
  return (
    <NativeText {...rest} style={[styles[variant], centred && styles.centred, { color }, style]} />
  );
}

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: 'center' } });
