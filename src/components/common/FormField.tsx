import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../styles/colors';
import { CONTROL_HEIGHT, radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';

interface FormFieldProps {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function FormField({
  label,
  errorMessage,
  children,
}: FormFieldProps): ReactNode {
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="secondaryStrong" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // The padding decreases by the added border width, so the text does not shift.
  focused: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.sm - 1,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
