import { Text, type TextProps } from './Text';

/** A quiet, centred line. */
export const Aside = (props: TextProps) => (
  <Text variant="caption" tone="quiet" centred {...props} />
);
