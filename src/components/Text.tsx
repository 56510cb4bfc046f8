import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type TextVariant, type Tone } from '@/theme';
import { usePalette } from './palette';

export interface TextProps extends NativeTextProps {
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
