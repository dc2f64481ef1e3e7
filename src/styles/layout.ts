import { StyleSheet } from 'react-native';
import { spacing } from './spacing';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Children sit at the two ends, and wrap when large text leaves no room. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  stack: { gap: spacing.md },
  screenPadding: { padding: spacing.lg },
});
