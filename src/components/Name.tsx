import type { ViewStyle } from 'react-native';
import { Text, type TextProps } from './Text';

export interface NameProps extends Pick<TextProps, 'variant' | 'tone' | 'centred'> {
  name: string;
  style?: ViewStyle;
}

/** A name on one line. A long one loses its middle, as its end tells it from its neighbours. */
export function Name({ name, ...text }: NameProps) {
  return (
    <Text {...text} numberOfLines={1} ellipsizeMode="middle">
      {name}
    </Text>
  );
}
