import { printable } from '@/lang';
import { Text, type TextProps } from './Text';

export interface NameProps extends Omit<TextProps, 'children' | 'numberOfLines'> {
  name: string;
}

/** A name, whole: any part of it, even a space at its end, may be all that tells it from another. */
export function Name({ name, ...text }: NameProps) {
  return <Text {...text}>{printable(name).replace(/^ | $/g, '␣')}</Text>;
}
