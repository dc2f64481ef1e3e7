import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type CalendarDate,
  countDaysBetween,
} from '../../../domain/calendarDate';
import { AppText } from '../../components/common/AppText';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/spacing';

interface DaySeparatorProps {
  date: CalendarDate;
}

export function DaySeparator({ date }: DaySeparatorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ageDays = countDaysBetween(date, useToday());
  const relativeLabels = [t('chat.today'), t('chat.yesterday')];
  return (
    <AppText
      role="heading"
      variant="secondary"
      color="textSecondary"
      align="center"
      style={styles.separator}
    >
      {relativeLabels[ageDays] ?? formatter.formatLongDate(date)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
