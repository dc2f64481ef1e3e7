import type { TFunction } from 'i18next';
import { type Estimate, MAX_ESTIMATE_DAYS } from '../../domain/estimate';
import type { PositionChange } from '../../domain/positionChange';
import type { Formatter } from './formatter';

export function describeChangePeriod(
  change: PositionChange,
  t: TFunction,
  formatter: Formatter,
): string {
  return change.isSinceLastWeek
    ? t('advance.sinceLastWeek')
    : t('advance.sinceDate', {
        date: formatter.formatDayAndMonth(change.sinceDate),
      });
}

export function describeEstimatedDate(
  estimate: Estimate | null,
  t: TFunction,
  formatter: Formatter,
): string {
  if (estimate === null) {
    return t('estimate.notEnoughData');
  }
  if (estimate.remainingDays > MAX_ESTIMATE_DAYS) {
    return t('estimate.tooDistant');
  }
  return formatter.formatShortDate(estimate.estimatedDate);
}

/** Keeps one decimal below 10 positions a week, where a whole number would mislead. */
export function roundWeeklyRate(weeklyRate: number): number {
  const fractionDigits = Math.abs(weeklyRate) < 10 ? 1 : 0;
  return Number(weeklyRate.toFixed(fractionDigits));
}
