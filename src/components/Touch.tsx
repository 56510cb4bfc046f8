import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native';
import { size } from '@/theme';
import { withoutSlips } from './slips';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, dimmed while pressed, proof against slips. */
export function Touch({ style, ...rest }: TouchProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      {...withoutSlips(rest)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 }
});
