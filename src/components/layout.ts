import { StyleSheet } from 'react-native';
import { size, space } from '@/theme';

const column = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
  paddingHorizontal: space.gutter
} as const;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** On a wide screen, everything sits in this one centred column. */
  column,
  scrollContent: { ...column, flexGrow: 1, paddingTop: space.l, paddingBottom: space.m },
  stack: { gap: space.m },
  /** Lines a round button up with the column, as its target is wider than its disc. */
  flushRight: { marginRight: (size.round - size.target) / 2 },
  afterList: { paddingTop: space.m, gap: space.m },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s }
});
