import { type FunctionComponent, type ReactNode, useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { MAX_LARGE_FONT_SCALE, typography } from '../../styles/typography';
import type { DatePickerProps } from '../AppServices';

// The library renders `customHeaderIOS` without props, so `title` is bound here.
function createHeader(title: string): FunctionComponent {
  return () => (
    <Text
      role="heading"
      maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

export function DatePicker({
  title,
  confirmLabel,
  cancelLabel,
  languageCode,
  initialDate,
  ...modalProps
}: DatePickerProps): ReactNode {
  const Header = useMemo(() => createHeader(title), [title]);
  // The default `display` is a spinner on iOS and a calendar on Android.
  return (
    <DateTimePickerModal
      {...modalProps}
      mode="date"
      date={initialDate}
      startOnYearSelection
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      locale={languageCode}
      themeVariant="light"
      isDarkModeEnabled={false}
      customHeaderIOS={Header}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      buttonTextColorIOS={colors.primaryDark}
      pickerStyleIOS={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    ...typography.heading,
    color: colors.text,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    textAlign: 'center',
  },
  picker: { alignItems: 'center' },
});
