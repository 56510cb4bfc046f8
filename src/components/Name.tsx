import { Text, type TextProps } from './Text';

export type NameProps = { name: string } & Omit<TextProps, 'children'>;

/** A name on one line. A long one loses its middle, as its end tells it from its neighbours. */
export function Name({ name, ...text }: NameProps) {
  return (
    <Text {...text} numberOfLines={1} ellipsizeMode="middle">
      {name}
    </Text>
  );
}
