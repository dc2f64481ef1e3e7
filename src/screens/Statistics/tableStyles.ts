import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/spacing';

/** Below this window width, divided by the font scale, the four columns do not fit. */
export const MIN_FULL_TABLE_WIDTH_DP = 375;

export const tableStyles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  columns: { flexDirection: 'row', alignItems: 'center' },
  startColumn: { minWidth: '16%', textAlign: 'right' },
  endColumn: { width: '19%', textAlign: 'right' },
  advanceColumn: { width: '31%', alignItems: 'flex-end' },
});
