import { Text, type TextProps } from './Text';

/** A quiet, centred line. */
export const Caption = (props: TextProps) => (
  <Text variant="caption" tone="quiet" centred {...props} />
);
