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

export function getAdvanceDirection(
  advance: number,
): 'forward' | 'back' | null {
  if (advance === 0) {
    return null;
  }
  return advance > 0 ? 'forward' : 'back';
}

export function describeAdvance(advance: number, t: TFunction): string {
  const direction = getAdvanceDirection(advance);
  return direction === null
    ? t('advance.unchangedLabel')
    : t(`advance.${direction}Label`, { count: Math.abs(advance) });
}
